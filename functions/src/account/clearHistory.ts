import { clearHistoryContract } from '@dastak/domain/account/contracts';
import type { CollectionName } from '@dastak/domain/account/inventory';
import { Timestamp, type Query } from 'firebase-admin/firestore';
import { restoreCallers } from '../calls/callers';
import { createOwnerHandler } from '../platform/callableHandlers';
import { tryWrite } from '../platform/firestore';
import {
  deleteDocuments,
  drainQuery,
  queryOwnerDocuments,
  updateDocuments,
} from './ownerDocuments';

export default createOwnerHandler(clearHistoryContract, async (dependencies, { ownerId }) => {
  const requestedAt = Timestamp.fromMillis(dependencies.clock.now());

  /** Excludes a message or call that arrives during this request, which the owner has not seen. */
  function queryHistory(name: CollectionName, timeField: string): Query {
    return queryOwnerDocuments(dependencies, ownerId, name).where(timeField, '<=', requestedAt);
  }

  await Promise.all([
    deleteDocuments(dependencies, queryHistory('scanEvents', 'at')),
    deleteDocuments(dependencies, queryHistory('callRecords', 'startedAt')),
    updateDocuments(dependencies, queryHistory('tags', 'lastScanAt'), { lastScanAt: null }),
  ]);
  // Callers go last, so that a failed request leaves each record a caller to block. The
  // precondition keeps a caller who was blocked after the query.
  await drainQuery(
    dependencies,
    queryOwnerDocuments(dependencies, ownerId, 'callers').where('blocked', '==', false),
    (writer, { ref, updateTime }) => tryWrite(writer.delete(ref, { lastUpdateTime: updateTime })),
  );
  // A call that ended during this request has kept its record.
  await restoreCallers(dependencies, ownerId);
  return {};
});
