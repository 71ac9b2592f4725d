import type { EmergencyContact } from '@dastak/domain/calls/emergencyContact';
import { doc, orderBy, query, writeBatch } from 'firebase/firestore';
import type { OwnerScope, WithId } from '../dependencies';
import {
  awaitWrite,
  createQuerySource,
  getOwnerCollection,
  updateOwnerItem,
  type ListSource,
} from './documents';

/** In ringing order: Firestore breaks a tie by id, as `sortContacts` does. */
export function getContactListSource(scope: OwnerScope): ListSource<WithId<EmergencyContact>> {
  return createQuerySource<EmergencyContact>(
    'emergencyContacts',
    query(getOwnerCollection(scope, 'emergencyContacts'), orderBy('priority')),
  );
}

export function renameContact(scope: OwnerScope, contactId: string, name: string): Promise<void> {
  return updateOwnerItem(scope, 'emergencyContacts', contactId, { name });
}

/** One atomic write, so that no call sees a partly changed order. */
export function saveContactOrder(scope: OwnerScope, contactIds: string[]): Promise<void> {
  const collection = getOwnerCollection(scope, 'emergencyContacts');
  const batch = writeBatch(scope.firebase.firestore);
  contactIds.forEach((id, index) => batch.update(doc(collection, id), { priority: index + 1 }));
  return awaitWrite(batch.commit());
}
