import { formatPaise } from '@dastak/domain/shop/money';
import { MAX_QUANTITY } from '@dastak/domain/shop/pricing';
import type { Product } from '@dastak/domain/shop/product';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { ActionButton } from '@/components/ActionButton';
import { AppIcon } from '@/components/AppIcon';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { PressableArea } from '@/components/PressableArea';
import { useLanguage } from '@/hooks/useAppContext';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { RADIUS, SPACING, TARGET_SIZE, useAppTheme } from '@/theme/theme';
import { ProductPicture } from './ProductPicture';

const PICTURE_SIZE = 96;
const CONTROL_WIDTH = 160;
/** Multiplied by the font scale, so that large text wraps below the picture. */
const MIN_TEXT_WIDTH = 130;

interface QuantityProps {
  qty: number;
  onChange: (qty: number) => void;
}

function QuantityStepper({ name, qty, onChange }: QuantityProps & { name: string }): ReactElement {
  const { t } = useTranslation();
  const isAtMaximum = qty >= MAX_QUANTITY;
  return (
    <View style={[styles.stepper, { backgroundColor: useAppTheme().colors.primaryContainer }]}>
      <PressableArea
        aria-label={t('shop.decrease', { name })}
        onPress={() => onChange(qty - 1)}
        style={styles.step}
      >
        <AppIcon name={qty === 1 ? 'trash-can-outline' : 'minus'} />
      </PressableArea>
      <AppText
        aria-label={t('shop.quantity', { name, qty })}
        accessibilityLiveRegion="polite"
        variant="titleLarge"
      >
        {qty}
      </AppText>
      <PressableArea
        aria-label={t('shop.increase', { name })}
        disabled={isAtMaximum}
        onPress={() => onChange(qty + 1)}
        style={styles.step}
      >
        <AppIcon name="plus" color={isAtMaximum ? 'outline' : 'primary'} />
      </PressableArea>
    </View>
  );
}

export function ProductCard({
  product,
  qty,
  onChange,
}: QuantityProps & { product: Product }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { fontScale } = useWindowDimensions();
  const hasLargeText = useHasLargeText();
  const name = product.name[language];
  return (
    <Card>
      <View style={styles.content}>
        <View style={styles.summary}>
          <ProductPicture name={product.picture} size={PICTURE_SIZE} />
          <View style={[styles.texts, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
            <AppText role="heading" variant="titleLarge">
              {name}
            </AppText>
            <AppText variant="bodyMedium" color="onSurfaceVariant">
              {product.description[language]}
            </AppText>
          </View>
        </View>
        <View style={styles.purchase}>
          <AppText variant="headlineSmall">{formatPaise(product.pricePaise)}</AppText>
          <View style={[styles.control, hasLargeText && styles.wideControl]}>
            {qty > 0 ? (
              <QuantityStepper name={name} qty={qty} onChange={onChange} />
            ) : (
              <ActionButton
                variant="outlined"
                icon="cart-plus"
                label={t('common.add')}
                accessibilityLabel={t('shop.addProduct', { name })}
                onPress={() => onChange(1)}
              />
            )}
          </View>
        </View>
        {qty >= MAX_QUANTITY && (
          <AppText variant="bodyMedium" color="hint" style={styles.limit}>
            {t('shop.maxQuantity', { maxQuantity: MAX_QUANTITY })}
          </AppText>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { padding: SPACING.md, gap: 12 },
  summary: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', gap: SPACING.md },
  texts: { flexGrow: 1, flexShrink: 1, gap: 2 },
  purchase: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    rowGap: SPACING.sm,
  },
  control: { minWidth: CONTROL_WIDTH },
  wideControl: { flexGrow: 1 },
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    borderRadius: RADIUS.control,
  },
  step: {
    width: TARGET_SIZE.control,
    height: TARGET_SIZE.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
  limit: { textAlign: 'right' },
});
