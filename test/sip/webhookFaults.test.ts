import { setTimeout as sleep } from 'node:timers/promises';
import {
  createSipFixture,
  findExposedNumbers,
  listDialledNumbers,
  seedSession,
  type CompletedCall,
} from './support/createSipFixture';
import { callee, caller } from './support/sippSteps';
import type { WebhookInterceptor } from './support/startWebhookRelay';

const refuseRouteRequests: WebhookInterceptor = (request, forward) =>
  request.event === 'route' ? Promise.reject(new Error('Injected outage')) : forward();

/** The function opens the call, but its instruction arrives after the gateway's 4 s timeout. */
const delayRouteResponses: WebhookInterceptor = async (request, forward) => {
  const [response] = await Promise.all([forward(), request.event === 'route' && sleep(5000)]);
  return response;
};

describe('with the default timeout', () => {
  const { runCall } = createSipFixture({ CALL_WEBHOOK_TIMEOUT_SEC: '' });

  describe.each([
    { state: 'down', interceptor: refuseRouteRequests, outcomes: [] },
    { state: 'slow', interceptor: delayRouteResponses, outcomes: ['missed'] },
  ])('a call while the webhook is $state', ({ interceptor, outcomes }) => {
    let call: CompletedCall;

    beforeAll(async () => {
      call = await runCall(await seedSession(), {
        interceptor,
        callerSteps: [caller.dial, caller.awaitAnnouncement, caller.awaitRejection],
      });
    });

    it('plays the whole serviceUnavailable announcement', () => {
      expect(call.caller.heardAudio).toEqual(['serviceUnavailable']);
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
});

describe('while status events fail', () => {
  const { runCall } = createSipFixture();

  it('resends them until the call is recorded', async () => {
    const remainingFailureCounts = { route: 0, answered: 2, ended: 2 };
    const call = await runCall(await seedSession(), {
      interceptor: async ({ event }, forward) =>
        remainingFailureCounts[event]-- > 0 ? new Response(null, { status: 500 }) : forward(),
      callerSteps: [caller.dial, caller.awaitAnswer, caller.hangUp],
      calleeSteps: [callee.awaitCall, callee.answer, callee.awaitHangUp],
    });

    expect(call.records).toMatchObject([{ outcome: 'answered' }]);
  });
});
