import { screen, waitFor, within } from '@testing-library/react-native';
import { createFakeDevice } from '../../fakes/device/createFakeDevice';
import { openTab, press, renderApp } from '../../support/app/renderApp';
import { dependencies, seed } from '../../support/app/server';
import { enterLatestCode } from '../../support/app/signIn';

async function openYourData(device = createFakeDevice()) {
  const owner = await seed.seedOwner(dependencies);
  const tag = await seed.seedTag(dependencies, owner, { label: 'पूर्ति 🚗' });
  await seed.seedScanEvent(dependencies, tag, { read: true });
  const app = await renderApp({ owner, device });
  await openTab('More');
  await press(/^Your data/);
  await findScanCount(1);
  return { ...app, owner, tag };
}

async function findScanCount(count: number) {
  const row = await screen.findByRole('button', { name: 'Scans and messages' });
  return within(row).findByText(String(count));
}

test('the count follows a scan that arrives while the screen is open', async () => {
  const { tag } = await openYourData();
  await seed.seedScanEvent(dependencies, tag, { read: true });
  expect(await findScanCount(2)).toBeOnTheScreen();
});

test('clearing the history sets the count to 0', async () => {
  await openYourData();
  await press(/Clear scan and call history/);
  await press('Clear history');
  expect(await findScanCount(0)).toBeOnTheScreen();
});

test('Download my data shares a UTF-8 JSON file', async () => {
  const { device, tag } = await openYourData();
  await press('Download my data');
  await waitFor(() => expect(device.sharedFiles).toHaveLength(1));

  const { mimeType, base64 } = device.sharedFiles[0]!;
  expect(mimeType).toBe('application/json');
  expect(JSON.parse(Buffer.from(base64, 'base64').toString()).collections.tags).toMatchObject({
    title: 'Tags',
    records: [{ label: tag.label }],
  });
});

test('the grievance address is copied when no email app opens', async () => {
  const device = createFakeDevice();
  device.links.open = () => Promise.reject(new Error('No app handles the URL'));
  await openYourData(device);
  await press(/grievance officer/);
  await screen.findByText(/we copied the address/);
  expect(device.copiedTexts).toEqual([dependencies.settings.GRIEVANCE_CONTACT]);
});

test('deleting the account signs out and leaves nothing on the phone or the server', async () => {
  const { device, owner } = await openYourData();
  await press('Delete my account');
  await press('Send code to confirm');
  await enterLatestCode(owner);
  await press('Delete my account');

  expect(await screen.findByText('Your account is deleted.')).toBeOnTheScreen();
  expect(JSON.stringify([...device.storedItems])).not.toContain(owner.ownerId);
  const ownerReference = dependencies.firestore.doc(`owners/${owner.ownerId}`);
  await waitFor(async () => expect(await ownerReference.listCollections()).toHaveLength(0), {
    interval: 500,
  });
});
