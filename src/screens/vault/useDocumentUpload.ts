import type { UploadInput } from '@dastak/domain/vault/contracts';
import { useEffect, useRef, useState } from 'react';
import { useAction } from '@/hooks/useAction';
import { useOwnerScope } from '@/hooks/useAppContext';
import { uploadVaultFile } from '@/services/firebase/vaultRepository';
import type { VaultFile } from '@/services/vault/importFile';

export type UploadState =
  | { status: 'idle' }
  | { status: 'uploading' | 'saved'; fraction: number }
  | { status: 'failed'; errorText: string };

interface DocumentUpload {
  state: UploadState;
  start: (input: UploadInput, file: VaultFile) => void;
  /** Cancels a running upload, or clears a failure. */
  reset: () => void;
}

/** One upload at a time, which unmounting cancels. */
export function useDocumentUpload(): DocumentUpload {
  const scope = useOwnerScope();
  const [state, setState] = useState<UploadState>({ status: 'idle' });
  const abortController = useRef<AbortController>(null);
  useEffect(() => () => abortController.current?.abort(), []);

  const { start } = useAction(
    async (input: UploadInput, file: VaultFile) => {
      abortController.current = new AbortController();
      const { signal } = abortController.current;
      const onProgress = (fraction: number): void => setState({ status: 'uploading', fraction });
      onProgress(0);
      try {
        await uploadVaultFile(scope, input, file, { signal, onProgress });
        setState({ status: 'saved', fraction: 1 });
      } catch (error) {
        if (!signal.aborted) throw error;
      }
    },
    { onError: (errorText) => setState({ status: 'failed', errorText }) },
  );

  function reset(): void {
    abortController.current?.abort();
    setState({ status: 'idle' });
  }

  return { state, start, reset };
}
