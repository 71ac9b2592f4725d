import { replaceCatalogue } from '../../../functions/src/operator/productFile';
import { getProductCollection } from '../../../functions/src/orders/orders';
import { seedOwner } from '../../demo/seedOwner';
import { seedOrder, seedProducts } from '../../demo/seedShopDemo';
import {
  clickControl,
  openPreview,
  scrollToText,
  setConnected,
  waitForText,
  type SceneContext,
} from '../scene';

export default async function captureShop(context: SceneContext): Promise<void> {
  const { t, language, dependencies, capture } = context;
  const products = getProductCollection(dependencies);
  async function getProductName(productId: string): Promise<{ name: string }> {
    return { name: (await products.doc(productId).get()).data()?.name[language] ?? productId };
  }

  const owner = await seedOwner(dependencies, { language });
  await replaceCatalogue(dependencies, new Map());
  await openPreview(context, owner);
  await clickControl(context, t('common.tabs.More'), 'tab');
  await clickControl(context, t('shop.title'));
  await waitForText(context, t('shop.emptyTitle'));
  await capture('empty');

  await seedProducts(dependencies);
  await seedOrder(dependencies, owner);
  const [carSticker, familyPack] = await Promise.all(
    ['car-sticker', 'family-pack'].map(getProductName),
  );
  await waitForText(context, t('shop.freeShippingOffer', { amount: '₹499' }));
  await capture('products');
  await clickControl(context, t('shop.addProduct', carSticker));
  await capture('cart');
  await setConnected(context, false);
  await capture('offline');
  await setConnected(context, true);
  await scrollToText(context, (await getProductName('luggage-tags')).name);
  await capture('more-products');
  await clickControl(context, t('shop.addProduct', familyPack));
  for (let index = 0; index < 3; index++)
    await clickControl(context, t('shop.increase', familyPack));
  await capture('free-shipping');

  await clickControl(context, t('shop.goToCheckout', { amount: '' }));
  await waitForText(context, t('shop.useLastAddress'));
  await capture('checkout');
  await clickControl(context, t('shop.submit.online', { amount: '₹2,599' }));
  await capture('checkout-invalid');
  await clickControl(context, t('shop.useLastAddress'));
  await scrollToText(context, t('shop.paymentSection'));
  await capture('checkout-cash-disabled');

  await products.doc('car-sticker').update({ pricePaise: 22900 });
  await clickControl(context, t('shop.submit.online', { amount: '₹2,629' }));
  await waitForText(context, t('shop.priceChangedTitle'));
  await capture('price-changed');

  await products.doc('car-sticker').delete();
  await clickControl(context, t('common.cancel'));
  await clickControl(context, t('common.back'));
  await context.page.getByText(t('shop.unavailableItems')).scrollIntoViewIfNeeded();
  await capture('unavailable-item');
  await seedProducts(dependencies);
}
