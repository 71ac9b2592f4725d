import { Children, type ReactElement } from 'react';
import type { TextProps } from 'react-native';
import { Text } from 'react-native-paper';
import { MAX_FONT_SIZE, useAppTheme, type ColorRole, type TextVariant } from '@/theme/theme';
import { useMaxFontScale } from './PinnedArea';

const DEVANAGARI = /[\u0900-\u097f]/;
/** Devanagari marks are clipped below this ratio of line height to font size. */
const MIN_DEVANAGARI_LINE_HEIGHT_RATIO = 1.5;

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorRole;
  isCentered?: boolean;
}

export function AppText({
  variant = 'bodyLarge',
  color = 'onSurface',
  isCentered,
  style,
  children,
  ...props
}: AppTextProps): ReactElement {
  const { colors, fonts } = useAppTheme();
  const { fontSize, lineHeight } = fonts[variant];
  const maxFontScale = useMaxFontScale();
  // The text decides, not the app's language: a label or message can be in either script.
  const hasDevanagari = Children.toArray(children).some(
    (child) => typeof child === 'string' && DEVANAGARI.test(child),
  );
  return (
    <Text
      maxFontSizeMultiplier={Math.min(maxFontScale, MAX_FONT_SIZE.text / fontSize)}
      {...props}
      variant={variant}
      style={[
        { color: colors[color], flexShrink: 1 },
        hasDevanagari && {
          lineHeight: Math.max(lineHeight, fontSize * MIN_DEVANAGARI_LINE_HEIGHT_RATIO),
        },
        isCentered && { textAlign: 'center' },
        style,
      ]}
    >
      {children}
    </Text>
  );
}
