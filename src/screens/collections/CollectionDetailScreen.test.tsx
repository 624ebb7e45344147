import type { UnknownAction } from '@reduxjs/toolkit';
import { screen } from '@testing-library/react-native';
import {
  createPricedItem,
  createTestServices,
  enterText,
  pressControl,
  readStoredState,
  renderApp,
} from '../../../test/app';
import { collectionCreated, itemAdded, selectCollectionItems } from '../../store';

const CREATE_COLLECTION = collectionCreated('Garage');
const collectionId = CREATE_COLLECTION.payload.id;
const SALE = { amount: 90, currency: 'USD', rate: 1, soldAt: '2027-01-02T00:00:00.000Z' } as const;

/** The resale midpoints are 100 and 50. */
const DRILL = createPricedItem(
  { brand: '', model: 'Drill', resaleLow: 80, quickSale: 85, resaleHigh: 120, listPrice: 130 },
  { collectionId },
);
const LAMP = createPricedItem({ brand: '', model: 'Lamp' }, { collectionId });

async function openCollection(actions: UnknownAction[], services = createTestServices()) {
  await renderApp(services, [CREATE_COLLECTION, ...actions]);
  await pressControl('Collections', 'tab');
  await pressControl('Garage');
}

test('moves a sold item from the total value to the sold total', async () => {
  await openCollection([itemAdded(DRILL), itemAdded(LAMP)]);

  await pressControl('Drill');
  await pressControl('Mark as sold');
  await enterText('Sold price (USD)', '90');
  await pressControl('Save');
  await pressControl('Back');

  expect(screen.getByTestId('collection-totalValue')).toHaveTextContent('$50');
  expect(screen.getByTestId('collection-soldTotal')).toHaveTextContent('$90');
});

test.each([
  ['Sold', 'Drill'],
  ['Unsold', 'Lamp'],
])('lists only the matching item under the %s filter', async (filterLabel, expectedName) => {
  await openCollection([itemAdded({ ...DRILL, sale: SALE }), itemAdded(LAMP)]);

  await pressControl(filterLabel, 'tab');

  expect(screen.getByText(/^(Drill|Lamp)$/)).toHaveTextContent(expectedName);
});

test('shows the empty state of the sold filter', async () => {
  await openCollection([itemAdded(LAMP)]);

  await pressControl('Sold', 'tab');

  expect(screen.getByText('Nothing sold yet')).toBeOnTheScreen();
});

test('adds only the selected items', async () => {
  const services = createTestServices();
  await openCollection(
    [DRILL, LAMP].map(item => itemAdded({ ...item, collectionId: null })),
    services,
  );

  await pressControl('Add items');
  await pressControl('Lamp', 'checkbox');
  await pressControl('Add 1 item');

  expect(selectCollectionItems(await readStoredState(services), collectionId)).toEqual([LAMP]);
});

test('names the collection that an added item would leave', async () => {
  const createAttic = collectionCreated('Attic');
  await openCollection([createAttic, itemAdded({ ...LAMP, collectionId: createAttic.payload.id })]);

  await pressControl('Add items');

  expect(await screen.findByText(/Moves from Attic/)).toBeOnTheScreen();
});

test('returns to the list after the collection is deleted', async () => {
  await openCollection([]);

  await pressControl('Delete Garage');
  await pressControl('Delete');

  expect(await screen.findByText('No collections yet')).toBeOnTheScreen();
});

test('shows its totals offline', async () => {
  const services = createTestServices();
  services.device.setNetworkConnected(false);

  await openCollection([itemAdded(DRILL), itemAdded(LAMP)], services);

  expect(screen.getByTestId('collection-totalValue')).toHaveTextContent('$150');
});
