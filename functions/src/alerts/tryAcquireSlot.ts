import { hasErrorCode } from '@dastak/domain/errors';
import type { DocumentReference } from 'firebase-admin/firestore';
import type { Dependencies } from '../dependencies';
import type { Expiry } from '../platform/firestore';
import { acquireSlot, type RateLimit } from '../platform/rateLimit';

/** Like `acquireSlot`, but returns null when `limit` is reached. */
export async function tryAcquireSlot(
  dependencies: Dependencies,
  limit: RateLimit,
  subject: string,
): Promise<DocumentReference<Expiry> | null> {
  try {
    return await acquireSlot(dependencies, limit, subject);
  } catch (error) {
    if (hasErrorCode(error, 'rateLimited')) return null;
    throw error;
  }
}
