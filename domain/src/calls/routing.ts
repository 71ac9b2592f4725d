import type { Tag } from '../tags/tag';
import type { CallRecord } from './callRecord';
import { sortContacts } from './emergencyContact';
import { acceptsDial, type ProxySession } from './proxySession';
import type { AnnouncementKey, RouteRequest } from './webhookProtocol';

export const OWNER_RING_SEC = 25;
export const CONTACT_RING_SEC = 20;
export const MAX_CALL_DURATION_SEC = 15 * 60;

export interface RolloverContact {
  id: string;
  name: string;
  phone: string;
  priority: number;
}

/** The session's tag and its owner's data, as they are when the call arrives. */
export interface Destination {
  tag: Pick<Tag, 'label' | 'category' | 'status' | 'allowCall'>;
  ownerPhone: string;
  contacts: RolloverContact[];
  isCallerBlocked: boolean;
}

export interface IncomingCall {
  /** The session of the dialled number and the caller id. Undefined for any other caller. */
  session: ProxySession | undefined;
  /** Undefined when the tag or the account is deleted. */
  destination: Destination | undefined;
  /** Whether a caller without a session is someone whom proxy numbers ring. */
  isReturnCall: boolean;
}

export type RoutingDecision =
  | { action: 'reject'; announcement: AnnouncementKey }
  | { action: 'block' | 'ring'; session: ProxySession; destination: Destination };

export interface RingTarget {
  phone: string;
  timeoutSec: number;
}

/** Decides what happens to a new call. In a `ring` decision the contacts are in ringing order. */
export function decideRouting(
  { session, destination, isReturnCall }: IncomingCall,
  now: number,
): RoutingDecision {
  if (!session)
    return { action: 'reject', announcement: isReturnCall ? 'noReturnCalls' : 'wrongNumber' };
  if (!acceptsDial(session, now)) return { action: 'reject', announcement: 'expired' };
  if (destination?.tag.status !== 'active' || !destination.tag.allowCall)
    return { action: 'reject', announcement: 'tagUnavailable' };
  if (destination.isCallerBlocked) return { action: 'block', session, destination };
  const contacts = sortContacts(destination.contacts);
  return { action: 'ring', session, destination: { ...destination, contacts } };
}

/** Attempt 0 rings the owner and attempt n the nth contact. Undefined means the call is missed. */
export function selectRingTarget(
  { ownerPhone, contacts }: Pick<Destination, 'ownerPhone' | 'contacts'>,
  { attemptIndex, previousResult }: Pick<RouteRequest, 'attemptIndex' | 'previousResult'>,
): RingTarget | undefined {
  if (attemptIndex === 0) return { phone: ownerPhone, timeoutSec: OWNER_RING_SEC };
  if (attemptIndex === 1 && previousResult === 'declined') return undefined;
  const contact = contacts[attemptIndex - 1];
  return contact && { phone: contact.phone, timeoutSec: CONTACT_RING_SEC };
}

/** `answeredAttemptIndex` is null when nobody answered. */
export function determineOutcome(
  { isBlocked, contacts }: { isBlocked: boolean; contacts: RolloverContact[] },
  answeredAttemptIndex: number | null,
): Pick<CallRecord, 'outcome' | 'rolledToContactId' | 'rolledToContactName'> {
  const noRollover = { rolledToContactId: null, rolledToContactName: null };
  if (isBlocked) return { outcome: 'blocked', ...noRollover };
  if (answeredAttemptIndex === 0) return { outcome: 'answered', ...noRollover };
  const contact = answeredAttemptIndex === null ? undefined : contacts[answeredAttemptIndex - 1];
  if (!contact) return { outcome: 'missed', ...noRollover };
  return {
    outcome: 'rolled_over',
    rolledToContactId: contact.id,
    rolledToContactName: contact.name,
  };
}
