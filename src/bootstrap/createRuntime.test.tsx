import { screen } from '@testing-library/react-native';
import {
  createPricedItem,
  createTestServices,
  launchApp,
  pressControl,
  startRuntime,
} from '../../test/app';
import { createStandInBackend } from '../../test/stand-in-backend';
import {
  INSTALLATION_KEY,
  itemAdded,
  profileUpdated,
  saveChanges,
  selectItems,
  selectProfile,
} from '../store';
import type { AppServices } from '../types/services';

test('keeps the device ID across restarts', async () => {
  const services = createTestServices();
  await startRuntime(services);
  const { deviceId } = services.getCaller();

  await startRuntime(services);

  expect(services.getCaller().deviceId).toBe(deviceId);
});

describe('the notice of a replaced device ID', () => {
  const NOTICE_TEXT = /Tagworth ID was damaged/;

  async function renderWithCorruptDeviceId() {
    const services = createTestServices();
    services.device.storedValues.set(INSTALLATION_KEY, '{"version":1,"da');
    await launchApp(services);
  }

  test('is shown when the stored ID is corrupt', async () => {
    await renderWithCorruptDeviceId();

    expect(screen.getByText(NOTICE_TEXT)).toBeOnTheScreen();
  });

  test('can be dismissed', async () => {
    await renderWithCorruptDeviceId();

    await pressControl('Dismiss');

    expect(screen.queryByText(NOTICE_TEXT)).toBeNull();
  });

  test('is not shown on first launch', async () => {
    await launchApp(createTestServices());
    await screen.findByText('Get started');

    expect(screen.queryByText(NOTICE_TEXT)).toBeNull();
  });
});

test('presets the language and the currency from the device', async () => {
  const services = createTestServices({ languageTags: ['sv-SE', 'de-CH'], currency: 'CHF' });

  const { store } = await startRuntime(services);

  expect(selectProfile(store.getState())).toMatchObject({ language: 'de', currency: 'CHF' });
});

test('stores the items of each backend separately', async () => {
  const testServices = createTestServices();
  const backends: AppServices['backends'] = [testServices.backends[0], createStandInBackend()];
  const services = { ...testServices, backends };
  const firstRuntime = await startRuntime(services);
  firstRuntime.store.dispatch(itemAdded(createPricedItem()));

  await firstRuntime.services.switchBackend('stand-in');
  const standInRuntime = await startRuntime(services);
  await standInRuntime.services.switchBackend('test');
  const lastRuntime = await startRuntime(services);

  expect(selectItems(standInRuntime.store.getState())).toHaveLength(0);
  expect(selectItems(lastRuntime.store.getState())).toHaveLength(1);
});

test('starts with the stored profile when a failed read is retried', async () => {
  const services = createTestServices();
  const { store } = await startRuntime(services);
  store.dispatch(profileUpdated({ isOnboarded: true }));
  await store.dispatch(saveChanges());
  services.device.storage.getMany.mockRejectedValueOnce(new Error('I/O error'));

  await launchApp(services);
  await pressControl('Try again');

  expect(await screen.findByText('Scan your first item')).toBeOnTheScreen();
});
