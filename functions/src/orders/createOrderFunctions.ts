import type { GetDependencies } from '../dependencies';
import type { FunctionMap } from '../platform/defineFunctions';

export function createOrderFunctions(_getDependencies: GetDependencies): FunctionMap {
  return {};
}
