import type { UnknownAction } from '@reduxjs/toolkit';
import { screen } from '@testing-library/react-native';
import {
  createPricedItem,
  createTestServices,
  enterText,
  openItem,
  pressControl,
  type TestServices,
} from '../../../test/app';
import { LISTING, RATE_TABLE } from '../../../test/stand-in-backend/responses';
import { DEFAULT_PROFILE } from '../../domain';
import { listingSaved, profileUpdated, rateTableReceived } from '../../store';
import {
  createListingRequest,
  createSavedListing,
  type ListingSettings,
  type ListingSource,
} from './listingInputs';

const SOURCE: ListingSource = {
  item: createPricedItem(),
  profile: DEFAULT_PROFILE,
  conversion: { currency: 'USD', rate: 1 },
};
const SETTINGS: ListingSettings = {
  marketplace: 'etsy',
  style: 'premium',
  language: 'en',
  typedPrice: null,
};
const SAVED_LISTING = createSavedListing(
  SOURCE,
  SETTINGS,
  createListingRequest(SOURCE, SETTINGS, 0),
  {
    ...LISTING,
    description: 'Saved description',
    price: 65,
  },
);
const LISTING_NAME = 'Etsy · Premium';
const CURRENCY_CHANGE = [rateTableReceived(RATE_TABLE), profileUpdated({ currency: 'JPY' })];

let services: TestServices;
beforeEach(() => {
  services = createTestServices();
});

async function openListingsTab(actions: UnknownAction[] = []) {
  await openItem(services, SOURCE.item, [listingSaved(SAVED_LISTING), ...actions]);
  await pressControl('Listings', 'tab');
}

test('marks a listing as outdated after an edit of the item', async () => {
  await openListingsTab();
  expect(screen.queryByText('Outdated')).toBeNull();

  await pressControl('Details', 'tab');
  await pressControl('Edit details');
  await enterText('Brand', 'Seiko');
  await pressControl('Save and re-price');
  await pressControl('Listings', 'tab');

  expect(await screen.findByText('Outdated')).toBeOnTheScreen();
});

test('marks a listing as outdated after a currency change', async () => {
  await openListingsTab(CURRENCY_CHANGE);
  expect(screen.getByText('Outdated')).toBeOnTheScreen();
});

test('keeps the text of an outdated listing when it is opened', async () => {
  await openListingsTab(CURRENCY_CHANGE);
  await pressControl(LISTING_NAME);

  expect(await screen.findByDisplayValue('Saved description')).toBeOnTheScreen();
  expect(services.api.createListing).not.toHaveBeenCalled();
});

test('updates an outdated listing in the new currency', async () => {
  await openListingsTab(CURRENCY_CHANGE);
  await pressControl(LISTING_NAME);

  await pressControl('Update the text');

  await screen.findByDisplayValue(LISTING.description);
  expect(services.api.createListing.mock.lastCall?.[0]).toMatchObject({
    currency: 'JPY',
    price: 10_000,
  });
});

test('warns when an outdated listing is copied', async () => {
  await openListingsTab(CURRENCY_CHANGE);
  await pressControl(LISTING_NAME);

  await pressControl('Copy all');

  expect(screen.getByText(/Copied, but this text is outdated/)).toBeOnTheScreen();
});

test('restores a deleted listing with Undo', async () => {
  await openListingsTab();
  await pressControl(`Delete listing: ${LISTING_NAME}`);
  expect(screen.getByText('No listings yet')).toBeOnTheScreen();

  await pressControl('Undo');

  expect(screen.getByText(LISTING_NAME)).toBeOnTheScreen();
});

test('asks before deleting an edited listing', async () => {
  await openListingsTab([listingSaved({ ...SAVED_LISTING, isEdited: true })]);
  await pressControl(`Delete listing: ${LISTING_NAME}`);

  expect(screen.getByText('Delete this listing?')).toBeOnTheScreen();
  expect(screen.getByText(LISTING_NAME)).toBeOnTheScreen();
});

describe('offline', () => {
  beforeEach(async () => {
    services.device.setNetworkConnected(false);
    await openListingsTab();
  });

  test('displays a saved listing', async () => {
    await pressControl(LISTING_NAME);
    expect(await screen.findByDisplayValue('Saved description')).toBeOnTheScreen();
  });

  test('copies a saved listing', async () => {
    await pressControl(LISTING_NAME);
    await pressControl('Copy description');
    expect(services.device.clipboard.copyText).toHaveBeenCalledWith('Saved description');
  });

  test('disables Regenerate', async () => {
    await pressControl(LISTING_NAME);
    expect(await screen.findByRole('button', { name: 'Regenerate' })).toBeDisabled();
  });

  test('requests no new listing', async () => {
    await pressControl('Write a listing');

    expect(await screen.findByText('Not written yet')).toBeOnTheScreen();
    expect(services.api.createListing).not.toHaveBeenCalled();
  });
});
