import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdir, open, readFile, writeFile } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { PROJECT_ID } from '../addresses';
import { waitUntil } from './waitUntil';

export const STATE_DIRECTORY = resolve('.dastak');
export const EMULATOR_LOG_PATH = join(STATE_DIRECTORY, 'emulators.log');
const READY_MESSAGE = 'Running script';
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

/**
 * Resolves when the emulators are ready, with a function that stops them.
 *
 * The CLI keeps the emulators up while `cat` runs, and `cat` runs until its input, a pipe from this
 * process, closes. They therefore stop however this process ends, even by SIGKILL. The CLI writes to
 * a file because a closed output pipe would crash it before it stops the Java process.
 */
export async function startEmulators(emulatorNames: string[]): Promise<() => Promise<void>> {
  const logFile = await open(EMULATOR_LOG_PATH, 'w');
  const child = spawn(
    'firebase',
    [
      'emulators:exec',
      '--config=firebase.dev.json',
      `--project=${PROJECT_ID}`,
      `--only=${emulatorNames.join()}`,
      'cat',
    ],
    // In its own process group it receives no Ctrl-C, a second of which would abort its shutdown.
    {
      env: await createOfflineEnvironment(),
      stdio: ['pipe', logFile.fd, logFile.fd],
      detached: true,
    },
  );
  const exitEvent = once(child, 'exit');
  await logFile.close();

  async function stopEmulators(): Promise<void> {
    child.stdin?.destroy();
    await exitEvent;
  }

  async function isReady(): Promise<boolean> {
    const log = await readFile(EMULATOR_LOG_PATH, 'utf8');
    const hasExited = child.exitCode !== null || child.signalCode !== null;
    if (hasExited || log.includes(LOAD_FAILURE_MESSAGE)) {
      await stopEmulators();
      throw new Error(`The Firebase emulators did not start. ${EMULATOR_LOG_PATH}:\n${log}`);
    }
    return log.includes(READY_MESSAGE);
  }

  // The first run downloads the Firestore emulator, which can take any length of time.
  await waitUntil('the emulators are ready', isReady, { timeoutMs: Infinity });
  return stopEmulators;
}
