import { screen, within } from '@testing-library/react-native';
import { FlatList, ScrollView } from 'react-native';
import { seedContact } from '../support/app/calls';
import { openTab, press, renderApp } from '../support/app/renderApp';
import { dependencies, seed } from '../support/app/server';
import { setFontScale } from '../support/app/setFontScale';
import { openShopScreen, seedBuyer } from '../support/app/shop';
import { renderDocumentDetail } from '../support/app/vault';

const METER_TEXT = 'Free shipping from ₹499';

test.each([
  { fontScale: 1, expectedIsInList: false },
  { fontScale: 2, expectedIsInList: true },
])(
  'at fontScale=$fontScale, the shipping meter scrolls with the products: $expectedIsInList',
  async ({ fontScale, expectedIsInList }) => {
    setFontScale(fontScale);
    await openShopScreen('Shop', await seedBuyer());
    await screen.findByText(METER_TEXT);
    const productList = screen.UNSAFE_getByType(FlatList);
    expect(within(productList).queryByText(METER_TEXT) !== null).toBe(expectedIsInList);
  },
);

test.each([1, 2])('at fontScale=%d, the sign-in tagline can grow to 200%', async (fontScale) => {
  setFontScale(fontScale);
  await renderApp();
  const tagline = await screen.findByText(/^One tag on your car/);
  expect(tagline.props.maxFontSizeMultiplier).toBeGreaterThanOrEqual(2);
});

test("a footer button's label grows only to 150%", async () => {
  await renderApp();
  expect(await screen.findByText('Send code')).toHaveProp('maxFontSizeMultiplier', 1.5);
});

test("at fontScale=2, a document's Open button does not scroll out of view", async () => {
  setFontScale(2);
  await renderDocumentDetail();
  await screen.findByRole('button', { name: 'Open' });
  const scrollingButtons = screen
    .UNSAFE_getAllByType(ScrollView)
    .flatMap((scrollView) => within(scrollView).queryAllByRole('button', { name: 'Open' }));
  expect(scrollingButtons).toHaveLength(0);
});

test("at fontScale=2, a contact's priority is part of its name line", async () => {
  setFontScale(2);
  const owner = await seed.seedOwner(dependencies);
  await seedContact(dependencies, owner, { name: 'Asha', priority: 1 });
  await renderApp({ owner });
  await openTab('More');
  await press(/Emergency contacts/);
  expect(await screen.findByText('1. Asha')).toBeOnTheScreen();
});
