import type { ScreenMap } from '@/navigation/routes';

export type SettingRoutes = { Settings: undefined };

export const settingScreens: ScreenMap<SettingRoutes> = { Settings: () => null };
