import { randomUUID } from 'node:crypto';
import { DomainError } from '@dastak/domain/errors';
import type { Language } from '@dastak/domain/language';
import type { Owner } from '@dastak/domain/owner';
import { maskPhoneNumber } from '@dastak/domain/phoneNumber';
import {
  Timestamp,
  type DocumentData,
  type DocumentReference,
  type Transaction,
} from 'firebase-admin/firestore';
import type { Dependencies } from '../dependencies';
import { getCollection, type Database } from '../platform/firestore';
import { computeKeyedHash } from '../platform/hashing';

export type StoredOwner = Owner<Timestamp>;

export function getOwnerReference(
  database: Database,
  ownerId: string,
): DocumentReference<StoredOwner> {
  return getCollection<StoredOwner>(database, 'owners').doc(ownerId);
}

/** The only document that holds the owner's phone number. */
export function getOwnerPhoneReference(
  database: Database,
  ownerId: string,
): DocumentReference<{ phone: string }> {
  return getCollection<{ phone: string }>(database, 'ownerPhones').doc(ownerId);
}

export function getPhoneIndexReference(
  dependencies: Dependencies,
  phone: string,
): DocumentReference<{ ownerId: string }> {
  return getCollection<{ ownerId: string }>(dependencies, 'phoneIndex').doc(
    computeKeyedHash(dependencies, 'ownerPhone', phone),
  );
}

/** Throws `unauthenticated` when the account is deleted. */
export async function getOwnerPhone(database: Database, ownerId: string): Promise<string> {
  const phone = (await getOwnerPhoneReference(database, ownerId).get()).data()?.phone;
  if (phone === undefined) throw new DomainError('unauthenticated');
  return phone;
}

/** Reads the owner in `transaction`, so that its writes cannot commit after account deletion. */
export async function requireOwner(
  database: Database,
  transaction: Transaction,
  ownerId: string,
): Promise<StoredOwner> {
  const owner = (await transaction.get(getOwnerReference(database, ownerId))).data();
  if (!owner) throw new DomainError('unauthenticated');
  return owner;
}

/** Creates the document, or throws `unauthenticated` when the account of `ownerId` is deleted. */
export function createOwnedDocument<Data extends DocumentData>(
  database: Database,
  ownerId: string,
  reference: DocumentReference<Data>,
  data: Data,
): Promise<void> {
  return database.firestore.runTransaction(async (transaction) => {
    await requireOwner(database, transaction, ownerId);
    transaction.create(reference, data);
  });
}

/** Returns the id of the owner of `phone`. `language` applies to a new owner only. */
export function findOrCreateOwner(
  dependencies: Dependencies,
  phone: string,
  language: Language,
): Promise<string> {
  const indexReference = getPhoneIndexReference(dependencies, phone);
  return dependencies.firestore.runTransaction(async (transaction) => {
    const existingOwnerId = (await transaction.get(indexReference)).data()?.ownerId;
    if (existingOwnerId !== undefined) return existingOwnerId;

    const ownerId = randomUUID();
    transaction.create(indexReference, { ownerId });
    transaction.create(getOwnerPhoneReference(dependencies, ownerId), { phone });
    transaction.create(getOwnerReference(dependencies, ownerId), {
      maskedPhone: maskPhoneNumber(phone),
      displayName: null,
      language,
      pushToken: null,
      pushEnabled: true,
      whatsappOptIn: false,
      smsEnabled: true,
      createdAt: Timestamp.fromMillis(dependencies.clock.now()),
    });
    return ownerId;
  });
}
