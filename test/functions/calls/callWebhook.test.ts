import { MINUTE_MS } from '@dastak/domain/durations';
import { seedContact } from '../../../dev/demo/seedCallDemo';
import { seedOwner, seedTag } from '../../../dev/demo/seedOwner';
import { getOwnerReference } from '../../../functions/src/auth/owners';
import { getCallReference } from '../../../functions/src/calls/activeCalls';
import { getCollection, getOwnerCollection } from '../../../functions/src/platform/firestore';
import { createCallHelpers } from '../../support/callHelpers';
import { createTestServer } from '../../support/createTestServer';

const server = createTestServer();
const { dependencies } = server;
const { openSession, seedSession, dialNumber, createManualCall, listCallRecords } =
  createCallHelpers(dependencies);
const AUTHORIZATION = `Bearer ${dependencies.settings.CALL_WEBHOOK_SECRET}`;

function postWebhook(authorization: string, body: object, path = 'callWebhook') {
  return fetch(server.getUrl(path), {
    method: 'POST',
    headers: { authorization, 'content-type': 'application/json' },
    body: JSON.stringify(body),
  });
}

async function runSweeperAfter(minutes: number) {
  server.advanceClock(minutes * MINUTE_MS);
  await server.runTrigger('closeTimedOutCalls');
}

describe('requests', () => {
  test.each(['', 'Bearer', 'Bearer wrong', `${AUTHORIZATION}x`])(
    'the authorization "%s" gets 401',
    async (authorization) => {
      const { numbers } = await seedSession();
      const body = { event: 'route', callId: 'call', ...numbers, attemptIndex: 0 };
      expect((await postWebhook(authorization, body)).status).toBe(401);
    },
  );

  test('a GET gets 405', async () => {
    const response = await fetch(server.getUrl('callWebhook'), {
      headers: { authorization: AUTHORIZATION },
    });
    expect(response.status).toBe(405);
  });

  test('numbers in the URL are not read, and the 400 names the missing fields', async () => {
    const { numbers } = await seedSession();
    const path = `callWebhook?${new URLSearchParams({ ...numbers }).toString()}`;
    const response = await postWebhook(
      AUTHORIZATION,
      { event: 'route', callId: 'call', attemptIndex: 0 },
      path,
    );
    expect([response.status, await response.json()]).toEqual([
      400,
      { invalidFields: ['from', 'to'] },
    ]);
  });

  test('the call id of another caller connects nobody', async () => {
    const [first, second] = await Promise.all([seedSession(), seedSession()]);
    const call = createManualCall(first.numbers);
    await call.sendRoute(0);
    expect(await createManualCall(second.numbers, call.callId).sendRoute(0)).toMatchObject({
      announcement: 'serviceUnavailable',
    });
  });

  test('a later attempt of an unknown call connects nobody', async () => {
    const { numbers } = await seedSession();
    expect(await createManualCall(numbers).sendRoute(1)).toMatchObject({
      announcement: 'serviceUnavailable',
    });
  });
});

describe('faulty delivery', () => {
  test.each([
    [['duplicate']],
    [['reorder']],
    [['loseAnswered']],
    [['duplicate', 'reorder']],
  ] as const)('the faults %j give one record with the right outcome', async (faults) => {
    const { owner, numbers } = await seedSession();
    await seedContact(dependencies, owner);
    await dialNumber(numbers, { answeredBy: 1, durationSec: 48, faults: [...faults] });
    expect(await listCallRecords(owner)).toMatchObject([
      { outcome: 'rolled_over', durationSec: 48 },
    ]);
  });

  test('concurrent copies of the first request count as one call', async () => {
    const { owner, numbers } = await seedSession();
    const call = createManualCall(numbers);
    // A session allows 5 dials, so the sixth copy would be refused if each were counted.
    const instructions = await Promise.all(Array.from({ length: 6 }, () => call.sendRoute(0)));
    expect(instructions).toMatchObject(Array(6).fill({ number: owner.phone }));
  });

  test('concurrent copies of the ended event give one record', async () => {
    const { owner, numbers } = await seedSession();
    const call = createManualCall(numbers);
    await call.sendRoute(0);
    await Promise.all([call.sendEnded(0, 30), call.sendEnded(0, 30)]);
    expect(await listCallRecords(owner)).toHaveLength(1);
  });

  test('a request repeated after the end of the call rings nobody', async () => {
    const call = createManualCall((await seedSession()).numbers);
    await call.sendRoute(0);
    await call.sendEnded(0, 30);
    expect(await call.sendRoute(0)).toMatchObject({ action: 'announce' });
  });

  test('a caller who hangs up while the owner rings is recorded as missed', async () => {
    const { owner, numbers } = await seedSession();
    const call = createManualCall(numbers);
    await call.sendRoute(0);
    await call.sendEnded(null, 12);
    expect(await listCallRecords(owner)).toMatchObject([{ outcome: 'missed', durationSec: 0 }]);
  });

  test('a call that rang out is recorded without its ended event', async () => {
    const { owner, numbers } = await seedSession();
    await dialNumber(numbers, { faults: ['loseEnded'] });
    expect(await listCallRecords(owner)).toMatchObject([{ outcome: 'missed' }]);
  });

  test('an answered call without its ended event is closed after the timeout', async () => {
    const { owner, numbers } = await seedSession();
    await dialNumber(numbers, { answeredBy: 0, faults: ['loseEnded'] });
    await runSweeperAfter(20);
    expect(await listCallRecords(owner)).toMatchObject([{ outcome: 'answered', durationSec: 0 }]);
  });

  test('a call that can still be connected is not closed', async () => {
    const { owner, numbers } = await seedSession();
    await dialNumber(numbers, { answeredBy: 0, faults: ['loseEnded'] });
    await runSweeperAfter(15);
    expect(await listCallRecords(owner)).toEqual([]);
  });

  test('an ended event after the timeout adds no second record', async () => {
    const { owner, numbers } = await seedSession();
    const call = createManualCall(numbers);
    await call.sendRoute(0);
    await runSweeperAfter(20);
    await call.sendEnded(0, 30);
    expect(await listCallRecords(owner)).toHaveLength(1);
  });

  test('events of an unknown call store nothing', async () => {
    const call = createManualCall({ from: '', to: '' });
    await call.sendAnswered(0);
    await call.sendEnded(0, 30);
    expect((await getCallReference(dependencies, call.callId).get()).exists).toBe(false);
  });
});

