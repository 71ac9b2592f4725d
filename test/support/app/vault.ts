import type * as SeedModule from '../../../dev/demo/seedVaultDocument';
import { openTab, press, renderApp } from './renderApp';
import { dependencies, requireInNode, seed } from './server';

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
