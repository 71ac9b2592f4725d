import { postCallEvent } from '../../dev/fakes/simulateCall';
import { DEVELOPMENT_SETTINGS } from '../../dev/settings';
import { findProgram } from '../../dev/stack/prerequisites';
import { runWithoutTriggers } from '../../dev/stack/runWithoutTriggers';
import { runWithStack } from '../../dev/stack/runWithStack';
import { runCommand } from '../../scripts/runCommand';
import { runJest } from '../runJest';
import { maxWorkers } from './jest.config.json';

/** The emulator starts one process for each concurrent request, which takes seconds. */
async function warmUpWebhook(): Promise<void> {
  const event = { event: 'ended', callId: 'warm-up', durationSec: 0 } as const;
  await Promise.all(
    Array.from({ length: maxWorkers }, () => postCallEvent(DEVELOPMENT_SETTINGS, event)),
  );
}

async function runSipTests(): Promise<void> {
  await warmUpWebhook();
  const hasPassed = await runJest(['--config=test/sip/jest.config.json', ...process.argv.slice(2)]);
  if (!hasPassed) throw new Error('Jest reported a failure');
}

runCommand(async () => {
  for (const programName of ['kamailio', 'rtpengine', 'sipp'])
    findProgram(programName, 'Install the packages listed in docs/sip-gateway.md.');
  await runWithStack(() => runWithoutTriggers(runSipTests));
});
