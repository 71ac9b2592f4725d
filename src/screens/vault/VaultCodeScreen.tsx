import { hasErrorCode } from '@dastak/domain/errors';
import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionButton } from '@/components/ActionButton';
import { AppText } from '@/components/AppText';
import { InlineNotice } from '@/components/InlineNotice';
import { OneTimeCodeField } from '@/components/OneTimeCodeField';
import { ScreenFrame, ScrollContent } from '@/components/ScreenFrame';
import { EmptyState } from '@/components/ScreenStates';
import { useAction } from '@/hooks/useAction';
import { useIsOffline, useOwner } from '@/hooks/useAppContext';
import { useCodeEntry } from '@/hooks/useCodeEntry';
import type { ScreenProps } from '@/navigation/routes';
import { useVaultAccess } from './useVaultAccess';

interface CodeFrameProps extends PropsWithChildren {
  label: string;
  isBusy: boolean;
  onPress: () => void;
}

/** The screen around `children`. The other props describe its main button. */
function CodeFrame({ children, ...buttonProps }: CodeFrameProps): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  return (
    <ScreenFrame
      title={t('vault.codeTitle')}
      offlineHint={t('vault.offlineHint')}
      footer={<ActionButton {...buttonProps} isDisabled={isOffline} />}
    >
      {children}
    </ScreenFrame>
  );
}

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
    <CodeFrame label={t('vault.showDocument')} isBusy={entry.isVerifying} onPress={entry.submit}>
      <ScrollContent isForm>
        <View>
          <AppText color="onSurfaceVariant">{t('vault.codeSentTo')}</AppText>
          <AppText variant="headlineSmall">{owner?.maskedPhone}</AppText>
        </View>
        <OneTimeCodeField entry={entry} />
        <InlineNotice
          tone="neutral"
          icon="timer-lock-outline"
          text={t('vault.codeScope', { title })}
        />
      </ScrollContent>
    </CodeFrame>
  );
}

function LockedCodeState({ resendCode }: Pick<CodeFormProps, 'resendCode'>): ReactElement {
  const { t } = useTranslation();
  const resending = useAction(resendCode);
  return (
    <CodeFrame label={t('common.resendCode')} isBusy={resending.isBusy} onPress={resending.start}>
      <EmptyState
        tone="error"
        icon="lock-alert-outline"
        title={t('vault.codeLockedTitle')}
        body={t('vault.codeLockedBody')}
      />
    </CodeFrame>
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
