import { randomUUID } from 'node:crypto';
import { requestCodeContract } from '@dastak/domain/auth/contracts';
import { createPaymentLinkContract, placeOrderContract } from '@dastak/domain/shop/contracts';
import { generatePhone, seedOwner } from '../../dev/demo/seedOwner';
import { DEMO_ADDRESS } from '../../dev/demo/seedShopDemo';
import { seedVaultDocument } from '../../dev/demo/seedVaultDocument';
import { listOwnerOrders } from '../../functions/src/orders/ownerOrders';
import { requestDeletionCode } from '../support/account';
import { createTestServer } from '../support/createTestServer';
import { createShopFixtures } from '../support/shopFixtures';
import { requestVaultCode } from '../support/vault';

// The faults of alerts, proxy allocation and the contact notice are tested in test/functions/.

const UNAVAILABLE = { code: 'gatewayUnavailable' };

const server = createTestServer();
const { dependencies } = server;
const { faults } = server.services;
const { seedOrderWithStatus } = createShopFixtures(server);

describe('the SMS gateway', () => {
  test.each(['reject', 'hang', 'permanentFailure'] as const)(
    'with the fault %s fails the request for a sign-in code',
    async (fault) => {
      faults.set('sms', fault);
      await expect(
        server.call(requestCodeContract, { phone: generatePhone() }),
      ).rejects.toMatchObject(UNAVAILABLE);
    },
  );

  test('that rejects fails the request for a vault code', async () => {
    const owner = await seedOwner(dependencies);
    const docId = await seedVaultDocument(dependencies, owner);
    faults.set('sms', 'reject');
    await expect(requestVaultCode(server, owner, docId)).rejects.toMatchObject(UNAVAILABLE);
  });

  test('that rejects fails the request for a deletion code', async () => {
    const owner = await seedOwner(dependencies);
    faults.set('sms', 'reject');
    await expect(requestDeletionCode(server, owner)).rejects.toMatchObject(UNAVAILABLE);
  });
});

describe('the payment gateway', () => {
  test('that hangs leaves no order', async () => {
    const owner = await seedOwner(dependencies);
    const input = {
      idempotencyKey: randomUUID(),
      items: [{ productId: 'car-sticker', qty: 1 }],
      expectedTotalPaise: 24800,
      address: DEMO_ADDRESS,
      method: 'online',
    };
    faults.set('payment', 'hang');
    await expect(server.call(placeOrderContract, input, { owner })).rejects.toMatchObject(
      UNAVAILABLE,
    );
    expect(await listOwnerOrders(dependencies, owner.ownerId)).toEqual([]);
  });

  test.each(['reject', 'hang'] as const)(
    'with the fault %s fails the request for a new payment link',
    async (fault) => {
      const { owner, orderId } = await seedOrderWithStatus('placed');
      faults.set('payment', fault);
      await expect(
        server.call(createPaymentLinkContract, { orderId }, { owner }),
      ).rejects.toMatchObject(UNAVAILABLE);
    },
  );
});
