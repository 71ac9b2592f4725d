import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { disableNetwork, enableNetwork } from 'firebase/firestore';
import { closeApps, press, renderApp } from '../support/app/renderApp';
import { dependencies, seed } from '../support/app/server';

const LABELS = ['White Swift', 'Bruno', 'Suitcase'];

async function launchWithTags() {
  const owner = await seed.seedOwner(dependencies);
  for (const label of LABELS) await seed.seedTag(dependencies, owner, { label });
  const app = await renderApp({ owner });
  await screen.findByText('Suitcase');
  return { owner, ...app };
}

async function relaunchOffline() {
  const { owner, device } = await launchWithTags();
  await closeApps();
  return renderApp({ owner, device, isConnected: false });
}

test('check 11: a cold start in airplane mode shows the stored tags and the banner, with Add disabled', async () => {
  await relaunchOffline();

  await screen.findByText('Offline');
  for (const label of LABELS) expect(await screen.findByText(label)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add' })).toBeDisabled();
});

test('check 11: "Create free eTag" is disabled offline', async () => {
  const { setConnected } = await renderApp({ owner: await seed.seedOwner(dependencies) });
  await screen.findByText('No tags yet');
  await setConnected(false);

  await screen.findByText('Adding or changing a tag needs the internet.');
  expect(screen.getByRole('button', { name: /Create free eTag/ })).toBeDisabled();
});

test("check 11: a stored tag's QR code opens offline", async () => {
  await relaunchOffline();
  await press(/Bruno/);
  expect(await screen.findByLabelText(/QR code of tag/)).toBeOnTheScreen();
});

test('check 11: an unreachable Firestore shows the banner although the phone has a network', async () => {
  const { firebase } = await launchWithTags();
  await disableNetwork(firebase.firestore);
  expect(await screen.findByText('Offline')).toBeOnTheScreen();
});

test('check 11: the app catches up without a restart when Firestore is back', async () => {
  const { owner, firebase } = await launchWithTags();
  await disableNetwork(firebase.firestore);
  await screen.findByText('Offline');
  await seed.seedTag(dependencies, owner, { label: 'Front door' });

  await enableNetwork(firebase.firestore);

  await screen.findByText('Front door');
  await waitFor(() => expect(screen.queryByText('Offline')).toBeNull());
});

test('check 11: a write that Firestore never confirms shows a message', async () => {
  const { firebase } = await launchWithTags();
  await press(/Bruno/);
  // Found first, because the app disables it 3 seconds after Firestore stops answering.
  const callSwitch = await screen.findByRole('switch', { name: /Allow calls/, disabled: false });
  await disableNetwork(firebase.firestore);

  fireEvent.press(callSwitch);

  expect(await screen.findByText(/not saved yet/)).toBeOnTheScreen();
});
