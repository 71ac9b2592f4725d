import { randomUUID } from 'node:crypto';
import {
  deleteAccountContract,
  requestDeletionCodeContract,
} from '@dastak/domain/account/contracts';
import { requestCodeContract } from '@dastak/domain/auth/contracts';
import { claimStickerContract } from '@dastak/domain/stickers/contracts';
import { seedContact } from '../../dev/demo/seedCallDemo';
import {
  seedOwner,
  seedScanEvent,
  seedTag,
  type SeededOwner,
  type SeededTag,
} from '../../dev/demo/seedOwner';
import { advanceOrder, seedOrder, seedProducts } from '../../dev/demo/seedShopDemo';
import { seedVaultDocument } from '../../dev/demo/seedVaultDocument';
import { getDeletionCollection } from '../../functions/src/account/accountDeletions';
import { queryOrderStock } from '../../functions/src/orders/stock';
import { getOwnerCollection } from '../../functions/src/platform/firestore';
import { buildCleanup, getCleanupReference } from '../../functions/src/vault/fileCleanups';
import { createCallHelpers } from './callHelpers';
import type { TestServer } from './createTestServer';
import { unlockDocument } from './vault';

async function buySticker(server: TestServer, owner: SeededOwner) {
  const { dependencies } = server;
  await seedProducts(dependencies);
  let order = await seedOrder(dependencies, owner);
  while (order.status !== 'delivered') order = await advanceOrder(dependencies, order);

  const stock = queryOrderStock(dependencies, order.id);
  const stickerCode = (await stock.get()).docs[0]!.id;
  await server.call(
    claimStickerContract,
    { idempotencyKey: randomUUID(), tagCode: stickerCode, label: 'Keys', category: 'keys' },
    { owner },
  );
  return { orderId: order.id, stickerCode };
}

async function seedDeliveredMessage(server: TestServer, tag: SeededTag) {
  const { dependencies } = server;
  const { ownerId } = tag;
  const eventId = await seedScanEvent(dependencies, tag, { message: 'Lights on' });
  const reference = getOwnerCollection<object>(dependencies, ownerId, 'scanEvents').doc(eventId);
  await server.runTrigger('deliverScanAlert', reference, { ownerId, eventId });
  return eventId;
}

async function seedVault(server: TestServer, owner: SeededOwner) {
  const { dependencies } = server;
  const docId = await seedVaultDocument(dependencies, owner);
  const { signedUrl } = await unlockDocument(server, owner, docId);
  const interruptedUpload = { ownerId: owner.ownerId, docId, fileRef: randomUUID(), sizeBytes: 1 };
  await getCleanupReference(dependencies, interruptedUpload).create(
    buildCleanup(dependencies, interruptedUpload),
  );
  return { docId, signedUrl };
}

/** An owner who has used every feature, so every collection but `accountDeletions` has a document. */
export async function seedAccount(server: TestServer) {
  const { dependencies } = server;
  const owner = await seedOwner(dependencies, { displayName: 'Asha', pushToken: randomUUID() });
  const tag = await seedTag(dependencies, owner);
  const contact = await seedContact(dependencies, owner, { name: 'Ravi' });
  const { openSession, dialNumber } = createCallHelpers(dependencies);
  const session = await openSession(tag);
  await dialNumber(session, { answeredBy: 0 });
  await server.call(requestCodeContract, { phone: owner.phone });
  return {
    owner,
    tag,
    contactId: contact.id,
    session,
    eventId: await seedDeliveredMessage(server, tag),
    ...(await seedVault(server, owner)),
    ...(await buySticker(server, owner)),
  };
}

export type SeededAccount = Awaited<ReturnType<typeof seedAccount>>;

/** Returns the code from the SMS. */
export async function requestDeletionCode(server: TestServer, owner: SeededOwner) {
  await server.call(requestDeletionCodeContract, {}, { owner });
  return server.getLatestCode(owner.phone);
}

/** Calls `deleteAccount`. The purge has not run yet. */
export async function requestDeletion(server: TestServer, owner: SeededOwner) {
  const code = await requestDeletionCode(server, owner);
  await server.call(deleteAccountContract, { code }, { owner });
}

export function runPurgeTrigger(server: TestServer, { ownerId }: SeededOwner) {
  const deletion = getDeletionCollection(server.dependencies).doc(ownerId);
  return server.runTrigger('purgeAccount', deletion, { ownerId });
}

export async function deleteAccount(server: TestServer, owner: SeededOwner) {
  await requestDeletion(server, owner);
  await runPurgeTrigger(server, owner);
}
