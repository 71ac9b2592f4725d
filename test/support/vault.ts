import { randomBytes, randomUUID } from 'node:crypto';
import {
  buildUploadHeaders,
  requestVaultCodeContract,
  UPLOAD_FUNCTION_NAME,
  verifyVaultCodeContract,
  type UploadInput,
} from '@dastak/domain/vault/contracts';
import type { SeededOwner } from '../../dev/demo/seedOwner';
import type { TestServer } from './createTestServer';

/** A PDF header followed by random bytes. */
export function generatePdfBytes(sizeBytes = 20_000) {
  const bytes = randomBytes(sizeBytes);
  bytes.write('%PDF-1.7\n');
  return bytes;
}

export function buildUploadInput(overrides: Partial<UploadInput> = {}): UploadInput {
  return {
    idempotencyKey: randomUUID(),
    type: 'puc',
    title: 'PUC certificate',
    expiresOn: '2030-01-31',
    ...overrides,
  };
}

/** Resolves with the response, whose JSON is `{docId}` or `{code, details}`. */
export async function uploadDocument(
  server: TestServer,
  owner: SeededOwner,
  bytes: Buffer = generatePdfBytes(),
  overrides: Partial<UploadInput> = {},
) {
  return fetch(server.getUrl(UPLOAD_FUNCTION_NAME), {
    method: 'POST',
    headers: {
      ...buildUploadHeaders(buildUploadInput(overrides)),
      authorization: `Bearer ${await server.getIdToken(owner)}`,
    },
    body: new Uint8Array(bytes),
  });
}

/** Returns the code from the SMS. */
export async function requestVaultCode(server: TestServer, owner: SeededOwner, docId: string) {
  await server.call(requestVaultCodeContract, { docId }, { owner });
  return server.getLatestCode(owner.phone);
}

export async function unlockDocument(server: TestServer, owner: SeededOwner, docId: string) {
  const code = await requestVaultCode(server, owner, docId);
  return server.call(verifyVaultCodeContract, { docId, code }, { owner });
}

export async function fetchSignedUrl(server: TestServer, owner: SeededOwner, signedUrl: string) {
  return fetch(signedUrl, {
    headers: { authorization: `Bearer ${await server.getIdToken(owner)}` },
  });
}

/** Unlocks the document and resolves with the download's response. */
export async function openDocument(server: TestServer, owner: SeededOwner, docId: string) {
  return fetchSignedUrl(server, owner, (await unlockDocument(server, owner, docId)).signedUrl);
}
