import { act, screen, waitFor } from '@testing-library/react-native';
import {
  createPricedItem,
  createTestServices,
  enterText,
  openItem,
  pressControl,
  readStoredState,
  type TestServices,
} from '../../../test/app';
import { VALUATION } from '../../../test/stand-in-backend/responses';
import { ApiError } from '../../services';
import { profileUpdated, selectCollections, selectItems } from '../../store';

const SALE = {
  amount: 5000,
  currency: 'JPY',
  rate: 140,
  soldAt: '2027-01-05T12:00:00.000Z',
} as const;

let services: TestServices;
beforeEach(() => {
  services = createTestServices();
});

async function readStoredItem() {
  return selectItems(await readStoredState(services))[0];
}

async function expectReprice(expectedFields: object) {
  await waitFor(() =>
    expect(services.api.repriceValuation).toHaveBeenCalledWith(
      expect.objectContaining(expectedFields),
    ),
  );
}

describe('prices', () => {
  test.each([
    ['EUR', '€36 – €54', '€40.50'],
    ['JPY', '¥6,000 – ¥9,000', '¥6,750'],
    ['KWD', 'KWD 12 – KWD 18', 'KWD 13.500'],
  ] as const)('are converted to %s', async (currency, expectedRange, expectedQuickSale) => {
    await openItem(services, createPricedItem(), [profileUpdated({ currency })]);

    expect(await screen.findByText(expectedRange)).toBeOnTheScreen();
    expect(screen.getByText(expectedQuickSale)).toBeOnTheScreen();
  });

  test('fall back to labeled USD without a rate', async () => {
    await openItem(services, createPricedItem(), [profileUpdated({ currency: 'SEK' })]);
    expect(screen.getByText('USD 40 – USD 60')).toBeOnTheScreen();
  });

  test('of a set are marked as the total', async () => {
    await openItem(services, createPricedItem({ quantity: 4 }));
    expect(screen.getByText(/for all 4/)).toBeOnTheScreen();
  });
});

