import { DomainError, type ErrorCode } from '@dastak/domain/errors';
import type { Response } from 'express';
import { FirebaseAuthError } from 'firebase-admin/auth';
import type { Request } from 'firebase-functions/https';
import { getOwnerReference } from '../auth/owners';
import type { Dependencies } from '../dependencies';
import type { HttpHandler } from '../platform/defineFunctions';

const HTTP_STATUSES: Partial<Record<ErrorCode, number>> = {
  unauthenticated: 401,
  vaultLocked: 403,
  notFound: 404,
  vaultLimitReached: 409,
  vaultFileTooLarge: 413,
  vaultFileTypeUnsupported: 415,
  rateLimited: 429,
  vaultFileDamaged: 500,
};

interface Transfer {
  ownerId: string;
  request: Request;
  response: Response;
}

async function verifyIdToken({ auth }: Dependencies, request: Request): Promise<string> {
  const idToken = /^Bearer (\S+)$/i.exec(request.get('authorization') ?? '')?.[1];
  if (idToken === undefined) throw new DomainError('unauthenticated');
  try {
    return (await auth.verifyIdToken(idToken)).uid;
  } catch (error) {
    const isRejected = error instanceof FirebaseAuthError && error.code !== 'auth/internal-error';
    throw isRejected ? new DomainError('unauthenticated') : error;
  }
}

/** An ID token outlives a deleted account, so the owner document must exist too. */
async function authenticateOwner(dependencies: Dependencies, request: Request): Promise<string> {
  const ownerId = await verifyIdToken(dependencies, request);
  const owner = await getOwnerReference(dependencies, ownerId).get();
  if (!owner.exists) throw new DomainError('unauthenticated');
  return ownerId;
}

/** An HTTP handler for a signed-in owner. A `DomainError` is answered as JSON `{code, details}`. */
export function createTransferHandler(
  method: 'GET' | 'POST',
  handle: (dependencies: Dependencies, transfer: Transfer) => Promise<void>,
): HttpHandler {
  return async (dependencies, request, response) => {
    response.set({ 'cache-control': 'no-store', 'x-content-type-options': 'nosniff' });
    if (request.method !== method) {
      response.set('allow', method).sendStatus(405);
      return;
    }
    try {
      const ownerId = await authenticateOwner(dependencies, request);
      await handle(dependencies, { ownerId, request, response });
    } catch (error) {
      if (!(error instanceof DomainError)) throw error;
      const { code, details } = error;
      response.status(HTTP_STATUSES[code] ?? 400).json({ code, details });
    }
  };
}
