import type { StickerStock } from '@dastak/domain/stickers/stickerStock';
import type { CollectionReference, Timestamp, Transaction } from 'firebase-admin/firestore';
import { getCollection, type Database } from '../platform/firestore';

export type StoredStock = StickerStock<Timestamp>;

export function getStockCollection(database: Database): CollectionReference<StoredStock> {
  return getCollection<StoredStock>(database, 'stickerStock');
}

/** Applies `changes` to every sticker that was shipped with the order. */
export async function updateOrderStock(
  database: Database,
  transaction: Transaction,
  orderId: string,
  changes: Partial<StoredStock>,
): Promise<void> {
  const stock = await transaction.get(getStockCollection(database).where('orderId', '==', orderId));
  for (const { ref } of stock.docs) transaction.update(ref, changes);
}
