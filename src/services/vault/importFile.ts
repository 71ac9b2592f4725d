import { DomainError } from '@dastak/domain/errors';
import {
  assertFileSize,
  validateFile,
  type VaultContentType,
} from '@dastak/domain/vault/vaultFile';
import { toByteArray } from 'base64-js';
import type { Device } from '../device/Device';
import type { FilePicker, JpegOptions, PhotoSource } from '../device/vault/VaultDevice';
import { removeImportCopies } from './temporaryFiles';

export type FileSource = PhotoSource | 'pdf';

interface ImportDevice {
  vault: Pick<Device['vault'], 'filePicker' | 'fileSystem'>;
  crashReporter: Pick<Device['crashReporter'], 'report'>;
}

/** A document's contents, in memory. The native views take base64 and the network takes bytes. */
export interface VaultFile {
  contentType: VaultContentType;
  bytes: Uint8Array<ArrayBuffer>;
  base64: string;
}

/** A data URI is decoded in memory; an image's disk cache applies to network URIs only. */
export function buildDataUri({ contentType, base64 }: VaultFile): string {
  return `data:${contentType};base64,${base64}`;
}

/** An A4 page at about 200 dpi. The metadata is dropped because it holds the GPS position. */
const JPEG_OPTIONS: JpegOptions = { maxSidePixels: 2400, qualityPercent: 85, keepsMetadata: false };

/** Converts every photo, also a JPEG: that rotates it upright and turns HEIC into JPEG. */
async function pickPhotoPath(filePicker: FilePicker, source: PhotoSource): Promise<string | null> {
  const uri = await filePicker.pickPhoto(source);
  if (uri === null) return null;
  return filePicker.convertToJpeg(uri, JPEG_OPTIONS).catch(() => {
    throw new DomainError('vaultFileUnreadable');
  });
}

async function pickPdfPath(filePicker: FilePicker): Promise<string | null> {
  const pdf = await filePicker.pickPdf();
  if (pdf === null) return null;
  // A provider reports 0 or null for a file that it has not downloaded yet.
  if (pdf.sizeBytes) assertFileSize(pdf.sizeBytes);
  return filePicker.copyToCache(pdf.uri);
}

/** Lets the owner pick a file and reads it into memory. Resolves with null on cancel. */
export async function importFile(
  { vault: { filePicker, fileSystem }, crashReporter }: ImportDevice,
  source: FileSource,
): Promise<VaultFile | null> {
  try {
    const path = await (source === 'pdf'
      ? pickPdfPath(filePicker)
      : pickPhotoPath(filePicker, source));
    if (path === null) return null;
    assertFileSize(await fileSystem.getSizeBytes(path));
    const base64 = await fileSystem.readBase64(path);
    const bytes = new Uint8Array(toByteArray(base64));
    return { contentType: validateFile(bytes), bytes, base64 };
  } finally {
    await removeImportCopies(fileSystem).catch(crashReporter.report);
  }
}
