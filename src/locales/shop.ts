import type { ShopErrorCode } from '@dastak/domain/shop/errorCodes';
import { defineTexts, type ErrorTexts } from './defineTexts';

export const shopTexts = defineTexts({ en: {}, hi: {} });

export const shopErrorTexts: ErrorTexts<ShopErrorCode> = { en: {}, hi: {} };
