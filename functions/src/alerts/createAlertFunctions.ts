import type { GetDependencies } from '../dependencies';
import type { FunctionMap } from '../platform/defineFunctions';

export function createAlertFunctions(_getDependencies: GetDependencies): FunctionMap {
  return {};
}
