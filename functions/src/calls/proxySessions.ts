import type { ProxySession } from '@dastak/domain/calls/proxySession';
import { Timestamp, type DocumentReference, type DocumentSnapshot } from 'firebase-admin/firestore';
import type { Dependencies } from '../dependencies';
import { buildExpiry, getCollection, type Database, type Expiry } from '../platform/firestore';
import { computeKeyedHash } from '../platform/hashing';

/** `proxySessions/{routingKey}`. One document per key makes a shared binding impossible. */
export type StoredSession = ProxySession<Timestamp> & Expiry;

/** Identifies the pair of a proxy number and the phone that dials it, without revealing `phone`. */
export function computeRoutingKey(
  dependencies: Dependencies,
  proxyNumber: string,
  phone: string,
): string {
  return computeKeyedHash(dependencies, 'routingKey', proxyNumber, phone);
}

/** Includes `ownerId`, so one caller cannot be matched across owners. */
export function computeCallerId(
  dependencies: Dependencies,
  ownerId: string,
  callerPhone: string,
): string {
  return computeKeyedHash(dependencies, 'caller', ownerId, callerPhone);
}

export function getSessionReference(
  database: Database,
  routingKey: string,
): DocumentReference<StoredSession> {
  return getCollection<StoredSession>(database, 'proxySessions').doc(routingKey);
}

export function serializeSession(session: ProxySession): StoredSession {
  return {
    ...session,
    createdAt: Timestamp.fromMillis(session.createdAt),
    ...buildExpiry(session.expiresAt),
  };
}

export function deserializeSession(
  snapshot: DocumentSnapshot<StoredSession>,
): ProxySession | undefined {
  const session = snapshot.data();
  return (
    session && {
      ...session,
      createdAt: session.createdAt.toMillis(),
      expiresAt: session.expiresAt.toMillis(),
    }
  );
}
