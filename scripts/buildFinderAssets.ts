import { mkdir, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { DARK_PALETTE, LIGHT_PALETTE, type Palette } from '@dastak/domain/palette';
import { build, type BuildOptions } from 'esbuild';
import type { AssetName, PageAssets } from '../functions/src/finder/pages/pageAssets';

const SOURCE_DIRECTORY = 'functions/src/finder';
const OUTPUT_PATH = 'functions/generated/finderAssets.json';
/** Chrome 64 is the oldest with Unicode property escapes. Older browsers get the no-script page. */
const BROWSER_TARGETS = ['es2018', 'chrome64'];

/** A page's entry points are `styles/<name>.css` and, if it has a script, `browser/<name>.ts`. */
const PAGE_SOURCES: Record<AssetName, { hasScript: boolean }> = {
  scan: { hasScript: true },
  reply: { hasScript: true },
  callNumber: { hasScript: true },
  status: { hasScript: false },
  article: { hasScript: false },
};

async function bundleEntry(entryPath: string, options: BuildOptions = {}): Promise<string> {
  const { outputFiles } = await build({
    ...options,
    entryPoints: [join(SOURCE_DIRECTORY, entryPath)],
    bundle: true,
    minify: true,
    write: false,
    charset: 'utf8',
    target: BROWSER_TARGETS,
  });
  return outputFiles.map(({ text }) => text.trim()).join('');
}

function declareColors(palette: Palette, roles: (keyof Palette)[]): string {
  return `:root{${roles.map((role) => `--${role}:${palette[role].toLowerCase()}`).join(';')}}`;
}

/** Declares the palette roles that `style` uses as custom properties, for both colour schemes. */
function addPalette(style: string): string {
  const roles = (Object.keys(LIGHT_PALETTE) as (keyof Palette)[]).filter((role) =>
    style.includes(`var(--${role})`),
  );
  const darkRoles = roles.filter((role) => DARK_PALETTE[role] !== LIGHT_PALETTE[role]);
  return `${declareColors(LIGHT_PALETTE, roles)}@media(prefers-color-scheme:dark){${declareColors(DARK_PALETTE, darkRoles)}}${style}`;
}

/** Minifies the style sheet and the script that each finder page inlines. */
export async function buildFinderAssets(): Promise<void> {
  const entries = await Promise.all(
    Object.entries(PAGE_SOURCES).map(async ([name, { hasScript }]) => {
      const assets: PageAssets = {
        style: addPalette(await bundleEntry(`styles/${name}.css`)),
        script: hasScript ? await bundleEntry(`browser/${name}.ts`, { format: 'esm' }) : '',
      };
      return [name, assets] as const;
    }),
  );
  await mkdir(dirname(OUTPUT_PATH), { recursive: true });
  await writeFile(OUTPUT_PATH, JSON.stringify(Object.fromEntries(entries)));
}
