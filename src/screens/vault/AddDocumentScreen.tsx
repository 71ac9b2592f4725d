import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as generateUuid } from 'uuid';
import { ActionButton } from '@/components/ActionButton';
import { UnsavedChangesGuard } from '@/components/AppDialog';
import { InlineNotice } from '@/components/InlineNotice';
import { ScreenFrame } from '@/components/ScreenFrame';
import { EmptyState } from '@/components/ScreenStates';
import { ScrollContent } from '@/components/ScrollContent';
import { useIsOffline, useShowNotice } from '@/hooks/useAppContext';
import { useHaptics } from '@/hooks/useHaptics';
import type { ScreenProps } from '@/navigation/routes';
import type { VaultFile } from '@/services/vault/importFile';
import { DocumentFields, useDocumentForm } from './DocumentFields';
import { FileSourceChoices } from './FileSourceChoices';
import { PickedFileCard } from './PickedFileCard';
import { TransferProgress } from './TransferProgress';
import { useDocumentUpload, type UploadState } from './useDocumentUpload';

function UploadingState({ fraction }: { fraction: number }): ReactElement {
  const { t } = useTranslation();
  const percent = Math.floor(fraction * 100);
  return (
    <EmptyState
      icon="cloud-upload-outline"
      title={t('vault.savingTitle')}
      body={t('vault.savingBody')}
    >
      <TransferProgress
        label={percent < 100 ? t('vault.uploading', { percent }) : t('vault.encrypting')}
        fraction={fraction}
      />
    </EmptyState>
  );
}

interface UploadControlsProps {
  state: UploadState;
  onSubmit: () => void;
  onCancel: () => void;
}

function UploadControls({ state, onSubmit, onCancel }: UploadControlsProps): ReactElement | null {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  if (state.status === 'saved') return null;
  if (state.status === 'uploading')
    return <ActionButton variant="outlined" label={t('common.cancel')} onPress={onCancel} />;
  const hasFailed = state.status === 'failed';
  return (
    <>
      {hasFailed && <InlineNotice tone="error" text={state.errorText} />}
      <ActionButton
        icon={hasFailed ? 'refresh' : 'lock-outline'}
        label={t(hasFailed ? 'common.retry' : 'vault.saveDocument')}
        isDisabled={isOffline}
        onPress={onSubmit}
      />
    </>
  );
}

/** The file, its details, then the upload. The details survive replacing the file. */
export function AddDocumentScreen({ navigation }: ScreenProps<'AddDocument'>): ReactElement {
  const { t } = useTranslation();
  const showNotice = useShowNotice();
  const playHaptic = useHaptics();
  // Every attempt to upload one picked file has the same key, so a retry makes no duplicate.
  const [draft, setDraft] = useState<{ file: VaultFile; idempotencyKey: string } | null>(null);
  const { control, handleSubmit, formState } = useDocumentForm({
    type: 'registration',
    title: t('vault.defaultTitles.registration'),
    expiresOn: null,
  });
  const upload = useDocumentUpload();
  const isSaved = upload.state.status === 'saved';

  // An effect, so that the guard below is off before the screen is left.
  useEffect(() => {
    if (!isSaved) return;
    playHaptic('success');
    showNotice({ tone: 'success', text: t('vault.added') });
    navigation.goBack();
  }, [isSaved, navigation, playHaptic, showNotice, t]);

  const submitForm = handleSubmit((details) => {
    if (draft) upload.start({ ...details, idempotencyKey: draft.idempotencyKey }, draft.file);
  });

  function replaceFile(): void {
    upload.reset();
    setDraft(null);
  }

  function renderStep(): ReactElement {
    if (!draft)
      return (
        <FileSourceChoices onPick={(file) => setDraft({ file, idempotencyKey: generateUuid() })} />
      );
    if ('fraction' in upload.state) return <UploadingState fraction={upload.state.fraction} />;
    return (
      <ScrollContent isForm>
        <PickedFileCard file={draft.file} onReplace={replaceFile} />
        <DocumentFields control={control} />
      </ScrollContent>
    );
  }

  const hasChanges = draft !== null || formState.isDirty;
  return (
    <ScreenFrame
      isForm
      title={t(draft ? 'vault.newTitle' : 'vault.addDocument')}
      offlineHint={t('vault.offlineHint')}
      footer={
        draft && (
          <UploadControls
            state={upload.state}
            onSubmit={() => void submitForm()}
            onCancel={upload.reset}
          />
        )
      }
    >
      {renderStep()}
      <UnsavedChangesGuard hasChanges={hasChanges && !isSaved} />
    </ScreenFrame>
  );
}
