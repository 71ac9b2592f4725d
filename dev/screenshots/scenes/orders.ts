import type { OrderWithId } from '../../../functions/src/orders/orders';
import { recordRefund } from '../../../functions/src/orders/payments';
import { markParcelLost } from '../../../functions/src/orders/undeliveredParcels';
import { seedOwner } from '../../demo/seedOwner';
import {
  advanceOrder,
  generateTransactionReference,
  seedOrder,
  seedProducts,
} from '../../demo/seedShopDemo';
import {
  clickControl,
  openPreview,
  scrollToText,
  setConnected,
  waitForNoticeEnd,
  waitForText,
  type SceneContext,
} from '../scene';

async function captureLostParcel(context: SceneContext, unpaidOrder: OrderWithId): Promise<void> {
  const { t, dependencies, capture } = context;
  await clickControl(context, t('orders.states.awaitingPayment'));
  await advanceOrder(dependencies, await advanceOrder(dependencies, unpaidOrder));
  await markParcelLost(dependencies, unpaidOrder.id);
  await waitForText(context, t('orders.stateBodies.notDelivered'));
  await capture('not-delivered');
  await recordRefund(dependencies, {
    orderId: unpaidOrder.id,
    transactionReference: generateTransactionReference(),
    amountPaise: unpaidOrder.totalPaise,
  });
  await waitForText(context, t('orders.refundedBody'));
  await capture('refunded');
  await scrollToText(context, t('orders.progressSection'));
  await capture('timeline');
}

export default async function captureOrders(context: SceneContext): Promise<void> {
  const { page, t, language, dependencies, capture } = context;
  await seedProducts(dependencies);
  const owner = await seedOwner(dependencies, { language });
  await openPreview(context, owner);
  await clickControl(context, t('common.tabs.More'), 'tab');
  await clickControl(context, t('orders.title'));
  await waitForText(context, t('orders.emptyTitle'));
  await capture('empty');

  const cashOrder = await seedOrder(dependencies, owner, {
    method: 'cod',
    items: [
      { productId: 'pet-tag', qty: 1 },
      { productId: 'luggage-tags', qty: 2 },
    ],
  });
  await clickControl(context, t('orders.states.placed'));
  await waitForText(context, t('orders.progressSection'));
  await capture('placed');
  const shippedOrder = await advanceOrder(dependencies, cashOrder);
  await waitForText(context, t('orders.trackingNumber'));
  await capture('shipped');
  await advanceOrder(dependencies, shippedOrder);
  await waitForText(context, t('orders.linkStickers'));
  await capture('delivered');
  await scrollToText(context, t('orders.deliverySection'));
  await capture('items-and-address');
  await clickControl(context, t('common.back'));

  const onlineOrder = await seedOrder(dependencies, owner);
  await clickControl(context, t('orders.states.awaitingPayment'));
  await waitForText(context, t('orders.payNow'));
  await capture('unpaid');
  await setConnected(context, false);
  await capture('offline');
  await setConnected(context, true);
  await page.evaluate('void (dastakPreview.device.links.open = () => Promise.reject(new Error()))');
  await clickControl(context, t('orders.payNow'));
  await waitForText(context, t('orders.scanToPayTitle'));
  await capture('payment-code');
  await clickControl(context, t('common.close'));
  await clickControl(context, t('orders.reportPayment'));
  await waitForText(context, t('orders.payAgain'));
  await capture('awaiting-confirmation');

  await advanceOrder(dependencies, onlineOrder);
  await waitForText(context, t('orders.stateBodies.paid'));
  await capture('paid');
  await clickControl(context, t('orders.cancel'));
  await capture('cancel-dialog');
  await clickControl(context, t('orders.confirmCancel'));
  await waitForText(context, t('orders.refundDueBody'));
  await capture('refund-due');
  await waitForNoticeEnd(context, t('orders.cancelled'));
  await clickControl(context, t('common.back'));
  const unpaidOrder = await seedOrder(dependencies, owner, {
    items: [{ productId: 'family-pack', qty: 1 }],
  });
  await waitForText(context, t('orders.states.awaitingPayment'));
  await capture('list');
  await captureLostParcel(context, unpaidOrder);
}
