import { formatPaise } from '@dastak/domain/shop/money';
import type { OrderItem } from '@dastak/domain/shop/order';
import type { Totals } from '@dastak/domain/shop/pricing';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { useLanguage } from '@/hooks/useAppContext';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { SPACING } from '@/theme/theme';
import { AmountRow, SubtotalAndShipping } from './AmountRows';
import { ProductPicture } from './ProductPicture';

export const THUMBNAIL_SIZE = 56;

function ItemRow({ item: { picture, name, qty, pricePaise } }: { item: OrderItem }): ReactElement {
  const language = useLanguage();
  const hasLargeText = useHasLargeText();
  return (
    <View style={styles.item}>
      {!hasLargeText && <ProductPicture name={picture} size={THUMBNAIL_SIZE} />}
      <View style={styles.texts}>
        <AppText variant="titleMedium">{name[language]}</AppText>
        <AmountRow
          label={`${qty} × ${formatPaise(pricePaise)}`}
          value={formatPaise(qty * pricePaise)}
        />
      </View>
    </View>
  );
}

export function OrderSummary({
  items,
  totals,
}: {
  items: OrderItem[];
  totals: Totals;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      {items.map((item) => (
        <ItemRow key={item.productId} item={item} />
      ))}
      <View style={styles.totals}>
        <SubtotalAndShipping totals={totals} />
        <AmountRow
          variant="titleLarge"
          label={t('shop.total')}
          value={formatPaise(totals.totalPaise)}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  item: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.md },
  texts: { flex: 1 },
  totals: { padding: SPACING.md, gap: SPACING.sm },
});
