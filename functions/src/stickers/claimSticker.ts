import { claimStickerContract } from '@dastak/domain/stickers/contracts';
import type { Transaction } from 'firebase-admin/firestore';
import type { z } from 'zod';
import { requireOwner } from '../auth/owners';
import type { Dependencies } from '../dependencies';
import { createOwnerHandler } from '../platform/callableHandlers';
import { getTagCodeReference } from '../tags/tagCodes';
import { assertTagCapacity, buildNewTag, getTagCollection } from '../tags/tags';
import { assertClaimable, runWithGuessLimit } from './claimRules';
import { getStickerStockReference } from './stickerStock';

async function linkSticker(
  dependencies: Dependencies,
  transaction: Transaction,
  ownerId: string,
  input: z.output<typeof claimStickerContract.input>,
): Promise<z.input<typeof claimStickerContract.output>> {
  // The idempotency key is the tag's id, so a repeated request finds the tag that it created.
  const { idempotencyKey: tagId, tagCode } = input;
  const [tag, entry, stock] = await Promise.all([
    transaction.get(getTagCollection(dependencies, ownerId).doc(tagId)),
    transaction.get(getTagCodeReference(dependencies, tagCode)),
    transaction.get(getStickerStockReference(dependencies, tagCode)),
    requireOwner(dependencies, transaction, ownerId),
  ]);
  const existingTag = tag.data();
  if (existingTag) return { tagId, tagCode: existingTag.code };

  const nowMs = dependencies.clock.now();
  assertClaimable({ ownerId, entry: entry.data(), stock: stock.data(), nowMs });
  const newTag = buildNewTag(dependencies, { ownerId, code: tagCode, kind: 'sticker' }, input);
  transaction.create(tag.ref, newTag);
  transaction.set(entry.ref, { state: 'linked', ownerId, tagId });
  transaction.update(stock.ref, { claimedBy: ownerId, claimedAt: newTag.createdAt });
  return { tagId, tagCode };
}

export default createOwnerHandler(
  claimStickerContract,
  async (dependencies, { input, ownerId }) => {
    await assertTagCapacity(dependencies, ownerId);
    return runWithGuessLimit(dependencies, ownerId, () =>
      dependencies.firestore.runTransaction((transaction) =>
        linkSticker(dependencies, transaction, ownerId, input),
      ),
    );
  },
);
