import { screen } from '@testing-library/react-native';
import { requestConsole } from '../../../dev/console/consoleClient';
import type { ConsoleOrder } from '../../../dev/console/routers/createOrderRouter';
import { createFinder } from '../../support/app/finder';
import { enterText, press } from '../../support/app/renderApp';
import { enterAddress, openShopScreen, seedBuyer } from '../../support/app/shop';

test('a sticker goes from the cart through payment and delivery to a finder', async () => {
  const { device } = await openShopScreen('Shop', await seedBuyer());
  await press('Add Car sticker');
  await press('Checkout · ₹248');
  await enterAddress();
  await press('Pay ₹248');
  await screen.findByRole('heading', { name: 'Payment due' });

  await fetch(`${device.openedUrls[0]}/succeed`, { method: 'POST' });
  await screen.findByRole('heading', { name: 'Paid' });

  const orders = await requestConsole<ConsoleOrder[]>('GET', 'orders');
  const { id } = orders.find(({ orderNumber }) =>
    device.openedUrls[0]!.endsWith(orderNumber.replaceAll('-', '')),
  )!;
  await requestConsole('POST', `orders/${id}/advance`);
  await screen.findByRole('heading', { name: 'Shipped' });
  const { tagCodes } = await requestConsole<ConsoleOrder>('POST', `orders/${id}/advance`);

  await press('Link your stickers');
  await press('Type the code');
  await enterText('Sticker code', tagCodes[0]!);
  await press('Continue');
  await enterText('Label', 'White Swift');
  await press('Link sticker');
  await screen.findByText('Your sticker is linked.');

  const scanPage = await createFinder().openScanPage(tagCodes[0]!);
  expect(scanPage.text).toContain('White Swift');
});
