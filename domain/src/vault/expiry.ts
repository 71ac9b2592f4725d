import { DAY_MS, HOUR_MS } from '../durations';

/** India has one time zone and no daylight saving time. */
const INDIA_UTC_OFFSET_MS = 5.5 * HOUR_MS;
const WARNING_DAY_COUNT = 30;

export type ExpiryStatus =
  { state: 'valid' } | { state: 'expiring'; remainingDayCount: number } | { state: 'expired' };

/** The calendar day in India at `timeMs`, as `YYYY-MM-DD`. */
export function getIndianDate(timeMs: number): string {
  return new Date(timeMs + INDIA_UTC_OFFSET_MS).toISOString().slice(0, 'YYYY-MM-DD'.length);
}

/** A document is valid through the whole of `expiresOn`, when `remainingDayCount` is 0. */
export function getExpiryStatus(expiresOn: string | null, nowMs: number): ExpiryStatus {
  if (expiresOn === null) return { state: 'valid' };
  const remainingDayCount = (Date.parse(expiresOn) - Date.parse(getIndianDate(nowMs))) / DAY_MS;
  if (remainingDayCount < 0) return { state: 'expired' };
  return remainingDayCount <= WARNING_DAY_COUNT
    ? { state: 'expiring', remainingDayCount }
    : { state: 'valid' };
}
