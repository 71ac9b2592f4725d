import { isUnansweredByOwner } from '@dastak/domain/alerts/alert';
import type { CallRecord } from '@dastak/domain/calls/callRecord';
import type { DocumentSnapshot, Timestamp } from 'firebase-admin/firestore';
import type { Dependencies } from '../dependencies';
import { attemptDelivery } from './attemptDelivery';
import { buildDelivery, createDelivery, getDeliveryId, type AlertSource } from './deliveries';

export default async function deliverCallAlert(
  dependencies: Dependencies,
  ownerId: string,
  snapshot: DocumentSnapshot,
): Promise<void> {
  if (!isUnansweredByOwner(snapshot.data() as CallRecord<Timestamp>)) return;
  const source: AlertSource = { ownerId, collectionName: 'callRecords', documentId: snapshot.id };
  const deliveryId = getDeliveryId(dependencies, source);
  const delivery = buildDelivery(dependencies, source);
  if (await createDelivery(dependencies, deliveryId, delivery))
    await attemptDelivery(dependencies, deliveryId, delivery);
}
