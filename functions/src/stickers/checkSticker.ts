import { checkStickerContract } from '@dastak/domain/stickers/contracts';
import { createOwnerHandler } from '../platform/callableHandlers';
import { getTagCodeReference } from '../tags/tagCodes';
import { assertClaimable, runWithGuessLimit } from './claimRules';
import { getStickerStockReference } from './stickerStock';

export default createOwnerHandler(checkStickerContract, (dependencies, { input, ownerId }) =>
  runWithGuessLimit(dependencies, ownerId, async () => {
    const [entry, stock] = await Promise.all([
      getTagCodeReference(dependencies, input.tagCode).get(),
      getStickerStockReference(dependencies, input.tagCode).get(),
    ]);
    const nowMs = dependencies.clock.now();
    assertClaimable({ ownerId, entry: entry.data(), stock: stock.data(), nowMs });
    return {};
  }),
);
