import type { Valuation } from '@tagworth/contract';
import { screen } from '@testing-library/react-native';
import {
  createPricedItem,
  createTestServices,
  enterText,
  openItem,
  pressControl,
  readStoredState,
  type TestServices,
} from '../../../test/app';
import { ApiError } from '../../services';
import { selectItems } from '../../store';

let services: TestServices;
beforeEach(() => {
  services = createTestServices();
});

async function openFactsForm(valuation: Partial<Valuation> = {}) {
  await openItem(
    services,
    createPricedItem({ factKeys: ['working', 'color', 'flaws'], ...valuation }),
  );
  await pressControl('More about this item');
}

/** Returns the stored facts, once the Item screen is back. */
async function saveForm() {
  await pressControl('Save');
  await screen.findByRole('button', { name: 'Write a listing' });
  return selectItems(await readStoredState(services))[0]?.facts;
}

test('stores a typed fact offline', async () => {
  services.device.setNetworkConnected(false);
  await openFactsForm();
  await enterText('Flaws', ' Scratch on the <bezel> ');

  expect(await saveForm()).toEqual({ color: 'black', flaws: 'Scratch on the <bezel>' });
});

test.each([
  ['NAVY ', { color: 'navy' }],
  ['Sage green', { color: 'Sage green' }],
  [' ', {}],
])('stores the color "%s" as %j', async (text, expectedFacts) => {
  await openFactsForm();
  await enterText('Color', text);
  expect(await saveForm()).toEqual(expectedFacts);
});

test('re-prices the item when a price fact changes', async () => {
  await openFactsForm();
  await pressControl('Doesn’t work', 'radio');

  await saveForm();

  expect(services.api.repriceValuation.mock.lastCall?.[0].facts).toEqual({
    color: 'black',
    working: 'no',
  });
});

test('removes damage that was detected in the photo', async () => {
  await openFactsForm({ facts: { damage: 'scuffs' } });
  await pressControl('None of these', 'radio');
  expect(await saveForm()).toEqual({});
});

test('keeps the input after a failed re-price', async () => {
  services.api.repriceValuation.mockRejectedValue(new ApiError('timeout'));
  await openFactsForm();
  await pressControl('Doesn’t work', 'radio');

  await pressControl('Save');

  expect(await screen.findByText(/That took too long/)).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Doesn’t work' })).toBeChecked();
});

test('disables price facts offline', async () => {
  services.device.setNetworkConnected(false);
  await openFactsForm();
  expect(screen.getByRole('radio', { name: 'Doesn’t work' })).toBeDisabled();
});

test('rejects a fact of 301 characters', async () => {
  await openFactsForm();
  await enterText('Flaws', 'x'.repeat(301));

  await pressControl('Save');

  expect(await screen.findByText('Use 300 characters at most.')).toBeOnTheScreen();
});

test('asks before discarding input', async () => {
  await openFactsForm();
  await enterText('Flaws', 'Scratched');

  await pressControl('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});
