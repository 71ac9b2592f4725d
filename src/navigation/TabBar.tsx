import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppIcon, type IconName } from '@/components/AppIcon';
import { AppText } from '@/components/AppText';
import { PressableArea } from '@/components/PressableArea';
import { useUnreadAlertCount } from '@/hooks/useUnreadAlertCount';
import { MAX_FONT_SCALE, RADIUS, SPACING, TARGET_SIZE, useAppTheme } from '@/theme/theme';
import type { TabRoutes } from './routes';

const MAX_BADGE_COUNT = 9;

const TAB_ICONS: Record<keyof TabRoutes, IconName> = {
  Tags: 'qrcode',
  Alerts: 'bell-outline',
  Calls: 'phone-outline',
  Vault: 'folder-lock-outline',
  More: 'menu',
};

interface TabButtonProps {
  routeName: keyof TabRoutes;
  isSelected: boolean;
  badgeCount: number;
  onPress: () => void;
}

function TabButton({ routeName, isSelected, badgeCount, onPress }: TabButtonProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const name = t(`common.tabs.${routeName}`);
  const color = isSelected ? 'primary' : 'onSurfaceVariant';
  const badgeText = badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : String(badgeCount);
  return (
    <PressableArea
      role="tab"
      aria-label={badgeCount > 0 ? t('common.unreadTab', { name, unreadCount: badgeText }) : name}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.tab}
    >
      <View style={[styles.indicator, isSelected && { backgroundColor: colors.primaryContainer }]}>
        <AppIcon name={TAB_ICONS[routeName]} color={color} />
        {badgeCount > 0 && (
          <View style={[styles.badge, { backgroundColor: colors.error }]}>
            <AppText
              variant="labelSmall"
              color="onPrimary"
              allowFontScaling={false}
              style={styles.bold}
            >
              {badgeText}
            </AppText>
          </View>
        )}
      </View>
      <AppText
        variant="labelSmall"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_FONT_SCALE.bar}
        style={isSelected && styles.bold}
      >
        {name}
      </AppText>
    </PressableArea>
  );
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { colors } = useAppTheme();
  const unreadCount = useUnreadAlertCount(MAX_BADGE_COUNT + 1);
  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        {
          paddingBottom: insets.bottom,
          backgroundColor: colors.background,
          borderColor: colors.outlineVariant,
        },
      ]}
    >
      {state.routes.map(({ key, name }, index) => (
        <TabButton
          key={key}
          routeName={name as keyof TabRoutes}
          isSelected={index === state.index}
          badgeCount={name === 'Alerts' ? unreadCount : 0}
          onPress={() => navigation.navigate(name)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1 },
  tab: {
    flex: 1,
    minHeight: TARGET_SIZE.row,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
  indicator: {
    width: 56,
    height: 32,
    borderRadius: RADIUS.card,
    alignItems: 'center',
    justifyContent: 'center',
  },
  badge: {
    position: 'absolute',
    top: -SPACING.xs,
    left: 30,
    minWidth: 20,
    paddingHorizontal: 5,
    borderRadius: RADIUS.full,
    alignItems: 'center',
  },
  bold: { fontWeight: '700' },
});
