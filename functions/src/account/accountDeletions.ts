import { Timestamp, type CollectionReference } from 'firebase-admin/firestore';
import {
  getOwnerPhone,
  getOwnerPhoneReference,
  getOwnerReference,
  getPhoneIndexReference,
} from '../auth/owners';
import type { Dependencies } from '../dependencies';
import { getCollection, type Database } from '../platform/firestore';

/** `accountDeletions/{ownerId}`. It exists from the owner's request until the last purge. */
export interface AccountDeletion {
  requestedAt: Timestamp;
}

export function getDeletionCollection(database: Database): CollectionReference<AccountDeletion> {
  return getCollection<AccountDeletion>(database, 'accountDeletions');
}

/**
 * The atomic first step of account deletion. Rules, callables, finder pages and call routing all
 * treat a missing owner document as a deleted account, and the number can register again.
 */
export async function closeAccount(dependencies: Dependencies, ownerId: string): Promise<void> {
  const phone = await getOwnerPhone(dependencies, ownerId);
  await dependencies.firestore
    .batch()
    // `create` fails a concurrent second request, which could delete a new account's index entry.
    .create(getDeletionCollection(dependencies).doc(ownerId), {
      requestedAt: Timestamp.fromMillis(dependencies.clock.now()),
    })
    .delete(getOwnerReference(dependencies, ownerId))
    .delete(getOwnerPhoneReference(dependencies, ownerId))
    .delete(getPhoneIndexReference(dependencies, phone))
    .commit();
}
