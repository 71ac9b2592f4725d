import { DAY_MS, HOUR_MS, MINUTE_MS } from '@dastak/domain/durations';
import type { Dependencies } from '../../functions/src/dependencies';
import { DEMO_OWNER_PHONE } from './demoPhones';
import { getTimeBefore, seedOwner, seedScanEvent, seedTag } from './seedOwner';
import { seedCallDemo } from './seedCallDemo';
import { seedShopDemo } from './seedShopDemo';
import { seedVaultDemo } from './seedVaultDemo';

export async function seedDemoData(dependencies: Dependencies): Promise<void> {
  const owner = await seedOwner(dependencies, {
    phone: DEMO_OWNER_PHONE,
    displayName: 'Demo owner',
    whatsappOptIn: true,
  });
  const carScanTime = getTimeBefore(dependencies, 4 * MINUTE_MS);
  const petScanTime = getTimeBefore(dependencies, DAY_MS);

  const keys = await seedTag(dependencies, owner, {
    label: 'Keys',
    category: 'keys',
    status: 'suspended',
  });
  const suitcase = await seedTag(dependencies, owner, { label: 'Suitcase', category: 'luggage' });
  const pet = await seedTag(dependencies, owner, {
    label: 'Bruno',
    category: 'pet',
    lastScanAt: petScanTime,
  });
  const car = await seedTag(dependencies, owner, {
    label: 'White Swift',
    vehicleNumber: 'KA01AB1234',
    lastScanAt: carScanTime,
  });
  const tags = [car, pet, suitcase, keys];

  await Promise.all([
    seedScanEvent(dependencies, car, {
      at: carScanTime,
      presetKey: 'lightsOn',
      lat: 12.97,
      lng: 77.59,
    }),
    seedScanEvent(dependencies, car, { at: getTimeBefore(dependencies, 2 * HOUR_MS), read: true }),
    seedScanEvent(dependencies, pet, {
      at: petScanTime,
      message: 'He is with me at the park gate.',
      read: true,
      replyKey: 'onMyWay',
    }),
    seedCallDemo(dependencies, owner, tags),
    seedVaultDemo(dependencies, owner),
    seedShopDemo(dependencies),
  ]);
}
