import { VALUATION } from '../../test/stand-in-backend/responses';
import { itemValued } from './actions';
import { ratesSlice } from './ratesSlice';

const STORED_TABLE = { date: '2027-01-05', rates: { EUR: 0.9 } };

function reduceValuation(ratesDate: string) {
  const valuation = { ...VALUATION, ratesDate, rates: { EUR: 0.8 } };
  return ratesSlice.reducer(STORED_TABLE, itemValued({ itemId: 'item', valuation }));
}

test('adopts the newer rate table of a valuation', () => {
  expect(reduceValuation('2027-01-06')).toEqual({ date: '2027-01-06', rates: { EUR: 0.8 } });
});

test('ignores the older rate table of a replayed valuation', () => {
  expect(reduceValuation('2027-01-04')).toEqual(STORED_TABLE);
});
