import { hasErrorCode } from '@dastak/domain/errors';
import { parseMobileNumber } from '@dastak/domain/phoneNumber';
import { openProxySession } from '../calls/openProxySession';
import type { Dependencies } from '../dependencies';
import { createFinderHandler } from './createFinderHandler';
import type { FinderRequest } from './finderRequest';
import { encryptLink } from './linkTokens';
import {
  buildCallNumberPage,
  buildCallsOffPage,
  buildPhoneEntryPage,
  type PhoneEntryState,
} from './pages/callPages';
import type { Page, PageContext } from './pages/page';
import { buildCodeEntryPage } from './pages/statusPages';
import { TEXTS } from './pages/texts';
import { respondForActiveTag, type LinkedTag } from './tagLookup';

async function submitPhone(
  dependencies: Dependencies,
  { fields, clientAddress }: FinderRequest,
  context: PageContext,
  { ownerId, tagId, tag }: LinkedTag,
): Promise<Page> {
  const texts = TEXTS[context.language];

  function buildRefusal(status: number, reason: PhoneEntryState): Page {
    return { ...buildPhoneEntryPage(context, tag, { phone: fields.phone, ...reason }), status };
  }

  if (!tag.allowCall) return buildCallsOffPage(context, tag);
  const parsed = parseMobileNumber(fields.phone ?? '');
  if (!parsed.ok)
    return buildRefusal(400, {
      errorText: texts.phoneErrors[parsed.errorCode] ?? texts.phoneInvalid,
    });

  try {
    const { proxyNumber, expiresAtMs } = await openProxySession(dependencies, {
      ownerId,
      tagId,
      callerPhone: parsed.phone,
      clientAddress,
    });
    const link = {
      tagCode: tag.code,
      proxyNumber,
      expiresAtMs,
      lastDigits: parsed.phone.slice(-2),
    };
    const token = encryptLink(dependencies, 'callLink', link);
    return buildCallNumberPage(context, tag, { token, link, nowMs: dependencies.clock.now() });
  } catch (error) {
    const title = texts.tryLater;
    if (hasErrorCode(error, 'gatewayUnavailable'))
      return buildRefusal(503, { notice: { title, text: texts.callsUnavailable } });
    if (!hasErrorCode(error, 'rateLimited')) throw error;
    const retryAfterMinutes = Number(error.details.retryAfterMinutes);
    const text = texts.retryAfter(retryAfterMinutes);
    return { ...buildRefusal(429, { notice: { title, text } }), retryAfterMinutes };
  }
}

export default createFinderHandler('requestCall', {
  async GET(dependencies, request) {
    if (request.pathSegment === '') return buildCodeEntryPage(request.context);
    return respondForActiveTag(dependencies, request, request.pathSegment, (context, { tag }) =>
      tag.allowCall ? buildPhoneEntryPage(context, tag) : buildCallsOffPage(context, tag),
    );
  },
  POST: (dependencies, request) =>
    respondForActiveTag(dependencies, request, request.fields.code ?? '', (context, linkedTag) =>
      submitPhone(dependencies, request, context, linkedTag),
    ),
});
