import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { AppText } from '@/components/AppText';
import { RADIUS, SPACING, useAppTheme } from '@/theme/theme';

const FRAME_SIZE = 200;
const FRAME_PATH =
  'M3 44V19A16 16 0 0 1 19 3H44M156 3H181A16 16 0 0 1 197 19V44M197 156V181A16 16 0 0 1 181 197H156M44 197H19A16 16 0 0 1 3 181V156';

/** The camera (`children`) under four corner marks, or dimmed under a spinner and `busyText`. */
export function Viewfinder({
  busyText,
  children,
}: PropsWithChildren<{ busyText?: string }>): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  return (
    <View
      accessible
      role="img"
      aria-label={busyText ?? t('stickers.viewfinder')}
      aria-live="polite"
      style={[styles.viewfinder, { backgroundColor: colors.onBrand }]}
    >
      {children}
      {busyText === undefined ? (
        <Svg width={FRAME_SIZE} height={FRAME_SIZE} pointerEvents="none">
          <Path
            d={FRAME_PATH}
            fill="none"
            stroke={colors.brand}
            strokeWidth={6}
            strokeLinecap="round"
          />
        </Svg>
      ) : (
        <View style={[StyleSheet.absoluteFill, styles.busy, { backgroundColor: colors.backdrop }]}>
          <ActivityIndicator size="large" color={colors.brand} />
          <AppText color="onHeader" isCentered>
            {busyText}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    flexGrow: 1,
    minHeight: FRAME_SIZE + 2 * SPACING.md,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.card,
    overflow: 'hidden',
  },
  busy: { alignItems: 'center', justifyContent: 'center', gap: SPACING.md, padding: SPACING.md },
});
