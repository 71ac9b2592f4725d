import { MINUTE_MS } from '@dastak/domain/durations';
import { generatePhone } from '../../../dev/demo/seedOwner';
import { CALL_REQUEST_LIMIT } from '../../../functions/src/calls/openProxySession';
import { createTestServer } from '../../support/createTestServer';
import { createFinderFixtures } from '../../support/finderFixtures';

const server = createTestServer();
const { createFinder, seedOwnedTag } = createFinderFixtures(server.dependencies);

test('the page has the proxy number as a tel: link and as text', async () => {
  const page = await createFinder().requestCall((await seedOwnedTag()).code, generatePhone());
  const numberText = page.document.querySelector('#number')!.text;
  expect(numberText).toMatch(/^080 4000 00\d\d$/);
  expect(page.html).toContain(`href="tel:+91${numberText.slice(1).replaceAll(' ', '')}"`);
});

test("the page has the caller's last 2 digits and neither real number", async () => {
  const tag = await seedOwnedTag();
  const page = await createFinder().requestCall(tag.code, '9812345621');
  expect(page.text).toContain('SIM ending in 21.');
  expect(page.html).not.toMatch(new RegExp(`9812345621|${tag.owner.phone.slice(3)}`));
});

test('every way of typing a number gives the same proxy number', async () => {
  const [tag, finder] = [await seedOwnedTag(), createFinder()];
  const proxyNumbers = new Set<string>();
  for (const phone of ['9123456780', '091234 56780', '+91 91234-56780', '९१२३४५६७८०'])
    proxyNumbers.add(await finder.requestProxyNumber(tag.code, phone));
  expect(proxyNumbers.size).toBe(1);
});

test.each([
  ['', 'Enter your mobile number'],
  ['91234', 'too short'],
  ['+91 91234567801', 'too long'],
  ['+44 7700 900123', 'Indian number'],
  ['011 2345 6789', 'starts with 6'],
  ['"call me"', 'digits only'],
])('"%s" is refused with the reason and kept', async (phone, reason) => {
  const page = await createFinder().requestCall((await seedOwnedTag()).code, phone);
  expect(page).toMatchObject({ status: 400, text: expect.stringContaining(reason) });
  expect(page.document.querySelector('#phone')?.getAttribute('value')).toBe(phone);
});

test.each([
  [{ status: 'suspended' }, 'This tag is not active'],
  [{ allowCall: false }, 'turned calls off'],
  [{ allowCall: false, allowMessage: false }, 'not taking messages or calls'],
] as const)('a tag with %j gives no number', async (overrides, expectedText) => {
  const page = await createFinder().requestCall(
    (await seedOwnedTag(overrides)).code,
    generatePhone(),
  );
  expect(page).toMatchObject({ status: 403, text: expect.stringContaining(expectedText) });
});

test('a gateway failure says "Try later"', async () => {
  server.services.faults.set('calls', 'reject');
  const page = await createFinder().requestCall((await seedOwnedTag()).code, generatePhone());
  expect(page).toMatchObject({ status: 503, text: expect.stringContaining('Try later') });
});

test('the request limit says when to retry', async () => {
  const [tag, finder] = [await seedOwnedTag(), createFinder()];
  for (let index = 0; index < CALL_REQUEST_LIMIT.maxCount; index++)
    await finder.requestCall(tag.code, generatePhone());
  const page = await finder.requestCall(tag.code, generatePhone());
  expect(page).toMatchObject({ status: 429, text: expect.stringContaining('in 60 minutes') });
});

test('a language switch keeps the deadline', async () => {
  const finder = createFinder();
  const page = await finder.requestCall((await seedOwnedTag()).code, generatePhone());
  server.advanceClock(9 * MINUTE_MS);
  expect((await finder.followLink(page, 'header a')).text).toContain('अभी कॉल करें');
  server.advanceClock(MINUTE_MS);
  expect((await finder.followLink(page, 'header a')).status).toBe(410);
});
