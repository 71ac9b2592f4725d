import { DomainError } from '@dastak/domain/errors';
import {
  buildTagDetails,
  MAX_TAG_COUNT,
  type Tag,
  type TagDetailsInput,
} from '@dastak/domain/tags/tag';
import { Timestamp, type CollectionReference } from 'firebase-admin/firestore';
import type { Dependencies } from '../dependencies';
import { getOwnerCollection, type Database } from '../platform/firestore';

export type StoredTag = Tag<Timestamp>;

export function getTagCollection(
  database: Database,
  ownerId: string,
): CollectionReference<StoredTag> {
  return getOwnerCollection<StoredTag>(database, ownerId, 'tags');
}

export function buildNewTag(
  { clock }: Pick<Dependencies, 'clock'>,
  identity: Pick<Tag, 'ownerId' | 'code' | 'kind'>,
  details: TagDetailsInput,
): StoredTag {
  return {
    ...identity,
    ...buildTagDetails(details),
    status: 'active',
    allowMessage: true,
    allowCall: true,
    createdAt: Timestamp.fromMillis(clock.now()),
    lastScanAt: null,
  };
}

/** Throws `tagLimitReached` when the owner has `MAX_TAG_COUNT` tags. */
export async function assertTagCapacity(database: Database, ownerId: string): Promise<void> {
  const { count } = (await getTagCollection(database, ownerId).count().get()).data();
  if (count >= MAX_TAG_COUNT) throw new DomainError('tagLimitReached', { maxCount: MAX_TAG_COUNT });
}
