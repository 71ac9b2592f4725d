import { screen } from '@testing-library/react-native';
import { FUNCTIONS_URL } from '../../dev/addresses';
import { enterText, press, renderApp } from '../support/app/renderApp';
import { getLatestCode, seed, setFault } from '../support/app/server';

async function requestCode() {
  const phone = seed.generatePhone();
  await renderApp();
  await enterText('Mobile number', phone);
  await press('Send code');
  await screen.findByText('Enter your code');
  return getLatestCode(phone);
}

test('a number with an extra digit is refused beside the field and kept as typed', async () => {
  await renderApp();
  await enterText('Mobile number', '+91 91234567801');
  await press('Send code');
  await screen.findByText(/This number is too long/);
  expect(screen.getByLabelText('Mobile number')).toHaveDisplayValue('+91 91234567801');
});

test('the language switch translates the screen', async () => {
  await renderApp();
  await press('हिन्दी');
  expect(await screen.findByText('मोबाइल नंबर')).toBeOnTheScreen();
});

test('an SMS failure shows "Try later"', async () => {
  await setFault('sms', 'reject');
  await renderApp();
  await enterText('Mobile number', seed.generatePhone());
  await press('Send code');
  expect(await screen.findByText(/^Try later/)).toBeOnTheScreen();
});

test('resending is disabled during the countdown', async () => {
  await requestCode();
  expect(screen.getByRole('button', { name: /New code in \d+ s/ })).toBeDisabled();
});

test('a code pasted with a space signs in', async () => {
  const code = await requestCode();
  await enterText('6-digit code', `${code.slice(0, 3)} ${code.slice(3)}`);
  expect(await screen.findByText('No tags yet')).toBeOnTheScreen();
});

test('a pasted wrong code is submitted once', async () => {
  const code = await requestCode();
  const fetchSpy = jest.spyOn(globalThis, 'fetch');
  await enterText('6-digit code', code === '012345' ? '543 210' : '012 345');
  await screen.findByText(/Tries left: 4/);
  const urls = fetchSpy.mock.calls.map(([url]) => url);
  fetchSpy.mockRestore();
  expect(urls.filter((url) => url === `${FUNCTIONS_URL}/verifyCode`)).toHaveLength(1);
});
