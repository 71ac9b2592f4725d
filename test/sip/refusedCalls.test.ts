import { maskPhoneNumber } from '@dastak/domain/phoneNumber';
import { getTimeBefore } from '../../dev/demo/seedOwner';
import { expireProxySession } from '../../dev/fakes/expireProxySession';
import { getCallerReference } from '../../functions/src/calls/callers';
import { computeCallerId } from '../../functions/src/calls/proxySessions';
import {
  createSipFixture,
  dependencies,
  findExposedNumbers,
  listDialledNumbers,
  seedSession,
  type CompletedCall,
  type SeededSession,
} from './support/createSipFixture';
import { caller } from './support/sippSteps';

const { runCall } = createSipFixture();
const callerSteps = [caller.dial, caller.awaitAnnouncement, caller.awaitRejection];

async function callOnExpiredSession(session: SeededSession): Promise<CompletedCall> {
  await expireProxySession(dependencies, { from: session.callerPhone, to: session.proxyNumber });
  return runCall(session, { callerSteps });
}

async function callAsBlockedCaller(session: SeededSession): Promise<CompletedCall> {
  const { ownerId } = session.owner;
  const callerId = computeCallerId(dependencies, ownerId, session.callerPhone);
  await getCallerReference(dependencies, { ownerId, callerId }).create({
    numberHash: callerId,
    maskedDisplay: maskPhoneNumber(session.callerPhone),
    blocked: true,
    createdAt: getTimeBefore(dependencies, 0),
  });
  return runCall(session, { callerSteps });
}

function callWithWithheldNumber(session: SeededSession): Promise<CompletedCall> {
  return runCall(session, { callerSteps, callerNumber: 'anonymous' });
}

describe.each([
  { name: 'an expired session', run: callOnExpiredSession, announcement: 'expired', outcomes: [] },
  {
    name: 'a blocked caller',
    run: callAsBlockedCaller,
    announcement: 'busy',
    outcomes: ['blocked'],
  },
  {
    name: 'a withheld number',
    run: callWithWithheldNumber,
    announcement: 'wrongNumber',
    outcomes: [],
  },
])('$name', ({ run, announcement, outcomes }) => {
  let call: CompletedCall;

  beforeAll(async () => {
    call = await run(await seedSession());
  });

  it(`plays the whole ${announcement} announcement`, () => {
    expect(call.caller.heardAudio).toEqual([announcement]);
  });

  it('dials nobody', () => {
    expect(listDialledNumbers(call)).toEqual([]);
  });

  it(`leaves ${outcomes[0] ? `a ${outcomes[0]}` : 'no'} record`, () => {
    expect(call.records.map(({ outcome }) => outcome)).toEqual(outcomes);
  });

  it('exposes no real number', () => {
    expect(findExposedNumbers(call)).toEqual([]);
  });
});
