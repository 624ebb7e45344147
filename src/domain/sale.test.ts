import { convertSale, type Sale } from './sale';

const SALE: Sale = { amount: 90, currency: 'EUR', rate: 0.9, soldAt: '2027-01-05T10:00:00.000Z' };

test('keeps the amount in the currency of the sale after a rate change', () => {
  expect(convertSale(SALE, { currency: 'EUR', rate: 0.7 })).toBe(90);
});

test('converts to another currency through the rate of the day of the sale', () => {
  expect(convertSale(SALE, { currency: 'JPY', rate: 150 })).toBe(15000);
});
