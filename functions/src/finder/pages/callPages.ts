import { formatProxyNumber } from '@dastak/domain/scans/formatProxyNumber';
import {
  mdiContentCopy,
  mdiDialpad,
  mdiPhone,
  mdiShieldLockOutline,
  mdiSimOutline,
  mdiTimerOutline,
  mdiTimerSandComplete,
} from '@mdi/js';
import type { CallLink } from '../linkTokens';
import { generateNonce } from '../nonce';
import { html, type Html } from './html';
import {
  buildPageUrl,
  getPhoneEntryPath,
  type Page,
  type PageContext,
  type PublicTag,
} from './page';
import {
  renderFieldError,
  renderHiddenFields,
  renderHint,
  renderIcon,
  renderInvalidAttributes,
  renderLinkButton,
  renderMessageLink,
  renderNotice,
  renderSummary,
  type Notice,
} from './parts';
import { buildScanPage } from './scanPage';
import { TEXTS } from './texts';

const TIME_FORMAT = new Intl.DateTimeFormat('en-IN', {
  timeStyle: 'short',
  timeZone: 'Asia/Kolkata',
});

/** Set when a submission is refused. */
export interface PhoneEntryState {
  phone?: string;
  errorText?: string;
  notice?: Notice;
}

interface CallNumberState {
  token: string;
  link: CallLink;
  nowMs: number;
}

export function buildPhoneEntryPage(
  context: PageContext,
  tag: PublicTag,
  { phone, errorText, notice }: PhoneEntryState = {},
): Page {
  const texts = TEXTS[context.language];
  const content = html`${notice && renderNotice(notice)}
    <div class="intro">
      <h2>${texts.callOwner}</h2>
      <p>${texts.phoneIntro}</p>
    </div>
    <form method="post" action="${context.basePath}/requestCall">
      ${renderHiddenFields({ code: tag.code, lang: context.language })}
      <label for="phone">${texts.phoneLabel}</label>
      <input
        id="phone"
        class="field"
        name="phone"
        type="tel"
        autocomplete="tel"
        value="${phone}"
        ${renderInvalidAttributes(errorText) || html`aria-describedby="hint"`}
      />
      ${renderFieldError(errorText) || html`<p id="hint">${texts.phoneHint}</p>`}
      <button class="button filled">${texts.getNumber}</button>
    </form>
    ${renderHint(mdiShieldLockOutline, texts.privacyHint)}${renderMessageLink(context, tag, texts.messageInstead)}`;
  const path = getPhoneEntryPath(tag.code);
  return { context, tag, path, title: texts.callOwner, assetName: 'status', content };
}

/** The script replaces the expiry time with a countdown, through the `data-` attributes. */
function renderActiveNumber(context: PageContext, { token, link, nowMs }: CallNumberState): Html {
  const texts = TEXTS[context.language];
  return html`<section id="active" data-url="${buildPageUrl(context, `showCallNumber/${token}`)}">
    <div class="card">
      <h2>${texts.numberTitle}</h2>
      <p id="number">${formatProxyNumber(link.proxyNumber)}</p>
      <p class="chip">
        ${renderIcon(mdiTimerOutline)}
        <span
          id="countdown"
          role="timer"
          data-remaining-ms="${link.expiresAtMs - nowMs}"
          data-template="${texts.worksFor('{time}')}"
          >${texts.worksUntil(TIME_FORMAT.format(link.expiresAtMs))}</span
        >
      </p>
    </div>
    ${renderLinkButton(`tel:${link.proxyNumber}`, 'filled', texts.callNow, mdiPhone)}
    <button id="copy" class="button outlined" hidden>
      ${renderIcon(mdiContentCopy)}
      <span id="copyLabel" aria-live="polite" data-copied="${texts.copied}"
        >${texts.copyNumber}</span
      >
    </button>
    ${[
      renderHint(
        mdiSimOutline,
        html`${texts.simHintStart}<b>${link.lastDigits}</b>${texts.simHintEnd}`,
      ),
      renderHint(mdiDialpad, texts.dialHint),
      renderHint(mdiShieldLockOutline, texts.privacyHint),
    ]}
    <a class="link" href="${buildPageUrl(context, getPhoneEntryPath(link.tagCode))}"
      >${texts.changeNumber}</a
    >
  </section>`;
}

function renderExpiredNumber(context: PageContext, tag: PublicTag): Html {
  const texts = TEXTS[context.language];
  const { numberExpiredTitle: title, numberExpired: text } = texts;
  return html`${[
    renderSummary({ iconPath: mdiTimerSandComplete, tone: 'warning', title, text }, 2),
    renderLinkButton(
      buildPageUrl(context, getPhoneEntryPath(tag.code)),
      'filled',
      texts.getNewNumber,
    ),
    renderMessageLink(context, tag, texts.messageInstead),
  ]}`;
}

export function buildCallNumberPage(
  context: PageContext,
  tag: PublicTag,
  state: CallNumberState,
): Page {
  const texts = TEXTS[context.language];
  const page = { context, tag, path: `showCallNumber/${state.token}` };
  const expiredContent = renderExpiredNumber(context, tag);
  if (state.link.expiresAtMs <= state.nowMs) {
    const title = texts.numberExpiredTitle;
    return { ...page, title, assetName: 'status', content: expiredContent, status: 410 };
  }
  const content = html`${renderActiveNumber(context, state)}
    <section id="expired" role="alert" hidden>${expiredContent}</section>`;
  return { ...page, title: texts.callOwner, assetName: 'callNumber', content };
}

/** The scan page, which says that calls are off and offers whatever the tag still takes. */
export function buildCallsOffPage(context: PageContext, tag: PublicTag): Page {
  return { ...buildScanPage(context, tag, { nonce: generateNonce() }), status: 403 };
}
