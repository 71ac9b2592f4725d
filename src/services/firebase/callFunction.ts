import type { Contract } from '@dastak/domain/contract';
import { DomainError, type ErrorCode, type ErrorDetails } from '@dastak/domain/errors';
import { FunctionsError, httpsCallableFromURL } from 'firebase/functions';
import type { z } from 'zod';
import type { AppDependencies } from '../dependencies';

const CALL_TIMEOUT_MS = 30_000;

function convertError(error: FunctionsError): DomainError {
  const refusal = error.details as { code: ErrorCode; details: ErrorDetails } | undefined;
  if (refusal) return new DomainError(refusal.code, refusal.details);
  return new DomainError(
    error.code === 'functions/unauthenticated' ? 'unauthenticated' : 'timeout',
  );
}

/** Rejects with the server's `DomainError`, or with `timeout` when no answer arrived. */
export async function callFunction<Input extends z.ZodType, Output extends z.ZodType>(
  { config, firebase }: AppDependencies,
  contract: Contract<Input, Output>,
  input: z.input<Input>,
): Promise<z.output<Output>> {
  const callable = httpsCallableFromURL(
    firebase.functions,
    `${config.PUBLIC_BASE_URL}/${contract.name}`,
    {
      timeout: CALL_TIMEOUT_MS,
    },
  );
  try {
    return contract.output.parse((await callable(input)).data);
  } catch (error) {
    throw error instanceof FunctionsError ? convertError(error) : error;
  }
}
