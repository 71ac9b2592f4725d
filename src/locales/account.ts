import type { AccountErrorCode } from '@dastak/domain/account/errorCodes';
import { defineTexts, type ErrorTexts } from './defineTexts';

export const accountTexts = defineTexts({ en: {}, hi: {} });

export const accountErrorTexts: ErrorTexts<AccountErrorCode> = { en: {}, hi: {} };
