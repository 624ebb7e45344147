import { createSearchMatcher } from './search';

test.each([
  ['ısıtıcı', 'Isıtıcı'],
  ['isitici', 'Isıtıcı'],
  ['isviçre', 'İsviçre frangı'],
])('matches the Turkish query %j to %j', (query, text) => {
  expect(createSearchMatcher(query)(text)).toBe(true);
});

test('requires every word of the query', () => {
  expect(createSearchMatcher('casio lamp')('Casio watch')).toBe(false);
});
