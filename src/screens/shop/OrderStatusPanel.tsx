import { formatPaise } from '@dastak/domain/shop/money';
import { formatOrderNumber, type Order } from '@dastak/domain/shop/order';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppIcon } from '@/components/AppIcon';
import { AppText } from '@/components/AppText';
import { Panel } from '@/components/Card';
import { InlineNotice } from '@/components/InlineNotice';
import { ICON_SIZE, SPACING, TONE_ROLES } from '@/theme/theme';
import { getDisplayState, ORDER_STATE_STYLES } from './orderStates';

/** Where the order stands, what happens next, and any refund. */
export function OrderStatusPanel({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const state = getDisplayState(order);
  const { icon, tone } = ORDER_STATE_STYLES[state];
  const color = TONE_ROLES[tone].text;
  const amount = formatPaise(order.totalPaise);
  return (
    <>
      <Panel tone={tone}>
        <View style={styles.title}>
          <AppIcon name={icon} color={color} size={ICON_SIZE.tile} />
          <AppText role="heading" aria-live="polite" variant="titleLarge" color={color}>
            {t(`orders.states.${state}`)}
          </AppText>
        </View>
        <AppText>{t(`orders.stateBodies.${state}`, { amount })}</AppText>
        {state === 'shipped' && order.method === 'cod' && (
          <AppText>{t('orders.cashReminder', { amount })}</AppText>
        )}
        <AppText selectable variant="bodyMedium" color="onSurfaceVariant">
          {t('orders.number', { orderNumber: formatOrderNumber(order.orderNumber) })}
        </AppText>
      </Panel>
      {order.refundDuePaise > 0 && (
        <InlineNotice
          tone="warning"
          icon="cash-refund"
          title={t('orders.refundDue', { amount: formatPaise(order.refundDuePaise) })}
          text={t('orders.refundDueBody')}
        />
      )}
      {order.refundedPaise > 0 && (
        <InlineNotice
          tone="success"
          text={t('orders.refunded', { amount: formatPaise(order.refundedPaise) })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  title: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
