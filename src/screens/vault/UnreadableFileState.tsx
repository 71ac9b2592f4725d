import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FailureState } from '@/components/ScreenStates';

/** A downloaded file that the phone cannot display. */
export function UnreadableFileState({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <FailureState
      icon="file-alert-outline"
      title={t('vault.openFailed')}
      body={t('errors.vaultFileDamaged')}
      onRetry={onRetry}
    />
  );
}
