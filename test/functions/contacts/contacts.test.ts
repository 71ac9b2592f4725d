import {
  addEmergencyContactContract,
  removeEmergencyContactContract,
} from '@dastak/domain/calls/contracts';
import { maskPhoneNumber } from '@dastak/domain/phoneNumber';
import { seedContact } from '../../../dev/demo/seedCallDemo';
import { generatePhone, seedOwner, type SeededOwner } from '../../../dev/demo/seedOwner';
import {
  getContactCollection,
  listContacts,
} from '../../../functions/src/contacts/emergencyContacts';
import { createTestServer } from '../../support/createTestServer';

const server = createTestServer();
const { dependencies } = server;

function addContact(owner: SeededOwner | undefined, overrides = {}) {
  return server.call(
    addEmergencyContactContract,
    { name: 'Asha', phone: generatePhone(), ...overrides },
    { owner },
  );
}

function removeContact(owner: SeededOwner, contactId: string) {
  return server.call(removeEmergencyContactContract, { contactId }, { owner });
}

async function readContacts({ ownerId }: SeededOwner) {
  return listContacts(await getContactCollection(dependencies, ownerId).get());
}

test('a new contact is normalised and rings last', async () => {
  const owner = await seedOwner(dependencies);
  await seedContact(dependencies, owner);
  const { contactId } = await addContact(owner, { name: '  Ravi   Kumar ', phone: '091234 56780' });
  expect((await readContacts(owner))[1]).toEqual({
    id: contactId,
    name: 'Ravi Kumar',
    phone: '+919123456780',
    priority: 2,
  });
});

test('the contact gets one SMS with the name of the owner', async () => {
  const phone = generatePhone();
  await addContact(await seedOwner(dependencies, { displayName: 'Meera' }), { phone });
  expect(server.getMessagesTo(phone)).toMatchObject([
    { channel: 'sms', text: expect.stringContaining('Meera added you') },
  ]);
});

test('the SMS shows the masked number of an owner without a name', async () => {
  const owner = await seedOwner(dependencies);
  const phone = generatePhone();
  await addContact(owner, { phone });
  expect(server.getMessagesTo(phone)[0]!.text).toContain(maskPhoneNumber(owner.phone));
});

test.each(['reject', 'hang', 'permanentFailure'] as const)(
  'the SMS fault %s keeps the contact and is reported',
  async (fault) => {
    const owner = await seedOwner(dependencies);
    server.services.faults.set('sms', fault);
    expect(await addContact(owner)).toMatchObject({ isNoticeSent: false });
    expect(await readContacts(owner)).toHaveLength(1);
  },
);

test('a duplicate in another format is refused', async () => {
  const owner = await seedOwner(dependencies);
  await seedContact(dependencies, owner, { phone: '+919123456780' });
  await expect(addContact(owner, { phone: '+91 91234-56780' })).rejects.toMatchObject({
    code: 'contactDuplicate',
  });
});

test('the number of the owner is refused', async () => {
  const owner = await seedOwner(dependencies);
  await expect(addContact(owner, { phone: owner.phone.slice(3) })).rejects.toMatchObject({
    code: 'contactIsOwner',
  });
});

test.each([
  [{ phone: '+91 91234567801' }, 'phoneTooLong'],
  [{ name: '  ' }, 'required'],
  [{ name: 'क'.repeat(41) }, 'textTooLong'],
])('the input %j is refused as %s', async (overrides, reason) => {
  await expect(addContact(await seedOwner(dependencies), overrides)).rejects.toMatchObject({
    code: 'invalidInput',
    details: { reason },
  });
});

test('a request without sign-in is refused', async () => {
  await expect(addContact(undefined)).rejects.toMatchObject({ code: 'unauthenticated' });
});

test('concurrent additions stop at 3 contacts', async () => {
  const owner = await seedOwner(dependencies);
  await seedContact(dependencies, owner, { priority: 1 });
  await seedContact(dependencies, owner, { priority: 2 });
  const results = await Promise.allSettled([
    addContact(owner),
    addContact(owner),
    addContact(owner),
  ]);
  const refusalCodes = results.flatMap((result) =>
    result.status === 'rejected' ? [result.reason.code] : [],
  );
  expect(refusalCodes).toEqual(['contactLimitReached', 'contactLimitReached']);
  expect((await readContacts(owner)).map(({ priority }) => priority)).toEqual([1, 2, 3]);
});

test('one number can be added 3 times a day', async () => {
  const owner = await seedOwner(dependencies);
  const phone = generatePhone();
  for (let count = 0; count < 3; count++)
    await removeContact(owner, (await addContact(owner, { phone })).contactId);
  await expect(addContact(owner, { phone })).rejects.toMatchObject({ code: 'rateLimited' });
  expect(server.getMessagesTo(phone)).toHaveLength(3);
});

test('one owner can add 10 contacts a day', async () => {
  const owner = await seedOwner(dependencies);
  for (let count = 0; count < 10; count++)
    await removeContact(owner, (await addContact(owner)).contactId);
  await expect(addContact(owner)).rejects.toMatchObject({ code: 'rateLimited' });
});

test('removing a contact moves the later ones up', async () => {
  const owner = await seedOwner(dependencies);
  const first = await seedContact(dependencies, owner, { priority: 1 });
  const second = await seedContact(dependencies, owner, { priority: 2 });
  await removeContact(owner, first.id);
  expect(await readContacts(owner)).toMatchObject([{ id: second.id, priority: 1 }]);
});

test('an owner cannot remove the contact of another owner', async () => {
  const owner = await seedOwner(dependencies);
  const contact = await seedContact(dependencies, owner);
  await expect(removeContact(await seedOwner(dependencies), contact.id)).rejects.toMatchObject({
    code: 'notFound',
  });
  expect(await readContacts(owner)).toHaveLength(1);
});
