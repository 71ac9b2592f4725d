import { randomUUID } from 'node:crypto';
import { HOUR_MS, MINUTE_MS } from '@dastak/domain/durations';
import type { FinderMessage } from '@dastak/domain/scans/messageForm';
import type { ScanEvent } from '@dastak/domain/scans/scanEvent';
import {
  Timestamp,
  type DocumentReference,
  type DocumentSnapshot,
  type WriteBatch,
} from 'firebase-admin/firestore';
import { getOwnerReference } from '../auth/owners';
import type { Dependencies } from '../dependencies';
import {
  buildExpiry,
  getCollection,
  getOwnerCollection,
  readDocuments,
  tryWrite,
  writeIfUnchanged,
  type Expiry,
} from '../platform/firestore';
import { computeKeyedHash } from '../platform/hashing';
import {
  findFreeSlot,
  getQuotaCount,
  getQuotaWindow,
  getSlotReferences,
  type RateLimit,
} from '../platform/rateLimit';
import { getTagCollection } from '../tags/tags';
import type { FinderRequest } from './finderRequest';
import type { LinkedTag } from './tagLookup';

const VISIT_DURATION_MS = 10 * MINUTE_MS;
const MESSAGE_LIMIT: RateLimit = { name: 'sendMessage', maxCount: 5, windowMs: HOUR_MS };
/** Per tag and address, so that changing the user agent cannot flood the owner with scans. */
export const SCAN_LIMIT: RateLimit = { name: 'logScan', maxCount: 20, windowMs: HOUR_MS };
const NO_MESSAGE: FinderMessage = { message: null, presetKey: null, lat: null, lng: null };

type StoredScanEvent = ScanEvent<Timestamp>;

/** One address and user agent at one tag. The event's id is random, so it outlives no address hash. */
type Visit = Expiry & { scanEventId: string };

export function getScanEventReference(
  dependencies: Dependencies,
  { ownerId }: LinkedTag,
  eventId: string,
): DocumentReference<StoredScanEvent> {
  return getOwnerCollection<StoredScanEvent>(dependencies, ownerId, 'scanEvents').doc(eventId);
}

function getVisitReference(
  dependencies: Dependencies,
  { clientAddress, userAgent }: FinderRequest,
  { tag }: LinkedTag,
): DocumentReference<Visit> {
  const key = computeKeyedHash(dependencies, 'visit', tag.code, clientAddress, userAgent);
  return getCollection<Visit>(dependencies, 'rateLimits').doc(key);
}

function getCurrentVisit(snapshot: DocumentSnapshot<Visit>, nowMs: number): Visit | undefined {
  const visit = snapshot.data();
  return visit && visit.expiresAt.toMillis() > nowMs ? visit : undefined;
}

/** A batch that creates the event and sets `lastScanAt`. It fails if the tag or owner is deleted. */
function createEventBatch(
  dependencies: Dependencies,
  linkedTag: LinkedTag,
  eventId: string,
  content: FinderMessage,
): WriteBatch {
  const { ownerId, owner, tagId, tag } = linkedTag;
  const at = Timestamp.fromMillis(dependencies.clock.now());
  const event = {
    tagId,
    tagLabel: tag.label,
    tagCategory: tag.category,
    at,
    ...content,
    read: false,
    replyKey: null,
  };
  return (
    dependencies.firestore
      .batch()
      // This update changes nothing. It is the precondition that the owner document exists.
      .update(getOwnerReference(dependencies, ownerId), { createdAt: owner.createdAt })
      .update(getTagCollection(dependencies, ownerId).doc(tagId), { lastScanAt: at })
      .create(getScanEventReference(dependencies, linkedTag, eventId), event)
  );
}

/** Stores a ScanEvent without a message, once per visit. */
export async function logScan(
  dependencies: Dependencies,
  request: FinderRequest,
  linkedTag: LinkedTag,
): Promise<void> {
  const quota = getQuotaWindow(dependencies, SCAN_LIMIT, linkedTag.tag.code, request.clientAddress);
  const [visit, counter] = await readDocuments(
    dependencies,
    getVisitReference(dependencies, request, linkedTag),
    quota.reference,
  );
  const nowMs = dependencies.clock.now();
  if (getCurrentVisit(visit, nowMs) || getQuotaCount(counter) >= SCAN_LIMIT.maxCount) return;

  const scanEventId = randomUUID();
  const batch = createEventBatch(dependencies, linkedTag, scanEventId, NO_MESSAGE);
  writeIfUnchanged(batch, visit, { scanEventId, ...buildExpiry(nowMs + VISIT_DURATION_MS) });
  writeIfUnchanged(batch, counter, {
    count: getQuotaCount(counter) + 1,
    ...buildExpiry(quota.endMs),
  });
  // A conflict means that this address has just scanned the tag, or that the tag is deleted.
  await tryWrite(batch.commit());
}

/**
 * Stores a message in place of its visit's scan. The event and its rate limit slot are one atomic
 * write, so a repeat of `eventId` is neither stored nor counted. Returns the stored message, or null
 * if the tag or its owner was deleted meanwhile. Throws `rateLimited`.
 */
export async function storeMessage(
  dependencies: Dependencies,
  request: FinderRequest,
  linkedTag: LinkedTag,
  eventId: string,
  content: FinderMessage,
): Promise<(FinderMessage & Pick<ScanEvent, 'replyKey'>) | null> {
  // Each conflict with another message occupies a slot, so only a deletion exhausts the attempts.
  for (let attemptIndex = 0; attemptIndex <= MESSAGE_LIMIT.maxCount; attemptIndex++) {
    const [event, visit, ...slots] = await readDocuments(
      dependencies,
      getScanEventReference(dependencies, linkedTag, eventId),
      getVisitReference(dependencies, request, linkedTag),
      ...getSlotReferences(dependencies, MESSAGE_LIMIT, linkedTag.tag.code, request.clientAddress),
    );
    const storedEvent = event.data();
    if (storedEvent) return storedEvent;

    const nowMs = dependencies.clock.now();
    const batch = createEventBatch(dependencies, linkedTag, eventId, content);
    writeIfUnchanged(
      batch,
      findFreeSlot(slots, nowMs),
      buildExpiry(nowMs + MESSAGE_LIMIT.windowMs),
    );
    const scanEventId = getCurrentVisit(visit, nowMs)?.scanEventId;
    if (scanEventId !== undefined)
      batch.delete(getScanEventReference(dependencies, linkedTag, scanEventId));
    if (await tryWrite(batch.commit())) return { ...content, replyKey: null };
  }
  return null;
}
