import type { DeviceLocale } from '../../../src/types/device';

/** Browsers expose no currency, so it is derived for the main regions of the app's languages. */
// prettier-ignore
const REGION_CURRENCIES: Record<string, string> = {
  AT: 'EUR', AU: 'AUD', BE: 'EUR', BR: 'BRL', CA: 'CAD', CH: 'CHF', CN: 'CNY', DE: 'EUR',
  ES: 'EUR', FR: 'EUR', GB: 'GBP', IE: 'EUR', IN: 'INR', IT: 'EUR', JP: 'JPY', KR: 'KRW',
  MX: 'MXN', NL: 'EUR', PL: 'PLN', PT: 'EUR', TR: 'TRY', US: 'USD',
};

export function getLocale(): DeviceLocale {
  const region = new Intl.Locale(navigator.language).maximize().region ?? '';
  return {
    languageTags: [...navigator.languages],
    // Excludes numeric region codes, such as the 419 of es-419.
    region: /^[A-Z]{2}$/.test(region) ? region : null,
    currency: REGION_CURRENCIES[region] ?? null,
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
  };
}
