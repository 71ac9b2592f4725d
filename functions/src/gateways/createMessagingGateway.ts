import type { Settings } from '../settings';
import { createSmtpSmsGateway } from './createSmtpSmsGateway';
import { createWhatsAppCloudGateway } from './createWhatsAppCloudGateway';
import type { MessagingGateway } from './MessagingGateway';

/** Below the timeout of `invokeGateway`, so that an adapter closes a stalled connection first. */
const DEFAULT_TIMEOUT_MS = 3500;

export function createMessagingGateway(
  settings: Settings,
  timeoutMs = DEFAULT_TIMEOUT_MS,
): MessagingGateway {
  return {
    ...createSmtpSmsGateway(settings, timeoutMs),
    ...createWhatsAppCloudGateway(settings, timeoutMs),
  };
}
