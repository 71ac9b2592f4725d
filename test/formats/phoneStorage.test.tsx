import { screen } from '@testing-library/react-native';
import { createFakeDevice } from '../fakes/device/createFakeDevice';
import { openTab, press, renderApp } from '../support/app/renderApp';
// What release 1.0.0 stored on a phone, by key. Never edit it to make a test pass: migrate it.
import storedValues from './firstReleaseStorage.json';

const OWNER = { ownerId: '3e8c1a76-94d2-4f05-b7a3-60d5c2f81b49', phone: '+919123456780' };

// The launch is offline, so everything on screen comes from `storedValues`.
beforeEach(async () => {
  const device = createFakeDevice();
  for (const [key, value] of Object.entries(storedValues))
    device.storedItems.set(key, JSON.stringify(value));
  await renderApp({ owner: OWNER, device, isConnected: false });
});

test('a stored tag opens with its details', async () => {
  await press(/White Swift/);
  expect(await screen.findByText('Car · KA 01 AB 1234')).toBeOnTheScreen();
});

test('the stored unread alerts are counted', async () => {
  expect(await screen.findByRole('tab', { name: 'Alerts, 1 unread' })).toBeOnTheScreen();
});

test('a stored alert shows its preset and message', async () => {
  await openTab('Alerts');
  expect(await screen.findByText('Your lights are on Gate 2')).toBeOnTheScreen();
});

test('a stored call shows its outcome and duration', async () => {
  await openTab('Calls');
  expect(await screen.findByText('Rolled over · 0:48')).toBeOnTheScreen();
});

test('a stored blocked caller is listed', async () => {
  await openTab('Calls');
  await press('Blocked');
  expect(await screen.findByText('+91 70••••••55')).toBeOnTheScreen();
});

test('a stored emergency contact is listed', async () => {
  await openTab('More');
  await press(/Emergency contacts/);
  expect(await screen.findByText('+91 90000 12345')).toBeOnTheScreen();
});

test('a stored vault document is listed', async () => {
  await openTab('Vault');
  expect(await screen.findByText('Swift PUC')).toBeOnTheScreen();
});

test('the stored cart has its total at the stored prices', async () => {
  await openTab('More');
  await press(/Shop/);
  expect(await screen.findByText('Checkout · ₹447')).toBeOnTheScreen();
});

test('a stored order opens with its tracking number', async () => {
  await openTab('More');
  await press(/Orders/);
  await press(/Car sticker/);
  expect(await screen.findByText(/EK123456789IN/)).toBeOnTheScreen();
});

test("the stored settings show the owner's name", async () => {
  await openTab('More');
  await press(/Settings/);
  expect(await screen.findByText('Asha Verma')).toBeOnTheScreen();
});
