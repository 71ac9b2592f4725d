import type { GetDependencies } from '../dependencies';
import type { FunctionMap } from '../platform/defineFunctions';

export function createStickerFunctions(_getDependencies: GetDependencies): FunctionMap {
  return {};
}
