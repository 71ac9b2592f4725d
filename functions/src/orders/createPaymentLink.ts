import { DomainError } from '@dastak/domain/errors';
import { createPaymentLinkContract } from '@dastak/domain/shop/contracts';
import { isAwaitingPayment } from '@dastak/domain/shop/order';
import { createOwnerHandler } from '../platform/callableHandlers';
import { assertOrderOwner, getOrderCollection } from './orders';
import { requestPaymentLink } from './paymentLinks';

export default createOwnerHandler(
  createPaymentLinkContract,
  async (dependencies, { input, ownerId }) => {
    const order = (await getOrderCollection(dependencies).doc(input.orderId).get()).data();
    assertOrderOwner(order, ownerId);
    if (!isAwaitingPayment(order)) throw new DomainError('orderNotPayable');
    return { paymentUrl: await requestPaymentLink(dependencies, order) };
  },
);
