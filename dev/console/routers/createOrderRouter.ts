import { formatPaise } from '@dastak/domain/shop/money';
import {
  formatOrderNumber,
  isAwaitingPayment,
  isShippable,
  type OrderStatus,
  type PaymentMethod,
} from '@dastak/domain/shop/order';
import { Router } from 'express';
import type { Dependencies } from '../../../functions/src/dependencies';
import { findOrder, listOrders } from '../../../functions/src/orders/orderQueries';
import { getOrderCollection, type OrderWithId } from '../../../functions/src/orders/orders';
import { queryOrderStock } from '../../../functions/src/orders/stock';
import { advanceOrder, payOrder } from '../../demo/seedShopDemo';
import { renderPaymentPage } from './renderPaymentPage';

const MAX_LISTED_COUNT = 20;

export interface ConsoleOrder {
  id: string;
  orderNumber: string;
  total: string;
  method: PaymentMethod;
  status: OrderStatus;
  /** What `POST /api/orders/:id/advance` does; null when the order has ended. */
  nextStep: 'Confirm payment' | 'Ship' | 'Deliver' | null;
  /** The codes of the stickers in the parcel, once it is shipped. */
  tagCodes: string[];
}

function getNextStep(order: OrderWithId): ConsoleOrder['nextStep'] {
  if (isAwaitingPayment(order)) return 'Confirm payment';
  if (isShippable(order)) return 'Ship';
  return order.status === 'shipped' ? 'Deliver' : null;
}

async function describeOrder(
  dependencies: Dependencies,
  order: OrderWithId,
): Promise<ConsoleOrder> {
  const stock = await queryOrderStock(dependencies, order.id).get();
  return {
    id: order.id,
    orderNumber: formatOrderNumber(order.orderNumber),
    total: formatPaise(order.totalPaise),
    method: order.method,
    status: order.status,
    nextStep: getNextStep(order),
    tagCodes: stock.docs.map(({ id }) => id),
  };
}

/** The orders panel's API, and the page that the fake payment gateway's links open. */
export function createOrderRouter(dependencies: Dependencies): Router {
  return Router()
    .get('/api/orders', async (_request, response) => {
      const orders = await listOrders(dependencies, { maxCount: MAX_LISTED_COUNT });
      response.json(await Promise.all(orders.map((order) => describeOrder(dependencies, order))));
    })
    .post('/api/orders/:id/advance', async ({ params: { id } }, response) => {
      const order = (await getOrderCollection(dependencies).doc(id).get()).data();
      if (!order) return void response.status(404).send(`orderId=${id} does not exist`);
      if (getNextStep({ ...order, id }) === null)
        return void response.status(409).send(`orderId=${id} has status=${order.status}`);
      response.json(
        await describeOrder(dependencies, await advanceOrder(dependencies, { ...order, id })),
      );
    })
    .get('/pay/:orderNumber', async ({ params }, response) => {
      response.send(
        renderPaymentPage(await findOrder(dependencies, params.orderNumber), 'pending'),
      );
    })
    .post('/pay/:orderNumber/succeed', async ({ params }, response) => {
      const order = await payOrder(dependencies, await findOrder(dependencies, params.orderNumber));
      response.send(renderPaymentPage(order, 'succeeded'));
    })
    .post('/pay/:orderNumber/fail', async ({ params }, response) => {
      response.send(renderPaymentPage(await findOrder(dependencies, params.orderNumber), 'failed'));
    });
}
