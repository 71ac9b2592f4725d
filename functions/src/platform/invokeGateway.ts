import { DomainError } from '@dastak/domain/errors';
import pTimeout from 'p-timeout';
import type { Dependencies } from '../dependencies';

const GATEWAY_TIMEOUT_MS = 4000;

/** Runs a gateway operation. A rejection or a timeout is logged and becomes `gatewayUnavailable`. */
export async function invokeGateway<Result>(
  { logger }: Pick<Dependencies, 'logger'>,
  operationName: string,
  operation: () => Promise<Result>,
): Promise<Result> {
  try {
    return await pTimeout(operation(), { milliseconds: GATEWAY_TIMEOUT_MS });
  } catch (error) {
    logger.error('Gateway operation failed', { operationName, error });
    throw new DomainError('gatewayUnavailable');
  }
}
