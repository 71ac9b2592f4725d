import { randomUUID } from 'node:crypto';
import type {
  AnnouncementKey,
  CallInstruction,
  CallWebhookRequest,
  RouteRequest,
} from '@dastak/domain/calls/webhookProtocol';
import { parseIndianNumber } from '@dastak/domain/phoneNumber';
import { z } from 'zod';
import type { Settings } from '../../functions/src/settings';

const EVENT_FAULTS = ['duplicate', 'reorder', 'loseAnswered', 'loseEnded'] as const;

/** A phone number in any format, or an attempt index: 0 is the owner, 1 the first contact. */
const calleeSchema = z.union([z.string(), z.int().min(0)]);

export const callScriptSchema = z.object({
  from: z.string().max(64),
  to: z.string().max(64),
  answeredBy: calleeSchema.nullish(),
  declinedBy: calleeSchema.nullish(),
  durationSec: z.int().min(0).default(60),
  faults: z.array(z.enum(EVENT_FAULTS)).default([]),
});
export type CallScript = z.input<typeof callScriptSchema>;

export interface SimulatedCall {
  dialAttempts: { number: string; displayedNumber: string; timeoutSec: number }[];
  announcement?: AnnouncementKey;
}

/** `PUBLIC_BASE_URL` is the base URL of the functions. */
export type WebhookTarget = Pick<Settings, 'PUBLIC_BASE_URL' | 'CALL_WEBHOOK_SECRET'>;

/** Resolves to the instruction for a `route` request, and to `{}` for any other event. */
export async function postCallEvent(
  target: WebhookTarget,
  event: CallWebhookRequest,
): Promise<CallInstruction> {
  const response = await fetch(`${target.PUBLIC_BASE_URL}/callWebhook`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${target.CALL_WEBHOOK_SECRET}`,
      'content-type': 'application/json',
    },
    body: JSON.stringify(event),
  });
  if (!response.ok)
    throw new Error(`callWebhook returned status=${response.status} for event=${event.event}`);
  return (await response.json()) as CallInstruction;
}

function matchesCallee(callee: CallScript['answeredBy'], number: string, index: number): boolean {
  if (typeof callee !== 'string') return callee === index;
  const parsed = parseIndianNumber(callee);
  return parsed.ok && parsed.phone === number;
}

function buildStatusEvents(
  { durationSec, faults }: z.output<typeof callScriptSchema>,
  callId: string,
  answeredAttemptIndex: number | null,
): CallWebhookRequest[] {
  const events: CallWebhookRequest[] = [];
  const isAnswered = answeredAttemptIndex !== null;
  if (isAnswered && !faults.includes('loseAnswered'))
    events.push({ event: 'answered', callId, attemptIndex: answeredAttemptIndex });
  if (!faults.includes('loseEnded')) {
    events.push({
      event: 'ended',
      callId,
      answeredAttemptIndex,
      durationSec: isAnswered ? durationSec : 0,
    });
  }
  return faults.includes('reorder') ? events.reverse() : events;
}

/** Plays the gateway's side of one whole call against `callWebhook`, without waiting for timeouts. */
export async function simulateCall(
  target: WebhookTarget,
  input: CallScript,
): Promise<SimulatedCall> {
  const script = callScriptSchema.parse(input);
  const callId = `${randomUUID()}@simulator`;
  const call: SimulatedCall = { dialAttempts: [] };

  async function deliverEvent(event: CallWebhookRequest): Promise<CallInstruction> {
    if (script.faults.includes('duplicate')) await postCallEvent(target, event);
    return postCallEvent(target, event);
  }

  /** Returns the index of the attempt that was answered, or null after an announcement. */
  async function followInstructions(): Promise<number | null> {
    const { from, to } = script;
    let previousResult: RouteRequest['previousResult'];
    for (let attemptIndex = 0; ; attemptIndex++) {
      const request = { event: 'route', callId, from, to, attemptIndex, previousResult } as const;
      const instruction = await deliverEvent(request);
      if (instruction.action === 'announce') {
        call.announcement = instruction.announcement;
        return null;
      }
      const { number, displayedNumber, timeoutSec } = instruction;
      call.dialAttempts.push({ number, displayedNumber, timeoutSec });
      if (matchesCallee(script.answeredBy, number, attemptIndex)) return attemptIndex;
      const isDeclined = matchesCallee(script.declinedBy, number, attemptIndex);
      previousResult = isDeclined ? 'declined' : 'noAnswer';
    }
  }

  const answeredAttemptIndex = await followInstructions();
  for (const event of buildStatusEvents(script, callId, answeredAttemptIndex))
    await deliverEvent(event);
  return call;
}
