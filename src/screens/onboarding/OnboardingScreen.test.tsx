import { act, screen } from '@testing-library/react-native';
import {
  createTestServices,
  enterText,
  pressControl,
  readStoredState,
  renderApp,
  type TestServices,
} from '../../../test/app';
import { ApiError } from '../../services';
import { profileUpdated, selectItems } from '../../store';
import { ONBOARDING_STEPS, type OnboardingStep } from './steps';

async function openStep(services: TestServices, step: OnboardingStep) {
  await renderApp(services, [profileUpdated({ isOnboarded: false })]);
  await pressControl('Get started');
  for (let index = 0; index < ONBOARDING_STEPS.indexOf(step); index++) {
    await pressControl('Continue');
  }
}

test('leads to Home with the selected currency and goal', async () => {
  await openStep(createTestServices(), 'currency');

  await pressControl(/Euro/, 'radio');
  await pressControl('Continue');
  await pressControl('Continue');
  await pressControl('Continue');
  await enterText('Goal amount (EUR)', '500');
  await pressControl('Continue');
  await pressControl('Skip');

  expect(await screen.findByText('0% of €500')).toBeOnTheScreen();
});

test('preselects the device’s currency', async () => {
  await openStep(createTestServices({ currency: 'CHF' }), 'currency');

  expect(screen.getByRole('radio', { checked: true })).toHaveTextContent(/Swiss Franc/);
});

test('preselects English for an unsupported device language', async () => {
  await openStep(createTestServices({ languageTags: ['sv-SE'] }), 'language');

  expect(screen.getByRole('radio', { checked: true })).toHaveTextContent('English');
});

test.each([
  ['language', 'radio', 12],
  ['categories', 'checkbox', 12],
  ['marketplaces', 'checkbox', 9],
] as const)('lists every option in the %s step', async (step, role, expectedCount) => {
  await openStep(createTestServices(), step);

  expect(screen.getAllByRole(role)).toHaveLength(expectedCount);
});

test('stores the categories that remain selected', async () => {
  const services = createTestServices();
  await openStep(services, 'categories');

  await pressControl('Shoes', 'checkbox');
  await pressControl('Clothing', 'checkbox');
  await pressControl('Shoes', 'checkbox');

  expect((await readStoredState(services)).profile.categories).toEqual(['clothing']);
});

test('stores the selected marketplaces', async () => {
  const services = createTestServices();
  await openStep(services, 'marketplaces');

  await pressControl('Vinted', 'checkbox');

  expect((await readStoredState(services)).profile.marketplaces).toEqual(['vinted']);
});

describe('goal step', () => {
  test('continues when the form is empty', async () => {
    await openStep(createTestServices(), 'goal');

    await pressControl('Continue');

    expect(screen.getByText('See it in action')).toBeOnTheScreen();
  });

  test('rejects a negative amount', async () => {
    await openStep(createTestServices(), 'goal');

    await enterText('Goal amount (USD)', '-5');
    await pressControl('Continue');

    expect(screen.getByText('Enter an amount above zero.')).toBeOnTheScreen();
  });

  test('removes a saved goal when the user returns and skips', async () => {
    const services = createTestServices();
    await openStep(services, 'goal');
    await enterText('Goal amount (USD)', '500');
    await pressControl('Continue');

    await pressControl('Back');
    await pressControl('Skip');

    expect((await readStoredState(services)).profile.goal).toBeNull();
  });

  test('asks before discarding a typed amount', async () => {
    await openStep(createTestServices(), 'goal');
    await enterText('Goal amount (USD)', '500');

    await pressControl('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('demo step', () => {
  test('shows the server’s valuation in the selected currency', async () => {
    await openStep(createTestServices({ currency: 'EUR' }), 'demo');

    await pressControl('Value this photo');

    expect(await screen.findByText('Casio G-Shock GA-2100')).toBeOnTheScreen();
    expect(screen.getByText('€36 – €54')).toBeOnTheScreen();
  });

  test('calls the uncounted endpoint only', async () => {
    const services = createTestServices();
    await openStep(services, 'demo');

    await pressControl('Value this photo');

    expect(services.api.createDemoValuation).toHaveBeenCalledTimes(1);
    expect(services.api.createValuation).not.toHaveBeenCalled();
  });

  test('stores no item', async () => {
    const services = createTestServices();
    await openStep(services, 'demo');

    await pressControl('Value this photo');
    await pressControl('Start selling');

    expect(selectItems(await readStoredState(services))).toEqual([]);
  });

  test('can be retried after a failure', async () => {
    const services = createTestServices();
    services.api.createDemoValuation.mockRejectedValueOnce(new ApiError('timeout'));
    await openStep(services, 'demo');
    await pressControl('Value this photo');
    await screen.findByText(/That took too long/);

    await pressControl('Value this photo');

    expect(await screen.findByText('$40 – $60')).toBeOnTheScreen();
  });

  test('is disabled offline', async () => {
    const services = createTestServices();
    await openStep(services, 'demo');

    await act(async () => services.device.setNetworkConnected(false));

    expect(screen.getByRole('button', { name: 'Value this photo' })).toBeDisabled();
  });

  test('can be skipped offline', async () => {
    const services = createTestServices();
    services.device.setNetworkConnected(false);
    await openStep(services, 'demo');

    await pressControl('Skip');

    expect(await screen.findByText('Scan your first item')).toBeOnTheScreen();
  });
});
