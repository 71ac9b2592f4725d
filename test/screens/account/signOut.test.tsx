import { screen, waitFor } from '@testing-library/react-native';
import { createFakeDevice } from '../../fakes/device/createFakeDevice';
import { closeApps, openTab, press, renderApp } from '../../support/app/renderApp';
import { dependencies, seed } from '../../support/app/server';
import { signIn } from '../../support/app/signIn';
import { createPhoneSentinel, findSources } from '../../support/sentinels';

const LABEL = 'First owner’s car';

async function launchWithTag() {
  const owner = await seed.seedOwner(dependencies);
  await seed.seedTag(dependencies, owner, { label: LABEL });
  const { device } = await renderApp({ owner });
  await screen.findByText(LABEL);
  await waitFor(() => expect([...device.storedItems.values()].join()).toContain(LABEL));
  return { owner, device };
}

async function readPushToken(ownerId: string) {
  return (await dependencies.firestore.doc(`owners/${ownerId}`).get()).get('pushToken');
}

async function signOut() {
  await openTab('More');
  await press(/^Settings/);
  await press('Sign out');
  await press('Yes, sign out');
  await screen.findByLabelText('Mobile number');
}

test('sign-out removes every stored value and shared file', async () => {
  const { device } = await launchWithTag();
  await device.sharing.shareFile({ fileName: 'data.json', mimeType: 'text/json', base64: '' });
  await signOut();
  expect({ keys: [...device.storedItems.keys()], files: device.sharedFiles }).toEqual({
    keys: [],
    files: [],
  });
});

test('sign-out removes the push token from the server', async () => {
  const { owner, device } = await launchWithTag();
  await waitFor(async () => expect(await readPushToken(owner.ownerId)).toBe(device.pushToken));
  await signOut();
  expect(await readPushToken(owner.ownerId)).toBeNull();
});

test('a second owner on the phone sees nothing of the first', async () => {
  const { device } = await launchWithTag();
  await signOut();
  await signIn(seed.generatePhone());
  await screen.findByText('No tags yet');
  expect(screen.queryByText(LABEL)).toBeNull();
  expect([...device.storedItems.values()].join()).not.toContain(LABEL);
});

test('a launch without a session removes what an interrupted sign-out left', async () => {
  const { device } = await launchWithTag();
  await closeApps();
  await renderApp({ device });
  await screen.findByLabelText('Mobile number');
  expect([...device.storedItems.keys()]).toEqual([]);
});

test("the owner's number is in neither the phone's storage nor a crash report", async () => {
  const owner = await seed.seedOwner(dependencies);
  await seed.seedTag(dependencies, owner, { label: LABEL });
  const device = createFakeDevice();
  device.sharing.shareFile = () => Promise.reject(new Error(`Cannot share ${owner.phone}`));
  await renderApp({ device });
  await signIn(owner.phone);
  for (const tabName of ['Alerts', 'Calls', 'Vault', 'More']) await openTab(tabName);
  await press(/^Your data/);
  await press('Download my data');
  await waitFor(() => expect(device.crashReports).toHaveLength(1));

  const observations = [
    { source: 'storage', text: JSON.stringify([...device.storedItems]) },
    { source: 'crash report', text: JSON.stringify(device.crashReports) },
  ];
  expect(findSources(observations, createPhoneSentinel(owner.phone))).toEqual([]);
});
