import { findOrCreateOwner } from '../../functions/src/auth/owners';
import { createCallHelpers } from '../support/callHelpers';
import { createFinderFixtures } from '../support/finderFixtures';
import { BLOCKED_PHONE, createFirstReleaseServer, OWNER, TAG_CODE } from './firstReleaseServer';

const { dependencies } = createFirstReleaseServer();
const { createFinder } = createFinderFixtures(dependencies);
const { dialNumber } = createCallHelpers(dependencies);

async function callTag(from: string) {
  return dialNumber({ from, to: await createFinder().requestProxyNumber(TAG_CODE, from) });
}

test("an owner's number still finds their account", async () => {
  expect(await findOrCreateOwner(dependencies, OWNER.phone, 'en')).toBe(OWNER.ownerId);
});

test('a blocked caller still hears busy', async () => {
  expect(await callTag(BLOCKED_PHONE)).toEqual({ dialAttempts: [], announcement: 'busy' });
});

test('another caller still rings the owner', async () => {
  expect((await callTag('+919812345622')).dialAttempts).toMatchObject([{ number: OWNER.phone }]);
});
