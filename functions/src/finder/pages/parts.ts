import { mdiAlertCircleOutline, mdiPhone } from '@mdi/js';
import { html, type Html } from './html';
import {
  buildPageUrl,
  getPhoneEntryPath,
  getScanPath,
  type PageContext,
  type PublicTag,
} from './page';
import { TEXTS } from './texts';

export type ButtonStyle = 'filled' | 'outlined';

export interface Summary {
  iconPath: string;
  tone: 'neutral' | 'success' | 'warning';
  title: string;
  text: string;
}

export interface Notice {
  title?: string;
  text: string;
}

export function renderIcon(iconPath: string): Html {
  return html`<svg viewBox="0 0 24 24" aria-hidden="true"><path d="${iconPath}" /></svg>`;
}

export function renderLinkButton(
  url: string,
  style: ButtonStyle,
  text: string,
  iconPath?: string,
): Html {
  const icon = iconPath !== undefined && renderIcon(iconPath);
  return html`<a class="button ${style}" href="${url}">${icon}${text}</a>`;
}

/** Renders nothing when the tag takes no calls. */
export function renderCallLink(
  context: PageContext,
  tag: PublicTag,
  style: ButtonStyle,
): Html | false {
  const url = buildPageUrl(context, getPhoneEntryPath(tag.code));
  return tag.allowCall && renderLinkButton(url, style, TEXTS[context.language].callOwner, mdiPhone);
}

/** Renders nothing when the tag takes no messages. */
export function renderMessageLink(
  context: PageContext,
  tag: PublicTag,
  text: string,
): Html | false {
  const url = buildPageUrl(context, getScanPath(tag.code));
  return tag.allowMessage && html`<a class="link" href="${url}">${text}</a>`;
}

export function renderHiddenFields(fields: Record<string, string>): Html[] {
  return Object.entries(fields).map(
    ([name, value]) => html`<input type="hidden" name="${name}" value="${value}" />`,
  );
}

/** The attributes that link a field to its `renderFieldError` and bring it into view. */
export function renderInvalidAttributes(errorText?: string): Html | false {
  return errorText !== undefined && html`aria-invalid="true" aria-describedby="error" autofocus`;
}

export function renderFieldError(errorText?: string): Html | false {
  return errorText !== undefined && html`<p id="error" class="error">${errorText}</p>`;
}

export function renderNotice({ title, text }: Notice): Html {
  return html`<div class="notice" role="status">
    ${renderIcon(mdiAlertCircleOutline)}
    <p>${title !== undefined && html`<b>${title}</b>`}${text}</p>
  </div>`;
}

export function renderHint(iconPath: string, content: Html | string): Html {
  return html`<div class="hint">
    ${renderIcon(iconPath)}
    <p>${content}</p>
  </div>`;
}

/** An icon in a disc, a title and a sentence. `headingLevel` is 2 below a tag's heading. */
export function renderSummary({ iconPath, tone, title, text }: Summary, headingLevel: 1 | 2): Html {
  return html`<div class="summary ${tone}">
    ${renderIcon(iconPath)}${headingLevel === 1 ? html`<h1>${title}</h1>` : html`<h2>${title}</h2>`}
    <p>${text}</p>
  </div>`;
}
