import { createTestServer } from '../../support/createTestServer';
import { createFinderFixtures } from '../../support/finderFixtures';

const server = createTestServer();
const { createFinder, seedOwnedTag } = createFinderFixtures(server.dependencies);

test.each([
  ['scan', (tagCode: string) => createFinder().openScanPage(tagCode)],
  ['confirmation', (tagCode: string) => createFinder().sendMessage(tagCode, { message: 'Hello' })],
  ['call number', (tagCode: string) => createFinder().requestCall(tagCode, '9123456780')],
  ['unknown tag', () => createFinder().openScanPage('00000000')],
])('the %s page has the privacy headers and no cookie', async (_name, requestPage) => {
  const headers = Object.fromEntries((await requestPage((await seedOwnedTag()).code)).headers);
  expect(headers).toMatchObject({
    'cache-control': 'no-store',
    'referrer-policy': 'no-referrer',
    'x-robots-tag': 'noindex',
    'content-security-policy': expect.stringMatching(/^default-src 'none'.*frame-ancestors 'none'/),
  });
  expect(headers['content-security-policy']).not.toContain('unsafe');
  expect(headers).not.toHaveProperty('set-cookie');
});

test.each([
  ['gzip, br', 'br'],
  ['gzip', 'gzip'],
  ['identity', null],
])('Accept-Encoding "%s" gives the encoding %s', async (acceptEncoding, expectedEncoding) => {
  const page = await createFinder().requestPage('scanTag', {
    headers: { 'accept-encoding': acceptEncoding },
  });
  expect(page.headers.get('content-encoding')).toBe(expectedEncoding);
  expect(page.text).toContain('Tag code');
});

test('an unsupported method is refused', async () => {
  const page = await createFinder().requestPage('scanTag/7KQ4M2XD', { method: 'DELETE' });
  expect([page.status, page.headers.get('allow')]).toEqual([405, 'HEAD, GET']);
});

test('a POST without a form gets a finished page', async () => {
  const page = await createFinder().requestPage('sendMessage', { method: 'POST' });
  expect(page).toMatchObject({ status: 404, text: expect.stringContaining('Unknown tag') });
});
