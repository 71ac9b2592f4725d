import { failWith } from '@dastak/domain/errors';
import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { ActionButton } from '@/components/ActionButton';
import { AppText } from '@/components/AppText';
import { Panel } from '@/components/Card';
import { FormTextField } from '@/components/FormTextField';
import { ScreenFooter } from '@/components/ScreenFrame';
import { ScrollContent } from '@/components/ScrollContent';

/** Not trimmed: a space can be part of a password. */
const passwordSchema = z.object({ password: z.string().min(1, failWith('required')) });

interface PdfPasswordFormProps {
  /** Empty before the first attempt. */
  rejectedPassword: string;
  onSubmit: (password: string) => void;
}

export function PdfPasswordForm({
  rejectedPassword,
  onSubmit,
}: PdfPasswordFormProps): ReactElement {
  const { t } = useTranslation();
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(passwordSchema),
    defaultValues: { password: rejectedPassword },
  });
  const submitForm = (): void => void handleSubmit(({ password }) => onSubmit(password))();

  useEffect(() => {
    if (rejectedPassword !== '') setError('password', { message: 'vaultPasswordIncorrect' });
  }, [rejectedPassword, setError]);

  return (
    <>
      <ScrollContent isForm>
        <AppText role="heading" variant="headlineSmall">
          {t('vault.passwordTitle')}
        </AppText>
        <FormTextField
          control={control}
          name="password"
          label={t('vault.passwordLabel')}
          secureTextEntry
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="go"
          onSubmitEditing={submitForm}
        />
        <Panel>
          <AppText variant="bodyMedium" color="onSurfaceVariant">
            {t('vault.passwordBody')}
          </AppText>
        </Panel>
      </ScrollContent>
      <ScreenFooter isForm>
        <ActionButton label={t('vault.openPdf')} onPress={submitForm} />
      </ScreenFooter>
    </>
  );
}
