import type { SeededOwner } from '../../../dev/demo/seedOwner';
import type * as ShopSeedModule from '../../../dev/demo/seedShopDemo';
import type { FakeDevice } from '../../fakes/device/createFakeDevice';
import { enterText, openTab, press, renderApp } from './renderApp';
import { dependencies, requireInNode, seed } from './server';

export const shopSeed = requireInNode<typeof ShopSeedModule>('dev/demo/seedShopDemo.ts');

/** Restores the demo products and returns a new owner. */
export async function seedBuyer() {
  await shopSeed.seedProducts(dependencies);
  return seed.seedOwner(dependencies);
}

/** Launches the app and opens a screen of the More tab. */
export async function openShopScreen(
  title: 'Shop' | 'Orders',
  owner: SeededOwner,
  device?: FakeDevice,
) {
  const app = await renderApp({ owner, device });
  await openTab('More');
  await press(new RegExp(title));
  return app;
}

export async function enterAddress() {
  await enterText('Full name', 'Asha Verma');
  await enterText('Address', '14, 2nd Cross, Indiranagar');
  await enterText('City', 'Bengaluru');
  await enterText('PIN code', '560038');
  await enterText('Phone for delivery', '90000 12345');
}
