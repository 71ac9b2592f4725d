import { HOUR_MS } from '@dastak/domain/durations';
import type { Dependencies } from '../dependencies';
import { getDeletionCollection } from './accountDeletions';
import purgeAccount from './purgeAccount';

/** An unused custom token can recreate the Auth user for this long, the longest of any late write. */
export const LATE_WRITE_PERIOD_MS = HOUR_MS;

/**
 * Purges every recorded account again, which resumes a failed purge and removes late writes. The
 * record is deleted by the first successful purge that starts after `LATE_WRITE_PERIOD_MS`.
 */
export default async function resumeAccountDeletions(dependencies: Dependencies): Promise<void> {
  const deletions = await getDeletionCollection(dependencies).orderBy('requestedAt').get();
  for (const deletion of deletions.docs) {
    const ageMs = dependencies.clock.now() - deletion.data().requestedAt.toMillis();
    const isPurged = await purgeAccount(dependencies, deletion.id);
    if (isPurged && ageMs > LATE_WRITE_PERIOD_MS) await deletion.ref.delete();
  }
}
