import { seedOwner } from '../../dev/demo/seedOwner';
import { seedVaultDocument } from '../../dev/demo/seedVaultDocument';
import { generatePdfBytes, openDocument } from '../support/vault';
import { createFirstReleaseServer, DOC_ID, OWNER } from './firstReleaseServer';

const server = createFirstReleaseServer();
const { dependencies } = server;

test('an encrypted file still downloads as the original bytes', async () => {
  const response = await openDocument(server, OWNER, DOC_ID);

  expect(await response.text()).toBe('%PDF-1.7\n%%EOF\n');
});

// A download derives the number of chunks from `sizeBytes`, so the chunk size is part of the format.
test('a file is still split at 1,000,000 bytes', async () => {
  const owner = await seedOwner(dependencies);
  await seedVaultDocument(dependencies, owner, {}, generatePdfBytes(1_000_001));

  const chunks = dependencies.firestore.collection(`owners/${owner.ownerId}/vaultChunks`);
  const { docs } = await chunks.orderBy('chunkIndex').get();

  expect(docs.map((chunk) => chunk.get('ciphertext').length)).toEqual([1_000_000, 1]);
});
