import { CODE_LENGTH } from '@dastak/domain/auth/oneTimeCode';
import { DomainError, hasErrorCode } from '@dastak/domain/errors';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from './useAction';
import { useShowNotice } from './useAppContext';

export interface CodeEntry {
  code: string;
  /** Submits the code when it becomes complete, unless `submitsAutomatically` is false. */
  setCode: (code: string) => void;
  submit: () => void;
  resend: () => void;
  /** Epoch milliseconds of the latest send. */
  sentAt: number;
  errorText: string | undefined;
  isVerifying: boolean;
  isResending: boolean;
}

interface CodeEntryOptions {
  verifyCode: (code: string) => Promise<unknown>;
  resendCode: () => Promise<unknown>;
  submitsAutomatically?: boolean;
}

/** The state of a one-time code form. Mount it after the first code has been sent. */
export function useCodeEntry({
  verifyCode,
  resendCode,
  submitsAutomatically = true,
}: CodeEntryOptions): CodeEntry {
  const { t } = useTranslation();
  const showNotice = useShowNotice();
  const [code, setStoredCode] = useState('');
  const [sentAt, setSentAt] = useState(Date.now);
  const [errorText, setErrorText] = useState<string>();

  function showError(text: string, error: unknown): void {
    setErrorText(text);
    if (hasErrorCode(error, 'codeIncorrect', 'codeExpired', 'codeLocked')) setStoredCode('');
  }

  const verification = useAction(
    async (submittedCode: string) => {
      if (submittedCode.length < CODE_LENGTH) throw new DomainError('codeIncomplete');
      await verifyCode(submittedCode);
    },
    { onError: showError },
  );

  const resending = useAction(
    async () => {
      await resendCode();
      setSentAt(Date.now());
      setStoredCode('');
      setErrorText(undefined);
      showNotice({ tone: 'success', text: t('common.codeResent') });
    },
    { onError: showError },
  );

  function setCode(nextCode: string): void {
    if (nextCode === code) return;
    setStoredCode(nextCode);
    setErrorText(undefined);
    if (submitsAutomatically && nextCode.length === CODE_LENGTH) verification.start(nextCode);
  }

  return {
    code,
    setCode,
    submit: () => verification.start(code),
    resend: resending.start,
    sentAt,
    errorText,
    isVerifying: verification.isBusy,
    isResending: resending.isBusy,
  };
}
