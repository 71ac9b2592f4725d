import { DATA_INVENTORY, type CollectionName } from '@dastak/domain/account/inventory';
import type { OwnerCollectionName, RootCollectionName } from '@dastak/domain/collections';
import {
  FieldPath,
  type BulkWriter,
  type DocumentData,
  type Query,
  type QueryDocumentSnapshot,
} from 'firebase-admin/firestore';
import { getCollection, getOwnerCollection, tryWrite, type Database } from '../platform/firestore';

export const WRITE_PAGE_SIZE = 500;

type DocumentWrite = (writer: BulkWriter, document: QueryDocumentSnapshot) => Promise<unknown>;

/** The documents of `ownerId` in one collection, found as the inventory prescribes. */
export function queryOwnerDocuments(
  database: Database,
  ownerId: string,
  name: CollectionName,
): Query {
  const rootCollection = getCollection<DocumentData>(database, name as RootCollectionName);
  switch (DATA_INVENTORY[name].ownerLink) {
    case 'subcollection':
      return getOwnerCollection<DocumentData>(database, ownerId, name as OwnerCollectionName);
    case 'documentId':
      return rootCollection.where(FieldPath.documentId(), '==', ownerId);
    case 'ownerIdField':
      return rootCollection.where('ownerId', '==', ownerId);
    case 'none':
      throw new Error(`collection=${name} has ownerLink=none and cannot be queried by ownerId`);
  }
}

/**
 * Applies `write` until `query` is empty, so `write` must remove a document from the result. It
 * holds one page of document names in memory, and reads no field.
 */
export async function drainQuery(
  { firestore }: Database,
  query: Query,
  write: DocumentWrite,
): Promise<void> {
  for (;;) {
    const page = await query.select().limit(WRITE_PAGE_SIZE).get();
    // A batch is unsuitable: the size of the documents that it deletes counts towards its 10 MiB.
    const writer = firestore.bulkWriter({ throttling: false });
    await Promise.all([...page.docs.map((document) => write(writer, document)), writer.close()]);
    if (page.size < WRITE_PAGE_SIZE) return;
  }
}

export function deleteDocuments(database: Database, query: Query): Promise<void> {
  return drainQuery(database, query, (writer, { ref }) => writer.delete(ref));
}

/** `changes` must remove a document from the result of `query`. A deleted document is skipped. */
export function updateDocuments(
  database: Database,
  query: Query,
  changes: DocumentData,
): Promise<void> {
  return drainQuery(database, query, (writer, { ref }) => tryWrite(writer.update(ref, changes)));
}
