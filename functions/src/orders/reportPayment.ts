import { reportPaymentContract } from '@dastak/domain/shop/contracts';
import { isAwaitingPayment } from '@dastak/domain/shop/order';
import { createOwnerHandler } from '../platform/callableHandlers';
import { assertOrderOwner, getCurrentTimestamp, updateOrder } from './orders';

export default createOwnerHandler(
  reportPaymentContract,
  async (dependencies, { input, ownerId }) => {
    await updateOrder(dependencies, input.orderId, (order) => {
      assertOrderOwner(order, ownerId);
      // The operator's confirmation can arrive first, which is no error for the owner.
      return isAwaitingPayment(order)
        ? { paymentReportedAt: getCurrentTimestamp(dependencies) }
        : {};
    });
    return {};
  },
);
