import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { emulators } from '../../firebase.dev.json';
import { CONSOLE_PORT, LOOPBACK_HOST } from '../addresses';

const REQUIRED_PORTS = [
  CONSOLE_PORT,
  emulators.firestore.websocketPort,
  ...Object.values(emulators).flatMap((emulator) =>
    typeof emulator === 'object' && 'port' in emulator ? [emulator.port] : [],
  ),
];

/** Returns the path of a program on PATH, or throws an error with `installationHint`. */
export function findProgram(programName: string, installationHint: string): string {
  const { status, stdout } = spawnSync('which', [programName], { encoding: 'utf8' });
  if (status !== 0) throw new Error(`"${programName}" is not on PATH. ${installationHint}`);
  return stdout.trim();
}

async function assertPortIsFree(port: number): Promise<void> {
  const server = createServer().listen(port, LOOPBACK_HOST);
  await once(server, 'listening').catch((error: unknown) => {
    throw new Error(
      `Port ${port} is not available (${String(error)}).\n` +
        '"npm run dev", the tests, the screenshots and the benchmarks use the same ports, so only one can run. ' +
        `"lsof -i :${port}" shows the process to stop.`,
    );
  });
  await once(server.close(), 'close');
}

export async function assertPrerequisites(): Promise<void> {
  findProgram('java', 'Install Java 17 or later for the Firestore emulator.');
  findProgram('firebase', 'Install the Firebase CLI: npm install --global firebase-tools@14');
  await Promise.all(REQUIRED_PORTS.map(assertPortIsFree));
}
