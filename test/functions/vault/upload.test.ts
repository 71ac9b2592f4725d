import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';
import { HOUR_MS } from '@dastak/domain/durations';
import {
  buildUploadHeaders,
  deleteVaultDocumentContract,
  UPLOAD_FUNCTION_NAME,
} from '@dastak/domain/vault/contracts';
import { MAX_DOCUMENT_COUNT } from '@dastak/domain/vault/vaultDocument';
import { MAX_FILE_BYTES } from '@dastak/domain/vault/vaultFile';
import { seedOwner, type SeededOwner } from '../../../dev/demo/seedOwner';
import { seedVaultDocument } from '../../../dev/demo/seedVaultDocument';
import { getOwnerReference } from '../../../functions/src/auth/owners';
import { getCollection, getOwnerCollection } from '../../../functions/src/platform/firestore';
import { createFirestoreFileStore } from '../../../functions/src/vault/createFirestoreFileStore';
import { buildCleanup, getCleanupReference } from '../../../functions/src/vault/fileCleanups';
import { requireVaultDocument } from '../../../functions/src/vault/vaultDocuments';
import { createTestServer } from '../../support/createTestServer';
import {
  buildUploadInput,
  generatePdfBytes,
  openDocument,
  uploadDocument,
} from '../../support/vault';

const server = createTestServer();
const { dependencies } = server;
const EMPTY_VAULT = { documents: 0, chunks: 0, cleanups: 0 };
const ONE_SMALL_DOCUMENT = { documents: 1, chunks: 1, cleanups: 0 };
let owner: SeededOwner;

beforeEach(async () => {
  owner = await seedOwner(dependencies);
});
afterEach(() => jest.restoreAllMocks());

async function countRecords() {
  const [documents, chunks, cleanups] = await Promise.all(
    [
      getOwnerCollection(dependencies, owner.ownerId, 'vaultDocs'),
      getOwnerCollection(dependencies, owner.ownerId, 'vaultChunks'),
      getCollection(dependencies, 'vaultFileCleanups').where('ownerId', '==', owner.ownerId),
    ].map(async (query) => (await query.count().get()).data().count),
  );
  return { documents, chunks, cleanups };
}

async function seedFilelessDocuments(documentCount: number) {
  const documents = getOwnerCollection<object>(dependencies, owner.ownerId, 'vaultDocs');
  const batch = dependencies.firestore.batch();
  for (let index = 0; index < documentCount; index++) batch.create(documents.doc(), {});
  await batch.commit();
}

/** The state that an instance leaves when it is terminated before the commit. */
async function seedUncommittedFile() {
  const file = {
    ownerId: owner.ownerId,
    docId: randomUUID(),
    fileRef: randomUUID(),
    sizeBytes: 100,
  };
  await getCleanupReference(dependencies, file).create(buildCleanup(dependencies, file));
  await createFirestoreFileStore(dependencies).writeFile(file, generatePdfBytes(file.sizeBytes));
}

describe('accepted files', () => {
  test.each([20_000, 1_000_000, 1_000_001, MAX_FILE_BYTES])(
    'a PDF of %i bytes comes back byte for byte',
    async (sizeBytes) => {
      const bytes = generatePdfBytes(sizeBytes);
      const { docId } = await (await uploadDocument(server, owner, bytes)).json();

      const response = await openDocument(server, owner, docId);

      expect(bytes.equals(Buffer.from(await response.arrayBuffer()))).toBe(true);
    },
  );

  test.each(['पूर्ति की सूचनाएँ', '<b>Car</b> & "co" 100%', '🚗'.repeat(40)])(
    'the title %s is stored as typed',
    async (title) => {
      const { docId } = await (await uploadDocument(server, owner, undefined, { title })).json();

      expect(await requireVaultDocument(dependencies, owner.ownerId, docId)).toMatchObject({
        title,
      });
    },
  );
});

describe('refusals', () => {
  test.each([
    ['an empty file', Buffer.alloc(0), 400, 'vaultFileEmpty'],
    ['10 MB and one byte', generatePdfBytes(MAX_FILE_BYTES + 1), 413, 'vaultFileTooLarge'],
    ['HEIC bytes', Buffer.from('\0\0\0\x18ftypheic'), 415, 'vaultFileTypeUnsupported'],
  ])('%s is refused with the cause and stores nothing', async (_name, bytes, status, code) => {
    const response = await uploadDocument(server, owner, bytes, { title: 'puc.jpg' });

    expect([response.status, (await response.json()).code]).toEqual([status, code]);
    expect(await countRecords()).toEqual(EMPTY_VAULT);
  });

  test.each([
    ['title', { title: ' ' }],
    ['title', { title: 'x'.repeat(41) }],
    ['expiresOn', { expiresOn: '2027-02-30' }],
    ['idempotencyKey', { idempotencyKey: 'a/b' }],
  ])('an invalid %s is named in the refusal', async (field, overrides) => {
    const response = await uploadDocument(server, owner, undefined, overrides);

    expect(await response.json()).toMatchObject({ code: 'invalidInput', details: { field } });
  });

  test.each([{}, { authorization: 'Bearer malformed' }])(
    'a request with the headers %j is unauthenticated',
    async (headers) => {
      const response = await fetch(server.getUrl(UPLOAD_FUNCTION_NAME), {
        method: 'POST',
        headers: headers as Record<string, string>,
      });

      expect(response.status).toBe(401);
    },
  );

  test('the 51st document is refused', async () => {
    await seedFilelessDocuments(MAX_DOCUMENT_COUNT);

    expect(await (await uploadDocument(server, owner)).json()).toEqual({
      code: 'vaultLimitReached',
      details: { maxCount: 50 },
    });
  });

  test('two concurrent uploads cannot both be the 50th document', async () => {
    await seedFilelessDocuments(MAX_DOCUMENT_COUNT - 1);

    await Promise.all([uploadDocument(server, owner), uploadDocument(server, owner)]);

    expect(await countRecords()).toEqual({ documents: 50, chunks: 1, cleanups: 0 });
  });
});

