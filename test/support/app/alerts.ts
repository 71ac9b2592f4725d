import type { OwnerChanges } from '@dastak/domain/owner';
import { waitFor } from '@testing-library/react-native';
import type { SeededOwner } from '../../../dev/demo/seedOwner';
import type { FakeDevice } from '../../fakes/device/createFakeDevice';
import { openTab, renderApp } from './renderApp';
import { dependencies, seed } from './server';

export async function seedOwnerWithTag(changes: OwnerChanges = {}) {
  const owner = await seed.seedOwner(dependencies, changes);
  return { owner, tag: await seed.seedTag(dependencies, owner) };
}

export async function openAlerts(owner: SeededOwner, device?: FakeDevice) {
  const app = await renderApp({ owner, device });
  await openTab('Alerts');
  return app;
}

export function waitForOwnerFields({ ownerId }: SeededOwner, fields: OwnerChanges) {
  const reference = dependencies.firestore.doc(`owners/${ownerId}`);
  return waitFor(async () => expect((await reference.get()).data()).toMatchObject(fields));
}
