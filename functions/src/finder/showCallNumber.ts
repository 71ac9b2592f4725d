import { createFinderHandler } from './createFinderHandler';
import { getRequestPath } from './finderRequest';
import { decryptLink } from './linkTokens';
import { buildCallNumberPage, buildCallsOffPage } from './pages/callPages';
import { buildInvalidLinkPage } from './pages/statusPages';
import { respondForActiveTag } from './tagLookup';

/** Shows a proxy number again, for a reload or a language switch, without renewing its session. */
export default createFinderHandler('showCallNumber', {
  async GET(dependencies, request) {
    const token = request.pathSegment;
    const link = decryptLink(dependencies, 'callLink', token);
    if (!link) return buildInvalidLinkPage(request.context, getRequestPath(request));
    return respondForActiveTag(dependencies, request, link.tagCode, (context, { tag }) =>
      tag.allowCall
        ? buildCallNumberPage(context, tag, { token, link, nowMs: dependencies.clock.now() })
        : buildCallsOffPage(context, tag),
    );
  },
});
