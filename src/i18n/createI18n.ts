import { createInstance, type i18n as I18n } from 'i18next';

import type { Language } from '@/domain/language';

import { en } from './en';
import { ko } from './ko';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

// Hermes has no Intl.PluralRules, so i18next applies the English plural rule to both languages on
// the phone. Korean therefore defines the `_one` keys as well.
export function createI18n(language: Language): I18n {
  const i18n = createInstance();
  void i18n.init({
    lng: language,
    resources: { en: { translation: en }, ko: { translation: ko } },
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return i18n;
}
