import { claimStickerContract } from '@dastak/domain/stickers/contracts';
import { Timestamp } from 'firebase-admin/firestore';
import { createOwnerHandler } from '../platform/callableHandlers';
import { getTagCodeReference } from '../tags/tagCodes';
import { addTag } from '../tags/tags';
import { assertClaimable, runWithGuessLimit } from './claimRules';
import { getStickerStockReference } from './stickerStock';

export default createOwnerHandler(claimStickerContract, (dependencies, { input, ownerId }) =>
  runWithGuessLimit(dependencies, ownerId, () =>
    addTag(dependencies, ownerId, input, async (transaction, tagId) => {
      const [entry, stock] = await Promise.all([
        transaction.get(getTagCodeReference(dependencies, input.tagCode)),
        transaction.get(getStickerStockReference(dependencies, input.tagCode)),
      ]);
      const nowMs = dependencies.clock.now();
      assertClaimable({ ownerId, entry: entry.data(), stock: stock.data(), nowMs });
      transaction.set(entry.ref, { state: 'linked', ownerId, tagId });
      transaction.update(stock.ref, { claimedBy: ownerId, claimedAt: Timestamp.fromMillis(nowMs) });
      return { code: input.tagCode, kind: 'sticker' };
    }),
  ),
);
