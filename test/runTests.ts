import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { runWithStack } from '../dev/stack/runWithStack';
import { runCommand } from '../scripts/runCommand';

/** Tests in these directories run the functions in their own process. */
const IN_PROCESS_TEST_PATH = /^test\/(domain|functions|rules|browser|faults|privacy)\b/;

const jestArguments = process.argv.slice(2);
const testPaths = jestArguments.filter((argument) => argument.startsWith('test/'));
const hasFunctionsEmulator =
  testPaths.length === 0 || !testPaths.every((path) => IN_PROCESS_TEST_PATH.test(path));

async function runJest(): Promise<void> {
  const jest = spawn('npx', ['jest', '--forceExit', ...jestArguments], { stdio: 'inherit' });
  const [exitCode] = await once(jest, 'exit');
  if (exitCode !== 0) throw new Error(`Jest failed with exitCode=${exitCode}`);
}

runCommand(() => runWithStack(runJest, { hasFunctionsEmulator }));
