import { z } from 'zod';
import { oneTimeCodeSchema } from '../auth/oneTimeCode';
import { defineContract, documentIdSchema, emptySchema, idempotencyKeySchema } from '../contract';
import { documentDetailsSchema } from './vaultDocument';

const documentKeySchema = z.object({ docId: documentIdSchema });

export const requestVaultCodeContract = defineContract({
  name: 'requestVaultCode',
  input: documentKeySchema,
  output: emptySchema,
});

export const verifyVaultCodeContract = defineContract({
  name: 'verifyVaultCode',
  input: documentKeySchema.extend({ code: oneTimeCodeSchema }),
  /** `verifiedUntil` is in epoch milliseconds. */
  output: z.object({ signedUrl: z.string(), verifiedUntil: z.number() }),
});

export const deleteVaultDocumentContract = defineContract({
  name: 'deleteVaultDocument',
  input: documentKeySchema,
  output: emptySchema,
});

export const UPLOAD_FUNCTION_NAME = 'uploadVaultDocument';
export const DOWNLOAD_FUNCTION_NAME = 'downloadVaultDocument';

/** An upload's input is a header, because the body is the file and request logs keep the URL. */
export const UPLOAD_INPUT_HEADER = 'x-vault-input';

export const uploadInputSchema = documentDetailsSchema.extend({
  idempotencyKey: idempotencyKeySchema,
});
export type UploadInput = z.output<typeof uploadInputSchema>;

/** The input is percent-encoded JSON, since a header value must be ASCII. */
export function buildUploadHeaders(input: UploadInput): Record<string, string> {
  return {
    'content-type': 'application/octet-stream',
    [UPLOAD_INPUT_HEADER]: encodeURIComponent(JSON.stringify(input)),
  };
}
