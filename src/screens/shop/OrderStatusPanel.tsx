import { formatPaise } from '@dastak/domain/shop/money';
import { formatOrderNumber, type Order } from '@dastak/domain/shop/order';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Panel, PanelHeading } from '@/components/Card';
import { InlineNotice } from '@/components/InlineNotice';
import { NumberText } from '@/components/NumberText';
import { SPACING } from '@/theme/theme';
import { getDisplayState, ORDER_STATE_STYLES } from './orderStates';

/** Where the order stands, what happens next, and any refund. */
export function OrderStatusPanel({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const state = getDisplayState(order);
  const { icon, tone } = ORDER_STATE_STYLES[state];
  const amount = formatPaise(order.totalPaise);
  const body = t(`orders.stateBodies.${state}`, { amount });
  const hasCashDue = state === 'shipped' && order.method === 'cod';
  return (
    <>
      <Panel tone={tone}>
        <PanelHeading title={t(`orders.states.${state}`)} icon={icon} tone={tone} />
        <AppText>{hasCashDue ? `${body} ${t('orders.cashReminder', { amount })}` : body}</AppText>
        <View style={styles.number}>
          <AppText variant="bodyMedium" color="onSurfaceVariant">
            {t('orders.number')}
          </AppText>
          <NumberText selectable variant="bodyMedium" color="onSurfaceVariant">
            {formatOrderNumber(order.orderNumber)}
          </NumberText>
        </View>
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
          title={t('orders.refunded', { amount: formatPaise(order.refundedPaise) })}
          text={t('orders.refundedBody')}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  number: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACING.sm },
});
