import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { mkdir, readdir, readFile, rm, stat } from 'node:fs/promises';
import { join, relative } from 'node:path';
import { promisify } from 'node:util';
import manifest from '../package.json';
import { findForbiddenSources } from './findForbiddenSources';
import { runCommand } from './runCommand';

const OUTPUT_DIRECTORY = '.dastak/phone-build';
const PLATFORMS = ['android', 'ios'] as const;
type Platform = (typeof PLATFORMS)[number];

const HERMESC_DIRECTORY = process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${HERMESC_DIRECTORY}/hermesc`;

/** The generated files that the crash reporter's native code imports. */
const CRASH_REPORTER_SPECS = ['NativeDastakCrashReporterSpec.java', 'DastakSpecs.h'];

interface AutolinkingConfig {
  dependencies: Record<string, { platforms: Record<Platform, object | null> } | undefined>;
}

async function runProgram(program: string, parameters: string[]): Promise<string> {
  const { stdout } = await promisify(execFile)(program, parameters, { maxBuffer: 2 ** 26 });
  return stdout;
}

function runReactNative(...parameters: string[]): Promise<string> {
  return runProgram('node_modules/.bin/react-native', parameters);
}

function hasNativeCode(packageName: string): boolean {
  return ['build.gradle', 'build.gradle.kts'].some((fileName) =>
    existsSync(join('node_modules', packageName, 'android', fileName)),
  );
}

async function checkAutolinking(): Promise<void> {
  const { dependencies } = JSON.parse(await runReactNative('config')) as AutolinkingConfig;
  const nativePackageNames = Object.keys(manifest.dependencies).filter(hasNativeCode);
  for (const platform of PLATFORMS) {
    const unlinkedNames = nativePackageNames.filter(
      (name) => !dependencies[name]?.platforms[platform],
    );
    if (unlinkedNames.length > 0) {
      throw new Error(`Not autolinked on platform=${platform}: ${unlinkedNames.join(', ')}`);
    }
  }
  console.log(`Autolinking: ${nativePackageNames.length} native packages on both platforms`);
}

async function checkCodegen(): Promise<void> {
  const outputDirectory = join(OUTPUT_DIRECTORY, 'codegen');
  await runReactNative('codegen', '--platform', 'all', '--outputPath', outputDirectory);
  const paths = await readdir(outputDirectory, { recursive: true });
  for (const fileName of CRASH_REPORTER_SPECS) {
    if (!paths.some((path) => path.endsWith(fileName))) {
      throw new Error(`Codegen wrote no ${fileName} in ${outputDirectory}`);
    }
  }
  console.log('Codegen: passed on both platforms');
}

/** Returns the bundle's path. Its source map is at that path plus `.map`. */
async function buildBundle(platform: Platform, variant: 'debug' | 'release'): Promise<string> {
  const bundlePath = join(OUTPUT_DIRECTORY, `${platform}.${variant}.js`);
  await runReactNative(
    'bundle',
    `--platform=${platform}`,
    `--dev=${variant === 'debug'}`,
    `--entry-file=${variant === 'debug' ? 'dev/phone/index.ts' : 'index.js'}`,
    // As in the native builds, which use no cache and leave minification to Hermes.
    '--reset-cache',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
  );
  return bundlePath;
}

async function formatFileSize(path: string): Promise<string> {
  return `${((await stat(path)).size / 1e6).toFixed(2)} MB`;
}

async function checkReleaseBundle(platform: Platform): Promise<void> {
  const bundlePath = await buildBundle(platform, 'release');
  const sourceMap = await readFile(`${bundlePath}.map`, 'utf8');
  const { sources } = JSON.parse(sourceMap) as { sources: string[] };
  const forbiddenPaths = findForbiddenSources(sources.map((path) => relative('.', path)));
  if (forbiddenPaths.length > 0) {
    throw new Error(`${bundlePath} holds tooling or tracking code:\n${forbiddenPaths.join('\n')}`);
  }
  const fontPath = sources.find((path) => path.endsWith('.ttf'));
  if (fontPath) {
    throw new Error(
      `${bundlePath} holds ${fontPath}, which the native build already embeds. ` +
        "Paper's PaperProvider, MD3 themes and components with icons import it.",
    );
  }

  const bytecodePath = `${bundlePath}.hbc`;
  const hermesFlags = ['-w', '-O', '-emit-binary', '-output-source-map'];
  await runProgram(HERMESC_PATH, [...hermesFlags, '-out', bytecodePath, bundlePath]);
  console.log(
    `Release bundle, ${platform}: ${sources.length} modules, ` +
      `${await formatFileSize(bundlePath)} of JavaScript, ` +
      `${await formatFileSize(bytecodePath)} of Hermes bytecode`,
  );
}

runCommand(async () => {
  await rm(OUTPUT_DIRECTORY, { recursive: true, force: true });
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  await checkAutolinking();
  await checkCodegen();
  for (const platform of PLATFORMS) await checkReleaseBundle(platform);
  console.log(
    `Debug bundle, android: ${await formatFileSize(await buildBundle('android', 'debug'))}`,
  );
});
