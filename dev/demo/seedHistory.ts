import { MINUTE_MS } from '@dastak/domain/durations';
import type { Dependencies } from '../../functions/src/dependencies';
import { getOwnerCollection } from '../../functions/src/platform/firestore';
import { buildCallRecord, buildScanEvent, getTimeBefore, type SeededTag } from './seedOwner';

const BATCH_SIZE = 500;

/**
 * Writes `count` past scans or answered calls, one a minute. While the Functions emulator runs,
 * wrap the call in `runWithoutTriggers`.
 */
export async function seedHistory(
  dependencies: Dependencies,
  tag: SeededTag,
  collectionName: 'scanEvents' | 'callRecords',
  count: number,
): Promise<void> {
  const collection = getOwnerCollection(dependencies, tag.ownerId, collectionName);
  for (let startIndex = 0; startIndex < count; startIndex += BATCH_SIZE) {
    const batch = dependencies.firestore.batch();
    for (let index = startIndex; index < Math.min(count, startIndex + BATCH_SIZE); index++) {
      const time = getTimeBefore(dependencies, (index + 1) * MINUTE_MS);
      const data =
        collectionName === 'scanEvents'
          ? buildScanEvent(dependencies, tag, { at: time, read: true })
          : buildCallRecord(dependencies, tag, { startedAt: time });
      batch.create(collection.doc(), data);
    }
    await batch.commit();
  }
}
