import { MINUTE_MS } from '@dastak/domain/durations';
import { tagCodeSchema } from '@dastak/domain/tags/tagCode';
import { getOwnerReference, type StoredOwner } from '../auth/owners';
import type { Dependencies } from '../dependencies';
import { readDocuments } from '../platform/firestore';
import {
  getQuotaCount,
  getQuotaWindow,
  incrementQuota,
  type RateLimit,
} from '../platform/rateLimit';
import { getTagCodeReference, type TagCodeEntry } from '../tags/tagCodes';
import { getTagCollection, type StoredTag } from '../tags/tags';
import type { FinderResponse } from './createFinderHandler';
import type { FinderRequest } from './finderRequest';
import type { PageContext } from './pages/page';
import { buildSuspendedPage, buildUnknownTagPage, buildUnlinkedPage } from './pages/statusPages';

/** Counts codes that were never issued. Generous, because mobile networks share addresses. */
export const UNKNOWN_CODE_LIMIT: RateLimit = {
  name: 'unknownTagCode',
  maxCount: 30,
  windowMs: 10 * MINUTE_MS,
};

export interface LinkedTag {
  ownerId: string;
  owner: StoredOwner;
  tagId: string;
  tag: StoredTag;
}

/** Past the limit it throws `rateLimited` for valid codes too, so that a guess learns nothing. */
async function readTagCodeEntry(
  dependencies: Dependencies,
  tagCode: string,
  clientAddress: string,
): Promise<TagCodeEntry | undefined> {
  const quota = getQuotaWindow(dependencies, UNKNOWN_CODE_LIMIT, clientAddress);
  const [entry, counter] = await readDocuments(
    dependencies,
    getTagCodeReference(dependencies, tagCode),
    quota.reference,
  );
  if (getQuotaCount(counter) >= UNKNOWN_CODE_LIMIT.maxCount) throw quota.createError();
  if (!entry.exists) await incrementQuota(dependencies.firestore.batch(), quota).commit();
  return entry.data();
}

/** Returns null for a deleted account, whose tags can outlive the owner document. */
async function readLinkedTag(
  dependencies: Dependencies,
  ownerId: string,
  tagId: string,
): Promise<LinkedTag | null> {
  const [ownerSnapshot, tagSnapshot] = await readDocuments(
    dependencies,
    getOwnerReference(dependencies, ownerId),
    getTagCollection(dependencies, ownerId).doc(tagId),
  );
  const owner = ownerSnapshot.data();
  const tag = tagSnapshot.data();
  return owner && tag ? { ownerId, owner, tagId, tag } : null;
}

/**
 * Calls `respond` if `typedCode` is the code of an active tag, with a context in the finder's or
 * else the owner's language. Otherwise returns the page for the tag's current state.
 */
export async function respondForActiveTag(
  dependencies: Dependencies,
  request: FinderRequest,
  typedCode: string,
  respond: (context: PageContext, linkedTag: LinkedTag) => FinderResponse | Promise<FinderResponse>,
): Promise<FinderResponse> {
  const tagCode = tagCodeSchema.safeParse(typedCode).data;
  if (tagCode === undefined) return buildUnknownTagPage(request.context, typedCode);

  const entry = await readTagCodeEntry(dependencies, tagCode, request.clientAddress);
  const inactiveStatus = request.isPost ? 403 : 200;
  if (entry?.state === 'unclaimed')
    return { ...buildUnlinkedPage(request.context, tagCode), status: inactiveStatus };

  const linkedTag =
    entry?.state === 'linked' && (await readLinkedTag(dependencies, entry.ownerId, entry.tagId));
  if (!linkedTag) return buildUnknownTagPage(request.context, tagCode);

  const context = {
    ...request.context,
    language: request.chosenLanguage ?? linkedTag.owner.language,
  };
  if (linkedTag.tag.status !== 'active')
    return { ...buildSuspendedPage(context, tagCode), status: inactiveStatus };
  return respond(context, linkedTag);
}
