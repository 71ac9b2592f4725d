import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING, TARGET_SIZE, TONE_ROLES, useAppTheme, type Tone } from '@/theme/theme';
import { AppIcon, type IconName } from './AppIcon';
import { AppText } from './AppText';
import { PressableArea } from './PressableArea';

const TONE_ICONS: Record<Tone, IconName> = {
  primary: 'information-outline',
  neutral: 'information-outline',
  success: 'check-circle',
  warning: 'alert-outline',
  error: 'alert-circle-outline',
};

interface InlineNoticeProps {
  tone: Tone;
  text: string;
  title?: string;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
  /** Spans the screen's width, without rounded corners. */
  isStrip?: boolean;
}

export function InlineNotice({
  tone,
  text,
  title,
  icon = TONE_ICONS[tone],
  action,
  isStrip,
}: InlineNoticeProps): ReactElement {
  const roles = TONE_ROLES[tone];
  return (
    <View
      role="alert"
      aria-live="polite"
      style={[
        styles.notice,
        !isStrip && styles.rounded,
        { backgroundColor: useAppTheme().colors[roles.container] },
      ]}
    >
      <View style={styles.message}>
        <AppIcon name={icon} color={roles.text} />
        <View style={styles.texts}>
          {title !== undefined && (
            <AppText variant="labelLarge" color={roles.text}>
              {title}
            </AppText>
          )}
          <AppText variant="bodyMedium" color={roles.text}>
            {text}
          </AppText>
        </View>
      </View>
      {action && (
        <PressableArea onPress={action.onPress} style={styles.action}>
          <AppText variant="labelLarge" color={roles.text} style={styles.actionLabel}>
            {action.label}
          </AppText>
        </PressableArea>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignItems: 'center',
    paddingHorizontal: SPACING.md,
  },
  rounded: { borderRadius: RADIUS.control },
  message: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 200,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 12,
  },
  texts: { flex: 1 },
  action: {
    minHeight: TARGET_SIZE.control,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingLeft: SPACING.md,
  },
  actionLabel: { textDecorationLine: 'underline' },
});
