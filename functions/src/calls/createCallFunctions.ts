import type { GetDependencies } from '../dependencies';
import {
  defineHttpFunction,
  defineScheduledFunction,
  type FunctionMap,
} from '../platform/defineFunctions';

export function createCallFunctions(getDependencies: GetDependencies): FunctionMap {
  return {
    // The gateway waits about 5 s for an instruction, which leaves no time for a cold start.
    callWebhook: defineHttpFunction(getDependencies, () => import('./callWebhook'), {
      minInstances: 1,
    }),
    closeTimedOutCalls: defineScheduledFunction(
      getDependencies,
      () => import('./closeTimedOutCalls'),
      { schedule: 'every 5 minutes' },
    ),
  };
}
