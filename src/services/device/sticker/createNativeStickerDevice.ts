import { check, request } from 'react-native-permissions';
import { CAMERA_PERMISSION } from '../cameraPermission';
import { QrCamera } from './QrCamera';
import type { StickerDevice } from './StickerDevice';

export function createNativeStickerDevice(): StickerDevice {
  return {
    scanner: {
      async requestCameraAccess() {
        const status = await request(CAMERA_PERMISSION);
        return status === 'limited' ? 'granted' : status;
      },
      hasCameraAccess: async () => (await check(CAMERA_PERMISSION)) === 'granted',
      QrCamera,
    },
  };
}
