import { MINUTE_MS } from '@dastak/domain/durations';
import { maskPhoneNumber } from '@dastak/domain/phoneNumber';
import { seedContact } from '../../../dev/demo/seedCallDemo';
import { generatePhone, seedOwner, seedTag } from '../../../dev/demo/seedOwner';
import { getOwnerReference } from '../../../functions/src/auth/owners';
import { DAILY_CALL_LIMIT } from '../../../functions/src/calls/startCall';
import { getContactCollection } from '../../../functions/src/contacts/emergencyContacts';
import { consumeQuota } from '../../../functions/src/platform/rateLimit';
import { getTagCollection } from '../../../functions/src/tags/tags';
import { createCallHelpers } from '../../support/callHelpers';
import { createTestServer } from '../../support/createTestServer';

const { dependencies, advanceClock, advanceToNextWindow } = createTestServer();
const { openSession, seedSession, dialNumber, createManualCall, listCallRecords, setBlocked } =
  createCallHelpers(dependencies);

function buildRejection(announcement: string) {
  return { dialAttempts: [], announcement };
}

describe('admission', () => {
  test('the owner rings for 25 s from the proxy number, for a call of at most 15 minutes', async () => {
    const { owner, numbers } = await seedSession();
    expect(await createManualCall(numbers).sendRoute(0)).toEqual({
      action: 'dial',
      number: owner.phone,
      displayedNumber: numbers.to,
      timeoutSec: 25,
      maxDurationSec: 900,
    });
  });

  test('an answered call is recorded with its tag, masked caller and duration', async () => {
    const { owner, tag, numbers } = await seedSession();
    await dialNumber(numbers, { answeredBy: owner.phone, durationSec: 72 });
    expect(await listCallRecords(owner)).toMatchObject([
      {
        outcome: 'answered',
        durationSec: 72,
        tagId: tag.id,
        tagLabel: tag.label,
        maskedCaller: maskPhoneNumber(numbers.from),
      },
    ]);
  });

  test.each(['', '0', '91', '+91', '0091'])(
    'numbers that the carrier prefixes with "%s" are routed',
    async (prefix) => {
      const { owner, numbers } = await seedSession();
      const call = await dialNumber({
        from: prefix + numbers.from.slice(3),
        to: prefix + numbers.to.slice(3),
      });
      expect(call.dialAttempts).toMatchObject([{ number: owner.phone }]);
    },
  );

  test.each(['+919000000001', '', 'anonymous', '+14155550100'])(
    'the caller id "%s" hears wrongNumber',
    async (from) => {
      const { numbers } = await seedSession();
      expect(await dialNumber({ ...numbers, from })).toEqual(buildRejection('wrongNumber'));
    },
  );

  test.each([{ status: 'suspended' as const }, { allowCall: false }])(
    'a tag changed to %j after the request hears tagUnavailable',
    async (changes) => {
      const { tag, numbers } = await seedSession();
      await getTagCollection(dependencies, tag.ownerId).doc(tag.id).update(changes);
      expect(await dialNumber(numbers)).toEqual(buildRejection('tagUnavailable'));
    },
  );

  test('a deleted tag hears tagUnavailable', async () => {
    const { tag, numbers } = await seedSession();
    await getTagCollection(dependencies, tag.ownerId).doc(tag.id).delete();
    expect(await dialNumber(numbers)).toEqual(buildRejection('tagUnavailable'));
  });

  test('a session stops routing as soon as the owner document is deleted', async () => {
    const { owner, numbers } = await seedSession();
    await getOwnerReference(dependencies, owner.ownerId).delete();
    expect(await dialNumber(numbers)).toEqual(buildRejection('tagUnavailable'));
  });

  test('a rejected call leaves no record', async () => {
    const { owner, numbers } = await seedSession();
    advanceClock(10 * MINUTE_MS);
    await dialNumber(numbers);
    expect(await listCallRecords(owner)).toEqual([]);
  });

  test('an owner who rings the proxy number back hears noReturnCalls', async () => {
    const { owner, numbers } = await seedSession();
    await dialNumber(numbers);
    expect(await dialNumber({ ...numbers, from: owner.phone })).toEqual(
      buildRejection('noReturnCalls'),
    );
  });

  test('a contact who rings the proxy number back hears noReturnCalls', async () => {
    const { owner, numbers } = await seedSession();
    const contact = await seedContact(dependencies, owner);
    await dialNumber(numbers);
    expect(await dialNumber({ ...numbers, from: contact.phone })).toEqual(
      buildRejection('noReturnCalls'),
    );
  });

  test('a call past the daily limit of the owner hears serviceUnavailable', async () => {
    advanceToNextWindow(DAILY_CALL_LIMIT.windowMs);
    const { owner, numbers } = await seedSession();
    for (let count = 0; count < DAILY_CALL_LIMIT.maxCount; count++)
      await consumeQuota(dependencies, DAILY_CALL_LIMIT, owner.ownerId);
    expect(await dialNumber(numbers)).toEqual(buildRejection('serviceUnavailable'));
  });
});