describe('warnings', () => {
  test.each([
    [29, 1],
    [30, 0],
  ])('a confidence of %i shows the retake warning %i times', async (confidence, expectedCount) => {
    await openItem(services, createPricedItem({ confidence }));
    expect(screen.queryAllByText('Retake with better light or edit details')).toHaveLength(
      expectedCount,
    );
  });

  test.each([
    ['hidden_value', 'Could be worth far more'],
    ['often_faked', 'Resale range · if genuine'],
  ] as const)('the caution %s shows "%s"', async (caution, expectedText) => {
    await openItem(services, createPricedItem({ cautions: [caution] }));
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('re-pricing', () => {
  test('applies an alternative in one tap', async () => {
    await openItem(services, createPricedItem());
    await pressControl('Casio G-Shock DW-5600');
    expect(await screen.findByRole('heading', { name: 'Casio G-Shock DW-5600' })).toBeOnTheScreen();
  });

  test('offers the alternatives above the price when the type is uncertain', async () => {
    await openItem(services, createPricedItem({ confidenceLimiters: ['type_uncertain'] }));
    const [firstLabel] = screen.getAllByText(/^(Is it one of these\?|Resale range)$/);
    expect(firstLabel).toHaveTextContent('Is it one of these?');
  });

  test('confirms the details', async () => {
    await openItem(services, createPricedItem());
    await pressControl('Looks right');
    await expectReprice({ valuationId: VALUATION.id, brand: 'Casio', isConfirmed: true });
  });

  test('applies a picked condition', async () => {
    await openItem(services, createPricedItem());
    await pressControl('Condition: Good');
    await pressControl(/^Fair/, 'radio');
    await expectReprice({ condition: 'fair' });
  });

  test('adds an answer to the existing facts', async () => {
    await openItem(services, createPricedItem({}, { facts: { flaws: 'Scratched' } }));
    await pressControl('Doesn’t work', 'radio');
    await expectReprice({ facts: { flaws: 'Scratched', working: 'no' } });
  });

  test('sends the answer to "How many" as the quantity', async () => {
    const question = { key: 'quantity' as const, options: ['1', '4'], value: '1', isAssumed: true };
    await openItem(services, createPricedItem({ questions: [question] }));
    await pressControl('4', 'radio');
    await expectReprice({ quantity: 4 });
  });

  test('refines the valuation with a close-up', async () => {
    await openItem(services, createPricedItem());

    await pressControl(/Add a photo of the label/);
    await pressControl('Take photo');

    expect(await screen.findByText('High confidence')).toBeOnTheScreen();
    expect(services.api.createValuation).not.toHaveBeenCalled();
  });

  test('reports a failure', async () => {
    services.api.repriceValuation.mockRejectedValue(new ApiError('busy'));
    await openItem(services, createPricedItem());

    await pressControl('Looks right');

    expect(await screen.findByText(/Tagworth is busy/)).toBeOnTheScreen();
  });

  test('is disabled offline', async () => {
    services.device.setNetworkConnected(false);
    await openItem(services, createPricedItem());
    expect(screen.getByRole('button', { name: 'Looks right' })).toBeDisabled();
  });

  test('keeps the sale when a lost valuation is replaced', async () => {
    services.api.repriceValuation.mockRejectedValue(new ApiError('not_found'));
    services.api.createValuation.mockResolvedValue({ ...VALUATION, resaleLow: 41 });
    await openItem(services, createPricedItem({}, { sale: SALE }));

    await pressControl('Looks right');
    await pressControl('Value the photo again');
    await screen.findByText('$41 – $60');

    expect((await readStoredItem()).sale).toEqual(SALE);
  });
});

describe('a sale', () => {
  test('is stored with the display currency and its rate', async () => {
    await openItem(services, createPricedItem(), [profileUpdated({ currency: 'EUR' })]);

    await pressControl('Mark as sold');
    await enterText('Sold price (EUR)', '€ 90');
    await pressControl('Save');

    expect((await readStoredItem()).sale).toMatchObject({ amount: 90, currency: 'EUR', rate: 0.9 });
  });

  test('rejects a negative amount', async () => {
    await openItem(services, createPricedItem());

    await pressControl('Mark as sold');
    await enterText('Sold price (USD)', '-5');
    await pressControl('Save');

    expect(screen.getByText('Enter an amount above zero.')).toBeOnTheScreen();
  });

  test('keeps its currency, rate and date when corrected', async () => {
    await openItem(services, createPricedItem({}, { sale: SALE }));

    await pressControl('Correct or undo the sale');
    await enterText('Sold price (JPY)', '5500');
    await pressControl('Save');

    expect((await readStoredItem()).sale).toEqual({ ...SALE, amount: 5500 });
  });

  test('can be undone', async () => {
    await openItem(services, createPricedItem({}, { sale: SALE }));

    await pressControl('Correct or undo the sale');
    await pressControl('Mark as not sold');

    expect((await readStoredItem()).sale).toBeNull();
  });

  test('that cannot be stored shows a banner', async () => {
    await openItem(services, createPricedItem());
    services.device.storage.setMany.mockRejectedValue(new Error('Disk full'));

    await pressControl('Mark as sold');
    await enterText('Sold price (USD)', '50');
    await pressControl('Save');

    expect(await screen.findByText(/Your latest changes aren’t saved yet/)).toBeOnTheScreen();
  });
});

test('adds the item to a new collection', async () => {
  await openItem(services, createPricedItem());

  await pressControl('Add to a collection');
  await enterText('New collection', 'Attic');
  await pressControl('Create');

  const { collectionId } = await readStoredItem();
  expect(selectCollections(await readStoredState(services))).toMatchObject([
    { id: collectionId, name: 'Attic' },
  ]);
});

test('sends an offline deletion on reconnection', async () => {
  services.device.setNetworkConnected(false);
  await openItem(services, createPricedItem());
  await pressControl('Delete item');
  await pressControl('Delete');
  expect(services.api.deleteScan).not.toHaveBeenCalled();

  await act(async () => services.device.setNetworkConnected(true));

  await waitFor(() => expect(services.api.deleteScan).toHaveBeenCalledWith(VALUATION.id));
});
