import type { ScreenMap } from '@/navigation/routes';
import { SignInCodeScreen } from './SignInCodeScreen';
import { SignInScreen } from './SignInScreen';

export type AuthRoutes = { SignIn: undefined; SignInCode: { phone: string } };

export const authScreens: ScreenMap<AuthRoutes> = {
  SignIn: SignInScreen,
  SignInCode: SignInCodeScreen,
};
