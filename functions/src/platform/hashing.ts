import { createHash, createHmac, timingSafeEqual } from 'node:crypto';
import type { Dependencies } from '../dependencies';

/** HMAC-SHA-256 of `parts` in hex. `purpose` keeps equal values unlinkable between uses. */
export function computeKeyedHash(
  { settings }: Pick<Dependencies, 'settings'>,
  purpose: string,
  ...parts: string[]
): string {
  return createHmac('sha256', settings.HASH_SECRET)
    .update(JSON.stringify([purpose, ...parts]))
    .digest('hex');
}

function computeDigest(text: string): Buffer {
  return createHash('sha256').update(text).digest();
}

/** Constant-time comparison. Digests are compared because `timingSafeEqual` needs equal lengths. */
export function areSecretsEqual(actual: string, expected: string): boolean {
  return timingSafeEqual(computeDigest(actual), computeDigest(expected));
}
