import { tryWrite, type Database } from '../platform/firestore';
import { getStickerStockReference, type StoredStickerStock } from '../stickers/stickerStock';
import { generateTagCode, getTagCodeReference } from '../tags/tagCodes';
import { getStockCollection } from './stock';

export const MAX_BATCH_SIZE = 20_000;
const CHUNK_SIZE = 250;
const MAX_CHUNK_ATTEMPTS = 5;

/** Receives the number of stickers processed so far. */
export type ProgressListener = (completedCount: number) => void;

interface NewBatch {
  batchId: string;
  count: number;
  onProgress?: ProgressListener;
  generateCode?: () => string;
}

/** `create` fails the whole commit if a code was ever issued, and the chunk is then drawn again. */
async function createChunk(
  database: Database,
  stock: StoredStickerStock,
  count: number,
  generateCode: () => string,
): Promise<string[]> {
  for (let attemptIndex = 0; attemptIndex < MAX_CHUNK_ATTEMPTS; attemptIndex++) {
    const tagCodes = Array.from({ length: count }, generateCode);
    if (new Set(tagCodes).size < count) continue;
    const writes = database.firestore.batch();
    for (const tagCode of tagCodes) {
      writes.create(getTagCodeReference(database, tagCode), { state: 'unclaimed' });
      writes.create(getStickerStockReference(database, tagCode), stock);
    }
    if (await tryWrite(writes.commit())) return tagCodes;
  }
  throw new Error(
    `Found no unused codes for batch=${stock.batchId} in ${MAX_CHUNK_ATTEMPTS} attempts`,
  );
}

/** Adds `count` stickers to the warehouse, where nobody can claim them. Returns their codes. */
export async function createStickerBatch(
  database: Database,
  { batchId, count, onProgress, generateCode = generateTagCode }: NewBatch,
): Promise<string[]> {
  const stock: StoredStickerStock = {
    batchId,
    state: 'warehouse',
    orderId: null,
    buyerId: null,
    reservedUntil: null,
    claimedBy: null,
    claimedAt: null,
  };
  const tagCodes: string[] = [];
  while (tagCodes.length < count) {
    const chunkSize = Math.min(CHUNK_SIZE, count - tagCodes.length);
    tagCodes.push(...(await createChunk(database, stock, chunkSize, generateCode)));
    onProgress?.(tagCodes.length);
  }
  return tagCodes;
}

/** The codes of the batch's stickers that are still in the warehouse. Throws for an unknown batch. */
export async function listWarehouseCodes(database: Database, batchId: string): Promise<string[]> {
  const { docs } = await getStockCollection(database).where('batchId', '==', batchId).get();
  if (docs.length === 0) throw new Error(`batch=${batchId} does not exist`);
  return docs.filter((sticker) => sticker.data().state === 'warehouse').map(({ id }) => id);
}

/**
 * Lets anybody claim the batch's warehouse stickers, and returns their number. Shipped stickers
 * stay reserved, also when they are shipped during the release. Running it again resumes it.
 */
export async function releaseStickerBatch(database: Database, batchId: string): Promise<number> {
  const references = (await listWarehouseCodes(database, batchId)).map((tagCode) =>
    getStickerStockReference(database, tagCode),
  );
  let releasedCount = 0;
  for (let startIndex = 0; startIndex < references.length; startIndex += CHUNK_SIZE) {
    releasedCount += await database.firestore.runTransaction(async (transaction) => {
      const chunk = await transaction.getAll(
        ...references.slice(startIndex, startIndex + CHUNK_SIZE),
      );
      const stickers = chunk.filter((sticker) => sticker.data()?.state === 'warehouse');
      for (const { ref } of stickers) transaction.update(ref, { state: 'retail' });
      return stickers.length;
    });
  }
  return releasedCount;
}
