import { screen, within } from '@testing-library/react-native';
import { Dimensions, FlatList } from 'react-native';
import { renderApp } from '../support/app/renderApp';
import { openShopScreen, seedBuyer } from '../support/app/shop';

const METER_TEXT = 'Free shipping from ₹499';

function setFontScale(fontScale: number) {
  const window = { width: 360, height: 740, scale: 2, fontScale };
  Dimensions.set({ window, screen: window });
}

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
