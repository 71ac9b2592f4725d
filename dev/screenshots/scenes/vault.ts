import { seedOwner, type SeededOwner } from '../../demo/seedOwner';
import { getDateAfter, seedVaultDemo } from '../../demo/seedVaultDemo';
import { seedVaultDocument } from '../../demo/seedVaultDocument';
import {
  clickControl,
  clickExactButton,
  enterCode,
  enterLatestCode,
  openPreview,
  setConnected,
  waitForNoticeEnd,
  waitForText,
  type SceneContext,
} from '../scene';

const PROTECTED_PDF = Buffer.from('%PDF-1.7\n/Encrypt\n%%EOF\n');
const PROTECTED_PDF_PASSWORD = '01011990';
const PDF_TITLE = 'Activa two-wheeler policy, 2027 renewal';
const UPLOAD_URL = /uploadVaultDocument/;
const DOWNLOAD_URL = /downloadVaultDocument/;

/** Waits until a notice has appeared and cleared. */
async function waitForNotice(context: SceneContext, text: string): Promise<void> {
  await waitForText(context, text);
  await waitForNoticeEnd(context, text);
}

async function captureAddition(context: SceneContext): Promise<void> {
  const { page, t, dependencies, capture } = context;
  await clickControl(context, t('common.add'));
  await capture('add');
  await page.evaluate('dastakPreview.device.vault.filePicker.selection.isCameraAllowed = false');
  await clickControl(context, t('vault.sources.camera.title'));
  await waitForText(context, t('vault.openSettings'));
  await capture('camera-denied');

  await clickControl(context, t('vault.sources.gallery.title'));
  await clickControl(context, t('vault.types.other'), 'radio');
  await capture('form');
  await clickControl(context, t('vault.expiryLabel'));
  await page.getByLabel('Date picker').fill(getDateAfter(dependencies, 400));

  // The first request stalls until the owner cancels it, and the second fails.
  await page.route(UPLOAD_URL, () => undefined, { times: 1 });
  await clickControl(context, t('vault.saveDocument'));
  await capture('uploading');
  await clickControl(context, t('common.cancel'));
  await page.route(UPLOAD_URL, (route) => route.abort(), { times: 1 });
  await clickControl(context, t('vault.saveDocument'));
  await waitForText(context, t('errors.timeout'));
  await capture('upload-failed');
  await clickControl(context, t('common.retry'));
  await waitForNotice(context, t('vault.added'));
}

async function capturePhotoViewer(context: SceneContext, owner: SeededOwner): Promise<void> {
  const { page, t, capture } = context;
  await clickControl(context, 'PUC certificate');
  await waitForText(context, t('vault.lockedTitle'));
  await capture('detail');
  await clickControl(context, t('common.edit'));
  await capture('edit');
  await clickControl(context, t('common.back'));
  await clickControl(context, t('common.delete'));
  await capture('delete-dialog');
  await clickControl(context, t('common.cancel'));

  await clickExactButton(context, t('vault.open'));
  for (const remainingAttempts of [4, 3, 2, 1]) {
    await enterCode(context, '000000');
    await waitForText(context, t('errors.codeIncorrect', { remainingAttempts }));
  }
  await capture('code-incorrect');
  await enterCode(context, '000000');
  await waitForText(context, t('vault.codeLockedBody'));
  await capture('code-locked');

  await clickControl(context, t('common.resendCode'));
  await page.route(DOWNLOAD_URL, (route) => route.abort(), { times: 1 });
  await enterLatestCode(context, owner);
  await waitForText(context, t('vault.openFailed'));
  await capture('open-failed');
  await clickControl(context, t('common.retry'));
  await waitForText(context, '100%');
  await capture('photo');
  await clickControl(context, t('vault.zoomIn'));
  await capture('photo-zoomed');
  await page.evaluate('dastakPreview.device.foreground.setInForeground(false)');
  await capture('hidden');
  await page.evaluate('dastakPreview.device.foreground.setInForeground(true)');
  await clickControl(context, t('vault.lockNow'));
  await waitForNotice(context, t('vault.lockedAgain'));
  await clickControl(context, t('common.back'));
}

async function capturePdfViewer(context: SceneContext, owner: SeededOwner): Promise<void> {
  const { page, t, capture } = context;
  await clickControl(context, PDF_TITLE);
  await clickExactButton(context, t('vault.open'));
  await enterLatestCode(context, owner);
  await page.getByLabel(t('vault.passwordLabel')).fill('1234');
  await clickControl(context, t('vault.openPdf'));
  await waitForText(context, t('errors.vaultPasswordIncorrect'));
  await capture('pdf-password');
  await page.getByLabel(t('vault.passwordLabel')).fill(PROTECTED_PDF_PASSWORD);
  await clickControl(context, t('vault.openPdf'));
  await capture('pdf');
  await clickControl(context, t('common.back'));
  await waitForText(context, t('vault.unlockedBody'));
  await capture('detail-unlocked');
  await setConnected(context, false);
  await capture('detail-offline');
}

export default async function captureVault(context: SceneContext): Promise<void> {
  const { t, language, dependencies, capture } = context;
  const owner = await seedOwner(dependencies, { language });
  await openPreview(context, owner);
  await clickControl(context, t('common.tabs.Vault'), 'tab');
  await waitForText(context, t('vault.emptyTitle'));
  await capture('empty');

  await seedVaultDemo(dependencies, owner);
  await waitForText(context, 'PUC certificate');
  await capture('list');
  await seedVaultDocument(
    dependencies,
    owner,
    { type: 'insurance', title: PDF_TITLE },
    PROTECTED_PDF,
  );
  await waitForText(context, PDF_TITLE);
  await setConnected(context, false);
  await capture('offline');
  await setConnected(context, true);

  await captureAddition(context);
  await capturePhotoViewer(context, owner);
  await capturePdfViewer(context, owner);
}
