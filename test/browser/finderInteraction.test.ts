import { MINUTE_MS } from '@dastak/domain/durations';
import { LANGUAGES } from '@dastak/domain/language';
import type { Browser, BrowserContextOptions, Page } from 'playwright-core';
import { generatePhone } from '../../dev/demo/seedOwner';
import { launchBrowser } from '../../dev/stack/launchBrowser';
import { generateClientAddress } from '../support/clientAddress';
import { createTestServer } from '../support/createTestServer';
import { createFinderFixtures } from '../support/finderFixtures';
import { PHONE_USER_AGENT } from '../support/phoneUserAgent';

const LOCATION_OPTIONS = {
  permissions: ['geolocation'],
  geolocation: { latitude: 12.971599, longitude: 77.594566 },
};
/** Replaces the location request with one that never answers and counts its calls. */
const SILENT_LOCATION_SCRIPT =
  'locationRequestCount = 0; navigator.geolocation.getCurrentPosition = () => locationRequestCount++';

const server = createTestServer();
const { seedOwnedTag, getEvents, updateLatestEvent } = createFinderFixtures(server.dependencies);
let browser: Browser;

beforeAll(async () => (browser = await launchBrowser()));
afterEach(() => Promise.all(browser.contexts().map((context) => context.close())));
afterAll(() => browser.close());

async function openScanPage({
  initScript = '',
  language = 'en',
  ...options
}: BrowserContextOptions & { initScript?: string; language?: string } = {}) {
  const tag = await seedOwnedTag();
  const page = await browser.newPage({
    userAgent: PHONE_USER_AGENT,
    viewport: { width: 360, height: 640 },
    extraHTTPHeaders: { 'x-forwarded-for': generateClientAddress() },
    ...options,
  });
  const requestUrls: string[] = [];
  page.on('request', (request) => requestUrls.push(request.url()));
  await page.addInitScript(initScript);
  if (options.javaScriptEnabled !== false) await page.clock.install();
  await page.goto(server.getUrl(`scanTag/${tag.code}?lang=${language}`));
  return { tag, page, requestUrls };
}

async function sendPreset(page: Page) {
  await page.click('[value=lightsOn]');
  await page.waitForSelector('#sent');
  await page.waitForLoadState();
}

async function requestNumber(page: Page) {
  await page.click('a[href*=requestCall]');
  await page.fill('#phone', generatePhone());
  await page.press('#phone', 'Enter');
  await page.waitForSelector('#number');
  await page.waitForLoadState();
}

describe('the scan page', () => {
  test.each(LANGUAGES)(
    'shows Call and the first preset at 360×640 in language=%s',
    async (language) => {
      const { page } = await openScanPage({ language });
      for (const selector of ['a[href*=requestCall]', '[name=presetKey]']) {
        const { y, height } = (await page.locator(selector).first().boundingBox())!;
        expect(y + height).toBeLessThanOrEqual(640);
      }
    },
  );

  test('sends a message of 500 emoji', async () => {
    const { page, tag } = await openScanPage();
    const message = '🚗'.repeat(500);
    await page.fill('#message', message);
    await page.getByRole('button', { name: 'Send message' }).click();
    await page.waitForSelector('#sent');
    expect(await getEvents(tag)).toMatchObject([{ message }]);
  });

  test('loads with one request', async () => {
    const { page, requestUrls } = await openScanPage();
    await page.waitForLoadState('networkidle');
    expect(requestUrls).toEqual([page.url()]);
  });

  test('counts code points', async () => {
    const { page } = await openScanPage();
    await page.fill('#message', ' 😀😀\n😀 ');
    expect(await page.innerText('#counter')).toBe('4/500');
  });

  test('does not submit text that is too long', async () => {
    const { page, requestUrls } = await openScanPage();
    await page.fill('#message', 'क'.repeat(2000));
    await page.getByRole('button', { name: 'Send message' }).click();
    expect(await page.innerText('#counter.error')).toBe('2000/500');
    expect(requestUrls).toHaveLength(1);
  });

  test('asks before a link discards typed text', async () => {
    const { page } = await openScanPage();
    await page.locator('#message').pressSequentially('Gate 2');
    page.on('dialog', (dialog) => void dialog.dismiss());
    await Promise.all([page.waitForEvent('dialog'), page.click('header a', { noWaitAfter: true })]);
    expect(await page.inputValue('#message')).toBe('Gate 2');
  });

  test('carries a language switch through a message and a call', async () => {
    const { page } = await openScanPage();
    await page.getByRole('link', { name: 'हिन्दी' }).click();
    await page.waitForURL(/lang=hi/);
    await sendPreset(page);
    await requestNumber(page);
    expect(await page.innerText('main')).toContain('अभी कॉल करें');
  });

  test('leaves no cookies or storage after a message and a call', async () => {
    const { page } = await openScanPage();
    await sendPreset(page);
    await requestNumber(page);
    expect(await page.context().storageState({ indexedDB: true })).toEqual({
      cookies: [],
      origins: [],
    });
    expect(await page.evaluate('sessionStorage.length')).toBe(0);
  });
});

