import { screen } from '@testing-library/react-native';
import { enterText, press, renderApp } from '../support/app/renderApp';
import { getLatestCode, seed } from '../support/app/server';

test('check 1: a new number signs in with its code and sees "No tags yet"', async () => {
  const phone = seed.generatePhone();
  await renderApp();

  await enterText('Mobile number', phone.slice(3));
  await press('Send code');
  await screen.findByText('Enter your code');
  await enterText('6-digit code', await getLatestCode(phone));

  expect(await screen.findByText('No tags yet')).toBeOnTheScreen();
});
