import { BRAND_MARK_PATH } from '@dastak/domain/brandMark';
import { LIGHT_PALETTE } from '@dastak/domain/palette';
import { launchBrowser } from '../dev/stack/launchBrowser';
import { runCommand } from './runCommand';

const ASSET_DIRECTORY = 'ios/Dastak/Images.xcassets';

/** iOS rounds the app icon's corners itself, and the App Store refuses one with transparency. */
const IMAGES = [
  { path: 'AppIcon.appiconset/AppIcon.png', size: 1024, isRounded: false },
  { path: 'LaunchMark.imageset/LaunchMark@2x.png', size: 216, isRounded: true },
  { path: 'LaunchMark.imageset/LaunchMark@3x.png', size: 324, isRounded: true },
];

function buildIconPage(isRounded: boolean): string {
  return `<body style="margin: 0">
    <svg viewBox="-5 -6 36 36" style="display: block">
      <rect x="-5" y="-6" width="36" height="36" rx="${isRounded ? 9 : 0}" fill="${LIGHT_PALETTE.brand}" />
      <path d="${BRAND_MARK_PATH}" fill-rule="evenodd" fill="${LIGHT_PALETTE.onBrand}" />
    </svg>
  </body>`;
}

runCommand(async () => {
  const browser = await launchBrowser();
  try {
    for (const { path, size, isRounded } of IMAGES) {
      const page = await browser.newPage({ viewport: { width: size, height: size } });
      await page.setContent(buildIconPage(isRounded));
      await page.screenshot({ path: `${ASSET_DIRECTORY}/${path}`, omitBackground: isRounded });
    }
  } finally {
    await browser.close();
  }
});
