import type { GetDependencies } from '../dependencies';
import type { FunctionMap } from '../platform/defineFunctions';

export function createAccountFunctions(_getDependencies: GetDependencies): FunctionMap {
  return {};
}
