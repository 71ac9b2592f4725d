import { formatPaise } from '@dastak/domain/shop/money';
import { isAwaitingPayment } from '@dastak/domain/shop/order';
import type { Timestamp } from 'firebase-admin/firestore';
import { getCollection } from '../platform/firestore';
import {
  getCurrentTimestamp,
  updateOrder,
  type OrderChanges,
  type OrderContext,
  type StoredOrder,
} from './orders';

/** `payments/{transactionReference}`: one bank transfer to or from the shop. */
export interface PaymentRecord {
  kind: 'payment' | 'refund';
  orderId: string;
  amountPaise: number;
  recordedAt: Timestamp;
}

export interface Transfer {
  orderId: string;
  transactionReference: string;
  amountPaise: number;
}

/** Records a transfer and its effect on the order, once. Repeating the same transfer changes nothing. */
function recordTransfer(
  context: OrderContext,
  kind: PaymentRecord['kind'],
  { orderId, transactionReference, amountPaise }: Transfer,
  getChanges: (order: StoredOrder) => OrderChanges,
): Promise<StoredOrder> {
  const reference = getCollection<PaymentRecord>(context, 'payments').doc(transactionReference);
  return updateOrder(context, orderId, async (order, transaction) => {
    const record = (await transaction.get(reference)).data();
    if (!record) {
      const recordedAt = getCurrentTimestamp(context);
      transaction.create(reference, { kind, orderId, amountPaise, recordedAt });
      return getChanges(order);
    }
    if (record.kind === kind && record.orderId === orderId && record.amountPaise === amountPaise)
      return {};
    throw new Error(
      `reference=${transactionReference} is already recorded as a ${record.kind} of ${formatPaise(record.amountPaise)} for orderId=${record.orderId}`,
    );
  });
}

/**
 * The first payment of the exact total marks the order paid; every other one becomes a refund due.
 * A different amount is usually a typing error, so it needs `allowsDifferentAmount`.
 */
export function confirmPayment(
  context: OrderContext,
  transfer: Transfer,
  { allowsDifferentAmount = false } = {},
): Promise<StoredOrder> {
  const { amountPaise } = transfer;
  return recordTransfer(context, 'payment', transfer, (order) => {
    if (order.method === 'cod')
      throw new Error(`order=${order.orderNumber} has method=cod and takes no online payment`);
    const isExactAmount = amountPaise === order.totalPaise;
    if (!isExactAmount && !allowsDifferentAmount) {
      throw new Error(
        `amount=${formatPaise(amountPaise)} differs from total=${formatPaise(order.totalPaise)} of order=${order.orderNumber}`,
      );
    }
    return isExactAmount && isAwaitingPayment(order)
      ? { status: 'paid', paidAt: getCurrentTimestamp(context) }
      : { refundDuePaise: order.refundDuePaise + amountPaise };
  });
}

/** Records money that the operator has returned: all of the refund due, or a part. */
export function recordRefund(context: OrderContext, transfer: Transfer): Promise<StoredOrder> {
  const { amountPaise } = transfer;
  return recordTransfer(context, 'refund', transfer, (order) => {
    if (amountPaise > order.refundDuePaise) {
      throw new Error(
        `amount=${formatPaise(amountPaise)} exceeds refundDue=${formatPaise(order.refundDuePaise)} of order=${order.orderNumber}`,
      );
    }
    return {
      refundDuePaise: order.refundDuePaise - amountPaise,
      refundedPaise: order.refundedPaise + amountPaise,
    };
  });
}
