import { deleteAccountContract } from '@dastak/domain/account/contracts';
import { consumeOneTimeCode } from '../auth/oneTimeCodes';
import { createOwnerHandler } from '../platform/callableHandlers';
import { closeAccount } from './accountDeletions';

export default createOwnerHandler(
  deleteAccountContract,
  async (dependencies, { input, ownerId }) => {
    await consumeOneTimeCode(
      dependencies,
      { purpose: 'deletionCode', subject: ownerId },
      input.code,
    );
    await closeAccount(dependencies, ownerId);
    return {};
  },
);
