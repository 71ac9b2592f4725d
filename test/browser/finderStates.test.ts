import { LANGUAGES } from '@dastak/domain/language';
import axe from 'axe-core';
import type { Browser, Page } from 'playwright-core';
import {
  FINDER_STATES,
  openFinderState,
  type FinderState,
} from '../../dev/screenshots/finderStates';
import { launchBrowser } from '../../dev/stack/launchBrowser';
import { createTestServer } from '../support/createTestServer';
import { PHONE_USER_AGENT } from '../support/phoneUserAgent';

const EXPECTED_TEXTS: Record<FinderState, { en: string; hi: string }> = {
  active: { en: 'Please move your vehicle', hi: 'कृपया गाड़ी हटाइए' },
  'long-label': { en: 'Your pet is safe with me', hi: 'आपका पालतू मेरे पास है' },
  'calls-off': { en: 'turned calls off', hi: 'कॉल बंद रखी है' },
  'messages-off': { en: 'Messages are off', hi: 'संदेश बंद हैं' },
  'both-off': { en: 'not taking messages or calls', hi: 'संदेश और कॉल बंद' },
  suspended: { en: 'This tag is not active', hi: 'यह टैग चालू नहीं है' },
  unknown: { en: 'Unknown tag', hi: 'अनजान टैग' },
  unlinked: { en: 'Link a sticker', hi: 'स्टिकर जोड़ें' },
  'code-entry': { en: 'Type the tag’s code', hi: 'टैग का कोड लिखें' },
  'code-invalid': { en: 'Enter 8 letters and digits', hi: '8 अक्षर और अंक डालें' },
  'code-limit': { en: 'Too many wrong codes', hi: 'कई गलत कोड' },
  'message-invalid': { en: 'Write a message, or tap one', hi: 'ऊपर से कोई एक चुनें' },
  'message-limit': { en: 'try again in 60 minutes', hi: '60 मिनट बाद' },
  'body-too-large': { en: 'too long to send', hi: 'बहुत लंबा है' },
  sent: { en: 'Message sent', hi: 'संदेश चला गया' },
  replied: { en: 'I will be there in 5 minutes', hi: 'बस 5 मिनट' },
  'reply-expired': { en: 'This link has expired', hi: 'लिंक का समय खत्म' },
  'link-invalid': { en: 'This link does not work', hi: 'यह लिंक सही नहीं है' },
  'phone-entry': { en: 'Your mobile number', hi: 'आपका मोबाइल नंबर' },
  'phone-invalid': { en: 'This number is too long', hi: 'अंक ज़्यादा हैं' },
  'call-number': { en: 'Call now', hi: 'अभी कॉल करें' },
  'number-expired': { en: 'Get a new number', hi: 'नया नंबर पाएँ' },
  failure: { en: 'Something went wrong', hi: 'कुछ गड़बड़ हो गई' },
  'calls-unavailable': { en: 'Try later', hi: 'बाद में कोशिश करें' },
};

const { dependencies, services } = createTestServer();
let browser: Browser;

beforeAll(async () => (browser = await launchBrowser()));
afterAll(() => browser.close());

function rejectCalls() {
  services.faults.set('calls', 'reject');
}

/** Rule ids of axe-core, and `overflow` if the page scrolls sideways. */
async function findAccessibilityFaults(page: Page) {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate<axe.AxeResults>(
    'axe.run({ resultTypes: ["violations"] })',
  );
  const hasOverflow = await page.evaluate('document.documentElement.scrollWidth > innerWidth');
  return [...violations.map(({ id }) => id), ...(hasOverflow ? ['overflow'] : [])];
}

describe.each(LANGUAGES)('language=%s', (language) => {
  describe.each([true, false])('javaScriptEnabled=%s', (javaScriptEnabled) => {
    const scriptErrors: string[] = [];
    let page: Page;

    beforeAll(async () => {
      // One colour scheme per language checks the contrast of both without doubling the run.
      const colorScheme = language === 'en' ? 'light' : 'dark';
      const viewport = { width: 320, height: 640 };
      page = await browser.newPage({
        userAgent: PHONE_USER_AGENT,
        viewport,
        javaScriptEnabled,
        colorScheme,
      });
      page.on('pageerror', (error) => scriptErrors.push(error.message));
      page.on('console', (message) => {
        if (message.text().includes('Content Security Policy')) scriptErrors.push(message.text());
      });
    });
    afterAll(() => page.close());

    test.each(FINDER_STATES)('%s is shown without faults', async (state) => {
      await openFinderState({ page, language, dependencies, rejectCalls }, state);
      expect(await page.innerText('main')).toContain(EXPECTED_TEXTS[state][language]);
      expect(scriptErrors.splice(0)).toEqual([]);
      // axe-core is a script itself.
      if (javaScriptEnabled) expect(await findAccessibilityFaults(page)).toEqual([]);
    });
  });
});
