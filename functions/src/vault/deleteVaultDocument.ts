import { deleteVaultDocumentContract } from '@dastak/domain/vault/contracts';
import { createOwnerHandler } from '../platform/callableHandlers';
import { buildCleanup, getCleanupReference, runCleanup } from './fileCleanups';
import { describeFile, getVaultCollection } from './vaultDocuments';

/** An absent document counts as deleted, so a retry after a lost response succeeds. */
export default createOwnerHandler(
  deleteVaultDocumentContract,
  async (dependencies, { input: { docId }, ownerId }) => {
    const reference = getVaultCollection(dependencies, ownerId).doc(docId);
    const detachedFile = await dependencies.firestore.runTransaction(async (transaction) => {
      const document = (await transaction.get(reference)).data();
      if (!document) return null;
      const file = describeFile(ownerId, docId, document);
      transaction.delete(reference);
      transaction.set(getCleanupReference(dependencies, file), buildCleanup(dependencies, file));
      return file;
    });
    if (detachedFile) await runCleanup(dependencies, detachedFile);
    return {};
  },
);
