import { defineTexts } from './defineTexts';

export const orderTexts = defineTexts({ en: {}, hi: {} });
