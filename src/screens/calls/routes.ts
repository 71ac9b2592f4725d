import type { ScreenMap } from '@/navigation/routes';

export type CallRoutes = { BlockedCallers: undefined };

export const callScreens: ScreenMap<CallRoutes> = { BlockedCallers: () => null };
