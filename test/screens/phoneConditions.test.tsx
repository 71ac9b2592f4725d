import { setTimeout as sleep } from 'node:timers/promises';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { disableNetwork, enableNetwork } from 'firebase/firestore';
import { ScrollView, View } from 'react-native';
import { enterText, openTab, press, renderApp } from '../support/app/renderApp';
import { dependencies, seed } from '../support/app/server';

/** Longer than the 3 seconds after which an unreachable server counts as offline. A slow machine only lengthens the wait. */
const BACKGROUND_DURATION_MS = 3500;

async function openTag() {
  const owner = await seed.seedOwner(dependencies);
  await seed.seedTag(dependencies, owner);
  const app = await renderApp({ owner });
  await press(/White Swift/);
  await screen.findByText('Scans of this tag will appear here.');
  return app;
}

test('the keyboard does not cover the focused field of the sign-in screen', async () => {
  const [fieldTop, fieldHeight, viewportHeight] = [300, 120, 250];
  jest
    .mocked(Reflect.get(View.prototype, 'measureLayout'))
    .mockImplementationOnce((_parent: unknown, onSuccess: (...frame: number[]) => void) =>
      onSuccess(0, fieldTop, 312, fieldHeight),
    );
  await renderApp();
  const field = await screen.findByLabelText('Mobile number');
  fireEvent(field, 'focus');

  fireEvent(field, 'layout', { nativeEvent: { layout: { height: viewportHeight } } });

  const [{ y }] = jest.mocked(Reflect.get(ScrollView.prototype, 'scrollTo')).mock.lastCall as [
    { y: number },
  ];
  expect(y).toBeGreaterThanOrEqual(fieldTop + fieldHeight - viewportHeight);
  expect(y).toBeLessThanOrEqual(fieldTop);
});

test('a connection that closed in the background shows no Offline banner on resume', async () => {
  const { device, firebase } = await openTag();
  act(() => device.foreground.setInForeground(false));
  await disableNetwork(firebase.firestore);
  await sleep(BACKGROUND_DURATION_MS);

  act(() => device.foreground.setInForeground(true));

  expect(screen.queryByText('Offline')).toBeNull();
});

test('a second switch is saved while the write of the first is pending', async () => {
  const owner = await seed.seedOwner(dependencies);
  const tag = await seed.seedTag(dependencies, owner);
  await renderApp({ owner });
  await press(/White Swift/);
  const switches = await screen.findAllByRole('switch');

  switches.forEach((element) => fireEvent.press(element));

  const reference = dependencies.firestore.doc(`owners/${owner.ownerId}/tags/${tag.id}`);
  await waitFor(async () =>
    expect((await reference.get()).data()).toMatchObject({ allowMessage: false, allowCall: false }),
  );
});

test('a save that ends after its form was left closes no other screen', async () => {
  const { firebase } = await renderApp({ owner: await seed.seedOwner(dependencies) });
  await openTab('More');
  await press(/Settings/);
  await press(/Add your name/);
  await enterText('Your name', 'Asha');
  const saveButton = await screen.findByRole('button', { name: 'Save', disabled: false });
  await disableNetwork(firebase.firestore);
  fireEvent.press(saveButton);
  await press('Back');

  await enableNetwork(firebase.firestore);

  await screen.findByText('Saved');
  expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
});
