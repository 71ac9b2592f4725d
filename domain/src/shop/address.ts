import { z } from 'zod';
import { failWith } from '../errors';
import { mobileNumberSchema } from '../phoneNumber';
import { createLineSchema, normalizeDigits } from '../text';

/** An Indian postal code. None starts with 0. */
export const pinSchema = z
  .string()
  .overwrite((input) => normalizeDigits(input).replace(/[\s\p{Pd}]/gu, ''))
  .regex(/^[1-9]\d{5}$/, failWith('pinInvalid'));

export const addressSchema = z.object({
  name: createLineSchema(60),
  line1: createLineSchema(200),
  city: createLineSchema(60),
  pin: pinSchema,
  phone: mobileNumberSchema,
});

export type Address = z.output<typeof addressSchema>;
