import { screen } from '@testing-library/react-native';
import {
  createTestServices,
  enterText,
  pressControl,
  readStoredState,
  renderApp,
} from '../../../test/app';
import { profileUpdated, selectSellerProfile } from '../../store';

async function openSellerProfile(...args: Parameters<typeof renderApp>) {
  await renderApp(...args);
  await pressControl('Settings', 'tab');
  await pressControl('Seller profile');
}

test('stores the edited profile', async () => {
  const services = createTestServices();
  await openSellerProfile(services, [profileUpdated({ marketplaces: ['ebay'] })]);

  await pressControl('Shoes', 'checkbox');
  await pressControl('Vinted', 'checkbox');
  await pressControl('Pickup only', 'radio');
  await pressControl('Price is firm', 'radio');
  await enterText('Note to buyers', ' Smoke-free home. ');
  await pressControl('Save');

  expect(selectSellerProfile(await readStoredState(services))).toEqual({
    categories: ['shoes'],
    marketplaces: ['ebay', 'vinted'],
    terms: { pickup: true, shipping: false, offers: 'firm', note: 'Smoke-free home.' },
  });
});

test('rejects a note over the length limit', async () => {
  await openSellerProfile(createTestServices());

  await enterText('Note to buyers', 'x'.repeat(301));
  await pressControl('Save');

  expect(screen.getByText('Use 300 characters at most.')).toBeOnTheScreen();
});

test('asks before discarding changes', async () => {
  await openSellerProfile(createTestServices());
  await pressControl('Shoes', 'checkbox');

  await pressControl('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
