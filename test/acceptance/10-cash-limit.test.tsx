import { screen } from '@testing-library/react-native';
import { press } from '../support/app/renderApp';
import { enterAddress, openShopScreen, seedBuyer } from '../support/app/shop';

test('check 10: a cart of ₹2,400 has cash on delivery disabled, with the reason', async () => {
  await openShopScreen('Shop', await seedBuyer());
  await press('Add Family pack');
  for (let index = 0; index < 3; index++) await press('One more Family pack');
  await press('Checkout · ₹2,400');
  await enterAddress();

  const cashOption = screen.getByRole('radio', { name: /Cash on delivery/ });
  expect(cashOption).toBeDisabled();
  expect(cashOption).toHaveTextContent(/only for orders up to ₹2,000/);
});
