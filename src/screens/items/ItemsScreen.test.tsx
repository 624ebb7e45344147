import { screen } from '@testing-library/react-native';
import {
  createPricedItem,
  createTestServices,
  enterText,
  pressControl,
  renderApp,
} from '../../../test/app';
import { createDraft } from '../../domain';
import { itemAdded } from '../../store';

const SALE = { amount: 90, currency: 'USD', rate: 1, soldAt: '2027-01-05T00:00:00.000Z' } as const;

function getListedNames() {
  return screen
    .queryAllByText(/^(Casio|Hermès|Saved photo)/)
    .map(element => element.props.children);
}

beforeEach(async () => {
  await renderApp(createTestServices(), [
    itemAdded(createPricedItem({ brand: 'Casio', model: 'A168' })),
    itemAdded(createPricedItem({ brand: 'Hermès', model: 'Cape Cod' }, { sale: SALE })),
    itemAdded(createDraft()),
  ]);
  await pressControl('Items', 'tab');
});

test.each([
  ['All', ['Saved photo', 'Hermès Cape Cod', 'Casio A168']],
  ['Unsold', ['Casio A168']],
  ['Sold', ['Hermès Cape Cod']],
  ['Drafts', ['Saved photo']],
])('the %s filter lists %j', async (filter, expectedNames) => {
  await pressControl(filter, 'tab');
  expect(getListedNames()).toEqual(expectedNames);
});

test.each([
  ['cod HERMES', ['Hermès Cape Cod']],
  ['ａ１６８', ['Casio A168']],
  ['watch', ['Hermès Cape Cod', 'Casio A168']],
])('the query %j lists %j', async (query, expectedNames) => {
  await enterText('Search by name', query);
  expect(getListedNames()).toEqual(expectedNames);
});

test('offers to clear a query without matches', async () => {
  await enterText('Search by name', 'sofa');
  await pressControl('Show all items');
  expect(getListedNames()).toHaveLength(3);
});
