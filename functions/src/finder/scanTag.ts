import { enteredTagCodeSchema } from '@dastak/domain/stickers/stickerCode';
import pTimeout from 'p-timeout';
import { createFinderHandler, type FinderResponse } from './createFinderHandler';
import type { FinderRequest } from './finderRequest';
import { generateNonce } from './nonce';
import { buildPageUrl, getScanPath } from './pages/page';
import { buildScanPage } from './pages/scanPage';
import { buildCodeEntryPage } from './pages/statusPages';
import { logScan } from './scanEvents';
import { respondForActiveTag } from './tagLookup';

const SCAN_LOG_TIMEOUT_MS = 3000;

/** Shows the code entry page, or leads from its form to the tag's own URL. */
function respondToCodeEntry({ context, fields }: FinderRequest): FinderResponse {
  const tagCode = enteredTagCodeSchema.safeParse(fields.code).data;
  if (tagCode === undefined) return buildCodeEntryPage(context, fields.code);
  return { redirectUrl: buildPageUrl(context, getScanPath(tagCode)) };
}

export default createFinderHandler('scanTag', {
  async GET(dependencies, request) {
    if (request.pathSegment === '') return respondToCodeEntry(request);
    return respondForActiveTag(
      dependencies,
      request,
      request.pathSegment,
      async (context, linkedTag) => {
        if (request.isPageView) {
          // The finder can still reach the owner when the scan cannot be stored.
          await pTimeout(logScan(dependencies, request, linkedTag), {
            milliseconds: SCAN_LOG_TIMEOUT_MS,
          }).catch((error: unknown) => dependencies.logger.error('Scan was not logged', { error }));
        }
        return buildScanPage(context, linkedTag.tag, { nonce: generateNonce() });
      },
    );
  },
});
