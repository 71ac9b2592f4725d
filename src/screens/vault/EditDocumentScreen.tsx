import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/ActionButton';
import { UnsavedChangesGuard } from '@/components/AppDialog';
import { ScreenFrame, ScrollContent } from '@/components/ScreenFrame';
import { useAction } from '@/hooks/useAction';
import { useIsOffline, useOwnerScope, useShowNotice } from '@/hooks/useAppContext';
import type { ScreenProps } from '@/navigation/routes';
import { updateVaultDocument } from '@/services/firebase/vaultRepository';
import { DocumentFields, useDocumentForm } from './DocumentFields';

export function EditDocumentScreen({
  navigation,
  route,
}: ScreenProps<'EditDocument'>): ReactElement {
  const { t } = useTranslation();
  const scope = useOwnerScope();
  const isOffline = useIsOffline();
  const showNotice = useShowNotice();
  const { control, handleSubmit, formState } = useDocumentForm(route.params.details);
  const saving = useAction(
    handleSubmit(async (details) => {
      await updateVaultDocument(scope, route.params.docId, details);
      showNotice({ tone: 'success', text: t('common.saved') });
      navigation.goBack();
    }),
  );

  return (
    <ScreenFrame
      title={t('vault.editTitle')}
      offlineHint={t('vault.offlineHint')}
      footer={
        <ActionButton
          label={t('common.save')}
          isBusy={saving.isBusy}
          isDisabled={isOffline}
          onPress={saving.start}
        />
      }
    >
      <ScrollContent isForm>
        <DocumentFields control={control} />
      </ScrollContent>
      <UnsavedChangesGuard hasChanges={formState.isDirty && !saving.isBusy} />
    </ScreenFrame>
  );
}
