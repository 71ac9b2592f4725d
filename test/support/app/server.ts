import { requestConsole } from '../../../dev/console/consoleClient';
import type * as SeedModule from '../../../dev/demo/seedOwner';
import type * as StickerSeedModule from '../../../dev/demo/seedSticker';
import type { Fault, GatewayName, SentMessage } from '../../../dev/fakes/fakeServices';
import { findLatestCode } from '../oneTimeCodes';
import type * as DependencyModule from './nodeDependencies';

/** Loads a module, by its path from the project root, outside Jest's React Native sandbox. */
export function requireInNode<Module>(path: string): Module {
  return Reflect.get(globalThis, 'requireInNode')(path);
}

/** The Admin SDK on the emulators, for arranging and inspecting data. */
export const { dependencies } = requireInNode<typeof DependencyModule>(
  'test/support/app/nodeDependencies.ts',
);
export const seed = requireInNode<typeof SeedModule>('dev/demo/seedOwner.ts');
export const { seedSticker } = requireInNode<typeof StickerSeedModule>('dev/demo/seedSticker.ts');

export async function getMessagesTo(recipient: string) {
  return (await requestConsole<SentMessage[]>('GET', 'messages')).filter(
    ({ to }) => to === recipient,
  );
}

/** The one-time code in the latest SMS to `phone`. */
export async function getLatestCode(phone: string) {
  return findLatestCode(await getMessagesTo(phone));
}

export function setFault(gatewayName: GatewayName, fault: Fault) {
  return requestConsole('PUT', `faults/${gatewayName}`, { fault });
}

export function advanceClock(advanceSec: number) {
  return requestConsole('POST', 'clock', { advanceSec });
}
