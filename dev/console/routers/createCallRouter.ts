import { Router } from 'express';
import { z } from 'zod';
import closeTimedOutCalls from '../../../functions/src/calls/closeTimedOutCalls';
import type { Dependencies } from '../../../functions/src/dependencies';
import { expireProxySession } from '../../fakes/expireProxySession';
import { callScriptSchema, simulateCall, type SimulatedCall } from '../../fakes/simulateCall';

export interface RecordedCall extends SimulatedCall {
  from: string;
  to: string;
  /** ISO 8601. */
  startedAt: string;
}

const numbersSchema = callScriptSchema.pick({ from: true, to: true });

/** The call simulator and its log. */
export function createCallRouter(dependencies: Dependencies): Router {
  const recordedCalls: RecordedCall[] = [];
  return (
    Router()
      .get('/api/calls', (_request, response) => response.json(recordedCalls))
      .post('/api/calls', async (request, response) => {
        const script = callScriptSchema.safeParse(request.body);
        if (!script.success) {
          response.status(400).json({ error: z.prettifyError(script.error) });
          return;
        }
        const startedAt = new Date(dependencies.clock.now()).toISOString();
        const call = await simulateCall(dependencies.settings, script.data);
        recordedCalls.push({ from: script.data.from, to: script.data.to, startedAt, ...call });
        response.json(call);
      })
      .post('/api/calls/expire', async (request, response) => {
        const isExpired = await expireProxySession(dependencies, numbersSchema.parse(request.body));
        response.json({ isExpired });
      })
      // The emulator never runs a scheduled function.
      .post('/api/calls/close-timed-out', async (_request, response) => {
        await closeTimedOutCalls(dependencies);
        response.json({});
      })
  );
}
