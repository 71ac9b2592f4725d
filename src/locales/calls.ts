import type { CallErrorCode } from '@dastak/domain/calls/errorCodes';
import { defineTexts, type ErrorTexts } from './defineTexts';

export const callTexts = defineTexts({ en: {}, hi: {} });

export const callErrorTexts: ErrorTexts<CallErrorCode> = { en: {}, hi: {} };
