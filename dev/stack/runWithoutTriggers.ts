import { emulators } from '../../firebase.dev.json';
import { LOOPBACK_HOST } from '../addresses';

async function switchTriggers(action: 'enable' | 'disable'): Promise<void> {
  const response = await fetch(
    `http://${LOOPBACK_HOST}:${emulators.hub.port}/functions/${action}BackgroundTriggers`,
    { method: 'PUT' },
  );
  if (!response.ok)
    throw new Error(`Emulator hub: ${action}BackgroundTriggers returned status=${response.status}`);
}

/** For seeding: the emulator would otherwise start a process for each written document's trigger. */
export async function runWithoutTriggers<Result>(task: () => Promise<Result>): Promise<Result> {
  await switchTriggers('disable');
  try {
    return await task();
  } finally {
    await switchTriggers('enable');
  }
}
