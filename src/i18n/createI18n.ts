import type { Language } from '@tagworth/contract';
import { createInstance, type i18n as I18n } from 'i18next';
import { RESOURCES } from './locales';
import type { en } from './locales/en';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

export function createI18n(language: Language): I18n {
  const i18n = createInstance();
  void i18n.init({
    resources: RESOURCES,
    lng: language,
    fallbackLng: 'en',
    defaultNS: 'common',
    initAsync: false,
    // React Native renders strings as text, so HTML escaping would show up as entities.
    interpolation: { escapeValue: false },
  });
  return i18n;
}
