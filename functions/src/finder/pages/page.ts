import type { Language } from '@dastak/domain/language';
import type { Tag } from '@dastak/domain/tags/tag';
import type { Settings } from '../../settings';
import type { Html } from './html';
import type { AssetName } from './pageAssets';

export interface PageContext {
  language: Language;
  /** The path of `PUBLIC_BASE_URL`, without a trailing slash. */
  basePath: string;
}

/** The fields of a tag that a page may use. The others must never reach a finder. */
export type PublicTag = Pick<Tag, 'code' | 'label' | 'category' | 'allowMessage' | 'allowCall'>;

export interface Page {
  context: PageContext;
  /** Where a GET shows this page, relative to `PUBLIC_BASE_URL`. The language switch links to it. */
  path: string;
  title: string;
  assetName: AssetName;
  /** Shown in the header as the `h1`. Without it, `content` must have the `h1`. */
  tag?: PublicTag;
  content: Html;
  /** 200 by default. */
  status?: number;
  retryAfterMinutes?: number;
}

export function createPageContext(settings: Settings, language: Language): PageContext {
  return { language, basePath: new URL(settings.PUBLIC_BASE_URL).pathname.replace(/\/$/, '') };
}

/** A root-relative URL that carries the language. `path` may have a query. */
export function buildPageUrl({ basePath, language }: PageContext, path: string): string {
  return `${basePath}/${path}${path.includes('?') ? '&' : '?'}lang=${language}`;
}

export function getScanPath(tagCode: string): string {
  return `scanTag/${tagCode}`;
}

export function getPhoneEntryPath(tagCode: string): string {
  return `requestCall/${tagCode}`;
}
