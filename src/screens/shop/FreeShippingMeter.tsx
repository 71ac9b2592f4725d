import { formatPaise } from '@dastak/domain/shop/money';
import { FREE_SHIPPING_SUBTOTAL_PAISE } from '@dastak/domain/shop/pricing';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppIcon } from '@/components/AppIcon';
import { AppText } from '@/components/AppText';
import { RADIUS, SPACING, TONE_ROLES, useAppTheme } from '@/theme/theme';

interface FreeShippingMeterProps {
  subtotalPaise: number;
  /** Spans the screen's width and has an icon. Otherwise it has rounded corners. */
  isStrip?: boolean;
}

/** Its lower edge fills as the subtotal nears free shipping. */
export function FreeShippingMeter({
  subtotalPaise,
  isStrip,
}: FreeShippingMeterProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const gapPaise = FREE_SHIPPING_SUBTOTAL_PAISE - subtotalPaise;
  const isFree = gapPaise <= 0;
  const roles = TONE_ROLES[isFree ? 'success' : 'primary'];
  const percent = Math.min(100, (100 * subtotalPaise) / FREE_SHIPPING_SUBTOTAL_PAISE);
  const gapText = t(subtotalPaise === 0 ? 'shop.freeShippingOffer' : 'shop.freeShippingGap', {
    amount: formatPaise(gapPaise),
  });
  return (
    <View style={[!isStrip && styles.rounded, { backgroundColor: colors[roles.container] }]}>
      <View style={styles.message}>
        {isStrip && (
          <AppIcon name={isFree ? 'truck-check-outline' : 'truck-outline'} color={roles.text} />
        )}
        <AppText accessibilityLiveRegion="polite" variant="labelLarge" color={roles.text}>
          {isFree ? t('shop.freeShippingReached') : gapText}
        </AppText>
      </View>
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors[roles.text] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  rounded: { borderRadius: RADIUS.control, overflow: 'hidden' },
  message: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingTop: 12,
    paddingBottom: SPACING.sm,
  },
  bar: { height: SPACING.xs },
});
