import { CONSOLE_URL } from '../../dev/addresses';
import { applyFault, type FakeServices } from '../../dev/fakes/fakeServices';
import type { PaymentGateway } from '../../functions/src/gateways/PaymentGateway';

/** Its links open the dev console's pay-or-fail page. */
export function createFakePaymentGateway(services: FakeServices): PaymentGateway {
  return {
    async createPaymentLink({ orderNumber }) {
      const result = await applyFault(services, 'payment');
      if (result !== 'accepted') throw new Error(`Injected fault: payment result=${result}`);
      return `${CONSOLE_URL}/pay/${orderNumber}`;
    },
  };
}
