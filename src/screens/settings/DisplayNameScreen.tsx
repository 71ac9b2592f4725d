import { displayNameSchema } from '@dastak/domain/owner';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { ActionButton } from '@/components/ActionButton';
import { UnsavedChangesGuard } from '@/components/AppDialog';
import { FormTextField } from '@/components/FormTextField';
import { ScreenFrame, ScrollContent } from '@/components/ScreenFrame';
import { useAction } from '@/hooks/useAction';
import { useIsOffline, useOwner, useOwnerScope, useShowNotice } from '@/hooks/useAppContext';
import type { ScreenProps } from '@/navigation/routes';
import { updateOwner } from '@/services/firebase/ownerRepository';

const formSchema = z.object({ displayName: displayNameSchema });

export function DisplayNameScreen({ navigation }: ScreenProps<'DisplayName'>): ReactElement {
  const { t } = useTranslation();
  const scope = useOwnerScope();
  const isOffline = useIsOffline();
  const showNotice = useShowNotice();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { displayName: useOwner()?.displayName ?? '' },
  });
  const saving = useAction(
    handleSubmit(async ({ displayName }) => {
      await updateOwner(scope, { displayName: displayName === '' ? null : displayName });
      showNotice({ tone: 'success', text: t('common.saved') });
      navigation.goBack();
    }),
  );

  return (
    <ScreenFrame
      title={t('settings.profile')}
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
        <FormTextField
          control={control}
          name="displayName"
          label={t('settings.name')}
          hint={t('settings.nameHint')}
          autoComplete="name"
          autoCapitalize="words"
          autoFocus
        />
      </ScrollContent>
      <UnsavedChangesGuard hasChanges={formState.isDirty && !saving.isBusy} />
    </ScreenFrame>
  );
}
