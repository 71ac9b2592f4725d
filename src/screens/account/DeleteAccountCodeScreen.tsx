import {
  deleteAccountContract,
  requestDeletionCodeContract,
} from '@dastak/domain/account/contracts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OneTimeCodeScreen } from '@/components/OneTimeCodeScreen';
import { useOwner, useOwnerScope, useShowNotice } from '@/hooks/useAppContext';
import { useCodeEntry } from '@/hooks/useCodeEntry';
import { endAuthSession } from '@/services/firebase/authentication';
import { callFunction } from '@/services/firebase/callFunction';

export function DeleteAccountCodeScreen(): ReactElement {
  const { t } = useTranslation();
  const scope = useOwnerScope();
  const owner = useOwner();
  const showNotice = useShowNotice();
  const entry = useCodeEntry({
    async verifyCode(code) {
      await callFunction(scope, deleteAccountContract, { code });
      await endAuthSession(scope);
      showNotice({ tone: 'success', text: t('account.deleted') });
    },
    resendCode: () => callFunction(scope, requestDeletionCodeContract, {}),
    // SMS autofill alone must not delete an account.
    submitsAutomatically: false,
  });

  return (
    <OneTimeCodeScreen
      title={t('account.deleteTitle')}
      offlineHint={t('account.offlineHint')}
      entry={entry}
      sentToText={t('account.codeSentTo')}
      phone={owner?.maskedPhone}
      submitButton={{
        variant: 'destructive',
        icon: 'trash-can-outline',
        label: t('account.deleteAccount'),
      }}
    />
  );
}
