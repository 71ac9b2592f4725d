import { transformFileAsync } from '@babel/core';
import { build, type Plugin } from 'esbuild';

const workletCache = new Map<string, string>();

/** react-native-reorderable-list ships worklets that only Babel can compile. */
const workletPlugin: Plugin = {
  name: 'worklets',
  setup(builder) {
    builder.onLoad({ filter: /react-native-reorderable-list\/.*\.js$/ }, async ({ path }) => {
      if (!workletCache.has(path)) {
        const result = await transformFileAsync(path, {
          configFile: false,
          parserOpts: { plugins: ['jsx'] },
          plugins: ['react-native-worklets/plugin'],
        });
        workletCache.set(path, result?.code ?? '');
      }
      return { contents: workletCache.get(path), loader: 'jsx' };
    });
  },
};

export async function bundleForBrowser(entryPath: string): Promise<string> {
  const { outputFiles } = await build({
    entryPoints: [entryPath],
    bundle: true,
    write: false,
    jsx: 'automatic',
    tsconfig: 'tsconfig.app.json',
    alias: { 'react-native': 'react-native-web' },
    resolveExtensions: ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.js', '.json'],
    loader: { '.js': 'jsx', '.png': 'dataurl', '.ttf': 'empty' },
    define: { __DEV__: 'false', global: 'globalThis', 'process.env.NODE_ENV': '"production"' },
    banner: { js: 'globalThis.process = { env: {} };' },
    plugins: [workletPlugin],
    logLevel: 'error',
  });
  return outputFiles.map((file) => file.text).join('');
}
