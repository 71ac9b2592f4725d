import type { TagCategory } from '../tags/tag';

export type CallOutcome = 'answered' | 'missed' | 'rolled_over' | 'blocked';

/** `owners/{ownerId}/callRecords/{id}`, created once, when the call has ended. */
export interface CallRecord<Time = number> {
  sessionId: string;
  tagId: string;
  tagLabel: string;
  tagCategory: TagCategory;
  callerId: string;
  maskedCaller: string;
  startedAt: Time;
  /** 0 when nobody answered, or when the gateway never reported the end of the call. */
  durationSec: number;
  outcome: CallOutcome;
  rolledToContactId: string | null;
  rolledToContactName: string | null;
}

/** `owners/{ownerId}/callers/{id}`, created with the first call record. Its id is `numberHash`. */
export interface Caller<Time = number> {
  numberHash: string;
  maskedDisplay: string;
  blocked: boolean;
  createdAt: Time;
}

/** `72` becomes `1:12`. */
export function formatCallDuration(durationSec: number): string {
  return `${Math.floor(durationSec / 60)}:${String(durationSec % 60).padStart(2, '0')}`;
}
