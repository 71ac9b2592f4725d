import type { OwnerCollectionName, RootCollectionName } from '@dastak/domain/collections';
import { DAY_MS } from '@dastak/domain/durations';
import {
  GrpcStatus,
  Timestamp,
  type CollectionReference,
  type DocumentData,
  type DocumentReference,
  type DocumentSnapshot,
  type WriteBatch,
} from 'firebase-admin/firestore';
import type { Dependencies } from '../dependencies';

export type Database = Pick<Dependencies, 'firestore'>;

/** The fields of a short-lived document. Code compares `expiresAt`; a TTL policy uses `deleteAt`. */
export interface Expiry {
  expiresAt: Timestamp;
  deleteAt: Timestamp;
}

export function buildExpiry(expiresAtMs: number): Expiry {
  return {
    expiresAt: Timestamp.fromMillis(expiresAtMs),
    deleteAt: Timestamp.fromMillis(expiresAtMs + DAY_MS),
  };
}

export function getCollection<Data>(
  { firestore }: Database,
  name: RootCollectionName,
): CollectionReference<Data> {
  return firestore.collection(name) as CollectionReference<Data>;
}

export function getOwnerCollection<Data>(
  database: Database,
  ownerId: string,
  name: OwnerCollectionName,
): CollectionReference<Data> {
  return getCollection(database, 'owners')
    .doc(ownerId)
    .collection(name) as CollectionReference<Data>;
}

/** `getAll` with each snapshot's type: one round trip, and one consistent read time. */
export function readDocuments<Data extends DocumentData[]>(
  { firestore }: Database,
  ...references: { [Index in keyof Data]: DocumentReference<Data[Index]> }
): Promise<{ [Index in keyof Data]: DocumentSnapshot<Data[Index]> }> {
  return firestore.getAll(...references) as Promise<{
    [Index in keyof Data]: DocumentSnapshot<Data[Index]>;
  }>;
}

/** Adds a write of `data` to `batch`, which then fails if the document changed after `snapshot`. */
export function writeIfUnchanged<Data extends DocumentData>(
  batch: WriteBatch,
  snapshot: DocumentSnapshot<Data>,
  data: Data,
): WriteBatch {
  const reference = snapshot.ref as DocumentReference;
  return snapshot.updateTime
    ? batch.update(reference, data as DocumentData, { lastUpdateTime: snapshot.updateTime })
    : batch.create(reference, data);
}

const CONFLICT_STATUSES: unknown[] = [
  GrpcStatus.ALREADY_EXISTS,
  GrpcStatus.FAILED_PRECONDITION,
  GrpcStatus.NOT_FOUND,
];

/** Awaits a write that has a precondition. Returns false if a concurrent write invalidated it. */
export async function tryWrite(write: Promise<unknown>): Promise<boolean> {
  try {
    await write;
    return true;
  } catch (error) {
    if (CONFLICT_STATUSES.includes((error as { code?: unknown }).code)) return false;
    throw error;
  }
}
