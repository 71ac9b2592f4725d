import type { Address } from './address';
import type { Product } from './product';

export const ORDER_STATUSES = ['placed', 'paid', 'shipped', 'delivered', 'cancelled'] as const;
export const PAYMENT_METHODS = ['online', 'cod'] as const;
export type OrderStatus = (typeof ORDER_STATUSES)[number];
export type PaymentMethod = (typeof PAYMENT_METHODS)[number];

/** A product as it was sold; later changes to the product do not affect it. */
export interface OrderItem extends Pick<
  Product,
  'name' | 'picture' | 'pricePaise' | 'stickerCount'
> {
  productId: string;
  qty: number;
}

/** `orders/{orderId}`. */
export interface Order<Time = number> {
  /** Null after account deletion. */
  ownerId: string | null;
  /** 12 upper-case hexadecimal digits: what people quote, and the reference in a UPI link. */
  orderNumber: string;
  items: OrderItem[];
  subtotalPaise: number;
  shippingPaise: number;
  totalPaise: number;
  /** Null once the order is finished and its owner's account is deleted. */
  address: Address | null;
  method: PaymentMethod;
  status: OrderStatus;
  trackingNo: string | null;
  /** Money received that the shop has yet to return. */
  refundDuePaise: number;
  refundedPaise: number;
  createdAt: Time;
  /** When the owner said that they paid. It proves nothing and never changes `status`. */
  paymentReportedAt: Time | null;
  paidAt: Time | null;
  shippedAt: Time | null;
  deliveredAt: Time | null;
  cancelledAt: Time | null;
}

type OrderState = Pick<Order, 'status' | 'method' | 'refundDuePaise'>;

export function isAwaitingPayment({ status, method }: OrderState): boolean {
  return status === 'placed' && method === 'online';
}

export function isShippable({ status, method }: OrderState): boolean {
  return status === 'paid' || (status === 'placed' && method === 'cod');
}

export function isCancellable({ status }: OrderState): boolean {
  return status === 'placed' || status === 'paid';
}

/** Whether the shop owes neither a parcel nor money. */
export function isFinished({ status, refundDuePaise }: OrderState): boolean {
  return (status === 'delivered' || status === 'cancelled') && refundDuePaise === 0;
}

export function countStickers({ items }: Pick<Order, 'items'>): number {
  return items.reduce((sum, { qty, stickerCount }) => sum + qty * stickerCount, 0);
}

/** `A1B2C3D4E5F6` becomes `A1B2-C3D4-E5F6`. */
export function formatOrderNumber(orderNumber: string): string {
  return orderNumber.replace(/(.{4})(?=.)/g, '$1-');
}
