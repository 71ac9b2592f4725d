import { spawn } from 'node:child_process';
import { once } from 'node:events';

/** Resolves to whether every test passed. Jest is stopped if this process exits first. */
export async function runJest(jestArguments: string[]): Promise<boolean> {
  const jest = spawn('node_modules/.bin/jest', jestArguments, { stdio: 'inherit' });
  process.once('exit', () => jest.kill());
  const [exitCode] = await once(jest, 'exit');
  return exitCode === 0;
}
