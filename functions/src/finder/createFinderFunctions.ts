import type { GetDependencies } from '../dependencies';
import { defineHttpFunction, type FunctionMap } from '../platform/defineFunctions';

export function createFinderFunctions(getDependencies: GetDependencies): FunctionMap {
  return {
    // A finder will not wait for a cold start of the first page.
    scanTag: defineHttpFunction(getDependencies, () => import('./scanTag'), { minInstances: 1 }),
    sendMessage: defineHttpFunction(getDependencies, () => import('./sendMessage')),
    showReply: defineHttpFunction(getDependencies, () => import('./showReply')),
    requestCall: defineHttpFunction(getDependencies, () => import('./requestCall')),
    showCallNumber: defineHttpFunction(getDependencies, () => import('./showCallNumber')),
  };
}
