import {
  exportOwnerDataContract,
  type ExportCursor,
  type ExportPage,
} from '@dastak/domain/account/contracts';
import {
  DATA_INVENTORY,
  EXPORTED_COLLECTIONS,
  type CollectionName,
} from '@dastak/domain/account/inventory';
import { DAY_MS } from '@dastak/domain/durations';
import { FieldPath, Timestamp, type QueryDocumentSnapshot } from 'firebase-admin/firestore';
import { createOwnerHandler } from '../platform/callableHandlers';
import type { Database } from '../platform/firestore';
import { consumeQuota, type RateLimit } from '../platform/rateLimit';
import { queryOwnerDocuments } from './ownerDocuments';

/** A page of the longest messages is about 5 MB; a response may have 32 MB. */
export const EXPORT_PAGE_SIZE = 2000;
const DAILY_PAGE_LIMIT: RateLimit = { name: 'exportPage', maxCount: 200, windowMs: DAY_MS };

/** Converts timestamps, at any depth, to ISO 8601. */
function serializeRecord(
  name: CollectionName,
  document: QueryDocumentSnapshot,
): Record<string, unknown> {
  const omittedFields = DATA_INVENTORY[name].export?.omittedFields ?? [];
  const text = JSON.stringify({ id: document.id, ...document.data() }, (key, value: unknown) => {
    if (omittedFields.includes(key)) return undefined;
    return value instanceof Timestamp ? value.toDate().toISOString() : value;
  });
  return JSON.parse(text) as Record<string, unknown>;
}

async function readExportPage(
  database: Database,
  ownerId: string,
  cursor: ExportCursor | null,
): Promise<ExportPage> {
  const startIndex = cursor ? EXPORTED_COLLECTIONS.indexOf(cursor.collectionName) : 0;
  const records: ExportPage['records'] = {};
  let remainingCount = EXPORT_PAGE_SIZE;

  for (const collectionName of EXPORTED_COLLECTIONS.slice(startIndex)) {
    const query = queryOwnerDocuments(database, ownerId, collectionName)
      .orderBy(FieldPath.documentId())
      .limit(remainingCount);
    const isResumed = collectionName === cursor?.collectionName;
    const { docs } = await (isResumed ? query.startAfter(cursor.documentId) : query).get();
    records[collectionName] = docs.map((document) => serializeRecord(collectionName, document));

    remainingCount -= docs.length;
    const lastDocument = docs.at(-1);
    if (lastDocument && remainingCount === 0)
      return { records, nextCursor: { collectionName, documentId: lastDocument.id } };
  }
  return { records, nextCursor: null };
}

export default createOwnerHandler(
  exportOwnerDataContract,
  async (dependencies, { input, ownerId }) => {
    await consumeQuota(dependencies, DAILY_PAGE_LIMIT, ownerId);
    return readExportPage(dependencies, ownerId, input.cursor ?? null);
  },
);
