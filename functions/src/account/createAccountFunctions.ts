import { FUNCTIONS_REGION } from '@dastak/domain/region';
import { onDocumentCreated } from 'firebase-functions/firestore';
import { onSchedule } from 'firebase-functions/scheduler';
import type { GetDependencies } from '../dependencies';
import { defineCallable, defineHttpFunction, type FunctionMap } from '../platform/defineFunctions';

const PURGE_OPTIONS = { region: FUNCTIONS_REGION, timeoutSeconds: 540 };

export function createAccountFunctions(getDependencies: GetDependencies): FunctionMap {
  return {
    showPrivacyPage: defineHttpFunction(getDependencies, () => import('./showPrivacyPage')),
    getDataSummary: defineCallable(getDependencies, () => import('./getDataSummary')),
    exportOwnerData: defineCallable(getDependencies, () => import('./exportOwnerData'), {
      memory: '512MiB',
      concurrency: 8,
    }),
    clearHistory: defineCallable(getDependencies, () => import('./clearHistory'), {
      timeoutSeconds: 540,
    }),
    requestDeletionCode: defineCallable(getDependencies, () => import('./requestDeletionCode')),
    deleteAccount: defineCallable(getDependencies, () => import('./deleteAccount')),
    purgeAccount: onDocumentCreated(
      { ...PURGE_OPTIONS, document: 'accountDeletions/{ownerId}' },
      async ({ params }) => {
        const { purgeAccount } = await import('./purgeAccounts');
        await purgeAccount(getDependencies(), params.ownerId);
      },
    ),
    resumeAccountDeletions: onSchedule(
      { ...PURGE_OPTIONS, schedule: 'every 10 minutes' },
      async () => {
        const { resumeAccountDeletions } = await import('./purgeAccounts');
        await resumeAccountDeletions(getDependencies());
      },
    ),
  };
}
