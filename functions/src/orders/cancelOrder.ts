import { cancelOrderContract } from '@dastak/domain/shop/contracts';
import { createOwnerHandler } from '../platform/callableHandlers';
import { assertOrderOwner, buildCancellation, updateOrder } from './orders';

export default createOwnerHandler(cancelOrderContract, async (dependencies, { input, ownerId }) => {
  await updateOrder(dependencies, input.orderId, (order) => {
    assertOrderOwner(order, ownerId);
    return buildCancellation(dependencies, order);
  });
  return {};
});