describe('stored data', () => {
  function clearCallHistory(ownerId: string) {
    return Promise.all(
      (['callRecords', 'callers'] as const).map((name) =>
        dependencies.firestore.recursiveDelete(getOwnerCollection(dependencies, ownerId, name)),
      ),
    );
  }

  test('an event after account deletion recreates nothing', async () => {
    const { owner, numbers } = await seedSession();
    const call = createManualCall(numbers);
    await call.sendRoute(0);
    const ownerReference = getOwnerReference(dependencies, owner.ownerId);
    await dependencies.firestore.recursiveDelete(ownerReference);
    await call.sendEnded(0, 30);
    expect(await ownerReference.listCollections()).toEqual([]);
    expect((await getCallReference(dependencies, call.callId).get()).exists).toBe(false);
  });

  test('a repeated event does not restore a cleared record', async () => {
    const { owner, numbers } = await seedSession();
    const call = createManualCall(numbers);
    await call.sendRoute(0);
    await call.sendEnded(0, 30);
    await clearCallHistory(owner.ownerId);
    await call.sendEnded(0, 30);
    expect(await listCallRecords(owner)).toEqual([]);
  });

  test('a call that ends after the history was cleared has a caller to block', async () => {
    const { owner, numbers } = await seedSession();
    await dialNumber(numbers);
    const call = createManualCall(numbers);
    await call.sendRoute(0);
    await clearCallHistory(owner.ownerId);
    await call.sendEnded(0, 30);
    const [record] = await listCallRecords(owner);
    const caller = await getOwnerCollection(dependencies, owner.ownerId, 'callers')
      .doc(record!.callerId)
      .get();
    expect(caller.data()).toMatchObject({ blocked: false });
  });

  test('one caller has different ids under two owners', async () => {
    const { owner, numbers } = await seedSession();
    const otherTag = await seedTag(dependencies, await seedOwner(dependencies));
    await dialNumber(numbers);
    await dialNumber(await openSession(otherTag, numbers.from));
    const records = [...(await listCallRecords(owner)), ...(await listCallRecords(otherTag))];
    expect(new Set(records.map(({ callerId }) => callerId)).size).toBe(2);
  });

  test('a finished call leaves no real number in its documents or the log', async () => {
    const { owner, numbers } = await seedSession();
    const contact = await seedContact(dependencies, owner);
    await dialNumber(numbers, { answeredBy: 1 });
    const snapshots = await Promise.all([
      getCollection(dependencies, 'proxySessions').where('ownerId', '==', owner.ownerId).get(),
      getCollection(dependencies, 'activeCalls').where('ownerId', '==', owner.ownerId).get(),
      getOwnerCollection(dependencies, owner.ownerId, 'callers').get(),
      getOwnerCollection(dependencies, owner.ownerId, 'callRecords').get(),
    ]);
    const documents = snapshots.flatMap(({ docs }) =>
      docs.map((document) => [document.id, document.data()]),
    );
    expect(documents).toHaveLength(4);
    for (const phone of [numbers.from, owner.phone, contact.phone])
      expect(JSON.stringify([documents, server.logEntries])).not.toContain(phone.slice(3));
  });
});
