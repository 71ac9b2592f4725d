import { normalizeDigits } from './text';

/** In a capturing group, so that `split` keeps each UUID, at an odd index. */
const UUID = /(\b[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}\b)/i;

const SENSITIVE_PATTERNS = [
  // IPv6 address, also compressed, percent-encoded or with decimal groups
  /(?:[\da-f]{0,5}(?::|%3a)){3,7}[\da-f]{0,5}|(?:[\da-f]{1,4})?::[\da-f]{1,4}(?::[\da-f]{1,4})?/gi,
  // IPv4 address
  /\d{1,3}(?:\.\d{1,3}){3}/g,
  // Phone number: 10 or more digits, with typed or URL-encoded separators
  /\+?\d(?:(?:[\s().+_\p{Pd}]|%20){0,3}\d){9,}/gu,
  // Coordinate with more than 2 decimals
  /\d{1,3}\.\d{3,}/g,
];

function replaceSensitiveValues(text: string): string {
  return SENSITIVE_PATTERNS.reduce(
    (redactedText, pattern) => redactedText.replace(pattern, '[redacted]'),
    text,
  );
}

/**
 * Replaces phone numbers, IP addresses and precise coordinates, for logs and crash reports. A UUID
 * is kept although it can contain 10 consecutive digits, because logs identify documents by it.
 */
export function redactText(text: string): string {
  return normalizeDigits(text)
    .split(UUID)
    .map((part, index) => (index % 2 === 1 ? part : replaceSensitiveValues(part)))
    .join('');
}
