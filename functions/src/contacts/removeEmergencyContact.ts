import { removeEmergencyContactContract } from '@dastak/domain/calls/contracts';
import { DomainError } from '@dastak/domain/errors';
import { createOwnerHandler } from '../platform/callableHandlers';
import { getContactCollection, listContacts, renumberContacts } from './emergencyContacts';

export default createOwnerHandler(
  removeEmergencyContactContract,
  async (dependencies, { input, ownerId }) => {
    const collection = getContactCollection(dependencies, ownerId);
    await dependencies.firestore.runTransaction(async (transaction) => {
      const contacts = listContacts(await transaction.get(collection));
      const remainingContacts = contacts.filter(({ id }) => id !== input.contactId);
      if (remainingContacts.length === contacts.length) throw new DomainError('notFound');
      transaction.delete(collection.doc(input.contactId));
      renumberContacts(transaction, collection, remainingContacts);
    });
    return {};
  },
);
