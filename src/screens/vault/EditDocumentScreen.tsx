import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '@/components/FormScreen';
import { useAction } from '@/hooks/useAction';
import { useOwnerScope } from '@/hooks/useAppContext';
import { useCloseScreen } from '@/hooks/useCloseScreen';
import type { ScreenProps } from '@/navigation/routes';
import { updateVaultDocument } from '@/services/firebase/vaultRepository';
import { DocumentFields, useDocumentForm } from './DocumentFields';

export function EditDocumentScreen({ route }: ScreenProps<'EditDocument'>): ReactElement {
  const { t } = useTranslation();
  const scope = useOwnerScope();
  const closeScreen = useCloseScreen();
  const { control, handleSubmit, formState } = useDocumentForm(route.params.details);
  const saving = useAction(
    handleSubmit(async (details) => {
      await updateVaultDocument(scope, route.params.docId, details);
      closeScreen(t('common.saved'));
    }),
  );

  return (
    <FormScreen
      title={t('vault.editTitle')}
      offlineHint={t('vault.offlineHint')}
      submitButton={{ label: t('common.save'), isBusy: saving.isBusy, onPress: saving.start }}
      hasChanges={formState.isDirty}
    >
      <DocumentFields control={control} />
    </FormScreen>
  );
}
