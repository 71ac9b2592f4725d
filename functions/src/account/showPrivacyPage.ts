import {
  DATA_INVENTORY,
  filterCollections,
  type CollectionName,
  type Retention,
} from '@dastak/domain/account/inventory';
import {
  COLLECTION_TEXTS,
  DATA_PROMISE,
  READER_TEXTS,
  RECIPIENT_TEXTS,
  RETENTION_TEXTS,
  type Statement,
} from '@dastak/domain/account/privacyTexts';
import type { Language } from '@dastak/domain/language';
import { mdiChevronDown, mdiShieldLockOutline } from '@mdi/js';
import { createFinderHandler } from '../finder/createFinderHandler';
import { html, type Html } from '../finder/pages/html';
import type { Page, PageContext } from '../finder/pages/page';
import { renderIcon, renderSummary } from '../finder/pages/parts';
import { PRIVACY_PAGE_TEXTS } from './privacyPageTexts';

const FUNCTION_NAME = 'showPrivacyPage';

function renderList(items: string[]): Html {
  return html`<ul>
    ${items.map((item) => html`<li>${item}</li>`)}
  </ul>`;
}

function renderDefinition({ title, body }: Statement, language: Language): Html {
  return html`<dt>${title[language]}</dt>
    <dd>${body[language]}</dd>`;
}

function renderCollection(name: CollectionName, language: Language): Html {
  const reader = READER_TEXTS[DATA_INVENTORY[name].reader][language];
  return html`${renderDefinition(COLLECTION_TEXTS[name], language)}
    <dd>${PRIVACY_PAGE_TEXTS[language].whoCanSee}: ${reader}</dd>`;
}

/** The collections that share `retention`, collapsed under its description. */
function renderRetentionGroup(retention: Retention, language: Language): Html {
  const names = filterCollections((policy) => policy.retention === retention);
  return html`<details>
    <summary>${RETENTION_TEXTS[retention][language]}${renderIcon(mdiChevronDown)}</summary>
    <dl>${names.map((name) => renderCollection(name, language))}</dl>
  </details>`;
}

function buildPrivacyPage(context: PageContext, grievanceContact: string): Page {
  const { language } = context;
  const texts = PRIVACY_PAGE_TEXTS[language];
  const retentions = Object.keys(RETENTION_TEXTS) as Retention[];
  const summary = renderSummary(
    {
      iconPath: mdiShieldLockOutline,
      tone: 'neutral',
      title: DATA_PROMISE.title[language],
      text: DATA_PROMISE.body[language],
    },
    1,
  );
  const content = html`${summary}${texts.promises.map((promise) => html`<p>${promise}</p>`)}
    <h2>${texts.finderTitle}</h2>
    ${renderList(texts.finderFacts)}
    <h2>${texts.ownerTitle}</h2>
    <p>${texts.ownerIntro}</p>
    ${renderList(texts.ownerRights)}
    <p>${texts.ownerSettings}</p>
    <h2>${texts.recipientsTitle}</h2>
    <dl>
      ${Object.values(RECIPIENT_TEXTS).map((recipient) => renderDefinition(recipient, language))}
    </dl>
    <h2>${texts.inventoryTitle}</h2>
    ${retentions.map((retention) => renderRetentionGroup(retention, language))}
    <h2>${texts.contactTitle}</h2>
    <p>${texts.contactIntro}</p>
    <a class="button outlined" href="mailto:${grievanceContact}">${grievanceContact}</a>`;
  return { context, path: FUNCTION_NAME, title: texts.title, assetName: 'article', content };
}

export default createFinderHandler(FUNCTION_NAME, {
  GET: ({ settings }, { context }) =>
    Promise.resolve(buildPrivacyPage(context, settings.GRIEVANCE_CONTACT)),
});
