import { randomInt } from 'node:crypto';

/** A new /64 in the documentation range, for an `X-Forwarded-For` header. */
export function generateClientAddress() {
  return `2001:db8:${randomInt(0x10000).toString(16)}:${randomInt(0x10000).toString(16)}::1`;
}
