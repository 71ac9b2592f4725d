import { createContext, useContext, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { MAX_FONT_SCALE } from '@/theme/theme';

const MaxFontScaleContext = createContext(Infinity);

/** The limit that an enclosing `PinnedArea` sets, or Infinity outside one. */
export function useMaxFontScale(): number {
  return useContext(MaxFontScaleContext);
}

/** A view that never scrolls away. Its text grows less, which leaves room for the content. */
export function PinnedArea(props: ViewProps): ReactElement {
  return (
    <MaxFontScaleContext value={MAX_FONT_SCALE.pinned}>
      <View {...props} />
    </MaxFontScaleContext>
  );
}
