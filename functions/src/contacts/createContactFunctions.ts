import type { GetDependencies } from '../dependencies';
import { defineCallable, type FunctionMap } from '../platform/defineFunctions';

export function createContactFunctions(getDependencies: GetDependencies): FunctionMap {
  return {
    addEmergencyContact: defineCallable(getDependencies, () => import('./addEmergencyContact')),
    removeEmergencyContact: defineCallable(
      getDependencies,
      () => import('./removeEmergencyContact'),
    ),
  };
}
