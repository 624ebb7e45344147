// The phone entry points import this file first. Hermes has neither `crypto.getRandomValues`,
// which UUIDs need, nor `Intl.PluralRules`, without which i18next selects the wrong plural form.
import 'react-native-get-random-values';
import 'intl-pluralrules';
