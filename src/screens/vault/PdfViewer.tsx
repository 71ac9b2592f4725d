import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FailureState, LoadingState } from '@/components/ScreenStates';
import { useDependencies } from '@/hooks/useAppContext';
import type { VaultFile } from '@/services/vault/importFile';
import { writeTemporaryPdf } from '@/services/vault/temporaryFiles';
import { PdfPasswordForm } from './PdfPasswordForm';
import { UnreadableFileState } from './UnreadableFileState';
import { MAX_SCALE, MIN_SCALE, ZoomFrame } from './ZoomFrame';

interface PdfViewerProps {
  file: VaultFile;
  password: string;
  onPasswordChange: (password: string) => void;
  onRetry: () => void;
}

/** The PDF is on disk for exactly as long as this component is mounted. */
export function PdfViewer({
  file,
  password,
  onPasswordChange,
  onRetry,
}: PdfViewerProps): ReactElement {
  const { t } = useTranslation();
  const { vault, crashReporter } = useDependencies().device;
  const [path, setPath] = useState<string | null>(null);
  const [failure, setFailure] = useState<'write' | 'password' | 'render' | null>(null);
  const [page, setPage] = useState<{ pageNumber: number; pageCount: number } | null>(null);
  // Only the buttons set it: on Android a changed prop reloads the PDF, which would break a pinch.
  const [scale, setScale] = useState(MIN_SCALE);

  useEffect(() => {
    const temporaryPdf = writeTemporaryPdf(vault.fileSystem, file.base64);
    temporaryPdf.pathPromise.then(setPath, () => setFailure('write'));
    return () => void temporaryPdf.remove().catch(crashReporter.report);
  }, [file, vault, crashReporter]);

  function submitPassword(newPassword: string): void {
    onPasswordChange(newPassword);
    setFailure(null);
  }

  if (failure === 'write') {
    const body = t('vault.storageFull');
    return (
      <FailureState
        icon="file-alert-outline"
        title={t('vault.openFailed')}
        body={body}
        onRetry={onRetry}
      />
    );
  }
  if (failure === 'render') return <UnreadableFileState onRetry={onRetry} />;
  if (failure === 'password')
    return <PdfPasswordForm rejectedPassword={password} onSubmit={submitPassword} />;
  if (path === null) return <LoadingState text={t('vault.opening')} />;
  return (
    <ZoomFrame
      scale={scale}
      caption={page ? t('vault.pageNumber', page) : ''}
      onScaleChange={setScale}
    >
      <vault.PdfView
        path={path}
        password={password}
        scale={scale}
        maxScale={MAX_SCALE}
        onPageChange={(pageNumber, pageCount) => setPage({ pageNumber, pageCount })}
        onPasswordRejected={() => setFailure('password')}
        onError={() => setFailure('render')}
      />
    </ZoomFrame>
  );
}
