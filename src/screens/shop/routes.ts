import type { ScreenMap } from '@/navigation/routes';

export type ShopRoutes = { Shop: undefined; Orders: undefined; OrderDetail: { orderId: string } };

export const shopScreens: ScreenMap<ShopRoutes> = {
  Shop: () => null,
  Orders: () => null,
  OrderDetail: () => null,
};
