import type { CallRecord } from '@dastak/domain/calls/callRecord';
import type { RolloverContact } from '@dastak/domain/calls/routing';
import type { CollectionReference, DocumentReference, Timestamp } from 'firebase-admin/firestore';
import type { Dependencies } from '../dependencies';
import { getCollection, type Database, type Expiry } from '../platform/firestore';
import { computeKeyedHash } from '../platform/hashing';

/**
 * `activeCalls/{hash of callId}`. It outlives the call by a day, so that a repeated event is
 * recognised even after the owner has cleared the call history.
 */
export interface StoredCall extends Expiry {
  ownerId: string;
  routingKey: string;
  proxyNumber: string;
  /** The routing keys under which the contacts would ring the proxy number back. */
  calleeKeys: string[];
  isBlocked: boolean;
  /** In ringing order. Emptied when the call is closed. */
  contacts: RolloverContact[];
  answer: { attemptIndex: number; at: Timestamp } | null;
  /** When the call is closed without an `ended` event. Null once it is closed. */
  timeoutAt: Timestamp | null;
  /** The fields of the call record that are known at the start. Null once the call is closed. */
  draftRecord: Omit<
    CallRecord<Timestamp>,
    'durationSec' | 'outcome' | 'rolledToContactId' | 'rolledToContactName'
  > | null;
}

export type CallReference = DocumentReference<StoredCall>;

export function getActiveCallCollection(database: Database): CollectionReference<StoredCall> {
  return getCollection<StoredCall>(database, 'activeCalls');
}

/** `callId` is hashed because a SIP Call-ID can contain `/` and phone numbers. */
export function getCallReference(dependencies: Dependencies, callId: string): CallReference {
  return getActiveCallCollection(dependencies).doc(computeKeyedHash(dependencies, 'call', callId));
}
