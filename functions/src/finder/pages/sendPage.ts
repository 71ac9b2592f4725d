import { createHash } from 'node:crypto';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';
import type { Response } from 'express';
import { renderDocument } from './layout';
import type { Page } from './page';
import { PAGE_ASSETS, type PageAssets } from './pageAssets';

/** The default quality of 11 takes about ten times longer. */
const BROTLI_OPTIONS = { params: { [constants.BROTLI_PARAM_QUALITY]: 5 } };

function computeHashSource(source: string): string {
  return `'sha256-${createHash('sha256').update(source).digest('base64')}'`;
}

function buildContentSecurityPolicy({ style, script }: PageAssets): string {
  return [
    "default-src 'none'",
    `style-src ${computeHashSource(style)}`,
    ...(script === '' ? [] : [`script-src ${computeHashSource(script)}`, "connect-src 'self'"]),
    'img-src data:',
    "form-action 'self'",
    "base-uri 'none'",
    "frame-ancestors 'none'",
  ].join('; ');
}

export function sendPage(response: Response, page: Page): void {
  const body = renderDocument(page);
  response
    .status(page.status ?? 200)
    .type('html')
    .vary('Accept-Encoding')
    .set('Content-Security-Policy', buildContentSecurityPolicy(PAGE_ASSETS[page.assetName]));
  if (page.retryAfterMinutes !== undefined)
    response.set('Retry-After', String(page.retryAfterMinutes * 60));

  if (response.req.acceptsEncodings('br'))
    response.set('Content-Encoding', 'br').end(brotliCompressSync(body, BROTLI_OPTIONS));
  else if (response.req.acceptsEncodings('gzip'))
    response.set('Content-Encoding', 'gzip').end(gzipSync(body));
  else response.end(body);
}
