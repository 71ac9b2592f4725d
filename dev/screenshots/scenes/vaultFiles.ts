import { getVaultCollection } from '../../../functions/src/vault/vaultDocuments';
import { seedOwner, type SeededOwner } from '../../demo/seedOwner';
import { seedVaultDocument } from '../../demo/seedVaultDocument';
import {
  clickControl,
  clickExactButton,
  enterLatestCode,
  openPreview,
  waitForText,
  type SceneContext,
} from '../scene';

const TRUNCATED_PDF = Buffer.from('%PDF-1.7\n');
const PDF_TITLE = 'Swift insurance';

async function captureImport(context: SceneContext): Promise<void> {
  const { page, t, capture } = context;
  await clickControl(context, t('common.add'));
  await page.evaluate('dastakPreview.device.vault.filePicker.selection.photo.converted = null');
  await clickControl(context, t('vault.sources.gallery.title'));
  await waitForText(context, t('errors.vaultFileUnreadable'));
  await capture('refused');

  await page.evaluate(
    'void (dastakPreview.device.vault.filePicker.pickPdf = () => new Promise(() => {}))',
  );
  await clickControl(context, t('vault.sources.pdf.title'));
  await waitForText(context, t('vault.preparing'));
  await capture('preparing');
  await clickControl(context, t('common.back'));
}

async function captureViewerFailures(context: SceneContext, owner: SeededOwner): Promise<void> {
  const { page, t, capture } = context;
  // The request is held until the downloading state is captured.
  await page.route(
    /downloadVaultDocument/,
    async (route) => {
      await capture('downloading');
      await route.continue();
    },
    { times: 1 },
  );
  await clickExactButton(context, t('vault.open'));
  await enterLatestCode(context, owner);
  await waitForText(context, t('errors.vaultFileDamaged'));
  await capture('unreadable');

  await page.evaluate(
    'void (dastakPreview.device.vault.fileSystem.writeBase64 = () => Promise.reject(new Error()))',
  );
  await clickControl(context, t('common.retry'));
  await waitForText(context, t('vault.storageFull'));
  await capture('storage-full');
}

/** The vault's states for a file that is slow, unreadable or deleted. */
export default async function captureVaultFiles(context: SceneContext): Promise<void> {
  const { t, language, dependencies, capture } = context;
  const owner = await seedOwner(dependencies, { language });
  const details = { type: 'insurance', title: PDF_TITLE } as const;
  const docId = await seedVaultDocument(dependencies, owner, details, TRUNCATED_PDF);
  await openPreview(context, owner);
  await clickControl(context, t('common.tabs.Vault'), 'tab');
  await waitForText(context, PDF_TITLE);
  await captureImport(context);
  await clickControl(context, PDF_TITLE);
  await captureViewerFailures(context, owner);

  await getVaultCollection(dependencies, owner.ownerId).doc(docId).delete();
  await waitForText(context, t('vault.deleted'));
  await capture('deleted');
}
