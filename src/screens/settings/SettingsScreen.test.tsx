import { act, screen, waitFor } from '@testing-library/react-native';
import { BILLING_SCENARIO_KEY } from '../../../dev/billing/createLocalBilling';
import {
  createPricedItem,
  createTestServices,
  enterText,
  pressControl,
  readStoredState,
  renderApp,
} from '../../../test/app';
import { createStandInBackend } from '../../../test/stand-in-backend';
import { PALETTES } from '../../config';
import { ApiError } from '../../services';
import { itemAdded, profileUpdated, selectItems } from '../../store';

async function openSettings(...args: Parameters<typeof renderApp>) {
  await renderApp(...args);
  await pressControl('Settings', 'tab');
}

test('stores the selected language', async () => {
  const services = createTestServices();
  await openSettings(services);

  await pressControl('Language');
  await pressControl('日本語', 'radio');

  expect((await readStoredState(services)).profile.language).toBe('ja');
});

test('applies the dark appearance immediately', async () => {
  await openSettings(createTestServices());

  await pressControl('Dark', 'radio');

  expect(screen.getByText('Appearance')).toHaveStyle({ color: PALETTES.dark.ink });
});

describe('currency', () => {
  test('converts saved prices to the selected currency', async () => {
    const item = createPricedItem({ resaleLow: 40.55 });
    await openSettings(createTestServices({ currency: 'EUR' }), [itemAdded(item)]);

    await pressControl('Currency');
    await pressControl('Japanese Yen', 'radio');
    await pressControl('Back');
    await pressControl('Home', 'tab');

    expect(screen.getByText('¥6,083 – ¥9,000')).toBeOnTheScreen();
  });

  test('shows the date of the rate table', async () => {
    await openSettings(createTestServices());

    await pressControl('Currency');

    expect(screen.getByText(/exchange rates of Jan 1, 2027/)).toBeOnTheScreen();
  });

  test('reports a missing rate table', async () => {
    const services = createTestServices();
    services.api.getRates.mockRejectedValue(new ApiError('timeout'));
    await openSettings(services);

    await pressControl('Currency');

    expect(screen.getByText(/haven’t been downloaded yet/)).toBeOnTheScreen();
  });

  test('reports a currency that has no rate', async () => {
    await openSettings(createTestServices(), [profileUpdated({ currency: 'CHF' })]);

    await pressControl('Currency');

    expect(screen.getByText(/no exchange rate for CHF/)).toBeOnTheScreen();
  });

  test('shows an empty state for a query without results', async () => {
    await openSettings(createTestServices());
    await pressControl('Currency');

    await enterText('Search by name or code', 'bitcoin');

    expect(screen.getByText('No matching currency')).toBeOnTheScreen();
  });
});

describe('restore purchases', () => {
  test('shows the restored subscription', async () => {
    const services = createTestServices();
    await openSettings(services);
    await services.billing.purchase('pro_yearly');

    await pressControl('Restore purchases');

    expect(await screen.findByText(/Unlimited scans, paid through/)).toBeOnTheScreen();
  });

  test('reports a failure', async () => {
    const services = createTestServices();
    services.device.storedValues.set(BILLING_SCENARIO_KEY, 'failure');
    await openSettings(services);

    await pressControl('Restore purchases');

    expect(await screen.findByText(/Purchases couldn’t be restored/)).toBeOnTheScreen();
  });

  test('is unavailable without billing', async () => {
    await openSettings({ ...createTestServices(), billing: null });

    expect(screen.getByText('Purchases are unavailable')).toBeOnTheScreen();
  });
});

describe('backend', () => {
  test('is hidden when only one is injected', async () => {
    await openSettings(createTestServices());

    expect(screen.queryByText('Backend')).toBeNull();
  });

  test('restarts on the records of the selected backend', async () => {
    const services = createTestServices();
    services.backends.push(createStandInBackend());
    await openSettings(services, [itemAdded(createPricedItem())]);

    await pressControl('Backend');
    await pressControl('Stand-in', 'radio');

    expect(await screen.findByText('Scan your first item')).toBeOnTheScreen();
  });
});

describe('delete all data', () => {
  async function confirmDeletion() {
    await pressControl('Delete all data');
    await pressControl('Delete everything');
  }

  test('keeps the items when canceled', async () => {
    const services = createTestServices();
    await openSettings(services, [itemAdded(createPricedItem())]);

    await pressControl('Delete all data');
    await pressControl('Cancel');

    expect(selectItems(await readStoredState(services))).toHaveLength(1);
  });

  test('removes the stored items', async () => {
    const services = createTestServices();
    await openSettings(services, [itemAdded(createPricedItem())]);

    await confirmDeletion();
    await screen.findByText('Your data was deleted from this phone');

    expect(selectItems(await readStoredState(services))).toEqual([]);
  });

  test('returns to onboarding', async () => {
    await openSettings(createTestServices());

    await confirmDeletion();

    expect(await screen.findByRole('button', { name: 'Get started' })).toBeOnTheScreen();
  });

  test('defers the server request until reconnection', async () => {
    const services = createTestServices();
    services.device.setNetworkConnected(false);
    await openSettings(services);
    await confirmDeletion();
    expect(services.api.deleteDeviceData).not.toHaveBeenCalled();

    await act(async () => services.device.setNetworkConnected(true));

    await waitFor(() => expect(services.api.deleteDeviceData).toHaveBeenCalledTimes(1));
  });

  test('reports a storage failure', async () => {
    const services = createTestServices();
    await openSettings(services);
    services.device.storage.getAllKeys.mockRejectedValueOnce(new Error('Storage unavailable'));

    await confirmDeletion();

    expect(await screen.findByText(/couldn’t be deleted/)).toBeOnTheScreen();
  });
});
