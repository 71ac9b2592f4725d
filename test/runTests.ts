import { runWithStack } from '../dev/stack/runWithStack';
import { runCommand } from '../scripts/runCommand';
import { runJest } from './runJest';

/** Tests in these directories run the functions in their own process, or not at all. */
const IN_PROCESS_TEST_PATH =
  /^test\/(browser\/finder|deployment|domain|faults|formats|functions|locales|native|privacy|rules|services)/;

const jestArguments = process.argv.slice(2);
const testPaths = jestArguments.filter((argument) => argument.startsWith('test/'));
const hasFunctionsEmulator =
  testPaths.length === 0 || !testPaths.every((path) => IN_PROCESS_TEST_PATH.test(path));

/** A full run starts both Jest projects at once: only `app` changes the console's clock and faults. */
async function runTests(): Promise<void> {
  const runs =
    jestArguments.length > 0
      ? [jestArguments]
      : [['--selectProjects=node'], ['--selectProjects=app']];
  const results = await Promise.all(runs.map((run) => runJest(['--forceExit', ...run])));
  if (results.includes(false)) throw new Error('Jest reported a failure');
}

runCommand(() => runWithStack(runTests, { hasFunctionsEmulator }));
