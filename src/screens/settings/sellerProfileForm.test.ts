import type { SellerTerms } from '@tagworth/contract';
import { createFormValues, createSellerProfile } from './sellerProfileForm';

test.each<SellerTerms>([
  {},
  { pickup: true, shipping: false },
  { pickup: false, shipping: true },
  { pickup: true, shipping: true },
  { offers: 'welcome', note: 'Smoke-free home.' },
])('round-trips the terms %j', terms => {
  const profile = { categories: [], marketplaces: [], terms };

  expect(createSellerProfile(createFormValues(profile))).toStrictEqual(profile);
});
