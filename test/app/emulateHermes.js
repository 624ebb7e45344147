// Removes the APIs that Node has and Hermes lacks, so that code relying on one fails in tests.

for (const name of [
  'PluralRules',
  'DisplayNames',
  'Segmenter',
  'RelativeTimeFormat',
  'ListFormat',
  'Locale',
]) {
  delete Intl[name];
}
delete Intl.NumberFormat.prototype.formatToParts;
delete Array.prototype.toSorted;
delete Object.groupBy;
delete global.structuredClone;
delete global.TextDecoder;

// On the phone, react-native-get-random-values provides this one method through a native module.
const { webcrypto } = require('node:crypto');
Object.defineProperty(global, 'crypto', {
  configurable: true,
  value: { getRandomValues: array => webcrypto.getRandomValues(array) },
});
