import { spawn } from 'node:child_process';
import { once } from 'node:events';
import type { CallWebhookRequest } from '@dastak/domain/calls/webhookProtocol';
import { FUNCTIONS_URL } from '../../dev/addresses';
import { DEVELOPMENT_SETTINGS } from '../../dev/settings';
import { findProgram } from '../../dev/stack/prerequisites';
import { runWithoutTriggers } from '../../dev/stack/runWithoutTriggers';
import { runWithStack } from '../../dev/stack/runWithStack';
import { runCommand } from '../../scripts/runCommand';
import { maxWorkers } from './jest.config.json';

/** The emulator starts one process for each concurrent request, which takes seconds. */
async function warmUpWebhook(): Promise<void> {
  const event: CallWebhookRequest = { event: 'ended', callId: 'warm-up', durationSec: 0 };
  const requests = Array.from({ length: maxWorkers }, () =>
    fetch(`${FUNCTIONS_URL}/callWebhook`, {
      method: 'POST',
      headers: {
        authorization: `Bearer ${DEVELOPMENT_SETTINGS.CALL_WEBHOOK_SECRET}`,
        'content-type': 'application/json',
      },
      body: JSON.stringify(event),
    }),
  );
  for (const { ok, status } of await Promise.all(requests))
    if (!ok) throw new Error(`callWebhook returned status=${status} during the warm-up`);
}

async function runJest(): Promise<void> {
  await warmUpWebhook();
  const jestArguments = ['--config', 'test/sip/jest.config.json', ...process.argv.slice(2)];
  const jest = spawn('npx', ['jest', ...jestArguments], { stdio: 'inherit' });
  const [exitCode] = await once(jest, 'exit');
  if (exitCode !== 0) throw new Error(`Jest failed with exitCode=${exitCode}`);
}

runCommand(async () => {
  for (const programName of ['kamailio', 'rtpengine', 'sipp'])
    findProgram(programName, 'Install the packages listed in docs/sip-gateway.md.');
  await runWithStack(() => runWithoutTriggers(runJest));
});
