import { DARK_PALETTE, LIGHT_PALETTE, type Palette } from '@dastak/domain/palette';
import { DefaultTheme, configureFonts, useTheme, type MD3Theme } from 'react-native-paper';

export const SPACING = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32, xxl: 48 } as const;
export const RADIUS = { control: 12, card: 16, full: 999 } as const;
export const TARGET_SIZE = { control: 60, row: 72, choice: 84 } as const;
export const ICON_SIZE = { chip: 18, row: 24, tile: 32, emptyState: 64 } as const;

/** Limits on the phone's font scale. Text that scrolls is limited by `MAX_FONT_SIZE` only. */
export const MAX_FONT_SCALE = {
  /** The header, the tab bar and text in a box of fixed size. */
  bar: 1.2,
  /** Strips, footers and dialog buttons, which take their height from the scrolling content. */
  pinned: 1.5,
} as const;

/** The font scale enlarges text only to these sizes, above which words break and a typed number is clipped. */
export const MAX_FONT_SIZE = { text: 40, field: 34, number: 28 } as const;

/** Font size, line height and weight. */
const TYPE_SCALE = {
  headlineLarge: [32, 40, '700'],
  headlineMedium: [28, 36, '700'],
  headlineSmall: [24, 32, '700'],
  titleLarge: [20, 28, '700'],
  titleMedium: [18, 28, '700'],
  bodyLarge: [18, 28, '400'],
  bodyMedium: [16, 24, '400'],
  labelLarge: [16, 24, '700'],
  labelSmall: [14, 20, '400'],
} as const;

export type TextVariant = keyof typeof TYPE_SCALE;
export type ColorRole = keyof Palette;
export type AppTheme = MD3Theme & { colors: Palette };

export type Tone = 'primary' | 'success' | 'warning' | 'error' | 'neutral';

/** The text and container colours of each tone. */
export const TONE_ROLES: Record<Tone, { text: ColorRole; container: ColorRole }> = {
  primary: { text: 'primary', container: 'primaryContainer' },
  success: { text: 'success', container: 'successContainer' },
  warning: { text: 'warning', container: 'warningContainer' },
  error: { text: 'error', container: 'errorContainer' },
  neutral: { text: 'onSurfaceVariant', container: 'surfaceVariant' },
};

function createFonts(): MD3Theme['fonts'] {
  const { fontFamily } = DefaultTheme.fonts.bodyLarge;
  const variants = Object.entries(TYPE_SCALE).map(
    ([variant, [fontSize, lineHeight, fontWeight]]) =>
      [
        variant,
        {
          fontFamily,
          fontSize,
          fontWeight,
          letterSpacing: 0,
          lineHeight,
        },
      ] as const,
  );
  return configureFonts({ config: Object.fromEntries(variants) });
}

export function createTheme(isDark: boolean): AppTheme {
  const palette = isDark ? DARK_PALETTE : LIGHT_PALETTE;
  return {
    ...DefaultTheme,
    dark: isDark,
    fonts: createFonts(),
    colors: {
      ...DefaultTheme.colors,
      ...palette,
      surface: isDark ? palette.surfaceVariant : palette.background,
      onBackground: palette.onSurface,
      onPrimaryContainer: palette.primary,
      backdrop: 'rgba(0, 0, 0, 0.6)',
    },
  };
}

export function useAppTheme(): AppTheme {
  return useTheme<AppTheme>();
}
