import { releaseOwnerOrders } from '../../../functions/src/orders/ownerOrders';
import { shipOrder } from '../../../functions/src/orders/fulfilment';
import {
  markParcelLost,
  markParcelReturned,
} from '../../../functions/src/orders/undeliveredParcels';
import { createTestServer } from '../../support/createTestServer';
import { createShopFixtures } from '../../support/shopFixtures';

const server = createTestServer();
const { dependencies } = server;
const { seedOrderWithStatus, readShippedCode, claimSticker } = createShopFixtures(server);

describe.each([
  ['lost', markParcelLost],
  ['returned', markParcelReturned],
])('a %s parcel', (_name, markParcel) => {
  test('makes an online payment a refund due', async () => {
    const { orderId, order } = await seedOrderWithStatus('shipped');
    expect(await markParcel(dependencies, orderId)).toMatchObject({
      status: 'cancelled',
      refundDuePaise: order.totalPaise,
    });
  });

  test('leaves no refund due on a cash order', async () => {
    const { orderId } = await seedOrderWithStatus('shipped', 'cod');
    expect((await markParcel(dependencies, orderId)).refundDuePaise).toBe(0);
  });

  test('cannot be recorded twice', async () => {
    const { orderId } = await seedOrderWithStatus('shipped');
    await markParcel(dependencies, orderId);
    await expect(markParcel(dependencies, orderId)).rejects.toThrow('has status=cancelled');
  });

  test('is refused once the buyer has linked one of its stickers', async () => {
    const { owner, orderId } = await seedOrderWithStatus('shipped');
    await claimSticker(owner, await readShippedCode(orderId));
    await expect(markParcel(dependencies, orderId)).rejects.toThrow('linked by the buyer');
  });

  test("erases a deleted account's address", async () => {
    const { owner, orderId } = await seedOrderWithStatus('shipped', 'cod');
    await releaseOwnerOrders(dependencies, owner.ownerId);
    expect((await markParcel(dependencies, orderId)).address).toBeNull();
  });
});

test('the sticker of a returned parcel can be shipped again', async () => {
  const { orderId } = await seedOrderWithStatus('shipped');
  const tagCodes = [await readShippedCode(orderId)];
  await markParcelReturned(dependencies, orderId);
  const { orderId: nextOrderId } = await seedOrderWithStatus('paid');
  const shipment = { orderId: nextOrderId, trackingNo: 'EK123456789IN', tagCodes };
  expect((await shipOrder(dependencies, shipment)).status).toBe('shipped');
});

test('the refunded buyer cannot link the sticker of a lost parcel', async () => {
  const { owner, orderId } = await seedOrderWithStatus('shipped');
  await markParcelLost(dependencies, orderId);
  await expect(claimSticker(owner, await readShippedCode(orderId))).rejects.toMatchObject({
    code: 'stickerReserved',
  });
});
