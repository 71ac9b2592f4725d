import { Suspense, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Camera, CameraType, type CodeFormat } from 'react-native-camera-kit';
import type { QrCameraProps } from './StickerDevice';

const CODE_FORMATS: CodeFormat[] = ['qr'];
const SCAN_INTERVAL_MS = 300;

/**
 * `Camera` is a lazy component, so it needs a `Suspense` boundary. It sets its defaults by assigning
 * to its props, which has no effect in a debug build, so every value that scanning needs is explicit.
 */
export function QrCamera({ isTorchOn, onRead, onError }: QrCameraProps): ReactElement {
  return (
    <Suspense>
      <Camera
        style={StyleSheet.absoluteFill}
        cameraType={CameraType.Back}
        resizeMode="cover"
        torchMode={isTorchOn ? 'on' : 'off'}
        scanBarcode
        allowedBarcodeTypes={CODE_FORMATS}
        scanThrottleDelay={SCAN_INTERVAL_MS}
        onReadCode={({ nativeEvent }) => onRead(nativeEvent.codeStringValue)}
        onError={onError}
      />
    </Suspense>
  );
}
