import { requestCodeContract } from '@dastak/domain/auth/contracts';
import { DAY_MS, MINUTE_MS } from '@dastak/domain/durations';
import { createPublicHandler } from '../platform/callableHandlers';
import { acquireSlot, consumeQuota, type RateLimit } from '../platform/rateLimit';
import { sendOneTimeCode } from './oneTimeCodes';
import { getPhoneIndexReference } from './owners';

const PHONE_AND_ADDRESS_LIMIT: RateLimit = {
  name: 'signInSend',
  maxCount: 3,
  windowMs: 15 * MINUTE_MS,
};
/** Below `DAILY_PHONE_LIMIT`, so that one address cannot use up another person's sign-in codes. */
const DAILY_PHONE_AND_ADDRESS_LIMIT: RateLimit = {
  name: 'signInDailySend',
  maxCount: 10,
  windowMs: DAY_MS,
};
const DAILY_PHONE_LIMIT: RateLimit = { name: 'signInDailyPhone', maxCount: 20, windowMs: DAY_MS };
const DAILY_ADDRESS_LIMIT: RateLimit = {
  name: 'signInDailyAddress',
  maxCount: 200,
  windowMs: DAY_MS,
};
/** Caps the SMS cost of abuse. Existing owners are not counted, so it never locks them out. */
const DAILY_UNKNOWN_NUMBER_LIMIT: RateLimit = {
  name: 'signInDailyUnknown',
  maxCount: 10_000,
  windowMs: DAY_MS,
};

export default createPublicHandler(
  requestCodeContract,
  async (dependencies, { input, clientAddress }) => {
    await acquireSlot(dependencies, PHONE_AND_ADDRESS_LIMIT, input.phone, clientAddress);
    await Promise.all([
      consumeQuota(dependencies, DAILY_PHONE_AND_ADDRESS_LIMIT, input.phone, clientAddress),
      consumeQuota(dependencies, DAILY_ADDRESS_LIMIT, clientAddress),
    ]);
    const [indexEntry] = await Promise.all([
      getPhoneIndexReference(dependencies, input.phone).get(),
      consumeQuota(dependencies, DAILY_PHONE_LIMIT, input.phone),
    ]);
    if (!indexEntry.exists) await consumeQuota(dependencies, DAILY_UNKNOWN_NUMBER_LIMIT);

    await sendOneTimeCode(dependencies, { purpose: 'signInCode', subject: input.phone }, input);
    return {};
  },
);
