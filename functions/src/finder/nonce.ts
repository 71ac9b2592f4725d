import { randomBytes } from 'node:crypto';

/** Identifies one rendering of the message form, so that a repeated POST is recognised. */
export function generateNonce(): string {
  return randomBytes(12).toString('base64url');
}
