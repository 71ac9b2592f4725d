import { DomainError } from '@dastak/domain/errors';
import type { CartItem, CheckoutDetails } from '@dastak/domain/shop/contracts';
import type { OrderItem } from '@dastak/domain/shop/order';
import { buildOrderItem, computeTotals } from '@dastak/domain/shop/pricing';
import type { Dependencies } from '../dependencies';
import { readDocuments, type Database } from '../platform/firestore';
import { computeKeyedHash } from '../platform/hashing';
import { getCurrentTimestamp, getProductCollection, type StoredOrder } from './orders';

const ORDER_NUMBER_LENGTH = 12;

interface NewOrder extends CheckoutDetails {
  orderId: string;
  ownerId: string;
  items: OrderItem[];
}

/** Throws `productUnavailable` for an unknown or inactive product. */
export async function priceCartItems(database: Database, items: CartItem[]): Promise<OrderItem[]> {
  const references = items.map(({ productId }) => getProductCollection(database).doc(productId));
  const snapshots = await readDocuments(database, ...references);
  return items.map(({ productId, qty }, index) => {
    const product = snapshots[index]?.data();
    if (!product?.active) throw new DomainError('productUnavailable', { productId });
    return buildOrderItem(productId, product, qty);
  });
}

export function buildNewOrder(
  dependencies: Dependencies,
  { orderId, ownerId, items, address, method }: NewOrder,
): StoredOrder {
  // Derived from the id, so that concurrent repeats of one request agree on the number.
  const orderNumber = computeKeyedHash(dependencies, 'orderNumber', orderId)
    .slice(0, ORDER_NUMBER_LENGTH)
    .toUpperCase();
  return {
    ownerId,
    orderNumber,
    items,
    ...computeTotals(items),
    address,
    method,
    status: 'placed',
    trackingNo: null,
    refundDuePaise: 0,
    refundedPaise: 0,
    createdAt: getCurrentTimestamp(dependencies),
    paymentReportedAt: null,
    paidAt: null,
    shippedAt: null,
    deliveredAt: null,
    cancelledAt: null,
  };
}
