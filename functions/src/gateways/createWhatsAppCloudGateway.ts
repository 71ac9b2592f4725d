import type { Alert } from '@dastak/domain/alerts/alert';
import { z } from 'zod';
import type { Settings } from '../settings';
import type { WhatsAppGateway } from './MessagingGateway';
import { getTemplateParameters, WHATSAPP_TEMPLATES } from './whatsAppTemplates';

/** Rate limits and outages. */
const TEMPORARY_ERROR_CODES = [4, 80007, 130429, 131000, 131016, 131056];

const errorBodySchema = z.object({ error: z.object({ code: z.number() }) });

function buildRequestBody(to: string, alert: Alert, deliveryId: string): object {
  const parameters = getTemplateParameters(alert).map((text) => ({ type: 'text', text }));
  return {
    messaging_product: 'whatsapp',
    to,
    type: 'template',
    template: {
      name: WHATSAPP_TEMPLATES[alert.kind].name,
      language: { code: alert.language },
      components: [{ type: 'body', parameters }],
    },
    biz_opaque_callback_data: deliveryId,
  };
}

export function createWhatsAppCloudGateway(settings: Settings, timeoutMs: number): WhatsAppGateway {
  const url = `${settings.WHATSAPP_API_URL}/${settings.WHATSAPP_PHONE_NUMBER_ID}/messages`;
  return {
    async sendWhatsApp(to, alert, deliveryId) {
      const response = await fetch(url, {
        method: 'POST',
        headers: {
          authorization: `Bearer ${settings.WHATSAPP_ACCESS_TOKEN}`,
          'content-type': 'application/json',
        },
        body: JSON.stringify(buildRequestBody(to, alert, deliveryId)),
        signal: AbortSignal.timeout(timeoutMs),
      });
      // A proxy's error page is not JSON.
      const body: unknown = await response.json().catch(() => null);
      if (response.ok) return { result: 'accepted' };

      const errorCode = errorBodySchema.safeParse(body).data?.error.code;
      const isTemporary =
        errorCode === undefined
          ? response.status >= 500 || response.status === 429
          : TEMPORARY_ERROR_CODES.includes(errorCode);
      return { result: isTemporary ? 'temporaryFailure' : 'permanentFailure', errorCode };
    },
  };
}
