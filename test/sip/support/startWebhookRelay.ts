import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';
import type { CallWebhookRequest } from '@dastak/domain/calls/webhookProtocol';
import { FUNCTIONS_URL, LOOPBACK_HOST } from '../../../dev/addresses';

/** `forward` calls the real function. A rejection closes the connection without a response. */
export type WebhookInterceptor = (
  request: CallWebhookRequest,
  forward: () => Promise<Response>,
) => Promise<Response>;

export interface WebhookRelay {
  url: string;
  interceptor?: WebhookInterceptor;
  /** Whether the webhook has accepted the `ended` event of the call that was routed last. */
  hasCallEnded: boolean;
  stop(): void;
}

/** Stands between the gateway and `callWebhook`, so that a test can inject a fault. */
export async function startWebhookRelay(): Promise<WebhookRelay> {
  const server = createServer().listen(0, LOOPBACK_HOST);
  await once(server, 'listening');
  const relay: WebhookRelay = {
    url: `http://${LOOPBACK_HOST}:${(server.address() as AddressInfo).port}/callWebhook`,
    hasCallEnded: false,
    stop: () => server.close().closeAllConnections(),
  };

  let latestCallId: string | undefined;

  async function relayRequest(incoming: IncomingMessage, outgoing: ServerResponse): Promise<void> {
    const request = (await json(incoming)) as CallWebhookRequest;
    if (request.event === 'route') latestCallId = request.callId;
    const { authorization = '', 'content-type': contentType = '' } = incoming.headers;
    function forward(): Promise<Response> {
      return fetch(`${FUNCTIONS_URL}/callWebhook`, {
        method: incoming.method,
        headers: { authorization, 'content-type': contentType },
        body: JSON.stringify(request),
      });
    }

    const response = await (relay.interceptor?.(request, forward) ?? forward());
    outgoing.writeHead(response.status).end(await response.text());
    // The gateway resends an event that timed out, so an earlier call's can arrive during this one.
    if (response.ok && request.event === 'ended' && request.callId === latestCallId)
      relay.hasCallEnded = true;
  }

  server.on('request', (incoming, outgoing) => {
    relayRequest(incoming, outgoing).catch(() => outgoing.destroy());
  });
  return relay;
}

/** Shortens a timeout of every `dial` instruction, so that a test need not wait for the real one. */
export function overrideDialInstruction(
  overrides: { timeoutSec: number } | { maxDurationSec: number },
): WebhookInterceptor {
  return async (_request, forward) =>
    Response.json({ ...(await (await forward()).json()), ...overrides });
}
