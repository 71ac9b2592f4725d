import { formatPaise } from '@dastak/domain/shop/money';
import { computeTotals } from '@dastak/domain/shop/pricing';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '@/components/ActionButton';
import { InlineNotice } from '@/components/InlineNotice';
import { PagedList } from '@/components/PagedList';
import { ScreenFrame } from '@/components/ScreenFrame';
import { EmptyState, LoadingState } from '@/components/ScreenStates';
import { useIsOffline } from '@/hooks/useAppContext';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import type { ScreenProps } from '@/navigation/routes';
import { SubtotalAndShipping } from './AmountRows';
import { FreeShippingMeter } from './FreeShippingMeter';
import { ProductCard } from './ProductCard';
import { useCart, type PricedCart } from './useCart';
import { useProducts } from './useProducts';

function CartFooter({ cart: { items, idempotencyKey } }: { cart: PricedCart }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const totals = computeTotals(items);
  return (
    <>
      <SubtotalAndShipping totals={totals} />
      <ActionButton
        label={t('shop.goToCheckout', { amount: formatPaise(totals.totalPaise) })}
        isDisabled={useIsOffline()}
        onPress={() => navigation.navigate('Checkout', { items, idempotencyKey })}
      />
    </>
  );
}

export function ShopScreen({ navigation }: ScreenProps<'Shop'>): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const products = useProducts();
  const cart = useCart(products.items);
  const { subtotalPaise } = computeTotals(cart?.items ?? []);
  const hasMeter = cart && products.items.length > 0 && !isOffline;
  // With large text, a pinned meter and the footer would leave little room for the products.
  const isMeterPinned = !useHasLargeText();
  const hasListMeter = hasMeter && !isMeterPinned;

  const emptyState = (
    <EmptyState icon="store-outline" title={t('shop.emptyTitle')} body={t('shop.emptyBody')}>
      <ActionButton
        icon="printer-outline"
        label={t('tags.createETag')}
        isDisabled={isOffline}
        onPress={() => navigation.navigate('CreateTag')}
      />
    </EmptyState>
  );

  return (
    <ScreenFrame
      title={t('shop.title')}
      offlineHint={t('shop.offlineHint')}
      action={{
        label: t('orders.title'),
        icon: 'package-variant-closed',
        onPress: () => navigation.navigate('Orders', undefined, { pop: true }),
      }}
      footer={cart && cart.items.length > 0 && <CartFooter cart={cart} />}
    >
      {hasMeter && isMeterPinned && <FreeShippingMeter isStrip subtotalPaise={subtotalPaise} />}
      {cart ? (
        <PagedList
          list={products}
          layout="cards"
          emptyState={emptyState}
          header={
            hasListMeter || cart.hasUnavailableItems ? (
              <View style={styles.header}>
                {hasListMeter && <FreeShippingMeter subtotalPaise={subtotalPaise} />}
                {cart.hasUnavailableItems && (
                  <InlineNotice tone="warning" text={t('shop.unavailableItems')} />
                )}
              </View>
            ) : undefined
          }
          renderItem={(product) => (
            <ProductCard
              product={product}
              qty={cart.quantities[product.id] ?? 0}
              onChange={(qty) => cart.setQuantity(product.id, qty)}
            />
          )}
        />
      ) : (
        <LoadingState />
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ header: { gap: 12 } });
