import { DomainError } from '@dastak/domain/errors';
import { isCancellable, isFinished, type Order } from '@dastak/domain/shop/order';
import type { Product } from '@dastak/domain/shop/product';
import {
  Timestamp,
  type CollectionReference,
  type Query,
  type Transaction,
} from 'firebase-admin/firestore';
import type { Dependencies } from '../dependencies';
import { getCollection, type Database } from '../platform/firestore';

/** All that the order logic needs, so the operator's CLI runs it without the functions' secrets. */
export type OrderContext = Pick<Dependencies, 'firestore' | 'clock'>;
export type StoredOrder = Order<Timestamp>;
export type OrderWithId = StoredOrder & { id: string };
export type OrderChanges = Partial<StoredOrder>;

export function getOrderCollection(database: Database): CollectionReference<StoredOrder> {
  return getCollection<StoredOrder>(database, 'orders');
}

export function getProductCollection(database: Database): CollectionReference<Product> {
  return getCollection<Product>(database, 'products');
}

export function getCurrentTimestamp({ clock }: OrderContext): Timestamp {
  return Timestamp.fromMillis(clock.now());
}

export async function readOrders(query: Query<StoredOrder>): Promise<OrderWithId[]> {
  return (await query.get()).docs.map((snapshot) => ({ ...snapshot.data(), id: snapshot.id }));
}

/** Throws `notFound` for another owner's order too, so that its existence stays private. */
export function assertOrderOwner(
  order: StoredOrder | undefined,
  ownerId: string,
): asserts order is StoredOrder {
  if (order?.ownerId !== ownerId) throw new DomainError('notFound');
}

/**
 * The only way an order changes. `getChanges` runs in a transaction, so of two conflicting changes
 * the second sees the result of the first. An order without an owner loses its personal data in
 * the write that finishes it. Returns the changed order.
 */
export function updateOrder(
  context: OrderContext,
  orderId: string,
  getChanges: (
    order: StoredOrder,
    transaction: Transaction,
  ) => OrderChanges | Promise<OrderChanges>,
): Promise<StoredOrder> {
  const reference = getOrderCollection(context).doc(orderId);
  return context.firestore.runTransaction(async (transaction) => {
    const order = (await transaction.get(reference)).data();
    if (!order) throw new DomainError('notFound');
    const changedOrder = { ...order, ...(await getChanges(order, transaction)) };
    const storedOrder =
      changedOrder.ownerId === null && isFinished(changedOrder)
        ? { ...changedOrder, address: null, trackingNo: null }
        : changedOrder;
    transaction.set(reference, storedOrder);
    return storedOrder;
  });
}

/** The payment of a paid order becomes a refund due. The caller checks the order's status. */
export function buildCancelledFields(context: OrderContext, order: StoredOrder): OrderChanges {
  return {
    status: 'cancelled',
    cancelledAt: getCurrentTimestamp(context),
    refundDuePaise: order.refundDuePaise + (order.paidAt === null ? 0 : order.totalPaise),
  };
}

/** Cancelling twice changes nothing. Throws `orderNotCancellable` once the order is shipped. */
export function buildCancellation(context: OrderContext, order: StoredOrder): OrderChanges {
  if (order.status === 'cancelled') return {};
  if (!isCancellable(order)) throw new DomainError('orderNotCancellable', { status: order.status });
  return buildCancelledFields(context, order);
}
