import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { RADIUS, SPACING, TARGET_SIZE, useAppTheme, type ColorRole } from '@/theme/theme';
import { AppIcon, type IconName } from './AppIcon';
import { AppText } from './AppText';
import { PressableArea } from './PressableArea';

interface ButtonColors {
  text: ColorRole;
  fill?: ColorRole;
  border?: ColorRole;
}

const VARIANT_COLORS = {
  filled: { text: 'onPrimary', fill: 'primary' },
  tonal: { text: 'primary', fill: 'primaryContainer' },
  outlined: { text: 'primary', border: 'primary' },
  destructive: { text: 'error', border: 'error' },
  text: { text: 'primary' },
} satisfies Record<string, ButtonColors>;

export interface ActionButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  icon?: IconName;
  isBusy?: boolean;
  isDisabled?: boolean;
  /** Replaces `label` for a screen reader, where several buttons share a label. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

function getColors(variant: keyof typeof VARIANT_COLORS, isDisabled: boolean): ButtonColors {
  if (!isDisabled) return VARIANT_COLORS[variant];
  return variant === 'text'
    ? { text: 'hint' }
    : { text: 'onSurfaceDisabled', fill: 'surfaceDisabled' };
}

export function ActionButton({
  label,
  onPress,
  variant = 'filled',
  icon,
  isBusy = false,
  isDisabled = false,
  accessibilityLabel = label,
  style,
}: ActionButtonProps): ReactElement {
  const { colors } = useAppTheme();
  const hasLargeText = useHasLargeText();
  const { text, fill, border } = getColors(variant, isDisabled);
  return (
    <PressableArea
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      style={[
        styles.button,
        {
          backgroundColor: fill && colors[fill],
          borderColor: border ? colors[border] : 'transparent',
        },
        style,
      ]}
    >
      {isBusy ? (
        <ActivityIndicator color={colors[text]} />
      ) : (
        icon && !hasLargeText && <AppIcon name={icon} color={text} />
      )}
      <AppText variant="titleMedium" color={text} isCentered>
        {label}
      </AppText>
    </PressableArea>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TARGET_SIZE.control,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
    borderWidth: 2,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
});
