import { seedContact } from '../../demo/seedCallDemo';
import { seedOwner } from '../../demo/seedOwner';
import {
  clickControl,
  openPreview,
  scrollToText,
  setConnected,
  waitForNoticeEnd,
  waitForText,
  type SceneContext,
} from '../scene';

const LONG_PRESS_MS = 600;

/** Drags the card of `name` one position lower and captures the result. */
async function dragContactDown({ page, capture }: SceneContext, name: string): Promise<void> {
  const bounds = await page.getByText(name, { exact: true }).boundingBox();
  if (!bounds) throw new Error(`No visible contact has name=${name}`);
  await page.mouse.move(bounds.x + 10, bounds.y + 10);
  await page.mouse.down();
  await page.waitForTimeout(LONG_PRESS_MS);
  await page.mouse.move(bounds.x + 10, bounds.y + 170, { steps: 12 });
  await page.waitForTimeout(LONG_PRESS_MS);
  await page.mouse.up();
  await page.waitForTimeout(LONG_PRESS_MS);
  await capture('dragged');
}

export default async function captureContacts(context: SceneContext): Promise<void> {
  const { page, t, language, dependencies, capture } = context;
  const owner = await seedOwner(dependencies, { language });
  await openPreview(context, owner);
  await clickControl(context, t('common.tabs.Calls'), 'tab');
  await clickControl(context, t('calls.contactsHint'));
  await waitForText(context, t('contacts.emptyTitle'));
  await capture('empty');

  await clickControl(context, t('contacts.add'));
  await page.getByLabel(t('contacts.name'), { exact: true }).fill('Asha');
  await page.getByLabel(t('contacts.phone')).fill(owner.phone.slice(3));
  await clickControl(context, t('common.save'));
  await waitForText(context, t('errors.contactIsOwner'));
  await capture('add-refused');
  await page.getByLabel(t('contacts.phone')).fill('91234 56780');
  await clickControl(context, t('common.save'));
  await waitForText(context, t('contacts.added', { name: 'Asha' }));
  await capture('added');
  await waitForNoticeEnd(context, t('contacts.added', { name: 'Asha' }));

  await seedContact(dependencies, owner, { name: 'पूर्ति दीदी', priority: 3 });
  await seedContact(dependencies, owner, { name: 'Balasubramaniam uncle, flat 1204', priority: 2 });
  await waitForText(context, 'Balasubramaniam');
  await capture('full');
  await dragContactDown(context, 'Asha');

  await clickControl(context, t('contacts.editContact', { name: 'Asha' }));
  await capture('edit');
  await clickControl(context, t('contacts.remove'));
  await capture('remove-dialog');
  await clickControl(context, t('common.cancel'));
  await clickControl(context, t('common.back'));
  await setConnected(context, false);
  await capture('offline');
  await setConnected(context, true);
  await scrollToText(context, t('contacts.dragHint'));
  await capture('full-end');
}
