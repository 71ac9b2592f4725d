import type { Contract } from '@dastak/domain/contract';
import { DomainError } from '@dastak/domain/errors';
import type { z } from 'zod';
import { getOwnerReference, type StoredOwner } from '../auth/owners';
import type { Dependencies } from '../dependencies';
import { getClientAddress } from './clientAddress';
import type { CallableHandler } from './defineFunctions';

interface PublicCall<Input> {
  input: Input;
  clientAddress: string;
}

interface OwnerCall<Input> {
  input: Input;
  ownerId: string;
  owner: StoredOwner;
}

/** Throws `invalidInput` with the path of the first invalid field and the reason. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  data: unknown,
): z.output<Schema> {
  const result = schema.safeParse(data);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  throw new DomainError('invalidInput', {
    field: issue?.path.join('.') ?? '',
    reason: issue?.message ?? '',
  });
}

/** The handler of a callable that needs no sign-in. */
export function createPublicHandler<Input extends z.ZodType, Output extends z.ZodType>(
  contract: Contract<Input, Output>,
  handle: (
    dependencies: Dependencies,
    call: PublicCall<z.output<Input>>,
  ) => Promise<z.input<Output>>,
): CallableHandler {
  return (dependencies, request) =>
    handle(dependencies, {
      input: parseInput(contract.input, request.data),
      clientAddress: getClientAddress(dependencies, request.rawRequest),
    });
}

/**
 * The handler of a callable for a signed-in owner. An ID token outlives a deleted account by up to
 * an hour, so the owner document must exist too.
 */
export function createOwnerHandler<Input extends z.ZodType, Output extends z.ZodType>(
  contract: Contract<Input, Output>,
  handle: (
    dependencies: Dependencies,
    call: OwnerCall<z.output<Input>>,
  ) => Promise<z.input<Output>>,
): CallableHandler {
  return async (dependencies, request) => {
    const ownerId = request.auth?.uid;
    if (ownerId === undefined) throw new DomainError('unauthenticated');
    const input = parseInput(contract.input, request.data);
    const owner = (await getOwnerReference(dependencies, ownerId).get()).data();
    if (!owner) throw new DomainError('unauthenticated');
    return handle(dependencies, { input, ownerId, owner });
  };
}
