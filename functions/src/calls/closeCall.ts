import type { CallRecord } from '@dastak/domain/calls/callRecord';
import { markSessionUsed } from '@dastak/domain/calls/proxySession';
import { determineOutcome, MAX_CALL_DURATION_SEC } from '@dastak/domain/calls/routing';
import { SECOND_MS } from '@dastak/domain/durations';
import type { Timestamp } from 'firebase-admin/firestore';
import { getOwnerReference } from '../auth/owners';
import type { Dependencies } from '../dependencies';
import { getOwnerCollection } from '../platform/firestore';
import type { StoredCall, CallReference } from './activeCalls';
import { buildCaller, getCallerReference } from './callers';
import { deserializeSession, getSessionReference, serializeSession } from './proxySessions';

/** What the gateway's `ended` event reports. */
interface CallEnding {
  answeredAttemptIndex?: number | null;
  durationSec: number;
}

/** An `ended` event can be late, so the time of the answer bounds the time of the end. */
function estimateEndTime(call: StoredCall, durationSec: number, now: number): number {
  return call.answer ? Math.min(now, call.answer.at.toMillis() + durationSec * SECOND_MS) : now;
}

/**
 * Creates the call's one record, in its final form. It does nothing for an unknown or closed call,
 * and writes nothing under a deleted account. Without `ending`, the duration is recorded as 0 and
 * the session keeps its deadline.
 */
export function closeCall(
  dependencies: Dependencies,
  callReference: CallReference,
  ending?: CallEnding,
): Promise<void> {
  return dependencies.firestore.runTransaction(async (transaction) => {
    const call = (await transaction.get(callReference)).data();
    if (!call?.draftRecord) return;
    const { ownerId, draftRecord } = call;
    const [owner, caller, sessionSnapshot] = await Promise.all([
      transaction.get(getOwnerReference(dependencies, ownerId)),
      transaction.get(getCallerReference(dependencies, { ownerId, ...draftRecord })),
      transaction.get(getSessionReference(dependencies, call.routingKey)),
    ]);
    if (!owner.exists) {
      transaction.delete(callReference);
      return;
    }

    const answeredAttemptIndex = ending?.answeredAttemptIndex ?? call.answer?.attemptIndex ?? null;
    const result = determineOutcome(call, answeredAttemptIndex);
    const isAnswered = result.outcome === 'answered' || result.outcome === 'rolled_over';
    const durationSec = isAnswered ? Math.min(ending?.durationSec ?? 0, MAX_CALL_DURATION_SEC) : 0;
    const records = getOwnerCollection<CallRecord<Timestamp>>(dependencies, ownerId, 'callRecords');
    transaction.create(records.doc(), { ...draftRecord, ...result, durationSec });
    transaction.update(callReference, { timeoutAt: null, draftRecord: null, contacts: [] });

    if (!caller.exists) transaction.create(caller.ref, buildCaller(draftRecord));

    // A newer session on the same binding has another id and keeps its own deadline.
    const session = deserializeSession(sessionSnapshot);
    if (ending && isAnswered && session?.id === draftRecord.sessionId) {
      const endedAt = estimateEndTime(call, durationSec, dependencies.clock.now());
      transaction.set(sessionSnapshot.ref, serializeSession(markSessionUsed(session, endedAt)));
    }
  });
}
