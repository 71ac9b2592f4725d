import { randomUUID } from 'node:crypto';
import { getDataSummaryContract } from '@dastak/domain/account/contracts';
import { requestCodeContract, verifyCodeContract } from '@dastak/domain/auth/contracts';
import { claimStickerContract } from '@dastak/domain/stickers/contracts';
import { seedOwner, seedScanEvent, seedTag } from '../../../dev/demo/seedOwner';
import {
  advanceOrder,
  DEMO_ADDRESS,
  payOrder,
  seedOrder,
  seedProducts,
} from '../../../dev/demo/seedShopDemo';
import { postCallEvent, simulateCall } from '../../../dev/fakes/simulateCall';
import { getPhoneIndexReference } from '../../../functions/src/auth/owners';
import { getOrderCollection } from '../../../functions/src/orders/orders';
import { getOwnerCollection } from '../../../functions/src/platform/firestore';
import { getTagCodeReference } from '../../../functions/src/tags/tagCodes';
import {
  deleteAccount,
  requestDeletion,
  runPurgeTrigger,
  seedAccount,
  type SeededAccount,
} from '../../support/account';
import { createCallHelpers } from '../../support/callHelpers';
import { createTestServer } from '../../support/createTestServer';
import { findDocumentsContaining, type DumpedDocument } from '../../support/dumpFirestore';
import { fetchSignedUrl } from '../../support/vault';

const server = createTestServer();
const { dependencies } = server;
const { openSession } = createCallHelpers(dependencies);
const { firestore, settings } = dependencies;

async function listCollectionsContaining(text: string) {
  const documents = await findDocumentsContaining(firestore, text);
  return documents.map(({ collectionName }) => collectionName);
}

async function readOrder(orderId: string) {
  return (await getOrderCollection(dependencies).doc(orderId).get()).data();
}

describe('before the purge has run', () => {
  let account: SeededAccount;

  beforeAll(async () => {
    account = await seedAccount(server);
    await requestDeletion(server, account.owner);
  });

  test('a tag answers "Unknown tag"', async () => {
    const response = await fetch(server.getUrl(`scanTag/${account.tag.code}`));
    expect(response.status).toBe(404);
    expect(await response.text()).toContain('Unknown tag');
  });

  test('a live proxy session rings nobody', async () => {
    expect(await simulateCall(settings, account.session)).toEqual({
      dialAttempts: [],
      announcement: 'tagUnavailable',
    });
  });

  test('a signed vault link returns no file', async () => {
    expect((await fetchSignedUrl(server, account.owner, account.signedUrl)).status).toBe(401);
  });

  test("the owner's number is already erased", async () => {
    expect(await listCollectionsContaining(account.owner.phone)).toEqual([]);
  });
});

describe('after the purge', () => {
  let account: SeededAccount;
  let otherAccount: SeededAccount;
  let otherDocuments: DumpedDocument[];

  beforeAll(async () => {
    account = await seedAccount(server);
    otherAccount = await seedAccount(server);
    otherDocuments = await findDocumentsContaining(firestore, otherAccount.owner.ownerId);
    await deleteAccount(server, account.owner);
  });

  test('only the deletion record names the owner', async () => {
    expect(await listCollectionsContaining(account.owner.ownerId)).toEqual(['accountDeletions']);
  });

  test('the Auth user is deleted', async () => {
    await expect(dependencies.auth.getUser(account.owner.ownerId)).rejects.toMatchObject({
      code: 'auth/user-not-found',
    });
  });

  test("another owner's documents are unchanged", async () => {
    expect(await findDocumentsContaining(firestore, otherAccount.owner.ownerId)).toEqual(
      otherDocuments,
    );
  });

  test("an eTag's code is retired", async () => {
    expect((await getTagCodeReference(dependencies, account.tag.code).get()).data()).toEqual({
      state: 'retired',
      ownerId: null,
    });
  });

  test('nobody can link the sticker again', async () => {
    const input = {
      idempotencyKey: randomUUID(),
      tagCode: account.stickerCode,
      label: 'Keys',
      category: 'keys',
    };
    await expect(
      server.call(claimStickerContract, input, { owner: otherAccount.owner }),
    ).rejects.toMatchObject({ code: 'stickerRetired' });
  });

  test('a finished order keeps its amount and no personal data', async () => {
    expect(await readOrder(account.orderId)).toMatchObject({
      totalPaise: expect.any(Number),
      ownerId: null,
      address: null,
      trackingNo: null,
    });
  });

  test('the same number signs in to an empty account', async () => {
    const { phone } = account.owner;
    await server.call(requestCodeContract, { phone });
    await server.call(verifyCodeContract, { phone, code: server.getLatestCode(phone) });
    const { ownerId } = (await getPhoneIndexReference(dependencies, phone).get()).data()!;

    const { counts } = await server.call(getDataSummaryContract, {}, { owner: { ownerId, phone } });
    expect(new Set(Object.values(counts))).toEqual(new Set([0]));
  });
});

test('a purge that runs after the number has registered again leaves the new account', async () => {
  const oldOwner = await seedOwner(dependencies);
  await requestDeletion(server, oldOwner);
  const { ownerId, phone } = await seedOwner(dependencies, { phone: oldOwner.phone });
  await runPurgeTrigger(server, oldOwner);
  expect((await getPhoneIndexReference(dependencies, phone).get()).data()).toEqual({ ownerId });
});

test('the late end of a call recreates nothing', async () => {
  const owner = await seedOwner(dependencies);
  const session = await openSession(await seedTag(dependencies, owner));
  const callId = randomUUID();
  await postCallEvent(settings, { event: 'route', callId, attemptIndex: 0, ...session });
  await deleteAccount(server, owner);

  await postCallEvent(settings, { event: 'answered', callId, attemptIndex: 0 });
  await postCallEvent(settings, { event: 'ended', callId, durationSec: 30 });

  expect(await listCollectionsContaining(owner.ownerId)).toEqual(['accountDeletions']);
});

test('a late alert trigger sends nothing and stores no delivery', async () => {
  const owner = await seedOwner(dependencies, { whatsappOptIn: true });
  const { ownerId } = owner;
  const tag = await seedTag(dependencies, owner);
  const eventId = await seedScanEvent(dependencies, tag, { message: 'Lights on' });
  await requestDeletion(server, owner);
  const messageCount = server.services.messages.length;

  const reference = getOwnerCollection<object>(dependencies, ownerId, 'scanEvents').doc(eventId);
  await server.runTrigger('deliverScanAlert', reference, { ownerId, eventId });

  expect(server.services.messages).toHaveLength(messageCount);
  expect(await listCollectionsContaining(ownerId)).not.toContain('alertDeliveries');
});

describe('unfinished orders', () => {
  beforeAll(() => seedProducts(dependencies));

  test('an unpaid order is cancelled and loses its address', async () => {
    const owner = await seedOwner(dependencies);
    const order = await seedOrder(dependencies, owner);
    await deleteAccount(server, owner);
    expect(await readOrder(order.id)).toMatchObject({ status: 'cancelled', address: null });
  });

  test('a paid order keeps its address until it is delivered', async () => {
    const owner = await seedOwner(dependencies);
    const paidOrder = await payOrder(dependencies, await seedOrder(dependencies, owner));
    await deleteAccount(server, owner);

    const shippedOrder = await advanceOrder(dependencies, paidOrder);
    expect(shippedOrder.address).toEqual(DEMO_ADDRESS);
    expect((await advanceOrder(dependencies, shippedOrder)).address).toBeNull();
  });
});
