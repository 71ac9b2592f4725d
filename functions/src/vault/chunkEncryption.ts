import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';
import type { Settings } from '../settings';
import type { FileDescriptor } from './VaultFileStore';

const FORMAT_VERSION = 1;
const ALGORITHM = 'aes-256-gcm';
const NONCE_BYTE_COUNT = 12;
const CIPHER_OPTIONS = { authTagLength: 16 };

export interface ChunkDescriptor extends FileDescriptor {
  chunkIndex: number;
}

/** `owners/{ownerId}/vaultChunks/{fileRef}-{chunkIndex}`. docs/vault.md specifies the format. */
export interface StoredChunk extends ChunkDescriptor {
  formatVersion: typeof FORMAT_VERSION;
  keyVersion: number;
  nonce: Buffer;
  ciphertext: Buffer;
  authTag: Buffer;
}

/** AES keys by version. */
export type KeyRing = Map<number, Buffer>;

export function parseKeyRing({ VAULT_KEYS }: Pick<Settings, 'VAULT_KEYS'>): KeyRing {
  const keyRing: KeyRing = new Map();
  for (const entry of VAULT_KEYS) {
    const [version, base64 = ''] = entry.split(':');
    keyRing.set(Number(version), Buffer.from(base64, 'base64'));
  }
  return keyRing;
}

export function getCurrentKeyVersion(keyRing: KeyRing): number {
  return Math.max(...keyRing.keys());
}

function getKey(keyRing: KeyRing, keyVersion: number): Buffer {
  const key = keyRing.get(keyVersion);
  if (!key) throw new Error(`VAULT_KEYS has no key for keyVersion=${keyVersion}`);
  return key;
}

function buildAssociatedData(descriptor: ChunkDescriptor): Buffer {
  const { ownerId, docId, fileRef, sizeBytes, chunkIndex } = descriptor;
  return Buffer.from(
    JSON.stringify([FORMAT_VERSION, ownerId, docId, fileRef, sizeBytes, chunkIndex]),
  );
}

export function encryptChunk(
  keyRing: KeyRing,
  descriptor: ChunkDescriptor,
  plaintext: Buffer,
): StoredChunk {
  const keyVersion = getCurrentKeyVersion(keyRing);
  const nonce = randomBytes(NONCE_BYTE_COUNT);
  const cipher = createCipheriv(ALGORITHM, getKey(keyRing, keyVersion), nonce, CIPHER_OPTIONS);
  cipher.setAAD(buildAssociatedData(descriptor));
  const ciphertext = cipher.update(plaintext);
  // GCM is a stream mode: `final` produces the tag and no further bytes.
  cipher.final();
  const authTag = cipher.getAuthTag();
  return { ...descriptor, formatVersion: FORMAT_VERSION, keyVersion, nonce, ciphertext, authTag };
}

/** Throws unless `chunk` is unmodified and was encrypted for `expectedDescriptor`. */
export function decryptChunk(
  keyRing: KeyRing,
  expectedDescriptor: ChunkDescriptor,
  chunk: StoredChunk,
): Buffer {
  const key = getKey(keyRing, chunk.keyVersion);
  const decipher = createDecipheriv(ALGORITHM, key, chunk.nonce, CIPHER_OPTIONS);
  decipher.setAAD(buildAssociatedData(expectedDescriptor)).setAuthTag(chunk.authTag);
  const plaintext = decipher.update(chunk.ciphertext);
  decipher.final();
  return plaintext;
}
