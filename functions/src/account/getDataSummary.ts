import { getDataSummaryContract } from '@dastak/domain/account/contracts';
import { COUNTED_COLLECTIONS } from '@dastak/domain/account/inventory';
import { listUnfinishedOrders } from '../orders/ownerOrders';
import { createOwnerHandler } from '../platform/callableHandlers';
import { queryOwnerDocuments } from './ownerDocuments';

export default createOwnerHandler(getDataSummaryContract, async (dependencies, { ownerId }) => {
  const countReads = COUNTED_COLLECTIONS.map(async (name) => {
    const result = await queryOwnerDocuments(dependencies, ownerId, name).count().get();
    return [name, result.data().count] as const;
  });
  const [countEntries, unfinishedOrders] = await Promise.all([
    Promise.all(countReads),
    listUnfinishedOrders(dependencies, ownerId),
  ]);
  return {
    counts: Object.fromEntries(countEntries),
    unfinishedOrderCount: unfinishedOrders.length,
    grievanceContact: dependencies.settings.GRIEVANCE_CONTACT,
  };
});
