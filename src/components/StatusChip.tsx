import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ICON_SIZE, RADIUS, SPACING, TONE_ROLES, useAppTheme, type Tone } from '@/theme/theme';
import { AppIcon, type IconName } from './AppIcon';
import { AppText } from './AppText';

export function StatusChip({
  label,
  icon,
  tone,
}: {
  label: string;
  icon: IconName;
  tone: Tone;
}): ReactElement {
  const { text, container } = TONE_ROLES[tone];
  return (
    <View style={[styles.chip, { backgroundColor: useAppTheme().colors[container] }]}>
      <AppIcon name={icon} color={text} size={ICON_SIZE.chip} />
      <AppText variant="bodyMedium" color={text} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: 2,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.card,
  },
  label: { fontWeight: '500' },
});
