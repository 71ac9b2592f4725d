import { z } from 'zod';
import { MINUTE_MS } from '../durations';
import { DomainError } from '../errors';
import { createLineSchema } from '../text';
import type { VaultContentType } from './vaultFile';

export const MAX_TITLE_LENGTH = 40;
export const MAX_DOCUMENT_COUNT = 50;
export const UNLOCK_DURATION_MS = 5 * MINUTE_MS;
export const DOCUMENT_TYPES = ['registration', 'insurance', 'puc', 'other'] as const;
export type DocumentType = (typeof DOCUMENT_TYPES)[number];

export const documentDetailsSchema = z.object({
  type: z.enum(DOCUMENT_TYPES),
  title: createLineSchema(MAX_TITLE_LENGTH),
  /** The last valid calendar day in India, as `YYYY-MM-DD`. */
  expiresOn: z.iso.date().nullable(),
});
export type DocumentDetails = z.output<typeof documentDetailsSchema>;

/** `owners/{ownerId}/vaultDocs/{docId}`. */
export interface VaultDocument<Time = number> extends DocumentDetails {
  ownerId: string;
  fileRef: string;
  contentType: VaultContentType;
  sizeBytes: number;
  uploadedAt: Time;
}

/** Throws `vaultLimitReached` when an owner with `documentCount` documents cannot add one. */
export function assertDocumentCapacity(documentCount: number): void {
  if (documentCount >= MAX_DOCUMENT_COUNT)
    throw new DomainError('vaultLimitReached', { maxCount: MAX_DOCUMENT_COUNT });
}
