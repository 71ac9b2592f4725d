import {
  CONTACT_RING_SEC,
  decideRouting,
  MAX_CALL_DURATION_SEC,
  OWNER_RING_SEC,
  type RoutingDecision,
} from '@dastak/domain/calls/routing';
import type { AnnouncementKey } from '@dastak/domain/calls/webhookProtocol';
import { DAY_MS, SECOND_MS } from '@dastak/domain/durations';
import { Timestamp } from 'firebase-admin/firestore';
import { getPhoneIndexReference } from '../auth/owners';
import type { Dependencies } from '../dependencies';
import { buildExpiry, tryWrite } from '../platform/firestore';
import { consumeQuota, type RateLimit } from '../platform/rateLimit';
import { getActiveCallCollection, type StoredCall, type CallReference } from './activeCalls';
import { findDestination } from './destinations';
import { computeRoutingKey, deserializeSession, getSessionReference } from './proxySessions';

export const DAILY_CALL_LIMIT: RateLimit = { name: 'ownerCalls', maxCount: 200, windowMs: DAY_MS };
/** Covers the gateway's retries of the `ended` event. */
const EVENT_GRACE_SEC = 120;

export interface Dial {
  callReference: CallReference;
  callerPhone: string;
  routingKey: string;
}

type CallStart =
  | { announcement: AnnouncementKey }
  /** `ownerPhone` is set only for a call that this request started. */
  | { call: StoredCall; ownerPhone?: string };

/** Whether the caller is an owner, or a contact of a call on this proxy number in the last day. */
async function detectReturnCall(dependencies: Dependencies, dial: Dial): Promise<boolean> {
  const [ownerEntry, recentCalls] = await Promise.all([
    getPhoneIndexReference(dependencies, dial.callerPhone).get(),
    getActiveCallCollection(dependencies)
      .where('calleeKeys', 'array-contains', dial.routingKey)
      .limit(1)
      .get(),
  ]);
  return ownerEntry.exists || !recentCalls.empty;
}

function buildStoredCall(
  dependencies: Dependencies,
  routingKey: string,
  { action, session, destination }: Exclude<RoutingDecision, { action: 'reject' }>,
): StoredCall {
  const now = dependencies.clock.now();
  const contacts = action === 'ring' ? destination.contacts : [];
  const ringSec = OWNER_RING_SEC + contacts.length * CONTACT_RING_SEC;
  const timeoutAtMs = now + (ringSec + MAX_CALL_DURATION_SEC + EVENT_GRACE_SEC) * SECOND_MS;
  return {
    ownerId: session.ownerId,
    routingKey,
    proxyNumber: session.proxyNumber,
    calleeKeys: contacts.map(({ phone }) =>
      computeRoutingKey(dependencies, session.proxyNumber, phone),
    ),
    isBlocked: action === 'block',
    contacts,
    answer: null,
    timeoutAt: Timestamp.fromMillis(timeoutAtMs),
    draftRecord: {
      sessionId: session.id,
      tagId: session.tagId,
      tagLabel: destination.tag.label,
      tagCategory: destination.tag.category,
      callerId: session.callerId,
      maskedCaller: session.maskedCaller,
      startedAt: Timestamp.fromMillis(now),
    },
    ...buildExpiry(timeoutAtMs),
  };
}

/**
 * Admits or rejects a new call; a repeated request gets the call that the first one started.
 * The batch has preconditions, so the dial limit is exact without a lock: an iteration repeats only
 * when a concurrent request succeeded. Throws `rateLimited` past the owner's daily limit.
 */
export async function startCall(dependencies: Dependencies, dial: Dial): Promise<CallStart> {
  const sessionReference = getSessionReference(dependencies, dial.routingKey);
  for (;;) {
    const [callSnapshot, sessionSnapshot] = await Promise.all([
      dial.callReference.get(),
      sessionReference.get(),
    ]);
    const existingCall = callSnapshot.data();
    if (existingCall) return { call: existingCall };

    const session = deserializeSession(sessionSnapshot);
    const incomingCall = {
      session,
      destination: session && (await findDestination(dependencies, session, dial.callerPhone)),
      isReturnCall: !session && (await detectReturnCall(dependencies, dial)),
    };
    const decision = decideRouting(incomingCall, dependencies.clock.now());
    if (decision.action === 'reject') return { announcement: decision.announcement };
    if (decision.action === 'ring')
      await consumeQuota(dependencies, DAILY_CALL_LIMIT, decision.session.ownerId);

    const call = buildStoredCall(dependencies, dial.routingKey, decision);
    const batch = dependencies.firestore
      .batch()
      .create(dial.callReference, call)
      .update(
        sessionReference,
        { dialCount: decision.session.dialCount + 1 },
        { lastUpdateTime: sessionSnapshot.updateTime },
      );
    if (await tryWrite(batch.commit()))
      return { call, ownerPhone: decision.destination.ownerPhone };
  }
}
