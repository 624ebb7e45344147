import { act, screen } from '@testing-library/react-native';
import { BILLING_SCENARIO_KEY } from '../../../dev/billing/createLocalBilling';
import { createTestServices, pressControl, renderApp } from '../../../test/app';
import { ApiError } from '../../services';
import type { PurchaseResult } from '../../types/billing';
import type { AppServices } from '../../types/services';

const EXHAUSTED_QUOTA = {
  scansUsed: 5,
  scansLeft: 0,
  resetsAt: new Date(2099, 1, 1).toISOString(),
};
const ENTITLEMENT = { planId: 'pro_weekly', expiresAt: '2099-01-01T00:00:00.000Z' };

function createServicesWithoutScans() {
  const services = createTestServices();
  services.api.getQuota.mockResolvedValue(EXHAUSTED_QUOTA);
  return services;
}

async function openPaywallFromScan(services: AppServices) {
  await renderApp(services);
  await screen.findByText('0 free scans left');
  await pressControl('Scan an item');
}

test('resumes the scan after a purchase', async () => {
  await openPaywallFromScan(createServicesWithoutScans());

  await pressControl('Subscribe for $4.99 per week');

  expect(await screen.findByRole('button', { name: 'Take photo' })).toBeOnTheScreen();
});

test('values the photo that a 429 response interrupted after a purchase', async () => {
  const services = createTestServices();
  services.api.createValuation.mockRejectedValueOnce(new ApiError('quota_exceeded'));
  await renderApp(services);
  await pressControl('Scan an item');
  await pressControl('Take photo');

  await pressControl(/^Subscribe/);

  expect(await screen.findByTestId('resale-range')).toHaveTextContent('$40 – $60');
});

test('returns to Home with the Pro badge when no scan opened it', async () => {
  await renderApp(createTestServices());
  await pressControl('Get unlimited');

  await pressControl(/^Subscribe/);

  expect(await screen.findByText('Pro')).toBeOnTheScreen();
});

test('purchases the selected plan', async () => {
  const services = createServicesWithoutScans();
  await openPaywallFromScan(services);

  await pressControl('Yearly', 'radio');
  await pressControl('Subscribe for $39.99 per year');

  expect(await services.billing.getEntitlement()).toMatchObject({ planId: 'pro_yearly' });
});

test('applies a purchase that completes after the paywall was closed', async () => {
  const services = createServicesWithoutScans();
  let resolvePurchase: (result: PurchaseResult) => void;
  services.billing.purchase = () => new Promise(resolve => (resolvePurchase = resolve));
  await openPaywallFromScan(services);
  await pressControl(/^Subscribe/);
  await pressControl('Close');

  await act(async () => resolvePurchase({ status: 'purchased', entitlement: ENTITLEMENT }));

  expect(await screen.findByText('Pro')).toBeOnTheScreen();
});

test('stays open without an error after a canceled purchase', async () => {
  const services = createServicesWithoutScans();
  services.device.storedValues.set(BILLING_SCENARIO_KEY, 'cancel');
  await openPaywallFromScan(services);

  await pressControl(/^Subscribe/);

  expect(
    await screen.findByRole('button', { name: /^Subscribe/, disabled: false }),
  ).toBeOnTheScreen();
  expect(screen.queryByText(/didn’t go through/)).toBeNull();
});

test('reports a failed purchase', async () => {
  const services = createServicesWithoutScans();
  services.device.storedValues.set(BILLING_SCENARIO_KEY, 'failure');
  await openPaywallFromScan(services);

  await pressControl(/^Subscribe/);

  expect(await screen.findByText(/The purchase didn’t go through/)).toBeOnTheScreen();
});

test('resumes the scan after a restore', async () => {
  const services = createServicesWithoutScans();
  services.billing.restore = async () => ENTITLEMENT;
  await openPaywallFromScan(services);

  await pressControl('Restore purchases');

  expect(await screen.findByRole('button', { name: 'Take photo' })).toBeOnTheScreen();
});

test('ignores a restored entitlement that has expired', async () => {
  const services = createServicesWithoutScans();
  services.billing.restore = async () => ({
    ...ENTITLEMENT,
    expiresAt: '2020-01-01T00:00:00.000Z',
  });
  await openPaywallFromScan(services);

  await pressControl('Restore purchases');

  expect(await screen.findByText(/No active subscription/)).toBeOnTheScreen();
});

test('loads the plans on a retry', async () => {
  const services = createServicesWithoutScans();
  jest.spyOn(services.billing, 'getPlans').mockRejectedValueOnce(new Error('Store unavailable'));
  await openPaywallFromScan(services);

  await pressControl('Try again');

  expect(await screen.findAllByRole('radio')).toHaveLength(2);
});

describe('without billing', () => {
  test('says that purchases are unavailable', async () => {
    await openPaywallFromScan({ ...createServicesWithoutScans(), billing: null });

    expect(screen.getByText('Purchases are unavailable')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Subscribe|Restore/ })).toBeNull();
  });

  test('shows the date on which the quota resets', async () => {
    await openPaywallFromScan({ ...createServicesWithoutScans(), billing: null });

    expect(screen.getByText('You get 5 free scans again on Feb 1, 2099.')).toBeOnTheScreen();
  });
});
