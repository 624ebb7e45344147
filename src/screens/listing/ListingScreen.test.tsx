import type { UnknownAction } from '@reduxjs/toolkit';
import type { Listing, ListingRequest, Valuation } from '@tagworth/contract';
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
import { createRepricedValuation, LISTING } from '../../../test/stand-in-backend/responses';
import { ApiError } from '../../services';
import { profileUpdated, selectItems } from '../../store';

const FIRST_DESCRIPTION = 'Variant 0, en, 65 USD.';

/** The text echoes the request, so that a test can tell which request it was written from. */
function createEchoListing({
  item,
  marketplace,
  style,
  variant,
  language,
  price,
  currency,
}: ListingRequest): Listing {
  return {
    ...LISTING,
    title: `${item.brand} ${marketplace} ${style}`,
    description: `Variant ${variant}, ${language}, ${price ? `${price} ${currency}` : 'no price'}.`,
    tags: [item.brand],
    price: price ?? null,
  };
}

let services: TestServices;
beforeEach(() => {
  services = createTestServices();
  services.api.createListing.mockImplementation(async request => createEchoListing(request));
});

async function openListing(valuation: Partial<Valuation> = {}, actions: UnknownAction[] = []) {
  await openItem(services, createPricedItem(valuation), actions);
  await pressControl('Write a listing');
  await screen.findByLabelText('Description');
}

async function selectOption(picker: string, option: string) {
  await pressControl(new RegExp(`^${picker}:`));
  await pressControl(option, 'radio');
}

async function enterAskingPrice(text: string) {
  await pressControl(/^Asking price:/);
  await enterText('Asking price (USD)', text);
  await pressControl('Save');
}

function expectField(label: string, expectedText: string) {
  return waitFor(() => expect(screen.getByLabelText(label)).toHaveDisplayValue(expectedText));
}

describe('writing', () => {
  test('defaults to the marketplace and the style of the seller profile', async () => {
    await openListing({}, [profileUpdated({ marketplaces: ['vinted'] })]);
    await expectField('Title', 'Casio vinted fast_sale');
  });

  test('writes in a language other than the app’s', async () => {
    await openListing();
    await selectOption('Listing language', 'Deutsch');
    await expectField('Description', 'Variant 0, de, 65 USD.');
  });

  test('requests the next variant on Regenerate', async () => {
    await openListing();
    await pressControl('Regenerate');
    await expectField('Description', 'Variant 1, en, 65 USD.');
  });

  test('keeps the text when Regenerate fails', async () => {
    await openListing();
    services.api.createListing.mockRejectedValue(new ApiError('timeout'));

    await pressControl('Regenerate');

    expect(await screen.findByText(/Your text wasn’t changed/)).toBeOnTheScreen();
    await expectField('Description', FIRST_DESCRIPTION);
  });

  test('retries a failed first write', async () => {
    services.api.createListing.mockRejectedValueOnce(new ApiError('timeout'));
    await openItem(services, createPricedItem());
    await pressControl('Write a listing');

    await pressControl('Try again');

    await expectField('Description', FIRST_DESCRIPTION);
  });

  test('warns when the marketplace does not accept the item', async () => {
    services.api.createListing.mockResolvedValue({
      ...LISTING,
      restriction: 'category_not_accepted',
    });
    await openListing();
    expect(screen.getByText('eBay doesn’t take this kind of item')).toBeOnTheScreen();
  });
});

describe('asking price', () => {
  test('keeps a typed price on Regenerate', async () => {
    await openListing();
    await enterAskingPrice('39.99');
    await expectField('Description', 'Variant 0, en, 39.99 USD.');

    await pressControl('Regenerate');

    await expectField('Description', 'Variant 1, en, 39.99 USD.');
  });

  test('keeps a typed price after a re-price', async () => {
    services.api.repriceValuation.mockImplementation(async request => ({
      ...createRepricedValuation(request),
      listPrice: 200,
    }));
    await openListing();
    await enterAskingPrice('39.99');

    await pressControl('Looks right');
    await waitFor(() => expect(screen.queryByText('Looks right')).toBeNull());
    await pressControl('Regenerate');

    await expectField('Description', 'Variant 1, en, 39.99 USD.');
  });

  test('applies a typed price to a new listing of the item', async () => {
    await openListing();
    await enterAskingPrice('39.99');

    await selectOption('Marketplace', 'Mercari');

    await expectField('Title', 'Casio mercari seo');
    await expectField('Description', 'Variant 0, en, 39.99 USD.');
  });

  test('leaves the valuation unchanged', async () => {
    await openListing();
    await enterAskingPrice('39.99');

    const [item] = selectItems(await readStoredState(services));
    expect(item?.valuation).toEqual(createPricedItem().valuation);
  });

  test('restores the suggested price', async () => {
    await openListing();
    await enterAskingPrice('39.99');
    await expectField('Description', 'Variant 0, en, 39.99 USD.');

    await pressControl('Asking price: $39.99');
    await pressControl('Use the suggested $65');

    await expectField('Description', FIRST_DESCRIPTION);
  });

  test('is absent for a hidden_value item until the seller sets one', async () => {
    await openListing({ cautions: ['hidden_value'] });
    expect(screen.getByText('Set your price')).toBeOnTheScreen();
    await expectField('Description', 'Variant 0, en, no price.');

    await enterAskingPrice('1,200');

    await expectField('Description', 'Variant 0, en, 1200 USD.');
  });
});