describe('location', () => {
  test('is not requested until the box is ticked', async () => {
    const { page } = await openScanPage({ initScript: SILENT_LOCATION_SCRIPT });
    expect(await page.evaluate('locationRequestCount')).toBe(0);
    await page.check('[name=shareLocation]');
    expect(await page.evaluate('locationRequestCount')).toBe(1);
  });

  test('is rounded before it leaves the browser', async () => {
    const { page } = await openScanPage(LOCATION_OPTIONS);
    await page.check('[name=shareLocation]');
    const [request] = await Promise.all([page.waitForRequest(/sendMessage/), sendPreset(page)]);
    expect(request.postDataJSON()).toMatchObject({
      lat: '12.97',
      lng: '77.59',
      presetKey: 'lightsOn',
    });
  });

  test('is not sent after the box is cleared again', async () => {
    const { page, tag } = await openScanPage(LOCATION_OPTIONS);
    await page.check('[name=shareLocation]');
    await page.waitForSelector('[name=lat][value="12.97"]', { state: 'attached' });
    await page.uncheck('[name=shareLocation]');
    await sendPreset(page);
    expect(await getEvents(tag)).toMatchObject([{ lat: null, lng: null }]);
  });

  test.each([
    ['is denied', ''],
    ['is unsupported', 'delete Navigator.prototype.geolocation'],
    ['never answers', SILENT_LOCATION_SCRIPT],
  ])('that %s lets the message go, and the page says so', async (_name, initScript) => {
    const { page, tag } = await openScanPage({ initScript, permissions: [] });
    await page.check('[name=shareLocation]');
    await page.click('[value=lightsOn]');
    await page.clock.fastForward(5000);
    await page.getByText('the message went without it').waitFor();
    expect(await getEvents(tag)).toMatchObject([{ presetKey: 'lightsOn', lat: null }]);
  });

  test('that is denied does not move the presets', async () => {
    const { page } = await openScanPage({ permissions: [] });
    const preset = page.locator('[value=lightsOn]');
    const initialBox = await preset.boundingBox();
    await page.check('[name=shareLocation]');
    await page.waitForSelector('#noLocation');
    expect(await preset.boundingBox()).toEqual(initialBox);
  });

  test('is not offered without JavaScript', async () => {
    const { page } = await openScanPage({ javaScriptEnabled: false });
    expect(await page.isVisible('[name=shareLocation]')).toBe(false);
  });
});

describe('sending once', () => {
  test('holds for two taps on a slow link', async () => {
    const { page, tag } = await openScanPage();
    const { x, y } = (await page.locator('[value=lightsOn]').boundingBox())!;
    // The first POST reaches the server, and its response is lost.
    const firstPost = new Promise((resolve) => {
      void page.route(
        /sendMessage/,
        async (route) => resolve(await route.fetch().then(() => route.fulfill({ status: 204 }))),
        { times: 1 },
      );
    });
    await page.mouse.click(x + 20, y + 20);
    await firstPost;
    await sendPreset(page);
    expect(await getEvents(tag)).toHaveLength(1);
  });

  test.each([true, false])(
    'holds for a reload with javaScriptEnabled=%s',
    async (javaScriptEnabled) => {
      const { page, tag } = await openScanPage({ javaScriptEnabled });
      await sendPreset(page);
      await page.reload();
      expect(await page.innerText('main')).toContain('Message sent');
      expect(await getEvents(tag)).toHaveLength(1);
    },
  );
});

