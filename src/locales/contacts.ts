import { defineTexts } from './defineTexts';

export const contactTexts = defineTexts({ en: {}, hi: {} });
