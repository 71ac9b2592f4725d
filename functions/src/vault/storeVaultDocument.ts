import { randomUUID } from 'node:crypto';
import type { UploadInput } from '@dastak/domain/vault/contracts';
import { assertDocumentCapacity } from '@dastak/domain/vault/vaultDocument';
import { validateFile } from '@dastak/domain/vault/vaultFile';
import { Timestamp } from 'firebase-admin/firestore';
import { requireOwner } from '../auth/owners';
import type { Dependencies } from '../dependencies';
import { createFirestoreFileStore } from './createFirestoreFileStore';
import { buildCleanup, getCleanupReference, runCleanup } from './fileCleanups';
import { describeFile, getVaultCollection, type StoredVaultDocument } from './vaultDocuments';
import type { FileDescriptor } from './VaultFileStore';

/** Creates the document and cancels its file's clean-up, unless a concurrent attempt did so first. */
function commitDocument(
  dependencies: Dependencies,
  file: FileDescriptor,
  document: StoredVaultDocument,
): Promise<void> {
  const documents = getVaultCollection(dependencies, file.ownerId);
  return dependencies.firestore.runTransaction(async (transaction) => {
    const [existingDocuments] = await Promise.all([
      transaction.get(documents.select()),
      requireOwner(dependencies, transaction, file.ownerId),
    ]);
    if (existingDocuments.docs.some(({ id }) => id === file.docId)) return;
    assertDocumentCapacity(existingDocuments.size);
    transaction.create(documents.doc(file.docId), document);
    // Without its record, the clean-up has already deleted the chunks, so the commit must fail.
    transaction.delete(getCleanupReference(dependencies, file), { exists: true });
  });
}

/**
 * Stores `bytes` and their details, and returns the document's id, which is the idempotency key.
 * The document appears only after all its chunks. A repeated key updates the details only.
 */
export async function storeVaultDocument(
  dependencies: Dependencies,
  ownerId: string,
  { idempotencyKey: docId, ...details }: UploadInput,
  bytes: Buffer,
): Promise<string> {
  const contentType = validateFile(bytes);
  const documents = getVaultCollection(dependencies, ownerId);
  const existingDocuments = await documents.select().get();
  if (existingDocuments.docs.some(({ id }) => id === docId)) {
    await documents.doc(docId).update(details);
    return docId;
  }
  // `commitDocument` enforces the limit; this check refuses before any chunk is written.
  assertDocumentCapacity(existingDocuments.size);

  const document: StoredVaultDocument = {
    ...details,
    ownerId,
    contentType,
    fileRef: randomUUID(),
    sizeBytes: bytes.length,
    uploadedAt: Timestamp.fromMillis(dependencies.clock.now()),
  };
  const file = describeFile(ownerId, docId, document);
  await getCleanupReference(dependencies, file).create(buildCleanup(dependencies, file));
  try {
    await createFirestoreFileStore(dependencies).writeFile(file, bytes);
    await commitDocument(dependencies, file, document);
  } finally {
    // A commit can succeed although its response is lost, so the stored document decides.
    const committedFileRef = (await documents.doc(docId).get()).data()?.fileRef;
    if (committedFileRef !== file.fileRef) await runCleanup(dependencies, file);
  }
  return docId;
}
