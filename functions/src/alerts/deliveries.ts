import { DAY_MS, SECOND_MS } from '@dastak/domain/durations';
import { hasErrorCode } from '@dastak/domain/errors';
import { Timestamp, type CollectionReference } from 'firebase-admin/firestore';
import { createOwnedDocument } from '../auth/owners';
import type { Dependencies } from '../dependencies';
import {
  buildExpiry,
  getCollection,
  tryWrite,
  type Database,
  type Expiry,
} from '../platform/firestore';
import { computeKeyedHash } from '../platform/hashing';

/** An attempt that has recorded no result within this time is presumed to have crashed. */
const ATTEMPT_LEASE_MS = 90 * SECOND_MS;
/** Exceeds the time for which a trigger is redelivered, so a repeat always finds the delivery. */
const DELIVERY_LIFETIME_MS = 2 * DAY_MS;

export type Channel = 'push' | 'whatsapp' | 'sms';

/** In order of preference. */
const ALL_CHANNELS: Channel[] = ['push', 'whatsapp', 'sms'];

export interface AlertSource {
  ownerId: string;
  collectionName: 'scanEvents' | 'callRecords';
  documentId: string;
}

/** `alertDeliveries/{id}`. It holds no text and no phone number: each attempt reads its source. */
export interface Delivery extends AlertSource, Expiry {
  /** Whether it stands for several messages, of which the source is the first. */
  isMerged: boolean;
  /** The channels that the next attempt tries, in order. */
  channels: Channel[];
  acceptedChannel: Channel | null;
  attemptCount: number;
  /** Null when the delivery has ended. During an attempt, the end of that attempt's lease. */
  nextAttemptAt: Timestamp | null;
}

export function getDeliveryCollection(database: Database): CollectionReference<Delivery> {
  return getCollection<Delivery>(database, 'alertDeliveries');
}

export function getDeliveryId(dependencies: Dependencies, source: AlertSource): string {
  const { ownerId, collectionName, documentId } = source;
  return computeKeyedHash(dependencies, 'alertDelivery', ownerId, collectionName, documentId);
}

export function getLeaseEnd({ clock }: Dependencies): Timestamp {
  return Timestamp.fromMillis(clock.now() + ATTEMPT_LEASE_MS);
}

/** A delivery whose first attempt the caller is about to make. */
export function buildDelivery(dependencies: Dependencies, source: AlertSource): Delivery {
  return {
    ownerId: source.ownerId,
    collectionName: source.collectionName,
    documentId: source.documentId,
    isMerged: false,
    channels: ALL_CHANNELS,
    acceptedChannel: null,
    attemptCount: 1,
    nextAttemptAt: getLeaseEnd(dependencies),
    ...buildExpiry(dependencies.clock.now() + DELIVERY_LIFETIME_MS),
  };
}

/** Returns false, and writes nothing, if `deliveryId` exists or the account is deleted. */
export async function createDelivery(
  database: Database,
  deliveryId: string,
  delivery: Delivery,
): Promise<boolean> {
  const reference = getDeliveryCollection(database).doc(deliveryId);
  try {
    return await tryWrite(createOwnedDocument(database, delivery.ownerId, reference, delivery));
  } catch (error) {
    if (hasErrorCode(error, 'unauthenticated')) return false;
    throw error;
  }
}
