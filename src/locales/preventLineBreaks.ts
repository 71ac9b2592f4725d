/** Replaces the spaces of `text`, such as a phone number or a date, with no-break spaces. */
export function preventLineBreaks(text: string): string {
  return text.replaceAll(' ', '\u00a0');
}
