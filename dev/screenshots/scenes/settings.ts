import { seedOwner } from '../../demo/seedOwner';
import {
  clickControl,
  openPreview,
  scrollToText,
  setConnected,
  setNotificationPermission,
  waitForText,
  type SceneContext,
} from '../scene';

export default async function captureSettings(context: SceneContext): Promise<void> {
  const { page, t, language, dependencies, capture } = context;
  await openPreview(context, await seedOwner(dependencies, { language }));
  await clickControl(context, t('common.tabs.More'), 'tab');
  await capture('more');

  await clickControl(context, t('settings.titleHint'));
  await waitForText(context, t('settings.addName'));
  await capture('top');
  await clickControl(context, t('settings.smsHint'), 'switch');
  await page.getByText(t('settings.noChannel')).scrollIntoViewIfNeeded();
  await capture('channels');
  await setNotificationPermission(context, 'denied');
  await scrollToText(context, t('settings.pushDenied'));
  await capture('notifications-denied');
  await setNotificationPermission(context, 'granted');
  await clickControl(context, t('settings.signOut'));
  await capture('sign-out');
  await clickControl(context, t('common.cancel'));

  await clickControl(context, t('settings.addName'));
  await page.getByLabel(t('settings.name')).fill('Asha');
  await capture('name');
  await clickControl(context, t('common.back'));
  await capture('unsaved-changes');
  await clickControl(context, t('common.discard'));
  await setConnected(context, false);
  await capture('offline');
}
