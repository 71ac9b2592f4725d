import { DomainError } from '@dastak/domain/errors';
import { useEffect, useState } from 'react';
import { useOwnerScope } from '@/hooks/useAppContext';
import { downloadVaultFile } from '@/services/firebase/vaultRepository';
import type { VaultFile } from '@/services/vault/importFile';

export type DownloadState =
  | { status: 'downloading'; fraction: number }
  | { status: 'ready'; file: VaultFile }
  | { status: 'failed'; error: unknown };

const INITIAL_STATE: DownloadState = { status: 'downloading', fraction: 0 };

/** Downloads into memory while mounted. Without `signedUrl` it drops the file. */
export function useDocumentDownload(signedUrl: string | undefined): {
  state: DownloadState;
  retry: () => void;
} {
  const scope = useOwnerScope();
  const [state, setState] = useState<DownloadState>(INITIAL_STATE);
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    setState(INITIAL_STATE);
    if (signedUrl === undefined) return;
    const abortController = new AbortController();
    const { signal } = abortController;
    downloadVaultFile(scope, signedUrl, {
      signal,
      onProgress: (fraction) => setState({ status: 'downloading', fraction }),
    }).then(
      (file) => setState({ status: 'ready', file }),
      (error: unknown) => {
        if (!(error instanceof DomainError)) scope.device.crashReporter.report(error);
        if (!signal.aborted) setState({ status: 'failed', error });
      },
    );
    return () => abortController.abort();
  }, [scope, signedUrl, retryCount]);

  return { state, retry: () => setRetryCount((count) => count + 1) };
}
