import { displayNameSchema } from '@dastak/domain/owner';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FormScreen } from '@/components/FormScreen';
import { FormTextField } from '@/components/FormTextField';
import { useAction } from '@/hooks/useAction';
import { useOwner, useOwnerScope } from '@/hooks/useAppContext';
import { useCloseScreen } from '@/hooks/useCloseScreen';
import { updateOwner } from '@/services/firebase/ownerRepository';

const formSchema = z.object({ displayName: displayNameSchema });

export function DisplayNameScreen(): ReactElement {
  const { t } = useTranslation();
  const scope = useOwnerScope();
  const closeScreen = useCloseScreen();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { displayName: useOwner()?.displayName ?? '' },
  });
  const saving = useAction(
    handleSubmit(async ({ displayName }) => {
      await updateOwner(scope, { displayName: displayName === '' ? null : displayName });
      closeScreen(t('common.saved'));
    }),
  );

  return (
    <FormScreen
      title={t('settings.profile')}
      submitButton={{ label: t('common.save'), isBusy: saving.isBusy, onPress: saving.start }}
      hasChanges={formState.isDirty}
    >
      <FormTextField
        control={control}
        name="displayName"
        label={t('settings.name')}
        hint={t('settings.nameHint')}
        autoComplete="name"
        autoCapitalize="words"
        autoFocus
      />
    </FormScreen>
  );
}
