import type { ScreenMap } from '@/navigation/routes';
import { DeleteAccountCodeScreen } from './DeleteAccountCodeScreen';
import { DeleteAccountScreen } from './DeleteAccountScreen';
import { YourDataScreen } from './YourDataScreen';

export type AccountRoutes = {
  YourData: undefined;
  DeleteAccount: undefined;
  DeleteAccountCode: undefined;
};

export const accountScreens: ScreenMap<AccountRoutes> = {
  YourData: YourDataScreen,
  DeleteAccount: DeleteAccountScreen,
  DeleteAccountCode: DeleteAccountCodeScreen,
};
