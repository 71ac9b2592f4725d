import type { VaultErrorCode } from '@dastak/domain/vault/errorCodes';
import { defineTexts, type ErrorTexts } from './defineTexts';

export const vaultTexts = defineTexts({ en: {}, hi: {} });

export const vaultErrorTexts: ErrorTexts<VaultErrorCode> = { en: {}, hi: {} };