describe('rollover', () => {
  async function seedRollover() {
    const session = await seedSession();
    const second = await seedContact(dependencies, session.owner, { name: 'Papa', priority: 2 });
    const first = await seedContact(dependencies, session.owner, { name: 'Asha', priority: 1 });
    return { ...session, first, second };
  }

  test('a contact who is the caller is not rung', async () => {
    const { owner, tag, first, second } = await seedRollover();
    const call = await dialNumber(await openSession(tag, first.phone));
    expect(call.dialAttempts).toMatchObject([{ number: owner.phone }, { number: second.phone }]);
  });

  test('contacts ring for 20 s each in priority order, from the proxy number', async () => {
    const { owner, first, second, numbers } = await seedRollover();
    expect(await dialNumber(numbers)).toEqual({
      dialAttempts: [
        { number: owner.phone, displayedNumber: numbers.to, timeoutSec: 25 },
        { number: first.phone, displayedNumber: numbers.to, timeoutSec: 20 },
        { number: second.phone, displayedNumber: numbers.to, timeoutSec: 20 },
      ],
      announcement: 'nobodyAnswered',
    });
  });

  test('the record names the contact who answered', async () => {
    const { owner, second, numbers } = await seedRollover();
    await dialNumber(numbers, { answeredBy: second.phone, durationSec: 48 });
    expect(await listCallRecords(owner)).toMatchObject([
      {
        outcome: 'rolled_over',
        rolledToContactId: second.id,
        rolledToContactName: 'Papa',
        durationSec: 48,
      },
    ]);
  });

  test('a decline by the owner ends the call as missed', async () => {
    const { owner, numbers } = await seedRollover();
    const call = await dialNumber(numbers, { declinedBy: owner.phone });
    expect(call.dialAttempts).toHaveLength(1);
    expect(await listCallRecords(owner)).toMatchObject([{ outcome: 'missed', durationSec: 0 }]);
  });

  test('a decline by a contact moves on to the next', async () => {
    const { first, numbers } = await seedRollover();
    expect((await dialNumber(numbers, { declinedBy: first.phone })).dialAttempts).toHaveLength(3);
  });

  test.each(['busy', 'unreachable'] as const)(
    'an owner who is %s rolls over',
    async (previousResult) => {
      const { first, numbers } = await seedRollover();
      const call = createManualCall(numbers);
      await call.sendRoute(0);
      expect(await call.sendRoute(1, previousResult)).toMatchObject({ number: first.phone });
    },
  );

  test('the targets are fixed when the call starts', async () => {
    const { owner, first, numbers } = await seedRollover();
    const call = createManualCall(numbers);
    await call.sendRoute(0);
    await getContactCollection(dependencies, owner.ownerId).doc(first.id).update({ priority: 3 });
    expect(await call.sendRoute(1, 'noAnswer')).toMatchObject({ number: first.phone });
  });

  test('expiry does not end a call that is ringing', async () => {
    const { first, numbers } = await seedRollover();
    const call = createManualCall(numbers);
    await call.sendRoute(0);
    advanceClock(11 * MINUTE_MS);
    expect(await call.sendRoute(1, 'noAnswer')).toMatchObject({ number: first.phone });
  });

  test('account deletion ends a call that is ringing', async () => {
    const { owner, numbers } = await seedRollover();
    const call = createManualCall(numbers);
    await call.sendRoute(0);
    await getOwnerReference(dependencies, owner.ownerId).delete();
    expect(await call.sendRoute(1, 'noAnswer')).toEqual({
      action: 'announce',
      announcement: 'tagUnavailable',
    });
  });
});

describe('blocking', () => {
  async function seedBlockedSession() {
    const session = await seedSession();
    await dialNumber(session.numbers);
    await setBlocked(session.owner, session.numbers.from, true);
    return session;
  }

  test('a block applies to a session that is already open', async () => {
    const { owner, numbers } = await seedBlockedSession();
    expect(await dialNumber(numbers)).toEqual(buildRejection('busy'));
    expect(await listCallRecords(owner)).toMatchObject([
      { outcome: 'missed' },
      { outcome: 'blocked' },
    ]);
  });

  test('a blocked call is recorded once when its events are duplicated', async () => {
    const { owner, numbers } = await seedBlockedSession();
    expect(await dialNumber(numbers, { faults: ['duplicate'] })).toEqual(buildRejection('busy'));
    expect(await listCallRecords(owner)).toHaveLength(2);
  });

  test('a block does not affect another caller', async () => {
    const { tag } = await seedBlockedSession();
    expect((await dialNumber(await openSession(tag, generatePhone()))).dialAttempts).toHaveLength(
      1,
    );
  });

  test('a block does not affect another owner', async () => {
    const { numbers } = await seedBlockedSession();
    const otherTag = await seedTag(dependencies, await seedOwner(dependencies));
    expect((await dialNumber(await openSession(otherTag, numbers.from))).dialAttempts).toHaveLength(
      1,
    );
  });

  test('an unblocked caller rings the owner again', async () => {
    const { owner, numbers } = await seedBlockedSession();
    await setBlocked(owner, numbers.from, false);
    expect((await dialNumber(numbers)).dialAttempts).toHaveLength(1);
  });

  test('a block made during a call is kept when that call ends', async () => {
    const { owner, numbers } = await seedSession();
    await dialNumber(numbers);
    const call = createManualCall(numbers);
    await call.sendRoute(0);
    await setBlocked(owner, numbers.from, true);
    await call.sendEnded(0, 10);
    expect(await dialNumber(numbers)).toEqual(buildRejection('busy'));
  });
});
