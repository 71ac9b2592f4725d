import type { GetDependencies } from '../dependencies';
import { defineCallable, type FunctionMap } from '../platform/defineFunctions';

export function createAuthFunctions(getDependencies: GetDependencies): FunctionMap {
  return {
    requestCode: defineCallable(getDependencies, () => import('./requestCode')),
    verifyCode: defineCallable(getDependencies, () => import('./verifyCode')),
  };
}
