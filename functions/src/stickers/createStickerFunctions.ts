import type { GetDependencies } from '../dependencies';
import { defineCallable, type FunctionMap } from '../platform/defineFunctions';

export function createStickerFunctions(getDependencies: GetDependencies): FunctionMap {
  return {
    checkSticker: defineCallable(getDependencies, () => import('./checkSticker')),
    claimSticker: defineCallable(getDependencies, () => import('./claimSticker')),
    // pdfkit and its fonts take an instance to about 200 MB, too close to the default of 256 MiB.
    renderTagSheet: defineCallable(getDependencies, () => import('./renderTagSheet'), {
      memory: '512MiB',
      concurrency: 8,
    }),
  };
}
