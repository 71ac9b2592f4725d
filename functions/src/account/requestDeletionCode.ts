import { requestDeletionCodeContract } from '@dastak/domain/account/contracts';
import { DAY_MS, MINUTE_MS } from '@dastak/domain/durations';
import { sendOneTimeCode } from '../auth/oneTimeCodes';
import { getOwnerPhone } from '../auth/owners';
import { createOwnerHandler } from '../platform/callableHandlers';
import { acquireSlot, consumeQuota, type RateLimit } from '../platform/rateLimit';

const SEND_LIMIT: RateLimit = { name: 'deletionSend', maxCount: 3, windowMs: 15 * MINUTE_MS };
const DAILY_SEND_LIMIT: RateLimit = { name: 'deletionDailySend', maxCount: 10, windowMs: DAY_MS };

export default createOwnerHandler(
  requestDeletionCodeContract,
  async (dependencies, { ownerId, owner }) => {
    await acquireSlot(dependencies, SEND_LIMIT, ownerId);
    await consumeQuota(dependencies, DAILY_SEND_LIMIT, ownerId);
    await sendOneTimeCode(
      dependencies,
      { purpose: 'deletionCode', subject: ownerId },
      { phone: await getOwnerPhone(dependencies, ownerId), language: owner.language },
    );
    return {};
  },
);
