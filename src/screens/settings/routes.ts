import type { ScreenMap } from '@/navigation/routes';
import { DisplayNameScreen } from './DisplayNameScreen';
import { SettingsScreen } from './SettingsScreen';

export type SettingRoutes = { Settings: undefined; DisplayName: undefined };

export const settingScreens: ScreenMap<SettingRoutes> = {
  Settings: SettingsScreen,
  DisplayName: DisplayNameScreen,
};
