import { Dimensions } from 'react-native';

/** Sets the phone's text size, in a 360-wide window. */
export function setFontScale(fontScale: number) {
  const window = { width: 360, height: 740, scale: 2, fontScale };
  Dimensions.set({ window, screen: window });
}
