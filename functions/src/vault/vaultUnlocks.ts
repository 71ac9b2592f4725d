import { randomUUID } from 'node:crypto';
import { DomainError } from '@dastak/domain/errors';
import { DOWNLOAD_FUNCTION_NAME } from '@dastak/domain/vault/contracts';
import { UNLOCK_DURATION_MS } from '@dastak/domain/vault/vaultDocument';
import { Timestamp, type DocumentReference } from 'firebase-admin/firestore';
import { z } from 'zod';
import type { CodeScope } from '../auth/oneTimeCodes';
import { createOwnedDocument } from '../auth/owners';
import type { Dependencies } from '../dependencies';
import { buildExpiry, getCollection, type Database, type Expiry } from '../platform/firestore';
import { areSecretsEqual, computeKeyedHash } from '../platform/hashing';

/** `vaultUnlocks/{unlockId}`: one verified code. */
interface VaultUnlock extends Expiry {
  ownerId: string;
  docId: string;
  verifiedUntil: Timestamp;
}

const linkQuerySchema = z.object({ unlockId: z.uuid(), signature: z.string() });

export function getCodeScope(ownerId: string, docId: string): CodeScope {
  return { purpose: 'vaultCode', subject: `${ownerId}/${docId}` };
}

function getUnlockReference(database: Database, unlockId: string): DocumentReference<VaultUnlock> {
  return getCollection<VaultUnlock>(database, 'vaultUnlocks').doc(unlockId);
}

function computeSignature(
  dependencies: Dependencies,
  unlockId: string,
  { ownerId, docId, verifiedUntil }: VaultUnlock,
): string {
  const deadline = String(verifiedUntil.toMillis());
  return computeKeyedHash(dependencies, 'vaultLink', unlockId, ownerId, docId, deadline);
}

export async function createUnlock(
  dependencies: Dependencies,
  ownerId: string,
  docId: string,
): Promise<{ signedUrl: string; verifiedUntil: number }> {
  const unlockId = randomUUID();
  const verifiedUntil = dependencies.clock.now() + UNLOCK_DURATION_MS;
  const unlock: VaultUnlock = {
    ownerId,
    docId,
    verifiedUntil: Timestamp.fromMillis(verifiedUntil),
    ...buildExpiry(verifiedUntil),
  };
  await createOwnedDocument(
    dependencies,
    ownerId,
    getUnlockReference(dependencies, unlockId),
    unlock,
  );
  const signature = computeSignature(dependencies, unlockId, unlock);
  const query = new URLSearchParams({ unlockId, signature }).toString();
  return {
    signedUrl: `${dependencies.settings.PUBLIC_BASE_URL}/${DOWNLOAD_FUNCTION_NAME}?${query}`,
    verifiedUntil,
  };
}

/** Returns the id of the document that a signed link unlocks for `ownerId`, or throws `vaultLocked`. */
export async function verifySignedLink(
  dependencies: Dependencies,
  ownerId: string,
  query: unknown,
): Promise<string> {
  const link = linkQuerySchema.safeParse(query).data;
  if (!link) throw new DomainError('vaultLocked');
  const unlock = (await getUnlockReference(dependencies, link.unlockId).get()).data();
  const isValid =
    unlock?.ownerId === ownerId &&
    dependencies.clock.now() < unlock.verifiedUntil.toMillis() &&
    areSecretsEqual(link.signature, computeSignature(dependencies, link.unlockId, unlock));
  if (!isValid) throw new DomainError('vaultLocked');
  return unlock.docId;
}
