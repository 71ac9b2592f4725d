import { isFinished } from '@dastak/domain/shop/order';
import type { Database } from '../platform/firestore';
import {
  buildCancellation,
  getOrderCollection,
  readOrders,
  updateOrder,
  type OrderContext,
  type OrderWithId,
} from './orders';
import { updateOrderStock } from './stock';

export function listOwnerOrders(database: Database, ownerId: string): Promise<OrderWithId[]> {
  return readOrders(getOrderCollection(database).where('ownerId', '==', ownerId));
}

/** The orders that are undelivered or have a refund due, which account deletion explains first. */
export async function listUnfinishedOrders(
  database: Database,
  ownerId: string,
): Promise<OrderWithId[]> {
  return (await listOwnerOrders(database, ownerId)).filter((order) => !isFinished(order));
}

/**
 * Detaches every order and its stickers from a deleted owner, and cancels the unpaid orders. An
 * unfinished order keeps its address until `updateOrder` finishes it. It is idempotent. Call it
 * after the owner document is deleted, when no new order can be placed.
 */
export async function releaseOwnerOrders(context: OrderContext, ownerId: string): Promise<void> {
  for (const { id } of await listOwnerOrders(context, ownerId)) {
    await updateOrder(context, id, async (order, transaction) => {
      await updateOrderStock(context, transaction, id, { buyerId: null });
      const cancellation = order.status === 'placed' ? buildCancellation(context, order) : {};
      return { ...cancellation, ownerId: null };
    });
  }
}
