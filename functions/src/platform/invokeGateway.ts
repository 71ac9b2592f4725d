import { DomainError } from '@dastak/domain/errors';
import pTimeout from 'p-timeout';
import type { Dependencies } from '../dependencies';

const OPERATION_TIMEOUTS_MS = {
  allocateProxy: 4000,
  createPaymentLink: 4000,
  sendPush: 4000,
  sendWhatsApp: 4000,
  // An SMTP session with TLS and authentication takes about ten round trips.
  sendSms: 10_000,
};

export type GatewayOperationName = keyof typeof OPERATION_TIMEOUTS_MS;

/** Runs a gateway operation. A rejection or a timeout is logged and becomes `gatewayUnavailable`. */
export async function invokeGateway<Result>(
  { logger }: Pick<Dependencies, 'logger'>,
  operationName: GatewayOperationName,
  operation: () => Promise<Result>,
): Promise<Result> {
  try {
    return await pTimeout(operation(), { milliseconds: OPERATION_TIMEOUTS_MS[operationName] });
  } catch (error) {
    logger.error('Gateway operation failed', { operationName, error });
    throw new DomainError('gatewayUnavailable');
  }
}
