import { HOUR_MS } from '@dastak/domain/durations';
import { DomainError } from '@dastak/domain/errors';
import type { StickerErrorCode } from '@dastak/domain/stickers/errorCodes';
import type { Dependencies } from '../dependencies';
import { acquireSlot, type RateLimit } from '../platform/rateLimit';
import type { TagCodeEntry } from '../tags/tagCodes';
import type { StoredStickerStock } from './stickerStock';

export const GUESS_LIMIT: RateLimit = { name: 'stickerGuess', maxCount: 10, windowMs: HOUR_MS };

interface Claim {
  ownerId: string;
  entry: TagCodeEntry | undefined;
  stock: StoredStickerStock | undefined;
  nowMs: number;
}

function findRefusal({ ownerId, entry, stock, nowMs }: Claim): StickerErrorCode | null {
  if (entry?.state === 'linked') {
    return entry.ownerId === ownerId ? 'stickerAlreadyLinked' : 'stickerInUse';
  }
  if (entry?.state === 'retired') return entry.ownerId === ownerId ? null : 'stickerRetired';
  if (!entry || !stock) return 'stickerUnknown';
  if (stock.state === 'warehouse') return 'stickerNotReleased';

  const isReserved =
    stock.state === 'shipped' && nowMs < (stock.reservedUntil?.toMillis() ?? Infinity);
  return isReserved && stock.buyerId !== ownerId ? 'stickerReserved' : null;
}

/** Throws the reason why `ownerId` cannot claim the code that has this index entry and stock. */
export function assertClaimable(claim: Claim): void {
  const errorCode = findRefusal(claim);
  if (errorCode) throw new DomainError(errorCode);
}

/** Runs `attempt`, which counts towards `GUESS_LIMIT` only if it rejects. */
export async function runWithGuessLimit<Result>(
  dependencies: Dependencies,
  ownerId: string,
  attempt: () => Promise<Result>,
): Promise<Result> {
  const slot = await acquireSlot(dependencies, GUESS_LIMIT, ownerId);
  const result = await attempt();
  await slot.delete();
  return result;
}
