import { unescape } from 'node:querystring';
import { languageSchema, type Language } from '@dastak/domain/language';
import { roundCoordinate } from '@dastak/domain/scans/location';
import type { Request } from 'express';
import { isbot } from 'isbot';
import type { Dependencies } from '../dependencies';
import { getClientAddress } from '../platform/clientAddress';
import { createPageContext, type PageContext } from './pages/page';

const PURPOSE_HEADERS = ['sec-purpose', 'purpose', 'x-purpose', 'x-moz'];

export interface FinderRequest {
  functionName: string;
  isPost: boolean;
  /** The path segment after the function's name: a tag code, a token or an empty string. */
  pathSegment: string;
  /** The form body of a POST, otherwise the query. Repeated and nested fields are dropped. */
  fields: Record<string, string>;
  clientAddress: string;
  userAgent: string;
  /** False for link previews, crawlers, HEAD and prefetch. */
  isPageView: boolean;
  acceptsJson: boolean;
  /** The finder's choice, which overrides the owner's language. */
  chosenLanguage: Language | undefined;
  /** For a page that has no owner: in the chosen language, or else the browser's. */
  context: PageContext;
}

function selectTextFields(source: unknown): Record<string, string> {
  if (typeof source !== 'object' || source === null || Buffer.isBuffer(source)) return {};
  return Object.fromEntries(
    Object.entries(source).filter(
      (entry): entry is [string, string] => typeof entry[1] === 'string',
    ),
  );
}

/** A failure page repeats the fields in its retry form, so they never hold a precise location. */
function roundLocationFields(fields: Record<string, string>): Record<string, string> {
  const roundedFields = { ...fields };
  for (const name of ['lat', 'lng'])
    if (fields[name]?.trim()) roundedFields[name] = String(roundCoordinate(Number(fields[name])));
  return roundedFields;
}

/** Cloud Functions removes `functionName` from the path; a proxy in front of it may not. */
function getPathSegment(request: Request, functionName: string): string {
  const lastSegment = request.path.split('/').findLast((segment) => segment !== '') ?? '';
  return lastSegment === functionName ? '' : unescape(lastSegment);
}

export function parseFinderRequest(
  dependencies: Dependencies,
  request: Request,
  functionName: string,
): FinderRequest {
  const isPost = request.method === 'POST';
  const fields = roundLocationFields(selectTextFields(isPost ? request.body : request.query));
  const userAgent = request.get('user-agent') ?? '';
  const isPrefetch = PURPOSE_HEADERS.some((name) =>
    /prefetch|preview/i.test(request.get(name) ?? ''),
  );
  const chosenLanguage = languageSchema.safeParse(fields.lang).data;
  const browserLanguage = request.acceptsLanguages('en', 'hi') === 'hi' ? 'hi' : 'en';
  return {
    functionName,
    isPost,
    pathSegment: getPathSegment(request, functionName),
    fields,
    clientAddress: getClientAddress(dependencies, request),
    userAgent,
    isPageView: request.method === 'GET' && userAgent !== '' && !isbot(userAgent) && !isPrefetch,
    acceptsJson: request.accepts('html', 'json') === 'json',
    chosenLanguage,
    context: createPageContext(dependencies.settings, chosenLanguage ?? browserLanguage),
  };
}

/** Where a GET leads to the page of this request. For a POST, that is the tag's scan page. */
export function getRequestPath({
  functionName,
  isPost,
  pathSegment,
  fields,
}: FinderRequest): string {
  return isPost
    ? `scanTag/${encodeURIComponent(fields.code ?? '')}`
    : `${functionName}/${encodeURIComponent(pathSegment)}`;
}
