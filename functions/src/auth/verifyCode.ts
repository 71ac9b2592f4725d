import { verifyCodeContract } from '@dastak/domain/auth/contracts';
import { createPublicHandler } from '../platform/callableHandlers';
import { consumeOneTimeCode } from './oneTimeCodes';
import { findOrCreateOwner } from './owners';

export default createPublicHandler(verifyCodeContract, async (dependencies, { input }) => {
  await consumeOneTimeCode(
    dependencies,
    { purpose: 'signInCode', subject: input.phone },
    input.code,
  );
  const ownerId = await findOrCreateOwner(dependencies, input.phone, input.language);
  return { customToken: await dependencies.auth.createCustomToken(ownerId) };
});
