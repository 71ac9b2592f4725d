export async function buildFinderAssets(): Promise<void> {}
