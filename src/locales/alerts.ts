import { defineTexts } from './defineTexts';

export const alertTexts = defineTexts({ en: {}, hi: {} });
