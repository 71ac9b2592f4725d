import { createHmac } from 'node:crypto';
import type { Response } from 'express';
import type { Request } from 'firebase-functions/https';
import { z } from 'zod';
import type { Dependencies } from '../dependencies';
import { areSecretsEqual } from '../platform/hashing';
import { attemptDelivery } from './attemptDelivery';
import { buildDelivery, createDelivery, getDeliveryCollection, type Delivery } from './deliveries';
import { logWhatsAppError } from './logWhatsAppError';

const verificationSchema = z.object({
  'hub.mode': z.literal('subscribe'),
  'hub.verify_token': z.string(),
  'hub.challenge': z.string(),
});

const statusSchema = z.object({
  status: z.string(),
  biz_opaque_callback_data: z.string().optional(),
  errors: z.array(z.object({ code: z.number() })).default([]),
});
const changeSchema = z.object({ value: z.object({ statuses: z.array(statusSchema).default([]) }) });
const notificationSchema = z.object({
  entry: z.array(z.object({ changes: z.array(changeSchema).default([]) })),
});
const deliveryIdSchema = z.hash('sha256');

/** Meta sends this request once, when the operator registers the webhook. */
function answerVerification(
  { settings }: Dependencies,
  request: Request,
  response: Response,
): void {
  const query = verificationSchema.safeParse(request.query).data;
  if (query && areSecretsEqual(query['hub.verify_token'], settings.WHATSAPP_VERIFY_TOKEN))
    response.type('text/plain').send(query['hub.challenge']);
  else response.sendStatus(403);
}

function hasValidSignature({ settings }: Dependencies, request: Request): boolean {
  const digest = createHmac('sha256', settings.WHATSAPP_APP_SECRET)
    // The runtime sets no `rawBody` for a request without a body.
    .update(request.rawBody ?? '')
    .digest('hex');
  return areSecretsEqual(request.get('x-hub-signature-256') ?? '', `sha256=${digest}`);
}

/**
 * The SMS is a delivery of its own. Its creation makes a repeated status harmless, and it does not
 * conflict with an attempt that has yet to record WhatsApp's acceptance.
 */
async function fallBackToSms(dependencies: Dependencies, deliveryId: string): Promise<void> {
  const failed = (await getDeliveryCollection(dependencies).doc(deliveryId).get()).data();
  // After a WhatsApp request timed out, another channel may have delivered the alert.
  if (!failed || failed.acceptedChannel === 'sms' || failed.acceptedChannel === 'push') return;

  const fallbackId = `${deliveryId}-sms`;
  const fallback: Delivery = {
    ...buildDelivery(dependencies, failed),
    isMerged: failed.isMerged,
    channels: ['sms'],
  };
  if (await createDelivery(dependencies, fallbackId, fallback))
    await attemptDelivery(dependencies, fallbackId, fallback);
}

async function handleFailure(
  dependencies: Dependencies,
  status: z.output<typeof statusSchema>,
): Promise<void> {
  status.errors.forEach(({ code }) => logWhatsAppError(dependencies, code));
  const deliveryId = deliveryIdSchema.safeParse(status.biz_opaque_callback_data).data;
  if (deliveryId !== undefined) await fallBackToSms(dependencies, deliveryId);
}

export default async function handleWhatsAppStatus(
  dependencies: Dependencies,
  request: Request,
  response: Response,
): Promise<void> {
  if (request.method === 'GET') return answerVerification(dependencies, request, response);
  if (!hasValidSignature(dependencies, request)) return void response.sendStatus(401);

  // A notification of any other shape is acknowledged too; Meta would otherwise keep repeating it.
  const entries = notificationSchema.safeParse(request.body).data?.entry ?? [];
  const failures = entries
    .flatMap(({ changes }) => changes)
    .flatMap(({ value }) => value.statuses)
    .filter(({ status }) => status === 'failed');
  await Promise.all(failures.map((status) => handleFailure(dependencies, status)));
  response.sendStatus(200);
}
