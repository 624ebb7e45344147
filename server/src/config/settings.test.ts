import { expect, it } from 'vitest';
import { parseSettings } from './settings';

const VALID_ENVIRONMENT = {
  DATABASE_URL: 'postgresql://localhost/tagworth',
  PORT: '3000',
  PUBLIC_URL: 'https://tagworth.example/',
  MEDIA_DIR: 'media',
};

it('removes the trailing slash from PUBLIC_URL', () => {
  expect(parseSettings(VALID_ENVIRONMENT).publicUrl).toBe('https://tagworth.example');
});

it.each(Object.keys(VALID_ENVIRONMENT))('names %s in one line when it is empty', name => {
  expect(() => parseSettings({ ...VALID_ENVIRONMENT, [name]: '' })).toThrow(
    new RegExp(`^Set ${name} to (a|the) .+\\.$`),
  );
});

it.each([
  ['PORT', '70000'],
  ['DATABASE_URL', 'localhost'],
  ['PUBLIC_URL', 'tagworth.example'],
])('rejects %s=%s', (name, value) => {
  expect(() => parseSettings({ ...VALID_ENVIRONMENT, [name]: value })).toThrow(
    new RegExp(`^Set ${name} to (a|the) `),
  );
});
