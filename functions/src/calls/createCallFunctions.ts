import type { GetDependencies } from '../dependencies';
import type { FunctionMap } from '../platform/defineFunctions';

export function createCallFunctions(_getDependencies: GetDependencies): FunctionMap {
  return {};
}
