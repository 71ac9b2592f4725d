import { MINUTE_MS } from '@dastak/domain/durations';
import { TAG_CATEGORIES } from '@dastak/domain/tags/tag';
import { gzipSync } from 'node:zlib';
import { getOwnerReference } from '../../../functions/src/auth/owners';
import { SCAN_LIMIT } from '../../../functions/src/finder/scanEvents';
import { UNKNOWN_CODE_LIMIT } from '../../../functions/src/finder/tagLookup';
import { generateTagCode } from '../../../functions/src/tags/tagCodes';
import { PHONE_USER_AGENT } from '../../support/phoneUserAgent';
import { createTestServer } from '../../support/createTestServer';
import { createFinderFixtures } from '../../support/finderFixtures';

const server = createTestServer();
const { createFinder, seedOwnedTag, seedTagCode, getTagReference, getEvents } =
  createFinderFixtures(server.dependencies);

describe('the scan page', () => {
  test('reveals nothing of the owner in markup or headers', async () => {
    const tag = await seedOwnedTag({ vehicleNumber: 'KA01AB1234' }, { displayName: 'Asha Rao' });
    const page = await createFinder().openScanPage(tag.code);
    const response = page.html + JSON.stringify([...page.headers]);
    expect(page.text).toContain('White Swift');
    for (const secret of ['KA01AB1234', 'Asha', tag.owner.phone.slice(3), tag.ownerId, tag.id])
      expect(response).not.toContain(secret);
  });

  test('shows a label with markup as typed', async () => {
    const tag = await seedOwnedTag({ label: '<b>Car</b> & "co"' });
    const { document } = await createFinder().openScanPage(tag.code);
    expect(document.querySelector('h1')?.text).toBe('<b>Car</b> & "co"');
  });

  test.each(TAG_CATEGORIES)(
    'offers three presets in at most 3,900 gzip bytes for category=%s',
    async (category) => {
      const tag = await seedOwnedTag({ category, label: 'पूर्ति की सफ़ेद स्विफ्ट' });
      const page = await createFinder().openScanPage(tag.code, 'hi');
      expect(page.document.querySelectorAll('[name=presetKey]')).toHaveLength(3);
      expect(gzipSync(page.html).length).toBeLessThanOrEqual(3900);
    },
  );

  test('is in the language of the owner, whatever the browser prefers', async () => {
    const tag = await seedOwnedTag({}, { language: 'hi' });
    const page = await createFinder().requestPage(`scanTag/${tag.code}`, {
      headers: { 'accept-language': 'en-IN' },
    });
    expect(page.text).toContain('मालिक को कॉल करें');
  });

  test('ignores an unsupported language', async () => {
    const tag = await seedOwnedTag();
    expect((await createFinder().openScanPage(tag.code, 'fr')).text).toContain('Call the owner');
  });

  test('opens with a trailing slash and tracking parameters', async () => {
    const tag = await seedOwnedTag();
    const page = await createFinder().requestPage(
      `scanTag/${tag.code.toLowerCase()}/?fbclid=1&lang=hi&lang=en`,
    );
    expect(page.text).toContain('White Swift');
  });
});

