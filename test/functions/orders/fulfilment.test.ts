import { DAY_MS, MINUTE_MS } from '@dastak/domain/durations';
import { cancelOrderContract } from '@dastak/domain/shop/contracts';
import { seedOwner } from '../../../dev/demo/seedOwner';
import { seedOrder, seedWarehouseStickers } from '../../../dev/demo/seedShopDemo';
import { deliverOrder, shipOrder } from '../../../functions/src/orders/fulfilment';
import { getStickerStockReference } from '../../../functions/src/stickers/stickerStock';
import { createTestServer } from '../../support/createTestServer';
import { createShopFixtures } from '../../support/shopFixtures';

const server = createTestServer();
const { dependencies } = server;
const { seedOrderWithStatus, readOrder, readShippedCode, claimSticker } =
  createShopFixtures(server);

function shipCodes(orderId: string, tagCodes: string[]) {
  return shipOrder(dependencies, { orderId, trackingNo: 'EK123456789IN', tagCodes });
}

async function shipNewSticker(orderId: string) {
  return shipCodes(orderId, await seedWarehouseStickers(dependencies, 1));
}

async function readStockState(tagCode: string) {
  return (await getStickerStockReference(dependencies, tagCode).get()).data()?.state;
}

/** A cash order that needs two stickers. */
async function seedPairOrder() {
  const items = [{ productId: 'luggage-tags', qty: 1 }];
  return (await seedOrder(dependencies, await seedOwner(dependencies), { items, method: 'cod' }))
    .id;
}

test('an unpaid online order cannot be shipped', async () => {
  const { orderId } = await seedOrderWithStatus('placed');
  await expect(shipNewSticker(orderId)).rejects.toThrow('has status=placed and method=online');
});

test('a cash order is shipped without a payment', async () => {
  const { orderId } = await seedOrderWithStatus('placed', 'cod');
  expect(await shipNewSticker(orderId)).toMatchObject({
    status: 'shipped',
    trackingNo: 'EK123456789IN',
  });
});

test('a shipment needs one code for each sticker sold', async () => {
  await expect(shipNewSticker(await seedPairOrder())).rejects.toThrow(
    'needs 2 sticker codes, received 1',
  );
});

test('a code that is listed twice is refused', async () => {
  const [tagCode] = await seedWarehouseStickers(dependencies, 1);
  await expect(shipCodes(await seedPairOrder(), [tagCode!, tagCode!])).rejects.toThrow(
    'listed more than once',
  );
});

test('one unknown code leaves the other stickers in the warehouse', async () => {
  const [tagCode] = await seedWarehouseStickers(dependencies, 1);
  await expect(shipCodes(await seedPairOrder(), [tagCode!, '00000000'])).rejects.toThrow(
    'code=00000000 is not in the sticker stock',
  );
  expect(await readStockState(tagCode!)).toBe('warehouse');
});

test('a sticker cannot be shipped with two orders', async () => {
  const tagCode = await readShippedCode((await seedOrderWithStatus('shipped')).orderId);
  const { orderId } = await seedOrderWithStatus('paid');
  await expect(shipCodes(orderId, [tagCode])).rejects.toThrow('has state=shipped');
});

test('an order cannot be delivered before it is shipped', async () => {
  const { orderId } = await seedOrderWithStatus('paid');
  await expect(deliverOrder(dependencies, orderId)).rejects.toThrow(
    'delivery needs status=shipped',
  );
});

test.each(['shipped', 'delivered'] as const)('a %s order cannot be cancelled', async (status) => {
  const { owner, orderId } = await seedOrderWithStatus(status);
  await expect(server.call(cancelOrderContract, { orderId }, { owner })).rejects.toMatchObject({
    code: 'orderNotCancellable',
  });
});

test('a race between cancelling and shipping has one winner', async () => {
  const { owner, orderId } = await seedOrderWithStatus('paid');
  const [tagCodes] = await Promise.all([
    seedWarehouseStickers(dependencies, 1),
    server.getIdToken(owner),
  ]);
  const [cancellation, shipment] = await Promise.allSettled([
    server.call(cancelOrderContract, { orderId }, { owner }),
    shipCodes(orderId, tagCodes),
  ]);
  const order = await readOrder(orderId);
  const stockState = await readStockState(tagCodes[0]!);
  expect([
    ['fulfilled', 'rejected', 'cancelled', 24800, 'warehouse'],
    ['rejected', 'fulfilled', 'shipped', 0, 'shipped'],
  ]).toContainEqual([
    cancellation.status,
    shipment.status,
    order?.status,
    order?.refundDuePaise,
    stockState,
  ]);
});

test('a sticker in transit is reserved for its buyer, however long delivery takes', async () => {
  const tagCode = await readShippedCode((await seedOrderWithStatus('shipped')).orderId);
  server.advanceClock(30 * DAY_MS);
  await expect(claimSticker(await seedOwner(dependencies), tagCode)).rejects.toMatchObject({
    code: 'stickerReserved',
  });
});

test('a delivered sticker is still reserved just before 7 days have passed', async () => {
  const tagCode = await readShippedCode((await seedOrderWithStatus('delivered')).orderId);
  server.advanceClock(7 * DAY_MS - MINUTE_MS);
  await expect(claimSticker(await seedOwner(dependencies), tagCode)).rejects.toMatchObject({
    code: 'stickerReserved',
  });
});

test('anybody can link a sticker 7 days after its delivery', async () => {
  const tagCode = await readShippedCode((await seedOrderWithStatus('delivered')).orderId);
  server.advanceClock(7 * DAY_MS);
  expect(await claimSticker(await seedOwner(dependencies), tagCode)).toMatchObject({ tagCode });
});
