import { useEffect } from 'react';
import type {
  CameraAccess,
  QrCameraProps,
  StickerDevice,
} from '@/services/device/sticker/StickerDevice';

interface FakeCamera {
  access: CameraAccess;
  /** The props of the mounted camera, or null while it is off. `onRead` presents a QR code to it. */
  props: QrCameraProps | null;
}

export function createFakeStickerDevice(): StickerDevice & { camera: FakeCamera } {
  const camera: FakeCamera = { access: 'granted', props: null };

  function QrCamera(props: QrCameraProps): null {
    useEffect(() => {
      camera.props = props;
      return () => {
        camera.props = null;
      };
    }, [props]);
    return null;
  }

  return {
    camera,
    scanner: {
      requestCameraAccess: () => Promise.resolve(camera.access),
      hasCameraAccess: () => Promise.resolve(camera.access === 'granted'),
      QrCamera,
    },
  };
}
