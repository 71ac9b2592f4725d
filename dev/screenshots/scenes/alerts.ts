import { DAY_MS, HOUR_MS, MINUTE_MS } from '@dastak/domain/durations';
import { REPLY_TEXTS } from '@dastak/domain/scans/presets';
import { getOwnerReference } from '../../../functions/src/auth/owners';
import { getTimeBefore, seedOwner, seedScanEvent, seedTag } from '../../demo/seedOwner';
import {
  clickControl,
  enterLatestCode,
  openPreview,
  setConnected,
  setNotificationPermission,
  waitForText,
  type SceneContext,
} from '../scene';

export default async function captureAlerts(context: SceneContext): Promise<void> {
  const { page, t, language, dependencies, capture } = context;
  const owner = await seedOwner(dependencies, { language });
  const car = await seedTag(dependencies, owner);
  const pet = await seedTag(dependencies, owner, { label: 'Bruno', category: 'pet' });
  const bag = await seedTag(dependencies, owner, {
    label: 'Blue suitcase with the broken wheel',
    category: 'luggage',
  });
  await openPreview(context);
  await page.getByLabel(t('auth.phoneLabel')).fill(owner.phone);
  await clickControl(context, t('auth.sendCode'));
  await enterLatestCode(context, owner);
  await waitForText(context, t('alerts.whatsAppTitle'));
  await capture('whatsapp-offer');
  await clickControl(context, t('alerts.notNow'));
  await clickControl(context, t('common.tabs.Alerts'), 'tab');
  await waitForText(context, t('alerts.emptyTitle'));
  await capture('empty');

  await setNotificationPermission(context, 'undetermined');
  await waitForText(context, t('alerts.permissionReason'));
  await capture('permission-request');
  await clickControl(context, t('alerts.notNow'));
  await capture('permission-undetermined');
  await setNotificationPermission(context, 'granted');

  const oldAlertId = await seedScanEvent(dependencies, bag, {
    message: 'Terminal 2, belt 4\nमैंने इसे हेल्प डेस्क पर जमा कर दिया है।',
    at: getTimeBefore(dependencies, 3 * DAY_MS),
    lat: 28.56,
    lng: 77.1,
    read: true,
  });
  await seedScanEvent(dependencies, pet, {
    message: 'He is with me at the park gate.',
    at: getTimeBefore(dependencies, DAY_MS),
    replyKey: 'onMyWay',
    read: true,
  });
  await seedScanEvent(dependencies, car, { at: getTimeBefore(dependencies, HOUR_MS), read: true });
  await seedScanEvent(dependencies, car, {
    presetKey: 'lightsOn',
    at: getTimeBefore(dependencies, 4 * MINUTE_MS),
    lat: 12.97,
    lng: 77.59,
  });
  await waitForText(context, t('alerts.reply'));
  await capture('list');

  await setConnected(context, false);
  await capture('offline');
  await setConnected(context, true);
  await clickControl(context, t('alerts.reply'));
  await capture('reply');
  await clickControl(context, REPLY_TEXTS.fiveMinutes[language]);
  await waitForText(context, t('alerts.changeReply'));
  await capture('replied');

  await setNotificationPermission(context, 'denied');
  await capture('denied');
  await getOwnerReference(dependencies, owner.ownerId).update({ whatsappOptIn: true });
  await waitForText(context, t('alerts.openSettings'));
  await capture('denied-whatsapp');
  await setNotificationPermission(context, 'granted');

  await page.evaluate(
    `dastakPreview.device.notifications.press({ kind: 'scanEvent', id: '${oldAlertId}' })`,
  );
  await waitForText(context, t('alerts.fromNotification', { day: '' }));
  await capture('from-notification');

  await page.evaluate('void (dastakPreview.device.links.open = () => Promise.reject(new Error()))');
  await page
    .getByRole('button', { name: t('alerts.location') })
    .first()
    .click();
  await waitForText(context, t('alerts.noMapApp', { coordinates: '28.56, 77.1' }));
  await capture('no-map-app');
}
