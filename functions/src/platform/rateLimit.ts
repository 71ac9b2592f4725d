import { randomInt } from 'node:crypto';
import { MINUTE_MS } from '@dastak/domain/durations';
import { DomainError } from '@dastak/domain/errors';
import {
  FieldValue,
  type DocumentReference,
  type DocumentSnapshot,
  type WriteBatch,
} from 'firebase-admin/firestore';
import type { Dependencies } from '../dependencies';
import {
  buildExpiry,
  getCollection,
  readDocuments,
  tryWrite,
  writeIfUnchanged,
  type Expiry,
} from './firestore';
import { computeKeyedHash } from './hashing';

export interface RateLimit {
  name: string;
  maxCount: number;
  windowMs: number;
}

type Quota = Expiry & { count: number };

function createRateLimitError(retryAfterMs: number): DomainError {
  return new DomainError('rateLimited', {
    retryAfterMinutes: Math.max(1, Math.ceil(retryAfterMs / MINUTE_MS)),
  });
}

function getSlotExpiryMs(slot: DocumentSnapshot<Expiry>): number {
  return slot.data()?.expiresAt.toMillis() ?? 0;
}

export function getSlotReferences(
  dependencies: Dependencies,
  limit: RateLimit,
  ...subject: string[]
): DocumentReference<Expiry>[] {
  const key = computeKeyedHash(dependencies, limit.name, ...subject);
  return Array.from({ length: limit.maxCount }, (_, index) =>
    getCollection<Expiry>(dependencies, 'rateLimits').doc(`${key}-${index}`),
  );
}

/** Throws `rateLimited` when every slot is occupied at `nowMs`. */
export function findFreeSlot(
  slots: DocumentSnapshot<Expiry>[],
  nowMs: number,
): DocumentSnapshot<Expiry> {
  const freeSlot = slots.find((slot) => getSlotExpiryMs(slot) <= nowMs);
  if (!freeSlot) throw createRateLimitError(Math.min(...slots.map(getSlotExpiryMs)) - nowMs);
  return freeSlot;
}

/** Far below the limit almost every slot is free, so one random slot is tried before all are read. */
async function readFreeSlot(
  dependencies: Dependencies,
  references: DocumentReference<Expiry>[],
): Promise<DocumentSnapshot<Expiry>> {
  const randomSlot = await references[randomInt(references.length)]?.get();
  if (randomSlot && getSlotExpiryMs(randomSlot) <= dependencies.clock.now()) return randomSlot;
  return findFreeSlot(await readDocuments(dependencies, ...references), dependencies.clock.now());
}

/**
 * An exact sliding window, for small limits: near the limit it reads `maxCount` documents. Each use
 * occupies one slot through a write precondition, so concurrent requests never wait for a lock.
 * Returns the slot, whose deletion gives the use back. Throws `rateLimited` when none is free.
 */
export async function acquireSlot(
  dependencies: Dependencies,
  limit: RateLimit,
  ...subject: string[]
): Promise<DocumentReference<Expiry>> {
  const { firestore, clock } = dependencies;
  const references = getSlotReferences(dependencies, limit, ...subject);
  // A failed write means that a concurrent request occupied the slot, so the free slots run out.
  for (;;) {
    const slot = await readFreeSlot(dependencies, references);
    const batch = writeIfUnchanged(
      firestore.batch(),
      slot,
      buildExpiry(clock.now() + limit.windowMs),
    );
    if (await tryWrite(batch.commit())) return slot.ref;
  }
}

/** The counter of one subject in the current fixed window. */
export interface QuotaWindow {
  reference: DocumentReference<Quota>;
  endMs: number;
  /** The error for a request past the limit. */
  createError: () => DomainError;
}

export function getQuotaWindow(
  dependencies: Dependencies,
  limit: RateLimit,
  ...subject: string[]
): QuotaWindow {
  const nowMs = dependencies.clock.now();
  const endMs = (Math.floor(nowMs / limit.windowMs) + 1) * limit.windowMs;
  const key = computeKeyedHash(dependencies, limit.name, String(endMs), ...subject);
  return {
    reference: getCollection<Quota>(dependencies, 'rateLimits').doc(key),
    endMs,
    createError: () => createRateLimitError(endMs - nowMs),
  };
}

export function getQuotaCount(snapshot: DocumentSnapshot<Quota>): number {
  return snapshot.data()?.count ?? 0;
}

export function incrementQuota(batch: WriteBatch, { reference, endMs }: QuotaWindow): WriteBatch {
  return batch.set(
    reference,
    { count: FieldValue.increment(1), ...buildExpiry(endMs) },
    { merge: true },
  );
}

/**
 * A fixed window, for large limits: one write and one read. It never admits more than `maxCount`
 * uses, and can admit fewer when concurrent requests reach the limit. Throws `rateLimited`.
 */
export async function consumeQuota(
  dependencies: Dependencies,
  limit: RateLimit,
  ...subject: string[]
): Promise<void> {
  const quota = getQuotaWindow(dependencies, limit, ...subject);
  await incrementQuota(dependencies.firestore.batch(), quota).commit();
  if (getQuotaCount(await quota.reference.get()) > limit.maxCount) throw quota.createError();
}
