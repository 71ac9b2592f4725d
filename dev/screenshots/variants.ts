import type { Page } from 'playwright-core';
import { enlargeText, restoreText } from './largeText';

interface Variant {
  name: string;
  colorScheme: 'light' | 'dark';
  width: number;
  hasLargeText?: boolean;
}

export const DEFAULT_VIEWPORT = { width: 360, height: 740 };
const RENDER_DELAY_MS = 120;

/** The last has the default theme and width, in which the scene continues. */
export const VARIANTS: Variant[] = [
  { name: 'light', colorScheme: 'light', width: DEFAULT_VIEWPORT.width },
  { name: 'dark', colorScheme: 'dark', width: DEFAULT_VIEWPORT.width },
  { name: '320', colorScheme: 'light', width: 320 },
  { name: 'large-text', colorScheme: 'light', width: DEFAULT_VIEWPORT.width, hasLargeText: true },
];

export async function captureVariant(
  page: Page,
  { colorScheme, width, hasLargeText }: Variant,
): Promise<Buffer> {
  await Promise.all([
    page.emulateMedia({ colorScheme }),
    page.setViewportSize({ ...DEFAULT_VIEWPORT, width }),
  ]);
  if (hasLargeText) await enlargeText(page);
  await page.waitForTimeout(RENDER_DELAY_MS);
  const image = await page.screenshot({ animations: 'disabled' });
  if (hasLargeText) await restoreText(page);
  return image;
}
