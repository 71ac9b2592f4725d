import { defineTexts } from './defineTexts';

export const settingTexts = defineTexts({ en: {}, hi: {} });
