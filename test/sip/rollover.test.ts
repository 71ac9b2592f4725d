import { SECOND_MS } from '@dastak/domain/durations';
import { seedContact, type SeededContact } from '../../dev/demo/seedCallDemo';
import {
  createSipFixture,
  dependencies,
  findExposedNumbers,
  listDialledNumbers,
  seedSession,
  type CompletedCall,
  type SeededSession,
} from './support/createSipFixture';
import { callee, caller } from './support/sippSteps';
import { overrideDialInstruction } from './support/startWebhookRelay';

const { runCall } = createSipFixture();
let session: SeededSession;
let contact: SeededContact;
let call: CompletedCall;

async function seedSessionWithContact(): Promise<void> {
  session = await seedSession();
  contact = await seedContact(dependencies, session.owner);
}

describe('a call that the owner leaves ringing and a contact answers', () => {
  beforeAll(async () => {
    await seedSessionWithContact();
    call = await runCall(session, {
      callerSteps: [
        caller.dial,
        caller.awaitAnswer,
        caller.speak,
        caller.pause(2000),
        caller.hangUp,
      ],
      calleeSteps: [
        ...[callee.awaitCall, callee.ring, callee.awaitCancel, callee.confirmCancel],
        ...[callee.awaitCall, callee.ring, callee.answer, callee.speak, callee.awaitHangUp],
      ],
    });
  });

  it('dials the owner, then the contact', () => {
    expect(listDialledNumbers(call)).toEqual([session.owner.phone, contact.phone]);
  });

  it("rings the owner's phone for 25 s", () => {
    const [invite] = call.callee.messages;
    const cancel = call.callee.messages.find(({ text }) => text.startsWith('CANCEL'));
    // Only the lower bound is independent of the machine's load.
    const ringDurationSec = (cancel!.receivedAtMs - invite!.receivedAtMs) / SECOND_MS;
    expect(Math.round(ringDurationSec)).toBeGreaterThanOrEqual(25);
  });

  it('shows the proxy number to the contact', () => {
    const invite = call.callee.messages.find(({ text }) => text.includes(contact.phone));
    expect(invite?.text).toContain(`From: <sip:${session.proxyNumber}@`);
  });

  it('carries audio in both directions', () => {
    expect(call).toMatchObject({
      caller: { heardAudio: ['calleeSpeech'] },
      callee: { heardAudio: ['callerSpeech'] },
    });
  });

  it('is recorded as rolled over to the contact', () => {
    expect(call.records).toMatchObject([{ outcome: 'rolled_over', rolledToContactId: contact.id }]);
  });

  it('exposes no real number', () => {
    expect(findExposedNumbers(call, [contact.phone])).toEqual([]);
  });
});

describe('a call to a busy owner whose contact is unreachable', () => {
  beforeAll(async () => {
    await seedSessionWithContact();
    call = await runCall(session, {
      callerSteps: [caller.dial, caller.awaitAnnouncement, caller.awaitRejection],
      calleeSteps: [
        ...[callee.awaitCall, callee.replyBusy],
        // The carrier's message continues during the gateway's announcement.
        ...[
          callee.awaitCall,
          callee.playCarrierMessage,
          callee.replyUnreachable,
          callee.pause(3000),
        ],
      ],
    });
  });

  it('plays only the nobodyAnswered announcement', () => {
    expect(call.caller.heardAudio).toEqual(['nobodyAnswered']);
  });

  it('is recorded as missed', () => {
    expect(call.records).toMatchObject([{ outcome: 'missed' }]);
  });

  it('exposes no real number', () => {
    expect(findExposedNumbers(call, [contact.phone])).toEqual([]);
  });
});

describe('a call that the owner declines', () => {
  beforeAll(async () => {
    await seedSessionWithContact();
    call = await runCall(session, {
      callerSteps: [caller.dial, caller.awaitAnnouncement, caller.cancel],
      calleeSteps: [callee.awaitCall, callee.ring, callee.decline, callee.pause(2000)],
    });
  });

  it('does not dial the contact', () => {
    expect(listDialledNumbers(call)).toEqual([session.owner.phone]);
  });

  it('exposes no real number', () => {
    expect(findExposedNumbers(call)).toEqual([]);
  });
});

describe('a caller who hangs up while the owner is ringing', () => {
  beforeAll(async () => {
    await seedSessionWithContact();
    call = await runCall(session, {
      callerSteps: [caller.dial, caller.awaitRingback, caller.cancel],
      calleeSteps: [
        callee.awaitCall,
        callee.ring,
        callee.awaitCancel,
        callee.confirmCancel,
        callee.pause(1000),
      ],
    });
  });

  it('is not rolled over', () => {
    expect(listDialledNumbers(call)).toEqual([session.owner.phone]);
  });

  it('is recorded as missed', () => {
    expect(call.records).toMatchObject([{ outcome: 'missed', durationSec: 0 }]);
  });

  it('exposes no real number', () => {
    expect(findExposedNumbers(call)).toEqual([]);
  });
});

it('connects the contact when the owner answers after the ring timeout', async () => {
  await seedSessionWithContact();
  call = await runCall(session, {
    interceptor: overrideDialInstruction({ timeoutSec: 2 }),
    callerSteps: [caller.dial, caller.awaitAnswer, caller.hangUp],
    calleeSteps: [
      ...[callee.awaitCall, callee.ring, callee.awaitCancel, callee.answerLate],
      ...[callee.awaitCall, callee.answer, callee.awaitHangUp],
    ],
  });

  expect(call.records).toMatchObject([{ outcome: 'rolled_over', rolledToContactId: contact.id }]);
});
