import { DAY_MS } from '@dastak/domain/durations';
import { getIndianDate } from '@dastak/domain/vault/expiry';
import type { Dependencies } from '../../functions/src/dependencies';
import type { SeededOwner } from './seedOwner';
import { seedVaultDocument } from './seedVaultDocument';

export function getDateAfter({ clock }: Dependencies, dayCount: number): string {
  return getIndianDate(clock.now() + dayCount * DAY_MS);
}

/** A valid, an expiring and an expired document. All three hold the sample photo. */
export async function seedVaultDemo(dependencies: Dependencies, owner: SeededOwner): Promise<void> {
  await seedVaultDocument(dependencies, owner, {
    type: 'registration',
    title: 'Swift RC',
    expiresOn: getDateAfter(dependencies, 3350),
  });
  await seedVaultDocument(dependencies, owner, {
    type: 'insurance',
    title: 'Swift insurance',
    expiresOn: getDateAfter(dependencies, -4),
  });
  await seedVaultDocument(dependencies, owner, { expiresOn: getDateAfter(dependencies, 12) });
}
