import { REPLY_LINK_LIFETIME_MS } from '@dastak/domain/scans/scanEvent';
import { createFinderHandler } from './createFinderHandler';
import { getRequestPath } from './finderRequest';
import { decryptLink } from './linkTokens';
import { buildExpiredReplyPage, buildReplyPage, getReplyText } from './pages/replyPages';
import { buildInvalidLinkPage } from './pages/statusPages';
import { getScanEventReference } from './scanEvents';
import { respondForActiveTag } from './tagLookup';

/** The confirmation page of a message. The page's script polls the same URL for JSON. */
export default createFinderHandler('showReply', {
  async GET(dependencies, request) {
    const token = request.pathSegment;
    const link = decryptLink(dependencies, 'replyLink', token);
    if (!link) return buildInvalidLinkPage(request.context, getRequestPath(request));

    return respondForActiveTag(dependencies, request, link.tagCode, async (context, linkedTag) => {
      const event = (
        await getScanEventReference(dependencies, linkedTag, link.eventId).get()
      ).data();
      if (!event || event.at.toMillis() + REPLY_LINK_LIFETIME_MS <= dependencies.clock.now())
        return buildExpiredReplyPage(context, linkedTag.tag, token);
      if (request.acceptsJson)
        return { json: { replyText: getReplyText(event, context.language) } };
      const { isLocationRequested } = link;
      return buildReplyPage(context, linkedTag.tag, {
        token,
        conversation: event,
        isLocationRequested,
      });
    });
  },
});
