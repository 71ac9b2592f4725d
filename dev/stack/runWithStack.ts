import { mkdir } from 'node:fs/promises';
import { constants } from 'node:os';
import { bundleFunctions } from '../../scripts/bundleFunctions';
import type { Dependencies } from '../../functions/src/dependencies';
import { writeClockOffsetMs } from '../fakes/adjustableClock';
import { assertPrerequisites } from './prerequisites';
import { startEmulators, STATE_DIRECTORY } from './startEmulators';

/**
 * Builds the functions, starts the emulators and the dev console, runs `task`, and stops them all.
 * Without `hasFunctionsEmulator`, only Auth and Firestore start.
 */
export async function runWithStack(
  task: (dependencies: Dependencies) => Promise<void>,
  { hasFunctionsEmulator = true } = {},
): Promise<void> {
  await assertPrerequisites();
  await mkdir(STATE_DIRECTORY, { recursive: true });
  writeClockOffsetMs(0);
  await bundleFunctions('dev/functions/index.ts', 'dev/functions/lib');
  const stopEmulators = await startEmulators([
    'auth',
    'firestore',
    ...(hasFunctionsEmulator ? ['functions'] : []),
  ]);
  // Waits for the emulators to exit, so that their ports are free when the shell's prompt returns.
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'] as const) {
    const exitCode = 128 + constants.signals[signal];
    process.on(signal, () => void stopEmulators().finally(() => process.exit(exitCode)));
  }
  try {
    // Imported after the build, which generates the finder pages' assets.
    const { startConsole } = await import('../console/startConsole');
    const { dependencies, stopConsole } = await startConsole();
    await task(dependencies).finally(stopConsole);
  } finally {
    await stopEmulators();
  }
}
