import {
  clearHistoryContract,
  exportOwnerDataContract,
  getDataSummaryContract,
  type ExportPage,
} from '@dastak/domain/account/contracts';
import { EXPORTED_COLLECTIONS } from '@dastak/domain/account/inventory';
import { MINUTE_MS } from '@dastak/domain/durations';
import { seedHistory } from '../../../dev/demo/seedHistory';
import {
  getTimeBefore,
  seedOwner,
  seedScanEvent,
  seedTag,
  type SeededOwner,
} from '../../../dev/demo/seedOwner';
import { seedOrder, seedProducts } from '../../../dev/demo/seedShopDemo';
import { simulateCall } from '../../../dev/fakes/simulateCall';
import { EXPORT_PAGE_SIZE } from '../../../functions/src/account/exportOwnerData';
import { getOwnerCollection } from '../../../functions/src/platform/firestore';
import { getTagCollection } from '../../../functions/src/tags/tags';
import { seedAccount, type SeededAccount } from '../../support/account';
import { createCallHelpers } from '../../support/callHelpers';
import { createTestServer } from '../../support/createTestServer';

const server = createTestServer();
const { dependencies } = server;
const { openSession } = createCallHelpers(dependencies);

function getSummary(owner: SeededOwner) {
  return server.call(getDataSummaryContract, {}, { owner });
}

function clearHistory(owner: SeededOwner) {
  return server.call(clearHistoryContract, {}, { owner });
}

let account: SeededAccount;
beforeAll(async () => {
  account = await seedAccount(server);
});

describe('getDataSummary', () => {
  test('counts what is kept and names the grievance contact', async () => {
    expect(await getSummary(account.owner)).toEqual({
      counts: {
        tags: 2,
        scanEvents: 1,
        callRecords: 1,
        callers: 1,
        emergencyContacts: 1,
        vaultDocs: 1,
        orders: 1,
      },
      unfinishedOrderCount: 0,
      grievanceContact: dependencies.settings.GRIEVANCE_CONTACT,
    });
  });

  test('counts an undelivered order as unfinished', async () => {
    const owner = await seedOwner(dependencies);
    await seedProducts(dependencies);
    await seedOrder(dependencies, owner);
    expect((await getSummary(owner)).unfinishedOrderCount).toBe(1);
  });
});

describe('exportOwnerData', () => {
  let page: ExportPage;
  beforeAll(async () => {
    page = await server.call(exportOwnerDataContract, {}, { owner: account.owner });
  });

  test.each(EXPORTED_COLLECTIONS)('contains %s', (name) => {
    expect(page.records[name]?.length).toBeGreaterThan(0);
  });

  test('writes a time in ISO 8601', () => {
    expect(page.records.tags).toContainEqual(
      expect.objectContaining({
        id: account.tag.id,
        createdAt: account.tag.createdAt.toDate().toISOString(),
      }),
    );
  });

  test('contains no vault file and no push token', () => {
    expect(JSON.stringify(page)).not.toMatch(/ciphertext|fileRef|pushToken/);
  });

  test('continues a long history on the next page, with each record once', async () => {
    const owner = await seedOwner(dependencies);
    await seedHistory(
      dependencies,
      await seedTag(dependencies, owner),
      'scanEvents',
      EXPORT_PAGE_SIZE,
    );

    const firstPage = await server.call(exportOwnerDataContract, {}, { owner });
    const cursor = firstPage.nextCursor;
    const lastPage = await server.call(exportOwnerDataContract, { cursor }, { owner });

    const ids = [firstPage, lastPage].flatMap(({ records }) =>
      records.scanEvents!.map(({ id }) => id),
    );
    expect(lastPage.nextCursor).toBeNull();
    expect([ids.length, new Set(ids).size]).toEqual([EXPORT_PAGE_SIZE, EXPORT_PAGE_SIZE]);
  });

  test('refuses a cursor in a collection that is not exported', async () => {
    const cursor = { collectionName: 'vaultChunks', documentId: 'a' };
    await expect(
      server.call(exportOwnerDataContract, { cursor }, { owner: account.owner }),
    ).rejects.toMatchObject({ code: 'invalidInput' });
  });
});

describe('clearHistory', () => {
  test('removes scans, calls and unblocked callers, and nothing else', async () => {
    const { owner } = await seedAccount(server);
    const { counts } = await getSummary(owner);
    await clearHistory(owner);
    expect((await getSummary(owner)).counts).toEqual({
      ...counts,
      scanEvents: 0,
      callRecords: 0,
      callers: 0,
    });
  });

  test('a blocked caller still hears busy', async () => {
    const owner = await seedOwner(dependencies);
    const session = await openSession(await seedTag(dependencies, owner));
    await simulateCall(dependencies.settings, session);
    const [caller] = await getOwnerCollection<object>(
      dependencies,
      owner.ownerId,
      'callers',
    ).listDocuments();
    await caller!.update({ blocked: true });

    await clearHistory(owner);

    expect((await simulateCall(dependencies.settings, session)).announcement).toBe('busy');
  });

  test('keeps the caller of a call that ends after the request began', async () => {
    const owner = await seedOwner(dependencies);
    const session = await openSession(await seedTag(dependencies, owner));
    await simulateCall(dependencies.settings, session);
    const [record] = await getOwnerCollection<object>(
      dependencies,
      owner.ownerId,
      'callRecords',
    ).listDocuments();
    await record!.update({ startedAt: getTimeBefore(dependencies, -MINUTE_MS) });

    await clearHistory(owner);

    expect((await getSummary(owner)).counts).toMatchObject({ callRecords: 1, callers: 1 });
  });

  test("removes a tag's last scan time", async () => {
    const owner = await seedOwner(dependencies);
    const tag = await seedTag(dependencies, owner, { lastScanAt: getTimeBefore(dependencies, 1) });
    await clearHistory(owner);
    const snapshot = await getTagCollection(dependencies, owner.ownerId).doc(tag.id).get();
    expect(snapshot.data()?.lastScanAt).toBeNull();
  });

  test('keeps a message that arrives after the request began', async () => {
    const owner = await seedOwner(dependencies);
    const at = getTimeBefore(dependencies, -MINUTE_MS);
    await seedScanEvent(dependencies, await seedTag(dependencies, owner), { at });
    await clearHistory(owner);
    expect((await getSummary(owner)).counts.scanEvents).toBe(1);
  });
});
