import { HOUR_MS } from '@dastak/domain/durations';
import { Timestamp, type DocumentReference } from 'firebase-admin/firestore';
import type { Dependencies } from '../dependencies';
import { getCollection, type Database } from '../platform/firestore';
import { createFirestoreFileStore } from './createFirestoreFileStore';
import type { FileDescriptor } from './VaultFileStore';

/** Longer than the upload function's timeout, so a running upload keeps its chunks. */
const CLEANUP_DELAY_MS = HOUR_MS;

/**
 * `vaultFileCleanups/{fileRef}`: exists while a file's chunks may exist without a vault document,
 * during an upload or a deletion. If that request dies, `maintainVault` deletes the chunks.
 */
interface FileCleanup {
  ownerId: string;
  file: FileDescriptor;
  dueAt: Timestamp;
}

export function getCleanupReference(
  database: Database,
  { fileRef }: FileDescriptor,
): DocumentReference<FileCleanup> {
  return getCollection<FileCleanup>(database, 'vaultFileCleanups').doc(fileRef);
}

export function buildCleanup({ clock }: Dependencies, file: FileDescriptor): FileCleanup {
  return {
    ownerId: file.ownerId,
    file,
    dueAt: Timestamp.fromMillis(clock.now() + CLEANUP_DELAY_MS),
  };
}

/** Deletes the chunks of a file that no vault document refers to, then its clean-up record. */
export async function runCleanup(dependencies: Dependencies, file: FileDescriptor): Promise<void> {
  await createFirestoreFileStore(dependencies).deleteFile(file);
  await getCleanupReference(dependencies, file).delete();
}

export async function runDueCleanups(dependencies: Dependencies): Promise<void> {
  const dueCleanups = await getCollection<FileCleanup>(dependencies, 'vaultFileCleanups')
    .where('dueAt', '<=', Timestamp.fromMillis(dependencies.clock.now()))
    .get();
  for (const snapshot of dueCleanups.docs) await runCleanup(dependencies, snapshot.data().file);
}
