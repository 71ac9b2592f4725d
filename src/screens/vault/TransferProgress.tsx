import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { RADIUS, SPACING, useAppTheme } from '@/theme/theme';

export function TransferProgress({
  label,
  fraction,
}: {
  label: string;
  fraction: number;
}): ReactElement {
  const { colors } = useAppTheme();
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.container}
    >
      <AppText color="onSurfaceVariant" isCentered>
        {label}
      </AppText>
      <View style={[styles.track, { backgroundColor: colors.outlineVariant }]}>
        <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors.primary }]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm, paddingHorizontal: SPACING.xl },
  track: { height: SPACING.sm, borderRadius: RADIUS.full, overflow: 'hidden' },
  bar: { height: '100%', borderRadius: RADIUS.full },
});
