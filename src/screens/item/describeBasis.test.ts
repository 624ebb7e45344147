import type { Basis } from '@tagworth/contract';
import { createI18n } from '../../i18n';
import { describeBasis } from './describeBasis';

const t = createI18n('en').getFixedT('en', 'item');

const BASIS: Basis = {
  level: 'model',
  kind: 'sales',
  count: 1212,
  firstMonth: '2026-04',
  lastMonth: '2026-07',
  marketplaces: ['eBay'],
  market: 'US',
};

test('names the count, marketplace, period and market of sales', () => {
  expect(describeBasis(BASIS, t, 'en')).toEqual({
    summary: '1,212 sales of this model',
    details: 'eBay · April 2026 to July 2026 · US market',
  });
});

test('does not call asking prices sales', () => {
  const { summary } = describeBasis({ ...BASIS, kind: 'asking', level: 'type', count: 8 }, t, 'en');
  expect(summary).toBe('8 asking prices for this kind of item');
});

test('names a single month once', () => {
  const { details } = describeBasis({ ...BASIS, firstMonth: '2026-07', market: null }, t, 'en');
  expect(details).toBe('eBay · July 2026');
});

test('calls a catalog price an estimate', () => {
  expect(describeBasis({ ...BASIS, kind: 'estimate' }, t, 'en').details).toMatch(/^An estimate/);
});
