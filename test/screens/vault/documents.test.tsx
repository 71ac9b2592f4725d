import { screen } from '@testing-library/react-native';
import type * as DemoModule from '../../../dev/demo/seedVaultDemo';
import { enterText, openTab, press, renderApp } from '../../support/app/renderApp';
import { dependencies, requireInNode, seed } from '../../support/app/server';
import { renderDocumentDetail } from '../../support/app/vault';

const { seedVaultDemo } = requireInNode<typeof DemoModule>('dev/demo/seedVaultDemo.ts');

const WorkingRequest = XMLHttpRequest;

/** Reports a transfer that the server completed as a network error. */
class ResponseLosingRequest extends WorkingRequest {
  override dispatchEvent(event: Event) {
    const isTransferResponse = event.type === 'load' && this.responseType === 'arraybuffer';
    return super.dispatchEvent(isTransferResponse ? ({ type: 'error' } as Event) : event);
  }
}

afterEach(() => {
  globalThis.XMLHttpRequest = WorkingRequest;
});

async function renderSourceChoices() {
  const app = await renderApp({ owner: await seed.seedOwner(dependencies) });
  await openTab('Vault');
  await press('Add a document');
  return app;
}

test('the list badges expiring and expired documents', async () => {
  const owner = await seed.seedOwner(dependencies);
  await seedVaultDemo(dependencies, owner);
  await renderApp({ owner });

  await openTab('Vault');

  expect(await screen.findByRole('button', { name: /PUC certificate/ })).toHaveTextContent(
    /12 days left/,
  );
  expect(screen.getByRole('button', { name: /Swift insurance/ })).toHaveTextContent(/Expired/);
});

test('a photo is saved with its type, suggested title and expiry date', async () => {
  await renderSourceChoices();
  await press(/Take a photo/);
  await press('Insurance', 'radio');
  await press(/Expiry date/);
  await enterText('Date picker', '2999-03-14');

  await press('Save to vault');

  await screen.findByText('Saved to your vault');
  expect(await screen.findByRole('button', { name: /Insurance policy/ })).toHaveTextContent(
    /Expires 14 Mar 2999/,
  );
});

test('a retry after a lost response keeps the details and makes one document', async () => {
  await renderSourceChoices();
  await press(/Choose a PDF/);
  await enterText('Title', 'Swift RC');
  globalThis.XMLHttpRequest = ResponseLosingRequest;
  await press('Save to vault');
  await screen.findByText(/We could not reach Dastak/);
  globalThis.XMLHttpRequest = WorkingRequest;

  await press('Try again');

  await screen.findByText('Saved to your vault');
  expect(await screen.findAllByText('Swift RC')).toHaveLength(1);
});

test('a denied camera leads to the settings', async () => {
  const { device } = await renderSourceChoices();
  device.vault.filePicker.selection.isCameraAllowed = false;

  await press(/Take a photo/);
  await press('Open settings');

  expect(device.openedUrls).toEqual(['app-settings:']);
});

test('an edited title shows in the details', async () => {
  await renderDocumentDetail();
  await press('Edit');
  await enterText('Title', '  Swift  PUC ');

  await press('Save');

  await screen.findByText('Saved');
  expect(await screen.findByText('Swift PUC')).toBeOnTheScreen();
});

test('a document is deleted after confirmation', async () => {
  await renderDocumentDetail();

  await press('Delete');
  await press('Delete document');

  expect(await screen.findByText('No documents yet')).toBeOnTheScreen();
});

test('offline, a document is shown with a message and its actions disabled', async () => {
  const { setConnected } = await renderDocumentDetail();
  await screen.findByText('Locked');

  await setConnected(false);

  await screen.findByText('Connect to open, add or change a document.');
  for (const name of ['Open', 'Edit', 'Delete'])
    expect(screen.getByRole('button', { name })).toBeDisabled();
});
