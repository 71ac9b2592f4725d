import { requestCodeContract } from '@dastak/domain/auth/contracts';
import { formatMobileNumber } from '@dastak/domain/phoneNumber';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OneTimeCodeScreen } from '@/components/OneTimeCodeScreen';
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
    <OneTimeCodeScreen
      title={t('auth.codeTitle')}
      offlineHint={t('auth.offlineHint')}
      entry={entry}
      sentToText={t('auth.codeSentTo')}
      phone={formatMobileNumber(phone)}
      submitButton={{ label: t('auth.signIn') }}
    />
  );
}
