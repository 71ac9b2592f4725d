import { DAY_MS } from '@dastak/domain/durations';
import { DomainError } from '@dastak/domain/errors';
import { UPLOAD_INPUT_HEADER, uploadInputSchema } from '@dastak/domain/vault/contracts';
import { parseInput } from '../platform/callableHandlers';
import { consumeQuota, type RateLimit } from '../platform/rateLimit';
import { createTransferHandler } from './createTransferHandler';
import { storeVaultDocument } from './storeVaultDocument';

/** The document limit does not bound uploading and deleting in a loop. */
const DAILY_UPLOAD_LIMIT: RateLimit = { name: 'vaultUpload', maxCount: 200, windowMs: DAY_MS };

function decodeInputHeader(header = ''): unknown {
  try {
    return JSON.parse(decodeURIComponent(header));
  } catch {
    throw new DomainError('invalidInput', {
      field: UPLOAD_INPUT_HEADER,
      reason: 'expected percent-encoded JSON',
    });
  }
}

export default createTransferHandler(
  'POST',
  async (dependencies, { ownerId, request, response }) => {
    const input = parseInput(
      uploadInputSchema,
      decodeInputHeader(request.get(UPLOAD_INPUT_HEADER)),
    );
    await consumeQuota(dependencies, DAILY_UPLOAD_LIMIT, ownerId);
    // The runtime sets `rawBody` only for a request that has a body.
    const bytes = request.rawBody ?? Buffer.alloc(0);
    response.json({ docId: await storeVaultDocument(dependencies, ownerId, input, bytes) });
  },
);
