import { formatMobileNumber } from '@dastak/domain/phoneNumber';
import { formatPaise } from '@dastak/domain/shop/money';
import {
  countStickers,
  formatOrderNumber,
  isAwaitingPayment,
  isShippable,
} from '@dastak/domain/shop/order';
import type { StoredOrder } from '../orders/orders';

const DATE_FORMAT = new Intl.DateTimeFormat('en-IN', {
  day: '2-digit',
  month: 'short',
  year: 'numeric',
  timeZone: 'Asia/Kolkata',
});

function listPendingTasks(order: StoredOrder): string[] {
  return [
    isAwaitingPayment(order) && (order.paymentReportedAt ? 'buyer reports payment' : 'unpaid'),
    isShippable(order) && `to ship, stickers: ${countStickers(order)}`,
    order.refundDuePaise > 0 && `refund due ${formatPaise(order.refundDuePaise)}`,
  ].filter((task) => task !== false);
}

/** Number, date, status, method, total and what the order waits for, in aligned columns. */
export function formatOrderLine(order: StoredOrder): string {
  return [
    formatOrderNumber(order.orderNumber),
    DATE_FORMAT.format(order.createdAt.toDate()).padEnd(12),
    order.status.padEnd(9),
    order.method.padEnd(6),
    formatPaise(order.totalPaise).padStart(10),
    listPendingTasks(order).join('; '),
  ]
    .join('  ')
    .trimEnd();
}

/** What packing and labelling the parcel needs. */
export function formatOrderDetails(order: StoredOrder): string {
  const { address, trackingNo, refundedPaise } = order;
  const addressLines = address
    ? [
        address.name,
        address.line1,
        `${address.city} ${address.pin}`,
        formatMobileNumber(address.phone),
      ]
    : ['erased with the account'];
  return [
    formatOrderLine(order),
    'Items:',
    ...order.items.map(
      ({ qty, name, pricePaise }) => `  ${qty} x ${name.en} at ${formatPaise(pricePaise)}`,
    ),
    `Shipping: ${formatPaise(order.shippingPaise)}`,
    'Address:',
    ...addressLines.map((line) => `  ${line}`),
    ...(trackingNo === null ? [] : [`Tracking number: ${trackingNo}`]),
    ...(refundedPaise === 0 ? [] : [`Refunded: ${formatPaise(refundedPaise)}`]),
  ].join('\n');
}
