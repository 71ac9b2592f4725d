import { screen } from '@testing-library/react-native';
import { placeCall, requestProxyNumber } from '../support/app/calls';
import { openTab, press, renderApp } from '../support/app/renderApp';
import { dependencies, seed } from '../support/app/server';

test('check 6: a blocked caller gets busy through another tag and is logged as blocked', async () => {
  const owner = await seed.seedOwner(dependencies);
  const car = await seed.seedTag(dependencies, owner);
  const keys = await seed.seedTag(dependencies, owner, { label: 'House keys', category: 'keys' });
  const from = '+919812345621';
  await placeCall({ from, to: await requestProxyNumber(car.code, from), answeredBy: owner.phone });
  await renderApp({ owner });
  await openTab('Calls');

  await press('Block +91 98••••••21');
  await screen.findByText('+91 98••••••21 is blocked on all your tags.');
  const call = await placeCall({ from, to: await requestProxyNumber(keys.code, from) });

  expect(call).toEqual({ dialAttempts: [], announcement: 'busy' });
  await screen.findByText('House keys');
  // One is the header's button and the other is the outcome of the new call.
  expect(screen.getAllByText('Blocked')).toHaveLength(2);
});
