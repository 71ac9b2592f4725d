import { removeEmergencyContactContract } from '@dastak/domain/calls/contracts';
import { contactNameSchema } from '@dastak/domain/calls/emergencyContact';
import { hasErrorCode } from '@dastak/domain/errors';
import { formatMobileNumber } from '@dastak/domain/phoneNumber';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/ActionButton';
import { ConfirmDialog, UnsavedChangesGuard } from '@/components/AppDialog';
import { AppText } from '@/components/AppText';
import { Panel } from '@/components/Card';
import { FieldLayout, FormTextField } from '@/components/FormTextField';
import { ScreenFrame, ScrollContent } from '@/components/ScreenFrame';
import { useAction } from '@/hooks/useAction';
import { useIsOffline, useOwnerScope, useShowNotice } from '@/hooks/useAppContext';
import type { ScreenProps } from '@/navigation/routes';
import { callFunction } from '@/services/firebase/callFunction';
import { renameContact } from '@/services/firebase/contactRepository';

export function EditContactScreen({ navigation, route }: ScreenProps<'EditContact'>): ReactElement {
  const { contactId, name, phone } = route.params;
  const { t } = useTranslation();
  const scope = useOwnerScope();
  const isOffline = useIsOffline();
  const showNotice = useShowNotice();
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(contactNameSchema),
    defaultValues: { name },
  });

  function closeScreen(noticeText: string): void {
    showNotice({ tone: 'success', text: noticeText });
    navigation.goBack();
  }

  const renaming = useAction(
    handleSubmit(async (values) => {
      await renameContact(scope, contactId, values.name);
      closeScreen(t('common.saved'));
    }),
  );
  const removal = useAction(async () => {
    setIsConfirmingRemoval(false);
    try {
      await callFunction(scope, removeEmergencyContactContract, { contactId });
    } catch (error) {
      // An earlier attempt whose response was lost has already removed the contact.
      if (!hasErrorCode(error, 'notFound')) throw error;
    }
    closeScreen(t('contacts.removed', { name }));
  });

  return (
    <ScreenFrame
      title={t('contacts.editTitle')}
      footer={
        <ActionButton
          label={t('common.save')}
          isBusy={renaming.isBusy}
          isDisabled={isOffline || removal.isBusy}
          onPress={renaming.start}
        />
      }
    >
      <ScrollContent isForm>
        <FormTextField
          control={control}
          name="name"
          label={t('contacts.name')}
          hint={t('contacts.nameHint')}
          autoCapitalize="words"
        />
        <FieldLayout label={t('contacts.phone')} hint={t('contacts.phoneHint')}>
          <Panel>
            <AppText>{formatMobileNumber(phone)}</AppText>
          </Panel>
        </FieldLayout>
        <ActionButton
          variant="destructive"
          icon="account-remove-outline"
          label={t('contacts.remove')}
          isBusy={removal.isBusy}
          isDisabled={isOffline || renaming.isBusy}
          onPress={() => setIsConfirmingRemoval(true)}
        />
      </ScrollContent>
      {isConfirmingRemoval && (
        <ConfirmDialog
          title={t('contacts.removeTitle', { name })}
          body={t('contacts.removeBody')}
          confirmLabel={t('contacts.confirmRemove')}
          onConfirm={removal.start}
          onDismiss={() => setIsConfirmingRemoval(false)}
        />
      )}
      <UnsavedChangesGuard hasChanges={formState.isDirty && !renaming.isBusy && !removal.isBusy} />
    </ScreenFrame>
  );
}
