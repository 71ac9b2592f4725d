import type { OrderItem } from '@dastak/domain/shop/order';
import { buildOrderItem } from '@dastak/domain/shop/pricing';
import type { Product } from '@dastak/domain/shop/product';
import { useEffect, useState } from 'react';
import { v4 as generateUuid } from 'uuid';
import { useOwnerScope } from '@/hooks/useAppContext';
import { readCart, writeCart, type Cart } from '@/services/cartStorage';
import type { WithId } from '@/services/dependencies';

export interface PricedCart extends Cart {
  items: OrderItem[];
  /** Whether the cart holds a product that is no longer sold. The next change drops it. */
  hasUnavailableItems: boolean;
  setQuantity: (productId: string, qty: number) => void;
}

function createEmptyCart(): Cart {
  return { quantities: {}, idempotencyKey: generateUuid() };
}

/** The stored cart at the prices of `products`; null until it has been read. */
export function useCart(products: WithId<Product>[]): PricedCart | null {
  const scope = useOwnerScope();
  const [cart, setCart] = useState<Cart | null>(null);

  useEffect(() => {
    void readCart(scope)
      .catch(scope.device.crashReporter.report)
      .then((storedCart) => setCart(storedCart ?? createEmptyCart()));
  }, [scope]);

  if (!cart) return null;
  const items = products
    .map((product) => buildOrderItem(product.id, product, cart.quantities[product.id] ?? 0))
    .filter(({ qty }) => qty > 0);

  function setQuantity(productId: string, qty: number): void {
    const quantities = Object.fromEntries(items.map((item) => [item.productId, item.qty]));
    if (qty > 0) quantities[productId] = qty;
    else delete quantities[productId];
    const changedCart = { quantities, idempotencyKey: generateUuid() };
    setCart(changedCart);
    void writeCart(scope, changedCart);
  }

  const hasUnavailableItems = items.length < Object.keys(cart.quantities).length;
  return { ...cart, items, hasUnavailableItems, setQuantity };
}
