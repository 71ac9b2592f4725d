import {
  COLLECTION_NAMES,
  DATA_INVENTORY,
  SHORT_LIVED_COLLECTIONS,
  type CollectionName,
} from '@dastak/domain/account/inventory';
import { DAY_MS } from '@dastak/domain/durations';
import { seedOwner } from '../../dev/demo/seedOwner';
import { requestDeletion, seedAccount, type SeededAccount } from '../support/account';
import { createTestServer } from '../support/createTestServer';
import { dumpFirestore, type DumpedDocument } from '../support/dumpFirestore';

/** The privacy page promises 4 days, and a TTL policy lags by up to one. */
const MAX_SHORT_LIFETIME_MS = 3 * DAY_MS;

const server = createTestServer();
const { dependencies } = server;
let account: SeededAccount;
let documents: DumpedDocument[];

beforeAll(async () => {
  account = await seedAccount(server);
  await requestDeletion(server, await seedOwner(dependencies));
  documents = await dumpFirestore(dependencies.firestore);
});

function listCollectionNames(dumpedDocuments: DumpedDocument[]) {
  return new Set(dumpedDocuments.map(({ collectionName }) => collectionName));
}

test('Firestore holds exactly the collections that the inventory lists', () => {
  expect(listCollectionNames(documents)).toEqual(new Set(COLLECTION_NAMES));
});

test('the comparison detects an unlisted subcollection', async () => {
  const { firestore } = dependencies;
  await firestore.doc('owners/deleted/adProfiles/first').create({});
  expect(listCollectionNames(await dumpFirestore(firestore))).toContain('adProfiles');
});

test('a collection without an owner link names no owner, apart from the sticker stock', () => {
  const linkedDocuments = documents.filter(
    (document) =>
      DATA_INVENTORY[document.collectionName as CollectionName].ownerLink === 'none' &&
      JSON.stringify(document).includes(account.owner.ownerId),
  );
  expect(listCollectionNames(linkedDocuments)).toEqual(new Set(['stickerStock']));
});

test.each(SHORT_LIVED_COLLECTIONS)('every document of %s is due for deletion in time', (name) => {
  const deletionTimesMs = documents
    .filter(({ collectionName }) => collectionName === name)
    .map(({ data }) => data.deleteAt.toMillis());
  expect(Math.max(...deletionTimesMs)).toBeLessThan(
    dependencies.clock.now() + MAX_SHORT_LIFETIME_MS,
  );
});
