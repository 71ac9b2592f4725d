import type { MessagingGateway } from '../../functions/src/gateways/MessagingGateway';
import { renderSms } from '../../functions/src/gateways/smsTemplates';
import { applyFault, type FakeServices } from './fakeServices';

export function createFakeMessagingGateway(services: FakeServices): MessagingGateway {
  return {
    async sendSms(to, message) {
      const result = await applyFault(services, 'sms');
      if (result === 'accepted')
        await services.recordMessage({ channel: 'sms', to, text: renderSms(message) });
      return result;
    },
  };
}
