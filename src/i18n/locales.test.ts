import { LANGUAGES } from '@tagworth/contract';
import { createI18n } from './createI18n';
import { RESOURCES } from './locales';

const PLURAL_SUFFIX_PATTERN = /_(zero|one|two|few|many|other)$/;
const PLACEHOLDER_PATTERN = /\{+[^{}]*\}+/g;

function flattenMessages(resource, prefix = '') {
  return Object.entries(resource).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenMessages(value, `${prefix}${key}.`),
  );
}

const getMessages = language => Object.fromEntries(flattenMessages(RESOURCES[language]));
const isPluralKey = key => PLURAL_SUFFIX_PATTERN.test(key);
const extractPlaceholders = message => (message.match(PLACEHOLDER_PATTERN) ?? []).sort();

function diffKeys(actualKeys, expectedKeys) {
  return {
    missing: expectedKeys.filter(key => !actualKeys.includes(key)),
    extra: actualKeys.filter(key => !expectedKeys.includes(key)),
  };
}

const englishMessages = getMessages('en');
const englishKeys = Object.keys(englishMessages);

describe.each(LANGUAGES)('the %s locale', language => {
  const messages = getMessages(language);
  const keys = Object.keys(messages);

  it('has the same non-plural keys as English', () => {
    const actualKeys = keys.filter(key => !isPluralKey(key));
    const expectedKeys = englishKeys.filter(key => !isPluralKey(key));

    expect(diffKeys(actualKeys, expectedKeys)).toEqual({ missing: [], extra: [] });
  });

  it('has one form of each plural key per CLDR plural category', () => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const expectedKeys = englishKeys
      .filter(key => key.endsWith('_other'))
      .flatMap(key => pluralCategories.map(category => key.replace(/other$/, category)));

    expect(diffKeys(keys.filter(isPluralKey), expectedKeys)).toEqual({ missing: [], extra: [] });
  });

  it('has the same placeholders and formats as English', () => {
    for (const key of keys) {
      const englishMessage = englishMessages[key.replace(PLURAL_SUFFIX_PATTERN, '_other')] ?? '';

      expect({ [key]: extractPlaceholders(messages[key]) }).toEqual({
        [key]: extractPlaceholders(englishMessage),
      });
    }
  });

  it('has no empty message', () => {
    expect(keys.filter(key => messages[key].trim() === '')).toEqual([]);
  });
});

// The Jest setup deletes the Intl APIs that Hermes lacks, then imports the app's polyfills.
describe('plural resolution on Hermes', () => {
  it('uses the Intl.PluralRules polyfill', () => {
    expect(Intl.PluralRules).toHaveProperty('polyfill', true);
  });

  it.each([
    [1, '1 przedmiot'],
    [2, '2 przedmioty'],
    [5, '5 przedmiotów'],
    [12, '12 przedmiotów'],
    [22, '22 przedmioty'],
  ])('selects the Polish form for a count of %i', (count, expected) => {
    expect(createI18n('pl').t('items:count', { count })).toBe(expected);
  });
});
