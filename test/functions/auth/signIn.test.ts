import { requestCodeContract, verifyCodeContract } from '@dastak/domain/auth/contracts';
import { DAY_MS, MINUTE_MS } from '@dastak/domain/durations';
import { generatePhone, seedOwner } from '../../../dev/demo/seedOwner';
import { getOwnerReference } from '../../../functions/src/auth/owners';
import { generateClientAddress } from '../../support/clientAddress';
import { createTestServer } from '../../support/createTestServer';
import { getIncorrectCode } from '../../support/oneTimeCodes';

const server = createTestServer();

async function requestCode(phone = generatePhone()) {
  await server.call(requestCodeContract, { phone });
  const code = server.getLatestCode(phone);
  return { phone, code, incorrectCode: getIncorrectCode(code) };
}

async function signIn(input: object): Promise<string> {
  const { customToken } = await server.call(verifyCodeContract, input);
  return JSON.parse(Buffer.from(customToken.split('.')[1]!, 'base64url').toString()).uid;
}

test('the first sign-in creates an owner in the chosen language, with a masked number', async () => {
  const { phone, code } = await requestCode('+919812345621');
  const ownerId = await signIn({ phone, code, language: 'hi' });
  const owner = await getOwnerReference(server.dependencies, ownerId).get();
  expect(owner.data()).toMatchObject({ language: 'hi', maskedPhone: '+91 98••••••21' });
});

test('another spelling of a known number signs in to the same owner', async () => {
  const owner = await seedOwner(server.dependencies);
  const { code } = await requestCode(owner.phone);
  expect(await signIn({ phone: `0${owner.phone.slice(3)}`, code })).toBe(owner.ownerId);
});

test('a code is single use', async () => {
  const { phone, code } = await requestCode();
  await signIn({ phone, code });
  await expect(signIn({ phone, code })).rejects.toMatchObject({ code: 'codeExpired' });
});

test('a code expires after 5 minutes', async () => {
  const { phone, code } = await requestCode();
  server.advanceClock(5 * MINUTE_MS);
  await expect(signIn({ phone, code })).rejects.toMatchObject({ code: 'codeExpired' });
});

test('20 concurrent wrong guesses use exactly 5 attempts and lock the code', async () => {
  const { phone, code, incorrectCode } = await requestCode();
  const errorCodes = await Promise.all(
    Array.from({ length: 20 }, () =>
      signIn({ phone, code: incorrectCode }).catch((error) => error.code),
    ),
  );
  expect(errorCodes.filter((errorCode) => errorCode === 'codeIncorrect')).toHaveLength(4);
  await expect(signIn({ phone, code })).rejects.toMatchObject({ code: 'codeLocked' });
});

test('the fourth send from one address within 15 minutes is refused with the retry time', async () => {
  const input = { phone: generatePhone() };
  const options = { clientAddress: generateClientAddress() };
  for (let index = 0; index < 3; index++) await server.call(requestCodeContract, input, options);
  server.advanceClock(5 * MINUTE_MS);
  await expect(server.call(requestCodeContract, input, options)).rejects.toMatchObject({
    code: 'rateLimited',
    details: { retryAfterMinutes: 10 },
  });
});

test('one number receives at most 20 codes a day, from any addresses', async () => {
  server.advanceToNextWindow(DAY_MS);
  const phone = generatePhone();
  for (let index = 0; index < 20; index++) await requestCode(phone);
  await expect(requestCode(phone)).rejects.toMatchObject({ code: 'rateLimited' });
});

test('repeated requests from one address leave the number able to sign in from another', async () => {
  server.advanceToNextWindow(DAY_MS);
  const phone = generatePhone();
  const options = { clientAddress: generateClientAddress() };
  for (let index = 0; index < 20; index++) {
    await Promise.allSettled([server.call(requestCodeContract, { phone }, options)]);
    server.advanceClock(15 * MINUTE_MS);
  }
  await expect(server.call(requestCodeContract, { phone })).resolves.toEqual({});
});

test('an SMS failure is reported as gatewayUnavailable', async () => {
  server.services.faults.set('sms', 'temporaryFailure');
  await expect(requestCode()).rejects.toMatchObject({ code: 'gatewayUnavailable' });
});
