import { useCallback, useEffect, useState } from 'react';
import { useDependencies } from '@/hooks/useAppContext';
import type { CameraAccess } from '@/services/device/sticker/StickerDevice';

interface CameraAccessState {
  /** Null until the first request is answered. */
  access: CameraAccess | null;
  requestAccess: () => void;
  markUnavailable: () => void;
}

/** Requests the camera on mount, and detects access that was granted in the system settings. */
export function useCameraAccess(): CameraAccessState {
  const { scanner, foreground } = useDependencies().device;
  const [access, setAccess] = useState<CameraAccess | null>(null);
  const markUnavailable = useCallback(() => setAccess('unavailable'), []);
  const requestAccess = useCallback(() => {
    scanner.requestCameraAccess().then(setAccess, markUnavailable);
  }, [scanner, markUnavailable]);

  useEffect(requestAccess, [requestAccess]);
  useEffect(
    () =>
      foreground.subscribe(() => {
        if (!foreground.isInForeground()) return;
        scanner.hasCameraAccess().then((isGranted) => {
          if (isGranted) setAccess('granted');
        }, markUnavailable);
      }),
    [scanner, foreground, markUnavailable],
  );

  return { access, requestAccess, markUnavailable };
}
