import {
  COLLECTION_TEXTS,
  DATA_PROMISE,
  RECIPIENT_TEXTS,
} from '@dastak/domain/account/privacyTexts';
import { LANGUAGES } from '@dastak/domain/language';
import { seedOwner, seedTag } from '../../../dev/demo/seedOwner';
import { createTestServer } from '../../support/createTestServer';
import { createFinderFixtures } from '../../support/finderFixtures';

const server = createTestServer();
const { dependencies } = server;
const { createFinder } = createFinderFixtures(dependencies);

describe.each(LANGUAGES)('in language %s', (language) => {
  test.each([
    ['collection', COLLECTION_TEXTS],
    ['recipient', RECIPIENT_TEXTS],
  ])('the page explains every %s', async (_kind, statements) => {
    const { text } = await createFinder().requestPage(`showPrivacyPage?lang=${language}`);
    const bodies = Object.values(statements).map(({ body }) => body[language]);
    expect(bodies.filter((body) => !text.includes(body))).toEqual([]);
  });

  test("a scan page links to it in the owner's language", async () => {
    const tag = await seedTag(dependencies, await seedOwner(dependencies, { language }));
    const finder = createFinder();
    const page = await finder.followLink(await finder.openScanPage(tag.code), 'footer a');
    expect(page.document.querySelector('h1')?.text).toBe(DATA_PROMISE.title[language]);
  });
});

test('the page links to the configured grievance contact', async () => {
  const { html } = await createFinder().requestPage('showPrivacyPage');
  expect(html).toContain(`href="mailto:${dependencies.settings.GRIEVANCE_CONTACT}"`);
});

test('an unknown language shows English', async () => {
  const { text } = await createFinder().requestPage('showPrivacyPage?lang=fr');
  expect(text).toContain(DATA_PROMISE.title.en);
});
