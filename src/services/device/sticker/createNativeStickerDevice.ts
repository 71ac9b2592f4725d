import { Platform } from 'react-native';
import { check, PERMISSIONS, request } from 'react-native-permissions';
import { QrCamera } from './QrCamera';
import type { StickerDevice } from './StickerDevice';

const CAMERA_PERMISSION =
  Platform.OS === 'ios' ? PERMISSIONS.IOS.CAMERA : PERMISSIONS.ANDROID.CAMERA;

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
