import type { StickerErrorCode } from '@dastak/domain/stickers/errorCodes';
import { defineTexts, type ErrorTexts } from './defineTexts';

export const stickerTexts = defineTexts({ en: {}, hi: {} });

export const stickerErrorTexts: ErrorTexts<StickerErrorCode> = { en: {}, hi: {} };
