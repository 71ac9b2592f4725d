import { randomBytes } from 'node:crypto';
import type { QueryDocumentSnapshot } from 'firebase-admin/firestore';
import { seedOwner, type SeededOwner } from '../../../dev/demo/seedOwner';
import { seedVaultDocument } from '../../../dev/demo/seedVaultDocument';
import { getOwnerCollection } from '../../../functions/src/platform/firestore';
import {
  decryptChunk,
  encryptChunk,
  parseKeyRing,
  type StoredChunk,
} from '../../../functions/src/vault/chunkEncryption';
import { getVaultCollection } from '../../../functions/src/vault/vaultDocuments';
import { createTestServer } from '../../support/createTestServer';
import { generatePdfBytes, openDocument } from '../../support/vault';

const server = createTestServer();
const { dependencies } = server;
const OLD_KEY = `9:${Buffer.alloc(32, 9).toString('base64')}`;
const NEW_KEY = `10:${Buffer.alloc(32, 10).toString('base64')}`;

describe('chunk format', () => {
  const keyRing = parseKeyRing({ VAULT_KEYS: [OLD_KEY] });
  const descriptor = {
    ownerId: 'owner',
    docId: 'document',
    fileRef: 'file',
    sizeBytes: 8,
    chunkIndex: 0,
  };

  test('a chunk in format version 1 stays readable', () => {
    const chunk: StoredChunk = {
      ...descriptor,
      formatVersion: 1,
      keyVersion: 9,
      nonce: Buffer.alloc(12, 1),
      ciphertext: Buffer.from('9c20c5233ed6e647', 'hex'),
      authTag: Buffer.from('14c6967f586caaf41deb15953c9c30cd', 'hex'),
    };

    expect(decryptChunk(keyRing, descriptor, chunk).toString()).toBe('%PDF-1.7');
  });

  test.each([
    { ownerId: 'other' },
    { docId: 'other' },
    { fileRef: 'other' },
    { sizeBytes: 9 },
    { chunkIndex: 1 },
  ])('a chunk does not decrypt with %j', (change) => {
    const chunk = encryptChunk(keyRing, descriptor, Buffer.from('%PDF-1.7'));

    expect(() => decryptChunk(keyRing, { ...descriptor, ...change }, chunk)).toThrow(
      'unable to authenticate',
    );
  });
});

describe('stored files', () => {
  const bytes = generatePdfBytes(1_000_100);
  let owner: SeededOwner;
  let docId: string;

  beforeEach(async () => {
    dependencies.settings.VAULT_KEYS = [OLD_KEY];
    owner = await seedOwner(dependencies);
    docId = await seedVaultDocument(dependencies, owner, {}, bytes);
  });
  afterEach(() =>
    dependencies.firestore.recursiveDelete(
      getOwnerCollection(dependencies, owner.ownerId, 'vaultChunks'),
    ),
  );

  async function getChunks() {
    const chunks = getOwnerCollection<StoredChunk>(dependencies, owner.ownerId, 'vaultChunks');
    type Chunk = QueryDocumentSnapshot<StoredChunk>;
    return (await chunks.get()).docs as [Chunk, Chunk];
  }

  async function expectDamagedFile() {
    const response = await openDocument(server, owner, docId);
    expect(await response.json()).toMatchObject({ code: 'vaultFileDamaged' });
  }

  async function expectOriginalBytes() {
    const response = await openDocument(server, owner, docId);
    expect(bytes.equals(Buffer.from(await response.arrayBuffer()))).toBe(true);
  }

  test('Firestore holds no plaintext', async () => {
    const [firstChunk] = await getChunks();

    expect(firstChunk.data().ciphertext.includes(bytes.subarray(0, 16))).toBe(false);
  });

  test('a changed chunk is an error', async () => {
    const [, lastChunk] = await getChunks();
    await lastChunk.ref.update({ ciphertext: randomBytes(100) });

    await expectDamagedFile();
  });

  test('a missing chunk is an error', async () => {
    const [, lastChunk] = await getChunks();
    await lastChunk.ref.delete();

    await expectDamagedFile();
  });

  test('swapped chunks are an error', async () => {
    const [firstChunk, lastChunk] = await getChunks();
    await firstChunk.ref.set(lastChunk.data());
    await lastChunk.ref.set(firstChunk.data());

    await expectDamagedFile();
  });

  test('a file that is truncated to its first chunk is an error', async () => {
    await getVaultCollection(dependencies, owner.ownerId)
      .doc(docId)
      .update({ sizeBytes: 1_000_000 });

    await expectDamagedFile();
  });

  test('a file stays readable after a newer key is added', async () => {
    dependencies.settings.VAULT_KEYS = [NEW_KEY, OLD_KEY];

    await expectOriginalBytes();
  });

  test('after maintenance the old key can be retired', async () => {
    dependencies.settings.VAULT_KEYS = [NEW_KEY, OLD_KEY];
    await server.runTrigger('maintainVault');
    dependencies.settings.VAULT_KEYS = [NEW_KEY];

    await expectOriginalBytes();
  });

  test('maintenance skips a damaged chunk and reports it as outdated', async () => {
    const [firstChunk] = await getChunks();
    await firstChunk.ref.update({ ciphertext: randomBytes(100) });
    dependencies.settings.VAULT_KEYS = [NEW_KEY, OLD_KEY];

    await server.runTrigger('maintainVault');

    expect(server.logEntries.at(-1)).toMatchObject({ outdatedChunkCount: '1' });
  });
});
