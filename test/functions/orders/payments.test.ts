import {
  cancelOrderContract,
  createPaymentLinkContract,
  reportPaymentContract,
} from '@dastak/domain/shop/contracts';
import { seedOwner } from '../../../dev/demo/seedOwner';
import { generateTransactionReference, payOrder } from '../../../dev/demo/seedShopDemo';
import { createUpiPaymentGateway } from '../../../functions/src/gateways/createUpiPaymentGateway';
import { confirmPayment, recordRefund } from '../../../functions/src/orders/payments';
import { createTestServer } from '../../support/createTestServer';
import { createShopFixtures } from '../../support/shopFixtures';

const server = createTestServer();
const { dependencies } = server;
const { seedOrderWithStatus, seedOrderWithRefundDue, readOrder } = createShopFixtures(server);

function buildTransfer(orderId: string, amountPaise = 24800) {
  return { orderId, amountPaise, transactionReference: generateTransactionReference() };
}

test('the UPI link names the payee, the order and the amount in rupees', async () => {
  const gateway = createUpiPaymentGateway({
    ...dependencies.settings,
    UPI_PAYEE_NAME: 'Tags & Co',
  });
  expect(
    await gateway.createPaymentLink({ orderNumber: 'A1B2C3D4E5F6', amountPaise: 124850 }),
  ).toBe(
    'upi://pay?pa=dastak@example&pn=Tags%20%26%20Co&tr=A1B2C3D4E5F6&tn=Order%20A1B2C3D4E5F6&am=1248.50&cu=INR',
  );
});

test('an unpaid order gives a new payment link', async () => {
  const { owner, order, orderId } = await seedOrderWithStatus('placed');
  const { paymentUrl } = await server.call(createPaymentLinkContract, { orderId }, { owner });
  expect(paymentUrl).toContain(order.orderNumber);
});

test('a paid order gives no payment link', async () => {
  const { owner, orderId } = await seedOrderWithStatus('paid');
  await expect(
    server.call(createPaymentLinkContract, { orderId }, { owner }),
  ).rejects.toMatchObject({
    code: 'orderNotPayable',
  });
});

test("the owner's report of a payment does not mark the order paid", async () => {
  const { owner, orderId } = await seedOrderWithStatus('placed');
  await server.call(reportPaymentContract, { orderId }, { owner });
  const order = await readOrder(orderId);
  expect(order?.paymentReportedAt).not.toBeNull();
  expect(order?.status).toBe('placed');
});

test.each([createPaymentLinkContract, reportPaymentContract, cancelOrderContract])(
  "$name does not find another owner's order",
  async (contract) => {
    const { orderId } = await seedOrderWithStatus('placed');
    const owner = await seedOwner(dependencies);
    await expect(
      server.call<typeof contract.output>(contract, { orderId }, { owner }),
    ).rejects.toMatchObject({
      code: 'notFound',
    });
  },
);

test('confirming the same payment twice pays the order once', async () => {
  const { orderId } = await seedOrderWithStatus('placed');
  const transfer = buildTransfer(orderId);
  await confirmPayment(dependencies, transfer);
  expect(await confirmPayment(dependencies, transfer)).toMatchObject({
    status: 'paid',
    refundDuePaise: 0,
  });
});

test('one transaction reference cannot pay two orders', async () => {
  const transfer = buildTransfer((await seedOrderWithStatus('placed')).orderId);
  await confirmPayment(dependencies, transfer);
  const { orderId } = await seedOrderWithStatus('placed');
  await expect(confirmPayment(dependencies, { ...transfer, orderId })).rejects.toThrow(
    'already recorded',
  );
});

test('a refused amount does not use up its transaction reference', async () => {
  const { orderId } = await seedOrderWithStatus('placed');
  const transfer = buildTransfer(orderId);
  await expect(confirmPayment(dependencies, { ...transfer, amountPaise: 2480 })).rejects.toThrow(
    'amount=₹24.80 differs from total=₹248',
  );
  expect(await confirmPayment(dependencies, transfer)).toMatchObject({ status: 'paid' });
});

test('an allowed different amount is a refund due, and the order stays unpaid', async () => {
  const { orderId } = await seedOrderWithStatus('placed');
  expect(
    await confirmPayment(dependencies, buildTransfer(orderId, 20000), {
      allowsDifferentAmount: true,
    }),
  ).toMatchObject({ status: 'placed', refundDuePaise: 20000 });
});

test('a cash order takes no online payment', async () => {
  const { order } = await seedOrderWithStatus('placed', 'cod');
  await expect(payOrder(dependencies, order)).rejects.toThrow('method=cod');
});

test('a second payment is a refund due', async () => {
  const { order } = await seedOrderWithStatus('paid');
  expect(await payOrder(dependencies, order)).toMatchObject({
    status: 'paid',
    refundDuePaise: 24800,
  });
});

test('cancelling a paid order makes its total a refund due', async () => {
  const { orderId } = await seedOrderWithRefundDue();
  expect(await readOrder(orderId)).toMatchObject({
    status: 'cancelled',
    refundDuePaise: 24800,
  });
});

test('cancelling twice owes one refund', async () => {
  const { owner, orderId } = await seedOrderWithStatus('paid');
  await server.call(cancelOrderContract, { orderId }, { owner });
  await server.call(cancelOrderContract, { orderId }, { owner });
  expect((await readOrder(orderId))?.refundDuePaise).toBe(24800);
});

test('a payment after cancellation is a refund due', async () => {
  const { owner, order, orderId } = await seedOrderWithStatus('placed');
  await server.call(cancelOrderContract, { orderId }, { owner });
  expect(await payOrder(dependencies, order)).toMatchObject({
    status: 'cancelled',
    refundDuePaise: 24800,
  });
});

test('recording the same refund twice counts it once', async () => {
  const { orderId } = await seedOrderWithRefundDue();
  const transfer = buildTransfer(orderId, 10000);
  await recordRefund(dependencies, transfer);
  expect(await recordRefund(dependencies, transfer)).toMatchObject({
    refundDuePaise: 14800,
    refundedPaise: 10000,
  });
});

test('a refund above the amount due is refused', async () => {
  const { orderId } = await seedOrderWithRefundDue();
  await expect(recordRefund(dependencies, buildTransfer(orderId, 24801))).rejects.toThrow(
    'exceeds refundDue=₹248',
  );
});
