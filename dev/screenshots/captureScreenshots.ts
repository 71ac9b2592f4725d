import { mkdir, readdir, writeFile } from 'node:fs/promises';
import { join, parse } from 'node:path';
import { LANGUAGES, type Language } from '@dastak/domain/language';
import type { Browser } from 'playwright-core';
import { createI18n } from '@/locales/createI18n';
import type { Dependencies } from '../../functions/src/dependencies';
import { runCommand } from '../../scripts/runCommand';
import { generateClientAddress } from '../../test/support/clientAddress';
import { PHONE_USER_AGENT } from '../../test/support/phoneUserAgent';
import { FUNCTIONS_URL } from '../addresses';
import { requestConsole } from '../console/consoleClient';
import { launchBrowser } from '../stack/launchBrowser';
import { runWithStack } from '../stack/runWithStack';
import type { Scene } from './scene';
import { captureVariant, DEFAULT_VIEWPORT, VARIANTS } from './variants';

const SCENE_DIRECTORY = 'dev/screenshots/scenes';
const OUTPUT_DIRECTORY = '.dastak/screenshots';

/** The images of each state, by sheet name. */
type Sheets = Map<string, Buffer[]>;

async function runScene(
  browser: Browser,
  dependencies: Dependencies,
  sceneName: string,
  language: Language,
  sheets: Sheets,
): Promise<void> {
  const { default: scene } = (await import(`./scenes/${sceneName}.ts`)) as { default: Scene };
  const page = await browser.newPage({
    userAgent: PHONE_USER_AGENT,
    viewport: DEFAULT_VIEWPORT,
    timezoneId: 'Asia/Kolkata',
    reducedMotion: 'reduce',
  });
  const clientAddress = generateClientAddress();
  await page.route(`${FUNCTIONS_URL}/**`, (route) =>
    route.continue({ headers: { ...route.request().headers(), 'x-forwarded-for': clientAddress } }),
  );
  page.setDefaultTimeout(20_000);
  page.on('pageerror', (error) => console.error(`scene=${sceneName} page error: ${error.stack}`));

  async function capture(stateName: string): Promise<void> {
    const sheetName = `${sceneName}-${stateName}`;
    for (const variant of VARIANTS) {
      const image = await captureVariant(page, variant);
      await writeFile(
        join(OUTPUT_DIRECTORY, 'single', `${sheetName}-${language}-${variant.name}.png`),
        image,
      );
      sheets.set(sheetName, [...(sheets.get(sheetName) ?? []), image]);
    }
  }

  try {
    await scene({ page, language, dependencies, capture, t: createI18n(language).t });
  } catch (error) {
    const path = join(OUTPUT_DIRECTORY, `${sceneName}-failure.png`);
    await page.screenshot({ path });
    throw new Error(
      `scene=${sceneName} language=${language} failed, see ${path}: ${String(error)}`,
      { cause: error },
    );
  } finally {
    await page.close();
    await requestConsole('POST', 'reset');
  }
}

/** One picture per state: a row of variants for each language. */
async function writeSheets(browser: Browser, sheets: Sheets): Promise<void> {
  const page = await browser.newPage();
  for (const [sheetName, images] of sheets) {
    const imageTags = images.map(
      (image) => `<img src="data:image/png;base64,${image.toString('base64')}">`,
    );
    await page.setContent(
      `<body style="margin:0;padding:12px;gap:12px;background:#99a;display:inline-grid;grid-template-columns:repeat(${VARIANTS.length},auto)">${imageTags.join('')}`,
    );
    await page.screenshot({ path: join(OUTPUT_DIRECTORY, `${sheetName}.png`), fullPage: true });
  }
}

/** Returns `requestedNames`, or every scene's name if it is empty. */
async function selectScenes(requestedNames: string[]): Promise<string[]> {
  const sceneNames = (await readdir(SCENE_DIRECTORY)).map((fileName) => parse(fileName).name);
  const unknownName = requestedNames.find((name) => !sceneNames.includes(name));
  if (unknownName !== undefined)
    throw new Error(`scene=${unknownName} is not one of ${sceneNames.join(', ')}`);
  return requestedNames.length > 0 ? requestedNames : sceneNames;
}

/** A failed scene does not stop the others. */
async function captureScenes(dependencies: Dependencies, sceneNames: string[]): Promise<void> {
  await mkdir(join(OUTPUT_DIRECTORY, 'single'), { recursive: true });
  const browser = await launchBrowser();
  for (const sceneName of sceneNames) {
    const sheets: Sheets = new Map();
    try {
      for (const language of LANGUAGES)
        await runScene(browser, dependencies, sceneName, language, sheets);
    } catch (error) {
      console.error(String(error));
      process.exitCode = 1;
    }
    await writeSheets(browser, sheets);
    console.log(`${OUTPUT_DIRECTORY}: ${[...sheets.keys()].join(', ')}`);
  }
  await browser.close();
}

runCommand(async () => {
  const sceneNames = await selectScenes(process.argv.slice(2));
  await runWithStack((dependencies) => captureScenes(dependencies, sceneNames));
});
