import { addEmergencyContactContract } from '@dastak/domain/calls/contracts';
import { newContactSchema } from '@dastak/domain/calls/emergencyContact';
import { hasErrorCode } from '@dastak/domain/errors';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { ActionButton } from '@/components/ActionButton';
import { UnsavedChangesGuard } from '@/components/AppDialog';
import { AppText } from '@/components/AppText';
import { Panel } from '@/components/Card';
import { FormPhoneField, FormTextField } from '@/components/FormTextField';
import { ScreenFrame, ScrollContent } from '@/components/ScreenFrame';
import { useAction } from '@/hooks/useAction';
import { useDependencies, useIsOffline, useOwner, useShowNotice } from '@/hooks/useAppContext';
import type { ScreenProps } from '@/navigation/routes';
import { callFunction } from '@/services/firebase/callFunction';

export function CreateContactScreen({ navigation }: ScreenProps<'AddContact'>): ReactElement {
  const { t } = useTranslation();
  const dependencies = useDependencies();
  const owner = useOwner();
  const isOffline = useIsOffline();
  const showNotice = useShowNotice();
  const { control, handleSubmit, formState, setError, setFocus } = useForm({
    resolver: zodResolver(newContactSchema),
    defaultValues: { name: '', phone: '' },
  });

  async function addContact(contact: z.output<typeof newContactSchema>): Promise<void> {
    const { isNoticeSent } = await callFunction(dependencies, addEmergencyContactContract, contact);
    showNotice({
      tone: isNoticeSent ? 'success' : 'error',
      text: t(isNoticeSent ? 'contacts.added' : 'contacts.addedWithoutNotice', {
        name: contact.name,
      }),
    });
    navigation.goBack();
  }

  const submission = useAction(handleSubmit(addContact), {
    onError(errorText, error) {
      if (hasErrorCode(error, 'contactDuplicate', 'contactIsOwner'))
        setError('phone', { message: error.code }, { shouldFocus: true });
      else showNotice({ tone: 'error', text: errorText });
    },
  });

  return (
    <ScreenFrame
      title={t('contacts.add')}
      footer={
        <ActionButton
          label={t('common.save')}
          isBusy={submission.isBusy}
          isDisabled={isOffline}
          onPress={submission.start}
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
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('phone')}
        />
        {/* Autofill would offer the owner's own number. */}
        <FormPhoneField
          control={control}
          name="phone"
          label={t('contacts.phone')}
          autoComplete="off"
        />
        {owner && (
          <Panel>
            <AppText variant="bodyMedium" color="onSurfaceVariant">
              {t('contacts.noticeHint', { sender: owner.displayName ?? owner.maskedPhone })}
            </AppText>
          </Panel>
        )}
      </ScrollContent>
      <UnsavedChangesGuard hasChanges={formState.isDirty && !submission.isBusy} />
    </ScreenFrame>
  );
}
