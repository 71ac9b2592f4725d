import { DomainError } from '@dastak/domain/errors';
import { FUNCTIONS_REGION } from '@dastak/domain/region';
import type { Response } from 'express';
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

/** Functions of any trigger type, by their deployed name. */
export type FunctionMap = Record<string, Pick<HttpsFunction, '__endpoint'>>;
