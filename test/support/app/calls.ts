import { requestConsole } from '../../../dev/console/consoleClient';
import type * as CallSeedModule from '../../../dev/demo/seedCallDemo';
import type { CallScript, SimulatedCall } from '../../../dev/fakes/simulateCall';
import { createFinder } from './finder';
import { requireInNode } from './server';

export const { seedCall, seedContact } = requireInNode<typeof CallSeedModule>(
  'dev/demo/seedCallDemo.ts',
);

/** Asks for a proxy number on the finder's page of the tag. */
export function requestProxyNumber(tagCode: string, phone: string) {
  return createFinder().requestProxyNumber(tagCode, phone);
}

/** Plays a whole call through the dev console. */
export function placeCall(script: CallScript) {
  return requestConsole<SimulatedCall>('POST', 'calls', script);
}
