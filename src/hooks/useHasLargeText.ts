import { useWindowDimensions } from 'react-native';

const LARGE_TEXT_FONT_SCALE = 1.5;

/** Whether text is so large that a component should omit decoration to give it the full width. */
export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale >= LARGE_TEXT_FONT_SCALE;
}
