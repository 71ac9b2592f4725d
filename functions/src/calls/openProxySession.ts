import { randomUUID } from 'node:crypto';
import {
  buildSession,
  selectBinding,
  SESSION_LIFETIME_MS,
  type ProxyBinding,
  type TagIdentity,
} from '@dastak/domain/calls/proxySession';
import { HOUR_MS, SECOND_MS } from '@dastak/domain/durations';
import { DomainError } from '@dastak/domain/errors';
import { maskPhoneNumber } from '@dastak/domain/phoneNumber';
import type { DocumentSnapshot } from 'firebase-admin/firestore';
import type { Dependencies } from '../dependencies';
import { tryWrite, writeIfUnchanged } from '../platform/firestore';
import { invokeGateway } from '../platform/invokeGateway';
import { acquireSlot, type RateLimit } from '../platform/rateLimit';
import { findOwnerPhone } from './destinations';
import {
  computeCallerId,
  computeRoutingKey,
  deserializeSession,
  getSessionReference,
  serializeSession,
  type StoredSession,
} from './proxySessions';

export const CALL_REQUEST_LIMIT: RateLimit = {
  name: 'requestCall',
  maxCount: 20,
  windowMs: HOUR_MS,
};

interface SessionRequest extends TagIdentity {
  /** E.164. */
  callerPhone: string;
  clientAddress: string;
}

interface OpenedSession {
  proxyNumber: string;
  expiresAtMs: number;
}

type StoredBinding = ProxyBinding & { snapshot: DocumentSnapshot<StoredSession> };

async function readBindings(
  dependencies: Dependencies,
  proxyNumbers: string[],
  callerPhone: string,
): Promise<StoredBinding[]> {
  const references = proxyNumbers.map((proxyNumber) =>
    getSessionReference(dependencies, computeRoutingKey(dependencies, proxyNumber, callerPhone)),
  );
  const snapshots = await dependencies.firestore.getAll(...references);
  return proxyNumbers.map((proxyNumber, index) => {
    const snapshot = snapshots[index] as DocumentSnapshot<StoredSession>;
    return { proxyNumber, snapshot, session: deserializeSession(snapshot) };
  });
}

/** The write has a precondition, so an iteration repeats only when a concurrent request succeeded. */
async function bindProxyNumber(
  dependencies: Dependencies,
  { ownerId, tagId, callerPhone }: SessionRequest,
  proxyNumbers: string[],
): Promise<OpenedSession> {
  const identity = {
    id: randomUUID(),
    ownerId,
    tagId,
    callerId: computeCallerId(dependencies, ownerId, callerPhone),
    maskedCaller: maskPhoneNumber(callerPhone),
  };
  for (;;) {
    const bindings = await readBindings(dependencies, proxyNumbers, callerPhone);
    const now = dependencies.clock.now();
    const binding = selectBinding(bindings, identity, now);
    if (!binding) {
      dependencies.logger.warn('Proxy pool exhausted for a caller', { poolSize: bindings.length });
      throw new DomainError('gatewayUnavailable');
    }

    const { proxyNumber, snapshot } = binding;
    const session = buildSession({ ...identity, proxyNumber }, now);
    const batch = writeIfUnchanged(
      dependencies.firestore.batch(),
      snapshot,
      serializeSession(session),
    );
    if (await tryWrite(batch.commit())) return { proxyNumber, expiresAtMs: session.expiresAt };
  }
}

/**
 * Gives `callerPhone` a proxy number for a tag that the caller of this function found to accept
 * calls. Throws `rateLimited` or `gatewayUnavailable`, and then leaves no session.
 */
export async function openProxySession(
  dependencies: Dependencies,
  request: SessionRequest,
): Promise<OpenedSession> {
  const [ownerPhone, slot] = await Promise.all([
    findOwnerPhone(dependencies, request.ownerId),
    acquireSlot(dependencies, CALL_REQUEST_LIMIT, request.clientAddress),
  ]);
  if (ownerPhone === undefined) throw new DomainError('gatewayUnavailable');

  const ttlSec = SESSION_LIFETIME_MS / SECOND_MS;
  const proxyNumbers = await invokeGateway(dependencies, 'allocateProxy', () =>
    dependencies.telephony.allocateProxy(request.callerPhone, ownerPhone, ttlSec),
  ).catch(async (error: unknown) => {
    // A gateway outage does not count against the finder's limit.
    await slot.delete();
    throw error;
  });
  return bindProxyNumber(dependencies, request, proxyNumbers);
}
