import { removeEmergencyContactContract } from '@dastak/domain/calls/contracts';
import { createOwnerHandler } from '../platform/callableHandlers';
import { getContactCollection, listContacts, renumberContacts } from './emergencyContacts';

/** Removing a contact that no longer exists succeeds, so a retry is harmless. */
export default createOwnerHandler(
  removeEmergencyContactContract,
  async (dependencies, { input, ownerId }) => {
    const collection = getContactCollection(dependencies, ownerId);
    await dependencies.firestore.runTransaction(async (transaction) => {
      const contacts = listContacts(await transaction.get(collection));
      const remainingContacts = contacts.filter(({ id }) => id !== input.contactId);
      transaction.delete(collection.doc(input.contactId));
      renumberContacts(transaction, collection, remainingContacts);
    });
    return {};
  },
);
