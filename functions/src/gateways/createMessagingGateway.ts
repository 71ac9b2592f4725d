import type { Settings } from '../settings';
import type { MessagingGateway } from './MessagingGateway';

export function createMessagingGateway(_settings: Settings): MessagingGateway {
  return { sendSms: () => Promise.resolve('permanentFailure') };
}
