import { screen, waitFor } from '@testing-library/react-native';
import { enterText, press, renderApp } from '../support/app/renderApp';
import { dependencies, seed } from '../support/app/server';

async function openTag() {
  const owner = await seed.seedOwner(dependencies);
  const tag = await seed.seedTag(dependencies, owner);
  await renderApp({ owner });
  await press(/White Swift/);
  async function readTag() {
    return (
      await dependencies.firestore.doc(`owners/${owner.ownerId}/tags/${tag.id}`).get()
    ).data();
  }
  return { tag, readTag };
}

test('an edit saves the label as typed and the vehicle number in upper case', async () => {
  const { readTag } = await openTag();
  await press('Edit');
  await enterText('Label', '<b>Car</b> & "co"');
  await enterText('Vehicle number (optional)', 'ka 01 ab 1234');
  await press('Save');
  await screen.findByText('Car · KA 01 AB 1234');
  expect(await readTag()).toMatchObject({
    label: '<b>Car</b> & "co"',
    vehicleNumber: 'KA01AB1234',
  });
});

test('an invalid vehicle number does not block another category', async () => {
  const { readTag } = await openTag();
  await press('Edit');
  await enterText('Vehicle number (optional)', '?');
  await press('Pet', 'radio');
  await press('Save');
  await screen.findByText('Saved');
  expect(await readTag()).toMatchObject({ category: 'pet', vehicleNumber: null });
});

test('a label that looks like a phone number shows a warning', async () => {
  await openTag();
  await press('Edit');
  await enterText('Label', 'Call 91234 56780');
  expect(await screen.findByText(/looks like a phone number/)).toBeOnTheScreen();
});

test('leaving an edited form asks first', async () => {
  await openTag();
  await press('Edit');
  await enterText('Label', 'Changed');
  await press('Back');
  expect(await screen.findByText('Leave without saving?')).toBeOnTheScreen();
});

test('a Devanagari label has room for its marks in the English app', async () => {
  const owner = await seed.seedOwner(dependencies);
  await seed.seedTag(dependencies, owner, { label: 'पूर्ति की सूचनाएँ' });
  await renderApp({ owner });
  expect(await screen.findByText('पूर्ति की सूचनाएँ')).toHaveStyle({ fontSize: 20, lineHeight: 30 });
});

test('a Devanagari label has room for its marks in the header', async () => {
  const owner = await seed.seedOwner(dependencies);
  await seed.seedTag(dependencies, owner, { label: 'पूर्ति की सूचनाएँ' });
  await renderApp({ owner });
  await press(/पूर्ति/);
  const title = await screen.findByRole('heading', { name: 'पूर्ति की सूचनाएँ' });
  expect(title).toHaveStyle({ fontSize: 24, lineHeight: 36 });
});

test('a Hindi tab label has room for its marks', async () => {
  await renderApp({ owner: await seed.seedOwner(dependencies, { language: 'hi' }) });
  expect(await screen.findByText('दस्तावेज़')).toHaveStyle({ fontSize: 14, lineHeight: 21 });
});

test('the calls switch is saved', async () => {
  const { readTag } = await openTag();
  await press(/Allow calls/, 'switch');
  await waitFor(async () => expect(await readTag()).toMatchObject({ allowCall: false }));
});

test("the detail shows the tag's recent scans", async () => {
  const { tag } = await openTag();
  await seed.seedScanEvent(dependencies, tag, { presetKey: 'lightsOn' });
  expect(await screen.findByText('Your lights are on')).toBeOnTheScreen();
});

test('a confirmed deletion removes the tag from the list', async () => {
  await openTag();
  await press('Delete');
  await press('Delete tag');
  expect(await screen.findByText('No tags yet')).toBeOnTheScreen();
});

test('a tag that is deleted elsewhere offers a way back to the list', async () => {
  const { tag } = await openTag();
  await screen.findByText('Share or print');
  await dependencies.firestore.doc(`owners/${tag.ownerId}/tags/${tag.id}`).delete();
  await press('Close');
  expect(await screen.findByText('No tags yet')).toBeOnTheScreen();
});
