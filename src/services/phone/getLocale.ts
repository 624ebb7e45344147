import { getCountry, getCurrencies, getLocales, getTimeZone } from 'react-native-localize';
import type { DeviceLocale } from '../../types/device';

/** `getCountry` returns this code for the Latin America region (es-419), which is no country. */
const NON_COUNTRY_CODE = 'UN';

export function getLocale(): DeviceLocale {
  const country = getCountry();
  return {
    languageTags: getLocales().map(locale => locale.languageTag),
    region: country === NON_COUNTRY_CODE ? null : country,
    currency: getCurrencies()[0] ?? null,
    timeZone: getTimeZone(),
  };
}
