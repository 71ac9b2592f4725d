import { FUNCTIONS_URL } from '../../../dev/addresses';
import type * as FinderModule from '../finderClient';
import { requireInNode } from './server';

const { createFinderClient } = requireInNode<typeof FinderModule>('test/support/finderClient.ts');

/** A finder's browser on the Functions emulator. */
export function createFinder() {
  return createFinderClient(FUNCTIONS_URL);
}
