import type { OwnerScope } from './dependencies';
import { readOwnerValue, writeOwnerValue } from './ownerStorage';

const CART_KEY = 'cart';

export interface Cart {
  /** By product id. Prices are not stored; they always come from the product list. */
  quantities: Record<string, number>;
  /** Renewed on every change, so one cart makes one order, also across a restart. */
  idempotencyKey: string;
}

export function readCart(scope: OwnerScope): Promise<Cart | null> {
  return readOwnerValue<Cart>(scope, CART_KEY);
}

/** Null empties the cart. A failure is reported, and the cart on screen stays usable. */
export function writeCart(scope: OwnerScope, cart: Cart | null): Promise<void> {
  return writeOwnerValue(scope, CART_KEY, cart).catch(scope.device.crashReporter.report);
}
