import { z } from 'zod';

/** The name, input and output of a callable function, shared by the app and the server. */
export interface Contract<
  Input extends z.ZodType = z.ZodType,
  Output extends z.ZodType = z.ZodType,
> {
  name: string;
  input: Input;
  output: Output;
}

export function defineContract<Input extends z.ZodType, Output extends z.ZodType>(
  contract: Contract<Input, Output>,
): Contract<Input, Output> {
  return contract;
}

export const emptySchema = z.object({});
export const idempotencyKeySchema = z.uuid();

/** Excludes `/`, `.` and `__`, so an id cannot change the Firestore path that it is put in. */
export const documentIdSchema = z.string().regex(/^[A-Za-z0-9-]{1,128}$/);
