import type { Page } from 'playwright-core';

interface Variant {
  name: string;
  colorScheme: 'light' | 'dark';
  width: number;
  hasLargeText?: boolean;
}

export const VIEWPORT_HEIGHT = 740;
const RENDER_DELAY_MS = 120;

/** The last has the default theme and width, in which the scene continues. */
export const VARIANTS: Variant[] = [
  { name: 'light', colorScheme: 'light', width: 360 },
  { name: 'dark', colorScheme: 'dark', width: 360 },
  { name: '320', colorScheme: 'light', width: 320 },
  { name: 'large-text', colorScheme: 'light', width: 360, hasLargeText: true },
];

/**
 * Imitates the phone's 200% text setting, which react-native-web lacks. Text that sets
 * `maxFontSizeMultiplier` (header, tab bar, code boxes, short code) grows by 1.2, a headline of the app
 * to 40 px, and icons not at all.
 */
const ENLARGE_TEXT_SCRIPT = `{
  const elements = [...document.body.querySelectorAll('*')].filter((element) =>
    element.matches('input, textarea') || [...element.childNodes].some((node) => node.nodeType === Node.TEXT_NODE));
  const rules = elements.map((element, index) => {
    const { fontSize, lineHeight, fontFamily } = getComputedStyle(element);
    if (fontFamily.includes('MaterialDesignIcons') || element.closest('svg')) return '';
    const isCapped = fontFamily === 'monospace' || element.closest('[data-testid=screen-header], [role=tablist], [data-testid=otp-input]');
    const maxScale = window.dastakPreview ? 40 / parseFloat(fontSize) : Infinity;
    const scale = Math.min(isCapped ? 1.2 : 2, maxScale);
    element.dataset.textIndex = index;
    return '[data-text-index="' + index + '"]{font-size:calc(' + fontSize + '*' + scale + ')!important;line-height:calc(' + lineHeight + '*' + scale + ')!important}';
  });
  const sheet = new CSSStyleSheet();
  sheet.replaceSync(rules.join(''));
  document.adoptedStyleSheets = [sheet];
  visualViewport.dispatchEvent(new Event('resize'));
}`;

const RESTORE_TEXT_SCRIPT = `{
  document.adoptedStyleSheets = [];
  visualViewport.dispatchEvent(new Event('resize'));
  document.querySelectorAll('[data-text-index]').forEach((element) => delete element.dataset.textIndex);
}`;

async function applyVariant(page: Page, { colorScheme, width }: Variant): Promise<void> {
  await Promise.all([
    page.emulateMedia({ colorScheme }),
    page.setViewportSize({ width, height: VIEWPORT_HEIGHT }),
  ]);
}

export async function captureVariant(page: Page, variant: Variant): Promise<Buffer> {
  await applyVariant(page, variant);
  if (variant.hasLargeText) await page.evaluate(ENLARGE_TEXT_SCRIPT);
  await page.waitForTimeout(RENDER_DELAY_MS);
  const image = await page.screenshot({ animations: 'disabled' });
  if (variant.hasLargeText) await page.evaluate(RESTORE_TEXT_SCRIPT);
  return image;
}
