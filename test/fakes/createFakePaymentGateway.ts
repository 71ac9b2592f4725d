import type { FakeServices } from '../../dev/fakes/fakeServices';
import type { PaymentGateway } from '../../functions/src/gateways/PaymentGateway';

export function createFakePaymentGateway(_services: FakeServices): PaymentGateway {
  return {};
}
