import { Query } from 'firebase-admin/firestore';
import { seedHistory } from '../../../dev/demo/seedHistory';
import { seedOwner, seedScanEvent, seedTag } from '../../../dev/demo/seedOwner';
import { getDeletionCollection } from '../../../functions/src/account/accountDeletions';
import { WRITE_PAGE_SIZE } from '../../../functions/src/account/ownerDocuments';
import purgeAccount from '../../../functions/src/account/purgeAccount';
import { LATE_WRITE_PERIOD_MS } from '../../../functions/src/account/resumeAccountDeletions';
import { getOwnerCollection } from '../../../functions/src/platform/firestore';
import { deleteAccount, requestDeletion, seedAccount } from '../../support/account';
import { createTestServer } from '../../support/createTestServer';
import { findDocumentsContaining } from '../../support/dumpFirestore';

const server = createTestServer();
const { dependencies } = server;
const { firestore, auth } = dependencies;

afterEach(() => jest.restoreAllMocks());

/** Makes Firestore fail the query that follows the first `successCount` queries. */
function failQueryAfter(successCount: number) {
  jest.restoreAllMocks();
  const runQuery = Reflect.get(Query.prototype, 'get');
  let queryCount = 0;
  jest.spyOn(Query.prototype, 'get').mockImplementation(function (this: Query) {
    return queryCount++ === successCount
      ? Promise.reject(new Error('Injected Firestore failure'))
      : runQuery.call(this);
  });
}

function runLastPurge() {
  server.advanceClock(LATE_WRITE_PERIOD_MS + 1);
  return server.runTrigger('resumeAccountDeletions');
}

test('a purge that crashes at each step in turn still removes everything', async () => {
  const { owner } = await seedAccount(server);
  await requestDeletion(server, owner);

  let crashCount = 0;
  do failQueryAfter(crashCount++);
  while (!(await purgeAccount(dependencies, owner.ownerId)));
  jest.restoreAllMocks();

  expect(crashCount).toBeGreaterThan(10);
  expect(await findDocumentsContaining(firestore, owner.ownerId)).toMatchObject([
    { collectionName: 'accountDeletions' },
  ]);
});

test('the schedule completes a deletion whose trigger never ran', async () => {
  const owner = await seedOwner(dependencies);
  await seedTag(dependencies, owner);
  await requestDeletion(server, owner);
  await runLastPurge();
  expect(await findDocumentsContaining(firestore, owner.ownerId)).toEqual([]);
});

test('the record stays until a purge succeeds', async () => {
  const owner = await seedOwner(dependencies);
  await requestDeletion(server, owner);
  jest.spyOn(auth, 'deleteUser').mockRejectedValue(new Error('Injected Auth failure'));
  await runLastPurge();
  expect((await getDeletionCollection(dependencies).doc(owner.ownerId).get()).exists).toBe(true);
});

test('the last purge removes a document that a request in flight wrote late', async () => {
  const owner = await seedOwner(dependencies);
  const tag = await seedTag(dependencies, owner);
  await deleteAccount(server, owner);
  await server.runTrigger('resumeAccountDeletions');
  await seedScanEvent(dependencies, tag);
  await runLastPurge();
  expect(await findDocumentsContaining(firestore, owner.ownerId)).toEqual([]);
});

test('the last purge removes an Auth user that an unused custom token recreated', async () => {
  const owner = await seedOwner(dependencies);
  await deleteAccount(server, owner);
  await auth.createUser({ uid: owner.ownerId });
  await runLastPurge();
  await expect(auth.getUser(owner.ownerId)).rejects.toMatchObject({ code: 'auth/user-not-found' });
});

test('10,000 scans are deleted one bounded page at a time', async () => {
  const owner = await seedOwner(dependencies);
  await seedHistory(dependencies, await seedTag(dependencies, owner), 'scanEvents', 10_000);
  const querySpy = jest.spyOn(Query.prototype, 'get');

  await deleteAccount(server, owner);

  const pages = await Promise.all(querySpy.mock.results.map(({ value }) => value));
  expect(Math.max(...pages.map(({ size }) => size))).toBe(WRITE_PAGE_SIZE);
  const scanEvents = getOwnerCollection(dependencies, owner.ownerId, 'scanEvents');
  expect((await scanEvents.count().get()).data().count).toBe(0);
}, 120_000);
