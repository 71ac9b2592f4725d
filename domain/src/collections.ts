/** Subcollections of `owners/{ownerId}`. */
export type OwnerCollectionName =
  | 'tags'
  | 'scanEvents'
  | 'callers'
  | 'callRecords'
  | 'emergencyContacts'
  | 'vaultDocs'
  | 'vaultChunks';

export type RootCollectionName =
  | 'owners'
  | 'ownerPhones'
  | 'phoneIndex'
  | 'accountDeletions'
  | 'tagCodes'
  | 'stickerStock'
  | 'proxySessions'
  | 'activeCalls'
  | 'alertDeliveries'
  | 'oneTimeCodes'
  | 'vaultUnlocks'
  | 'vaultFileCleanups'
  | 'rateLimits'
  | 'products'
  | 'orders'
  | 'payments';
