import { requestCodeContract } from '@dastak/domain/auth/contracts';
import { formatMobileNumber } from '@dastak/domain/phoneNumber';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionButton } from '@/components/ActionButton';
import { AppText } from '@/components/AppText';
import { OneTimeCodeField } from '@/components/OneTimeCodeField';
import { ScreenFrame, ScrollContent } from '@/components/ScreenFrame';
import { useDependencies, useLanguage } from '@/hooks/useAppContext';
import { useCodeEntry } from '@/hooks/useCodeEntry';
import type { ScreenProps } from '@/navigation/routes';
import { signInWithCode } from '@/services/firebase/authentication';
import { callFunction } from '@/services/firebase/callFunction';

export function SignInCodeScreen({ route }: ScreenProps<'SignInCode'>): ReactElement {
  const { t } = useTranslation();
  const { phone } = route.params;
  const dependencies = useDependencies();
  const language = useLanguage();
  const entry = useCodeEntry({
    verifyCode: (code) => signInWithCode(dependencies, { phone, code, language }),
    resendCode: () => callFunction(dependencies, requestCodeContract, { phone, language }),
  });

  return (
    <ScreenFrame
      title={t('auth.codeTitle')}
      footer={
        <ActionButton label={t('auth.signIn')} isBusy={entry.isVerifying} onPress={entry.submit} />
      }
    >
      <ScrollContent isForm>
        <View>
          <AppText color="onSurfaceVariant">{t('auth.codeSentTo')}</AppText>
          <AppText variant="headlineSmall">{formatMobileNumber(phone)}</AppText>
        </View>
        <OneTimeCodeField entry={entry} />
      </ScrollContent>
    </ScreenFrame>
  );
}
