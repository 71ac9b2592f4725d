import type { CollectionReference, Query, Transaction } from 'firebase-admin/firestore';
import { getCollection, type Database } from '../platform/firestore';
import type { StoredStickerStock } from '../stickers/stickerStock';

export function getStockCollection(database: Database): CollectionReference<StoredStickerStock> {
  return getCollection<StoredStickerStock>(database, 'stickerStock');
}

export function queryOrderStock(database: Database, orderId: string): Query<StoredStickerStock> {
  return getStockCollection(database).where('orderId', '==', orderId);
}

/** Applies `changes` to every sticker that was shipped with the order. */
export async function updateOrderStock(
  database: Database,
  transaction: Transaction,
  orderId: string,
  changes: Partial<StoredStickerStock>,
): Promise<void> {
  const stock = await transaction.get(queryOrderStock(database, orderId));
  for (const { ref } of stock.docs) transaction.update(ref, changes);
}
