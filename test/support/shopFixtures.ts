import { randomUUID } from 'node:crypto';
import { cancelOrderContract } from '@dastak/domain/shop/contracts';
import type { OrderStatus, PaymentMethod } from '@dastak/domain/shop/order';
import { claimStickerContract } from '@dastak/domain/stickers/contracts';
import { seedOwner, type SeededOwner } from '../../dev/demo/seedOwner';
import { advanceOrder, seedOrder, seedProducts } from '../../dev/demo/seedShopDemo';
import { getOrderCollection } from '../../functions/src/orders/orders';
import { queryOrderStock } from '../../functions/src/orders/stock';
import type { TestServer } from './createTestServer';

/** Loads the demo products before the file's tests. Call it once, after `createTestServer`. */
export function createShopFixtures(server: TestServer) {
  const { dependencies } = server;
  beforeAll(() => seedProducts(dependencies));

  /** A new owner's order of one car sticker, with a total of ₹248, advanced to `status`. */
  async function seedOrderWithStatus(
    status: Exclude<OrderStatus, 'cancelled'>,
    method: PaymentMethod = 'online',
  ) {
    const owner = await seedOwner(dependencies);
    let order = await seedOrder(dependencies, owner, { method });
    while (order.status !== status) order = await advanceOrder(dependencies, order);
    return { owner, order, orderId: order.id };
  }

  /** A paid order that its owner has cancelled. */
  async function seedOrderWithRefundDue() {
    const { owner, orderId } = await seedOrderWithStatus('paid');
    await server.call(cancelOrderContract, { orderId }, { owner });
    return { owner, orderId };
  }

  async function readOrder(orderId: string) {
    return (await getOrderCollection(dependencies).doc(orderId).get()).data();
  }

  async function readShippedCode(orderId: string) {
    return (await queryOrderStock(dependencies, orderId).get()).docs[0]!.id;
  }

  function claimSticker(owner: SeededOwner, tagCode: string) {
    const input = { idempotencyKey: randomUUID(), tagCode, label: 'White Swift', category: 'car' };
    return server.call(claimStickerContract, input, { owner });
  }

  return { seedOrderWithStatus, seedOrderWithRefundDue, readOrder, readShippedCode, claimSticker };
}
