import { screen, waitFor } from '@testing-library/react-native';
import type { SeededOwner } from '../../../dev/demo/seedOwner';
import type * as ParcelModule from '../../../functions/src/orders/undeliveredParcels';
import { closeApps, press } from '../../support/app/renderApp';
import { dependencies, requireInNode, setFault } from '../../support/app/server';
import { enterAddress, openShopScreen, seedBuyer, shopSeed } from '../../support/app/shop';

const { markParcelLost } = requireInNode<typeof ParcelModule>(
  'functions/src/orders/undeliveredParcels.ts',
);

let owner: SeededOwner;

beforeEach(async () => {
  owner = await seedBuyer();
});

async function openCheckout() {
  const app = await openShopScreen('Shop', owner);
  await press('Add Car sticker');
  await press('Checkout · ₹248');
  return app;
}

async function openOrder(advanceCount: number) {
  let order = await shopSeed.seedOrder(dependencies, owner);
  for (let index = 0; index < advanceCount; index++)
    order = await shopSeed.advanceOrder(dependencies, order);
  const app = await openShopScreen('Orders', owner);
  await press(/Car sticker/);
  return { ...app, order };
}

function updateCarSticker(changes: object) {
  return dependencies.firestore.doc('products/car-sticker').update(changes);
}

test('the cart survives a restart and shows the gap to free shipping', async () => {
  const { device } = await openShopScreen('Shop', owner);
  await press('Add Car sticker');
  await press('One more Car sticker');
  await closeApps();

  await openShopScreen('Shop', owner, device);
  expect(await screen.findByText('Checkout · ₹447')).toBeOnTheScreen();
  expect(screen.getByText('Add ₹101 more for free shipping')).toBeOnTheScreen();
});

test('a product that is withdrawn leaves the cart, with a notice', async () => {
  await openShopScreen('Shop', owner);
  await press('Add Car sticker');
  await press('Add Key tag');
  await updateCarSticker({ active: false });
  expect(await screen.findByText(/no longer sold/)).toBeOnTheScreen();
  expect(screen.getByText('Checkout · ₹198')).toBeOnTheScreen();
});

test('cash is disabled until the PIN code is valid', async () => {
  await openCheckout();
  expect(await screen.findByRole('radio', { name: /Enter your 6-digit PIN code/ })).toBeDisabled();
  await enterAddress();
  expect(screen.getByRole('radio', { name: /Cash on delivery/ })).toBeEnabled();
});

test('a cash order to the last address empties the cart', async () => {
  await shopSeed.seedOrder(dependencies, owner);
  const { device } = await openCheckout();
  await press(/Use your last address/);
  await press(/Cash on delivery/, 'radio');
  await press('Place order · ₹248');
  expect(await screen.findByText(/Keep ₹248 ready/)).toBeOnTheScreen();
  await closeApps();

  await openShopScreen('Shop', owner, device);
  expect(await screen.findByRole('button', { name: 'Add Car sticker' })).toBeOnTheScreen();
});

test('a changed price is put to the owner before the payment opens', async () => {
  const { device } = await openCheckout();
  await enterAddress();
  await updateCarSticker({ pricePaise: 22900 });
  await press('Pay ₹278');
  await screen.findByText(/Your total was ₹248. It is now ₹278/);
  expect(device.openedUrls).toEqual([]);

  await press('Order for ₹278');
  expect(await screen.findByText('We will ship your order once ₹278 is paid.')).toBeOnTheScreen();
});

test('after a gateway failure the same cart and address can be ordered', async () => {
  const { device } = await openCheckout();
  await enterAddress();
  await setFault('payment', 'reject');
  await press('Pay ₹248');
  await screen.findByText(/The service is not answering/);

  await setFault('payment', 'none');
  await press('Pay ₹248');
  await waitFor(() => expect(device.openedUrls).toHaveLength(1));
});

test('"I have paid" shows "Awaiting confirmation"', async () => {
  await openOrder(0);
  await press('I have paid');
  expect(await screen.findByRole('heading', { name: 'Awaiting confirmation' })).toBeOnTheScreen();
});

test('without a UPI app, Pay now shows the link as a QR code', async () => {
  const { device } = await openOrder(0);
  device.links.open = () => Promise.reject(new Error('No app handles the URL'));
  await press('Pay now');
  expect(await screen.findByLabelText('Payment QR code')).toBeOnTheScreen();
});

test('cancelling a paid order shows the refund due', async () => {
  await openOrder(1);
  await press('Cancel order');
  await press('Yes, cancel it');
  expect(await screen.findByText('Refund due: ₹248')).toBeOnTheScreen();
});

test('a shipped order has a tracking number to copy, and no Cancel', async () => {
  const { device, order } = await openOrder(2);
  await press(/Copy tracking number/);
  expect(device.copiedTexts).toEqual([order.trackingNo]);
  expect(screen.queryByText('Cancel order')).toBeNull();
});

test('a lost parcel reads "Not delivered" in the heading and the timeline', async () => {
  const { order } = await openOrder(2);
  await markParcelLost(dependencies, order.id);
  await screen.findByRole('heading', { name: 'Not delivered' });
  expect(screen.getAllByText('Not delivered')).toHaveLength(2);
});
