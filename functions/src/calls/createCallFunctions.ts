import { FUNCTIONS_REGION } from '@dastak/domain/region';
import { onSchedule } from 'firebase-functions/scheduler';
import type { GetDependencies } from '../dependencies';
import { defineHttpFunction, type FunctionMap } from '../platform/defineFunctions';

export function createCallFunctions(getDependencies: GetDependencies): FunctionMap {
  return {
    // The gateway waits about 5 s for an instruction, which leaves no time for a cold start.
    callWebhook: defineHttpFunction(getDependencies, () => import('./callWebhook'), {
      minInstances: 1,
    }),
    closeTimedOutCalls: onSchedule(
      { region: FUNCTIONS_REGION, schedule: 'every 5 minutes' },
      async () => {
        const { closeTimedOutCalls } = await import('./closeTimedOutCalls');
        await closeTimedOutCalls(getDependencies());
      },
    ),
  };
}
