import { formatMobileNumber } from '@dastak/domain/phoneNumber';
import type { Address } from '@dastak/domain/shop/address';
import { cancelOrderContract } from '@dastak/domain/shop/contracts';
import { formatPaise } from '@dastak/domain/shop/money';
import { isAwaitingPayment, isCancellable, type Order } from '@dastak/domain/shop/order';
import { useNavigation } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '@/components/ActionButton';
import { AppIcon } from '@/components/AppIcon';
import { AppText } from '@/components/AppText';
import { Card, Section } from '@/components/Card';
import { ConfirmButton } from '@/components/ConfirmButton';
import { ListRow } from '@/components/ListRow';
import { NumberText } from '@/components/NumberText';
import { PressableArea } from '@/components/PressableArea';
import { ScreenFrame } from '@/components/ScreenFrame';
import { PendingListState } from '@/components/ScreenStates';
import { ScrollContent } from '@/components/ScrollContent';
import { useAction } from '@/hooks/useAction';
import { useDependencies, useIsOffline, useOwnerScope, useShowNotice } from '@/hooks/useAppContext';
import { useLiveList } from '@/hooks/useLiveList';
import type { ScreenProps } from '@/navigation/routes';
import type { OwnerScope, WithId } from '@/services/dependencies';
import { callFunction } from '@/services/firebase/callFunction';
import { getOrderSource } from '@/services/firebase/shopRepository';
import { SPACING } from '@/theme/theme';
import { OrderStatusPanel } from './OrderStatusPanel';
import { OrderSummary } from './OrderSummary';
import { OrderTimeline } from './OrderTimeline';
import { PaymentActions } from './PaymentActions';

function TrackingNumberCard({ trackingNo }: { trackingNo: string }): ReactElement {
  const { t } = useTranslation();
  const { device } = useDependencies();
  const showNotice = useShowNotice();

  function copyTrackingNumber(): void {
    device.copyText(trackingNo);
    showNotice({ tone: 'success', text: t('orders.trackingNumberCopied') });
  }

  return (
    <Card>
      <PressableArea
        aria-label={t('orders.copyTrackingNumber', { trackingNo })}
        onPress={copyTrackingNumber}
        style={styles.tracking}
      >
        <View style={styles.trackingTexts}>
          <AppText variant="bodyMedium" color="onSurfaceVariant">
            {t('orders.trackingNumber')}
          </AppText>
          <NumberText variant="titleLarge">{trackingNo}</NumberText>
        </View>
        <AppIcon name="content-copy" />
      </PressableArea>
    </Card>
  );
}

function AddressRow({
  address: { name, line1, city, pin, phone },
}: {
  address: Address;
}): ReactElement {
  return (
    <ListRow
      hasLongSubtitle
      icon="map-marker-outline"
      title={name}
      subtitle={`${line1}\n${city} ${pin}\n${formatMobileNumber(phone)}`}
    />
  );
}

function CancelOrderButton({ order }: { order: WithId<Order> }): ReactElement {
  const { t } = useTranslation();
  const scope = useOwnerScope();
  const showNotice = useShowNotice();
  const cancellation = useAction(async () => {
    await callFunction(scope, cancelOrderContract, { orderId: order.id });
    showNotice({ tone: 'success', text: t('orders.cancelled') });
  });
  return (
    <ConfirmButton
      label={t('orders.cancel')}
      isBusy={cancellation.isBusy}
      isDisabled={useIsOffline()}
      dialog={{
        title: t('orders.cancelTitle', { amount: formatPaise(order.totalPaise) }),
        body: t('orders.cancelBody'),
        cancelLabel: t('orders.keep'),
        confirmLabel: t('orders.confirmCancel'),
      }}
      onConfirm={cancellation.start}
    />
  );
}

function OrderDetailContent({ order }: { order: WithId<Order> }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  // A new status scrolls back to the top, where the status and any refund are.
  return (
    <ScrollContent key={order.status}>
      <OrderStatusPanel order={order} />
      {isAwaitingPayment(order) && <PaymentActions order={order} />}
      {order.status === 'delivered' && (
        <ActionButton
          icon="qrcode-scan"
          label={t('orders.linkStickers')}
          isDisabled={isOffline}
          onPress={() => navigation.navigate('LinkSticker')}
        />
      )}
      {order.trackingNo !== null && <TrackingNumberCard trackingNo={order.trackingNo} />}
      <Section title={t('orders.progressSection')}>
        <Card>
          <OrderTimeline order={order} />
        </Card>
      </Section>
      <Section title={t('orders.itemsSection')}>
        <OrderSummary items={order.items} totals={order} />
      </Section>
      <Section title={t('orders.deliverySection')}>
        <Card>
          {order.address && <AddressRow address={order.address} />}
          <ListRow icon="wallet-outline" title={t(`orders.methods.${order.method}`)} />
        </Card>
      </Section>
      {isCancellable(order) && <CancelOrderButton order={order} />}
    </ScrollContent>
  );
}

export function OrderDetailScreen({ route }: ScreenProps<'OrderDetail'>): ReactElement {
  const { t } = useTranslation();
  const { orderId } = route.params;
  const orderList = useLiveList(
    useCallback((scope: OwnerScope) => getOrderSource(scope, orderId), [orderId]),
  );
  const [order] = orderList.items;
  // The rules deny reading an order that does not exist, so the list fails and is never empty.
  return (
    <ScreenFrame title={t('orders.detailTitle')} offlineHint={t('orders.offlineHint')}>
      {order ? <OrderDetailContent order={order} /> : <PendingListState list={orderList} />}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  tracking: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, padding: SPACING.md },
  trackingTexts: { flex: 1 },
});
