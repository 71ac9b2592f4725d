import { DomainError } from '@dastak/domain/errors';
import { v4 as generateUuid } from 'uuid';
import type { FilePicker, JpegOptions } from '@/services/device/vault/VaultDevice';
import type { FakeFileSystem } from './createFakeFileSystem';
import samplePhoto from './samplePhoto.json';

/** What the owner picks next, as base64. Null cancels the picker. */
export interface FakeSelection {
  /** `converted` is the resizer's output; null makes it fail. */
  photo: { original: string; converted: string | null } | null;
  pdf: { base64: string; reportedSizeBytes: number | null } | null;
  isCameraAllowed: boolean;
}

export type FakeFilePicker = FilePicker & { selection: FakeSelection; conversions: JpegOptions[] };

/** Leaves copies where the real libraries do: the camera's as on Android, the others' as on iOS. */
export function createFakeFilePicker(fileSystem: FakeFileSystem): FakeFilePicker {
  const conversions: JpegOptions[] = [];
  const selection: FakeSelection = {
    photo: { original: samplePhoto.base64, converted: samplePhoto.base64 },
    pdf: { base64: btoa('%PDF-1.7\n%%EOF\n'), reportedSizeBytes: null },
    isCameraAllowed: true,
  };

  async function writeCopy(path: string, base64: string): Promise<string> {
    await fileSystem.writeBase64(path, base64);
    return path;
  }

  return {
    selection,
    conversions,
    async pickPhoto(source) {
      if (source === 'camera' && !selection.isCameraAllowed)
        throw new DomainError('vaultCameraDenied');
      const path =
        source === 'camera'
          ? `/cache/rn_image_picker_lib_temp_${generateUuid()}.jpg`
          : `/tmp/${generateUuid().toUpperCase()}.jpg`;
      return selection.photo && (await writeCopy(path, selection.photo.original));
    },
    async convertToJpeg(uri, options) {
      conversions.push(options);
      if (!selection.photo?.converted) throw new Error(`Unable to decode uri=${uri}`);
      return await writeCopy(`/cache/${generateUuid()}.JPEG`, selection.photo.converted);
    },
    async pickPdf() {
      if (!selection.pdf) return null;
      const uri = await writeCopy('/tmp/com.dastaktags.app-Inbox/policy.pdf', selection.pdf.base64);
      return { uri, sizeBytes: selection.pdf.reportedSizeBytes };
    },
    copyToCache: async (uri) =>
      writeCopy(`/cache/${generateUuid()}/document.pdf`, await fileSystem.readBase64(uri)),
  };
}
