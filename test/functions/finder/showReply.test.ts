import { MINUTE_MS } from '@dastak/domain/durations';
import { createTestServer } from '../../support/createTestServer';
import { createFinderFixtures } from '../../support/finderFixtures';

const server = createTestServer();
const { createFinder, seedOwnedTag, updateLatestEvent } = createFinderFixtures(server.dependencies);

async function sendPreset(language = 'en') {
  const [tag, finder] = [await seedOwnedTag(), createFinder()];
  const page = await finder.submitForm(await finder.openScanPage(tag.code, language), {
    presetKey: 'lightsOn',
  });
  return {
    tag,
    finder,
    page,
    replyUrl: page.document.querySelector('#refresh')!.getAttribute('href')!,
  };
}

test("the reply is in the finder's language", async () => {
  const { tag, finder, page } = await sendPreset('hi');
  await updateLatestEvent(tag, { replyKey: 'onMyWay' });
  expect((await finder.refreshReply(page)).text).toContain('रास्ते में हूँ');
});

test('the link works from another address', async () => {
  const { page } = await sendPreset();
  expect((await createFinder().refreshReply(page)).text).toContain('Your lights are on');
});

test.each(['text/html', 'application/json'])(
  '%s is the same after the owner reads the message',
  async (accept) => {
    const { tag, finder, replyUrl } = await sendPreset();
    const unreadPage = await finder.requestPage(replyUrl, { headers: { accept } });
    await updateLatestEvent(tag, { read: true });
    expect((await finder.requestPage(replyUrl, { headers: { accept } })).html).toBe(
      unreadPage.html,
    );
  },
);

test.each([
  [59, 200],
  [60, 410],
])('after %i minutes the link answers %i', async (minutes, expectedStatus) => {
  const { finder, page } = await sendPreset();
  server.advanceClock(minutes * MINUTE_MS);
  expect((await finder.refreshReply(page)).status).toBe(expectedStatus);
});

test('the link holds no readable identifier', async () => {
  const { tag, replyUrl } = await sendPreset();
  const token = /showReply\/([\w-]+)/.exec(replyUrl)![1]!;
  const content = token + Buffer.from(token, 'base64url').toString('latin1');
  for (const identifier of [tag.code, tag.id, tag.ownerId])
    expect(content).not.toContain(identifier);
});

test.each([
  ['truncated', (url: string) => url.replace(/.{4}\?/, '?')],
  ['nearly empty', () => 'showReply/abc'],
  ['used for a call number', (url: string) => url.replace('showReply', 'showCallNumber')],
])('a link that is %s shows no message', async (_name, changeUrl) => {
  const { finder, replyUrl } = await sendPreset();
  expect(await finder.requestPage(changeUrl(replyUrl))).toMatchObject({
    status: 404,
    text: expect.stringContaining('This link does not work'),
  });
});
