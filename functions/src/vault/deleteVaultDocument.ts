import { DomainError } from '@dastak/domain/errors';
import { deleteVaultDocumentContract } from '@dastak/domain/vault/contracts';
import { createOwnerHandler } from '../platform/callableHandlers';
import { buildCleanup, getCleanupReference, runCleanup } from './fileCleanups';
import { describeFile, getVaultCollection } from './vaultDocuments';

export default createOwnerHandler(
  deleteVaultDocumentContract,
  async (dependencies, { input: { docId }, ownerId }) => {
    const reference = getVaultCollection(dependencies, ownerId).doc(docId);
    const detachedFile = await dependencies.firestore.runTransaction(async (transaction) => {
      const document = (await transaction.get(reference)).data();
      if (!document) throw new DomainError('notFound');
      const file = describeFile(ownerId, docId, document);
      transaction.delete(reference);
      transaction.set(getCleanupReference(dependencies, file), buildCleanup(dependencies, file));
      return file;
    });
    await runCleanup(dependencies, detachedFile);
    return {};
  },
);
