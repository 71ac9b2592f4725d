import type { Dependencies } from '../dependencies';
import { invokeGateway } from '../platform/invokeGateway';
import type { StoredOrder } from './orders';

/** Throws `gatewayUnavailable`. */
export function requestPaymentLink(
  dependencies: Dependencies,
  { orderNumber, totalPaise }: StoredOrder,
): Promise<string> {
  return invokeGateway(dependencies, 'createPaymentLink', () =>
    dependencies.paymentGateway.createPaymentLink({ orderNumber, amountPaise: totalPaise }),
  );
}
