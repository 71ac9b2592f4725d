import {
  callWebhookRequestSchema,
  type CallWebhookRequest,
  type RouteRequest,
} from '@dastak/domain/calls/webhookProtocol';
import type { Response } from 'express';
import { Timestamp } from 'firebase-admin/firestore';
import type { Request } from 'firebase-functions/https';
import type { Dependencies } from '../dependencies';
import { tryWrite } from '../platform/firestore';
import { areSecretsEqual } from '../platform/hashing';
import { getCallReference } from './activeCalls';
import { answerRouteRequest } from './answerRouteRequest';
import { closeCall } from './closeCall';

/** A caller is waiting, so a failure becomes an announcement instead of an error status. */
async function handleRouteRequest(
  dependencies: Dependencies,
  request: RouteRequest,
): Promise<object> {
  try {
    return dependencies.telephony.routeCall(await answerRouteRequest(dependencies, request));
  } catch (error) {
    dependencies.logger.error('Call was not routed', { error });
    return dependencies.telephony.routeCall({ announcement: 'serviceUnavailable' });
  }
}

/** A failure is answered with 500, so that the gateway sends the event again. */
async function handleStatusEvent(
  dependencies: Dependencies,
  event: Exclude<CallWebhookRequest, RouteRequest>,
): Promise<void> {
  const callReference = getCallReference(dependencies, event.callId);
  if (event.event === 'ended') {
    await closeCall(dependencies, callReference, event);
  } else {
    // `update` does not create the document of an unknown call.
    const at = Timestamp.fromMillis(dependencies.clock.now());
    await tryWrite(callReference.update({ answer: { attemptIndex: event.attemptIndex, at } }));
  }
}

export default async function handleCallWebhook(
  dependencies: Dependencies,
  request: Request,
  response: Response,
): Promise<void> {
  const expectedAuthorization = `Bearer ${dependencies.settings.CALL_WEBHOOK_SECRET}`;
  if (!areSecretsEqual(request.get('authorization') ?? '', expectedAuthorization)) {
    response.set('WWW-Authenticate', 'Bearer').sendStatus(401);
    return;
  }
  if (request.method !== 'POST') {
    response.set('Allow', 'POST').sendStatus(405);
    return;
  }
  const parsed = callWebhookRequestSchema.safeParse(request.body);
  if (!parsed.success) {
    response
      .status(400)
      .json({ invalidFields: parsed.error.issues.map(({ path }) => path.join('.')) });
    return;
  }

  if (parsed.data.event === 'route') {
    response.json(await handleRouteRequest(dependencies, parsed.data));
  } else {
    await handleStatusEvent(dependencies, parsed.data);
    response.json({});
  }
}
