import { SECOND_MS } from '@dastak/domain/durations';
import { Router } from 'express';
import { z } from 'zod';
import { readClockOffsetMs, writeClockOffsetMs } from '../../fakes/adjustableClock';
import { FAULTS, GATEWAY_NAMES, type InMemoryFakeServices } from '../../fakes/fakeServices';

const gatewayNameSchema = z.enum(GATEWAY_NAMES);
const messageSchema = z.object({
  channel: z.enum(['sms', 'whatsapp', 'push']),
  to: z.string(),
  text: z.string(),
});

function getClockState(): { offsetSec: number } {
  return { offsetSec: readClockOffsetMs() / SECOND_MS };
}

/** The inbox, the gateway faults and the clock. */
export function createFakeServiceRouter(services: InMemoryFakeServices): Router {
  return Router()
    .get('/api/messages', (_request, response) => response.json(services.messages))
    .post('/api/messages', async (request, response) => {
      await services.recordMessage(messageSchema.parse(request.body));
      response.json({});
    })
    .get('/api/faults/:gatewayName', async (request, response) => {
      response.json(await services.getFault(gatewayNameSchema.parse(request.params.gatewayName)));
    })
    .put('/api/faults/:gatewayName', (request, response) => {
      const { fault } = z.object({ fault: z.enum(FAULTS) }).parse(request.body);
      services.faults.set(gatewayNameSchema.parse(request.params.gatewayName), fault);
      response.json({});
    })
    .get('/api/clock', (_request, response) => response.json(getClockState()))
    .post('/api/clock', (request, response) => {
      const { advanceSec } = z.object({ advanceSec: z.number().min(0) }).parse(request.body);
      writeClockOffsetMs(readClockOffsetMs() + advanceSec * SECOND_MS);
      response.json(getClockState());
    })
    .post('/api/reset', (_request, response) => {
      services.faults.clear();
      writeClockOffsetMs(0);
      response.json({});
    });
}
