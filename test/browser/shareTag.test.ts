import { buffer } from 'node:stream/consumers';
import { SCAN_PROMPT } from '@dastak/domain/tags/tag';
import { buildScanUrl } from '@dastak/domain/tags/tagCode';
import type { Browser, Page } from 'playwright-core';
import { HINDI_PROMPT_OUTLINE } from '@/screens/stickers/hindiPromptOutline';
import { CONSOLE_URL, FUNCTIONS_URL } from '../../dev/addresses';
import { seedOwner, seedTag, type SeededTag } from '../../dev/demo/seedOwner';
import { launchBrowser } from '../../dev/stack/launchBrowser';
import { dependencies } from '../support/app/nodeDependencies';
import { decodeQrCodes } from '../support/decodeQrCodes';

let browser: Browser;
let page: Page;
let tag: SeededTag;

// The PNG is rasterised from the screen's SVG, which needs a real renderer.
beforeAll(async () => {
  const owner = await seedOwner(dependencies);
  tag = await seedTag(dependencies, owner);
  const customToken = await dependencies.auth.createCustomToken(owner.ownerId);
  browser = await launchBrowser();
  page = await browser.newPage();
  await page.goto(`${CONSOLE_URL}/preview#customToken=${customToken}`);
  await page.getByRole('button', { name: tag.label }).click();
  await page.getByRole('button', { name: 'Share or print' }).click();
});

afterEach(() => page.evaluate('dastakPreview.setConnected(true)'));
afterAll(() => Promise.all([browser.close(), dependencies.firestore.terminate()]));

/** The preview's share sheet is a download. */
async function shareFile(buttonName: string) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', { name: buttonName }).click(),
  ]);
  return buffer(await download.createReadStream());
}

test('"Print or share PDF" shares a PDF', async () => {
  expect((await shareFile('Print or share PDF')).toString('latin1')).toMatch(/^%PDF-/);
});

test('"Share as image" shares a PNG of the scan URL while offline', async () => {
  await page.evaluate('dastakPreview.setConnected(false)');
  const png = await shareFile('Share as image');
  expect(await decodeQrCodes(png)).toEqual([buildScanUrl(FUNCTIONS_URL, tag.code)]);
});

test("the PNG's Hindi outline is that of the current prompt", () => {
  expect(HINDI_PROMPT_OUTLINE.text).toBe(SCAN_PROMPT.hi);
});