describe('edited text', () => {
  beforeEach(async () => {
    await openListing();
    await enterText('Description', 'Edited text');
  });

  test('is stored without a save action', async () => {
    const { listings } = await readStoredState(services);
    expect(Object.values(listings.entities)).toMatchObject([{ description: 'Edited text' }]);
  });

  test('survives a switch to another style and back', async () => {
    await selectOption('Style', 'Premium');
    await expectField('Title', 'Casio ebay premium');

    await selectOption('Style', 'SEO-friendly');

    await expectField('Description', 'Edited text');
  });

  test('is kept when the seller cancels Regenerate', async () => {
    await pressControl('Regenerate');
    await pressControl('Keep my text');

    expect(services.api.createListing).toHaveBeenCalledTimes(1);
    await expectField('Description', 'Edited text');
  });

  test('is replaced when the seller confirms Regenerate', async () => {
    await pressControl('Regenerate');
    await pressControl('Replace');
    await expectField('Description', 'Variant 1, en, 65 USD.');
  });

  test('is kept and marked as outdated after a price change', async () => {
    await enterAskingPrice('50');

    expect(await screen.findByText('It was written for a price of $65.')).toBeOnTheScreen();
    await expectField('Description', 'Edited text');
  });

  test('is kept and marked as outdated after a language change', async () => {
    await selectOption('Listing language', 'Deutsch');

    expect(await screen.findByText('This listing is outdated')).toBeOnTheScreen();
    await expectField('Description', 'Edited text');
  });

  test('is not replaced by a response that arrives after the screen was reopened', async () => {
    let resolveRequest: (listing: Listing) => void;
    services.api.createListing.mockReturnValueOnce(
      new Promise(resolve => (resolveRequest = resolve)),
    );
    await pressControl('Regenerate');
    await pressControl('Replace');
    await pressControl('Back');
    await pressControl('Write a listing');
    await enterText('Description', 'Newer text');

    await act(async () => resolveRequest(LISTING));

    const { listings } = await readStoredState(services);
    expect(Object.values(listings.entities)).toMatchObject([{ description: 'Newer text' }]);
  });
});

describe('copying', () => {
  test.each([
    ['Copy all', `Casio mercari seo\n\n${FIRST_DESCRIPTION}\n\n#Casio`],
    ['Copy title', 'Casio mercari seo'],
    ['Copy description', FIRST_DESCRIPTION],
    ['Copy tags', '#Casio'],
    ['Copy price', '65'],
  ])('%s writes its text to the clipboard', async (button, expectedText) => {
    await openListing({}, [profileUpdated({ marketplaces: ['mercari'] })]);
    await pressControl(button);
    expect(services.device.clipboard.copyText).toHaveBeenCalledWith(expectedText);
  });

  test('removes characters that the marketplace rejects', async () => {
    await openListing();
    await enterText('Title', 'Casio 🔥 watch');

    await pressControl('Copy title');

    expect(services.device.clipboard.copyText).toHaveBeenCalledWith('Casio watch');
  });

  test('shows by how much an edited title exceeds the limit', async () => {
    await openListing();
    await enterText('Title', 'x'.repeat(90));

    expect(screen.getByText('90 / 80')).toBeOnTheScreen();
    expect(screen.getByText('10 characters too long for eBay.')).toBeOnTheScreen();
  });

  test('refuses a listing that exceeds a limit', async () => {
    await openListing();
    await enterText('Title', 'x'.repeat(81));

    await pressControl('Copy all');

    expect(screen.getByText('Not copied. Shorten the title to fit eBay.')).toBeOnTheScreen();
    expect(services.device.clipboard.copyText).not.toHaveBeenCalled();
  });
});

describe('checks before posting', () => {
  test('shows the item type among the details to confirm', async () => {
    await openListing();
    expect(screen.getByText('Wristwatch')).toBeOnTheScreen();
  });

  test('confirms the details from the photo with one tap', async () => {
    await openListing();
    await pressControl('Looks right');

    await waitFor(() => expect(screen.queryByText(/Check before you post/)).toBeNull());
    expect(services.api.repriceValuation.mock.lastCall?.[0]).toMatchObject({ isConfirmed: true });
  });

  test('removes a corrected brand from the tags', async () => {
    await openListing({ brand: 'Nike' }, [profileUpdated({ marketplaces: ['depop'] })]);
    await expectField('Tags', '#Nike');

    await pressControl('Edit');
    await enterText('Brand', 'Puma');
    await pressControl('Save and re-price');

    await expectField('Tags', '#Puma');
  });

  test('prompts for the essential fact and rewrites the text with it', async () => {
    await openListing({ essentialFactKey: 'size' });

    await pressControl('Add the size');
    await enterText('Size', 'EU 42');
    await pressControl('Save');

    await screen.findByLabelText('Description');
    expect(services.api.createListing.mock.lastCall?.[0].item.facts.size).toBe('EU 42');
  });

  test('suggests proof of purchase for an often_faked item', async () => {
    await openListing({ cautions: ['often_faked'] });
    expect(screen.getByText('Add proof of purchase')).toBeOnTheScreen();
  });
});
