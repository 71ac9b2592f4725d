import { SECOND_MS } from '@dastak/domain/durations';
import { Timestamp, type QueryDocumentSnapshot } from 'firebase-admin/firestore';
import type { Dependencies } from '../dependencies';
import { tryWrite } from '../platform/firestore';
import { attemptDelivery } from './attemptDelivery';
import { getDeliveryCollection, getLeaseEnd, type Delivery } from './deliveries';

const BATCH_SIZE = 25;
/** Leaves a last batch, in which every channel can time out, within the function's 60 seconds. */
const MAX_RUN_DURATION_MS = 35 * SECOND_MS;

/** Of concurrent runs, only the one whose write precondition holds makes the attempt. */
async function leaseAndAttempt(
  dependencies: Dependencies,
  snapshot: QueryDocumentSnapshot<Delivery>,
): Promise<void> {
  const delivery = snapshot.data();
  const lease = {
    attemptCount: delivery.attemptCount + 1,
    nextAttemptAt: getLeaseEnd(dependencies),
  };
  if (await tryWrite(snapshot.ref.update(lease, { lastUpdateTime: snapshot.updateTime })))
    await attemptDelivery(dependencies, snapshot.id, { ...delivery, ...lease });
}

/** Runs the retries, the merged alerts and the attempts whose lease has ended. */
export default async function deliverDueAlerts(dependencies: Dependencies): Promise<void> {
  const { clock, logger } = dependencies;
  const startTime = clock.now();
  const dueQuery = getDeliveryCollection(dependencies)
    .where('nextAttemptAt', '<=', Timestamp.fromMillis(startTime))
    .orderBy('nextAttemptAt')
    .limit(BATCH_SIZE);

  while (clock.now() - startTime < MAX_RUN_DURATION_MS) {
    const { docs } = await dueQuery.get();
    await Promise.all(
      docs.map((snapshot) =>
        leaseAndAttempt(dependencies, snapshot).catch((error: unknown) =>
          logger.error('Alert delivery attempt failed', { error }),
        ),
      ),
    );
    if (docs.length < BATCH_SIZE) return;
  }
}
