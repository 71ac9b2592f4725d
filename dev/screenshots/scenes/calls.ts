import { seedCall, seedCallDemo } from '../../demo/seedCallDemo';
import { seedOwner, seedTag } from '../../demo/seedOwner';
import {
  clickControl,
  openPreview,
  setConnected,
  waitForNoticeEnd,
  waitForText,
  type SceneContext,
} from '../scene';

export default async function captureCalls(context: SceneContext): Promise<void> {
  const { t, language, dependencies, capture } = context;
  const owner = await seedOwner(dependencies, { language });
  await openPreview(context, owner);
  await clickControl(context, t('common.tabs.Calls'), 'tab');
  await waitForText(context, t('calls.emptyTitle'));
  await capture('empty');
  await clickControl(context, t('calls.blockedList'));
  await waitForText(context, t('calls.blockedEmptyTitle'));
  await capture('blocked-empty');
  await clickControl(context, t('common.back'));

  const car = await seedTag(dependencies, owner);
  const pet = await seedTag(dependencies, owner, { label: 'Bruno', category: 'pet' });
  await seedCallDemo(dependencies, owner, [car, pet]);
  await waitForText(context, '+91 63••••••90');
  await capture('list');

  const suitcase = await seedTag(dependencies, owner, {
    label: 'Blue suitcase with the broken left wheel',
    category: 'luggage',
  });
  await seedCall(dependencies, suitcase, '+919400000044', { durationSec: 0, outcome: 'missed' });
  await clickControl(context, t('calls.blockCaller', { caller: '+91 94••••••44' }));
  await waitForText(context, t('common.undo'));
  await capture('undo');
  await waitForNoticeEnd(context, t('common.undo'));
  await clickControl(context, t('calls.blockedList'));
  await waitForText(context, t('calls.blockedIntro'));
  await capture('blocked');
  await clickControl(context, t('common.back'));

  await setConnected(context, false);
  await capture('offline');
}
