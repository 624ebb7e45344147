import { screen } from '@testing-library/react-native';
import {
  createPricedItem,
  createTestServices,
  enterText,
  openItem,
  pressControl,
  type TestServices,
} from '../../../test/app';
import { VALUATION } from '../../../test/stand-in-backend/responses';
import { ApiError } from '../../services';

const SMARTWATCH = {
  category: 'electronics',
  itemType: 'smartwatch',
  typeNames: { ...VALUATION.typeNames, en: 'Smartwatch' },
} as const;

let services: TestServices;
beforeEach(async () => {
  services = createTestServices();
  services.api.searchCatalog.mockResolvedValue({
    types: [SMARTWATCH],
    brands: ['Garmin'],
    models: [{ ...SMARTWATCH, brand: 'Garmin', model: 'Fenix 7' }],
  });
  await openItem(services, createPricedItem());
  await pressControl('Edit details');
});

/** Returns the re-price request, once the Item screen is back. */
async function saveForm() {
  await pressControl('Save and re-price');
  await screen.findByRole('button', { name: 'Scan next' });
  return services.api.repriceValuation.mock.lastCall![0];
}

test('accepts a brand that the catalog lacks', async () => {
  await enterText('Brand', ' Atelier <b>Wen</b> ');
  expect(await saveForm()).toMatchObject({ brand: 'Atelier <b>Wen</b>', isConfirmed: true });
});

test('applies a suggested type', async () => {
  await pressControl('Clear the type');
  await enterText('Type', 'smart');
  await pressControl('Smartwatch');

  expect(await saveForm()).toMatchObject({ itemType: 'smartwatch' });
});

test('applies the brand and the type of a suggested model', async () => {
  await enterText('Model', 'fen');
  await pressControl('Garmin Fenix 7 · Smartwatch');

  expect(await saveForm()).toMatchObject({
    itemType: 'smartwatch',
    brand: 'Garmin',
    model: 'Fenix 7',
  });
});

test.each([
  ['Type', 'gizmo', 'Choose one of the suggested types.'],
  ['Brand', 'x'.repeat(61), 'Use 60 characters at most.'],
  ['Model', 'x'.repeat(121), 'Use 120 characters at most.'],
  ['Quantity', '0', 'Enter a whole number from 1 to 999.'],
  ['Quantity', '1.000', 'Enter a whole number from 1 to 999.'],
])('rejects an invalid %s (case %#)', async (label, text, expectedMessage) => {
  await enterText(label, text);

  await pressControl('Save and re-price');

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(services.api.repriceValuation).not.toHaveBeenCalled();
});

test('keeps the input after a failed save', async () => {
  services.api.repriceValuation.mockRejectedValue(new ApiError('timeout'));
  await enterText('Brand', 'Seiko');

  await pressControl('Save and re-price');

  expect(await screen.findByText(/That took too long/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Brand')).toHaveDisplayValue('Seiko');
});

test('asks before discarding input', async () => {
  await enterText('Brand', 'Seiko');
  await pressControl('Back');
  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});
