import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import express, { type RequestHandler } from 'express';
import type { DocumentSnapshot } from 'firebase-admin/firestore';
import type { FunctionMap } from '../../functions/src/platform/defineFunctions';
import { LOOPBACK_HOST } from '../addresses';

export interface FunctionServer {
  baseUrl: string;
  stop: () => void;
}

/** Serves `functions` from this process, parsing bodies as the Cloud Functions runtime does. */
export async function serveFunctions(functions: FunctionMap): Promise<FunctionServer> {
  const options = {
    limit: '32mb',
    verify: (request: object, _response: object, rawBody: Buffer) =>
      void Object.assign(request, { rawBody }),
  };
  const app = express().use(
    express.json(options),
    express.text(options),
    express.urlencoded({ ...options, extended: true }),
    express.raw({ ...options, type: '*/*' }),
  );
  for (const [name, handler] of Object.entries(functions))
    app.use(`/${name}`, handler as unknown as RequestHandler);

  const server = app.listen(0, LOOPBACK_HOST);
  server.keepAliveTimeout = 0;
  await once(server, 'listening');
  return {
    baseUrl: `http://${LOOPBACK_HOST}:${(server.address() as AddressInfo).port}`,
    stop: () => server.close().closeAllConnections(),
  };
}

/** Runs a scheduled function, or a document-created trigger for the document `data`. */
export async function invokeTrigger(
  trigger: unknown,
  timeMs: number,
  data?: DocumentSnapshot<unknown>,
  params: Record<string, string> = {},
): Promise<void> {
  const event = {
    id: randomUUID(),
    time: new Date(timeMs).toISOString(),
    data,
    params,
  };
  await (trigger as { run: (event: object) => Promise<void> }).run(event);
}
