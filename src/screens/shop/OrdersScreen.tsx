import { formatPaise } from '@dastak/domain/shop/money';
import type { Order } from '@dastak/domain/shop/order';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '@/components/ActionButton';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { PagedList } from '@/components/PagedList';
import { PressableArea } from '@/components/PressableArea';
import { ScreenFrame } from '@/components/ScreenFrame';
import { EmptyState } from '@/components/ScreenStates';
import { StatusChip } from '@/components/StatusChip';
import { useLanguage } from '@/hooks/useAppContext';
import { useDateFormats } from '@/hooks/useDateFormats';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { useLiveList } from '@/hooks/useLiveList';
import type { ScreenProps } from '@/navigation/routes';
import type { WithId } from '@/services/dependencies';
import { getOrderListSource } from '@/services/firebase/shopRepository';
import { SPACING } from '@/theme/theme';
import { getDisplayState, ORDER_STATE_STYLES } from './orderStates';
import { THUMBNAIL_SIZE } from './OrderSummary';
import { ProductPicture } from './ProductPicture';

function OrderCard({ order }: { order: WithId<Order> }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const language = useLanguage();
  const { formatDay } = useDateFormats();
  const hasLargeText = useHasLargeText();
  const state = getDisplayState(order);
  const [firstItem, ...otherItems] = order.items;
  const name = firstItem?.name[language];
  return (
    <Card>
      <PressableArea
        onPress={() => navigation.navigate('OrderDetail', { orderId: order.id })}
        style={styles.card}
      >
        {firstItem && !hasLargeText && (
          <ProductPicture name={firstItem.picture} size={THUMBNAIL_SIZE} />
        )}
        <View style={styles.texts}>
          <AppText variant="titleLarge">
            {otherItems.length === 0
              ? name
              : t('orders.moreItems', { name, otherCount: otherItems.length })}
          </AppText>
          <AppText variant="bodyMedium" color="onSurfaceVariant">
            {`${formatPaise(order.totalPaise)} · ${formatDay(order.createdAt)}`}
          </AppText>
          <View style={styles.chips}>
            <StatusChip label={t(`orders.states.${state}`)} {...ORDER_STATE_STYLES[state]} />
            {order.refundDuePaise > 0 && (
              <StatusChip
                tone="warning"
                icon="cash-refund"
                label={t('orders.refundDue', { amount: formatPaise(order.refundDuePaise) })}
              />
            )}
          </View>
          {order.trackingNo !== null && (
            <AppText variant="bodyMedium" color="onSurfaceVariant">
              {t('orders.tracking', { trackingNo: order.trackingNo })}
            </AppText>
          )}
        </View>
      </PressableArea>
    </Card>
  );
}

export function OrdersScreen({ navigation }: ScreenProps<'Orders'>): ReactElement {
  const { t } = useTranslation();
  const orders = useLiveList(getOrderListSource);
  return (
    <ScreenFrame title={t('orders.title')} offlineHint={t('orders.offlineHint')}>
      <PagedList
        list={orders}
        layout="cards"
        renderItem={(order) => <OrderCard order={order} />}
        emptyState={
          <EmptyState
            icon="package-variant-closed"
            title={t('orders.emptyTitle')}
            body={t('orders.emptyBody')}
          >
            <ActionButton
              icon="shopping-outline"
              label={t('orders.goToShop')}
              onPress={() => navigation.navigate('Shop', undefined, { pop: true })}
            />
          </EmptyState>
        }
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.md, padding: SPACING.md },
  texts: { flex: 1, gap: 2 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs, marginVertical: SPACING.xs },
});
