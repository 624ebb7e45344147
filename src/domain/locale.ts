import { type Language, languageSchema } from '@tagworth/contract';
import type { DeviceLocale } from '../types/device';

function parseLanguageTag(languageTag: string): Language | undefined {
  return languageSchema.safeParse(languageTag.split('-')[0]).data;
}

/** Returns the device's most preferred language that the app supports, or English. */
export function getDeviceLanguage({ languageTags }: DeviceLocale): Language {
  return languageTags.map(parseLanguageTag).find(Boolean) ?? 'en';
}

/** Returns the locale for numbers and dates: the device's variant of `language` (de-CH), if any. */
export function getFormatLocale(language: Language, { languageTags }: DeviceLocale): string {
  return languageTags.find(languageTag => parseLanguageTag(languageTag) === language) ?? language;
}

/** `percent` ranges from 0 to 100. */
export function formatPercent(percent: number, locale: string): string {
  return (percent / 100).toLocaleString(locale, { style: 'percent' });
}
