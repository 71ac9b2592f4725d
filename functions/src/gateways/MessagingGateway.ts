import type { Alert } from '@dastak/domain/alerts/alert';
import type { SmsMessage } from './smsTemplates';

export type SubmissionResult = 'accepted' | 'temporaryFailure' | 'permanentFailure';

export interface WhatsAppSubmission {
  result: SubmissionResult;
  /** The Cloud API's error code, if it gave one. */
  errorCode?: number;
}

/** `to` is an E.164 number. A method rejects when the service is unreachable or times out. */
export interface SmsGateway {
  sendSms: (to: string, message: SmsMessage) => Promise<SubmissionResult>;
}

export interface WhatsAppGateway {
  /** The status webhook receives `deliveryId` with each status of the message. */
  sendWhatsApp: (to: string, alert: Alert, deliveryId: string) => Promise<WhatsAppSubmission>;
}

export type MessagingGateway = SmsGateway & WhatsAppGateway;
