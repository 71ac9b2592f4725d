import { DAY_MS } from '@dastak/domain/durations';
import { seedOwner } from '../../dev/demo/seedOwner';
import { seedVaultDocument } from '../../dev/demo/seedVaultDocument';
import { requestDeletion, runPurgeTrigger, seedAccount } from '../support/account';
import { createCallHelpers } from '../support/callHelpers';
import { createTestServer } from '../support/createTestServer';
import { dumpFirestore, findDocumentsContaining } from '../support/dumpFirestore';
import { generatePdfBytes, openDocument } from '../support/vault';

// Repeated alert triggers and webhooks are tested in test/functions/alerts/ and calls/.

const server = createTestServer();
const { dependencies } = server;
const { firestore, settings } = dependencies;
const { seedSession, dialNumber, listCallRecords } = createCallHelpers(dependencies);

beforeEach(() => void server.logEntries.splice(0));

function runScheduleTwice(name: string) {
  return Promise.all([server.runTrigger(name), server.runTrigger(name)]);
}

function listLoggedErrors() {
  return server.logEntries.filter(({ severity }) => severity === 'ERROR');
}

test('a repeated purgeAccount trigger changes nothing and logs no error', async () => {
  const { owner } = await seedAccount(server);
  await requestDeletion(server, owner);
  await runPurgeTrigger(server, owner);
  const documents = await dumpFirestore(firestore);

  await runPurgeTrigger(server, owner);

  expect(await dumpFirestore(firestore)).toEqual(documents);
  expect(listLoggedErrors()).toEqual([]);
});

test('concurrent runs of resumeAccountDeletions complete a deletion', async () => {
  const { owner } = await seedAccount(server);
  await requestDeletion(server, owner);
  server.advanceClock(DAY_MS);

  await runScheduleTwice('resumeAccountDeletions');

  expect(await findDocumentsContaining(firestore, owner.ownerId)).toEqual([]);
});

test('concurrent runs of closeTimedOutCalls record a call once', async () => {
  const { owner, numbers } = await seedSession();
  await dialNumber(numbers, { answeredBy: 0, faults: ['loseEnded'] });
  server.advanceClock(DAY_MS);

  await runScheduleTwice('closeTimedOutCalls');

  expect(await listCallRecords(owner)).toMatchObject([{ outcome: 'answered' }]);
});

test('concurrent runs of maintainVault leave a file readable under the new key', async () => {
  const owner = await seedOwner(dependencies);
  const bytes = generatePdfBytes();
  const docId = await seedVaultDocument(dependencies, owner, {}, bytes);
  const newKey = `2:${Buffer.alloc(32, 2).toString('base64')}`;
  settings.VAULT_KEYS = [newKey, ...settings.VAULT_KEYS];

  await runScheduleTwice('maintainVault');

  settings.VAULT_KEYS = [newKey];
  const response = await openDocument(server, owner, docId);
  expect(bytes.equals(Buffer.from(await response.arrayBuffer()))).toBe(true);
});
