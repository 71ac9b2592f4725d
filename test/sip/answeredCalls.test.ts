import {
  createSipFixture,
  findExposedNumbers,
  joinMessages,
  listDialledNumbers,
  seedSession,
  type CompletedCall,
} from './support/createSipFixture';
import { callee, caller } from './support/sippSteps';
import { overrideDialInstruction } from './support/startWebhookRelay';

describe('on a trunk that uses the +91 prefix', () => {
  const { runCall } = createSipFixture();
  let call: CompletedCall;

  describe('a call that the owner answers', () => {
    beforeAll(async () => {
      call = await runCall(await seedSession(), {
        callerSteps: [
          caller.dial,
          caller.awaitAnswer,
          caller.speak,
          caller.pause(3000),
          caller.hangUp,
        ],
        calleeSteps: [
          callee.awaitCall,
          callee.ring,
          callee.answer,
          callee.speak,
          callee.awaitHangUp,
        ],
      });
    });

    it('dials the owner', () => {
      expect(listDialledNumbers(call)).toEqual([call.session.owner.phone]);
    });

    it('shows the proxy number to the owner', () => {
      expect(call.callee.messages[0]?.text).toContain(`From: <sip:${call.session.proxyNumber}@`);
    });

    it("carries the caller's audio to the owner", () => {
      expect(call.callee.heardAudio).toEqual(['callerSpeech']);
    });

    it("carries the owner's audio to the caller", () => {
      expect(call.caller.heardAudio).toEqual(['calleeSpeech']);
    });

    it('is recorded as answered', () => {
      expect(call.records).toMatchObject([{ outcome: 'answered' }]);
    });

    it('is recorded with its duration', () => {
      expect(call.records[0]?.durationSec).toBeGreaterThanOrEqual(2);
    });

    it('exposes no real number', () => {
      expect(findExposedNumbers(call)).toEqual([]);
    });
  });

  describe("a call in which the owner's carrier plays a message before the answer", () => {
    beforeAll(async () => {
      call = await runCall(await seedSession(), {
        callerSteps: [caller.dial, caller.awaitAnswer, caller.pause(2000), caller.hangUp],
        calleeSteps: [
          callee.awaitCall,
          callee.playCarrierMessage,
          callee.pause(2000),
          callee.stopAudio,
          callee.pause(1000),
          callee.answer,
          callee.speak,
          callee.awaitHangUp,
        ],
      });
    });

    it('lets the caller hear only what follows the answer', () => {
      expect(call.caller.heardAudio).toEqual(['calleeSpeech']);
    });

    it('signals ringing without SDP, so that the ringback tone is local', () => {
      const progressReplies = call.caller.messages.filter(({ text }) => /^SIP\/2.0 18/.test(text));
      expect(progressReplies).toMatchObject([
        { text: expect.stringMatching(/^SIP\/2.0 180 Ringing[^]*Content-Length: +0\r/) },
      ]);
    });

    it('is recorded as answered', () => {
      expect(call.records).toMatchObject([{ outcome: 'answered' }]);
    });

    it('exposes no real number', () => {
      expect(findExposedNumbers(call)).toEqual([]);
    });
  });

  describe('a call that both sides renegotiate and the owner ends', () => {
    beforeAll(async () => {
      call = await runCall(await seedSession(), {
        callerSteps: [
          caller.dial,
          caller.awaitAnswer,
          caller.refreshSession,
          caller.acceptRefresh,
          caller.speak,
          caller.awaitHangUp,
        ],
        calleeSteps: [
          callee.awaitCall,
          callee.answer,
          callee.acceptRefresh,
          callee.refreshSession,
          callee.speak,
          callee.pause(2000),
          callee.hangUp,
        ],
      });
    });

    it('still carries audio in both directions', () => {
      expect(call).toMatchObject({
        caller: { heardAudio: ['calleeSpeech'] },
        callee: { heardAudio: ['callerSpeech'] },
      });
    });

    it('exposes no real number', () => {
      expect(findExposedNumbers(call)).toEqual([]);
    });
  });

  describe('a call that reaches maxDurationSec', () => {
    beforeAll(async () => {
      call = await runCall(await seedSession(), {
        interceptor: overrideDialInstruction({ maxDurationSec: 2 }),
        callerSteps: [caller.dial, caller.awaitAnswer, caller.awaitHangUp],
        calleeSteps: [callee.awaitCall, callee.answer, callee.awaitHangUp],
      });
    });

    it.each(['caller', 'callee'] as const)('is hung up towards the %s', (side) => {
      expect(joinMessages(call[side])).toMatch(/^BYE /m);
    });

    it('is recorded as answered', () => {
      expect(call.records).toMatchObject([{ outcome: 'answered' }]);
    });

    it('exposes no real number', () => {
      expect(findExposedNumbers(call)).toEqual([]);
    });
  });
});

describe('on a trunk that uses the 0 prefix', () => {
  const { runCall } = createSipFixture({ TRUNK_NUMBER_PREFIX: '0' });

  it('reads and dials numbers in that format', async () => {
    const session = await seedSession();
    const call = await runCall(session, {
      callerNumber: session.callerPhone.replace('+91', '0'),
      proxyNumber: session.proxyNumber.replace('+91', '0'),
      callerSteps: [caller.dial, caller.awaitAnswer, caller.hangUp],
      calleeSteps: [callee.awaitCall, callee.answer, callee.awaitHangUp],
    });

    expect(listDialledNumbers(call)).toEqual([session.owner.phone.replace('+91', '0')]);
  });
});
