import { parseScanUrl } from '@dastak/domain/stickers/stickerCode';
import { buildScanUrl } from '@dastak/domain/tags/tagCode';
import { createFinderFixtures } from '../support/finderFixtures';
import { createFirstReleaseServer } from './firstReleaseServer';

const { createFinder } = createFinderFixtures(createFirstReleaseServer().dependencies);

test('a QR code holds PUBLIC_BASE_URL/scanTag/CODE', () => {
  expect(buildScanUrl('https://tags.example', '7KQ4M2XD')).toBe(
    'https://tags.example/scanTag/7KQ4M2XD',
  );
});

test("a printed URL opens its tag's scan page", async () => {
  const { document } = await createFinder().requestPage('scanTag/7KQ4M2XD');
  expect(document.querySelector('h1')?.text).toBe('White Swift');
});

test.each([
  ['https://tags.example/scanTag/01234567', '01234567'],
  ['https://tags.example/scanTag/89ABCDEF', '89ABCDEF'],
  ['https://tags.example/scanTag/GHJKMNPQ', 'GHJKMNPQ'],
  ['https://asia-south1-dastak.cloudfunctions.net/scanTag/RSTVWXYZ', 'RSTVWXYZ'],
])("the app's scanner reads %s as %s", (url, expectedCode) => {
  expect(parseScanUrl(url)).toBe(expectedCode);
});
