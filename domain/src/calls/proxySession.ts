import { MINUTE_MS } from '../durations';

export const SESSION_LIFETIME_MS = 10 * MINUTE_MS;
const REDIAL_WINDOW_MS = 5 * MINUTE_MS;
const MAX_SESSION_AGE_MS = 30 * MINUTE_MS;
/** How long an expired proxy number stays reserved for its tag, so a redial reaches no stranger. */
const NUMBER_QUARANTINE_MS = 30 * MINUTE_MS;
const MAX_DIAL_COUNT = 5;

/** Binds one proxy number and one caller to one tag. It is expired from `expiresAt` on. */
export interface ProxySession<Time = number> {
  id: string;
  ownerId: string;
  tagId: string;
  callerId: string;
  maskedCaller: string;
  proxyNumber: string;
  state: 'open' | 'used';
  dialCount: number;
  createdAt: Time;
  expiresAt: Time;
}

export type TagIdentity = Pick<ProxySession, 'ownerId' | 'tagId'>;

/** A proxy number, with the latest session that one caller had on it. */
export interface ProxyBinding {
  proxyNumber: string;
  session: ProxySession | undefined;
}

export function buildSession(
  identity: Omit<ProxySession, 'state' | 'dialCount' | 'createdAt' | 'expiresAt'>,
  now: number,
): ProxySession {
  return {
    ...identity,
    state: 'open',
    dialCount: 0,
    createdAt: now,
    expiresAt: now + SESSION_LIFETIME_MS,
  };
}

export function acceptsDial(session: ProxySession, now: number): boolean {
  return now < session.expiresAt && session.dialCount < MAX_DIAL_COUNT;
}

/** The session after an answered call that ended at `endedAt`. */
export function markSessionUsed(session: ProxySession, endedAt: number): ProxySession {
  const redialDeadline = Math.min(
    endedAt + REDIAL_WINDOW_MS,
    session.createdAt + MAX_SESSION_AGE_MS,
  );
  // A late event of an earlier call must not shorten the window of a later call.
  const expiresAt =
    session.state === 'used' ? Math.max(session.expiresAt, redialDeadline) : redialDeadline;
  return { ...session, state: 'used', expiresAt };
}

/**
 * Selects, among one caller's `bindings`, the number that the caller already has for `tag`, or else
 * the number that has been unused the longest. Returns undefined when the pool is exhausted.
 * The choice is deterministic, so concurrent requests for one tag compete for the same binding.
 */
export function selectBinding<Binding extends ProxyBinding>(
  bindings: Binding[],
  tag: TagIdentity,
  now: number,
): Binding | undefined {
  const existingBinding = bindings.find(
    ({ session }) => session?.ownerId === tag.ownerId && session.tagId === tag.tagId,
  );
  if (existingBinding) return existingBinding;

  return bindings
    .filter(({ session }) => !session || now >= session.expiresAt + NUMBER_QUARANTINE_MS)
    .sort((first, second) => (first.session?.expiresAt ?? 0) - (second.session?.expiresAt ?? 0))[0];
}
