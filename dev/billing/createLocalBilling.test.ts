import { createMemoryStorage } from '../../test/stand-in-backend/createMemoryStorage';
import { BILLING_SCENARIO_KEY, createLocalBilling } from './createLocalBilling';

function createBillingWithScenario(scenario: string) {
  return createLocalBilling(createMemoryStorage({ [BILLING_SCENARIO_KEY]: scenario }));
}

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-10T12:00:00Z') }));
afterEach(() => jest.useRealTimers());

test('offers a weekly and a yearly plan', async () => {
  const plans = await createLocalBilling(createMemoryStorage()).getPlans();

  expect(plans.map(plan => plan.period)).toEqual(['weekly', 'yearly']);
});

test.each([
  ['pro_weekly', '2027-01-17T12:00:00.000Z'],
  ['pro_yearly', '2028-01-10T12:00:00.000Z'],
])('a purchase of %s expires at %s', async (planId, expiresAt) => {
  const result = await createLocalBilling(createMemoryStorage()).purchase(planId);

  expect(result).toEqual({ status: 'purchased', entitlement: { planId, expiresAt } });
});

test('restores a purchase after a restart', async () => {
  const storage = createMemoryStorage();
  await createLocalBilling(storage).purchase('pro_weekly');

  expect(await createLocalBilling(storage).restore()).toMatchObject({ planId: 'pro_weekly' });
});

test('returns no entitlement from its expiry time on', async () => {
  const billing = createLocalBilling(createMemoryStorage());
  await billing.purchase('pro_weekly');

  jest.setSystemTime(new Date('2027-01-17T12:00:00Z'));

  expect(await billing.getEntitlement()).toBeNull();
});

test('rejects an unknown planId', async () => {
  const billing = createLocalBilling(createMemoryStorage());

  await expect(billing.purchase('pro_monthly')).rejects.toThrow('Unknown planId "pro_monthly"');
});

test('the cancel scenario grants no entitlement', async () => {
  const billing = createBillingWithScenario('cancel');

  expect(await billing.purchase('pro_weekly')).toEqual({ status: 'canceled' });
  expect(await billing.getEntitlement()).toBeNull();
});

test('the failure scenario grants no entitlement', async () => {
  const billing = createBillingWithScenario('failure');

  await expect(billing.purchase('pro_weekly')).rejects.toThrow('Purchase failed');
  expect(await billing.getEntitlement()).toBeNull();
});

test('the failure scenario rejects a restore', async () => {
  await expect(createBillingWithScenario('failure').restore()).rejects.toThrow('Restore failed');
});

test('the expiry scenario grants an entitlement for one minute', async () => {
  const billing = createBillingWithScenario('expiry');

  await billing.purchase('pro_yearly');

  expect(await billing.getEntitlement()).toMatchObject({ expiresAt: '2027-01-10T12:01:00.000Z' });
});

test('rejects an unknown scenario', async () => {
  await expect(createBillingWithScenario('cancelled').purchase('pro_weekly')).rejects.toThrow(
    'Invalid option',
  );
});
