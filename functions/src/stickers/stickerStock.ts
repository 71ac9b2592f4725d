import type { StickerStock } from '@dastak/domain/stickers/stickerStock';
import type { DocumentReference, Timestamp } from 'firebase-admin/firestore';
import { getCollection, type Database } from '../platform/firestore';

export type StoredStickerStock = StickerStock<Timestamp>;

export function getStickerStockReference(
  database: Database,
  tagCode: string,
): DocumentReference<StoredStickerStock> {
  return getCollection<StoredStickerStock>(database, 'stickerStock').doc(tagCode);
}
