import { verifyVaultCodeContract } from '@dastak/domain/vault/contracts';
import { consumeOneTimeCode } from '../auth/oneTimeCodes';
import { createOwnerHandler } from '../platform/callableHandlers';
import { requireVaultDocument } from './vaultDocuments';
import { createUnlock, getCodeScope } from './vaultUnlocks';

export default createOwnerHandler(
  verifyVaultCodeContract,
  async (dependencies, { input: { docId, code }, ownerId }) => {
    await requireVaultDocument(dependencies, ownerId, docId);
    await consumeOneTimeCode(dependencies, getCodeScope(ownerId, docId), code);
    return createUnlock(dependencies, ownerId, docId);
  },
);
