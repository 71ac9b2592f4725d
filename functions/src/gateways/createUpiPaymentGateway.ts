import { PAISE_PER_RUPEE } from '@dastak/domain/shop/money';
import type { Settings } from '../settings';
import type { PaymentGateway } from './PaymentGateway';

/** A UPI link reports no result to the server, so the operator confirms each payment. */
export function createUpiPaymentGateway(settings: Settings): PaymentGateway {
  return {
    createPaymentLink({ orderNumber, amountPaise }) {
      // `URLSearchParams` would write a space as `+` and escape the address's `@`.
      const parameters = [
        `pa=${settings.UPI_PAYEE_ADDRESS}`,
        `pn=${encodeURIComponent(settings.UPI_PAYEE_NAME)}`,
        `tr=${orderNumber}`,
        `tn=${encodeURIComponent(`Order ${orderNumber}`)}`,
        `am=${(amountPaise / PAISE_PER_RUPEE).toFixed(2)}`,
        'cu=INR',
      ];
      return Promise.resolve(`upi://pay?${parameters.join('&')}`);
    },
  };
}
