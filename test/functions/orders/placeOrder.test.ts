import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@dastak/domain/durations';
import { placeOrderContract } from '@dastak/domain/shop/contracts';
import { seedOwner, type SeededOwner } from '../../../dev/demo/seedOwner';
import { DEMO_ADDRESS } from '../../../dev/demo/seedShopDemo';
import { getProductCollection } from '../../../functions/src/orders/orders';
import { listOwnerOrders } from '../../../functions/src/orders/ownerOrders';
import { createTestServer } from '../../support/createTestServer';
import { createShopFixtures } from '../../support/shopFixtures';

const server = createTestServer();
const { dependencies } = server;
const { readOrder } = createShopFixtures(server);
let owner: SeededOwner;

beforeEach(async () => {
  owner = await seedOwner(dependencies);
});

function placeOrder(overrides = {}) {
  const input = {
    idempotencyKey: randomUUID(),
    items: [{ productId: 'car-sticker', qty: 1 }],
    expectedTotalPaise: 24800,
    address: DEMO_ADDRESS,
    method: 'online',
    ...overrides,
  };
  return server.call(placeOrderContract, input, { owner });
}

async function seedProduct(priceRupees: number, active = true) {
  const reference = getProductCollection(dependencies).doc(randomUUID());
  const text = { en: 'Tag', hi: 'टैग' };
  const pricePaise = priceRupees * 100;
  await reference.set({
    name: text,
    description: text,
    picture: 'keys',
    pricePaise,
    stickerCount: 1,
    sortIndex: 0,
    active,
  });
  return { reference, items: [{ productId: reference.id, qty: 1 }] };
}

function listOrders() {
  return listOwnerOrders(dependencies, owner.ownerId);
}

test('an online order is stored unpaid, with its payment link', async () => {
  const { orderId, paymentUrl } = await placeOrder();
  const order = await readOrder(orderId);
  expect(order).toMatchObject({ ownerId: owner.ownerId, status: 'placed', totalPaise: 24800 });
  expect(paymentUrl).toContain(order!.orderNumber);
});

test('a cash order has no payment link', async () => {
  expect(await placeOrder({ method: 'cod' })).not.toHaveProperty('paymentUrl');
});

test('the address is stored in its normal form', async () => {
  const address = {
    ...DEMO_ADDRESS,
    line1: ' Flat 2,\r\n<b>MG</b> Road',
    pin: '560 038',
    phone: '090000 12345',
  };
  const { orderId } = await placeOrder({ address });
  expect((await readOrder(orderId))?.address).toEqual({
    ...DEMO_ADDRESS,
    line1: 'Flat 2, <b>MG</b> Road',
  });
});

test.each([
  [498, 547],
  [499, 499],
  [2000, 2000],
])('a cash order with a subtotal of ₹%i costs ₹%i', async (subtotalRupees, totalRupees) => {
  const { items } = await seedProduct(subtotalRupees);
  const totalPaise = totalRupees * 100;
  expect(await placeOrder({ items, method: 'cod', expectedTotalPaise: totalPaise })).toMatchObject({
    totalPaise,
  });
});

test('a cash order of ₹2,001 is refused', async () => {
  const { items } = await seedProduct(2001);
  await expect(
    placeOrder({ items, method: 'cod', expectedTotalPaise: 200100 }),
  ).rejects.toMatchObject({
    code: 'cashLimitExceeded',
  });
});

test('an online order of ₹2,001 is accepted', async () => {
  const { items } = await seedProduct(2001);
  expect(await placeOrder({ items, expectedTotalPaise: 200100 })).toMatchObject({
    totalPaise: 200100,
  });
});

test('an order keeps the name and price at which an item was sold', async () => {
  const { items, reference } = await seedProduct(500);
  const { orderId } = await placeOrder({ items, expectedTotalPaise: 50000 });
  await reference.update({ pricePaise: 90000, 'name.en': 'New tag' });
  expect((await readOrder(orderId))?.items).toMatchObject([
    { name: { en: 'Tag' }, pricePaise: 50000 },
  ]);
});

test("a client's own price is ignored, and the refusal carries the real total", async () => {
  const items = [{ productId: 'car-sticker', qty: 1, pricePaise: 100 }];
  await expect(placeOrder({ items, expectedTotalPaise: 5000 })).rejects.toMatchObject({
    code: 'priceChanged',
    details: { totalPaise: 24800 },
  });
  expect(await listOrders()).toEqual([]);
});

test('an inactive product is refused', async () => {
  const { items } = await seedProduct(199, false);
  await expect(placeOrder({ items })).rejects.toMatchObject({ code: 'productUnavailable' });
});

test('an unknown product is refused', async () => {
  await expect(placeOrder({ items: [{ productId: 'unknown', qty: 1 }] })).rejects.toMatchObject({
    code: 'productUnavailable',
  });
});

test.each([0, 21, -1, 1.5])('a quantity of %d is refused', async (qty) => {
  await expect(placeOrder({ items: [{ productId: 'car-sticker', qty }] })).rejects.toMatchObject({
    code: 'invalidInput',
    details: { field: 'items.0.qty', reason: 'quantityInvalid' },
  });
});

test('a quantity of 20 is accepted', async () => {
  const items = [{ productId: 'car-sticker', qty: 20 }];
  expect(await placeOrder({ items, expectedTotalPaise: 398000 })).toMatchObject({
    totalPaise: 398000,
  });
});

test('a product that is listed twice is refused', async () => {
  const item = { productId: 'car-sticker', qty: 20 };
  await expect(placeOrder({ items: [item, item] })).rejects.toMatchObject({
    details: { reason: 'quantityInvalid' },
  });
});

test('concurrent requests with one idempotencyKey make one order', async () => {
  const idempotencyKey = randomUUID();
  const results = await Promise.all([1, 2, 3].map(() => placeOrder({ idempotencyKey })));
  expect(results).toEqual([results[0], results[0], results[0]]);
  expect(await listOrders()).toHaveLength(1);
});

test('a repeated request returns its order even after the product is withdrawn', async () => {
  const { items, reference } = await seedProduct(199);
  const idempotencyKey = randomUUID();
  const firstResult = await placeOrder({ items, idempotencyKey });
  await reference.update({ active: false });
  expect(await placeOrder({ items, idempotencyKey })).toEqual(firstResult);
});

test("another owner's idempotencyKey does not return their order", async () => {
  const { orderId } = await placeOrder();
  owner = await seedOwner(dependencies);
  await expect(placeOrder({ idempotencyKey: orderId })).rejects.toMatchObject({ code: 'notFound' });
});

test('a gateway failure leaves no order', async () => {
  server.services.faults.set('payment', 'reject');
  await expect(placeOrder()).rejects.toMatchObject({ code: 'gatewayUnavailable' });
  expect(await listOrders()).toEqual([]);
});

test('a cash order does not need the gateway', async () => {
  server.services.faults.set('payment', 'reject');
  await placeOrder({ method: 'cod' });
  expect(await listOrders()).toHaveLength(1);
});

test('the 21st order of a day is refused', async () => {
  server.advanceToNextWindow(DAY_MS);
  for (let index = 0; index < 20; index++) await placeOrder();
  await expect(placeOrder()).rejects.toMatchObject({ code: 'rateLimited' });
});
