import { randomInt, randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import type { Address } from '@dastak/domain/shop/address';
import type { CartItem } from '@dastak/domain/shop/contracts';
import { countStickers, isAwaitingPayment, type PaymentMethod } from '@dastak/domain/shop/order';
import type { Dependencies } from '../../functions/src/dependencies';
import { parseProductFile, replaceCatalogue } from '../../functions/src/operator/productFile';
import { deliverOrder, shipOrder } from '../../functions/src/orders/fulfilment';
import { buildNewOrder, priceCartItems } from '../../functions/src/orders/newOrders';
import { getOrderCollection, type OrderWithId } from '../../functions/src/orders/orders';
import { confirmPayment } from '../../functions/src/orders/payments';
import { createStickerBatch, releaseStickerBatch } from '../../functions/src/orders/stickerBatches';
import type { SeededOwner } from './seedOwner';

const RETAIL_STICKER_COUNT = 3;

export const DEMO_PRODUCT_PATH = 'dev/demo/products.json';
export const DEMO_ADDRESS: Address = {
  name: 'Asha Verma',
  line1: '14, 2nd Cross, Indiranagar',
  city: 'Bengaluru',
  pin: '560038',
  phone: '+919000012345',
};

interface OrderOptions {
  items?: CartItem[];
  method?: PaymentMethod;
  address?: Address;
}

/** 12 digits, as a UPI transaction reference has. */
export function generateTransactionReference(): string {
  return String(randomInt(1e11, 1e12));
}

export async function seedProducts(dependencies: Dependencies): Promise<void> {
  await replaceCatalogue(dependencies, parseProductFile(await readFile(DEMO_PRODUCT_PATH)));
}

/** Returns the codes of `count` new warehouse stickers. */
export function seedWarehouseStickers(
  dependencies: Dependencies,
  count: number,
): Promise<string[]> {
  return createStickerBatch(dependencies, { batchId: randomUUID(), count });
}

/** A newly placed order. It needs `seedProducts`. */
export async function seedOrder(
  dependencies: Dependencies,
  { ownerId }: SeededOwner,
  {
    items = [{ productId: 'car-sticker', qty: 1 }],
    method = 'online',
    address = DEMO_ADDRESS,
  }: OrderOptions = {},
): Promise<OrderWithId> {
  const orderId = randomUUID();
  const order = buildNewOrder(dependencies, {
    orderId,
    ownerId,
    items: await priceCartItems(dependencies, items),
    address,
    method,
  });
  await getOrderCollection(dependencies).doc(orderId).create(order);
  return { ...order, id: orderId };
}

/** Confirms a new payment of the order's total. */
export async function payOrder(
  dependencies: Dependencies,
  order: OrderWithId,
): Promise<OrderWithId> {
  const paidOrder = await confirmPayment(dependencies, {
    orderId: order.id,
    transactionReference: generateTransactionReference(),
    amountPaise: order.totalPaise,
  });
  return { ...paidOrder, id: order.id };
}

/** Takes the operator's next step: confirms the payment, ships new stickers, or delivers. */
export async function advanceOrder(
  dependencies: Dependencies,
  order: OrderWithId,
): Promise<OrderWithId> {
  if (isAwaitingPayment(order)) return payOrder(dependencies, order);
  if (order.status === 'shipped')
    return { ...(await deliverOrder(dependencies, order.id)), id: order.id };
  const shippedOrder = await shipOrder(dependencies, {
    orderId: order.id,
    trackingNo: `EK${randomInt(1e8, 1e9)}IN`,
    tagCodes: await seedWarehouseStickers(dependencies, countStickers(order)),
  });
  return { ...shippedOrder, id: order.id };
}

/** Loads the demo products, and retail stickers that any owner can link. */
export async function seedShopDemo(dependencies: Dependencies): Promise<void> {
  await seedProducts(dependencies);
  const batchId = 'DEMO';
  await createStickerBatch(dependencies, { batchId, count: RETAIL_STICKER_COUNT });
  await releaseStickerBatch(dependencies, batchId);
}
