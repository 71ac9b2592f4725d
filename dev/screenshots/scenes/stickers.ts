import { buildScanUrl } from '@dastak/domain/tags/tagCode';
import { FUNCTIONS_URL } from '../../addresses';
import { seedOwner, seedTag } from '../../demo/seedOwner';
import { seedSticker } from '../../demo/seedSticker';
import {
  clickControl,
  openPreview,
  scrollToText,
  setConnected,
  waitForNoticeEnd,
  waitForText,
  type SceneContext,
} from '../scene';

async function presentQrCode({ page }: SceneContext, content: string): Promise<void> {
  await page.evaluate(`dastakPreview.device.camera.props.onRead(${JSON.stringify(content)})`);
}

async function captureWithoutCamera(context: SceneContext): Promise<void> {
  const { page, t, capture } = context;
  for (const [access, expectedText] of [
    ['denied', t('stickers.allowCamera')],
    ['blocked', t('stickers.openSettings')],
    ['unavailable', t('stickers.cameraUnavailable')],
  ] as const) {
    await page.evaluate(`dastakPreview.device.camera.access = '${access}'`);
    await clickControl(context, t('tags.linkSticker'));
    await waitForText(context, expectedText);
    await capture(`camera-${access}`);
    await clickControl(context, t('common.back'));
  }
}

async function captureTyping(context: SceneContext): Promise<void> {
  const { page, t, dependencies, capture } = context;
  await page.evaluate(`dastakPreview.device.camera.access = 'granted'`);
  await clickControl(context, t('tags.linkSticker'));
  await clickControl(context, t('stickers.typeCode'));
  const otherTag = await seedTag(dependencies, await seedOwner(dependencies));
  await page.getByLabel(t('stickers.codeLabel')).fill(otherTag.code);
  await clickControl(context, t('stickers.continue'));
  await waitForText(context, t('errors.stickerInUse'));
  await capture('code-in-use');
}

async function captureScanning(context: SceneContext): Promise<void> {
  const { page, t, dependencies, capture } = context;
  await clickControl(context, t('stickers.scanInstead'));
  await capture('scan');
  await clickControl(context, t('stickers.torchOn'));
  await presentQrCode(context, 'upi://pay?pa=shop@bank');
  await capture('scan-refused');

  // The request is held until the checking state is captured.
  await page.route(
    '**/checkSticker',
    async (route) => {
      await capture('scan-checking');
      await route.continue();
    },
    { times: 1 },
  );
  await presentQrCode(context, buildScanUrl(FUNCTIONS_URL, await seedSticker(dependencies)));
  await waitForText(context, t('stickers.readyToLink'));
  await page.getByLabel(t('tags.label')).fill('White Swift');
  await capture('details');
}

async function captureCameraStart(context: SceneContext): Promise<void> {
  const { page, t, language, dependencies, capture } = context;
  await openPreview(context, await seedOwner(dependencies, { language }));
  await waitForText(context, t('tags.emptyTitle'));
  await page.evaluate(
    'void (dastakPreview.device.scanner.requestCameraAccess = () => new Promise(() => {}))',
  );
  await clickControl(context, t('tags.linkSticker'));
  await waitForText(context, t('stickers.startingCamera'));
  await capture('camera-starting');
}

export default async function captureStickers(context: SceneContext): Promise<void> {
  const { t, language, dependencies, capture } = context;
  await openPreview(context, await seedOwner(dependencies, { language }));
  await waitForText(context, t('tags.emptyTitle'));
  await captureWithoutCamera(context);
  await captureTyping(context);
  await captureScanning(context);

  await clickControl(context, t('stickers.link'));
  await clickControl(context, t('tags.share'));
  await waitForText(context, t('stickers.sharePdf'));
  await waitForNoticeEnd(context, t('stickers.linked'));
  await capture('share');
  await setConnected(context, false);
  await capture('share-offline');
  await setConnected(context, true);
  await scrollToText(context, t('stickers.sizesTitle'));
  await capture('share-sizes');
  await captureCameraStart(context);
}
