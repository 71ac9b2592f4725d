import { cleanup, fireEvent, render, screen } from '@testing-library/react-native';
import { deleteApp } from 'firebase/app';
import { signInWithCustomToken } from 'firebase/auth';
import { disableNetwork, enableNetwork } from 'firebase/firestore';
import { v4 as generateUuid } from 'uuid';
import { createApp } from '@/app/createApp';
import {
  createFirebaseClients,
  type FirebaseClients,
} from '@/services/firebase/createFirebaseClients';
import {
  connectToEmulators,
  DEVELOPMENT_APP_CONFIG as config,
} from '../../../dev/connectToEmulators';
import type { SeededOwner } from '../../../dev/demo/seedOwner';
import { createFakeDevice, type FakeDevice } from '../../fakes/device/createFakeDevice';
import { dependencies } from './server';

const openClients: FirebaseClients[] = [];

/** Ends every running app, as when the system kills it. Its device keeps what was stored. */
export async function closeApps() {
  cleanup();
  await Promise.all(openClients.splice(0).map(({ app }) => deleteApp(app)));
}

afterEach(closeApps);

interface RenderOptions {
  /** Signs in as this owner before the first render. */
  owner?: SeededOwner;
  device?: FakeDevice;
  isConnected?: boolean;
}

/** Launches the whole app against the emulators. */
export async function renderApp({
  owner,
  device = createFakeDevice(),
  isConnected = true,
}: RenderOptions = {}) {
  // Each launch is a separate Firebase app, which needs its own name.
  const firebase = connectToEmulators(
    createFirebaseClients(config, device.authPersistence, generateUuid()),
  );
  openClients.push(firebase);
  if (owner)
    await signInWithCustomToken(
      firebase.auth,
      await dependencies.auth.createCustomToken(owner.ownerId),
    );

  async function setConnected(isNowConnected: boolean) {
    await (isNowConnected ? enableNetwork : disableNetwork)(firebase.firestore);
    device.network.setConnected(isNowConnected);
  }

  if (!isConnected) await setConnected(false);
  const App = createApp({ config, device, firebase });
  render(<App />);
  return { device, firebase, setConnected };
}

/** Waits for an enabled control with this accessible name, then presses it. */
export async function press(name: string | RegExp, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export function openTab(name: string) {
  return press(new RegExp(`^${name}`), 'tab');
}

export async function enterText(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}