describe('retries', () => {
  test('a retry makes no duplicate', async () => {
    const input = buildUploadInput();

    await uploadDocument(server, owner, undefined, input);
    const response = await uploadDocument(server, owner, undefined, input);

    expect(await response.json()).toEqual({ docId: input.idempotencyKey });
    expect(await countRecords()).toEqual(ONE_SMALL_DOCUMENT);
  });

  test('a retry that overlaps the first attempt makes no duplicate', async () => {
    const input = buildUploadInput();

    await Promise.all([1, 2].map(() => uploadDocument(server, owner, undefined, input)));

    expect(await countRecords()).toEqual(ONE_SMALL_DOCUMENT);
  });

  test('a retry keeps a title that was corrected meanwhile', async () => {
    const input = buildUploadInput();

    await uploadDocument(server, owner, undefined, input);
    await uploadDocument(server, owner, undefined, { ...input, title: 'Swift PUC' });

    const document = await requireVaultDocument(dependencies, owner.ownerId, input.idempotencyKey);
    expect(document.title).toBe('Swift PUC');
  });
});

describe('interruptions', () => {
  test('a connection that closes in the middle of the body leaves only the retry', async () => {
    const input = buildUploadInput();
    const bytes = generatePdfBytes();
    const upload = request(server.getUrl(UPLOAD_FUNCTION_NAME), {
      method: 'POST',
      headers: {
        ...buildUploadHeaders(input),
        authorization: `Bearer ${await server.getIdToken(owner)}`,
        'content-length': bytes.length,
      },
    });
    upload.write(bytes.subarray(0, 1000), () => upload.destroy());
    await once(upload, 'error');

    await uploadDocument(server, owner, bytes, input);

    const document = await requireVaultDocument(dependencies, owner.ownerId, input.idempotencyKey);
    expect(document.sizeBytes).toBe(bytes.length);
    expect(await countRecords()).toEqual(ONE_SMALL_DOCUMENT);
  });

  test('a failed commit leaves no chunks', async () => {
    jest
      .spyOn(dependencies.firestore, 'runTransaction')
      .mockRejectedValueOnce(new Error('ABORTED'));

    const response = await uploadDocument(server, owner);

    expect(response.status).toBe(500);
    expect(await countRecords()).toEqual(EMPTY_VAULT);
  });

  test('an upload that stalls until its chunks are cleaned up creates no document', async () => {
    const { firestore } = dependencies;
    const runTransaction = firestore.runTransaction.bind(firestore);
    jest.spyOn(firestore, 'runTransaction').mockImplementationOnce(async (update) => {
      server.advanceClock(HOUR_MS);
      await server.runTrigger('maintainVault');
      return runTransaction(update);
    });

    await uploadDocument(server, owner);

    expect(await countRecords()).toEqual(EMPTY_VAULT);
  });

  test('account deletion during an upload leaves no chunks', async () => {
    await getOwnerReference(dependencies, owner.ownerId).delete();

    await expect(seedVaultDocument(dependencies, owner)).rejects.toMatchObject({
      code: 'unauthenticated',
    });
    expect(await countRecords()).toEqual(EMPTY_VAULT);
  });

  test('maintenance deletes the chunks of a terminated upload and keeps documents', async () => {
    await seedVaultDocument(dependencies, owner);
    await seedUncommittedFile();

    server.advanceClock(HOUR_MS);
    await server.runTrigger('maintainVault');

    expect(await countRecords()).toEqual(ONE_SMALL_DOCUMENT);
  });

  test('maintenance keeps the chunks of a running upload', async () => {
    await seedUncommittedFile();

    await server.runTrigger('maintainVault');

    expect(await countRecords()).toEqual({ documents: 0, chunks: 1, cleanups: 1 });
  });
});

describe('deletion', () => {
  test('deleting a document removes all its chunks', async () => {
    const docId = await seedVaultDocument(dependencies, owner, {}, generatePdfBytes(1_000_001));

    await server.call(deleteVaultDocumentContract, { docId }, { owner });

    expect(await countRecords()).toEqual(EMPTY_VAULT);
  });

  test('another owner cannot delete a document', async () => {
    const docId = await seedVaultDocument(dependencies, owner);
    const otherOwner = await seedOwner(dependencies);

    await expect(
      server.call(deleteVaultDocumentContract, { docId }, { owner: otherOwner }),
    ).rejects.toMatchObject({ code: 'notFound' });
    expect(await countRecords()).toEqual(ONE_SMALL_DOCUMENT);
  });
});
