import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import {
  createTestServices,
  enterText,
  pressControl,
  readStoredState,
  renderApp,
  type TestServices,
} from '../../../test/app';
import type { Goal } from '../../domain';
import { goalStarted } from '../../store';

const EURO_GOAL: Goal = {
  amount: 500,
  currency: 'EUR',
  deadline: '2020-03-23',
  setAt: '2020-01-01T12:00:00.000Z',
};

async function openGoal(services: TestServices, goal?: Goal) {
  await renderApp(services, goal ? [{ type: goalStarted.type, payload: goal }] : []);
  await pressControl('Settings', 'tab');
  await pressControl('Earning goal');
}

async function readStoredGoal(services: TestServices) {
  return (await readStoredState(services)).profile.goal;
}

test('shows a saved goal in Settings', async () => {
  await openGoal(createTestServices());

  await enterText('Goal amount (USD)', '1,250.50');
  await pressControl('Save');

  expect(await screen.findByText('$1,250.50')).toBeOnTheScreen();
});

test('rejects a fraction in a currency without minor units', async () => {
  await openGoal(createTestServices({ currency: 'JPY' }));

  await enterText('Goal amount (JPY)', '10.5');
  await pressControl('Save');

  expect(screen.getByText(/Too many decimals for JPY/)).toBeOnTheScreen();
});

test('keeps the currency and the start time of an edited goal', async () => {
  const services = createTestServices({ currency: 'JPY' });
  await openGoal(services, EURO_GOAL);

  await enterText('Goal amount (EUR)', '800');
  await pressControl('Save');

  expect(await readStoredGoal(services)).toEqual({ ...EURO_GOAL, amount: 800 });
});

test('resets the currency and the start time for a new goal', async () => {
  const services = createTestServices({ currency: 'JPY' });
  const testStartTime = Date.now();
  await openGoal(services, EURO_GOAL);

  await pressControl('Start a new goal');
  await enterText('Goal amount (JPY)', '１２００');
  await pressControl('Save');

  const goal = await readStoredGoal(services);
  expect(goal).toMatchObject({ amount: 1200, currency: 'JPY', deadline: null });
  expect(Date.parse(goal!.setAt)).toBeGreaterThanOrEqual(testStartTime);
});

test('removes the goal after confirmation', async () => {
  const services = createTestServices();
  await openGoal(services, EURO_GOAL);

  await pressControl('Remove goal');
  await pressControl('Remove');

  expect(await readStoredGoal(services)).toBeNull();
});

describe('deadline', () => {
  afterEach(() => {
    jest.replaceProperty(Platform, 'OS', 'ios');
  });

  const queryDatePicker = ({ device }: TestServices) =>
    screen.UNSAFE_queryByType(device.DatePicker);

  test('is stored as the selected calendar date', async () => {
    const services = createTestServices();
    await openGoal(services, EURO_GOAL);

    await pressControl(/^Target date/);
    await act(async () => queryDatePicker(services)!.props.onSelect('2099-03-23'));
    await pressControl('Save');

    expect(await readStoredGoal(services)).toMatchObject({ deadline: '2099-03-23' });
  });

  test('can be cleared', async () => {
    const services = createTestServices();
    await openGoal(services, EURO_GOAL);

    await pressControl('Remove the target date');
    await pressControl('Save');

    expect(await readStoredGoal(services)).toMatchObject({ deadline: null });
  });

  test('opens the picker on its minimum date when the deadline has passed', async () => {
    const services = createTestServices();
    await openGoal(services, EURO_GOAL);

    await pressControl(/^Target date/);

    const { value, minimumDate } = queryDatePicker(services)!.props;
    expect(value).toBe(minimumDate);
  });

  test('keeps the picker mounted after onSelect on iOS', async () => {
    const services = createTestServices();
    await openGoal(services);
    await pressControl(/^Target date/);

    await act(async () => queryDatePicker(services)!.props.onSelect('2099-03-23'));

    expect(queryDatePicker(services)).not.toBeNull();
  });

  test.each(['onSelect', 'onDismiss'])(
    'unmounts the picker in %s on Android',
    async callbackName => {
      const services = createTestServices();
      await openGoal(services);
      jest.replaceProperty(Platform, 'OS', 'android');
      await pressControl(/^Target date/);

      await act(async () => queryDatePicker(services)!.props[callbackName]('2099-03-23'));

      expect(queryDatePicker(services)).toBeNull();
    },
  );

  test('unmounts the picker on a second press', async () => {
    const services = createTestServices();
    await openGoal(services);
    await pressControl(/^Target date/);

    await pressControl(/^Target date/);

    expect(queryDatePicker(services)).toBeNull();
  });
});
