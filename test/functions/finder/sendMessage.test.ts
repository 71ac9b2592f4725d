import { MINUTE_MS } from '@dastak/domain/durations';
import type { SeededTag } from '../../../dev/demo/seedOwner';
import { getOwnerReference } from '../../../functions/src/auth/owners';
import type { FinderClient } from '../../support/finderClient';
import { createTestServer } from '../../support/createTestServer';
import { createFinderFixtures } from '../../support/finderFixtures';

const server = createTestServer();
const { createFinder, seedOwnedTag, getTagReference, getEvents } = createFinderFixtures(
  server.dependencies,
);

afterEach(() => jest.restoreAllMocks());

/** Returns each response's status. */
async function sendMessages(finder: FinderClient, tag: SeededTag, count: number) {
  const statuses = [];
  for (let index = 0; index < count; index++)
    statuses.push(
      (await finder.postForm('sendMessage', { code: tag.code, message: 'Hello' })).status,
    );
  return statuses;
}

describe('content', () => {
  test('a preset is stored by key, in place of the scan', async () => {
    const tag = await seedOwnedTag();
    await createFinder().sendMessage(tag.code, { presetKey: 'lightsOn' });
    expect(await getEvents(tag)).toMatchObject([
      { presetKey: 'lightsOn', message: null, lat: null },
    ]);
  });

  test('the scan of another finder stays', async () => {
    const tag = await seedOwnedTag();
    await createFinder().openScanPage(tag.code);
    await createFinder().sendMessage(tag.code, { message: 'Hello' });
    expect(await getEvents(tag)).toMatchObject([{ message: null }, { message: 'Hello' }]);
  });

  test('text typed before a preset is tapped goes with it', async () => {
    const tag = await seedOwnedTag();
    const page = await createFinder().sendMessage(tag.code, {
      presetKey: 'lightsOn',
      message: 'Gate 2',
    });
    expect(page.document.querySelector('#sent')?.text).toBe('Your lights are on\nGate 2');
  });

  test.each([
    ['500 emoji', '😀'.repeat(500), '😀'.repeat(500)],
    ['markup', '<b>Car</b> & "co"', '<b>Car</b> & "co"'],
    ['two lines', ' Gate 2\r\nLights on\r\n', 'Gate 2\nLights on'],
  ])('%s is stored and shown as typed', async (_name, message, expected) => {
    const tag = await seedOwnedTag();
    const page = await createFinder().sendMessage(tag.code, { message });
    expect(page.document.querySelector('#sent')?.text).toBe(expected);
    expect(await getEvents(tag)).toMatchObject([{ message: expected }]);
  });

  test.each([
    ['501 emoji', '😀'.repeat(501), 'too long'],
    ['long markup', '</textarea><b>'.repeat(40), 'too long'],
    ['white space', '  ', 'Write a message'],
  ])('%s is refused and kept in the field', async (_name, message, reason) => {
    const tag = await seedOwnedTag();
    const page = await createFinder().postForm('sendMessage', { code: tag.code, message });
    expect(page).toMatchObject({ status: 400, text: expect.stringContaining(reason) });
    expect(page.document.querySelector('textarea')?.text).toBe(message);
    expect(await getEvents(tag)).toEqual([]);
  });

  test('a precise location is rounded', async () => {
    const tag = await seedOwnedTag();
    await createFinder().sendMessage(tag.code, { message: 'Here', lat: 12.971599, lng: 77.594566 });
    expect(await getEvents(tag)).toMatchObject([{ lat: 12.97, lng: 77.59 }]);
  });

  test('a failure page repeats the location only rounded', async () => {
    jest.spyOn(server.dependencies.firestore, 'getAll').mockRejectedValue(new Error('UNAVAILABLE'));
    const page = await createFinder().postForm('sendMessage', {
      code: '7KQ4M2XD',
      message: 'Here',
      lat: 12.971599,
      lng: 77.594566,
    });
    expect(page.html).toMatch(/value="12\.97".*value="77\.59"/);
  });

  test('a body over 16 KB is refused before any read', async () => {
    const readSpy = jest.spyOn(server.dependencies.firestore, 'getAll');
    const page = await createFinder().postForm('sendMessage', {
      code: '7KQ4M2XD',
      message: 'a'.repeat(16 * 1024),
    });
    expect(page).toMatchObject({ status: 413, text: expect.stringContaining('too long to send') });
    expect(readSpy).not.toHaveBeenCalled();
  });
});

describe('a page opened earlier', () => {
  test.each([
    [{ status: 'suspended' }, 'This tag is not active'],
    [{ allowMessage: false }, 'Your message was not sent'],
  ] as const)('cannot send after the change %j', async (changes, expectedText) => {
    const [tag, finder] = [await seedOwnedTag(), createFinder()];
    const scanPage = await finder.openScanPage(tag.code);
    await getTagReference(tag).update(changes);
    const page = await finder.submitForm(scanPage, { message: 'Hello' });
    expect(page).toMatchObject({ status: 403, text: expect.stringContaining(expectedText) });
    expect(await getEvents(tag)).toMatchObject([{ message: null }]);
  });

  test('writes nothing when the account is deleted between the read and the write', async () => {
    const tag = await seedOwnedTag();
    const { firestore } = server.dependencies;
    const readAll = firestore.getAll.bind(firestore);
    const ownerReference = getOwnerReference(server.dependencies, tag.ownerId);
    jest.spyOn(firestore, 'getAll').mockImplementation(async (...references) => {
      const snapshots = await readAll(...references);
      if (snapshots.some(({ id }) => id === tag.ownerId)) await ownerReference.delete();
      return snapshots;
    });
    expect(await sendMessages(createFinder(), tag, 1)).toEqual([404]);
    expect(await getEvents(tag)).toEqual([]);
  });
});

