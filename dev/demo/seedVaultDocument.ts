import { randomUUID } from 'node:crypto';
import type { DocumentDetails } from '@dastak/domain/vault/vaultDocument';
import type { Dependencies } from '../../functions/src/dependencies';
import { storeVaultDocument } from '../../functions/src/vault/storeVaultDocument';
import samplePhoto from '../../test/fakes/device/samplePhoto.json';
import type { SeededOwner } from './seedOwner';

/** Stores a document as an upload does, by default a photo of a PUC certificate. Returns its id. */
export function seedVaultDocument(
  dependencies: Dependencies,
  { ownerId }: SeededOwner,
  details: Partial<DocumentDetails> = {},
  bytes: Buffer = Buffer.from(samplePhoto.base64, 'base64'),
): Promise<string> {
  return storeVaultDocument(
    dependencies,
    ownerId,
    {
      idempotencyKey: randomUUID(),
      type: 'puc',
      title: 'PUC certificate',
      expiresOn: null,
      ...details,
    },
    bytes,
  );
}
