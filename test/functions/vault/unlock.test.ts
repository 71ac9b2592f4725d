import { requestCodeContract } from '@dastak/domain/auth/contracts';
import { MINUTE_MS } from '@dastak/domain/durations';
import type { DomainError } from '@dastak/domain/errors';
import {
  deleteVaultDocumentContract,
  verifyVaultCodeContract,
} from '@dastak/domain/vault/contracts';
import { seedOwner, type SeededOwner } from '../../../dev/demo/seedOwner';
import { seedVaultDocument } from '../../../dev/demo/seedVaultDocument';
import { getOwnerReference } from '../../../functions/src/auth/owners';
import { getCollection } from '../../../functions/src/platform/firestore';
import { consumeQuota } from '../../../functions/src/platform/rateLimit';
import { DAILY_SEND_LIMIT } from '../../../functions/src/vault/requestVaultCode';
import { createTestServer } from '../../support/createTestServer';
import { getIncorrectCode } from '../../support/oneTimeCodes';
import { fetchSignedUrl, requestVaultCode, unlockDocument } from '../../support/vault';

const server = createTestServer();
const { dependencies } = server;
let owner: SeededOwner;
let docId: string;

beforeEach(async () => {
  owner = await seedOwner(dependencies);
  docId = await seedVaultDocument(dependencies, owner);
});

/** Resolves with `accepted` or the error code. */
function getOutcome(operation: Promise<unknown>) {
  return operation.then(
    () => 'accepted',
    (error: DomainError) => error.code,
  );
}

function submitCode(code: string, targetDocId = docId) {
  return getOutcome(server.call(verifyVaultCodeContract, { docId: targetDocId, code }, { owner }));
}

function submitWrongCodes(correctCode: string, guessCount: number) {
  const wrongCode = getIncorrectCode(correctCode);
  return Promise.all(Array.from({ length: guessCount }, () => submitCode(wrongCode)));
}

function requestCodes(requestCount: number) {
  return Promise.all(
    Array.from({ length: requestCount }, () => getOutcome(requestVaultCode(server, owner, docId))),
  );
}

describe('codes', () => {
  test('the correct code works on the fifth attempt', async () => {
    const code = await requestVaultCode(server, owner, docId);
    await submitWrongCodes(code, 4);

    expect(await submitCode(code)).toBe('accepted');
  });

  test('after five wrong codes the correct one is refused', async () => {
    const code = await requestVaultCode(server, owner, docId);
    await submitWrongCodes(code, 5);

    expect(await submitCode(code)).toBe('codeLocked');
  });

  test('of 12 concurrent wrong codes, exactly 4 leave an attempt', async () => {
    const outcomes = await submitWrongCodes(await requestVaultCode(server, owner, docId), 12);

    expect(outcomes.filter((outcome) => outcome === 'codeIncorrect')).toHaveLength(4);
  });

  test('a code is single use, also when submitted twice at once', async () => {
    const code = await requestVaultCode(server, owner, docId);

    const outcomes = await Promise.all([submitCode(code), submitCode(code)]);

    expect(outcomes.sort()).toEqual(['accepted', 'codeExpired']);
  });

  test('a code expires after 5 minutes', async () => {
    const code = await requestVaultCode(server, owner, docId);
    server.advanceClock(5 * MINUTE_MS);

    expect(await submitCode(code)).toBe('codeExpired');
  });

  test('a code does not open another document', async () => {
    const otherDocId = await seedVaultDocument(dependencies, owner);
    const code = await requestVaultCode(server, owner, docId);

    expect(await submitCode(code, otherDocId)).toBe('codeExpired');
  });

  test('a sign-in code does not open a document', async () => {
    await server.call(requestCodeContract, { phone: owner.phone });

    expect(await submitCode(server.getLatestCode(owner.phone))).toBe('codeExpired');
  });

  test('another owner gets no code for the document', async () => {
    const otherOwner = await seedOwner(dependencies);

    expect(await getOutcome(requestVaultCode(server, otherOwner, docId))).toBe('notFound');
  });
});

describe('send limit', () => {
  test('6 concurrent requests send exactly 3 codes', async () => {
    await requestCodes(6);

    expect(server.getMessagesTo(owner.phone)).toHaveLength(3);
  });

  test('the limit covers all documents of the owner', async () => {
    const otherDocId = await seedVaultDocument(dependencies, owner);
    await requestCodes(3);

    expect(await getOutcome(requestVaultCode(server, owner, otherDocId))).toBe('rateLimited');
  });

  test('no code is sent past the daily limit', async () => {
    server.advanceToNextWindow(DAILY_SEND_LIMIT.windowMs);
    for (let count = 0; count < DAILY_SEND_LIMIT.maxCount; count++)
      await consumeQuota(dependencies, DAILY_SEND_LIMIT, owner.ownerId);

    expect(await requestCodes(1)).toEqual(['rateLimited']);
  });

  test('a code can be requested again after 15 minutes', async () => {
    await requestCodes(3);
    server.advanceClock(15 * MINUTE_MS);

    expect(await requestCodes(1)).toEqual(['accepted']);
  });
});

describe('signed link', () => {
  let signedUrl: string;

  beforeEach(async () => {
    ({ signedUrl } = await unlockDocument(server, owner, docId));
  });

  async function fetchStatus(url = signedUrl, requester = owner) {
    return (await fetchSignedUrl(server, requester, url)).status;
  }

  test('the response forbids caching', async () => {
    const { headers } = await fetchSignedUrl(server, owner, signedUrl);

    expect([headers.get('cache-control'), headers.get('etag')]).toEqual(['no-store', null]);
  });

  test('it works repeatedly within 5 minutes', async () => {
    await fetchStatus();
    server.advanceClock(4 * MINUTE_MS);

    expect(await fetchStatus()).toBe(200);
  });

  test('it stops after 5 minutes', async () => {
    server.advanceClock(5 * MINUTE_MS);

    expect(await fetchStatus()).toBe(403);
  });

  test('it needs a sign-in', async () => {
    expect((await fetch(signedUrl)).status).toBe(401);
  });

  test('it is refused for another owner', async () => {
    expect(await fetchStatus(signedUrl, await seedOwner(dependencies))).toBe(403);
  });

  test('it is refused with a truncated signature', async () => {
    expect(await fetchStatus(signedUrl.slice(0, -1))).toBe(403);
  });

  test('it is refused when its stored unlock is changed to another document', async () => {
    const unlockId = new URL(signedUrl).searchParams.get('unlockId')!;
    await getCollection<{ docId: string }>(dependencies, 'vaultUnlocks')
      .doc(unlockId)
      .update({ docId: await seedVaultDocument(dependencies, owner) });

    expect(await fetchStatus()).toBe(403);
  });

  test('it stops when the document is deleted', async () => {
    await server.call(deleteVaultDocumentContract, { docId }, { owner });

    expect(await fetchStatus()).toBe(404);
  });

  test('it stops when the account is deleted', async () => {
    await getOwnerReference(dependencies, owner.ownerId).delete();

    expect(await fetchStatus()).toBe(401);
  });
});
