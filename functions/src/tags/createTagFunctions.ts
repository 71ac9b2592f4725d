import type { GetDependencies } from '../dependencies';
import { defineCallable, type FunctionMap } from '../platform/defineFunctions';

export function createTagFunctions(getDependencies: GetDependencies): FunctionMap {
  return {
    createTag: defineCallable(getDependencies, () => import('./createTag')),
    deleteTag: defineCallable(getDependencies, () => import('./deleteTag')),
  };
}
