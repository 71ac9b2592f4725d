import { formatTagCode } from '@dastak/domain/tags/tagCode';
import {
  mdiAlertCircleOutline,
  mdiClockOutline,
  mdiHelp,
  mdiLinkVariant,
  mdiLinkVariantOff,
  mdiQrcode,
  mdiTagOffOutline,
} from '@mdi/js';
import { html, type Html, type HtmlValue } from './html';
import { buildPageUrl, getScanPath, type Page, type PageContext } from './page';
import {
  renderFieldError,
  renderHiddenFields,
  renderInvalidAttributes,
  renderLinkButton,
  renderSummary,
  type Summary,
} from './parts';
import { TEXTS } from './texts';

/** How to repeat a request: a GET of `path`, or a POST of `form.fields` to `form.action`. */
export interface Retry {
  path: string;
  form?: { action: string; fields: Record<string, string> };
}

function buildStatusPage(
  context: PageContext,
  path: string,
  summary: Summary,
  actions?: HtmlValue,
): Page {
  const content = html`${renderSummary(summary, 1)}${actions}`;
  return { context, path, title: summary.title, assetName: 'status', content };
}

function renderCodeForm(context: PageContext, typedCode = '', errorText?: string): Html {
  const texts = TEXTS[context.language];
  return html`<form action="${context.basePath}/scanTag">
    ${renderHiddenFields({ lang: context.language })}
    <label for="code">${texts.codeLabel}</label>
    <input
      id="code"
      class="field"
      name="code"
      value="${typedCode}"
      autocomplete="off"
      autocapitalize="characters"
      spellcheck="false"
      ${renderInvalidAttributes(errorText)}
    />
    ${renderFieldError(errorText)}
    <button class="button filled">${texts.openTag}</button>
  </form>`;
}

function renderRetryButton(context: PageContext, { path, form }: Retry): Html {
  const { tryAgain } = TEXTS[context.language];
  if (!form) return renderLinkButton(buildPageUrl(context, path), 'filled', tryAgain);
  return html`<form method="post" action="${context.basePath}/${form.action}">
    ${renderHiddenFields(form.fields)}
    <button class="button filled">${tryAgain}</button>
  </form>`;
}

/** With `invalidCode`, the page shows it with an error. */
export function buildCodeEntryPage(context: PageContext, invalidCode?: string): Page {
  const { codeTitle: title, codeIntro: text, codeInvalid } = TEXTS[context.language];
  const summary: Summary = { iconPath: mdiQrcode, tone: 'neutral', title, text };
  if (invalidCode === undefined)
    return buildStatusPage(context, 'scanTag', summary, renderCodeForm(context));
  const path = `scanTag?code=${encodeURIComponent(invalidCode)}`;
  const form = renderCodeForm(context, invalidCode, codeInvalid);
  return { ...buildStatusPage(context, path, summary, form), status: 400 };
}

export function buildUnknownTagPage(context: PageContext, typedCode: string): Page {
  const { unknownTitle: title, unknown: text } = TEXTS[context.language];
  const summary: Summary = { iconPath: mdiHelp, tone: 'warning', title, text };
  const path = getScanPath(encodeURIComponent(typedCode));
  return {
    ...buildStatusPage(context, path, summary, renderCodeForm(context, typedCode)),
    status: 404,
  };
}

export function buildInvalidLinkPage(context: PageContext, path: string): Page {
  const { linkInvalidTitle: title, linkInvalid: text } = TEXTS[context.language];
  const summary: Summary = { iconPath: mdiLinkVariantOff, tone: 'warning', title, text };
  return { ...buildStatusPage(context, path, summary, renderCodeForm(context)), status: 404 };
}

export function buildSuspendedPage(context: PageContext, tagCode: string): Page {
  const { suspendedTitle: title, suspended: text } = TEXTS[context.language];
  return buildStatusPage(context, getScanPath(tagCode), {
    iconPath: mdiTagOffOutline,
    tone: 'warning',
    title,
    text,
  });
}

export function buildUnlinkedPage(context: PageContext, tagCode: string): Page {
  const { unlinkedTitle: title, unlinked: text, linkSteps } = TEXTS[context.language];
  const steps = html`<ol>
      ${linkSteps.map((step) => html`<li>${step}</li>`)}
    </ol>
    <p class="code">${formatTagCode(tagCode)}</p>`;
  return buildStatusPage(
    context,
    getScanPath(tagCode),
    { iconPath: mdiLinkVariant, tone: 'neutral', title, text },
    steps,
  );
}

function buildRetryPage(
  context: PageContext,
  retry: Retry,
  status: number,
  summary: Omit<Summary, 'tone'>,
): Page {
  const button = renderRetryButton(context, retry);
  return {
    ...buildStatusPage(context, retry.path, { ...summary, tone: 'warning' }, button),
    status,
  };
}

export function buildLookupLimitPage(
  context: PageContext,
  retry: Retry,
  retryAfterMinutes: number,
): Page {
  const { tryLater: title, tooManyCodes, retryAfter } = TEXTS[context.language];
  const text = `${tooManyCodes} ${retryAfter(retryAfterMinutes)}`;
  const page = buildRetryPage(context, retry, 429, { iconPath: mdiClockOutline, title, text });
  return { ...page, retryAfterMinutes };
}

export function buildTimeoutPage(context: PageContext, retry: Retry): Page {
  const { tryLater: title, timeout: text } = TEXTS[context.language];
  return buildRetryPage(context, retry, 503, { iconPath: mdiClockOutline, title, text });
}

export function buildFailurePage(context: PageContext, retry: Retry): Page {
  const { failureTitle: title, failure: text } = TEXTS[context.language];
  return buildRetryPage(context, retry, 500, { iconPath: mdiAlertCircleOutline, title, text });
}

export function buildBodyTooLargePage(context: PageContext, path: string): Page {
  const { tooLargeTitle: title, tooLarge: text } = TEXTS[context.language];
  const summary: Summary = { iconPath: mdiAlertCircleOutline, tone: 'warning', title, text };
  return { ...buildStatusPage(context, path, summary), status: 413 };
}
