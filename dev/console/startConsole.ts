import { once } from 'node:events';
import express, { type ErrorRequestHandler } from 'express';
import { z } from 'zod';
import type { Dependencies } from '../../functions/src/dependencies';
import { CONSOLE_PORT, LOOPBACK_HOST } from '../addresses';
import { InMemoryFakeServices } from '../fakes/fakeServices';
import { createDevelopmentDependencies } from '../functions/createDevelopmentDependencies';
import { createCallRouter } from './routers/createCallRouter';
import { createFakeServiceRouter } from './routers/createFakeServiceRouter';
import { createOrderRouter } from './routers/createOrderRouter';
import { createPageRouter } from './routers/createPageRouter';
import { createTagRouter } from './routers/createTagRouter';

interface RunningConsole {
  dependencies: Dependencies;
  stopConsole: () => Promise<void>;
}

const handleValidationError: ErrorRequestHandler = (error, _request, response, next) => {
  if (error instanceof z.ZodError) response.status(400).json({ error: z.prettifyError(error) });
  else next(error);
};

export async function startConsole(): Promise<RunningConsole> {
  const services = new InMemoryFakeServices();
  const dependencies = createDevelopmentDependencies({ services });
  const server = express()
    .use(express.json())
    .use(
      createFakeServiceRouter(services),
      createCallRouter(dependencies),
      createOrderRouter(dependencies),
      createTagRouter(dependencies),
      createPageRouter(),
    )
    .use(handleValidationError)
    .listen(CONSOLE_PORT, LOOPBACK_HOST);
  server.keepAliveTimeout = 0;
  await once(server, 'listening');

  return {
    dependencies,
    async stopConsole() {
      server.close().closeAllConnections();
      await dependencies.firestore.terminate();
    },
  };
}
