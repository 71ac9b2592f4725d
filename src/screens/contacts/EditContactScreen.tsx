import { removeEmergencyContactContract } from '@dastak/domain/calls/contracts';
import { contactNameSchema } from '@dastak/domain/calls/emergencyContact';
import { hasErrorCode } from '@dastak/domain/errors';
import { formatMobileNumber } from '@dastak/domain/phoneNumber';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Panel } from '@/components/Card';
import { ConfirmButton } from '@/components/ConfirmButton';
import { FormScreen } from '@/components/FormScreen';
import { FieldLayout, FormTextField } from '@/components/FormTextField';
import { NumberText } from '@/components/NumberText';
import { useAction } from '@/hooks/useAction';
import { useIsOffline, useOwnerScope } from '@/hooks/useAppContext';
import { useCloseScreen } from '@/hooks/useCloseScreen';
import type { ScreenProps } from '@/navigation/routes';
import { callFunction } from '@/services/firebase/callFunction';
import { renameContact } from '@/services/firebase/contactRepository';

export function EditContactScreen({ route }: ScreenProps<'EditContact'>): ReactElement {
  const { contactId, name, phone } = route.params;
  const { t } = useTranslation();
  const scope = useOwnerScope();
  const isOffline = useIsOffline();
  const closeScreen = useCloseScreen();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(contactNameSchema),
    defaultValues: { name },
  });

  const renaming = useAction(
    handleSubmit(async (values) => {
      await renameContact(scope, contactId, values.name);
      closeScreen(t('common.saved'));
    }),
  );
  const removal = useAction(async () => {
    try {
      await callFunction(scope, removeEmergencyContactContract, { contactId });
    } catch (error) {
      // An earlier attempt whose response was lost has already removed the contact.
      if (!hasErrorCode(error, 'notFound')) throw error;
    }
    closeScreen(t('contacts.removed', { name }));
  });

  return (
    <FormScreen
      title={t('contacts.editTitle')}
      submitButton={{
        label: t('common.save'),
        isBusy: renaming.isBusy,
        isDisabled: removal.isBusy,
        onPress: renaming.start,
      }}
      hasChanges={formState.isDirty && !removal.isBusy}
    >
      <FormTextField
        control={control}
        name="name"
        label={t('contacts.name')}
        hint={t('contacts.nameHint')}
        autoCapitalize="words"
      />
      <FieldLayout label={t('contacts.phone')} hint={t('contacts.phoneHint')}>
        <Panel>
          <NumberText>{formatMobileNumber(phone)}</NumberText>
        </Panel>
      </FieldLayout>
      <ConfirmButton
        icon="account-remove-outline"
        label={t('contacts.remove')}
        isBusy={removal.isBusy}
        isDisabled={isOffline || renaming.isBusy}
        dialog={{
          title: t('contacts.removeTitle', { name }),
          body: t('contacts.removeBody'),
          confirmLabel: t('contacts.confirmRemove'),
        }}
        onConfirm={removal.start}
      />
    </FormScreen>
  );
}
