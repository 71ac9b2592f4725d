import { MINUTE_MS } from '@dastak/domain/durations';
import type { Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';
import type { Dependencies } from '../dependencies';
import { tryWrite } from '../platform/firestore';
import {
  decryptChunk,
  encryptChunk,
  getCurrentKeyVersion,
  parseKeyRing,
  type KeyRing,
  type StoredChunk,
} from './chunkEncryption';
import { runDueCleanups } from './fileCleanups';

const PAGE_SIZE = 10;
/** Below the function's timeout. The next run continues with the remaining chunks. */
const ROTATION_TIME_LIMIT_MS = 7 * MINUTE_MS;

async function reencryptChunk(
  { logger }: Dependencies,
  keyRing: KeyRing,
  snapshot: QueryDocumentSnapshot<StoredChunk>,
): Promise<void> {
  const chunk = snapshot.data();
  try {
    const newChunk = encryptChunk(keyRing, chunk, decryptChunk(keyRing, chunk, chunk));
    // `update` fails for a chunk that was deleted meanwhile; `set` would restore it.
    await tryWrite(snapshot.ref.update({ ...newChunk }));
  } catch (error) {
    logger.error('Vault chunk failed re-encryption', { docId: chunk.docId, error });
  }
}

/** Re-encrypts chunks of older keys under the current key, so that those keys can be retired. */
async function rotateKeys(dependencies: Dependencies): Promise<void> {
  const { clock, firestore, logger, settings } = dependencies;
  const deadlineMs = clock.now() + ROTATION_TIME_LIMIT_MS;
  const keyRing = parseKeyRing(settings);
  const keyVersion = getCurrentKeyVersion(keyRing);
  const outdatedChunks = firestore
    .collectionGroup('vaultChunks')
    .where('keyVersion', '<', keyVersion)
    .orderBy('keyVersion') as Query<StoredChunk>;

  let pageQuery = outdatedChunks.limit(PAGE_SIZE);
  while (clock.now() < deadlineMs) {
    const { docs } = await pageQuery.get();
    if (docs.length === 0) break;
    await Promise.all(docs.map((snapshot) => reencryptChunk(dependencies, keyRing, snapshot)));
    pageQuery = pageQuery.startAfter(docs.at(-1));
  }
  const outdatedChunkCount = (await outdatedChunks.count().get()).data().count;
  logger.info('Vault key rotation status', { keyVersion, outdatedChunkCount });
}

export default async function maintainVault(dependencies: Dependencies): Promise<void> {
  await runDueCleanups(dependencies);
  await rotateKeys(dependencies);
}
