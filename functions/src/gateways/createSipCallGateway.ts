import { MAX_CALL_DURATION_SEC } from '@dastak/domain/calls/routing';
import type { CallInstruction } from '@dastak/domain/calls/webhookProtocol';
import type { Settings } from '../settings';
import type { CallGateway } from './CallGateway';

/** The operator's own number pool on a SIP trunk. `sip-gateway/` asks `callWebhook` on each call. */
export function createSipCallGateway(settings: Settings): CallGateway {
  return {
    // The pool needs no provisioning. Rotating it by caller spreads the calls over its numbers.
    allocateProxy(callerNumber) {
      const pool = [...new Set(settings.PROXY_NUMBERS)];
      const startIndex = Number(callerNumber) % pool.length;
      return Promise.resolve([...pool.slice(startIndex), ...pool.slice(0, startIndex)]);
    },

    routeCall(step): CallInstruction {
      if ('announcement' in step) return { action: 'announce', announcement: step.announcement };
      return {
        action: 'dial',
        number: step.target.phone,
        displayedNumber: step.proxyNumber,
        timeoutSec: step.target.timeoutSec,
        maxDurationSec: MAX_CALL_DURATION_SEC,
      };
    },
  };
}
