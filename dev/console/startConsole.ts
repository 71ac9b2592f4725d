import { once } from 'node:events';
import express from 'express';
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

export async function startConsole(): Promise<RunningConsole> {
  const services = new InMemoryFakeServices();
  const dependencies = createDevelopmentDependencies({ services });
  const server = express()
    .use(express.json())
    .use(
      createFakeServiceRouter(services),
      createCallRouter(dependencies),
      createOrderRouter(dependencies),
    )
    .use(createTagRouter(dependencies), createPageRouter())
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
