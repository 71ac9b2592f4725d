import { screen } from '@testing-library/react-native';
import type { SeededOwner } from '../../../dev/demo/seedOwner';
import type * as SeedModule from '../../../dev/demo/seedVaultDocument';
import { enterText, openTab, press, renderApp } from './renderApp';
import { dependencies, getLatestCode, requireInNode, seed } from './server';

const { seedVaultDocument } = requireInNode<typeof SeedModule>('dev/demo/seedVaultDocument.ts');

/** Launches the app for a new owner with one document, "PUC certificate", and shows its details. */
export async function renderDocumentDetail(bytes?: Buffer) {
  const owner = await seed.seedOwner(dependencies);
  const docId = await seedVaultDocument(dependencies, owner, {}, bytes);
  const app = await renderApp({ owner });
  await openTab('Vault');
  await press(/PUC certificate/);
  return { ...app, owner, docId };
}

/** Waits for the code form, then enters the code from the latest SMS. */
export async function enterLatestCode(owner: SeededOwner) {
  await screen.findByLabelText('6-digit code');
  await enterText('6-digit code', await getLatestCode(owner.phone));
}
