import { buildCallAlert, buildScanAlert, type Alert } from '@dastak/domain/alerts/alert';
import type { CallRecord } from '@dastak/domain/calls/callRecord';
import { HOUR_MS, SECOND_MS } from '@dastak/domain/durations';
import type { Language } from '@dastak/domain/language';
import type { ScanEvent } from '@dastak/domain/scans/scanEvent';
import { Timestamp, type DocumentData } from 'firebase-admin/firestore';
import { getOwnerPhoneReference, getOwnerReference } from '../auth/owners';
import type { Dependencies } from '../dependencies';
import { getOwnerCollection, readDocuments, tryWrite } from '../platform/firestore';
import { CHANNEL_SENDERS, type AddressedAlert } from './channels';
import { getDeliveryCollection, type Channel, type Delivery } from './deliveries';

/** The delay after the first, second, third and fourth failed attempt. The fifth is the last. */
const RETRY_DELAYS_MS = [10, 60, 300, 900].map((delaySec) => delaySec * SECOND_MS);
const MAX_ALERT_AGE_MS = 6 * HOUR_MS;

type AttemptResult = Pick<Delivery, 'acceptedChannel' | 'channels'>;

function readSource(
  { collectionName, isMerged }: Delivery,
  source: DocumentData,
  language: Language,
): { alert: Alert; time: Timestamp } {
  if (collectionName === 'callRecords') {
    const record = source as CallRecord<Timestamp>;
    return { alert: buildCallAlert(record, language), time: record.startedAt };
  }
  const event = source as ScanEvent<Timestamp>;
  const alert = buildScanAlert(event, language);
  return {
    alert: isMerged ? { ...alert, kind: 'mergedMessages', detail: '' } : alert,
    time: event.at,
  };
}

/** Null if the account or the source is deleted, or the source is too old to announce. */
async function loadAlert(
  dependencies: Dependencies,
  deliveryId: string,
  delivery: Delivery,
): Promise<AddressedAlert | null> {
  const { ownerId, collectionName, documentId } = delivery;
  const [ownerSnapshot, phoneSnapshot, sourceSnapshot] = await readDocuments(
    dependencies,
    getOwnerReference(dependencies, ownerId),
    getOwnerPhoneReference(dependencies, ownerId),
    getOwnerCollection<DocumentData>(dependencies, ownerId, collectionName).doc(documentId),
  );
  const owner = ownerSnapshot.data();
  const phone = phoneSnapshot.data()?.phone;
  const source = sourceSnapshot.data();
  if (!owner || !phone || !source) return null;

  const { alert, time } = readSource(delivery, source, owner.language);
  if (dependencies.clock.now() - time.toMillis() > MAX_ALERT_AGE_MS) return null;
  return { deliveryId, alert, ownerId, owner, phone };
}

/** Stops at the first channel that accepts. Otherwise returns those that failed temporarily. */
async function tryChannels(
  dependencies: Dependencies,
  addressed: AddressedAlert,
  channels: Channel[],
): Promise<AttemptResult> {
  const retryChannels: Channel[] = [];
  for (const channel of channels) {
    const result = await CHANNEL_SENDERS[channel](dependencies, addressed);
    if (result === 'accepted') return { acceptedChannel: channel, channels: [] };
    if (result === 'temporaryFailure') retryChannels.push(channel);
    if (result !== 'skipped') dependencies.logger.warn('Alert channel failed', { channel, result });
  }
  return { acceptedChannel: null, channels: retryChannels };
}

/** Makes one attempt and records its result. The caller must hold the delivery's lease. */
export async function attemptDelivery(
  dependencies: Dependencies,
  deliveryId: string,
  delivery: Delivery,
): Promise<void> {
  const addressed = await loadAlert(dependencies, deliveryId, delivery);
  const result: AttemptResult = addressed
    ? await tryChannels(dependencies, addressed, delivery.channels)
    : { acceptedChannel: null, channels: [] };

  const delayMs = RETRY_DELAYS_MS[delivery.attemptCount - 1];
  const nextAttemptAt =
    result.channels.length > 0 && delayMs !== undefined
      ? Timestamp.fromMillis(dependencies.clock.now() + delayMs)
      : null;
  // The update fails if account deletion has removed the delivery in the meantime.
  const reference = getDeliveryCollection(dependencies).doc(deliveryId);
  await tryWrite(reference.update({ ...result, nextAttemptAt }));
}
