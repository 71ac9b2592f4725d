import { CODE_LIFETIME_MS } from '@dastak/domain/auth/oneTimeCode';
import { SECOND_MS } from '@dastak/domain/durations';
import { requestVaultCodeContract, verifyVaultCodeContract } from '@dastak/domain/vault/contracts';
import { UNLOCK_DURATION_MS } from '@dastak/domain/vault/vaultDocument';
import { useCallback } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';
import { useOwnerScope } from '@/hooks/useAppContext';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import type { OwnerScope } from '@/services/dependencies';
import { callFunction } from '@/services/firebase/callFunction';

/** A code that was sent, or with `signedUrl` a code that was verified. */
interface Grant {
  /** On the phone's clock, which can differ from the server's. */
  expiresAt: number;
  signedUrl?: string;
}

type GrantStore = StoreApi<Record<string, Grant | undefined>>;

/** Grants by document id. They are never written to disk, and end with the sign-in's scope. */
const grantStores = new WeakMap<OwnerScope, GrantStore>();

function getGrantStore(scope: OwnerScope): GrantStore {
  const store: GrantStore = grantStores.get(scope) ?? createStore(() => ({}));
  grantStores.set(scope, store);
  return store;
}

interface VaultAccess {
  /** Null while the document is locked. */
  unlock: { signedUrl: string; remainingMs: number } | null;
  /** Sends are scarce, so a code that is still valid is entered instead of replaced. */
  hasPendingCode: boolean;
  sendCode: () => Promise<void>;
  verifyCode: (code: string) => Promise<void>;
  /** Forgets the unlock or the pending code. */
  lockDocument: () => void;
}

/** Renders again every second, so an unlock ends on time, also after the app was suspended. */
export function useVaultAccess(docId: string): VaultAccess {
  const scope = useOwnerScope();
  const store = getGrantStore(scope);
  const grant = useStore(store, (grants) => grants[docId]);
  const remainingMs = (grant?.expiresAt ?? 0) - useCurrentTime(SECOND_MS);
  const signedUrl = grant?.signedUrl;

  // A deadline counts from before its request, so it never ends later than the server's.
  async function sendCode(): Promise<void> {
    const expiresAt = Date.now() + CODE_LIFETIME_MS;
    await callFunction(scope, requestVaultCodeContract, { docId });
    store.setState({ [docId]: { expiresAt } });
  }

  async function verifyCode(code: string): Promise<void> {
    const expiresAt = Date.now() + UNLOCK_DURATION_MS;
    const link = await callFunction(scope, verifyVaultCodeContract, { docId, code });
    store.setState({ [docId]: { expiresAt, signedUrl: link.signedUrl } });
  }

  return {
    unlock: remainingMs > 0 && signedUrl !== undefined ? { signedUrl, remainingMs } : null,
    hasPendingCode: remainingMs > 0 && signedUrl === undefined,
    sendCode,
    verifyCode,
    lockDocument: useCallback(() => store.setState({ [docId]: undefined }), [store, docId]),
  };
}
