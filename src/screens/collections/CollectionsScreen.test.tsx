import { screen } from '@testing-library/react-native';
import {
  createPricedItem,
  createTestServices,
  enterText,
  pressControl,
  readStoredState,
  renderApp,
} from '../../../test/app';
import {
  collectionCreated,
  itemAdded,
  profileUpdated,
  selectCollections,
  selectItems,
} from '../../store';

const CREATE_COLLECTION = collectionCreated('Garage');
const collectionId = CREATE_COLLECTION.payload.id;
const EURO_SALE = {
  amount: 90,
  currency: 'EUR',
  rate: 0.9,
  soldAt: '2027-01-02T00:00:00.000Z',
} as const;

async function openCollections(...args: Parameters<typeof renderApp>) {
  await renderApp(...args);
  await pressControl('Collections', 'tab');
}

async function submitNewCollection(name: string) {
  await pressControl('New collection');
  await enterText('Name', name);
  await pressControl('Create');
}

test('shows the empty state', async () => {
  await openCollections(createTestServices());

  expect(screen.getByText('No collections yet')).toBeOnTheScreen();
});

test('stores a new collection with its name trimmed', async () => {
  const services = createTestServices();
  await openCollections(services);

  await submitNewCollection('  Attic ');

  expect(selectCollections(await readStoredState(services))).toMatchObject([{ name: 'Attic' }]);
});

test.each([
  ['a blank name', '   ', 'This can’t be empty.'],
  ['a name of 41 characters', 'x'.repeat(41), 'Use 40 characters at most.'],
])('rejects %s', async (_description, name, expectedMessage) => {
  await openCollections(createTestServices());

  await submitNewCollection(name);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test('renames a collection', async () => {
  await openCollections(createTestServices(), [CREATE_COLLECTION]);

  await pressControl('Rename Garage');
  await enterText('Name', 'Basement');
  await pressControl('Save');

  expect(await screen.findByText('Basement')).toBeOnTheScreen();
});

test('keeps the items of a deleted collection', async () => {
  const services = createTestServices();
  const item = createPricedItem({}, { collectionId, sale: EURO_SALE });
  await openCollections(services, [CREATE_COLLECTION, itemAdded(item)]);

  await pressControl('Delete Garage');
  await pressControl('Delete');

  const state = await readStoredState(services);
  expect(selectCollections(state)).toEqual([]);
  expect(selectItems(state)).toEqual([{ ...item, collectionId: null }]);
});

test('shows the totals in the display currency', async () => {
  await openCollections(createTestServices(), [
    CREATE_COLLECTION,
    itemAdded(createPricedItem({}, { collectionId })),
    itemAdded(createPricedItem({}, { collectionId, sale: EURO_SALE })),
    itemAdded(createPricedItem()),
    profileUpdated({ currency: 'JPY' }),
  ]);

  expect(screen.getByTestId('collection-totalValue')).toHaveTextContent('¥7,500');
  expect(screen.getByTestId('collection-soldTotal')).toHaveTextContent('¥15,000');
});

test('counts the items that load after startup', async () => {
  const addItems = Array.from({ length: 45 }, () =>
    itemAdded(createPricedItem({}, { collectionId })),
  );

  await openCollections(createTestServices(), [CREATE_COLLECTION, ...addItems]);

  expect(await screen.findByText('45 items')).toBeOnTheScreen();
});
