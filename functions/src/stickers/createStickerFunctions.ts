import type { GetDependencies } from '../dependencies';
import { defineCallable, type FunctionMap } from '../platform/defineFunctions';

export function createStickerFunctions(getDependencies: GetDependencies): FunctionMap {
  return {
    checkSticker: defineCallable(getDependencies, () => import('./checkSticker')),
    claimSticker: defineCallable(getDependencies, () => import('./claimSticker')),
    renderTagSheet: defineCallable(getDependencies, () => import('./renderTagSheet')),
  };
}
