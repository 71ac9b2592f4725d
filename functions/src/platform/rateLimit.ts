import { MINUTE_MS } from '@dastak/domain/durations';
import { DomainError } from '@dastak/domain/errors';
import {
  FieldValue,
  type DocumentReference,
  type DocumentSnapshot,
  type WriteResult,
} from 'firebase-admin/firestore';
import type { Dependencies } from '../dependencies';
import { buildExpiry, getCollection, tryWrite, type Expiry } from './firestore';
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

function occupySlot(slot: DocumentSnapshot<Expiry>, expiry: Expiry): Promise<WriteResult> {
  return slot.updateTime
    ? slot.ref.update({ ...expiry }, { lastUpdateTime: slot.updateTime })
    : slot.ref.create(expiry);
}

/**
 * An exact sliding window, for small limits: it reads `maxCount` documents. Each use occupies one
 * slot document through a write precondition, so concurrent requests never wait for a lock.
 * Returns the slot, whose deletion gives the use back. Throws `rateLimited` when none is free.
 */
export async function acquireSlot(
  dependencies: Dependencies,
  limit: RateLimit,
  ...subject: string[]
): Promise<DocumentReference<Expiry>> {
  const now = dependencies.clock.now();
  const key = computeKeyedHash(dependencies, limit.name, ...subject);
  const references = Array.from({ length: limit.maxCount }, (_, index) =>
    getCollection<Expiry>(dependencies, 'rateLimits').doc(`${key}-${index}`),
  );
  const slots = (await dependencies.firestore.getAll(...references)) as DocumentSnapshot<Expiry>[];

  for (const slot of slots.filter((candidate) => getSlotExpiryMs(candidate) <= now)) {
    if (await tryWrite(occupySlot(slot, buildExpiry(now + limit.windowMs)))) return slot.ref;
  }
  const remainingTimesMs = slots
    .map((slot) => getSlotExpiryMs(slot) - now)
    .filter((timeMs) => timeMs > 0);
  throw createRateLimitError(Math.min(limit.windowMs, ...remainingTimesMs));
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
  const now = dependencies.clock.now();
  const windowEndMs = (Math.floor(now / limit.windowMs) + 1) * limit.windowMs;
  const key = computeKeyedHash(dependencies, limit.name, String(windowEndMs), ...subject);
  const reference = getCollection<Quota>(dependencies, 'rateLimits').doc(key);

  await reference.set(
    { count: FieldValue.increment(1), ...buildExpiry(windowEndMs) },
    { merge: true },
  );
  const count = (await reference.get()).data()?.count ?? 0;
  if (count > limit.maxCount) throw createRateLimitError(windowEndMs - now);
}
