import type { ProxySession } from '@dastak/domain/calls/proxySession';
import type { Destination } from '@dastak/domain/calls/routing';
import { getOwnerPhoneReference, getOwnerReference } from '../auth/owners';
import { getContactCollection, listContacts } from '../contacts/emergencyContacts';
import type { Database } from '../platform/firestore';
import { getTagCollection } from '../tags/tags';
import { getCallerReference } from './callers';

/** Undefined from the moment that the owner document is deleted, whatever else still exists. */
export async function findOwnerPhone(
  database: Database,
  ownerId: string,
): Promise<string | undefined> {
  const [owner, ownerPhone] = await Promise.all([
    getOwnerReference(database, ownerId).get(),
    getOwnerPhoneReference(database, ownerId).get(),
  ]);
  return owner.exists ? ownerPhone.data()?.phone : undefined;
}

/** Undefined when the session's tag or account is deleted. */
export async function findDestination(
  database: Database,
  session: ProxySession,
  callerPhone: string,
): Promise<Destination | undefined> {
  const [ownerPhone, tagSnapshot, callerSnapshot, contactsSnapshot] = await Promise.all([
    findOwnerPhone(database, session.ownerId),
    getTagCollection(database, session.ownerId).doc(session.tagId).get(),
    getCallerReference(database, session).get(),
    getContactCollection(database, session.ownerId).get(),
  ]);
  const tag = tagSnapshot.data();
  if (ownerPhone === undefined || !tag) return undefined;
  return {
    tag,
    ownerPhone,
    // A contact who is calling would be rung on their own line, and its voicemail could answer.
    contacts: listContacts(contactsSnapshot).filter(({ phone }) => phone !== callerPhone),
    isCallerBlocked: callerSnapshot.data()?.blocked ?? false,
  };
}
