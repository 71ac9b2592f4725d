import type { Language, LocalizedText } from '@dastak/domain/language';

/** India's DLT rules allow at most 30 characters in a template variable. */
const MAX_VARIABLE_LENGTH = 30;
const PLACEHOLDER = '{#var#}';

/** Each text must match its registered DLT template exactly. */
const SMS_TEMPLATES = {
  signInCode: {
    en: '{#var#} is your Dastak sign-in code. Do not share it with anyone.',
    hi: '{#var#} आपका Dastak साइन-इन कोड है। इसे किसी को न बताएँ।',
  },
  vaultCode: {
    en: '{#var#} is your Dastak code to open a document. Do not share it with anyone.',
    hi: '{#var#} दस्तावेज़ खोलने का Dastak कोड है। इसे किसी को न बताएँ।',
  },
  deletionCode: {
    en: '{#var#} is the code to DELETE your Dastak account. Do not share it with anyone.',
    hi: '{#var#} आपका Dastak खाता मिटाने का कोड है। इसे किसी को न बताएँ।',
  },
  contactAdded: {
    en: 'Dastak: {#var#} added you as an emergency contact. You may get a call when they do not answer.',
    hi: 'Dastak: {#var#} ने आपको इमरजेंसी संपर्क बनाया है। उनके फ़ोन न उठाने पर आपको कॉल आ सकती है।',
  },
  messageAlert: {
    en: 'Dastak: new message about {#var#}. Open the app to read it.',
    hi: 'Dastak: {#var#} के बारे में नया संदेश आया है। पढ़ने के लिए ऐप खोलें।',
  },
  missedCallAlert: {
    en: 'Dastak: you missed a call about {#var#}. Open the app for details.',
    hi: 'Dastak: {#var#} के बारे में आपकी कॉल छूट गई। ज़्यादा जानने के लिए ऐप खोलें।',
  },
} as const satisfies Record<string, LocalizedText>;

export interface SmsMessage {
  templateKey: keyof typeof SMS_TEMPLATES;
  language: Language;
  /** The template's one variable. A longer value is cut to 30 code points. */
  parameter: string;
}

export function renderSms({ templateKey, language, parameter }: SmsMessage): string {
  const value = Array.from(parameter).slice(0, MAX_VARIABLE_LENGTH).join('');
  return SMS_TEMPLATES[templateKey][language].replace(PLACEHOLDER, () => value);
}
