import type { Dependencies } from '../../functions/src/dependencies';
import {
  getStickerStockReference,
  type StoredStickerStock,
} from '../../functions/src/stickers/stickerStock';
import { generateTagCode, getTagCodeReference } from '../../functions/src/tags/tagCodes';

/** Adds an unclaimed sticker, released for retail unless `overrides` differ. Returns its code. */
export async function seedSticker(
  dependencies: Dependencies,
  overrides: Partial<StoredStickerStock> = {},
  tagCode = generateTagCode(),
): Promise<string> {
  await dependencies.firestore
    .batch()
    .set(getTagCodeReference(dependencies, tagCode), { state: 'unclaimed' })
    .set(getStickerStockReference(dependencies, tagCode), {
      batchId: 'demo',
      state: 'retail',
      orderId: null,
      buyerId: null,
      reservedUntil: null,
      claimedBy: null,
      claimedAt: null,
      ...overrides,
    })
    .commit();
  return tagCode;
}
