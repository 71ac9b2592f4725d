import { waitFor } from '@testing-library/react-native';
import { press, renderApp } from '../support/app/renderApp';
import { scanShownQrCode } from '../support/app/scanShownQrCode';
import { dependencies, seed } from '../support/app/server';

async function changeStatus(initialStatus: 'active' | 'suspended', buttonName: string) {
  const owner = await seed.seedOwner(dependencies);
  const tag = await seed.seedTag(dependencies, owner, { status: initialStatus });
  await renderApp({ owner });
  await press(/White Swift/);
  await press(buttonName);
  const reference = dependencies.firestore.doc(`owners/${owner.ownerId}/tags/${tag.id}`);
  await waitFor(async () => expect((await reference.get()).get('status')).not.toBe(initialStatus));
}

test('check 4: a suspended tag shows "This tag is not active" and no Call', async () => {
  await changeStatus('active', 'Suspend');
  const { text } = await scanShownQrCode();
  expect(text).toContain('This tag is not active');
  expect(text).not.toContain('Call');
});

test('check 4: a reactivated tag offers Call again', async () => {
  await changeStatus('suspended', 'Reactivate');
  expect((await scanShownQrCode()).text).toContain('Call the owner');
});
