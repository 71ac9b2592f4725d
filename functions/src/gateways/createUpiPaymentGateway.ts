import type { Settings } from '../settings';
import type { PaymentGateway } from './PaymentGateway';

export function createUpiPaymentGateway(_settings: Settings): PaymentGateway {
  return {};
}
