import { DAY_MS } from '@dastak/domain/durations';
import { DomainError } from '@dastak/domain/errors';
import { placeOrderContract } from '@dastak/domain/shop/contracts';
import { isAwaitingPayment } from '@dastak/domain/shop/order';
import { getCashRefusal } from '@dastak/domain/shop/pricing';
import type { z } from 'zod';
import { createOwnedDocument } from '../auth/owners';
import type { Dependencies } from '../dependencies';
import { createOwnerHandler } from '../platform/callableHandlers';
import { tryWrite } from '../platform/firestore';
import { consumeQuota, type RateLimit } from '../platform/rateLimit';
import { buildNewOrder, priceCartItems } from './newOrders';
import { assertOrderOwner, getOrderCollection, type StoredOrder } from './orders';
import { requestPaymentLink } from './paymentLinks';

/** A cash order costs its buyer nothing to place and costs the shop a parcel. */
const DAILY_ORDER_LIMIT: RateLimit = { name: 'placeOrder', maxCount: 20, windowMs: DAY_MS };

type Input = z.output<typeof placeOrderContract.input>;
type Output = z.output<typeof placeOrderContract.output>;

async function buildOutput(
  dependencies: Dependencies,
  orderId: string,
  order: StoredOrder,
): Promise<Output> {
  const output = { orderId, totalPaise: order.totalPaise };
  if (!isAwaitingPayment(order)) return output;
  return { ...output, paymentUrl: await requestPaymentLink(dependencies, order) };
}

function assertAcceptable({ totalPaise }: StoredOrder, input: Input): void {
  if (totalPaise !== input.expectedTotalPaise)
    throw new DomainError('priceChanged', { totalPaise });
  const cashRefusal = getCashRefusal(totalPaise, input.address.pin);
  if (input.method === 'cod' && cashRefusal) throw new DomainError(cashRefusal);
}

async function placeOrder(
  dependencies: Dependencies,
  ownerId: string,
  input: Input,
): Promise<Output> {
  // The idempotency key is the order's id, so a repeated request finds the order that it created.
  const orderId = input.idempotencyKey;
  const reference = getOrderCollection(dependencies).doc(orderId);
  const existingOrder = (await reference.get()).data();
  if (existingOrder) {
    assertOrderOwner(existingOrder, ownerId);
    return buildOutput(dependencies, orderId, existingOrder);
  }

  const items = await priceCartItems(dependencies, input.items);
  const order = buildNewOrder(dependencies, { ...input, orderId, ownerId, items });
  assertAcceptable(order, input);
  // The gateway is called before the write, so its failure leaves no order behind.
  const output = await buildOutput(dependencies, orderId, order);
  await consumeQuota(dependencies, DAILY_ORDER_LIMIT, ownerId);

  const isCreated = await tryWrite(createOwnedDocument(dependencies, ownerId, reference, order));
  if (isCreated) return output;

  const concurrentOrder = (await reference.get()).data();
  assertOrderOwner(concurrentOrder, ownerId);
  return buildOutput(dependencies, orderId, concurrentOrder);
}

export default createOwnerHandler(placeOrderContract, (dependencies, { input, ownerId }) =>
  placeOrder(dependencies, ownerId, input),
);
