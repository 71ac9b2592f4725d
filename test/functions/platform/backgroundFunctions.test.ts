import type { DocumentSnapshot } from 'firebase-admin/firestore';
import { invokeTrigger } from '../../../dev/functions/serveFunctions';
import type { Dependencies } from '../../../functions/src/dependencies';
import {
  defineCreationTrigger,
  defineScheduledFunction,
} from '../../../functions/src/platform/defineFunctions';
import { createLogger, type LogEntry } from '../../../functions/src/platform/logger';

const PHONE = '+919123456780';
const logEntries: LogEntry[] = [];

function getDependencies() {
  return { logger: createLogger((entry) => logEntries.push(entry)) } as Dependencies;
}

function loadFailingHandler() {
  return Promise.resolve({ default: () => Promise.reject(new Error(`Cannot reach ${PHONE}`)) });
}

describe.each([
  [
    'scheduled function',
    defineScheduledFunction(getDependencies, loadFailingHandler, { schedule: 'every 1 hours' }),
  ],
  [
    'creation trigger',
    defineCreationTrigger(getDependencies, loadFailingHandler, { document: 'owners/{ownerId}' }),
  ],
])('a failing %s', (_kind, backgroundFunction) => {
  function invokeFunction() {
    logEntries.length = 0;
    const snapshot = { exists: true } as DocumentSnapshot;
    return invokeTrigger(backgroundFunction, Date.now(), snapshot, { ownerId: 'owner' });
  }

  test('reports the failure to the runtime without its cause', async () => {
    await expect(invokeFunction()).rejects.toMatchObject({
      message: expect.not.stringContaining(PHONE),
    });
  });

  test('logs the cause with redaction', async () => {
    await expect(invokeFunction()).rejects.toThrow();
    expect(logEntries).toMatchObject([
      { severity: 'ERROR', error: expect.stringContaining('Cannot reach [redacted]') },
    ]);
  });
});
