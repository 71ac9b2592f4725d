import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import {
  ICON_SIZE,
  RADIUS,
  SPACING,
  TARGET_SIZE,
  TONE_ROLES,
  useAppTheme,
  type Tone,
} from '@/theme/theme';
import { AppIcon, type IconName } from './AppIcon';
import { AppText } from './AppText';
import { PressableArea } from './PressableArea';

const ICON_GAP = 12;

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
  const hasLargeText = useHasLargeText();
  // Only an untitled strip leaves room for its action beside the text.
  const isStacked = !isStrip || title !== undefined;
  return (
    <View
      role="alert"
      aria-live="polite"
      style={[
        styles.notice,
        !isStacked && styles.line,
        !isStrip && styles.rounded,
        { backgroundColor: useAppTheme().colors[roles.container] },
      ]}
    >
      <View style={[styles.message, !isStacked && styles.inlineMessage]}>
        {!hasLargeText && <AppIcon name={icon} color={roles.text} />}
        <View style={styles.fill}>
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
        <PressableArea
          onPress={action.onPress}
          style={[
            styles.action,
            isStacked && (hasLargeText ? styles.largeStackedAction : styles.stackedAction),
          ]}
        >
          <AppText variant="labelLarge" color={roles.text} style={styles.actionLabel}>
            {action.label}
          </AppText>
        </PressableArea>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: SPACING.md },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  rounded: { borderRadius: RADIUS.control },
  message: { flexDirection: 'row', gap: ICON_GAP, paddingVertical: 12 },
  inlineMessage: { flex: 1, alignItems: 'center' },
  fill: { flex: 1 },
  action: { minWidth: SPACING.xxl, minHeight: TARGET_SIZE.control, justifyContent: 'center' },
  // The target overlaps the message's padding, which keeps its label close to the text.
  stackedAction: { marginTop: -20, paddingLeft: ICON_SIZE.row + ICON_GAP },
  largeStackedAction: { marginTop: -SPACING.sm, paddingBottom: SPACING.md },
  actionLabel: { textDecorationLine: 'underline' },
});
