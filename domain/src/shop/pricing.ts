import { pinSchema } from './address';
import { PAISE_PER_RUPEE } from './money';
import type { OrderItem } from './order';
import type { Product } from './product';

export const MAX_QUANTITY = 20;
const SHIPPING_PAISE = 49 * PAISE_PER_RUPEE;
export const FREE_SHIPPING_SUBTOTAL_PAISE = 499 * PAISE_PER_RUPEE;
export const MAX_CASH_TOTAL_PAISE = 2000 * PAISE_PER_RUPEE;

export interface Totals {
  subtotalPaise: number;
  shippingPaise: number;
  totalPaise: number;
}

export function buildOrderItem(productId: string, product: Product, qty: number): OrderItem {
  const { name, picture, pricePaise, stickerCount } = product;
  return { productId, qty, name, picture, pricePaise, stickerCount };
}

export function computeTotals(items: Pick<OrderItem, 'pricePaise' | 'qty'>[]): Totals {
  const subtotalPaise = items.reduce((sum, { pricePaise, qty }) => sum + pricePaise * qty, 0);
  const shippingPaise = subtotalPaise < FREE_SHIPPING_SUBTOTAL_PAISE ? SHIPPING_PAISE : 0;
  return { subtotalPaise, shippingPaise, totalPaise: subtotalPaise + shippingPaise };
}

/** Why cash on delivery is refused, or null when it is allowed. */
export function getCashRefusal(
  totalPaise: number,
  pin: string,
): 'cashLimitExceeded' | 'cashNeedsPin' | null {
  if (totalPaise > MAX_CASH_TOTAL_PAISE) return 'cashLimitExceeded';
  return pinSchema.safeParse(pin).success ? null : 'cashNeedsPin';
}
