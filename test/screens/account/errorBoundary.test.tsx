import { screen } from '@testing-library/react-native';
import { press, renderApp } from '../../support/app/renderApp';
import { dependencies, seed } from '../../support/app/server';

/** React cannot render a map as text, so this label makes the Tags screen throw. */
async function launchWithUnrenderableTag() {
  const owner = await seed.seedOwner(dependencies);
  const label = { '9123456780': true } as unknown as string;
  const tag = await seed.seedTag(dependencies, owner, { label });
  const { device } = await renderApp({ owner });
  await screen.findByText('Something went wrong');
  return { device, tagPath: `owners/${owner.ownerId}/tags/${tag.id}` };
}

// React prints each error that a boundary catches.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => undefined));
afterEach(() => jest.restoreAllMocks());

test('a rendering error is reported with its phone number removed', async () => {
  const { device } = await launchWithUnrenderableTag();
  expect(device.crashReports[0]?.message).toContain('object with keys {[redacted]}');
});

test('Try again shows the app once the cause is gone', async () => {
  const { tagPath } = await launchWithUnrenderableTag();
  await dependencies.firestore.doc(tagPath).update({ label: 'Car' });
  await press('Try again');
  expect(await screen.findByText('Car')).toBeOnTheScreen();
});
