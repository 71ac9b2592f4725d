import { screen } from '@testing-library/react-native';
import { renderApp } from '../support/app/renderApp';
import { seed } from '../support/app/server';
import { signIn } from '../support/app/signIn';

test('check 1: a new number signs in with its code and sees "No tags yet"', async () => {
  await renderApp();

  await signIn(seed.generatePhone());

  expect(await screen.findByText('No tags yet')).toBeOnTheScreen();
});
