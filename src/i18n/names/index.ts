import type { Currency, Language } from '@tagworth/contract';
import currencyNames from './currencyNames.json';

// These names are data because Hermes has no `Intl.DisplayNames`.

/** Each name is in its own language, so that a user can find it whatever the app's language is. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  es: 'Español',
  fr: 'Français',
  de: 'Deutsch',
  it: 'Italiano',
  pt: 'Português',
  nl: 'Nederlands',
  pl: 'Polski',
  tr: 'Türkçe',
  ja: '日本語',
  ko: '한국어',
  zh: '简体中文',
};

/** From Unicode CLDR 48 (Unicode License v3), with the first letter in uppercase. */
export const CURRENCY_NAMES: Record<Language, Record<Currency, string>> = currencyNames;
