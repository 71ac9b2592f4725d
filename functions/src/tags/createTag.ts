import { DAY_MS } from '@dastak/domain/durations';
import { createTagContract } from '@dastak/domain/tags/contracts';
import { requireOwner } from '../auth/owners';
import { createOwnerHandler } from '../platform/callableHandlers';
import { consumeQuota, type RateLimit } from '../platform/rateLimit';
import { generateTagCode, getTagCodeReference } from './tagCodes';
import { assertTagCapacity, buildNewTag, getTagCollection } from './tags';

/** Index entries are permanent, so creating and deleting tags in a loop needs its own limit. */
const DAILY_CREATION_LIMIT: RateLimit = { name: 'createTag', maxCount: 500, windowMs: DAY_MS };

export default createOwnerHandler(createTagContract, async (dependencies, { input, ownerId }) => {
  // The idempotency key is the tag's id, so a repeated request finds the tag that it created.
  const tagId = input.idempotencyKey;
  const tagReference = getTagCollection(dependencies, ownerId).doc(tagId);
  await Promise.all([
    assertTagCapacity(dependencies, ownerId),
    consumeQuota(dependencies, DAILY_CREATION_LIMIT, ownerId),
  ]);

  return dependencies.firestore.runTransaction(async (transaction) => {
    const [snapshot] = await Promise.all([
      transaction.get(tagReference),
      requireOwner(dependencies, transaction, ownerId),
    ]);
    const existingTag = snapshot.data();
    if (existingTag) return { tagId, tagCode: existingTag.code };

    // `create` fails on a collision among the 2^40 codes; the owner's retry then draws another.
    const tagCode = generateTagCode();
    transaction.create(getTagCodeReference(dependencies, tagCode), {
      state: 'linked',
      ownerId,
      tagId,
    });
    transaction.create(
      tagReference,
      buildNewTag(dependencies, { ownerId, code: tagCode, kind: 'etag' }, input),
    );
    return { tagId, tagCode };
  });
});
