import { screen } from '@testing-library/react-native';
import { placeCall, requestProxyNumber, seedContact } from '../support/app/calls';
import { openTab, renderApp } from '../support/app/renderApp';
import { dependencies, seed } from '../support/app/server';

test('check 7: after 25 s the contact rings from the proxy number, and the record says rolled over', async () => {
  const owner = await seed.seedOwner(dependencies);
  const tag = await seed.seedTag(dependencies, owner);
  const contact = await seedContact(dependencies, owner, { name: 'Asha' });
  const from = seed.generatePhone();
  const to = await requestProxyNumber(tag.code, from);

  const call = await placeCall({ from, to, answeredBy: contact.phone, durationSec: 48 });

  expect(call.dialAttempts).toEqual([
    { number: owner.phone, displayedNumber: to, timeoutSec: 25 },
    { number: contact.phone, displayedNumber: to, timeoutSec: 20 },
  ]);
  await renderApp({ owner });
  await openTab('Calls');
  expect(await screen.findByText('Rolled over · 0:48')).toBeOnTheScreen();
  expect(screen.getByText('Asha answered for you')).toBeOnTheScreen();
});
