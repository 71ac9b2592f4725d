import type { OwnerCollectionName } from '@dastak/domain/collections';
import { DomainError } from '@dastak/domain/errors';
import {
  collection,
  doc,
  limit,
  onSnapshot,
  query,
  Timestamp,
  updateDoc,
  type CollectionReference,
  type DocumentReference,
  type DocumentSnapshot,
  type Query,
} from 'firebase/firestore';
import pTimeout from 'p-timeout';
import type { OwnerScope, WithId } from '../dependencies';

export const PAGE_SIZE = 30;
const WRITE_TIMEOUT_MS = 8000;

export interface ListSnapshot<Item> {
  items: Item[];
  /** True until the server has confirmed the items, and again while it is unreachable. */
  isFromCache: boolean;
}

/** A live list. `subscribe` returns the unsubscribe function. */
export interface ListSource<Item> {
  /** Identifies the list, also in the phone's storage. */
  key: string;
  /** A stored list that holds these items among others. The source then stores no copy itself. */
  storedSubset?: { key: string; includes: (item: Item) => boolean };
  subscribe: (
    maxCount: number,
    onChange: (snapshot: ListSnapshot<Item>) => void,
    onError: (error: Error) => void,
  ) => () => void;
}

export function getOwnerCollection(
  { firebase, ownerId }: OwnerScope,
  name: OwnerCollectionName,
): CollectionReference {
  return collection(firebase.firestore, 'owners', ownerId, name);
}

/** Converts top-level timestamps to epoch milliseconds, so an item can be stored as JSON. */
function readItem<Data>(snapshot: DocumentSnapshot): WithId<Data> {
  const fields = Object.entries<unknown>(snapshot.data() ?? {}).map(([name, value]) => [
    name,
    value instanceof Timestamp ? value.toMillis() : value,
  ]);
  return { ...Object.fromEntries(fields), id: snapshot.id } as WithId<Data>;
}

export function createQuerySource<Data>(key: string, listQuery: Query): ListSource<WithId<Data>> {
  return {
    key,
    subscribe: (maxCount, onChange, onError) =>
      onSnapshot(
        query(listQuery, limit(maxCount)),
        { includeMetadataChanges: true },
        ({ docs, metadata }) =>
          onChange({ items: docs.map(readItem<Data>), isFromCache: metadata.fromCache }),
        onError,
      ),
  };
}

/** A list of one document, or of none if it does not exist. Offline, it is read from the list `listKey`. */
export function createDocumentSource<Data>(
  reference: DocumentReference,
  listKey?: string,
): ListSource<WithId<Data>> {
  return {
    key: reference.path,
    storedSubset:
      listKey === undefined
        ? undefined
        : { key: listKey, includes: ({ id }) => id === reference.id },
    subscribe: (_maxCount, onChange, onError) =>
      onSnapshot(
        reference,
        { includeMetadataChanges: true },
        (snapshot) =>
          onChange({
            items: snapshot.exists() ? [readItem<Data>(snapshot)] : [],
            isFromCache: snapshot.metadata.fromCache,
          }),
        onError,
      ),
  };
}

/** The SDK leaves a write pending while the server is unreachable; this rejects with `writePending`. */
export function awaitWrite(write: Promise<void>): Promise<void> {
  return pTimeout(write, {
    milliseconds: WRITE_TIMEOUT_MS,
    message: new DomainError('writePending'),
  });
}

export function updateOwnerItem(
  scope: OwnerScope,
  collectionName: OwnerCollectionName,
  id: string,
  changes: object,
): Promise<void> {
  return awaitWrite(updateDoc(doc(getOwnerCollection(scope, collectionName), id), changes));
}
