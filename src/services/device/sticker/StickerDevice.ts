import type { ComponentType } from 'react';

/** After `denied` the system can ask again; after `blocked` only its settings can grant access. */
export type CameraAccess = 'granted' | 'denied' | 'blocked' | 'unavailable';

export interface QrCameraProps {
  isTorchOn: boolean;
  /** Called repeatedly for as long as a QR code is in view. */
  onRead: (content: string) => void;
  onError: () => void;
}

export interface StickerDevice {
  scanner: {
    /** Shows the system's prompt if the owner has not yet decided. */
    requestCameraAccess: () => Promise<CameraAccess>;
    hasCameraAccess: () => Promise<boolean>;
    /** Fills its parent. Mount it only after access is granted. */
    QrCamera: ComponentType<QrCameraProps>;
  };
}
