import { HOUR_MS, MINUTE_MS } from '@dastak/domain/durations';
import { generatePhone, seedOwner, seedTag, type SeededTag } from '../../../dev/demo/seedOwner';
import { expireProxySession } from '../../../dev/fakes/expireProxySession';
import { CALL_REQUEST_LIMIT } from '../../../functions/src/calls/openProxySession';
import { getCollection } from '../../../functions/src/platform/firestore';
import { createCallHelpers } from '../../support/callHelpers';
import { generateClientAddress } from '../../support/clientAddress';
import { createTestServer } from '../../support/createTestServer';

const server = createTestServer();
const { dependencies } = server;
const { openSession, seedSession, dialNumber, createManualCall, listCallRecords } =
  createCallHelpers(dependencies);
const POOL_SIZE = dependencies.settings.PROXY_NUMBERS.length;

async function seedTags(count: number) {
  const owner = await seedOwner(dependencies);
  return Promise.all(Array.from({ length: count }, () => seedTag(dependencies, owner)));
}

async function countSessions(tag: SeededTag) {
  return (await getCollection(dependencies, 'proxySessions').where('tagId', '==', tag.id).get())
    .size;
}

describe('allocation', () => {
  test('asking again for the same tag gives the same number for a new 10 minutes', async () => {
    const { tag, numbers } = await seedSession();
    server.advanceClock(9 * MINUTE_MS);
    expect(await openSession(tag, numbers.from)).toEqual(numbers);
    server.advanceClock(9 * MINUTE_MS);
    expect((await dialNumber(numbers)).dialAttempts).toHaveLength(1);
  });

  test('concurrent requests of one caller for different tags never share a number', async () => {
    const from = generatePhone();
    const sessions = await Promise.all(
      (await seedTags(POOL_SIZE)).map((tag) => openSession(tag, from)),
    );
    expect(new Set(sessions.map(({ to }) => to)).size).toBe(POOL_SIZE);
  });

  test('concurrent requests of one caller for one tag create one session', async () => {
    const [tag] = await seedTags(1);
    const from = generatePhone();
    await Promise.all(Array.from({ length: 5 }, () => openSession(tag!, from)));
    expect(await countSessions(tag!)).toBe(1);
  });

  test('two callers on one proxy number reach their own owners', async () => {
    const first = await seedSession();
    const secondOwner = await seedOwner(dependencies);
    // The pool is rotated by the caller's number, so this caller starts at the same proxy number.
    const secondCaller = `+${Number(first.numbers.from) - POOL_SIZE}`;
    const secondNumbers = await openSession(await seedTag(dependencies, secondOwner), secondCaller);
    const calls = await Promise.all([dialNumber(first.numbers), dialNumber(secondNumbers)]);
    expect(calls.flatMap((call) => call.dialAttempts)).toMatchObject([
      { number: first.owner.phone, displayedNumber: first.numbers.to },
      { number: secondOwner.phone, displayedNumber: first.numbers.to },
    ]);
  });

  test('an exhausted pool is refused until 30 minutes after a number expires', async () => {
    const from = generatePhone();
    for (const tag of await seedTags(POOL_SIZE)) await openSession(tag, from);
    const [otherTag] = await seedTags(1);
    server.advanceClock(39 * MINUTE_MS);
    await expect(openSession(otherTag!, from)).rejects.toMatchObject({
      code: 'gatewayUnavailable',
    });
    expect(await countSessions(otherTag!)).toBe(0);
    server.advanceClock(MINUTE_MS);
    await openSession(otherTag!, from);
    expect(await countSessions(otherTag!)).toBe(1);
  });

  test.each(['reject', 'permanentFailure', 'hang'] as const)(
    'the gateway fault %s leaves no session',
    async (fault) => {
      const [tag] = await seedTags(1);
      server.services.faults.set('calls', fault);
      await expect(openSession(tag!)).rejects.toMatchObject({ code: 'gatewayUnavailable' });
      expect(await countSessions(tag!)).toBe(0);
    },
  );

  test('one IP address is limited across tags for an hour', async () => {
    const clientAddress = generateClientAddress();
    const [lastTag, ...tags] = await seedTags(CALL_REQUEST_LIMIT.maxCount + 1);
    for (const tag of tags) await openSession(tag, generatePhone(), clientAddress);
    await expect(openSession(lastTag!, generatePhone(), clientAddress)).rejects.toMatchObject({
      code: 'rateLimited',
    });
    server.advanceClock(HOUR_MS);
    await openSession(lastTag!, generatePhone(), clientAddress);
    expect(await countSessions(lastTag!)).toBe(1);
  });
});

describe('expiry', () => {
  test('an answered call can be redialled for 5 minutes and no longer', async () => {
    const { numbers } = await seedSession();
    await dialNumber(numbers, { answeredBy: 0 });
    server.advanceClock(4 * MINUTE_MS);
    expect((await dialNumber(numbers)).dialAttempts).toHaveLength(1);
    server.advanceClock(MINUTE_MS);
    expect((await dialNumber(numbers)).announcement).toBe('expired');
  });

  test('a missed call leaves the deadline as it is', async () => {
    const { numbers } = await seedSession();
    await dialNumber(numbers);
    server.advanceClock(9 * MINUTE_MS);
    expect((await dialNumber(numbers)).dialAttempts).toHaveLength(1);
  });

  test('a call that outlasts the deadline can still be redialled', async () => {
    const { numbers } = await seedSession();
    const call = createManualCall(numbers);
    await call.sendRoute(0);
    await call.sendAnswered(0);
    server.advanceClock(14 * MINUTE_MS);
    await call.sendEnded(0, 14 * 60);
    expect((await dialNumber(numbers)).dialAttempts).toHaveLength(1);
  });

  test('a late ended event does not extend the session', async () => {
    const { numbers } = await seedSession();
    const call = createManualCall(numbers);
    await call.sendRoute(0);
    await call.sendAnswered(0);
    server.advanceClock(7 * MINUTE_MS);
    await call.sendEnded(0, 60);
    expect((await dialNumber(numbers)).announcement).toBe('expired');
  });

  test('the end of an earlier call does not shorten a renewed session', async () => {
    const { tag, numbers } = await seedSession();
    const call = createManualCall(numbers);
    await call.sendRoute(0);
    await openSession(tag, numbers.from);
    await call.sendEnded(0, 30);
    server.advanceClock(9 * MINUTE_MS);
    expect((await dialNumber(numbers)).dialAttempts).toHaveLength(1);
  });

  test('a session allows 5 dials, also when they are concurrent', async () => {
    const { owner, numbers } = await seedSession();
    const calls = await Promise.all(Array.from({ length: 7 }, () => dialNumber(numbers)));
    expect(calls.filter(({ announcement }) => announcement === 'expired')).toHaveLength(2);
    expect(await listCallRecords(owner)).toHaveLength(5);
  });

  test('the simulator can expire a session', async () => {
    const { numbers } = await seedSession();
    await expireProxySession(dependencies, numbers);
    expect(await dialNumber(numbers)).toEqual({ dialAttempts: [], announcement: 'expired' });
  });
});
