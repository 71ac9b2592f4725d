import type { DocumentData, DocumentReference, DocumentSnapshot } from 'firebase-admin/firestore';
import type { Database } from '../platform/firestore';

/** `getAll` with each snapshot's type: one round trip, and one consistent read time. */
export function readDocuments<Data extends DocumentData[]>(
  { firestore }: Database,
  ...references: { [Index in keyof Data]: DocumentReference<Data[Index]> }
): Promise<{ [Index in keyof Data]: DocumentSnapshot<Data[Index]> }> {
  return firestore.getAll(...references) as Promise<{
    [Index in keyof Data]: DocumentSnapshot<Data[Index]>;
  }>;
}
