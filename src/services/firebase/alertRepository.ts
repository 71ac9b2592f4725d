import type { ReplyKey } from '@dastak/domain/scans/presets';
import type { ScanEvent } from '@dastak/domain/scans/scanEvent';
import {
  getDocsFromServer,
  limit,
  orderBy,
  query,
  where,
  writeBatch,
  type Query,
} from 'firebase/firestore';
import type { OwnerScope, WithId } from '../dependencies';
import {
  awaitWrite,
  createQuerySource,
  getOwnerCollection,
  updateOwnerItem,
  type ListSource,
} from './documents';

const WRITE_BATCH_SIZE = 200;

type AlertSource = ListSource<WithId<ScanEvent>>;

function getUnreadQuery(scope: OwnerScope): Query {
  return query(getOwnerCollection(scope, 'scanEvents'), where('read', '==', false));
}

export function getAlertListSource(scope: OwnerScope): AlertSource {
  return createQuerySource<ScanEvent>(
    'scanEvents',
    query(getOwnerCollection(scope, 'scanEvents'), orderBy('at', 'desc')),
  );
}

export function getUnreadAlertSource(scope: OwnerScope): AlertSource {
  return createQuerySource<ScanEvent>('unreadScanEvents', getUnreadQuery(scope));
}

export function markAlertRead(scope: OwnerScope, alertId: string): Promise<void> {
  return updateOwnerItem(scope, 'scanEvents', alertId, { read: true });
}

export async function markAllAlertsRead(scope: OwnerScope): Promise<void> {
  const { docs } = await getDocsFromServer(query(getUnreadQuery(scope), limit(WRITE_BATCH_SIZE)));
  const batch = writeBatch(scope.firebase.firestore);
  docs.forEach(({ ref }) => batch.update(ref, { read: true }));
  await awaitWrite(batch.commit());
  if (docs.length === WRITE_BATCH_SIZE) await markAllAlertsRead(scope);
}

export function saveReply(scope: OwnerScope, alertId: string, replyKey: ReplyKey): Promise<void> {
  return updateOwnerItem(scope, 'scanEvents', alertId, { replyKey, read: true });
}
