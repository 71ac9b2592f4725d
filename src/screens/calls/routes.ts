import type { ScreenMap } from '@/navigation/routes';
import { BlockedCallersScreen } from './BlockedCallersScreen';

export type CallRoutes = { BlockedCallers: undefined };

export const callScreens: ScreenMap<CallRoutes> = { BlockedCallers: BlockedCallersScreen };
