// Entry points import this file first. Hermes has no Intl.PluralRules, and without it i18next
// silently selects the wrong plural form.
import 'intl-pluralrules';
