import type { Caller, CallRecord } from '@dastak/domain/calls/callRecord';
import type { ProxySession } from '@dastak/domain/calls/proxySession';
import type { DocumentReference, Timestamp } from 'firebase-admin/firestore';
import { getOwnerCollection, tryWrite, type Database } from '../platform/firestore';

type FirstCall = Pick<CallRecord<Timestamp>, 'callerId' | 'maskedCaller' | 'startedAt'>;

export function getCallerReference(
  database: Database,
  { ownerId, callerId }: Pick<ProxySession, 'ownerId' | 'callerId'>,
): DocumentReference<Caller<Timestamp>> {
  return getOwnerCollection<Caller<Timestamp>>(database, ownerId, 'callers').doc(callerId);
}

export function buildCaller({ callerId, maskedCaller, startedAt }: FirstCall): Caller<Timestamp> {
  return {
    numberHash: callerId,
    maskedDisplay: maskedCaller,
    blocked: false,
    createdAt: startedAt,
  };
}

/** Creates the caller of each call record that has none, so that the owner can block it. */
export async function restoreCallers(database: Database, ownerId: string): Promise<void> {
  const { docs } = await getOwnerCollection<FirstCall>(database, ownerId, 'callRecords').get();
  for (const record of docs.map((snapshot) => snapshot.data())) {
    const reference = getCallerReference(database, { ownerId, callerId: record.callerId });
    await tryWrite(reference.create(buildCaller(record)));
  }
}
