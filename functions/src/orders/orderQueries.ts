import type { OrderStatus } from '@dastak/domain/shop/order';
import type { Database } from '../platform/firestore';
import { getOrderCollection, readOrders, type OrderWithId } from './orders';

interface OrderFilter {
  maxCount: number;
  status?: OrderStatus;
}

/** Newest first. */
export function listOrders(
  database: Database,
  { maxCount, status }: OrderFilter,
): Promise<OrderWithId[]> {
  const query = getOrderCollection(database).orderBy('createdAt', 'desc').limit(maxCount);
  return readOrders(status ? query.where('status', '==', status) : query);
}

export function listOrdersWithRefundDue(
  database: Database,
  maxCount: number,
): Promise<OrderWithId[]> {
  return readOrders(getOrderCollection(database).where('refundDuePaise', '>', 0).limit(maxCount));
}

/** Throws unless exactly one order has `orderNumber`. */
export async function findOrder(database: Database, orderNumber: string): Promise<OrderWithId> {
  const orders = await readOrders(
    getOrderCollection(database).where('orderNumber', '==', orderNumber),
  );
  const [order] = orders;
  if (!order) throw new Error(`order=${orderNumber} does not exist`);
  if (orders.length > 1)
    throw new Error(
      `order=${orderNumber} is ambiguous: orderIds=${orders.map(({ id }) => id).join()}`,
    );
  return order;
}
