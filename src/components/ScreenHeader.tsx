import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  ICON_SIZE,
  MAX_FONT_SCALE,
  RADIUS,
  SPACING,
  TARGET_SIZE,
  useAppTheme,
} from '@/theme/theme';
import { AppIcon, type IconName } from './AppIcon';
import { AppText } from './AppText';
import { PressableArea } from './PressableArea';

/** A longer title, such as a tag's label, takes two lines and so a smaller font. */
const MAX_SHORT_TITLE_LENGTH = 22;

interface HeaderButtonProps {
  label: string;
  icon?: IconName;
  onPress: () => void;
  isLabelHidden?: boolean;
  isDisabled?: boolean;
}

export function HeaderButton({
  label,
  icon,
  onPress,
  isLabelHidden,
  isDisabled,
}: HeaderButtonProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <PressableArea
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      hitSlop={SPACING.xs}
      style={[
        styles.action,
        { backgroundColor: colors.headerControl },
        isDisabled && styles.disabled,
      ]}
    >
      {icon && <AppIcon name={icon} color="onHeader" />}
      {!isLabelHidden && (
        <AppText variant="titleMedium" color="onHeader" maxFontSizeMultiplier={MAX_FONT_SCALE.bar}>
          {label}
        </AppText>
      )}
    </PressableArea>
  );
}

export interface ScreenHeaderProps {
  title: string;
  /** A tab's icon. A header without one has a back arrow. */
  tabIcon?: IconName;
  action?: HeaderButtonProps;
}

export function ScreenHeader({ title, tabIcon, action }: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  return (
    <View style={{ backgroundColor: colors.header, paddingTop: top }}>
      <View style={styles.bar}>
        {tabIcon ? (
          <View style={styles.leading}>
            <AppIcon name={tabIcon} color="onHeader" size={ICON_SIZE.tile} />
          </View>
        ) : (
          <PressableArea
            aria-label={t('common.back')}
            onPress={() => navigation.goBack()}
            style={styles.leading}
          >
            <AppIcon name="arrow-left" color="onHeader" size={ICON_SIZE.tile} />
          </PressableArea>
        )}
        <AppText
          role="heading"
          variant={title.length > MAX_SHORT_TITLE_LENGTH ? 'titleLarge' : 'headlineSmall'}
          color="onHeader"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_FONT_SCALE.bar}
          style={styles.title}
        >
          {title}
        </AppText>
        {action && <HeaderButton {...action} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: TARGET_SIZE.row,
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: SPACING.md,
    paddingVertical: 6,
  },
  leading: {
    width: TARGET_SIZE.control,
    height: TARGET_SIZE.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
  title: { flex: 1, marginRight: SPACING.sm },
  action: {
    minHeight: 52,
    minWidth: 52,
    paddingHorizontal: 14,
    borderRadius: RADIUS.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  disabled: { opacity: 0.5 },
});
