import type { GetDependencies } from '../dependencies';
import type { FunctionMap } from '../platform/defineFunctions';

export function createContactFunctions(_getDependencies: GetDependencies): FunctionMap {
  return {};
}
