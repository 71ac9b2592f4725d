import { DomainError, type ErrorCode, type ErrorDetails } from '@dastak/domain/errors';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

/** Returns a function that translates a thrown error, or a validation message that is an `ErrorCode`. */
export function useErrorText(): (error: unknown) => string {
  const { t, i18n } = useTranslation();
  return useCallback(
    (error) => {
      function translate(code: string, details: ErrorDetails = {}): string {
        const knownCode = i18n.exists(`errors.${code}`) ? (code as ErrorCode) : 'invalidInput';
        return t(`errors.${knownCode}`, { replace: details });
      }
      if (error instanceof DomainError) return translate(error.code, error.details);
      return translate(typeof error === 'string' ? error : 'unknown');
    },
    [t, i18n],
  );
}
