import { act, screen } from '@testing-library/react-native';
import { createPricedItem, createTestServices, pressControl, renderApp } from '../../../test/app';
import { ApiError } from '../../services';
import { goalStarted, itemAdded, profileUpdated, quotaReceived } from '../../store';

const EURO_GOAL = { amount: 500, currency: 'EUR', deadline: null } as const;

test('shows the goal, the quota and the empty state to a new user', async () => {
  await renderApp(createTestServices(), [goalStarted(EURO_GOAL)]);

  expect(screen.getByText('0% of €500')).toBeOnTheScreen();
  expect(screen.getByText('5 free scans left')).toBeOnTheScreen();
  expect(screen.getByText('Scan your first item')).toBeOnTheScreen();
});

test('shows the goal in its own currency after a currency change', async () => {
  const sale = {
    amount: 90,
    currency: 'EUR',
    rate: 0.7,
    soldAt: '2099-01-01T00:00:00.000Z',
  } as const;

  await renderApp(createTestServices(), [
    goalStarted(EURO_GOAL),
    itemAdded(createPricedItem({}, { sale })),
    profileUpdated({ currency: 'JPY' }),
  ]);

  expect(screen.getByText('18% of €500')).toBeOnTheScreen();
});

test('lists the five newest items', async () => {
  const items = [1, 2, 3, 4, 5, 6].map(index =>
    createPricedItem({ brand: '', model: `M${index}` }),
  );

  await renderApp(
    createTestServices(),
    items.map(item => itemAdded(item)),
  );

  const names = screen.getAllByText(/^M\d$/).map(element => element.props.children);
  expect(names).toEqual(['M6', 'M5', 'M4', 'M3', 'M2']);
});

test('shows the Pro badge to a subscriber', async () => {
  const services = createTestServices();
  await services.billing.purchase('pro_weekly');

  await renderApp(services);

  expect(await screen.findByText('Pro')).toBeOnTheScreen();
});

test('resets the cached quota offline when its period has ended', async () => {
  const services = createTestServices();
  services.api.getQuota.mockRejectedValue(new ApiError('timeout'));

  await renderApp(services, [
    quotaReceived({ scansUsed: 5, scansLeft: 0, resetsAt: '2020-02-01T00:00:00.000Z' }),
  ]);

  expect(screen.getByText('5 free scans left')).toBeOnTheScreen();
});

test('shows a banner while the server is unreachable', async () => {
  const services = createTestServices();
  for (const method of [services.api.getQuota, services.api.getRates, services.api.checkHealth]) {
    method.mockRejectedValue(new ApiError('unreachable'));
  }

  await renderApp(services);

  expect(await screen.findByText('Can’t reach Tagworth right now')).toBeOnTheScreen();
});

test('removes the offline banner on reconnection', async () => {
  const services = createTestServices();
  services.device.setNetworkConnected(false);
  await renderApp(services);
  await screen.findByText('You’re offline');

  await act(async () => services.device.setNetworkConnected(true));

  expect(screen.queryByText('You’re offline')).toBeNull();
});

test('reports an unreadable record until it is dismissed', async () => {
  const services = createTestServices();
  services.device.storedValues.set('tagworth/test/items/corrupt', '{');
  await renderApp(services);
  const banner = screen.getByText(/1 saved entry couldn’t be opened/);

  await pressControl('Dismiss');

  expect(banner).not.toBeOnTheScreen();
});