describe('a repeated POST', () => {
  test('from a double tap is stored once and counted once', async () => {
    const [tag, finder] = [await seedOwnedTag(), createFinder()];
    const scanPage = await finder.openScanPage(tag.code);
    const pages = await Promise.all(
      [1, 2].map(() => finder.submitForm(scanPage, { presetKey: 'lightsOn' })),
    );
    expect(pages).toMatchObject([{ status: 200 }, { status: 200 }]);
    expect(await getEvents(tag)).toHaveLength(1);
    expect(await sendMessages(finder, tag, 5)).toEqual([200, 200, 200, 200, 429]);
  });

  test('is confirmed even at the limit', async () => {
    const [tag, finder] = [await seedOwnedTag(), createFinder()];
    const scanPage = await finder.openScanPage(tag.code);
    await finder.submitForm(scanPage, { message: 'First' });
    await sendMessages(finder, tag, 4);
    expect((await finder.submitForm(scanPage, { message: 'First' })).status).toBe(200);
  });

  test('with other text is a new message', async () => {
    const [tag, finder] = [await seedOwnedTag(), createFinder()];
    const scanPage = await finder.openScanPage(tag.code);
    for (const message of ['First', 'Second']) await finder.submitForm(scanPage, { message });
    expect(await getEvents(tag)).toMatchObject([{ message: 'First' }, { message: 'Second' }]);
  });

  test('from the failure page sends the text that was typed', async () => {
    const [tag, finder] = [await seedOwnedTag(), createFinder()];
    const scanPage = await finder.openScanPage(tag.code);
    jest
      .spyOn(server.dependencies.firestore, 'getAll')
      .mockRejectedValueOnce(new Error('UNAVAILABLE'));
    const failurePage = await finder.submitForm(scanPage, { message: 'Say "hello"' });
    expect(failurePage.status).toBe(500);
    await finder.submitForm(failurePage);
    expect(await getEvents(tag)).toMatchObject([{ message: 'Say "hello"' }]);
  });
});

describe('the limit of 5 an hour', () => {
  test('stores exactly 5 of 20 concurrent messages', async () => {
    const [tag, finder] = [await seedOwnedTag(), createFinder()];
    const statuses = await Promise.all(
      Array.from({ length: 20 }, () => sendMessages(finder, tag, 1)),
    );
    expect(statuses.flat().sort()).toEqual([...Array(5).fill(200), ...Array(15).fill(429)]);
    expect(await getEvents(tag)).toHaveLength(5);
  });

  test('says when to retry and keeps the text', async () => {
    const [tag, finder] = [await seedOwnedTag(), createFinder()];
    await sendMessages(finder, tag, 5);
    server.advanceClock(20 * MINUTE_MS);
    const page = await finder.sendMessage(tag.code, { message: 'Sixth' });
    expect(page.text).toMatch(/Try later.*in 40 minutes/s);
    expect(page.headers.get('retry-after')).toBe('2400');
    expect(page.document.querySelector('textarea')?.text).toBe('Sixth');
  });

  test('is a sliding window', async () => {
    const [tag, finder] = [await seedOwnedTag(), createFinder()];
    await sendMessages(finder, tag, 1);
    server.advanceClock(30 * MINUTE_MS);
    await sendMessages(finder, tag, 4);
    server.advanceClock(30 * MINUTE_MS);
    expect(await sendMessages(finder, tag, 2)).toEqual([200, 429]);
  });

  test('is separate for each tag', async () => {
    const finder = createFinder();
    await sendMessages(finder, await seedOwnedTag(), 5);
    expect(await sendMessages(finder, await seedOwnedTag(), 1)).toEqual([200]);
  });

  test('is separate for two finders behind one trusted proxy', async () => {
    jest.replaceProperty(server.dependencies.settings, 'TRUSTED_PROXY_COUNT', 1);
    const tag = await seedOwnedTag();
    for (const address of ['203.0.113.1', '203.0.113.2'])
      await sendMessages(createFinder({ clientAddress: `${address}, 198.51.100.9` }), tag, 3);
    expect(await getEvents(tag)).toHaveLength(6);
  });

  test('ignores addresses that the client adds to X-Forwarded-For', async () => {
    const tag = await seedOwnedTag();
    await sendMessages(createFinder({ clientAddress: '203.0.113.3' }), tag, 5);
    expect(
      await sendMessages(createFinder({ clientAddress: '192.0.2.1, 203.0.113.3' }), tag, 1),
    ).toEqual([429]);
  });
});
