import { rm } from 'node:fs/promises';
import { build } from 'esbuild';
import manifest from '../functions/package.json';
import { buildFinderAssets } from './buildFinderAssets';

/** The functions' `dependencies` are installed at deployment; every other import is inlined. */
export async function bundleFunctions(entryPath: string, outputDirectory: string): Promise<void> {
  await Promise.all([buildFinderAssets(), rm(outputDirectory, { recursive: true, force: true })]);
  await build({
    entryPoints: { index: entryPath },
    outdir: outputDirectory,
    outExtension: { '.js': '.mjs' },
    bundle: true,
    splitting: true,
    format: 'esm',
    platform: 'node',
    target: 'node20',
    mainFields: ['module', 'main'],
    external: Object.keys(manifest.dependencies),
    logLevel: 'warning',
  });
}
