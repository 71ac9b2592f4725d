import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppIcon, type IconName } from '@/components/AppIcon';
import { AppText } from '@/components/AppText';
import { PinnedArea } from '@/components/PinnedArea';
import { PressableArea } from '@/components/PressableArea';
import { ICON_SIZE, RADIUS, SPACING, TARGET_SIZE, useAppTheme } from '@/theme/theme';

export const MIN_SCALE = 1;
export const MAX_SCALE = 5;

interface ZoomButtonProps {
  label: string;
  icon: IconName;
  isDisabled: boolean;
  onPress: () => void;
}

function ZoomButton({ label, icon, isDisabled, onPress }: ZoomButtonProps): ReactElement {
  const { colors } = useAppTheme();
  const backgroundColor = isDisabled ? colors.surfaceVariant : colors.primaryContainer;
  return (
    <PressableArea
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, { backgroundColor }]}
    >
      <AppIcon name={icon} color={isDisabled ? 'outline' : 'primary'} size={ICON_SIZE.tile} />
    </PressableArea>
  );
}

interface ZoomFrameProps extends PropsWithChildren {
  scale: number;
  caption: string;
  onScaleChange: (scale: number) => void;
}

/** A document's backdrop, above the buttons that are the alternative to pinching. */
export function ZoomFrame({
  scale,
  caption,
  onScaleChange,
  children,
}: ZoomFrameProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  return (
    <>
      <View style={[styles.viewport, { backgroundColor: colors.outlineVariant }]}>{children}</View>
      <PinnedArea style={[styles.toolbar, { borderColor: colors.outlineVariant }]}>
        <ZoomButton
          label={t('vault.zoomOut')}
          icon="magnify-minus-outline"
          isDisabled={scale <= MIN_SCALE}
          onPress={() => onScaleChange(Math.max(MIN_SCALE, scale - 1))}
        />
        <AppText color="onSurfaceVariant" isCentered>
          {caption}
        </AppText>
        <ZoomButton
          label={t('vault.zoomIn')}
          icon="magnify-plus-outline"
          isDisabled={scale >= MAX_SCALE}
          onPress={() => onScaleChange(Math.min(MAX_SCALE, scale + 1))}
        />
      </PinnedArea>
    </>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  toolbar: {
    borderTopWidth: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  button: {
    width: TARGET_SIZE.control,
    height: TARGET_SIZE.control,
    borderRadius: RADIUS.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
