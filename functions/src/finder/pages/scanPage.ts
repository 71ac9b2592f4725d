import { CATEGORY_PRESETS, PRESET_TEXTS } from '@dastak/domain/scans/presets';
import { mdiMessageOffOutline, mdiPhoneOff, mdiSend } from '@mdi/js';
import { html, type Html } from './html';
import { getScanPath, type Page, type PageContext, type PublicTag } from './page';
import {
  renderCallLink,
  renderFieldError,
  renderHiddenFields,
  renderIcon,
  renderInvalidAttributes,
  renderNotice,
  renderSummary,
  type Notice,
} from './parts';
import { TEXTS } from './texts';

export interface ScanPageState {
  nonce: string;
  /** The rest is set when a submission is refused. */
  message?: string;
  isLocationRequested?: boolean;
  errorText?: string;
  notice?: Notice;
}

function renderMessageForm(context: PageContext, tag: PublicTag, state: ScanPageState): Html {
  const { language, basePath } = context;
  const texts = TEXTS[language];
  const presetButtons = CATEGORY_PRESETS[tag.category].map(
    (presetKey) =>
      html`<button class="button preset" name="presetKey" value="${presetKey}">
        ${PRESET_TEXTS[presetKey][language]}${renderIcon(mdiSend)}
      </button>`,
  );
  return html`<form method="post" action="${basePath}/sendMessage">
    ${renderHiddenFields({ code: tag.code, lang: language, nonce: state.nonce, lat: '', lng: '' })}
    <h2>${tag.allowCall ? texts.presetsAfterCall : texts.presets}</h2>
    <label id="location" hidden>
      <input type="checkbox" name="shareLocation" ${state.isLocationRequested && 'checked'} />
      <span id="noLocation" role="status" hidden>${texts.locationUnavailable}</span>
      <span>${texts.shareLocation}</span>
    </label>
    ${presetButtons}
    <div class="caption">
      <label for="message">${texts.messageLabel}</label>
      <span id="counter"></span>
    </div>
    <textarea id="message" class="field" name="message" ${renderInvalidAttributes(state.errorText)}>
${state.message}</textarea>
    ${renderFieldError(state.errorText)}
    <button class="button outlined">${texts.sendMessage}</button>
    <p id="sending" role="status" hidden>${texts.sending}</p>
  </form>`;
}

function renderMessagesOff({ language }: PageContext, tag: PublicTag): Html {
  const texts = TEXTS[language];
  const [title, text] = tag.allowCall
    ? [texts.messagesOffTitle, texts.messagesOff]
    : [texts.contactOffTitle, texts.contactOff];
  const iconPath = tag.allowCall ? mdiMessageOffOutline : mdiPhoneOff;
  return renderSummary({ iconPath, tone: 'neutral', title, text }, 2);
}

export function buildScanPage(context: PageContext, tag: PublicTag, state: ScanPageState): Page {
  const texts = TEXTS[context.language];
  const notice = state.notice && renderNotice(state.notice);
  const callLink = renderCallLink(context, tag, 'filled');
  const page = { context, tag, path: getScanPath(tag.code), title: texts.scanTitle };
  if (!tag.allowMessage) {
    const content = html`${notice}${renderMessagesOff(context, tag)}${callLink}`;
    return { ...page, assetName: 'status', content };
  }
  const callsOffNote = !tag.allowCall && !notice && renderNotice({ text: texts.callsOff });
  const content = html`${notice}${callLink}${callsOffNote}${renderMessageForm(context, tag, state)}`;
  return { ...page, assetName: 'scan', content };
}
