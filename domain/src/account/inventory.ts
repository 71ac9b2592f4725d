import type { OwnerCollectionName, RootCollectionName } from '../collections';

export type CollectionName = OwnerCollectionName | RootCollectionName;

/** Who can read a collection besides the functions. */
export type Reader = 'owner' | 'everyOwner' | 'serverOnly';

export type Retention =
  /** Account deletion removes the documents. */
  | 'account'
  /** As `account`, and the owner can also remove a document earlier. */
  | 'ownerControlled'
  /** Every document has a `deleteAt` field with a TTL policy. */
  | 'shortLived'
  /** A record of unfinished work, which the scheduled function that finishes the work deletes. */
  | 'pendingWork'
  /** The documents outlive the account, without their personal data. */
  | 'anonymized'
  | 'permanent';

/** How to query one owner's documents. */
export type OwnerLink = 'subcollection' | 'documentId' | 'ownerIdField' | 'none';

export interface CollectionPolicy {
  reader: Reader;
  retention: Retention;
  ownerLink: OwnerLink;
  /** Present if the export contains the collection. */
  export?: { omittedFields: string[] };
}

const COMPLETE_EXPORT = { omittedFields: [] };

const OWNER_CONTENT: CollectionPolicy = {
  reader: 'owner',
  retention: 'ownerControlled',
  ownerLink: 'subcollection',
  export: COMPLETE_EXPORT,
};

const SHORT_LIVED_OWNER_STATE: CollectionPolicy = {
  reader: 'serverOnly',
  retention: 'shortLived',
  ownerLink: 'ownerIdField',
};

/**
 * Every Firestore collection. Your data, the export, account deletion, the privacy page and the TTL
 * policies follow from it. `COLLECTION_TEXTS` states why each collection exists.
 */
export const DATA_INVENTORY: Record<CollectionName, CollectionPolicy> = {
  owners: {
    reader: 'owner',
    retention: 'account',
    ownerLink: 'documentId',
    export: { omittedFields: ['pushToken'] },
  },
  ownerPhones: {
    reader: 'serverOnly',
    retention: 'account',
    ownerLink: 'documentId',
    export: COMPLETE_EXPORT,
  },
  phoneIndex: { reader: 'serverOnly', retention: 'account', ownerLink: 'ownerIdField' },
  tags: OWNER_CONTENT,
  scanEvents: OWNER_CONTENT,
  callRecords: OWNER_CONTENT,
  callers: { ...OWNER_CONTENT, export: { omittedFields: ['numberHash'] } },
  emergencyContacts: OWNER_CONTENT,
  vaultDocs: { ...OWNER_CONTENT, export: { omittedFields: ['fileRef'] } },
  vaultChunks: { reader: 'serverOnly', retention: 'ownerControlled', ownerLink: 'subcollection' },
  orders: {
    reader: 'owner',
    retention: 'anonymized',
    ownerLink: 'ownerIdField',
    export: COMPLETE_EXPORT,
  },
  payments: { reader: 'serverOnly', retention: 'permanent', ownerLink: 'none' },
  tagCodes: { reader: 'serverOnly', retention: 'anonymized', ownerLink: 'ownerIdField' },
  // Its `claimedBy` and `buyerId` fields name owners; account deletion clears both.
  stickerStock: { reader: 'serverOnly', retention: 'anonymized', ownerLink: 'none' },
  proxySessions: SHORT_LIVED_OWNER_STATE,
  activeCalls: SHORT_LIVED_OWNER_STATE,
  alertDeliveries: SHORT_LIVED_OWNER_STATE,
  vaultUnlocks: SHORT_LIVED_OWNER_STATE,
  oneTimeCodes: { reader: 'serverOnly', retention: 'shortLived', ownerLink: 'none' },
  rateLimits: { reader: 'serverOnly', retention: 'shortLived', ownerLink: 'none' },
  vaultFileCleanups: { reader: 'serverOnly', retention: 'pendingWork', ownerLink: 'ownerIdField' },
  accountDeletions: { reader: 'serverOnly', retention: 'pendingWork', ownerLink: 'documentId' },
  products: { reader: 'everyOwner', retention: 'permanent', ownerLink: 'none' },
};

export const COLLECTION_NAMES = Object.keys(DATA_INVENTORY) as CollectionName[];

export function filterCollections(
  predicate: (policy: CollectionPolicy) => boolean,
): CollectionName[] {
  return COLLECTION_NAMES.filter((name) => predicate(DATA_INVENTORY[name]));
}

export const SHORT_LIVED_COLLECTIONS = filterCollections(
  ({ retention }) => retention === 'shortLived',
);

export const EXPORTED_COLLECTIONS = filterCollections((policy) => policy.export !== undefined);

/** The collections in which an owner has a varying number of readable documents. */
export const COUNTED_COLLECTIONS = filterCollections(
  ({ reader, ownerLink }) => reader === 'owner' && ownerLink !== 'documentId',
);
