import { parseRupees } from '@dastak/domain/shop/money';
import { baseUrlSchema, tagCodeSchema } from '@dastak/domain/tags/tagCode';
import { normalizeDigits } from '@dastak/domain/text';
import { InvalidArgumentError } from 'commander';

type ArgumentParser<Value> = (input: string) => Value;

/** The parser ignores case, spaces and hyphens, so each spelling of an identifier is the same key. */
function createIdentifierParser(pattern: RegExp, expectedForm: string): ArgumentParser<string> {
  return (input) => {
    const identifier = normalizeDigits(input)
      .toUpperCase()
      .replace(/[\s\p{Pd}]/gu, '');
    if (!pattern.test(identifier)) throw new InvalidArgumentError(`Expected ${expectedForm}.`);
    return identifier;
  };
}

export const parseOrderNumber = createIdentifierParser(
  /^[\dA-F]{12}$/,
  'an order number such as A1B2-C3D4-E5F6',
);
export const parseTransactionReference = createIdentifierParser(
  /^[\dA-Z]{12,35}$/,
  "the bank's reference (UTR) of 12 to 35 letters and digits",
);
export const parseTrackingNumber = createIdentifierParser(
  /^[\dA-Z]{6,35}$/,
  '6 to 35 letters and digits',
);
export const parseBatchId = createIdentifierParser(
  /^[\dA-Z]{1,40}$/,
  'the id that "batch create" printed',
);

export function createCountParser(maxCount: number): ArgumentParser<number> {
  return (input) => {
    const count = /^\d+(,\d{3})?$/.test(input) ? Number(input.replace(',', '')) : 0;
    if (count < 1 || count > maxCount)
      throw new InvalidArgumentError(`Expected a whole number from 1 to ${maxCount}.`);
    return count;
  };
}

export function parseAmountPaise(input: string): number {
  const amountPaise = parseRupees(input);
  if (!amountPaise) throw new InvalidArgumentError('Expected rupees, such as 248 or 1,248.50.');
  return amountPaise;
}

export function parseBaseUrl(input: string): string {
  const result = baseUrlSchema.safeParse(input);
  if (!result.success)
    throw new InvalidArgumentError('Expected an http or https URL without a query.');
  return result.data;
}

/**
 * Reads codes separated by commas or white space. A code may be written in its two printed halves,
 * or as the scan URL that a barcode reader types.
 */
export function parseTagCodes(input: string): string[] {
  const text = input.replace(/https?:\S*?\/scanTag\//gi, '');
  const entries = text.match(/[^\s,;]{4}\s[^\s,;]{4}(?![^\s,;])|[^\s,;]+/g) ?? [];
  return entries.map((entry) => {
    const result = tagCodeSchema.safeParse(entry);
    if (!result.success)
      throw new Error(`code=${entry} is invalid: expected 8 letters and digits, such as 7KQ4M2XD`);
    return result.data;
  });
}
