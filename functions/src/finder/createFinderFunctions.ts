import type { GetDependencies } from '../dependencies';
import type { FunctionMap } from '../platform/defineFunctions';

export function createFinderFunctions(_getDependencies: GetDependencies): FunctionMap {
  return {};
}
