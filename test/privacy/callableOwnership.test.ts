import { randomUUID } from 'node:crypto';
import { DomainError, type ErrorCode } from '@dastak/domain/errors';
import { z } from 'zod';
import { generatePhone, seedOwner, type SeededOwner } from '../../dev/demo/seedOwner';
import { DEMO_ADDRESS, seedOrder } from '../../dev/demo/seedShopDemo';
import {
  requestDeletion,
  requestDeletionCode,
  seedAccount,
  type SeededAccount,
} from '../support/account';
import { createTestServer } from '../support/createTestServer';
import { findDocumentsContaining, type DumpedDocument } from '../support/dumpFirestore';
import { requestVaultCode } from '../support/vault';

const PUBLIC_CALLABLES = ['requestCode', 'verifyCode'];
const TAG_DETAILS = { label: 'Car', category: 'car' };

const server = createTestServer();
const { dependencies } = server;
let account: SeededAccount;
let unpaidOrder: Awaited<ReturnType<typeof seedOrder>>;
let vaultCode: string;
let deletionCode: string;
let documentsBefore: DumpedDocument[];

interface Attempt {
  /** Valid input that holds the ids and codes of `account`. */
  buildInput: () => object;
  /** `ownAccount`: the callable succeeds, on the caller's own account. */
  outcome: ErrorCode | 'ownAccount';
}

const WITHOUT_IDS: Attempt = { buildInput: () => ({}), outcome: 'ownAccount' };
const WITH_TAG_ID: Attempt = {
  buildInput: () => ({ tagId: account.tag.id, language: 'en' }),
  outcome: 'notFound',
};
const WITH_STICKER_CODE: Attempt = {
  buildInput: () => ({
    ...TAG_DETAILS,
    idempotencyKey: randomUUID(),
    tagCode: account.stickerCode,
  }),
  outcome: 'stickerInUse',
};
const WITH_DOC_ID: Attempt = {
  buildInput: () => ({ docId: account.docId, code: vaultCode }),
  outcome: 'notFound',
};
const WITH_ORDER_ID: Attempt = {
  buildInput: () => ({ orderId: unpaidOrder.id }),
  outcome: 'notFound',
};

/** What another owner gets from each callable that needs sign-in. */
const ATTEMPTS: Record<string, Attempt> = {
  createTag: {
    buildInput: () => ({ ...TAG_DETAILS, idempotencyKey: account.tag.id }),
    outcome: 'ownAccount',
  },
  deleteTag: WITH_TAG_ID,
  renderTagSheet: WITH_TAG_ID,
  checkSticker: WITH_STICKER_CODE,
  claimSticker: WITH_STICKER_CODE,
  addEmergencyContact: {
    buildInput: () => ({ name: 'Meera', phone: generatePhone() }),
    outcome: 'ownAccount',
  },
  removeEmergencyContact: {
    buildInput: () => ({ contactId: account.contactId }),
    outcome: 'notFound',
  },
  requestVaultCode: WITH_DOC_ID,
  verifyVaultCode: WITH_DOC_ID,
  deleteVaultDocument: WITH_DOC_ID,
  placeOrder: {
    buildInput: () => ({
      idempotencyKey: unpaidOrder.id,
      items: unpaidOrder.items,
      expectedTotalPaise: unpaidOrder.totalPaise,
      address: DEMO_ADDRESS,
      method: 'online',
    }),
    outcome: 'notFound',
  },
  createPaymentLink: WITH_ORDER_ID,
  reportPayment: WITH_ORDER_ID,
  cancelOrder: WITH_ORDER_ID,
  getDataSummary: WITHOUT_IDS,
  exportOwnerData: {
    buildInput: () => ({ cursor: { collectionName: 'owners', documentId: '0' } }),
    outcome: 'ownAccount',
  },
  clearHistory: WITHOUT_IDS,
  requestDeletionCode: WITHOUT_IDS,
  deleteAccount: { buildInput: () => ({ code: deletionCode }), outcome: 'codeExpired' },
};

/** Also sends the account's `ownerId`, which no callable may trust. */
async function attemptCall(name: string, owner?: SeededOwner) {
  const contract = { name, input: z.unknown(), output: z.unknown() };
  const input = { ...ATTEMPTS[name]!.buildInput(), ownerId: account.owner.ownerId };
  try {
    return { outcome: 'ownAccount', result: await server.call(contract, input, { owner }) };
  } catch (error) {
    if (error instanceof DomainError) return { outcome: error.code, result: error.details };
    throw error;
  }
}

function readAccountDocuments() {
  return findDocumentsContaining(dependencies.firestore, account.owner.ownerId);
}

beforeAll(async () => {
  account = await seedAccount(server);
  unpaidOrder = await seedOrder(dependencies, account.owner);
  vaultCode = await requestVaultCode(server, account.owner, account.docId);
  deletionCode = await requestDeletionCode(server, account.owner);
  documentsBefore = await readAccountDocuments();
});

test('every deployed callable is public or has an attempt here', () => {
  const callableNames = Object.entries(server.functions)
    .filter(([, { __endpoint }]) => __endpoint.callableTrigger)
    .map(([name]) => name);
  expect(new Set(callableNames)).toEqual(new Set([...PUBLIC_CALLABLES, ...Object.keys(ATTEMPTS)]));
});

describe.each(Object.entries(ATTEMPTS))('%s', (name, { outcome }) => {
  test(`answers another owner with ${outcome}, and with none of the account's data`, async () => {
    const response = await attemptCall(name, await seedOwner(dependencies));
    const { owner, tag } = account;
    expect(response.outcome).toBe(outcome);
    expect(JSON.stringify(response.result)).not.toMatch(
      new RegExp([owner.ownerId, owner.phone.slice(3), tag.code].join('|')),
    );
  });

  test('refuses a signed-out caller', async () => {
    expect((await attemptCall(name)).outcome).toBe('unauthenticated');
  });

  test('refuses a valid token whose account is deleted', async () => {
    const owner = await seedOwner(dependencies);
    await requestDeletion(server, owner);
    expect((await attemptCall(name, owner)).outcome).toBe('unauthenticated');
  });
});

test('no attempt by another owner changes the account', async () => {
  for (const name of Object.keys(ATTEMPTS)) await attemptCall(name, await seedOwner(dependencies));
  expect(await readAccountDocuments()).toEqual(documentsBefore);
});