describe('the reply', () => {
  test('appears without a reload', async () => {
    const { page, tag } = await openScanPage();
    await sendPreset(page);
    await updateLatestEvent(tag, { replyKey: 'onMyWay' });
    await page.clock.fastForward(3000);
    await page.waitForSelector('#reply');
    expect(await page.innerText('#replyText')).toBe('On my way');
  });

  test('replaces the sentence that announces it', async () => {
    const { page, tag } = await openScanPage();
    await sendPreset(page);
    const announcement = page.getByText('A reply will appear here.');
    await announcement.waitFor();
    await updateLatestEvent(tag, { replyKey: 'onMyWay' });
    await page.clock.fastForward(3000);
    await page.waitForSelector('#reply');
    expect(await announcement.isVisible()).toBe(false);
  });

  test('is polled for 10 minutes, and then has a refresh link', async () => {
    const { page, requestUrls } = await openScanPage();
    await sendPreset(page);
    await Promise.all([page.waitForResponse(/showReply/), page.clock.fastForward(10 * MINUTE_MS)]);
    const requestCount = requestUrls.length;
    await page.clock.runFor(MINUTE_MS);
    expect(await page.isVisible('#refresh')).toBe(true);
    expect(requestUrls).toHaveLength(requestCount);
  });

  test('has a refresh link without JavaScript', async () => {
    const { page, tag } = await openScanPage({ javaScriptEnabled: false });
    await sendPreset(page);
    await updateLatestEvent(tag, { replyKey: 'thankYou' });
    await page.getByRole('link', { name: 'Check for a reply' }).click();
    await page.waitForSelector('#reply');
    expect(await page.innerText('#replyText')).toBe('Thank you');
  });
});

describe('the call number', () => {
  test('stays on one line at a page zoom of 200%', async () => {
    const { page } = await openScanPage({ viewport: { width: 180, height: 320 } });
    await requestNumber(page);
    const lineCount = await page.locator('#number').evaluate((element) => {
      const range = document.createRange();
      range.selectNodeContents(element);
      return range.getClientRects().length;
    });
    expect(lineCount).toBe(1);
  });

  test.each([
    ['with the Clipboard API', ''],
    ['where the Clipboard API is denied', 'navigator.clipboard.writeText = () => Promise.reject()'],
  ])('is copied %s', async (_name, initScript) => {
    const { page } = await openScanPage({
      initScript,
      permissions: ['clipboard-read', 'clipboard-write'],
    });
    await requestNumber(page);
    await page.getByRole('button', { name: 'Copy number' }).click();
    await page.getByText('Copied').waitFor();
    expect(String(await page.evaluate('navigator.clipboard.readText()')).trim()).toBe(
      await page.innerText('#number'),
    );
  });

  test('counts down', async () => {
    const { page } = await openScanPage();
    await requestNumber(page);
    await page.clock.fastForward(4 * MINUTE_MS + 1000);
    expect(await page.innerText('#countdown')).toMatch(/^Works for 5:\d\d$/);
  });

  test('gives way to the offer of a new number when it expires', async () => {
    const { page } = await openScanPage();
    await requestNumber(page);
    await page.clock.fastForward(10 * MINUTE_MS);
    expect(await page.innerText('main')).toMatch(/^This number has expired.*Get a new number/s);
  });

  test('has its expiry time without JavaScript', async () => {
    const { page } = await openScanPage({ javaScriptEnabled: false });
    await requestNumber(page);
    expect(await page.innerText('#countdown')).toMatch(/^Works until \d+:\d\d\s[ap]m$/);
  });
});
