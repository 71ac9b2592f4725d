import { DomainError } from '../errors';

export const BYTES_PER_MEGABYTE = 1024 * 1024;
export const MAX_FILE_MEGABYTES = 10;
export const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * BYTES_PER_MEGABYTE;

export type VaultContentType = 'image/jpeg' | 'image/png' | 'application/pdf';

const HEADER_BYTE_COUNT = 1024;

/** Some PDF generators write a byte order mark or white space before the header. */
const PDF_HEADER_PATTERN = /^(\xef\xbb\xbf)?\s*%PDF-/;

function detectContentType(bytes: Uint8Array): VaultContentType | null {
  const header = String.fromCharCode(...bytes.subarray(0, HEADER_BYTE_COUNT));
  if (header.startsWith('\xff\xd8\xff')) return 'image/jpeg';
  if (header.startsWith('\x89PNG\r\n\x1a\n')) return 'image/png';
  return PDF_HEADER_PATTERN.test(header) ? 'application/pdf' : null;
}

/** Throws `vaultFileEmpty` or `vaultFileTooLarge`. */
export function assertFileSize(sizeBytes: number): void {
  if (sizeBytes === 0) throw new DomainError('vaultFileEmpty');
  if (sizeBytes > MAX_FILE_BYTES)
    throw new DomainError('vaultFileTooLarge', { maxMegabytes: MAX_FILE_MEGABYTES });
}

/** Returns the content type that the leading bytes declare, or throws the reason for refusal. */
export function validateFile(bytes: Uint8Array): VaultContentType {
  assertFileSize(bytes.length);
  const contentType = detectContentType(bytes);
  if (contentType === null) throw new DomainError('vaultFileTypeUnsupported');
  return contentType;
}
