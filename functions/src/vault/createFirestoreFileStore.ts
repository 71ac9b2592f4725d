import { DomainError } from '@dastak/domain/errors';
import type { DocumentReference } from 'firebase-admin/firestore';
import type { Dependencies } from '../dependencies';
import { getOwnerCollection } from '../platform/firestore';
import { decryptChunk, encryptChunk, parseKeyRing, type StoredChunk } from './chunkEncryption';
import type { FileDescriptor, VaultFileStore } from './VaultFileStore';

/** Part of the stored format. A Firestore document holds 1,048,576 bytes. */
const CHUNK_BYTE_COUNT = 1_000_000;

/** Keeps each file as encrypted chunks. A commit holds 10 MiB, so every chunk has its own. */
export function createFirestoreFileStore(dependencies: Dependencies): VaultFileStore {
  const keyRing = parseKeyRing(dependencies.settings);

  function getChunkReferences(file: FileDescriptor): DocumentReference<StoredChunk>[] {
    const chunks = getOwnerCollection<StoredChunk>(dependencies, file.ownerId, 'vaultChunks');
    return Array.from({ length: Math.ceil(file.sizeBytes / CHUNK_BYTE_COUNT) }, (_, chunkIndex) =>
      chunks.doc(`${file.fileRef}-${chunkIndex}`),
    );
  }

  return {
    async writeFile(file, bytes) {
      const writes = getChunkReferences(file).map((reference, chunkIndex) => {
        const offset = chunkIndex * CHUNK_BYTE_COUNT;
        const plaintext = bytes.subarray(offset, offset + CHUNK_BYTE_COUNT);
        return reference.set(encryptChunk(keyRing, { ...file, chunkIndex }, plaintext));
      });
      // A write that is still in flight after a failure would outlive the caller's clean-up.
      await Promise.allSettled(writes);
      await Promise.all(writes);
    },

    async readFile(file) {
      const snapshots = await dependencies.firestore.getAll(...getChunkReferences(file));
      try {
        return Buffer.concat(
          snapshots.map((snapshot, chunkIndex) => {
            if (!snapshot.exists) throw new Error(`Chunk is missing at chunkIndex=${chunkIndex}`);
            return decryptChunk(keyRing, { ...file, chunkIndex }, snapshot.data() as StoredChunk);
          }),
        );
      } catch (error) {
        dependencies.logger.error('Vault file failed decryption', { docId: file.docId, error });
        throw new DomainError('vaultFileDamaged');
      }
    },

    async deleteFile(file) {
      await Promise.all(getChunkReferences(file).map((reference) => reference.delete()));
    },
  };
}
