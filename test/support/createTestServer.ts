import { randomUUID } from 'node:crypto';
import type { Contract } from '@dastak/domain/contract';
import { DomainError } from '@dastak/domain/errors';
import type { DocumentReference } from 'firebase-admin/firestore';
import type { z } from 'zod';
import type { SeededOwner } from '../../dev/demo/seedOwner';
import { InMemoryFakeServices } from '../../dev/fakes/fakeServices';
import { createDevelopmentDependencies } from '../../dev/functions/createDevelopmentDependencies';
import {
  invokeTrigger,
  serveFunctions,
  type FunctionServer,
} from '../../dev/functions/serveFunctions';
import { DEVELOPMENT_SETTINGS } from '../../dev/settings';
import { createFunctions } from '../../functions/src/createFunctions';
import { createLogger, type LogEntry } from '../../functions/src/platform/logger';
import { generateClientAddress } from './clientAddress';
import { findLatestCode } from './oneTimeCodes';

/** The Auth emulator's ID tokens are unsigned. */
function encodeIdToken(projectId: string, ownerId: string) {
  const iat = Math.floor(Date.now() / 1000);
  const claims = {
    aud: projectId,
    iss: `https://securetoken.google.com/${projectId}`,
    sub: ownerId,
    iat,
    auth_time: iat,
    exp: iat + 3600,
  };
  return `${[{ alg: 'none' }, claims].map((part) => Buffer.from(JSON.stringify(part)).toString('base64url')).join('.')}.`;
}

/**
 * Serves the real functions from the test's process, on a Firestore and Auth project of its own,
 * with a private clock, inbox and log. Call it once, at the top of a test file. Triggers do not
 * fire by themselves; `runTrigger` delivers one.
 */
export function createTestServer() {
  const projectId = `demo-${randomUUID().slice(0, 8)}`;
  const services = new InMemoryFakeServices();
  const logEntries: LogEntry[] = [];
  let clockOffsetMs = 0;
  const dependencies = createDevelopmentDependencies({
    projectId,
    services,
    settings: { ...DEVELOPMENT_SETTINGS },
    clock: { now: () => Date.now() + clockOffsetMs },
    logger: createLogger((entry) => logEntries.push(entry)),
  });
  const functions = createFunctions(() => dependencies);
  const idTokens = new Map<string, Promise<string>>();
  let server: FunctionServer;

  beforeAll(async () => {
    server = await serveFunctions(functions);
    dependencies.settings.PUBLIC_BASE_URL = server.baseUrl;
  });
  afterEach(() => services.faults.clear());
  afterAll(async () => {
    server.stop();
    await dependencies.firestore.terminate();
  });

  function getUrl(path: string) {
    return `${dependencies.settings.PUBLIC_BASE_URL}/${path}`;
  }

  function getIdToken({ ownerId }: SeededOwner) {
    const idToken =
      idTokens.get(ownerId) ??
      dependencies.auth.createUser({ uid: ownerId }).then(() => encodeIdToken(projectId, ownerId));
    idTokens.set(ownerId, idToken);
    return idToken;
  }

  /** Calls a callable over HTTP. Rejects with the `DomainError` that the app would receive. */
  async function call<Output extends z.ZodType>(
    contract: Contract<z.ZodType, Output>,
    data: unknown,
    {
      owner,
      clientAddress = generateClientAddress(),
    }: { owner?: SeededOwner; clientAddress?: string } = {},
  ): Promise<z.output<Output>> {
    const response = await fetch(getUrl(contract.name), {
      method: 'POST',
      headers: {
        'content-type': 'application/json',
        'x-forwarded-for': clientAddress,
        ...(owner && { authorization: `Bearer ${await getIdToken(owner)}` }),
      },
      body: JSON.stringify({ data }),
    });
    const { result, error } = await response.json();
    if (error?.status === 'UNAUTHENTICATED') throw new DomainError('unauthenticated');
    if (error) throw new DomainError(error.details?.code ?? 'unknown', error.details?.details);
    return contract.output.parse(result);
  }

  async function runTrigger(
    name: string,
    reference?: DocumentReference,
    params?: Record<string, string>,
  ) {
    await invokeTrigger(functions[name], dependencies.clock.now(), await reference?.get(), params);
  }

  function advanceClock(durationMs: number) {
    clockOffsetMs += durationMs;
  }

  /** Advances to the start of a fixed window, so that the test's requests cannot span two. */
  function advanceToNextWindow(windowMs: number) {
    advanceClock(windowMs - (dependencies.clock.now() % windowMs));
  }

  function getMessagesTo(recipient: string) {
    return services.messages.filter(({ to }) => to === recipient);
  }

  /** The one-time code in the latest SMS to `phone`. */
  function getLatestCode(phone: string) {
    return findLatestCode(getMessagesTo(phone));
  }

  return {
    projectId,
    dependencies,
    services,
    logEntries,
    functions,
    getUrl,
    getIdToken,
    call,
    runTrigger,
    advanceClock,
    advanceToNextWindow,
    getMessagesTo,
    getLatestCode,
  };
}

export type TestServer = ReturnType<typeof createTestServer>;
