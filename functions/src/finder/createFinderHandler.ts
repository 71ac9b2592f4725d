import { hasErrorCode } from '@dastak/domain/errors';
import pTimeout, { TimeoutError } from 'p-timeout';
import type { Dependencies } from '../dependencies';
import type { HttpHandler } from '../platform/defineFunctions';
import { getRequestPath, parseFinderRequest, type FinderRequest } from './finderRequest';
import type { Page } from './pages/page';
import { sendPage } from './pages/sendPage';
import {
  buildBodyTooLargePage,
  buildFailurePage,
  buildLookupLimitPage,
  buildTimeoutPage,
  type Retry,
} from './pages/statusPages';

const MAX_BODY_BYTE_COUNT = 16 * 1024;
/** The Admin SDK retries for minutes while Firestore is unreachable. */
const HANDLER_TIMEOUT_MS = 8000;

/** For every response to a finder, whether or not it is a page. */
const PRIVACY_HEADERS = {
  'Cache-Control': 'no-store',
  'Referrer-Policy': 'no-referrer',
  'X-Content-Type-Options': 'nosniff',
  'X-Frame-Options': 'DENY',
  'X-Robots-Tag': 'noindex',
};

export type FinderResponse = Page | { redirectUrl: string } | { json: object };
type MethodHandler = (
  dependencies: Dependencies,
  request: FinderRequest,
) => Promise<FinderResponse>;

/** `GET` also serves HEAD. */
interface MethodHandlers {
  GET: MethodHandler;
  POST?: MethodHandler;
}

function buildErrorPage({ logger }: Dependencies, request: FinderRequest, error: unknown): Page {
  const { context, functionName, fields, isPost } = request;
  const retry: Retry = {
    path: getRequestPath(request),
    form: isPost ? { action: functionName, fields } : undefined,
  };
  if (hasErrorCode(error, 'rateLimited'))
    return buildLookupLimitPage(context, retry, Number(error.details.retryAfterMinutes));
  logger.error('Finder page failed', { functionName, error });
  return error instanceof TimeoutError
    ? buildTimeoutPage(context, retry)
    : buildFailurePage(context, retry);
}

/** Parses the request, refuses a large body, and answers every error with a finished page. */
export function createFinderHandler(functionName: string, handlers: MethodHandlers): HttpHandler {
  return async (dependencies, httpRequest, response) => {
    response.set(PRIVACY_HEADERS);
    const method = httpRequest.method === 'HEAD' ? 'GET' : httpRequest.method;
    const handle = handlers[method as keyof MethodHandlers];
    if (!handle) {
      response.set('Allow', ['HEAD', ...Object.keys(handlers)].join(', ')).sendStatus(405);
      return;
    }

    const request = parseFinderRequest(dependencies, httpRequest, functionName);
    // The runtime leaves `rawBody` unset for a request without a body.
    if (((httpRequest.rawBody as Buffer | undefined)?.length ?? 0) > MAX_BODY_BYTE_COUNT) {
      sendPage(response, buildBodyTooLargePage(request.context, 'scanTag'));
      return;
    }

    const result = await pTimeout(handle(dependencies, request), {
      milliseconds: HANDLER_TIMEOUT_MS,
    }).catch((error: unknown) => buildErrorPage(dependencies, request, error));
    if ('redirectUrl' in result) response.redirect(303, result.redirectUrl);
    else if ('json' in result) response.json(result.json);
    else sendPage(response, result);
  };
}
