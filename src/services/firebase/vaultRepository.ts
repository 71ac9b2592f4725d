import { DomainError } from '@dastak/domain/errors';
import {
  buildUploadHeaders,
  UPLOAD_FUNCTION_NAME,
  type UploadInput,
} from '@dastak/domain/vault/contracts';
import type { DocumentDetails, VaultDocument } from '@dastak/domain/vault/vaultDocument';
import { validateFile } from '@dastak/domain/vault/vaultFile';
import { fromByteArray } from 'base64-js';
import { doc, orderBy, query } from 'firebase/firestore';
import type { OwnerScope, WithId } from '../dependencies';
import type { VaultFile } from '../vault/importFile';
import { sendTransferRequest, type TransferOptions } from '../vault/sendTransferRequest';
import {
  createDocumentSource,
  createQuerySource,
  getOwnerCollection,
  updateOwnerItem,
  type ListSource,
} from './documents';

export function getVaultListSource(scope: OwnerScope): ListSource<WithId<VaultDocument>> {
  return createQuerySource<VaultDocument>(
    'vaultDocs',
    query(getOwnerCollection(scope, 'vaultDocs'), orderBy('uploadedAt', 'desc')),
  );
}

export function getVaultDocumentSource(
  scope: OwnerScope,
  docId: string,
): ListSource<WithId<VaultDocument>> {
  const reference = doc(getOwnerCollection(scope, 'vaultDocs'), docId);
  return createDocumentSource<VaultDocument>(reference, 'vaultDocs');
}

export function updateVaultDocument(
  scope: OwnerScope,
  docId: string,
  details: DocumentDetails,
): Promise<void> {
  return updateOwnerItem(scope, 'vaultDocs', docId, details);
}

async function getAuthorizationHeader({ firebase }: OwnerScope): Promise<Record<string, string>> {
  const user = firebase.auth.currentUser;
  if (!user) throw new DomainError('unauthenticated');
  // Refreshing an expired token needs the network.
  const idToken = await user.getIdToken().catch(() => {
    throw new DomainError('timeout');
  });
  return { authorization: `Bearer ${idToken}` };
}

export async function uploadVaultFile(
  scope: OwnerScope,
  input: UploadInput,
  file: VaultFile,
  options: TransferOptions,
): Promise<void> {
  await sendTransferRequest({
    ...options,
    url: `${scope.config.PUBLIC_BASE_URL}/${UPLOAD_FUNCTION_NAME}`,
    headers: { ...buildUploadHeaders(input), ...(await getAuthorizationHeader(scope)) },
    body: file.bytes,
  });
}

export async function downloadVaultFile(
  scope: OwnerScope,
  signedUrl: string,
  options: TransferOptions,
): Promise<VaultFile> {
  const headers = await getAuthorizationHeader(scope);
  const bytes = await sendTransferRequest({ ...options, url: signedUrl, headers });
  return { contentType: validateFile(bytes), bytes, base64: fromByteArray(bytes) };
}
