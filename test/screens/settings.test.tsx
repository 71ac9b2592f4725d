import { screen, waitFor } from '@testing-library/react-native';
import { enterText, openTab, press, renderApp } from '../support/app/renderApp';
import { dependencies, seed } from '../support/app/server';

async function openSettings() {
  const owner = await seed.seedOwner(dependencies);
  await renderApp({ owner });
  await openTab('More');
  await press(/Settings/);
  return async () => (await dependencies.firestore.doc(`owners/${owner.ownerId}`).get()).data();
}

test('the display name is saved trimmed', async () => {
  const readOwner = await openSettings();
  await press(/Add your name/);
  await enterText('Your name', ' Asha ');
  await press('Save');
  await screen.findByText('Saved');
  expect(await readOwner()).toMatchObject({ displayName: 'Asha' });
});

test('the WhatsApp switch opts in', async () => {
  const readOwner = await openSettings();
  await press(/^WhatsApp/, 'switch');
  await waitFor(async () => expect(await readOwner()).toMatchObject({ whatsappOptIn: true }));
});

test('turning off the last background channel shows a warning', async () => {
  await openSettings();
  await press(/^SMS/, 'switch');
  expect(await screen.findByText(/no alerts while the app is closed/)).toBeOnTheScreen();
});
