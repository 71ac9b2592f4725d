import { z } from 'zod';
import { defineContract, emptySchema } from '../contract';
import { languageSchema } from '../language';
import { mobileNumberSchema } from '../phoneNumber';
import { oneTimeCodeSchema } from './oneTimeCode';

const signInSchema = z.object({
  phone: mobileNumberSchema,
  language: languageSchema.default('en'),
});

export const requestCodeContract = defineContract({
  name: 'requestCode',
  input: signInSchema,
  output: emptySchema,
});

export const verifyCodeContract = defineContract({
  name: 'verifyCode',
  input: signInSchema.extend({ code: oneTimeCodeSchema }),
  output: z.object({ customToken: z.string() }),
});
