import { z } from 'zod';
import { failWith } from '../errors';
import { normalizeDigits } from '../text';

/** Crockford base32. */
export const TAG_CODE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
export const TAG_CODE_LENGTH = 8;

function normalizeTagCode(input: string): string {
  return normalizeDigits(input)
    .toUpperCase()
    .replace(/[\s\p{Pd}]/gu, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
}

export const tagCodeSchema = z
  .string()
  .overwrite(normalizeTagCode)
  .regex(new RegExp(`^[${TAG_CODE_ALPHABET}]{${TAG_CODE_LENGTH}}$`), failWith('tagCodeInvalid'));

/** `7KQ4M2XD` becomes `7KQ4 M2XD`. */
export function formatTagCode(tagCode: string): string {
  return `${tagCode.slice(0, 4)} ${tagCode.slice(4)}`;
}

/** The content of a tag's QR code. It is printed, so this format can never change. */
export function buildScanUrl(publicBaseUrl: string, tagCode: string): string {
  return `${publicBaseUrl}/scanTag/${tagCode}`;
}

/** A URL to which a path can be appended. Outputs it without trailing slashes. */
export const baseUrlSchema = z
  .url()
  .regex(/^https?:\/\/[^?#]+$/, 'expected an http or https URL without a query or fragment')
  .overwrite((url) => url.replace(/\/+$/, ''));
