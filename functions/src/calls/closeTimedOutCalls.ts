import { Timestamp } from 'firebase-admin/firestore';
import type { Dependencies } from '../dependencies';
import { getActiveCallCollection } from './activeCalls';
import { closeCall } from './closeCall';

/** Any further calls are closed by the next run. */
const MAX_CALLS_PER_RUN = 200;

/** Closes the calls whose `ended` event never arrived. */
export default async function closeTimedOutCalls(dependencies: Dependencies): Promise<void> {
  const timedOutCalls = await getActiveCallCollection(dependencies)
    .where('timeoutAt', '<=', Timestamp.fromMillis(dependencies.clock.now()))
    .limit(MAX_CALLS_PER_RUN)
    .get();
  for (const call of timedOutCalls.docs) await closeCall(dependencies, call.ref);
}
