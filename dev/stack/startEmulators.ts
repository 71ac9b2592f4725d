import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createWriteStream } from 'node:fs';
import { mkdir, writeFile } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { createInterface } from 'node:readline';
import { PROJECT_ID } from '../addresses';

export const STATE_DIRECTORY = resolve('.dastak');
export const EMULATOR_LOG_PATH = join(STATE_DIRECTORY, 'emulators.log');
const READY_MESSAGE = 'All emulators ready';
const LOAD_FAILURE_MESSAGE = 'Failed to load function definition';

/** A private CLI configuration, so that the CLI sends no analytics and fetches no messages. */
async function createOfflineEnvironment(): Promise<NodeJS.ProcessEnv> {
  const configDirectory = join(STATE_DIRECTORY, 'config');
  await mkdir(join(configDirectory, 'configstore'), { recursive: true });
  await writeFile(
    join(configDirectory, 'configstore', 'firebase-tools.json'),
    JSON.stringify({ usage: false, motd: { fetched: Date.now() } }),
  );
  return {
    ...process.env,
    XDG_CONFIG_HOME: configDirectory,
    NO_UPDATE_NOTIFIER: '1',
    npm_config_offline: 'true',
    METADATA_SERVER_DETECTION: 'none',
    FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
    FUNCTIONS_DISCOVERY_TIMEOUT: '60',
    DASTAK_STATE_DIRECTORY: STATE_DIRECTORY,
  };
}

/** Resolves when the emulators are ready, with a function that stops them. */
export async function startEmulators(emulatorNames: string[]): Promise<() => Promise<void>> {
  const child = spawn(
    'firebase',
    [
      'emulators:start',
      '--config',
      'firebase.dev.json',
      '--project',
      PROJECT_ID,
      '--only',
      emulatorNames.join(),
    ],
    // In its own process group, Ctrl-C does not reach it, so it receives exactly one signal.
    { env: await createOfflineEnvironment(), stdio: ['ignore', 'pipe', 'pipe'], detached: true },
  );
  const exitEvent = once(child, 'exit');
  const logStream = createWriteStream(EMULATOR_LOG_PATH);
  child.stdout.pipe(logStream, { end: false });
  child.stderr.pipe(logStream, { end: false });

  function interrupt(): void {
    if (!child.killed) child.kill('SIGINT');
  }
  process.once('exit', interrupt);

  const isReady = await new Promise<boolean>((resolveReadiness) => {
    child.once('exit', () => resolveReadiness(false));
    createInterface(child.stdout).on('line', (line) => {
      if (line.includes(LOAD_FAILURE_MESSAGE)) interrupt();
      if (line.includes(READY_MESSAGE) && !child.killed) resolveReadiness(true);
    });
  });
  if (!isReady) throw new Error(`The Firebase emulators did not start. See ${EMULATOR_LOG_PATH}`);

  return async () => {
    interrupt();
    await exitEvent;
  };
}
