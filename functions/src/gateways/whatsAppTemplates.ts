import type { Alert, AlertKind } from '@dastak/domain/alerts/alert';
import type { LocalizedText } from '@dastak/domain/language';
import { normalizeLine } from '@dastak/domain/text';

/** The Cloud API limits a filled body to 1,024 characters, of which 500 emoji would take 1,000. */
const MAX_PARAMETER_UTF16_LENGTH = 750;

/** Each must be approved under its name, in both languages. {{1}} is the tag, {{2}} the detail. */
export const WHATSAPP_TEMPLATES: Record<AlertKind, LocalizedText & { name: string }> = {
  scan: {
    name: 'dastak_scan',
    en: 'Someone scanned your Dastak tag {{1}}. Open the app for details.',
    hi: 'किसी ने आपका Dastak टैग {{1}} स्कैन किया। ज़्यादा जानने के लिए ऐप खोलें।',
  },
  message: {
    name: 'dastak_message',
    en: 'Someone scanned your Dastak tag {{1}} and wrote: “{{2}}”. Open the app to reply.',
    hi: 'किसी ने आपका Dastak टैग {{1}} स्कैन करके लिखा: “{{2}}”। जवाब देने के लिए ऐप खोलें।',
  },
  mergedMessages: {
    name: 'dastak_more_messages',
    en: 'More messages have come in for your Dastak tag {{1}}. Open the app to read them.',
    hi: 'आपके Dastak टैग {{1}} पर और भी संदेश आए हैं। पढ़ने के लिए ऐप खोलें।',
  },
  missedCall: {
    name: 'dastak_missed_call',
    en: 'You missed a call about your Dastak tag {{1}} from {{2}}. Open the app for details.',
    hi: 'आपके Dastak टैग {{1}} के बारे में {{2}} से आई कॉल छूट गई। ज़्यादा जानने के लिए ऐप खोलें।',
  },
  rolledOverCall: {
    name: 'dastak_rolled_over_call',
    en: 'You missed a call about your Dastak tag {{1}}, and {{2}} answered it. Open the app for details.',
    hi: 'आपके Dastak टैग {{1}} के बारे में आई कॉल छूट गई, और {{2}} ने उसे उठाया। ज़्यादा जानने के लिए ऐप खोलें।',
  },
};

/** The API refuses a parameter that is empty or holds a newline, a tab or 5 consecutive spaces. */
function formatParameter(text: string): string {
  const line = normalizeLine(text) || '-';
  if (line.length <= MAX_PARAMETER_UTF16_LENGTH) return line;
  // The cut can leave half of a surrogate pair.
  return `${line.slice(0, MAX_PARAMETER_UTF16_LENGTH).replace(/\p{Cs}$/u, '')}…`;
}

export function getTemplateParameters({ kind, language, tagLabel, detail }: Alert): string[] {
  const hasDetail = WHATSAPP_TEMPLATES[kind][language].includes('{{2}}');
  return (hasDetail ? [tagLabel, detail] : [tagLabel]).map(formatParameter);
}
