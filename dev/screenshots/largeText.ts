import type { Page } from 'playwright-core';

/** The part of React's internal node that holds a component's props. */
interface Fiber {
  memoizedProps: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number } | null;
  return: Fiber | null;
}

const FONT_SCALE = 2;
/** Time for the app to render its large-text layout, whose new elements must be scaled too. */
const LAYOUT_DELAY_MS = 50;

/** Runs in the page. The preview reports a font scale of 2 while a style sheet is adopted. */
function setSheetAdopted(isAdopted: boolean): void {
  document.adoptedStyleSheets = isAdopted ? [new CSSStyleSheet()] : [];
  visualViewport?.dispatchEvent(new Event('resize'));
}

/** Runs in the page. react-native-web drops the props that limit scaling, so they are read from React. */
function scaleTextElements(fontScale: number): void {
  const elements = [...document.body.querySelectorAll<HTMLElement>(':not(svg *)')].filter(
    (element) =>
      element.matches('input, textarea') ||
      [...element.childNodes].some((node) => node.nodeType === Node.TEXT_NODE),
  );
  const rules = elements.map((element, index) => {
    const fiberEntry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber$'));
    let scale = fontScale;
    for (let fiber = (fiberEntry?.[1] ?? null) as Fiber | null; fiber; fiber = fiber.return) {
      const { allowFontScaling = true, maxFontSizeMultiplier = Infinity } =
        fiber.memoizedProps ?? {};
      scale = Math.min(scale, allowFontScaling ? maxFontSizeMultiplier : 1);
    }
    const { fontSize, lineHeight } = getComputedStyle(element);
    element.dataset.textIndex = String(index);
    return `[data-text-index="${index}"] {
      font-size: calc(${fontSize} * ${scale}) !important;
      line-height: calc(${lineHeight} * ${scale}) !important;
    }`;
  });
  document.adoptedStyleSheets[0]?.replaceSync(rules.join(''));
}

/** Runs in the page. A browser's text size setting changes the root font size. */
function scaleRootFont(fontScale: number): void {
  document.adoptedStyleSheets[0]?.replaceSync(`html { font-size: ${100 * fontScale}%; }`);
}

/** Imitates the 200% text setting: the phone's for the app, and the browser's for a web page. */
export async function enlargeText(page: Page): Promise<void> {
  await page.evaluate(setSheetAdopted, true);
  await page.waitForTimeout(LAYOUT_DELAY_MS);
  const isPreview = await page.evaluate(() => 'dastakPreview' in window);
  await page.evaluate(isPreview ? scaleTextElements : scaleRootFont, FONT_SCALE);
}

export async function restoreText(page: Page): Promise<void> {
  await page.evaluate(setSheetAdopted, false);
  await page
    .locator('[data-text-index]')
    .evaluateAll((elements) => elements.forEach((element) => delete element.dataset.textIndex));
}
