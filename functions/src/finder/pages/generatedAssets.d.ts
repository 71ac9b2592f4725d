// scripts/buildFinderAssets.ts writes this module; the declaration types it before the first build.
declare module '*/generated/finderAssets.json' {
  const assets: Record<
    'scan' | 'reply' | 'callNumber' | 'status' | 'article',
    { style: string; script: string }
  >;
  export default assets;
}
