import { randomUUID } from 'node:crypto';
import type { CallRecord } from '@dastak/domain/calls/callRecord';
import type { RouteRequest } from '@dastak/domain/calls/webhookProtocol';
import type { Timestamp } from 'firebase-admin/firestore';
import { generatePhone, seedOwner, seedTag, type SeededTag } from '../../dev/demo/seedOwner';
import { postCallEvent, simulateCall, type CallScript } from '../../dev/fakes/simulateCall';
import { getCallerReference } from '../../functions/src/calls/callers';
import { openProxySession } from '../../functions/src/calls/openProxySession';
import { computeCallerId } from '../../functions/src/calls/proxySessions';
import type { Dependencies } from '../../functions/src/dependencies';
import { getOwnerCollection } from '../../functions/src/platform/firestore';
import { generateClientAddress } from './clientAddress';

/** A caller and the proxy number that they were given. */
export interface CallNumbers {
  from: string;
  to: string;
}

export function createCallHelpers(dependencies: Dependencies) {
  async function openSession(
    tag: SeededTag,
    from = generatePhone(),
    clientAddress = generateClientAddress(),
  ): Promise<CallNumbers> {
    const request = { ownerId: tag.ownerId, tagId: tag.id, callerPhone: from, clientAddress };
    return { from, to: (await openProxySession(dependencies, request)).proxyNumber };
  }

  /** A new owner with one tag, and one caller who has a session for it. */
  async function seedSession() {
    const owner = await seedOwner(dependencies);
    const tag = await seedTag(dependencies, owner);
    return { owner, tag, numbers: await openSession(tag) };
  }

  function dialNumber(numbers: CallNumbers, script: Partial<CallScript> = {}) {
    return simulateCall(dependencies.settings, { ...numbers, ...script });
  }

  /** The gateway's side of one call, an event at a time. */
  function createManualCall(numbers: CallNumbers, callId: string = randomUUID()) {
    const { settings } = dependencies;
    return {
      callId,
      sendRoute: (attemptIndex: number, previousResult?: RouteRequest['previousResult']) =>
        postCallEvent(settings, {
          event: 'route',
          callId,
          ...numbers,
          attemptIndex,
          previousResult,
        }),
      sendAnswered: (attemptIndex: number) =>
        postCallEvent(settings, { event: 'answered', callId, attemptIndex }),
      sendEnded: (answeredAttemptIndex: number | null, durationSec = 0) =>
        postCallEvent(settings, { event: 'ended', callId, answeredAttemptIndex, durationSec }),
    };
  }

  /** Oldest first. */
  async function listCallRecords({ ownerId }: { ownerId: string }) {
    const records = getOwnerCollection<CallRecord<Timestamp>>(dependencies, ownerId, 'callRecords');
    return (await records.orderBy('startedAt').get()).docs.map((record) => record.data());
  }

  /** The caller must have called before. */
  async function setBlocked({ ownerId }: { ownerId: string }, phone: string, blocked: boolean) {
    const callerId = computeCallerId(dependencies, ownerId, phone);
    await getCallerReference(dependencies, { ownerId, callerId }).update({ blocked });
  }

  return { openSession, seedSession, dialNumber, createManualCall, listCallRecords, setBlocked };
}
