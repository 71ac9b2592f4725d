import { z } from 'zod';
import { defineContract, documentIdSchema, emptySchema } from '../contract';
import { newContactSchema } from './emergencyContact';

export const addEmergencyContactContract = defineContract({
  name: 'addEmergencyContact',
  input: newContactSchema,
  output: z.object({ contactId: z.string(), isNoticeSent: z.boolean() }),
});

export const removeEmergencyContactContract = defineContract({
  name: 'removeEmergencyContact',
  input: z.object({ contactId: documentIdSchema }),
  output: emptySchema,
});