describe('an unavailable tag', () => {
  test('that is suspended shows no label and logs no scan', async () => {
    const tag = await seedOwnedTag({ status: 'suspended' });
    const page = await createFinder().openScanPage(tag.code);
    expect(page.text).toContain('This tag is not active');
    expect(page.html).not.toMatch(/White Swift|requestCall|sendMessage/);
    expect(await getEvents(tag)).toEqual([]);
  });

  test('that is deleted is unknown', async () => {
    const page = await createFinder().openScanPage(
      await seedTagCode({ state: 'retired', ownerId: null }),
    );
    expect(page).toMatchObject({ status: 404, text: expect.stringContaining('Unknown tag') });
  });

  test('of a deleted account is unknown and logs no scan', async () => {
    const tag = await seedOwnedTag();
    await getOwnerReference(server.dependencies, tag.ownerId).delete();
    expect((await createFinder().openScanPage(tag.code)).status).toBe(404);
    expect(await getEvents(tag)).toEqual([]);
  });

  test.each(['ABC', '%E0%A4', '..%2Fowners', '%22%3E%3Cb%3E'])(
    'with the malformed code %s is unknown',
    async (segment) => {
      const page = await createFinder().openScanPage(segment);
      expect(page).toMatchObject({ status: 404, text: expect.stringContaining('Unknown tag') });
    },
  );

  test('without an owner uses the language of the browser', async () => {
    const page = await createFinder().requestPage('scanTag/00000000', {
      headers: { 'accept-language': 'hi-IN,hi;q=0.9,en;q=0.8' },
    });
    expect(page.text).toContain('अनजान टैग');
  });
});

describe('code entry', () => {
  test.each(['7kq4 m2xo', ' 7KQ4-M2X0 ', 'https://dastak.example/scanTag/7KQ4M2X0?lang=hi'])(
    'reads "%s" as the code',
    async (typedCode) => {
      await seedOwnedTag({ code: '7KQ4M2X0' });
      const page = await createFinder().requestPage(
        `scanTag?code=${encodeURIComponent(typedCode)}`,
      );
      expect(page.text).toContain('White Swift');
    },
  );

  test('keeps an invalid code', async () => {
    const page = await createFinder().requestPage('scanTag?code=%227KQ');
    expect(page.status).toBe(400);
    expect(page.document.querySelector('#code')?.getAttribute('value')).toBe('"7KQ');
  });
});

describe('guessing codes', () => {
  async function createLimitedFinder() {
    const { windowMs, maxCount } = UNKNOWN_CODE_LIMIT;
    server.advanceToNextWindow(windowMs);
    const finder = createFinder();
    await Promise.all(
      Array.from({ length: maxCount }, () => finder.openScanPage(generateTagCode())),
    );
    return finder;
  }

  test('past the limit is refused for a valid code too, until the stated time', async () => {
    const [tag, finder] = await Promise.all([seedOwnedTag(), createLimitedFinder()]);
    const page = await finder.openScanPage(tag.code);
    expect(page).toMatchObject({ status: 429, text: expect.stringContaining('in 10 minutes') });
    server.advanceClock(10 * MINUTE_MS);
    expect((await finder.openScanPage(tag.code)).status).toBe(200);
  });

  test('does not affect another address', async () => {
    const [tag] = await Promise.all([seedOwnedTag(), createLimitedFinder()]);
    expect((await createFinder().openScanPage(tag.code)).status).toBe(200);
  });
});

