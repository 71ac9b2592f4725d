import { screen } from '@testing-library/react-native';
import { enterText, press } from './renderApp';
import { getLatestCode } from './server';

/** Waits for the code form, then enters the code from the latest SMS to `phone`. */
export async function enterLatestCode({ phone }: { phone: string }) {
  await screen.findByLabelText('6-digit code');
  await enterText('6-digit code', await getLatestCode(phone));
}

/** Completes both sign-in screens. `phone` is in E.164, and is typed without its country code. */
export async function signIn(phone: string) {
  await enterText('Mobile number', phone.slice(3));
  await press('Send code');
  await enterLatestCode({ phone });
}
