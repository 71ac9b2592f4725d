import { DAY_MS } from '@dastak/domain/durations';
import { createTagContract } from '@dastak/domain/tags/contracts';
import { createOwnerHandler } from '../platform/callableHandlers';
import { consumeQuota, type RateLimit } from '../platform/rateLimit';
import { generateTagCode, getTagCodeReference } from './tagCodes';
import { addTag } from './tags';

/** Index entries are permanent, so creating and deleting tags in a loop needs its own limit. */
const DAILY_CREATION_LIMIT: RateLimit = { name: 'createTag', maxCount: 500, windowMs: DAY_MS };

export default createOwnerHandler(createTagContract, async (dependencies, { input, ownerId }) => {
  await consumeQuota(dependencies, DAILY_CREATION_LIMIT, ownerId);
  return addTag(dependencies, ownerId, input, (transaction, tagId) => {
    // `create` fails on a collision among the 2^40 codes; the owner's retry then draws another.
    const code = generateTagCode();
    transaction.create(getTagCodeReference(dependencies, code), {
      state: 'linked',
      ownerId,
      tagId,
    });
    return { code, kind: 'etag' };
  });
});
