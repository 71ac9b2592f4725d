import { DomainError } from '@dastak/domain/errors';
import { FUNCTIONS_REGION } from '@dastak/domain/region';
import type { Response } from 'express';
import type { DocumentSnapshot } from 'firebase-admin/firestore';
import { onDocumentCreated, type DocumentOptions } from 'firebase-functions/firestore';
import {
  HttpsError,
  onCall,
  onRequest,
  type CallableOptions,
  type CallableRequest,
  type HttpsFunction,
  type HttpsOptions,
  type Request,
} from 'firebase-functions/https';
import { onSchedule, type ScheduleOptions } from 'firebase-functions/scheduler';
import type { Dependencies, GetDependencies } from '../dependencies';

export type CallableHandler = (
  dependencies: Dependencies,
  request: CallableRequest<unknown>,
) => Promise<unknown>;
export type HttpHandler = (
  dependencies: Dependencies,
  request: Request,
  response: Response,
) => Promise<void>;
type ScheduledHandler = (dependencies: Dependencies) => Promise<unknown>;
type TriggerHandler = (
  dependencies: Dependencies,
  ownerId: string,
  snapshot: DocumentSnapshot,
) => Promise<unknown>;

type DeployedFunction = Pick<HttpsFunction, '__endpoint'>;
/** Functions of any trigger type, by their deployed name. */
export type FunctionMap = Record<string, DeployedFunction>;

/** A dynamic `import()` of a handler's module, so that an instance loads only its own handler. */
export type HandlerLoader<Handler> = () => Promise<{ default: Handler }>;

/** A `DomainError` reaches the app in the error's `details`; any other error is logged and hidden. */
export function defineCallable(
  getDependencies: GetDependencies,
  loadHandler: HandlerLoader<CallableHandler>,
  options: CallableOptions = {},
): HttpsFunction {
  return onCall({ region: FUNCTIONS_REGION, ...options }, async (request) => {
    const dependencies = getDependencies();
    try {
      const { default: handler } = await loadHandler();
      return await handler(dependencies, request);
    } catch (error) {
      if (error instanceof DomainError) {
        throw new HttpsError('failed-precondition', error.message, {
          code: error.code,
          details: error.details,
        });
      }
      dependencies.logger.error('Unhandled error in callable', { error });
      throw new HttpsError('internal', 'Internal error', { code: 'unknown', details: {} });
    }
  });
}

/** An error that the handler does not answer is logged, with redaction, and answered with 500. */
export function defineHttpFunction(
  getDependencies: GetDependencies,
  loadHandler: HandlerLoader<HttpHandler>,
  options: HttpsOptions = {},
): HttpsFunction {
  return onRequest({ region: FUNCTIONS_REGION, ...options }, async (request, response) => {
    const dependencies = getDependencies();
    try {
      const { default: handler } = await loadHandler();
      await handler(dependencies, request, response);
    } catch (error) {
      dependencies.logger.error('Unhandled error in HTTP function', { error });
      if (response.headersSent) response.destroy();
      else response.sendStatus(500);
    }
  });
}

/** The runtime logs a thrown error without redaction, so it receives one that holds no data. */
async function runBackgroundHandler(
  { logger }: Dependencies,
  run: () => Promise<unknown>,
): Promise<void> {
  try {
    await run();
  } catch (error) {
    logger.error('Unhandled error in background function', { error });
    throw new Error('Background function failed; the previous log entry has the cause');
  }
}

export function defineScheduledFunction(
  getDependencies: GetDependencies,
  loadHandler: HandlerLoader<ScheduledHandler>,
  options: ScheduleOptions,
): DeployedFunction {
  return onSchedule({ region: FUNCTIONS_REGION, ...options }, () => {
    const dependencies = getDependencies();
    return runBackgroundHandler(dependencies, async () => {
      const { default: handler } = await loadHandler();
      await handler(dependencies);
    });
  });
}

/** Runs for each document created at `options.document`, which must contain `{ownerId}`. */
export function defineCreationTrigger(
  getDependencies: GetDependencies,
  loadHandler: HandlerLoader<TriggerHandler>,
  options: DocumentOptions,
): DeployedFunction {
  return onDocumentCreated({ region: FUNCTIONS_REGION, ...options }, ({ data, params }) => {
    const dependencies = getDependencies();
    return runBackgroundHandler(dependencies, async () => {
      const { default: handler } = await loadHandler();
      if (params.ownerId && data?.exists) await handler(dependencies, params.ownerId, data);
    });
  });
}
