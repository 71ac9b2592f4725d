import type { CallErrorCode } from './calls/errorCodes';
import type { ShopErrorCode } from './shop/errorCodes';
import type { StickerErrorCode } from './stickers/errorCodes';
import type { VaultErrorCode } from './vault/errorCodes';

export type CommonErrorCode =
  | 'unknown'
  | 'offline'
  | 'timeout'
  | 'writePending'
  | 'invalidInput'
  | 'unauthenticated'
  | 'notFound'
  | 'rateLimited'
  | 'gatewayUnavailable'
  | 'required'
  | 'textTooLong'
  | 'phoneTooShort'
  | 'phoneTooLong'
  | 'phoneNotIndian'
  | 'phoneNotMobile'
  | 'phoneInvalid'
  | 'codeIncomplete'
  | 'codeIncorrect'
  | 'codeExpired'
  | 'codeLocked'
  | 'vehicleNumberInvalid'
  | 'tagCodeInvalid'
  | 'tagLimitReached';

/** Why an operation or an input was refused. The app has a translation for every code. */
export type ErrorCode =
  CommonErrorCode | CallErrorCode | ShopErrorCode | StickerErrorCode | VaultErrorCode;

/** Values that the translation interpolates, such as `retryAfterMinutes`. Never personal data. */
export type ErrorDetails = Record<string, string | number>;

/** An expected refusal. It crosses from a function to the app with `code` and `details` intact. */
export class DomainError extends Error {
  constructor(
    readonly code: ErrorCode,
    readonly details: ErrorDetails = {},
  ) {
    super(`Refused with code=${code} details=${JSON.stringify(details)}`);
    this.name = 'DomainError';
  }
}

export function hasErrorCode(error: unknown, ...codes: ErrorCode[]): error is DomainError {
  return error instanceof DomainError && codes.includes(error.code);
}

/** Options for a zod check whose issue message is an `ErrorCode`. */
export function failWith(code: ErrorCode): { error: ErrorCode } {
  return { error: code };
}
