import type { StoredStickerStock } from '../stickers/stickerStock';
import { assertShipped } from './fulfilment';
import { buildCancelledFields, updateOrder, type OrderContext, type StoredOrder } from './orders';
import { queryOrderStock } from './stock';

/** Cancels a shipped order, applies `stockChanges` to its stickers and makes its payment a refund due. */
function cancelShipment(
  context: OrderContext,
  orderId: string,
  stockChanges: Partial<StoredStickerStock>,
): Promise<StoredOrder> {
  return updateOrder(context, orderId, async (order, transaction) => {
    assertShipped(order, 'an undelivered parcel');
    const { docs: stickers } = await transaction.get(queryOrderStock(context, orderId));
    for (const sticker of stickers) {
      if (sticker.data().claimedAt !== null) {
        throw new Error(
          `code=${sticker.id} has been linked by the buyer, so the parcel of order=${order.orderNumber} was delivered`,
        );
      }
      transaction.update(sticker.ref, stockChanges);
    }
    return buildCancelledFields(context, order);
  });
}

/** The parcel's stickers return to the warehouse and can be shipped again. */
export function markParcelReturned(context: OrderContext, orderId: string): Promise<StoredOrder> {
  return cancelShipment(context, orderId, { state: 'warehouse', orderId: null, buyerId: null });
}

/** The parcel's stickers stay reserved without a buyer, so nobody can link, print or ship them. */
export function markParcelLost(context: OrderContext, orderId: string): Promise<StoredOrder> {
  return cancelShipment(context, orderId, { buyerId: null });
}
