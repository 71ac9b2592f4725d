import { hasErrorCode } from '@dastak/domain/errors';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/ActionButton';
import { InlineNotice } from '@/components/InlineNotice';
import { OneTimeCodeScreen } from '@/components/OneTimeCodeScreen';
import { ScreenFrame } from '@/components/ScreenFrame';
import { EmptyState } from '@/components/ScreenStates';
import { useAction } from '@/hooks/useAction';
import { useIsOffline, useOwner } from '@/hooks/useAppContext';
import { useCodeEntry } from '@/hooks/useCodeEntry';
import type { ScreenProps } from '@/navigation/routes';
import { useVaultAccess } from './useVaultAccess';

interface CodeFormProps {
  title: string;
  verifyCode: (code: string) => Promise<void>;
  resendCode: () => Promise<void>;
}

function CodeForm({ title, ...codeActions }: CodeFormProps): ReactElement {
  const { t } = useTranslation();
  const owner = useOwner();
  const entry = useCodeEntry(codeActions);
  return (
    <OneTimeCodeScreen
      title={t('vault.codeTitle')}
      offlineHint={t('vault.offlineHint')}
      entry={entry}
      sentToText={t('vault.codeSentTo')}
      phone={owner?.maskedPhone}
      submitButton={{ label: t('vault.showDocument') }}
    >
      <InlineNotice
        tone="neutral"
        icon="timer-lock-outline"
        text={t('vault.codeScope', { title })}
      />
    </OneTimeCodeScreen>
  );
}

function LockedCodeState({ resendCode }: Pick<CodeFormProps, 'resendCode'>): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const resending = useAction(resendCode);
  return (
    <ScreenFrame
      isForm
      title={t('vault.codeTitle')}
      offlineHint={t('vault.offlineHint')}
      footer={
        <ActionButton
          label={t('common.resendCode')}
          isBusy={resending.isBusy}
          isDisabled={isOffline}
          onPress={resending.start}
        />
      }
    >
      <EmptyState
        tone="error"
        icon="lock-alert-outline"
        title={t('vault.codeLockedTitle')}
        body={t('vault.codeLockedBody')}
      />
    </ScreenFrame>
  );
}

/** Opened after the first code has been sent. */
export function VaultCodeScreen({ navigation, route }: ScreenProps<'VaultCode'>): ReactElement {
  const access = useVaultAccess(route.params.docId);
  const [isCodeLocked, setIsCodeLocked] = useState(false);

  async function verifyCode(code: string): Promise<void> {
    try {
      await access.verifyCode(code);
    } catch (error) {
      if (hasErrorCode(error, 'codeLocked', 'codeExpired')) access.lockDocument();
      setIsCodeLocked(hasErrorCode(error, 'codeLocked'));
      throw error;
    }
    if (navigation.isFocused()) navigation.replace('VaultViewer', route.params);
  }

  async function resendCode(): Promise<void> {
    await access.sendCode();
    setIsCodeLocked(false);
  }

  return isCodeLocked ? (
    <LockedCodeState resendCode={resendCode} />
  ) : (
    <CodeForm title={route.params.title} verifyCode={verifyCode} resendCode={resendCode} />
  );
}
