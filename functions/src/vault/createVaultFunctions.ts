import type { GetDependencies } from '../dependencies';
import type { FunctionMap } from '../platform/defineFunctions';

export function createVaultFunctions(_getDependencies: GetDependencies): FunctionMap {
  return {};
}
