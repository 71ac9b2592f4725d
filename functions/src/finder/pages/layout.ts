import { BRAND_MARK_PATH } from '@dastak/domain/brandMark';
import { getOtherLanguage, LANGUAGE_NAMES } from '@dastak/domain/language';
import { CATEGORY_NAMES, type TagCategory } from '@dastak/domain/tags/tag';
import { mdiBagSuitcase, mdiCar, mdiHome, mdiKeyVariant, mdiLock, mdiPaw, mdiTag } from '@mdi/js';
import { Html, html } from './html';
import { buildPageUrl, type Page, type PageContext, type PublicTag } from './page';
import { PAGE_ASSETS } from './pageAssets';
import { renderIcon } from './parts';
import { TEXTS } from './texts';

const CATEGORY_ICONS: Record<TagCategory, string> = {
  car: mdiCar,
  luggage: mdiBagSuitcase,
  pet: mdiPaw,
  keys: mdiKeyVariant,
  home: mdiHome,
  other: mdiTag,
};

function renderTagHeading({ language }: PageContext, { label, category }: PublicTag): Html {
  return html`<div class="tag">
    ${renderIcon(CATEGORY_ICONS[category])}
    <div>
      <h1>${label}</h1>
      <p>${CATEGORY_NAMES[category][language]}</p>
    </div>
  </div>`;
}

function renderHeader({ context, path, tag }: Page): Html {
  const otherLanguage = getOtherLanguage(context.language);
  const switchUrl = buildPageUrl({ ...context, language: otherLanguage }, path);
  return html`<header>
    <div>
      ${renderIcon(BRAND_MARK_PATH)}
      <b>Dastak</b>
      <a href="${switchUrl}" lang="${otherLanguage}">${LANGUAGE_NAMES[otherLanguage]}</a>
    </div>
    ${tag && renderTagHeading(context, tag)}
  </header>`;
}

/** The whole document. The empty icon link prevents the request for `favicon.ico`. */
export function renderDocument(page: Page): string {
  const { context } = page;
  const texts = TEXTS[context.language];
  const { style, script } = PAGE_ASSETS[page.assetName];
  return html`<!doctype html>
    <html lang="${context.language}">
      <meta charset="utf-8" />
      <meta name="viewport" content="width=device-width" />
      <link rel="icon" href="data:," />
      <title>${page.title}</title>
      ${new Html(`<style>${style}</style>`)}${renderHeader(page)}
      <main>${page.content}</main>
      <footer>
        ${renderIcon(mdiLock)}${texts.numbersHidden}
        <a href="${buildPageUrl(context, 'showPrivacyPage')}">${texts.privacy}</a>
      </footer>
      ${script !== '' && new Html(`<script type="module">${script}</script>`)}
    </html>`.markup;
}
