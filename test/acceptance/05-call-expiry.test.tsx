import { placeCall, requestProxyNumber } from '../support/app/calls';
import { advanceClock, dependencies, seed } from '../support/app/server';

test('check 5: dialling the proxy number after 11 minutes plays the expiry message', async () => {
  const tag = await seed.seedTag(dependencies, await seed.seedOwner(dependencies));
  const from = seed.generatePhone();
  const to = await requestProxyNumber(tag.code, from);

  await advanceClock(11 * 60);

  expect(await placeCall({ from, to })).toEqual({ dialAttempts: [], announcement: 'expired' });
});
