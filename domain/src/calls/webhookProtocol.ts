import { z } from 'zod';

export const ANNOUNCEMENT_KEYS = [
  'expired',
  'wrongNumber',
  'tagUnavailable',
  'noReturnCalls',
  'busy',
  'nobodyAnswered',
  'serviceUnavailable',
] as const;
export type AnnouncementKey = (typeof ANNOUNCEMENT_KEYS)[number];

const callIdSchema = z.string().min(1).max(256);
const attemptIndexSchema = z.int().min(0).max(10);

/** The gateway asks what to do: `attemptIndex` is 0 for a new call and grows after each failed dial. */
const routeRequestSchema = z.object({
  event: z.literal('route'),
  callId: callIdSchema,
  /** The caller id as the carrier sent it; empty or `anonymous` when withheld. */
  from: z.string().max(64),
  to: z.string().max(64),
  attemptIndex: attemptIndexSchema,
  /** Why the dial at `attemptIndex - 1` failed. */
  previousResult: z.enum(['noAnswer', 'busy', 'unreachable', 'declined']).optional(),
});

const answeredEventSchema = z.object({
  event: z.literal('answered'),
  callId: callIdSchema,
  attemptIndex: attemptIndexSchema,
});

/** Repeats which dial was answered, so the outcome survives a lost `answered` event. */
const endedEventSchema = z.object({
  event: z.literal('ended'),
  callId: callIdSchema,
  answeredAttemptIndex: attemptIndexSchema.nullish(),
  durationSec: z.int().min(0),
});

/** The JSON body of a POST to `callWebhook`, sent with `Authorization: Bearer <secret>`. */
export const callWebhookRequestSchema = z.discriminatedUnion('event', [
  routeRequestSchema,
  answeredEventSchema,
  endedEventSchema,
]);
export type CallWebhookRequest = z.infer<typeof callWebhookRequestSchema>;
export type RouteRequest = z.infer<typeof routeRequestSchema>;

/** The response to a `route` request. The response to any other event is `{}`. */
export type CallInstruction =
  | {
      action: 'dial';
      number: string;
      displayedNumber: string;
      timeoutSec: number;
      maxDurationSec: number;
    }
  | { action: 'announce'; announcement: AnnouncementKey };
