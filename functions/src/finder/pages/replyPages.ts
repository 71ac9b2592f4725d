import type { Language } from '@dastak/domain/language';
import { REPLY_TEXTS } from '@dastak/domain/scans/presets';
import { getMessageText, type ScanEvent } from '@dastak/domain/scans/scanEvent';
import { mdiCheckBold, mdiMapMarker, mdiRefresh, mdiTimerSandComplete } from '@mdi/js';
import { html } from './html';
import { buildPageUrl, getScanPath, type Page, type PageContext, type PublicTag } from './page';
import {
  renderCallLink,
  renderIcon,
  renderLinkButton,
  renderMessageLink,
  renderNotice,
  renderSummary,
} from './parts';
import { TEXTS } from './texts';

/** Excludes `read`: a finder never learns whether the owner has seen the message. */
export type Conversation = Pick<ScanEvent, 'message' | 'presetKey' | 'lat' | 'replyKey'>;

interface ReplyPageState {
  token: string;
  conversation: Conversation;
  isLocationRequested: boolean;
}

export function getReplyText({ replyKey }: Conversation, language: Language): string | null {
  return replyKey && REPLY_TEXTS[replyKey][language];
}

export function buildReplyPage(
  context: PageContext,
  tag: PublicTag,
  { token, conversation, isLocationRequested }: ReplyPageState,
): Page {
  const texts = TEXTS[context.language];
  const path = `showReply/${token}`;
  const replyText = getReplyText(conversation, context.language);
  const hasLocation = conversation.lat !== null;
  const summary = renderSummary(
    { iconPath: mdiCheckBold, tone: 'success', title: texts.sentTitle, text: texts.sent },
    2,
  );
  const content = html`${summary}${isLocationRequested && !hasLocation && renderNotice({ text: texts.sentWithoutLocation })}
    <div class="conversation" aria-live="polite">
      <p id="sent">${getMessageText(conversation, context.language)}</p>
      ${hasLocation && html`<p class="location">${renderIcon(mdiMapMarker)}${texts.sentWithLocation}</p>`}
      <p id="reply" ${replyText === null && 'hidden'}>
        ${texts.owner} <b id="replyText">${replyText}</b>
      </p>
    </div>
    <a id="refresh" class="button outlined" href="${buildPageUrl(context, path)}">
      ${renderIcon(mdiRefresh)}${texts.checkForReply}
    </a>
    ${renderCallLink(context, tag, 'outlined')}${renderMessageLink(context, tag, texts.sendAnother)}`;
  return { context, tag, path, title: texts.sentTitle, assetName: 'reply', content };
}

export function buildExpiredReplyPage(context: PageContext, tag: PublicTag, token: string): Page {
  const { linkExpiredTitle: title, linkExpired: text, scanTitle } = TEXTS[context.language];
  const summary = renderSummary(
    { iconPath: mdiTimerSandComplete, tone: 'warning', title, text },
    2,
  );
  const scanLink = renderLinkButton(
    buildPageUrl(context, getScanPath(tag.code)),
    'filled',
    scanTitle,
  );
  const content = html`${summary}${scanLink}`;
  return {
    context,
    tag,
    path: `showReply/${token}`,
    title,
    assetName: 'status',
    content,
    status: 410,
  };
}
