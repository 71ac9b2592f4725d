import { z } from 'zod';
import { defineContract, documentIdSchema, emptySchema, idempotencyKeySchema } from '../contract';
import { tagDetailsSchema } from './tag';

export const createTagContract = defineContract({
  name: 'createTag',
  input: tagDetailsSchema.extend({ idempotencyKey: idempotencyKeySchema }),
  output: z.object({ tagId: z.string(), tagCode: z.string() }),
});

export const deleteTagContract = defineContract({
  name: 'deleteTag',
  input: z.object({ tagId: documentIdSchema }),
  output: emptySchema,
});
