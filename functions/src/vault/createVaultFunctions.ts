import { DOWNLOAD_FUNCTION_NAME, UPLOAD_FUNCTION_NAME } from '@dastak/domain/vault/contracts';
import type { HttpsOptions } from 'firebase-functions/https';
import type { GetDependencies } from '../dependencies';
import {
  defineCallable,
  defineHttpFunction,
  defineScheduledFunction,
  type FunctionMap,
} from '../platform/defineFunctions';

/** This many transfers of 10 MB fit in `memory`, according to the vault benchmark's peaks. */
export const TRANSFER_CONCURRENCY = 4;
const TRANSFER_OPTIONS: HttpsOptions = {
  memory: '512MiB',
  concurrency: TRANSFER_CONCURRENCY,
  timeoutSeconds: 600,
};

export function createVaultFunctions(getDependencies: GetDependencies): FunctionMap {
  return {
    [UPLOAD_FUNCTION_NAME]: defineHttpFunction(
      getDependencies,
      () => import('./uploadVaultDocument'),
      TRANSFER_OPTIONS,
    ),
    [DOWNLOAD_FUNCTION_NAME]: defineHttpFunction(
      getDependencies,
      () => import('./downloadVaultDocument'),
      TRANSFER_OPTIONS,
    ),
    requestVaultCode: defineCallable(getDependencies, () => import('./requestVaultCode')),
    verifyVaultCode: defineCallable(getDependencies, () => import('./verifyVaultCode')),
    deleteVaultDocument: defineCallable(getDependencies, () => import('./deleteVaultDocument')),
    maintainVault: defineScheduledFunction(getDependencies, () => import('./maintainVault'), {
      schedule: 'every 1 hours',
      memory: '512MiB',
      timeoutSeconds: 540,
    }),
  };
}
