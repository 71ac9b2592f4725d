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

async function runJest(parameters: string[]): Promise<boolean> {
  const jest = spawn('npx', ['jest', '--forceExit', ...parameters], { stdio: 'inherit' });
  const [exitCode] = await once(jest, 'exit');
  return exitCode === 0;
}

/** A full run starts both Jest projects at once: only `app` changes the console's clock and faults. */
async function runTests(): Promise<void> {
  const runs =
    jestArguments.length > 0
      ? [jestArguments]
      : [['--selectProjects=node'], ['--selectProjects=app']];
  const results = await Promise.all(runs.map(runJest));
  if (results.includes(false)) throw new Error('Jest reported a failure');
}

runCommand(() => runWithStack(runTests, { hasFunctionsEmulator }));
