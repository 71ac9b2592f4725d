import type { ScreenMap } from '@/navigation/routes';

export type AccountRoutes = { YourData: undefined; DeleteAccount: undefined };

export const accountScreens: ScreenMap<AccountRoutes> = {
  YourData: () => null,
  DeleteAccount: () => null,
};
