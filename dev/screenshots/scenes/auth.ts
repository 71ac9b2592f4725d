import { RESEND_DELAY_SEC } from '@dastak/domain/auth/oneTimeCode';
import { SECOND_MS } from '@dastak/domain/durations';
import { generatePhone } from '../../demo/seedOwner';
import {
  clickControl,
  enterCode,
  openPreview,
  setConnected,
  waitForText,
  type SceneContext,
} from '../scene';

export default async function captureSignIn(context: SceneContext): Promise<void> {
  const { page, t, capture } = context;
  await openPreview(context);
  await waitForText(context, t('auth.tagline'));
  await capture('phone');

  await page.getByLabel(t('auth.phoneLabel')).fill('91234 567801');
  await clickControl(context, t('auth.sendCode'));
  await waitForText(context, t('errors.phoneTooLong'));
  await capture('phone-invalid');

  await page.getByLabel(t('auth.phoneLabel')).fill(generatePhone().slice(3));
  await clickControl(context, t('auth.sendCode'));
  await enterCode(context, '000000');
  await waitForText(context, t('errors.codeIncorrect', { remainingAttempts: 4 }));
  await capture('code-incorrect');
  await enterCode(context, '417');
  await capture('code');
  await page.clock.setSystemTime(Date.now() + RESEND_DELAY_SEC * SECOND_MS);
  await page.getByRole('button', { name: t('common.resendCode'), exact: true }).waitFor();
  await capture('code-resend');

  await setConnected(context, false);
  await waitForText(context, t('common.offline'));
  await capture('code-offline');
  await clickControl(context, t('common.back'));
  await clickControl(context, t('auth.sendCode'));
  await waitForText(context, t('errors.offline'));
  await capture('phone-offline');
}
