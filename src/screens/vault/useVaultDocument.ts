import type { VaultDocument } from '@dastak/domain/vault/vaultDocument';
import { useCallback } from 'react';
import { useLiveList, type LiveList } from '@/hooks/useLiveList';
import type { OwnerScope, WithId } from '@/services/dependencies';
import { getVaultDocumentSource } from '@/services/firebase/vaultRepository';

/** A live list of the one document, which is empty once it is deleted. */
export function useVaultDocument(docId: string): LiveList<WithId<VaultDocument>> {
  return useLiveList(
    useCallback((scope: OwnerScope) => getVaultDocumentSource(scope, docId), [docId]),
  );
}
