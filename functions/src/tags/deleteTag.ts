import { DomainError } from '@dastak/domain/errors';
import { deleteTagContract } from '@dastak/domain/tags/contracts';
import { createOwnerHandler } from '../platform/callableHandlers';
import { getTagCodeReference } from './tagCodes';
import { getTagCollection } from './tags';

export default createOwnerHandler(deleteTagContract, async (dependencies, { input, ownerId }) => {
  const tagReference = getTagCollection(dependencies, ownerId).doc(input.tagId);
  await dependencies.firestore.runTransaction(async (transaction) => {
    const tag = (await transaction.get(tagReference)).data();
    if (!tag) throw new DomainError('notFound');
    transaction.delete(tagReference);
    transaction.set(getTagCodeReference(dependencies, tag.code), {
      state: 'retired',
      ownerId: tag.kind === 'sticker' ? ownerId : null,
    });
  });
  return {};
});
