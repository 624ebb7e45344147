import type { UnknownAction } from '@reduxjs/toolkit';
import { screen } from '@testing-library/react-native';
import {
  createPricedItem,
  createTestServices,
  openItem,
  pressControl,
  readStoredState,
  type TestServices,
} from '../../../test/app';
import { RANKINGS } from '../../../test/stand-in-backend/responses';
import { ApiError } from '../../services';
import { profileUpdated, rankingSaved, selectItemRanking } from '../../store';

const ITEM = createPricedItem();
const SAVED_RANKING = { id: ITEM.id, itemId: ITEM.id, ...RANKINGS };

let services: TestServices;
beforeEach(() => {
  services = createTestServices();
});

async function openRankingTab(actions: UnknownAction[] = []) {
  await openItem(services, ITEM, actions);
  await pressControl('Where to sell', 'tab');
}

test('lists the marketplaces in order, each with its demand and tips', async () => {
  await openRankingTab();

  const [first, second, third] = await screen.findAllByRole('button', { name: / demand$/ });
  expect(first).toHaveTextContent(/eBay.*High demand.*model number/);
  expect(second).toHaveTextContent(/Mercari.*Medium demand.*case back/);
  expect(third).toHaveTextContent(/Craigslist.*Low demand.*public place/);
});

test('sends the seller profile and the device region', async () => {
  services = createTestServices({ region: 'DE' });
  await openRankingTab([profileUpdated({ marketplaces: ['vinted'] })]);

  expect(services.api.rankMarketplaces.mock.lastCall?.[0]).toMatchObject({
    profile: { marketplaces: ['vinted'] },
    region: 'DE',
  });
});

test('omits a numeric device region', async () => {
  services = createTestServices({ region: '419' });
  await openRankingTab();

  expect(services.api.rankMarketplaces.mock.lastCall?.[0]).toMatchObject({ region: undefined });
});

test('opens the listing of the pressed marketplace', async () => {
  await openRankingTab();
  await pressControl('Mercari');
  expect(await screen.findByLabelText('Marketplace: Mercari')).toBeOnTheScreen();
});

test('stores the ranking', async () => {
  await openRankingTab();
  await screen.findByText('High demand');
  expect(selectItemRanking(await readStoredState(services), ITEM.id)).toEqual(SAVED_RANKING);
});

test('displays the stored ranking offline', async () => {
  services.device.setNetworkConnected(false);
  await openRankingTab([rankingSaved(SAVED_RANKING)]);

  expect(screen.getByText('High demand')).toBeOnTheScreen();
  expect(services.api.rankMarketplaces).not.toHaveBeenCalled();
});

test('retries a failed request', async () => {
  services.api.rankMarketplaces.mockRejectedValueOnce(new ApiError('timeout'));
  await openRankingTab();

  await pressControl('Try again');

  expect(await screen.findByText('High demand')).toBeOnTheScreen();
});
