import { isAwaitingPayment, type Order, type OrderStatus } from '@dastak/domain/shop/order';
import type { IconName } from '@/components/AppIcon';
import type { Tone } from '@/theme/theme';

/** An order's status as its owner sees it: an unpaid online order and a lost or returned parcel have states of their own. */
export type OrderDisplayState =
  OrderStatus | 'awaitingPayment' | 'awaitingConfirmation' | 'notDelivered';

export const ORDER_STATE_STYLES: Record<OrderDisplayState, { icon: IconName; tone: Tone }> = {
  awaitingPayment: { icon: 'currency-inr', tone: 'warning' },
  awaitingConfirmation: { icon: 'timer-sand', tone: 'primary' },
  placed: { icon: 'package-variant', tone: 'primary' },
  paid: { icon: 'package-variant', tone: 'primary' },
  shipped: { icon: 'truck-outline', tone: 'primary' },
  delivered: { icon: 'check-circle', tone: 'success' },
  cancelled: { icon: 'close-circle-outline', tone: 'neutral' },
  notDelivered: { icon: 'truck-remove-outline', tone: 'error' },
};

export function getDisplayState(order: Order): OrderDisplayState {
  if (order.status === 'cancelled' && order.shippedAt !== null) return 'notDelivered';
  if (!isAwaitingPayment(order)) return order.status;
  return order.paymentReportedAt === null ? 'awaitingPayment' : 'awaitingConfirmation';
}
