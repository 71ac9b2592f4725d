/**
 * `stickerStock/{code}`. Nobody can claim a sticker in the `warehouse`, only `buyerId` can claim a
 * `shipped` one, and anybody can claim a `retail` one.
 */
export interface StickerStock<Time = number> {
  batchId: string;
  state: 'warehouse' | 'shipped' | 'retail';
  orderId: string | null;
  buyerId: string | null;
  /** When the buyer's exclusive period ends: 7 days after delivery, and null until delivery. */
  reservedUntil: Time | null;
  claimedBy: string | null;
  claimedAt: Time | null;
}
