import { useMemo, useState, type ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { buildDataUri, type VaultFile } from '@/services/vault/importFile';
import { UnreadableFileState } from './UnreadableFileState';
import { MAX_SCALE, MIN_SCALE, ZoomFrame } from './ZoomFrame';

const DOUBLE_TAP_SCALE = 2.5;
const ZOOM_ANIMATION = { duration: 200 };

/** Limits a pan offset so that the scaled view still covers a viewport of `viewportSize`. */
function clampOffset(offset: number, viewportSize: number, scale: number): number {
  'worklet';
  const maxOffset = (viewportSize * (scale - 1)) / 2;
  return clamp(offset, -maxOffset, maxOffset);
}

interface ImageViewerProps {
  file: VaultFile;
  title: string;
  onRetry: () => void;
}

/** Zooms by pinch, double tap or button, and pans by drag. */
export function ImageViewer({ file, title, onRetry }: ImageViewerProps): ReactElement {
  const source = useMemo(() => ({ uri: buildDataUri(file) }), [file]);
  const [hasFailed, setHasFailed] = useState(false);
  const [{ width, height }, setViewport] = useState({ width: 0, height: 0 });
  // `scale` changes on the UI thread during a gesture; `settledScale` follows when it ends.
  const [settledScale, setSettledScale] = useState(MIN_SCALE);
  const scale = useSharedValue(MIN_SCALE);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  const gesture = useMemo(() => {
    const pinch = Gesture.Pinch()
      .onChange(({ scaleChange }) => {
        scale.set(clamp(scale.get() * scaleChange, MIN_SCALE, MAX_SCALE));
      })
      .onEnd(() => scheduleOnRN(setSettledScale, scale.get()));
    const pan = Gesture.Pan()
      .averageTouches(true)
      .onChange(({ changeX, changeY }) => {
        offsetX.set(clampOffset(offsetX.get() + changeX, width, scale.get()));
        offsetY.set(clampOffset(offsetY.get() + changeY, height, scale.get()));
      });
    const doubleTap = Gesture.Tap()
      .numberOfTaps(2)
      .onStart(({ x, y }) => {
        const targetScale = scale.get() > MIN_SCALE ? MIN_SCALE : DOUBLE_TAP_SCALE;
        // These offsets keep the tapped point under the finger.
        offsetX.set(withTiming((width / 2 - x) * (targetScale - 1), ZOOM_ANIMATION));
        offsetY.set(withTiming((height / 2 - y) * (targetScale - 1), ZOOM_ANIMATION));
        scale.set(withTiming(targetScale, ZOOM_ANIMATION));
        scheduleOnRN(setSettledScale, targetScale);
      });
    return Gesture.Race(doubleTap, Gesture.Simultaneous(pinch, pan));
  }, [scale, offsetX, offsetY, width, height]);

  const transformStyle = useAnimatedStyle(
    () => ({
      transform: [
        { translateX: clampOffset(offsetX.get(), width, scale.get()) },
        { translateY: clampOffset(offsetY.get(), height, scale.get()) },
        { scale: scale.get() },
      ],
    }),
    [scale, offsetX, offsetY, width, height],
  );

  function zoomTo(targetScale: number): void {
    scale.set(withTiming(targetScale, ZOOM_ANIMATION));
    setSettledScale(targetScale);
  }

  if (hasFailed) return <UnreadableFileState onRetry={onRetry} />;
  return (
    <ZoomFrame
      scale={settledScale}
      caption={`${Math.round(settledScale * 100)}%`}
      onScaleChange={zoomTo}
    >
      <GestureDetector gesture={gesture}>
        <View style={styles.fill} onLayout={({ nativeEvent }) => setViewport(nativeEvent.layout)}>
          <Animated.View style={[styles.fill, transformStyle]}>
            <Image
              accessible
              role="img"
              aria-label={title}
              source={source}
              resizeMode="contain"
              // Android would otherwise decode at the view's size, which blurs the zoomed text.
              resizeMethod="scale"
              onError={() => setHasFailed(true)}
              style={styles.fill}
            />
          </Animated.View>
        </View>
      </GestureDetector>
    </ZoomFrame>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
