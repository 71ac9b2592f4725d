import type { OrderItem } from '@dastak/domain/shop/order';
import type { ScreenMap } from '@/navigation/routes';
import { CheckoutScreen } from './CheckoutScreen';
import { OrderDetailScreen } from './OrderDetailScreen';
import { OrdersScreen } from './OrdersScreen';
import { ShopScreen } from './ShopScreen';

export type ShopRoutes = {
  Shop: undefined;
  /** `items` have the prices that the Shop showed. */
  Checkout: { items: OrderItem[]; idempotencyKey: string };
  Orders: undefined;
  OrderDetail: { orderId: string };
};

export const shopScreens: ScreenMap<ShopRoutes> = {
  Shop: ShopScreen,
  Checkout: CheckoutScreen,
  Orders: OrdersScreen,
  OrderDetail: OrderDetailScreen,
};
