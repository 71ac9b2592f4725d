import { DomainError } from '@dastak/domain/errors';
import type { VaultDocument } from '@dastak/domain/vault/vaultDocument';
import type { CollectionReference, Timestamp } from 'firebase-admin/firestore';
import { getOwnerCollection, type Database } from '../platform/firestore';
import type { FileDescriptor } from './VaultFileStore';

export type StoredVaultDocument = VaultDocument<Timestamp>;

export function getVaultCollection(
  database: Database,
  ownerId: string,
): CollectionReference<StoredVaultDocument> {
  return getOwnerCollection<StoredVaultDocument>(database, ownerId, 'vaultDocs');
}

/** Throws `notFound` when the owner has no such document. */
export async function requireVaultDocument(
  database: Database,
  ownerId: string,
  docId: string,
): Promise<StoredVaultDocument> {
  const document = (await getVaultCollection(database, ownerId).doc(docId).get()).data();
  if (!document) throw new DomainError('notFound');
  return document;
}

export function describeFile(
  ownerId: string,
  docId: string,
  { fileRef, sizeBytes }: Pick<VaultDocument, 'fileRef' | 'sizeBytes'>,
): FileDescriptor {
  return { ownerId, docId, fileRef, sizeBytes };
}
