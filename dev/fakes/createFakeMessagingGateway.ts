import type { Alert } from '@dastak/domain/alerts/alert';
import type { MessagingGateway } from '../../functions/src/gateways/MessagingGateway';
import { renderSms } from '../../functions/src/gateways/smsTemplates';
import {
  getTemplateParameters,
  WHATSAPP_TEMPLATES,
} from '../../functions/src/gateways/whatsAppTemplates';
import { applyFault, type FakeServices } from './fakeServices';

/** Fills the template, as WhatsApp does. */
export function renderWhatsApp(alert: Alert): string {
  const parameters = getTemplateParameters(alert);
  return WHATSAPP_TEMPLATES[alert.kind][alert.language].replace(
    /\{\{(\d)\}\}/g,
    (_placeholder, position: string) => parameters[Number(position) - 1] ?? '',
  );
}

export function createFakeMessagingGateway(services: FakeServices): MessagingGateway {
  return {
    async sendSms(to, message) {
      const result = await applyFault(services, 'sms');
      if (result === 'accepted')
        await services.recordMessage({ channel: 'sms', to, text: renderSms(message) });
      return result;
    },
    async sendWhatsApp(to, alert) {
      const result = await applyFault(services, 'whatsapp');
      if (result === 'accepted')
        await services.recordMessage({ channel: 'whatsapp', to, text: renderWhatsApp(alert) });
      return { result };
    },
  };
}
