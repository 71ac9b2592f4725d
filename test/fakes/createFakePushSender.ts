import { applyFault, type FakeServices } from '../../dev/fakes/fakeServices';
import type { PushSender } from '../../functions/src/gateways/PushSender';

export function createFakePushSender(services: FakeServices): PushSender {
  return {
    async send(token, title, body) {
      const result = await applyFault(services, 'push');
      if (result !== 'accepted') throw new Error(`Injected fault: push result=${result}`);
      await services.recordMessage({ channel: 'push', to: token, text: `${title}: ${body}` });
    },
  };
}
