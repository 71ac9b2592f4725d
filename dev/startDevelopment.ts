import { relative } from 'node:path';
import { MINUTE_MS } from '@dastak/domain/durations';
import { formatMobileNumber } from '@dastak/domain/phoneNumber';
import { createFunctions } from '../functions/src/createFunctions';
import type { Dependencies } from '../functions/src/dependencies';
import { runCommand } from '../scripts/runCommand';
import { CONSOLE_URL } from './addresses';
import { DEMO_OWNER_PHONE } from './demo/demoPhones';
import { seedDemoData } from './demo/seedDemoData';
import { invokeTrigger } from './functions/serveFunctions';
import { runWithoutTriggers } from './stack/runWithoutTriggers';
import { runWithStack } from './stack/runWithStack';
import { EMULATOR_LOG_PATH } from './stack/startEmulators';

/** The emulator never runs a scheduled function, so each one runs here once a minute. */
function startScheduler(dependencies: Dependencies): void {
  const scheduledFunctions = Object.values(createFunctions(() => dependencies)).filter(
    ({ __endpoint }) => __endpoint.scheduleTrigger,
  );
  setInterval(() => {
    for (const trigger of scheduledFunctions)
      invokeTrigger(trigger, dependencies.clock.now()).catch(console.error);
  }, MINUTE_MS);
}

async function serveUntilInterrupted(dependencies: Dependencies): Promise<void> {
  await runWithoutTriggers(() => seedDemoData(dependencies));
  startScheduler(dependencies);
  console.log(`
Dastak is running. Open ${CONSOLE_URL}

  Demo owner    ${formatMobileNumber(DEMO_OWNER_PHONE)} (the code appears in the console's inbox)
  Emulator log  ${relative('.', EMULATOR_LOG_PATH)}

Ctrl-C stops everything and discards the data.`);
  await new Promise(() => undefined);
}

console.log('Starting the Firebase emulators…');
runCommand(() => runWithStack(serveUntilInterrupted));
