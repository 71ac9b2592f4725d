import { DAY_MS, MINUTE_MS } from '@dastak/domain/durations';
import { getTagCollection } from '../../../functions/src/tags/tags';
import { getTimeBefore, seedOwner, seedScanEvent, seedTag } from '../../demo/seedOwner';
import {
  clickControl,
  openPreview,
  scrollToText,
  setConnected,
  waitForText,
  type SceneContext,
} from '../scene';

export default async function captureTags(context: SceneContext): Promise<void> {
  const { page, t, language, dependencies, capture } = context;
  const owner = await seedOwner(dependencies, { language });
  await openPreview(context, owner);
  await waitForText(context, t('tags.emptyTitle'));
  await capture('empty');

  await seedTag(dependencies, owner, {
    label: 'पूर्ति की सूचनाएँ',
    category: 'keys',
    status: 'suspended',
  });
  const suitcase = await seedTag(dependencies, owner, {
    label: 'Blue suitcase with the broken wheel',
    category: 'luggage',
  });
  await seedTag(dependencies, owner, {
    label: 'Bruno',
    category: 'pet',
    lastScanAt: getTimeBefore(dependencies, DAY_MS),
  });
  const at = getTimeBefore(dependencies, 4 * MINUTE_MS);
  const tag = await seedTag(dependencies, owner, { vehicleNumber: 'KA01AB1234', lastScanAt: at });
  await seedScanEvent(dependencies, tag, { presetKey: 'lightsOn', at });
  await waitForText(context, tag.label);
  await capture('list');

  await clickControl(context, tag.label);
  await waitForText(context, t('tags.share'));
  await capture('detail');
  await clickControl(context, t('common.edit'));
  await capture('edit');
  await clickControl(context, t('common.back'));
  await clickControl(context, t('tags.suspend'));
  await waitForText(context, t('tags.reactivate'));
  await capture('detail-end');
  await page.getByText(t('tags.suspendedNotice')).scrollIntoViewIfNeeded();
  await capture('detail-suspended');
  await clickControl(context, t('common.delete'));
  await capture('delete-dialog');
  await clickControl(context, t('common.cancel'));
  await clickControl(context, t('common.back'));

  await setConnected(context, false);
  await capture('offline');
  await clickControl(context, suitcase.label);
  await capture('detail-offline');
  await setConnected(context, true);
  await waitForText(context, t('tags.noScans'));
  await scrollToText(context, t('tags.noScans'));
  await capture('detail-no-scans');
  await getTagCollection(dependencies, owner.ownerId).doc(suitcase.id).delete();
  await waitForText(context, t('tags.deleted'));
  await capture('detail-deleted');
  await clickControl(context, t('common.close'));

  await clickControl(context, t('common.add'));
  await capture('add');
  await clickControl(context, t('tags.createETag'));
  await capture('create');
  await page.getByLabel(t('tags.label')).fill('Call 91234 56780');
  await page.getByLabel(t('tags.vehicleNumber')).fill('?');
  await clickControl(context, t('tags.create'));
  await capture('create-invalid');
}
