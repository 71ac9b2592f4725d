import generatedAssets from '../../../generated/finderAssets.json';

export type AssetName = 'scan' | 'reply' | 'callNumber' | 'status' | 'article';

/** Minified source. `script` is empty for a page without one. */
export interface PageAssets {
  style: string;
  script: string;
}

export const PAGE_ASSETS: Record<AssetName, PageAssets> = generatedAssets;
