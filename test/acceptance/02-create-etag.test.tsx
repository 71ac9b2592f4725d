import { screen } from '@testing-library/react-native';
import { enterText, press, renderApp } from '../support/app/renderApp';
import { scanShownQrCode } from '../support/app/scanShownQrCode';
import { dependencies, seed } from '../support/app/server';

test('check 2: a new eTag is listed as active, and its QR code opens a page with "Car" and no number', async () => {
  const owner = await seed.seedOwner(dependencies);
  await renderApp({ owner });

  await press(/Create free eTag/);
  await enterText('Label', 'Car');
  await press('Car', 'radio');
  await press('Create eTag');
  const scanPage = await scanShownQrCode();
  await press('Back');

  expect(await screen.findByRole('button', { name: /Car/ })).toHaveTextContent(/Active/);
  expect(scanPage.heading).toBe('Car');
  expect(scanPage.html).not.toContain(owner.phone.slice(3));
});
