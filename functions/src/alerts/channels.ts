import { getNotificationText, type Alert, type AlertKind } from '@dastak/domain/alerts/alert';
import { DAY_MS, MINUTE_MS } from '@dastak/domain/durations';
import { hasErrorCode } from '@dastak/domain/errors';
import type { StoredOwner } from '../auth/owners';
import type { Dependencies } from '../dependencies';
import type { SubmissionResult } from '../gateways/MessagingGateway';
import type { SmsMessage } from '../gateways/smsTemplates';
import { invokeGateway, type GatewayOperationName } from '../platform/invokeGateway';
import type { RateLimit } from '../platform/rateLimit';
import type { Channel } from './deliveries';
import { logWhatsAppError } from './logWhatsAppError';
import { tryAcquireSlot } from './tryAcquireSlot';

const SCAN_WHATSAPP_LIMIT: RateLimit = {
  name: 'scanWhatsApp',
  maxCount: 1,
  windowMs: 10 * MINUTE_MS,
};
export const DAILY_SMS_LIMIT: RateLimit = { name: 'alertSms', maxCount: 50, windowMs: DAY_MS };

const SMS_TEMPLATE_KEYS: Record<AlertKind, SmsMessage['templateKey'] | null> = {
  scan: null,
  message: 'messageAlert',
  mergedMessages: 'messageAlert',
  missedCall: 'missedCallAlert',
  rolledOverCall: 'missedCallAlert',
};

export interface AddressedAlert {
  deliveryId: string;
  alert: Alert;
  ownerId: string;
  owner: StoredOwner;
  phone: string;
}

/** `skipped`: the channel is turned off, does not carry this kind of alert, or is at its limit. */
type ChannelResult = SubmissionResult | 'skipped';
type ChannelSender = (
  dependencies: Dependencies,
  addressed: AddressedAlert,
) => Promise<ChannelResult>;

/** A rejection or a timeout counts as a temporary failure. */
async function submitToGateway(
  dependencies: Dependencies,
  operationName: GatewayOperationName,
  operation: () => Promise<SubmissionResult>,
): Promise<SubmissionResult> {
  try {
    return await invokeGateway(dependencies, operationName, operation);
  } catch (error) {
    if (hasErrorCode(error, 'gatewayUnavailable')) return 'temporaryFailure';
    throw error;
  }
}

/** Only an accepted submission counts towards `limit`. */
async function submitWithinLimit(
  dependencies: Dependencies,
  limit: RateLimit,
  subject: string,
  submit: () => Promise<SubmissionResult>,
): Promise<ChannelResult> {
  const slot = await tryAcquireSlot(dependencies, limit, subject);
  if (!slot) {
    dependencies.logger.info('Alert channel is at its limit', { limitName: limit.name });
    return 'skipped';
  }
  const result = await submit();
  if (result !== 'accepted') await slot.delete();
  return result;
}

const sendByPush: ChannelSender = async (dependencies, { alert, owner }) => {
  const { pushSender } = dependencies;
  const { pushEnabled, pushToken } = owner;
  if (!pushSender || !pushEnabled || !pushToken) return 'skipped';
  const { title, body } = getNotificationText(alert);
  return submitToGateway(dependencies, 'sendPush', async () => {
    await pushSender.send(pushToken, title, body);
    return 'accepted';
  });
};

const sendByWhatsApp: ChannelSender = async (dependencies, { deliveryId, alert, owner, phone }) => {
  if (!owner.whatsappOptIn) return 'skipped';
  const submit = (): Promise<SubmissionResult> =>
    submitToGateway(dependencies, 'sendWhatsApp', async () => {
      const submission = await dependencies.telephony.sendWhatsApp(phone, alert, deliveryId);
      if (submission.errorCode !== undefined) logWhatsAppError(dependencies, submission.errorCode);
      return submission.result;
    });
  return alert.kind === 'scan'
    ? submitWithinLimit(dependencies, SCAN_WHATSAPP_LIMIT, alert.tagId, submit)
    : submit();
};

const sendBySms: ChannelSender = async (dependencies, { alert, ownerId, owner, phone }) => {
  const templateKey = SMS_TEMPLATE_KEYS[alert.kind];
  if (!owner.smsEnabled || templateKey === null) return 'skipped';
  const message = { templateKey, language: alert.language, parameter: alert.tagLabel };
  return submitWithinLimit(dependencies, DAILY_SMS_LIMIT, ownerId, () =>
    submitToGateway(dependencies, 'sendSms', () => dependencies.telephony.sendSms(phone, message)),
  );
};

export const CHANNEL_SENDERS: Record<Channel, ChannelSender> = {
  push: sendByPush,
  whatsapp: sendByWhatsApp,
  sms: sendBySms,
};
