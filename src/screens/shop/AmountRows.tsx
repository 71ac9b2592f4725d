import { formatPaise } from '@dastak/domain/shop/money';
import type { Totals } from '@dastak/domain/shop/pricing';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { SPACING, type TextVariant } from '@/theme/theme';

interface AmountRowProps {
  label: string;
  value: string;
  variant?: TextVariant;
}

export function AmountRow({ label, value, variant = 'bodyMedium' }: AmountRowProps): ReactElement {
  return (
    <View accessible style={styles.row}>
      <AppText variant={variant}>{label}</AppText>
      <AppText variant={variant}>{value}</AppText>
    </View>
  );
}

export function SubtotalAndShipping({ totals }: { totals: Totals }): ReactElement {
  const { t } = useTranslation();
  const { subtotalPaise, shippingPaise } = totals;
  return (
    <View>
      <AmountRow label={t('shop.subtotal')} value={formatPaise(subtotalPaise)} />
      <AmountRow
        label={t('shop.shipping')}
        value={shippingPaise === 0 ? t('shop.free') : formatPaise(shippingPaise)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
});
