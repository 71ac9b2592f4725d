import { addEmergencyContactContract } from '@dastak/domain/calls/contracts';
import { newContactSchema } from '@dastak/domain/calls/emergencyContact';
import { hasErrorCode } from '@dastak/domain/errors';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { AppText } from '@/components/AppText';
import { Panel } from '@/components/Card';
import { FormScreen } from '@/components/FormScreen';
import { FormPhoneField, FormTextField } from '@/components/FormTextField';
import { useAction } from '@/hooks/useAction';
import { useDependencies, useOwner, useShowNotice } from '@/hooks/useAppContext';
import { useCloseScreen } from '@/hooks/useCloseScreen';
import { preventLineBreaks } from '@/locales/preventLineBreaks';
import { callFunction } from '@/services/firebase/callFunction';

export function CreateContactScreen(): ReactElement {
  const { t } = useTranslation();
  const dependencies = useDependencies();
  const owner = useOwner();
  const showNotice = useShowNotice();
  const closeScreen = useCloseScreen();
  const { control, handleSubmit, formState, setError, setFocus } = useForm({
    resolver: zodResolver(newContactSchema),
    defaultValues: { name: '', phone: '' },
  });

  async function addContact(contact: z.output<typeof newContactSchema>): Promise<void> {
    const { isNoticeSent } = await callFunction(dependencies, addEmergencyContactContract, contact);
    if (isNoticeSent) closeScreen(t('contacts.added', { name: contact.name }));
    else closeScreen(t('contacts.addedWithoutNotice', { name: contact.name }), 'error');
  }

  const submission = useAction(handleSubmit(addContact), {
    onError(errorText, error) {
      if (hasErrorCode(error, 'contactDuplicate', 'contactIsOwner'))
        setError('phone', { message: error.code }, { shouldFocus: true });
      else showNotice({ tone: 'error', text: errorText });
    },
  });

  return (
    <FormScreen
      title={t('contacts.add')}
      submitButton={{
        label: t('common.save'),
        isBusy: submission.isBusy,
        onPress: submission.start,
      }}
      hasChanges={formState.isDirty}
    >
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
            {t('contacts.noticeHint', {
              sender: owner.displayName ?? preventLineBreaks(owner.maskedPhone),
            })}
          </AppText>
        </Panel>
      )}
    </FormScreen>
  );
}
