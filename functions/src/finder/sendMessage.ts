import { hasErrorCode } from '@dastak/domain/errors';
import { messageFormSchema } from '@dastak/domain/scans/messageForm';
import type { Dependencies } from '../dependencies';
import { computeKeyedHash } from '../platform/hashing';
import { createFinderHandler } from './createFinderHandler';
import type { FinderRequest } from './finderRequest';
import { encryptLink } from './linkTokens';
import { generateNonce } from './nonce';
import { buildPageUrl, type Page, type PageContext } from './pages/page';
import { buildReplyPage } from './pages/replyPages';
import { buildScanPage, type ScanPageState } from './pages/scanPage';
import { buildUnknownTagPage } from './pages/statusPages';
import { TEXTS } from './pages/texts';
import { storeMessage } from './scanEvents';
import { respondForActiveTag, type LinkedTag } from './tagLookup';

/** 128 bits in hex. */
const EVENT_ID_LENGTH = 32;

async function submitMessage(
  dependencies: Dependencies,
  request: FinderRequest,
  context: PageContext,
  linkedTag: LinkedTag,
): Promise<Page> {
  const { tag } = linkedTag;
  const { fields } = request;
  const texts = TEXTS[context.language];
  const nonce = fields.nonce || generateNonce();
  const isLocationRequested = 'shareLocation' in fields;

  function buildRefusal(status: number, reason: Partial<ScanPageState>): Page {
    const state = { nonce, message: fields.message, isLocationRequested, ...reason };
    return { ...buildScanPage(context, tag, state), status };
  }

  if (!tag.allowMessage) return buildRefusal(403, { notice: { text: texts.messageNotSent } });
  const { data: content, error: formError } = messageFormSchema.safeParse(fields);
  if (formError) {
    const isTooLong = formError.issues[0]?.message === 'textTooLong';
    return buildRefusal(400, {
      errorText: isTooLong ? texts.messageTooLong : texts.messageRequired,
    });
  }

  const eventKey = [tag.code, nonce, content.presetKey ?? '', content.message ?? ''];
  const eventId = computeKeyedHash(dependencies, 'messageId', ...eventKey).slice(
    0,
    EVENT_ID_LENGTH,
  );
  try {
    const conversation = await storeMessage(dependencies, request, linkedTag, eventId, content);
    if (!conversation) return buildUnknownTagPage(context, tag.code);
    const token = encryptLink(dependencies, 'replyLink', {
      tagCode: tag.code,
      eventId,
      isLocationRequested,
    });
    return buildReplyPage(context, tag, { token, conversation, isLocationRequested });
  } catch (error) {
    if (!hasErrorCode(error, 'rateLimited')) throw error;
    const retryAfterMinutes = Number(error.details.retryAfterMinutes);
    const text = `${texts.messageNotSent} ${texts.retryAfter(retryAfterMinutes)}`;
    return { ...buildRefusal(429, { notice: { title: texts.tryLater, text } }), retryAfterMinutes };
  }
}

export default createFinderHandler('sendMessage', {
  // A browser that restores a closed tab repeats the URL without the form.
  GET: (_dependencies, { context }) =>
    Promise.resolve({ redirectUrl: buildPageUrl(context, 'scanTag') }),
  POST: (dependencies, request) =>
    respondForActiveTag(dependencies, request, request.fields.code ?? '', (context, linkedTag) =>
      submitMessage(dependencies, request, context, linkedTag),
    ),
});
