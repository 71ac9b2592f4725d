import { z } from 'zod';

export const LANGUAGES = ['en', 'hi'] as const;
export const languageSchema = z.enum(LANGUAGES);
export type Language = z.infer<typeof languageSchema>;
export type LocalizedText = Record<Language, string>;

/** Each language's name in its own script, as a language switch shows it. */
export const LANGUAGE_NAMES: LocalizedText = { en: 'English', hi: 'हिन्दी' };

export function getOtherLanguage(language: Language): Language {
  return language === 'en' ? 'hi' : 'en';
}
