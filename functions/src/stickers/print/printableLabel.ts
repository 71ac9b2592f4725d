import type { Language } from '@dastak/domain/language';
import { CATEGORY_NAMES, type Tag } from '@dastak/domain/tags/tag';
import { normalizeLine } from '@dastak/domain/text';

/** Everything but the characters for which the embedded font has a glyph. */
const UNSUPPORTED_CHARACTERS = /[^\u0900-\u097f -~À-ÿ·–—‘’“”…₹]/gu;
const LETTER_OR_DIGIT = /[\p{L}\p{N}]/u;

/**
 * The label without the emoji and symbols that the font lacks. When the font lacks one of its
 * letters, or nothing readable remains, the result is the category's name.
 */
export function getPrintableLabel(
  { label, category }: Pick<Tag, 'label' | 'category'>,
  language: Language,
): string {
  const composedLabel = label.normalize('NFC');
  const removedText = composedLabel.match(UNSUPPORTED_CHARACTERS)?.join('') ?? '';
  const remainingText = normalizeLine(composedLabel.replace(UNSUPPORTED_CHARACTERS, ''));
  const isReadable = LETTER_OR_DIGIT.test(remainingText) && !LETTER_OR_DIGIT.test(removedText);
  return isReadable ? remainingText : CATEGORY_NAMES[category][language];
}
