import type { GetDependencies } from '../dependencies';
import { defineCallable, type FunctionMap } from '../platform/defineFunctions';

export function createOrderFunctions(getDependencies: GetDependencies): FunctionMap {
  return {
    placeOrder: defineCallable(getDependencies, () => import('./placeOrder')),
    createPaymentLink: defineCallable(getDependencies, () => import('./createPaymentLink')),
    reportPayment: defineCallable(getDependencies, () => import('./reportPayment')),
    cancelOrder: defineCallable(getDependencies, () => import('./cancelOrder')),
  };
}
