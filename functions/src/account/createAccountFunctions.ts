import type { GetDependencies } from '../dependencies';
import {
  defineCallable,
  defineCreationTrigger,
  defineHttpFunction,
  defineScheduledFunction,
  type FunctionMap,
} from '../platform/defineFunctions';

const BULK_DELETION_TIMEOUT_SEC = 540;

export function createAccountFunctions(getDependencies: GetDependencies): FunctionMap {
  return {
    showPrivacyPage: defineHttpFunction(getDependencies, () => import('./showPrivacyPage')),
    getDataSummary: defineCallable(getDependencies, () => import('./getDataSummary')),
    exportOwnerData: defineCallable(getDependencies, () => import('./exportOwnerData'), {
      memory: '512MiB',
      concurrency: 8,
    }),
    clearHistory: defineCallable(getDependencies, () => import('./clearHistory'), {
      timeoutSeconds: BULK_DELETION_TIMEOUT_SEC,
    }),
    requestDeletionCode: defineCallable(getDependencies, () => import('./requestDeletionCode')),
    deleteAccount: defineCallable(getDependencies, () => import('./deleteAccount')),
    purgeAccount: defineCreationTrigger(getDependencies, () => import('./purgeAccount'), {
      document: 'accountDeletions/{ownerId}',
      timeoutSeconds: BULK_DELETION_TIMEOUT_SEC,
    }),
    resumeAccountDeletions: defineScheduledFunction(
      getDependencies,
      () => import('./resumeAccountDeletions'),
      { schedule: 'every 10 minutes', timeoutSeconds: BULK_DELETION_TIMEOUT_SEC },
    ),
  };
}
