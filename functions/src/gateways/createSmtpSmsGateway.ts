import type { Settings } from '../settings';
import type { SmsGateway } from './MessagingGateway';
import { renderSms } from './smsTemplates';

const MIN_PERMANENT_REPLY_CODE = 500;
/** nodemailer's codes for a refused sender, recipient or message. */
const REFUSAL_CODES = ['EENVELOPE', 'EMESSAGE'];

/** Submits each SMS as a plain-text email to `<number without +>@SMS_GATEWAY_DOMAIN`. */
export function createSmtpSmsGateway(settings: Settings, timeoutMs: number): SmsGateway {
  return {
    async sendSms(to, message) {
      // Imported here so that it adds nothing to the cold start of functions that send no SMS.
      const { createTransport } = await import('nodemailer');
      const transport = createTransport({
        url: settings.SMTP_URL,
        dnsTimeout: timeoutMs,
        connectionTimeout: timeoutMs,
        greetingTimeout: timeoutMs,
        socketTimeout: timeoutMs,
      });
      try {
        await transport.sendMail({
          from: settings.SMS_SENDER_ADDRESS,
          to: `${to.slice(1)}@${settings.SMS_GATEWAY_DOMAIN}`,
          text: renderSms(message),
        });
        return 'accepted';
      } catch (error) {
        const { code = '', responseCode } = error as { code?: string; responseCode?: number };
        if (responseCode === undefined || !REFUSAL_CODES.includes(code)) throw error;
        return responseCode < MIN_PERMANENT_REPLY_CODE ? 'temporaryFailure' : 'permanentFailure';
      }
    },
  };
}
