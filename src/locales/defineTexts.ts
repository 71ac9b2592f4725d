import type { ErrorCode } from '@dastak/domain/errors';

interface Translations<Texts> {
  en: Texts;
  hi: Texts;
}

/** The compiler requires the Hindi texts to have exactly the English keys. */
export function defineTexts<Texts>(texts: { en: Texts; hi: NoInfer<Texts> }): Translations<Texts> {
  return texts;
}

export type ErrorTexts<Code extends ErrorCode> = Translations<Record<Code, string>>;
