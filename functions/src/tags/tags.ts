import { DomainError } from '@dastak/domain/errors';
import {
  buildTagDetails,
  MAX_TAG_COUNT,
  type Tag,
  type TagDetailsInput,
} from '@dastak/domain/tags/tag';
import { Timestamp, type CollectionReference, type Transaction } from 'firebase-admin/firestore';
import { requireOwner } from '../auth/owners';
import type { Dependencies } from '../dependencies';
import { getOwnerCollection, type Database } from '../platform/firestore';

export type StoredTag = Tag<Timestamp>;
type TagCodeLink = Pick<Tag, 'code' | 'kind'>;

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

/**
 * Adds a tag whose id is `input.idempotencyKey`, so a repeated request gets the tag that it created.
 * `linkCode` reserves the tag's code in the same transaction. Throws `tagLimitReached`.
 */
export function addTag(
  dependencies: Dependencies,
  ownerId: string,
  input: TagDetailsInput & { idempotencyKey: string },
  linkCode: (transaction: Transaction, tagId: string) => TagCodeLink | Promise<TagCodeLink>,
): Promise<{ tagId: string; tagCode: string }> {
  const tags = getTagCollection(dependencies, ownerId);
  const tagId = input.idempotencyKey;
  return dependencies.firestore.runTransaction(async (transaction) => {
    const [snapshot, tagCount] = await Promise.all([
      transaction.get(tags.doc(tagId)),
      transaction.get(tags.count()),
      requireOwner(dependencies, transaction, ownerId),
    ]);
    const existingTag = snapshot.data();
    if (existingTag) return { tagId, tagCode: existingTag.code };
    if (tagCount.data().count >= MAX_TAG_COUNT)
      throw new DomainError('tagLimitReached', { maxCount: MAX_TAG_COUNT });

    const link = await linkCode(transaction, tagId);
    transaction.create(snapshot.ref, buildNewTag(dependencies, { ownerId, ...link }, input));
    return { tagId, tagCode: link.code };
  });
}
