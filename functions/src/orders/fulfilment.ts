import { DAY_MS } from '@dastak/domain/durations';
import { countStickers, isShippable } from '@dastak/domain/shop/order';
import { Timestamp } from 'firebase-admin/firestore';
import { getStickerStockReference } from '../stickers/stickerStock';
import { getCurrentTimestamp, updateOrder, type OrderContext, type StoredOrder } from './orders';
import { updateOrderStock } from './stock';

/** How long after delivery only the buyer can link an order's stickers. */
const RESERVATION_MS = 7 * DAY_MS;

interface Shipment {
  orderId: string;
  trackingNo: string;
  tagCodes: string[];
}

function assertShipment(order: StoredOrder, tagCodes: string[]): void {
  if (!isShippable(order)) {
    throw new Error(
      `order=${order.orderNumber} has status=${order.status} and method=${order.method}; shipping needs status=paid, or status=placed with method=cod`,
    );
  }
  const repeatedCode = tagCodes.find((tagCode, index) => tagCodes.indexOf(tagCode) !== index);
  if (repeatedCode) throw new Error(`code=${repeatedCode} is listed more than once`);
  if (tagCodes.length !== countStickers(order)) {
    throw new Error(
      `order=${order.orderNumber} needs ${countStickers(order)} sticker codes, received ${tagCodes.length}`,
    );
  }
}

/** Marks the order shipped and reserves its stickers for the buyer, in one transaction. */
export function shipOrder(
  context: OrderContext,
  { orderId, trackingNo, tagCodes }: Shipment,
): Promise<StoredOrder> {
  return updateOrder(context, orderId, async (order, transaction) => {
    assertShipment(order, tagCodes);
    const references = tagCodes.map((tagCode) => getStickerStockReference(context, tagCode));
    for (const sticker of await transaction.getAll(...references)) {
      const state = sticker.data()?.state;
      if (state === undefined) throw new Error(`code=${sticker.id} is not in the sticker stock`);
      if (state !== 'warehouse')
        throw new Error(`code=${sticker.id} has state=${state}, expected state=warehouse`);
      transaction.update(sticker.ref, { state: 'shipped', orderId, buyerId: order.ownerId });
    }
    return { status: 'shipped', trackingNo, shippedAt: getCurrentTimestamp(context) };
  });
}

export function assertShipped(order: StoredOrder, transitionName: string): void {
  if (order.status !== 'shipped') {
    throw new Error(
      `order=${order.orderNumber} has status=${order.status}; ${transitionName} needs status=shipped`,
    );
  }
}

export function deliverOrder(context: OrderContext, orderId: string): Promise<StoredOrder> {
  return updateOrder(context, orderId, async (order, transaction) => {
    assertShipped(order, 'delivery');
    // A buyer who deleted the account links the stickers from a new one, so nothing is reserved.
    const reservationMs = order.ownerId === null ? 0 : RESERVATION_MS;
    await updateOrderStock(context, transaction, orderId, {
      reservedUntil: Timestamp.fromMillis(context.clock.now() + reservationMs),
    });
    return { status: 'delivered', deliveredAt: getCurrentTimestamp(context) };
  });
}
