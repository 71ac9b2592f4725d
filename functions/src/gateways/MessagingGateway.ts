import type { SmsMessage } from './smsTemplates';

export type SubmissionResult = 'accepted' | 'temporaryFailure' | 'permanentFailure';

export interface MessagingGateway {
  /** `to` is an E.164 number. */
  sendSms: (to: string, message: SmsMessage) => Promise<SubmissionResult>;
}
