import { randomUUID } from 'node:crypto';
import { addEmergencyContactContract } from '@dastak/domain/calls/contracts';
import { MAX_CONTACT_COUNT } from '@dastak/domain/calls/emergencyContact';
import type { RolloverContact } from '@dastak/domain/calls/routing';
import { DAY_MS } from '@dastak/domain/durations';
import { DomainError } from '@dastak/domain/errors';
import { getOwnerPhone, requireOwner, type StoredOwner } from '../auth/owners';
import type { Dependencies } from '../dependencies';
import { createOwnerHandler } from '../platform/callableHandlers';
import { invokeGateway } from '../platform/invokeGateway';
import { acquireSlot, type RateLimit } from '../platform/rateLimit';
import { getContactCollection, listContacts, renumberContacts } from './emergencyContacts';

// Each addition sends an SMS, so adding and removing in a loop needs a limit.
const RECIPIENT_LIMIT: RateLimit = { name: 'contactRecipient', maxCount: 3, windowMs: DAY_MS };
const OWNER_LIMIT: RateLimit = { name: 'contactNotice', maxCount: 10, windowMs: DAY_MS };

function assertContactAllowed(contacts: RolloverContact[], phone: string): void {
  if (contacts.some((contact) => contact.phone === phone))
    throw new DomainError('contactDuplicate');
  if (contacts.length >= MAX_CONTACT_COUNT)
    throw new DomainError('contactLimitReached', { maxCount: MAX_CONTACT_COUNT });
}

/** Returns whether the gateway accepted the SMS. A failure does not undo the addition. */
function sendContactNotice(
  dependencies: Dependencies,
  owner: StoredOwner,
  phone: string,
): Promise<boolean> {
  return invokeGateway(dependencies, 'sendSms', () =>
    dependencies.telephony.sendSms(phone, {
      templateKey: 'contactAdded',
      language: owner.language,
      parameter: owner.displayName ?? owner.maskedPhone,
    }),
  ).then(
    (result) => result === 'accepted',
    () => false,
  );
}

export default createOwnerHandler(
  addEmergencyContactContract,
  async (dependencies, { input, ownerId, owner }) => {
    const collection = getContactCollection(dependencies, ownerId);
    if (input.phone === (await getOwnerPhone(dependencies, ownerId)))
      throw new DomainError('contactIsOwner');
    // Checked before the transaction too, so that a refusal does not count against the limits.
    assertContactAllowed(listContacts(await collection.get()), input.phone);
    await acquireSlot(dependencies, RECIPIENT_LIMIT, ownerId, input.phone);
    await acquireSlot(dependencies, OWNER_LIMIT, ownerId);

    const contactId = randomUUID();
    await dependencies.firestore.runTransaction(async (transaction) => {
      await requireOwner(dependencies, transaction, ownerId);
      const contacts = listContacts(await transaction.get(collection));
      assertContactAllowed(contacts, input.phone);
      renumberContacts(transaction, collection, contacts);
      transaction.create(collection.doc(contactId), {
        ownerId,
        ...input,
        priority: contacts.length + 1,
      });
    });
    return { contactId, isNoticeSent: await sendContactNotice(dependencies, owner, input.phone) };
  },
);
