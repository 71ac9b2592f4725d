import type { ErrorCode } from '@dastak/domain/errors';
import type { Language } from '@dastak/domain/language';
import { createInstance, type i18n } from 'i18next';
import { accountTexts } from './account';
import { alertTexts } from './alerts';
import { authTexts } from './auth';
import { callErrorTexts, callTexts } from './calls';
import { commonErrorTexts, commonTexts } from './common';
import { contactTexts } from './contacts';
import { orderTexts } from './orders';
import { settingTexts } from './settings';
import { shopErrorTexts, shopTexts } from './shop';
import { stickerErrorTexts, stickerTexts } from './stickers';
import { tagTexts } from './tags';
import { vaultErrorTexts, vaultTexts } from './vault';

const AREA_TEXTS = {
  common: commonTexts,
  auth: authTexts,
  tags: tagTexts,
  stickers: stickerTexts,
  alerts: alertTexts,
  calls: callTexts,
  contacts: contactTexts,
  vault: vaultTexts,
  shop: shopTexts,
  orders: orderTexts,
  account: accountTexts,
  settings: settingTexts,
};

type AreaTexts = { [Area in keyof typeof AREA_TEXTS]: (typeof AREA_TEXTS)[Area]['en'] };
type Texts = AreaTexts & { errors: Record<ErrorCode, string> };

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Texts };
  }
}

export function collectTexts(language: Language): Texts {
  const areaEntries = Object.entries(AREA_TEXTS).map(([area, texts]) => [area, texts[language]]);
  return {
    ...(Object.fromEntries(areaEntries) as AreaTexts),
    errors: {
      ...commonErrorTexts[language],
      ...stickerErrorTexts[language],
      ...callErrorTexts[language],
      ...vaultErrorTexts[language],
      ...shopErrorTexts[language],
    },
  };
}

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    resources: { en: { translation: collectTexts('en') }, hi: { translation: collectTexts('hi') } },
    initAsync: false,
    // React Native renders strings as text, so HTML escaping would show as entities.
    interpolation: { escapeValue: false },
  });
  return instance;
}
