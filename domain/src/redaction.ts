import { normalizeDigits } from './text';

const SENSITIVE_PATTERNS = [
  /(?:[\da-f]{0,4}:){3,7}[\da-f]{0,4}|[\da-f:]*::[\da-f:]+/gi, // IPv6 address
  /\b\d{1,3}(?:\.\d{1,3}){3}\b/g, // IPv4 address
  /\d+\.\d{3,}/g, // coordinate with more than 2 decimals
  /\+?\d(?:[\s().-]*\d){9,}/g, // phone number
];

/** Replaces phone numbers, IP addresses and precise coordinates, for logs and crash reports. */
export function redactText(text: string): string {
  return SENSITIVE_PATTERNS.reduce(
    (redacted, pattern) => redacted.replace(pattern, '[redacted]'),
    normalizeDigits(text),
  );
}
