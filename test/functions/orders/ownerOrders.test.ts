import { seedOwner } from '../../../dev/demo/seedOwner';
import { DEMO_ADDRESS, generateTransactionReference } from '../../../dev/demo/seedShopDemo';
import { deliverOrder } from '../../../functions/src/orders/fulfilment';
import {
  listUnfinishedOrders,
  releaseOwnerOrders,
} from '../../../functions/src/orders/ownerOrders';
import { recordRefund } from '../../../functions/src/orders/payments';
import { getStickerStockReference } from '../../../functions/src/stickers/stickerStock';
import { createTestServer } from '../../support/createTestServer';
import { createShopFixtures } from '../../support/shopFixtures';

const server = createTestServer();
const { dependencies } = server;
const { seedOrderWithStatus, seedOrderWithRefundDue, readOrder, readShippedCode, claimSticker } =
  createShopFixtures(server);
const ERASED_FIELDS = { ownerId: null, address: null, trackingNo: null };

async function seedReleasedOrder(...parameters: Parameters<typeof seedOrderWithStatus>) {
  const { owner, orderId } = await seedOrderWithStatus(...parameters);
  await releaseOwnerOrders(dependencies, owner.ownerId);
  return orderId;
}

test.each([
  ['placed', 1],
  ['paid', 1],
  ['shipped', 1],
  ['delivered', 0],
] as const)('an owner with a %s order has %i unfinished', async (status, expectedCount) => {
  const { owner } = await seedOrderWithStatus(status);
  expect(await listUnfinishedOrders(dependencies, owner.ownerId)).toHaveLength(expectedCount);
});

test('a cancelled order with a refund due is unfinished', async () => {
  const { owner, orderId } = await seedOrderWithRefundDue();
  expect(await listUnfinishedOrders(dependencies, owner.ownerId)).toMatchObject([{ id: orderId }]);
});

test.each(['online', 'cod'] as const)(
  'an unpaid %s order is cancelled and erased',
  async (method) => {
    expect(await readOrder(await seedReleasedOrder('placed', method))).toMatchObject({
      status: 'cancelled',
      ...ERASED_FIELDS,
    });
  },
);

test('a delivered order keeps its amounts and loses its personal data', async () => {
  expect(await readOrder(await seedReleasedOrder('delivered'))).toMatchObject({
    status: 'delivered',
    totalPaise: 24800,
    ...ERASED_FIELDS,
  });
});

test.each(['paid', 'shipped'] as const)('a %s order goes on, with its address', async (status) => {
  expect(await readOrder(await seedReleasedOrder(status))).toMatchObject({
    status,
    ownerId: null,
    address: DEMO_ADDRESS,
  });
});

test('delivery erases the address of a released order', async () => {
  const orderId = await seedReleasedOrder('shipped');
  await deliverOrder(dependencies, orderId);
  expect(await readOrder(orderId)).toMatchObject(ERASED_FIELDS);
});

test('an unrefunded order keeps its address until the refund', async () => {
  const { owner, orderId } = await seedOrderWithRefundDue();
  await releaseOwnerOrders(dependencies, owner.ownerId);
  expect((await readOrder(orderId))?.address).toEqual(DEMO_ADDRESS);
  await recordRefund(dependencies, {
    orderId,
    amountPaise: 24800,
    transactionReference: generateTransactionReference(),
  });
  expect(await readOrder(orderId)).toMatchObject(ERASED_FIELDS);
});

test("the sticker stock forgets the buyer's id", async () => {
  const tagCode = await readShippedCode(await seedReleasedOrder('shipped'));
  expect((await getStickerStockReference(dependencies, tagCode).get()).data()?.buyerId).toBeNull();
});

test("a released order's stickers can be linked from a new account on delivery", async () => {
  const orderId = await seedReleasedOrder('shipped');
  await deliverOrder(dependencies, orderId);
  const tagCode = await readShippedCode(orderId);
  expect(await claimSticker(await seedOwner(dependencies), tagCode)).toMatchObject({ tagCode });
});

test('releasing twice changes nothing more', async () => {
  const { owner, orderId } = await seedOrderWithStatus('placed');
  await releaseOwnerOrders(dependencies, owner.ownerId);
  const releasedOrder = await readOrder(orderId);
  await releaseOwnerOrders(dependencies, owner.ownerId);
  expect(await readOrder(orderId)).toEqual(releasedOrder);
});

test("other owners' orders are untouched", async () => {
  const { owner, orderId } = await seedOrderWithStatus('placed');
  await seedReleasedOrder('placed');
  expect(await readOrder(orderId)).toMatchObject({ ownerId: owner.ownerId, status: 'placed' });
});
