import { z } from 'zod';
import { oneTimeCodeSchema } from '../auth/oneTimeCode';
import { defineContract, emptySchema } from '../contract';
import { COUNTED_COLLECTIONS, EXPORTED_COLLECTIONS } from './inventory';

export const getDataSummaryContract = defineContract({
  name: 'getDataSummary',
  input: emptySchema,
  output: z.object({
    counts: z.partialRecord(z.enum(COUNTED_COLLECTIONS), z.int()),
    /** Orders that are undelivered or unrefunded. */
    unfinishedOrderCount: z.int(),
    grievanceContact: z.string(),
  }),
});
export type DataSummary = z.output<typeof getDataSummaryContract.output>;

const exportedCollectionSchema = z.enum(EXPORTED_COLLECTIONS);

/** The last document of the previous page. */
const exportCursorSchema = z.object({
  collectionName: exportedCollectionSchema,
  documentId: z.string().regex(/^(?!__)[\w-]{1,256}$/),
});
export type ExportCursor = z.output<typeof exportCursorSchema>;

/** Returns one page. The export is complete when `nextCursor` is null. */
export const exportOwnerDataContract = defineContract({
  name: 'exportOwnerData',
  input: z.object({ cursor: exportCursorSchema.nullish() }),
  output: z.object({
    records: z.partialRecord(exportedCollectionSchema, z.array(z.record(z.string(), z.unknown()))),
    nextCursor: exportCursorSchema.nullable(),
  }),
});
export type ExportPage = z.output<typeof exportOwnerDataContract.output>;

export const clearHistoryContract = defineContract({
  name: 'clearHistory',
  input: emptySchema,
  output: emptySchema,
});

export const requestDeletionCodeContract = defineContract({
  name: 'requestDeletionCode',
  input: emptySchema,
  output: emptySchema,
});

export const deleteAccountContract = defineContract({
  name: 'deleteAccount',
  input: z.object({ code: oneTimeCodeSchema }),
  output: emptySchema,
});
