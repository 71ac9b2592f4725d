import type { ReactElement } from 'react';
import { MAX_FONT_SIZE, useAppTheme } from '@/theme/theme';
import { AppText, type AppTextProps } from './AppText';

/** A number or date on its own. It grows only while it fits a line of a 320-wide screen. */
export function NumberText({ variant = 'bodyLarge', ...props }: AppTextProps): ReactElement {
  const { fontSize } = useAppTheme().fonts[variant];
  return (
    <AppText {...props} variant={variant} maxFontSizeMultiplier={MAX_FONT_SIZE.number / fontSize} />
  );
}
