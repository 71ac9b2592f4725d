import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';
import type { Dependencies } from '../dependencies';
import { computeKeyedHash } from '../platform/hashing';

const CIPHER = 'aes-256-gcm';
const IV_BYTE_COUNT = 12;
const HEADER_BYTE_COUNT = IV_BYTE_COUNT + 16;

export interface ReplyLink {
  tagCode: string;
  eventId: string;
  isLocationRequested: boolean;
}

export interface CallLink {
  tagCode: string;
  proxyNumber: string;
  /** The last 2 digits of the caller's number. */
  lastDigits: string;
  expiresAtMs: number;
}

interface Links {
  replyLink: ReplyLink;
  callLink: CallLink;
}

function deriveKey(dependencies: Dependencies, kind: keyof Links): Buffer {
  return Buffer.from(computeKeyedHash(dependencies, 'linkTokenKey', kind), 'hex');
}

/** An opaque URL segment: the IV, authentication tag and ciphertext of `link`, in base64url. */
export function encryptLink<Kind extends keyof Links>(
  dependencies: Dependencies,
  kind: Kind,
  link: Links[Kind],
): string {
  const iv = randomBytes(IV_BYTE_COUNT);
  const cipher = createCipheriv(CIPHER, deriveKey(dependencies, kind), iv);
  const ciphertext = Buffer.concat([cipher.update(JSON.stringify(link)), cipher.final()]);
  return Buffer.concat([iv, cipher.getAuthTag(), ciphertext]).toString('base64url');
}

/** Returns null unless `encryptLink` made `token` for the same `kind`. */
export function decryptLink<Kind extends keyof Links>(
  dependencies: Dependencies,
  kind: Kind,
  token: string,
): Links[Kind] | null {
  const bytes = Buffer.from(token, 'base64url');
  if (bytes.length <= HEADER_BYTE_COUNT) return null;
  const decipher = createDecipheriv(
    CIPHER,
    deriveKey(dependencies, kind),
    bytes.subarray(0, IV_BYTE_COUNT),
  );
  decipher.setAuthTag(bytes.subarray(IV_BYTE_COUNT, HEADER_BYTE_COUNT));
  try {
    const plaintext = Buffer.concat([
      decipher.update(bytes.subarray(HEADER_BYTE_COUNT)),
      decipher.final(),
    ]);
    return JSON.parse(plaintext.toString()) as Links[Kind];
  } catch {
    return null;
  }
}
