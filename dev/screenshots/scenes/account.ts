import { COLLECTION_TEXTS, DATA_PROMISE } from '@dastak/domain/account/privacyTexts';
import { FUNCTIONS_URL } from '../../addresses';
import { seedHistory } from '../../demo/seedHistory';
import { seedOwner, seedTag, type SeededOwner } from '../../demo/seedOwner';
import { payOrder, seedOrder, seedProducts } from '../../demo/seedShopDemo';
import { seedVaultDocument } from '../../demo/seedVaultDocument';
import { runWithoutTriggers } from '../../stack/runWithoutTriggers';
import {
  clickControl,
  enterLatestCode,
  openPreview,
  scrollToText,
  setConnected,
  waitForText,
  type SceneContext,
} from '../scene';

async function seedAccount({ dependencies, language }: SceneContext): Promise<SeededOwner> {
  const owner = await seedOwner(dependencies, { language });
  const tag = await seedTag(dependencies, owner);
  await seedTag(dependencies, owner, { label: 'Bruno', category: 'pet' });
  await runWithoutTriggers(async () => {
    await seedHistory(dependencies, tag, 'scanEvents', 27);
    await seedHistory(dependencies, tag, 'callRecords', 4);
  });
  await seedVaultDocument(dependencies, owner);
  await seedProducts(dependencies);
  await payOrder(dependencies, await seedOrder(dependencies, owner));
  return owner;
}

async function captureYourData(context: SceneContext): Promise<void> {
  const { page, t, language, capture } = context;
  await page.route('**/getDataSummary', (route) => route.abort());
  await clickControl(context, t('common.tabs.More'), 'tab');
  await clickControl(context, t('settings.yourData'));
  await waitForText(context, t('account.countsUnavailable'));
  await capture('data-failed');
  await page.unroute('**/getDataSummary');
  await clickControl(context, t('common.retry'));
  await page.getByText('27', { exact: true }).waitFor();
  await capture('data');

  await setConnected(context, false);
  await capture('data-offline');
  await setConnected(context, true);
  await clickControl(context, COLLECTION_TEXTS.scanEvents.title[language]);
  await capture('collection-dialog');
  await clickControl(context, t('common.close'));
  await clickControl(context, t('account.clearHistory'));
  await capture('clear-dialog');
  await clickControl(context, t('common.cancel'));
  await scrollToText(context, t('account.clearHistory'));
  await capture('data-recipients');
  await scrollToText(context, t('account.questionsTitle'));
  await capture('data-end');
}

async function captureDeletion(context: SceneContext, owner: SeededOwner): Promise<void> {
  const { t, capture } = context;
  await clickControl(context, t('account.deleteAccount'));
  await waitForText(context, t('account.viewOrders'));
  await capture('delete');
  await scrollToText(context, t('account.downloadFirst'));
  await capture('delete-end');

  await clickControl(context, t('account.sendCode'));
  await enterLatestCode(context, owner);
  await capture('delete-code');
  await clickControl(context, t('account.deleteAccount'));
  await waitForText(context, t('account.deleted'));
  await capture('deleted');
}

/** React cannot render a map as text, so this label makes the Tags screen throw. */
async function captureCrash(context: SceneContext): Promise<void> {
  const { dependencies, language, t, capture } = context;
  const owner = await seedOwner(dependencies, { language });
  await seedTag(dependencies, owner, { label: {} as string });
  await openPreview(context, owner);
  await waitForText(context, t('account.crashBody'));
  await capture('crash');
}

async function capturePrivacyPage(context: SceneContext): Promise<void> {
  const { page, language, capture } = context;
  await page.goto(`${FUNCTIONS_URL}/showPrivacyPage?lang=${language}`);
  await waitForText(context, DATA_PROMISE.title[language]);
  await capture('page');
  await page.locator('summary').first().click();
  await scrollToText(context, COLLECTION_TEXTS.owners.title[language]);
  await capture('page-inventory');
}

export default async function captureAccount(context: SceneContext): Promise<void> {
  const owner = await seedAccount(context);
  await openPreview(context, owner);
  await captureYourData(context);
  await captureDeletion(context, owner);
  await captureCrash(context);
  await capturePrivacyPage(context);
}
