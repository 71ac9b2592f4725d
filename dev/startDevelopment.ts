import { relative } from 'node:path';
import { formatMobileNumber } from '@dastak/domain/phoneNumber';
import type { Dependencies } from '../functions/src/dependencies';
import { runCommand } from '../scripts/runCommand';
import { CONSOLE_URL } from './addresses';
import { DEMO_OWNER_PHONE } from './demo/demoPhones';
import { seedDemoData } from './demo/seedDemoData';
import { runWithoutTriggers } from './stack/runWithoutTriggers';
import { runWithStack } from './stack/runWithStack';
import { EMULATOR_LOG_PATH } from './stack/startEmulators';

async function serveUntilInterrupted(dependencies: Dependencies): Promise<void> {
  await runWithoutTriggers(() => seedDemoData(dependencies));
  console.log(`
Dastak is running. Open ${CONSOLE_URL}

  Demo owner    ${formatMobileNumber(DEMO_OWNER_PHONE)} (the code appears in the console's inbox)
  Emulator log  ${relative('.', EMULATOR_LOG_PATH)}

Ctrl-C stops everything and discards the data.`);
  await new Promise(() => undefined);
}

console.log('Starting the Firebase emulators…');
runCommand(() => runWithStack(serveUntilInterrupted));
