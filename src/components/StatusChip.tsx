import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING, TONE_ROLES, useAppTheme, type Tone } from '@/theme/theme';
import { InlineIcon, type IconName } from './AppIcon';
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
      <InlineIcon name={icon} color={text} />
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
    gap: 6,
    paddingVertical: 2,
    paddingLeft: SPACING.sm,
    paddingRight: 10,
    borderRadius: RADIUS.card,
  },
  label: { fontWeight: '500' },
});
