import {
  deleteAccountContract,
  requestDeletionCodeContract,
} from '@dastak/domain/account/contracts';
import { requestCodeContract } from '@dastak/domain/auth/contracts';
import { CODE_LIFETIME_MS } from '@dastak/domain/auth/oneTimeCode';
import { seedOwner, type SeededOwner } from '../../../dev/demo/seedOwner';
import { getOwnerReference } from '../../../functions/src/auth/owners';
import { requestDeletionCode } from '../../support/account';
import { createTestServer } from '../../support/createTestServer';
import { getIncorrectCode } from '../../support/oneTimeCodes';

const server = createTestServer();
const { dependencies } = server;

function submitCode(owner: SeededOwner, code: string) {
  return server.call(deleteAccountContract, { code }, { owner });
}

async function hasAccount({ ownerId }: SeededOwner) {
  return (await getOwnerReference(dependencies, ownerId).get()).exists;
}

test('the code from the SMS, pasted with a space, deletes the account', async () => {
  const owner = await seedOwner(dependencies);
  const code = await requestDeletionCode(server, owner);
  await submitCode(owner, `${code.slice(0, 3)} ${code.slice(3)}`);
  expect(await hasAccount(owner)).toBe(false);
});

test("the SMS says in the owner's language that the code deletes the account", async () => {
  const owner = await seedOwner(dependencies, { language: 'hi' });
  await requestDeletionCode(server, owner);
  expect(server.getMessagesTo(owner.phone)).toMatchObject([
    { text: expect.stringContaining('खाता मिटाने का कोड') },
  ]);
});

test('a wrong code leaves the account', async () => {
  const owner = await seedOwner(dependencies);
  const code = await requestDeletionCode(server, owner);
  await expect(submitCode(owner, getIncorrectCode(code))).rejects.toMatchObject({
    code: 'codeIncorrect',
  });
  expect(await hasAccount(owner)).toBe(true);
});

test('a sign-in code does not delete the account', async () => {
  const owner = await seedOwner(dependencies);
  await server.call(requestCodeContract, { phone: owner.phone });
  await expect(submitCode(owner, server.getLatestCode(owner.phone))).rejects.toMatchObject({
    code: 'codeExpired',
  });
});

test('a code is refused after 5 minutes', async () => {
  const owner = await seedOwner(dependencies);
  const code = await requestDeletionCode(server, owner);
  server.advanceClock(CODE_LIFETIME_MS);
  await expect(submitCode(owner, code)).rejects.toMatchObject({ code: 'codeExpired' });
});

test('a fourth code within 15 minutes is refused', async () => {
  const owner = await seedOwner(dependencies);
  for (let index = 0; index < 3; index++) await requestDeletionCode(server, owner);
  await expect(server.call(requestDeletionCodeContract, {}, { owner })).rejects.toMatchObject({
    code: 'rateLimited',
  });
});
