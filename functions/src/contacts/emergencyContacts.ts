import { sortContacts, type EmergencyContact } from '@dastak/domain/calls/emergencyContact';
import type { RolloverContact } from '@dastak/domain/calls/routing';
import type { CollectionReference, QuerySnapshot, Transaction } from 'firebase-admin/firestore';
import { getOwnerCollection, type Database } from '../platform/firestore';

export function getContactCollection(
  database: Database,
  ownerId: string,
): CollectionReference<EmergencyContact> {
  return getOwnerCollection<EmergencyContact>(database, ownerId, 'emergencyContacts');
}

/** The contacts of `snapshot`, in ringing order. */
export function listContacts(snapshot: QuerySnapshot<EmergencyContact>): RolloverContact[] {
  return sortContacts(
    snapshot.docs.map((document) => {
      const { name, phone, priority } = document.data();
      return { id: document.id, name, phone, priority };
    }),
  );
}

/** Gives `contacts` the priorities 1, 2, 3 in their order, which closes any gap or tie. */
export function renumberContacts(
  transaction: Transaction,
  collection: CollectionReference<EmergencyContact>,
  contacts: RolloverContact[],
): void {
  contacts.forEach(({ id }, index) => {
    transaction.update(collection.doc(id), { priority: index + 1 });
  });
}
