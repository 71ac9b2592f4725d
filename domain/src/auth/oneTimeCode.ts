import { z } from 'zod';
import { MINUTE_MS } from '../durations';
import { failWith } from '../errors';
import { normalizeDigits } from '../text';

export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MS = 5 * MINUTE_MS;
export const MAX_CODE_ATTEMPTS = 5;
export const RESEND_DELAY_SEC = 30;

/** Returns the digits of a typed or pasted code. In a pasted SMS, only the code's digits count. */
export function extractCodeDigits(input: string): string {
  const text = normalizeDigits(input);
  return /\b\d{6}\b/.exec(text)?.[0] ?? text.replace(/\D/g, '');
}

export const oneTimeCodeSchema = z
  .string()
  .overwrite(extractCodeDigits)
  .length(CODE_LENGTH, failWith('codeIncomplete'));
