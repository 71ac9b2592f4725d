import { filterCollections } from '@dastak/domain/account/inventory';
import { FieldValue, type DocumentData } from 'firebase-admin/firestore';
import type { Dependencies } from '../dependencies';
import { releaseOwnerOrders } from '../orders/ownerOrders';
import { getCollection } from '../platform/firestore';
import { deleteDocuments, queryOwnerDocuments, updateDocuments } from './ownerDocuments';

/** The deletion record is excluded because it must outlive every other document. */
const DELETED_COLLECTIONS = filterCollections(
  ({ ownerLink, retention }) => ownerLink !== 'none' && retention !== 'anonymized',
).filter((name) => name !== 'accountDeletions');

async function deleteAuthUser({ auth }: Dependencies, ownerId: string): Promise<void> {
  try {
    await auth.deleteUser(ownerId);
  } catch (error) {
    if ((error as { code?: unknown }).code !== 'auth/user-not-found') throw error;
  }
}

/** A retired code without an owner can never be linked again. */
function retireTagCodes(dependencies: Dependencies, ownerId: string): Promise<void> {
  return updateDocuments(dependencies, queryOwnerDocuments(dependencies, ownerId, 'tagCodes'), {
    state: 'retired',
    ownerId: null,
    tagId: FieldValue.delete(),
  });
}

/** `releaseOwnerOrders` clears `buyerId`. */
function clearStickerClaims(dependencies: Dependencies, ownerId: string): Promise<void> {
  const stock = getCollection<DocumentData>(dependencies, 'stickerStock');
  return updateDocuments(dependencies, stock.where('claimedBy', '==', ownerId), {
    claimedBy: null,
  });
}

async function deleteOwnerDocuments(dependencies: Dependencies, ownerId: string): Promise<void> {
  for (const name of DELETED_COLLECTIONS)
    await deleteDocuments(dependencies, queryOwnerDocuments(dependencies, ownerId, name));
}

/** Each step queries what remains, so a purge that stopped at any point can simply run again. */
const PURGE_STEPS = [
  deleteAuthUser,
  retireTagCodes,
  clearStickerClaims,
  deleteOwnerDocuments,
  releaseOwnerOrders,
];

/** Removes what a closed account left. Returns false after a failure, which it logs. */
export default async function purgeAccount(
  dependencies: Dependencies,
  ownerId: string,
): Promise<boolean> {
  try {
    for (const runStep of PURGE_STEPS) await runStep(dependencies, ownerId);
    return true;
  } catch (error) {
    dependencies.logger.error('Account purge failed; the next scheduled run repeats it', {
      ownerId,
      error,
    });
    return false;
  }
}
