import { DAY_MS, MINUTE_MS } from '@dastak/domain/durations';
import { requestVaultCodeContract } from '@dastak/domain/vault/contracts';
import { sendOneTimeCode } from '../auth/oneTimeCodes';
import { getOwnerPhone } from '../auth/owners';
import { createOwnerHandler } from '../platform/callableHandlers';
import { acquireSlot, consumeQuota, type RateLimit } from '../platform/rateLimit';
import { requireVaultDocument } from './vaultDocuments';
import { getCodeScope } from './vaultUnlocks';

/** Per owner. A failed send counts too, because every request grants five more guesses. */
const SEND_LIMIT: RateLimit = { name: 'vaultSend', maxCount: 3, windowMs: 15 * MINUTE_MS };
/** `SEND_LIMIT` alone allows 288 SMS and 1,440 guesses a day. */
export const DAILY_SEND_LIMIT: RateLimit = {
  name: 'vaultDailySend',
  maxCount: 50,
  windowMs: DAY_MS,
};

export default createOwnerHandler(
  requestVaultCodeContract,
  async (dependencies, { input, ownerId, owner }) => {
    const [phone] = await Promise.all([
      getOwnerPhone(dependencies, ownerId),
      requireVaultDocument(dependencies, ownerId, input.docId),
    ]);
    await acquireSlot(dependencies, SEND_LIMIT, ownerId);
    await consumeQuota(dependencies, DAILY_SEND_LIMIT, ownerId);
    await sendOneTimeCode(dependencies, getCodeScope(ownerId, input.docId), {
      phone,
      language: owner.language,
    });
    return {};
  },
);
