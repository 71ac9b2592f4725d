import { z } from 'zod';
import { failWith } from './errors';

const DEVANAGARI_ZERO = 0x0966;
/** Control characters other than LF and tab, bidirectional overrides and zero-width spaces. */
const INVISIBLE_CHARACTERS = /(?![\n\t])\p{Cc}|[\u200b\u202a-\u202e\u2066-\u2069\ufeff]/gu;
const LONE_SURROGATES = /\p{Cs}/gu;

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** Reads CRLF as LF, removes invisible characters and trims. */
export function normalizeText(text: string): string {
  return text
    .replace(/\r\n?/g, '\n')
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(LONE_SURROGATES, '\ufffd')
    .trim();
}

/**
 * Like `normalizeText`, with each run of white space replaced by one space. A line that would
 * display as blank, such as a pasted direction mark, becomes empty.
 */
export function normalizeLine(text: string): string {
  const line = normalizeText(text).replace(/\s+/g, ' ');
  return /^[\s\p{Cf}]*$/u.test(line) ? '' : line;
}

/** Converts Devanagari and full-width digits to ASCII and removes formatting characters. */
export function normalizeDigits(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replace(/[०-९]/g, (digit) => String(digit.charCodeAt(0) - DEVANAGARI_ZERO));
}

/** A single line of 0 to `maxLength` code points. */
export function createOptionalLineSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .overwrite(normalizeLine)
    .refine((text) => countCodePoints(text) <= maxLength, failWith('textTooLong'));
}

/** A single line of 1 to `maxLength` code points. */
export function createLineSchema(maxLength: number): z.ZodString {
  return createOptionalLineSchema(maxLength).min(1, failWith('required'));
}
