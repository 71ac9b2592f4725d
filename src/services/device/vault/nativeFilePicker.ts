import ImageResizer from '@bam.tech/react-native-image-resizer';
import { DomainError } from '@dastak/domain/errors';
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import {
  launchCamera,
  launchImageLibrary,
  type ImagePickerResponse,
} from 'react-native-image-picker';
import { request, RESULTS } from 'react-native-permissions';
import { CAMERA_PERMISSION } from '../cameraPermission';
import type { FilePicker } from './VaultDevice';

/** The picker does not request the permission, and on Android fails without it. */
async function takePhoto(): Promise<ImagePickerResponse> {
  const status = await request(CAMERA_PERMISSION);
  if (status === RESULTS.UNAVAILABLE) throw new DomainError('vaultCameraUnavailable');
  if (status !== RESULTS.GRANTED) throw new DomainError('vaultCameraDenied');
  const response = await launchCamera({ mediaType: 'photo', saveToPhotos: false });
  if (response.errorCode) throw new DomainError('vaultCameraUnavailable');
  return response;
}

export const nativeFilePicker: FilePicker = {
  async pickPhoto(source) {
    const response = await (source === 'camera'
      ? takePhoto()
      : launchImageLibrary({ mediaType: 'photo' }));
    if (response.didCancel) return null;
    const uri = response.assets?.[0]?.uri;
    if (uri === undefined) throw new DomainError('vaultFileUnreadable');
    return uri;
  },

  async convertToJpeg(uri, { maxSidePixels, qualityPercent, keepsMetadata }) {
    const rotationDegrees = 0;
    // On iOS, any output path is placed under Documents, which is backed up. The default is Caches.
    const outputPath = null;
    const { path } = await ImageResizer.createResizedImage(
      uri,
      maxSidePixels,
      maxSidePixels,
      'JPEG',
      qualityPercent,
      rotationDegrees,
      outputPath,
      keepsMetadata,
      { mode: 'contain', onlyScaleDown: true },
    );
    return path;
  },

  async pickPdf() {
    try {
      const [{ uri, size }] = await pick({ type: types.pdf });
      return { uri, sizeBytes: size };
    } catch (error) {
      if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return null;
      throw error;
    }
  },

  async copyToCache(uri) {
    // A fixed name, because the result is a percent-encoded URI and the file system does not decode it.
    const [copy] = await keepLocalCopy({
      files: [{ uri, fileName: 'document.pdf' }],
      destination: 'cachesDirectory',
    });
    if (copy.status === 'error') throw new DomainError('vaultFileUnreadable');
    return copy.localUri;
  },
};
