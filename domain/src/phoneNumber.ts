import { parsePhoneNumberFromString } from 'libphonenumber-js/min';
import { z } from 'zod';
import type { ErrorCode } from './errors';
import { normalizeDigits } from './text';

const NATIONAL_DIGIT_COUNT = 10;
const MOBILE_NUMBER = /^\+91[6-9]/;

export type PhoneParseResult = { ok: true; phone: string } | { ok: false; errorCode: ErrorCode };

/** Parses an Indian mobile or landline number, however it was typed or pasted, to E.164. */
export function parseIndianNumber(input: string): PhoneParseResult {
  const text = normalizeDigits(input).replace(/^\s*tel:|[\s().\p{Pd}]/giu, '');
  if (text === '') return { ok: false, errorCode: 'required' };
  if (!/^\+?\d+$/.test(text)) return { ok: false, errorCode: 'phoneInvalid' };

  const parsed = parsePhoneNumberFromString(text, 'IN');
  if (parsed && parsed.countryCallingCode !== '91')
    return { ok: false, errorCode: 'phoneNotIndian' };
  const digitCount = parsed?.nationalNumber.length ?? text.length;
  if (digitCount > NATIONAL_DIGIT_COUNT) return { ok: false, errorCode: 'phoneTooLong' };
  if (!parsed || digitCount < NATIONAL_DIGIT_COUNT)
    return { ok: false, errorCode: 'phoneTooShort' };
  return { ok: true, phone: parsed.number };
}

export function parseMobileNumber(input: string): PhoneParseResult {
  const result = parseIndianNumber(input);
  if (result.ok && !MOBILE_NUMBER.test(result.phone))
    return { ok: false, errorCode: 'phoneNotMobile' };
  return result;
}

/** Outputs E.164. */
export const mobileNumberSchema = z.string().transform((input, context) => {
  const result = parseMobileNumber(input);
  if (result.ok) return result.phone;
  context.addIssue(result.errorCode);
  return z.NEVER;
});

/** `+919812345621` becomes `+91 98••••••21`. */
export function maskPhoneNumber(phone: string): string {
  return `+91 ${phone.slice(3, 5)}••••••${phone.slice(-2)}`;
}

/** `+919812345621` becomes `+91 98123 45621`. */
export function formatMobileNumber(phone: string): string {
  return `+91 ${phone.slice(3, 8)} ${phone.slice(8)}`;
}

/** Whether `text` contains ten digits in a row, ignoring separators. */
export function containsPhoneNumber(text: string): boolean {
  return /(\d[\s().-]*){10}/.test(normalizeDigits(text));
}
