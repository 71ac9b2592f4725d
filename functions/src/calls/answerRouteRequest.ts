import { selectRingTarget } from '@dastak/domain/calls/routing';
import type { RouteRequest } from '@dastak/domain/calls/webhookProtocol';
import { parseIndianNumber } from '@dastak/domain/phoneNumber';
import type { Dependencies } from '../dependencies';
import type { CallStep } from '../gateways/CallGateway';
import { getCallReference } from './activeCalls';
import { closeCall } from './closeCall';
import { findOwnerPhone } from './destinations';
import { computeRoutingKey } from './proxySessions';
import { startCall } from './startCall';

/** The next step of a call. Repeating a request repeats its answer while the call is open. */
export async function answerRouteRequest(
  dependencies: Dependencies,
  request: RouteRequest,
): Promise<CallStep> {
  const from = parseIndianNumber(request.from);
  const to = parseIndianNumber(request.to);
  if (!from.ok || !to.ok) return { announcement: 'wrongNumber' };

  const callReference = getCallReference(dependencies, request.callId);
  const routingKey = computeRoutingKey(dependencies, to.phone, from.phone);
  const state =
    request.attemptIndex === 0
      ? await startCall(dependencies, { callReference, routingKey, callerPhone: from.phone })
      : { call: (await callReference.get()).data(), ownerPhone: undefined };
  if ('announcement' in state) return state;

  const { call } = state;
  // The call is unknown, or its call id belongs to another caller.
  if (call?.routingKey !== routingKey) return { announcement: 'serviceUnavailable' };
  if (call.isBlocked) {
    await closeCall(dependencies, callReference);
    return { announcement: 'busy' };
  }
  if (!call.draftRecord) return { announcement: 'nobodyAnswered' };

  const ownerPhone = state.ownerPhone ?? (await findOwnerPhone(dependencies, call.ownerId));
  if (ownerPhone === undefined) return { announcement: 'tagUnavailable' };
  const target = selectRingTarget({ ownerPhone, contacts: call.contacts }, request);
  if (target) return { target, proxyNumber: call.proxyNumber };

  // Closing here alerts the owner at once, even if the `ended` event is lost.
  await closeCall(dependencies, callReference);
  return { announcement: 'nobodyAnswered' };
}
