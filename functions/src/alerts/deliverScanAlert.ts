import { hasMessage } from '@dastak/domain/alerts/alert';
import { HOUR_MS, MINUTE_MS } from '@dastak/domain/durations';
import type { ScanEvent } from '@dastak/domain/scans/scanEvent';
import { Timestamp, type DocumentSnapshot } from 'firebase-admin/firestore';
import type { Dependencies } from '../dependencies';
import { tryWrite } from '../platform/firestore';
import { computeKeyedHash } from '../platform/hashing';
import type { RateLimit } from '../platform/rateLimit';
import { attemptDelivery } from './attemptDelivery';
import {
  buildDelivery,
  createDelivery,
  getDeliveryCollection,
  getDeliveryId,
  type AlertSource,
} from './deliveries';
import { tryAcquireSlot } from './tryAcquireSlot';

const SEPARATE_ALERT_LIMIT: RateLimit = { name: 'messageAlert', maxCount: 30, windowMs: HOUR_MS };
const MERGE_WINDOW_MS = 10 * MINUTE_MS;

/** Schedules one alert for the end of the tag's current window, unless it is already scheduled. */
async function scheduleMergedAlert(
  dependencies: Dependencies,
  source: AlertSource,
  tagId: string,
): Promise<void> {
  const windowIndex = Math.floor(dependencies.clock.now() / MERGE_WINDOW_MS);
  const deliveryId = computeKeyedHash(dependencies, 'mergedAlert', tagId, String(windowIndex));
  await createDelivery(dependencies, deliveryId, {
    ...buildDelivery(dependencies, source),
    isMerged: true,
    attemptCount: 0,
    nextAttemptAt: Timestamp.fromMillis((windowIndex + 1) * MERGE_WINDOW_MS),
  });
}

export default async function deliverScanAlert(
  dependencies: Dependencies,
  ownerId: string,
  snapshot: DocumentSnapshot,
): Promise<void> {
  const event = snapshot.data() as ScanEvent<Timestamp>;
  const source: AlertSource = { ownerId, collectionName: 'scanEvents', documentId: snapshot.id };
  const deliveryId = getDeliveryId(dependencies, source);
  const delivery = buildDelivery(dependencies, source);
  if (!(await createDelivery(dependencies, deliveryId, delivery))) return;

  const isOverLimit =
    hasMessage(event) && !(await tryAcquireSlot(dependencies, SEPARATE_ALERT_LIMIT, event.tagId));
  if (!isOverLimit) return attemptDelivery(dependencies, deliveryId, delivery);

  await scheduleMergedAlert(dependencies, source, event.tagId);
  const reference = getDeliveryCollection(dependencies).doc(deliveryId);
  await tryWrite(reference.update({ channels: [], nextAttemptAt: null }));
}
