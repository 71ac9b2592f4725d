import { formatPaise } from '@dastak/domain/shop/money';
import { FREE_SHIPPING_SUBTOTAL_PAISE } from '@dastak/domain/shop/pricing';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppIcon } from '@/components/AppIcon';
import { AppText } from '@/components/AppText';
import { MAX_BAR_FONT_SCALE } from '@/components/ScreenHeader';
import { SPACING, TONE_ROLES, useAppTheme } from '@/theme/theme';

/** A strip below the header whose lower edge fills as the subtotal nears free shipping. */
export function FreeShippingMeter({ subtotalPaise }: { subtotalPaise: number }): ReactElement {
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
    <View style={{ backgroundColor: colors[roles.container] }}>
      <View style={styles.message}>
        <AppIcon name={isFree ? 'truck-check-outline' : 'truck-outline'} color={roles.text} />
        <AppText
          aria-live="polite"
          variant="labelLarge"
          color={roles.text}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        >
          {isFree ? t('shop.freeShippingReached') : gapText}
        </AppText>
      </View>
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors[roles.text] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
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
