import type { CallRecord } from '../calls/callRecord';
import type { Language, LocalizedText } from '../language';
import { getMessageText, REPLY_LINK_LIFETIME_MS, type ScanEvent } from '../scans/scanEvent';

export type AlertKind = 'scan' | 'message' | 'mergedMessages' | 'missedCall' | 'rolledOverCall';

/** What every channel tells the owner about a ScanEvent or a CallRecord. */
export interface Alert {
  kind: AlertKind;
  language: Language;
  tagId: string;
  tagLabel: string;
  /** The finder's message, the masked caller, or the contact who answered; otherwise empty. */
  detail: string;
}

const BODY_TEXTS: Record<AlertKind, (detail: string) => LocalizedText> = {
  scan: () => ({ en: 'Someone scanned this tag.', hi: 'किसी ने यह टैग स्कैन किया।' }),
  message: (message) => ({ en: message, hi: message }),
  mergedMessages: () => ({
    en: 'More messages have come in. Open Dastak to read them.',
    hi: 'और भी संदेश आए हैं। पढ़ने के लिए Dastak खोलें।',
  }),
  missedCall: (caller) => ({ en: `Missed call from ${caller}`, hi: `${caller} से मिस्ड कॉल` }),
  rolledOverCall: (contactName) => ({
    en: `You missed a call. ${contactName} answered it.`,
    hi: `आपकी कॉल छूट गई। ${contactName} ने उसे उठाया।`,
  }),
};

const UNNAMED_CONTACT: LocalizedText = { en: 'Your emergency contact', hi: 'आपके इमरजेंसी संपर्क' };

export function buildScanAlert(event: ScanEvent<unknown>, language: Language): Alert {
  const message = getMessageText(event, language);
  const { tagId, tagLabel } = event;
  const kind = message === null ? 'scan' : 'message';
  return { kind, language, tagId, tagLabel, detail: message ?? '' };
}

export function isUnansweredByOwner({ outcome }: Pick<CallRecord, 'outcome'>): boolean {
  return outcome === 'missed' || outcome === 'rolled_over';
}

/** `record` must satisfy `isUnansweredByOwner`. */
export function buildCallAlert(record: CallRecord<unknown>, language: Language): Alert {
  const { tagId, tagLabel } = record;
  if (record.outcome === 'missed')
    return { kind: 'missedCall', language, tagId, tagLabel, detail: record.maskedCaller };
  const detail = record.rolledToContactName ?? UNNAMED_CONTACT[language];
  return { kind: 'rolledOverCall', language, tagId, tagLabel, detail };
}

/** The text of a push message or a notification on the phone. */
export function getNotificationText(alert: Alert): { title: string; body: string } {
  return { title: alert.tagLabel, body: BODY_TEXTS[alert.kind](alert.detail)[alert.language] };
}

export function hasMessage(event: Pick<ScanEvent, 'message' | 'presetKey'>): boolean {
  return event.message !== null || event.presetKey !== null;
}

/** Whether the finder's link can still show a reply at `now`. */
export function canReply(event: ScanEvent, now: number): boolean {
  return hasMessage(event) && now < event.at + REPLY_LINK_LIFETIME_MS;
}
