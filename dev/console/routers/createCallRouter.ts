import { Router } from 'express';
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
  return Router()
    .get('/api/calls', (_request, response) => response.json(recordedCalls))
    .post('/api/calls', async (request, response) => {
      const script = callScriptSchema.parse(request.body);
      const startedAt = new Date(dependencies.clock.now()).toISOString();
      const call = await simulateCall(dependencies.settings, script);
      recordedCalls.push({ from: script.from, to: script.to, startedAt, ...call });
      response.json(call);
    })
    .post('/api/calls/expire', async (request, response) => {
      const isExpired = await expireProxySession(dependencies, numbersSchema.parse(request.body));
      response.json({ isExpired });
    })
    .post('/api/calls/close-timed-out', async (_request, response) => {
      await closeTimedOutCalls(dependencies);
      response.json({});
    });
}
