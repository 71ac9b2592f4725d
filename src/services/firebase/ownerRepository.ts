import type { Owner, OwnerChanges } from '@dastak/domain/owner';
import { doc, updateDoc, type DocumentReference } from 'firebase/firestore';
import type { OwnerScope, WithId } from '../dependencies';
import { awaitWrite, createDocumentSource, type ListSource } from './documents';

function getOwnerReference({ firebase, ownerId }: OwnerScope): DocumentReference {
  return doc(firebase.firestore, 'owners', ownerId);
}

export function getOwnerSource(scope: OwnerScope): ListSource<WithId<Owner>> {
  return createDocumentSource<Owner>(getOwnerReference(scope));
}

export function updateOwner(scope: OwnerScope, changes: OwnerChanges): Promise<void> {
  return awaitWrite(updateDoc(getOwnerReference(scope), changes));
}