describe('scan logging', () => {
  test('stores an unread event without message or location', async () => {
    const tag = await seedOwnedTag();
    await createFinder().openScanPage(tag.code);
    expect(await getEvents(tag)).toEqual([
      {
        tagId: tag.id,
        tagLabel: 'White Swift',
        tagCategory: 'car',
        at: expect.anything(),
        message: null,
        presetKey: null,
        lat: null,
        lng: null,
        read: false,
        replyKey: null,
      },
    ]);
  });

  test('sets lastScanAt', async () => {
    const tag = await seedOwnedTag();
    await createFinder().openScanPage(tag.code);
    const [event] = await getEvents(tag);
    expect((await getTagReference(tag).get()).get('lastScanAt')).toEqual(event!.at);
  });

  test.each([
    [
      'a CUBOT phone',
      'Mozilla/5.0 (Linux; Android 11; CUBOT NOTE 20) AppleWebKit/537.36 (KHTML, like Gecko) Chrome/120.0.0.0 Mobile Safari/537.36',
    ],
    [
      'an Android WebView',
      'Mozilla/5.0 (Linux; Android 9; RMX1941 Build/PPR1.180610.011; wv) AppleWebKit/537.36 (KHTML, like Gecko) Version/4.0 Chrome/74.0.3729.136 Mobile Safari/537.36',
    ],
    [
      'the Google app',
      'Mozilla/5.0 (iPhone; CPU iPhone OS 17_4 like Mac OS X) AppleWebKit/605.1.15 (KHTML, like Gecko) GSA/311.0.622341119 Mobile/15E148 Safari/604.1',
    ],
    [
      'a JioPhone',
      'Mozilla/5.0 (Mobile; LYF/F90M/LYF-F90M-000-02-28-130318; Android; rv:48.0) Gecko/48.0 Firefox/48.0 KAIOS/2.0',
    ],
  ])('counts %s', async (_name, userAgent) => {
    const tag = await seedOwnedTag();
    await createFinder({ userAgent }).openScanPage(tag.code);
    expect(await getEvents(tag)).toHaveLength(1);
  });

  test.each([
    ['a WhatsApp preview', { headers: { 'user-agent': 'WhatsApp/2.24.1 A' } }],
    ['a crawler', { headers: { 'user-agent': 'Mozilla/5.0 (compatible; Googlebot/2.1)' } }],
    ['a prefetch', { headers: { 'sec-purpose': 'prefetch;prerender' } }],
    ['HEAD', { method: 'HEAD' }],
  ])('answers but ignores %s', async (_name, init) => {
    const tag = await seedOwnedTag();
    expect((await createFinder().requestPage(`scanTag/${tag.code}`, init)).status).toBe(200);
    expect(await getEvents(tag)).toEqual([]);
  });

  test('that fails still shows the page', async () => {
    const tag = await seedOwnedTag();
    jest.spyOn(server.dependencies.firestore, 'batch').mockImplementationOnce(() => {
      throw new Error('RESOURCE_EXHAUSTED');
    });
    expect((await createFinder().openScanPage(tag.code)).text).toContain('Call the owner');
    expect(server.logEntries.at(-1)).toMatchObject({ message: 'Scan was not logged' });
  });

  test('counts concurrent loads once', async () => {
    const [tag, finder] = [await seedOwnedTag(), createFinder()];
    await Promise.all(Array.from({ length: 5 }, () => finder.openScanPage(tag.code)));
    expect(await getEvents(tag)).toHaveLength(1);
  });

  test.each([
    [9, 1],
    [10, 2],
  ])('a reload after %i minutes makes %i events in all', async (minutes, expectedCount) => {
    const [tag, finder] = [await seedOwnedTag(), createFinder()];
    await finder.openScanPage(tag.code);
    server.advanceClock(minutes * MINUTE_MS);
    await finder.openScanPage(tag.code, 'hi');
    expect(await getEvents(tag)).toHaveLength(expectedCount);
  });

  test('stays within the limit when one address sends many user agents at once', async () => {
    server.advanceToNextWindow(SCAN_LIMIT.windowMs);
    const [tag, { clientAddress }] = [await seedOwnedTag(), createFinder()];
    const finders = Array.from({ length: SCAN_LIMIT.maxCount + 10 }, (_, index) =>
      createFinder({ clientAddress, userAgent: `${PHONE_USER_AGENT}.${index}` }),
    );
    await Promise.all(finders.map((finder) => finder.openScanPage(tag.code)));
    expect((await getEvents(tag)).length).toBeLessThanOrEqual(SCAN_LIMIT.maxCount);
  });

  test('stops at the limit when one address keeps changing its user agent', async () => {
    server.advanceToNextWindow(SCAN_LIMIT.windowMs);
    const [tag, { clientAddress }] = [await seedOwnedTag(), createFinder()];
    for (let index = 0; index <= SCAN_LIMIT.maxCount; index++)
      await createFinder({ clientAddress, userAgent: `${PHONE_USER_AGENT}.${index}` }).openScanPage(
        tag.code,
      );
    expect(await getEvents(tag)).toHaveLength(SCAN_LIMIT.maxCount);
  });
});
