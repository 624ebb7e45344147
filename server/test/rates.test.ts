import { once } from 'node:events';
import { createServer } from 'node:http';
import { CURRENCIES } from '@tagworth/contract';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { BUNDLED_RATE_TABLE } from '../src/rates/rate-feed';
import { RatesRefresher } from '../src/rates/rates-refresher';
import { RatesService } from '../src/rates/rates.service';
import { startTestServer, type TestServer } from './support/test-server';

let feed = {};
const feedServer = createServer((_request, response) => response.end(JSON.stringify(feed)));
let server: TestServer;

beforeAll(async () => {
  await once(feedServer.listen(0, '127.0.0.1'), 'listening');
  server = await startTestServer({ ratesUrl: `http://127.0.0.1:${feedServer.address().port}` });
});
afterAll(async () => {
  feedServer.close();
  await server.stop();
});

async function publishFeed(newFeed: object) {
  feed = newFeed;
  await server.app.get(RatesRefresher).refreshRates();
}

async function getLatestTable() {
  return (await server.createDevice().http.get('/rates').expect(200)).body;
}

it('bundles a rate for every currency', () => {
  expect(Object.keys(BUNDLED_RATE_TABLE.rates)).toEqual(CURRENCIES);
});

it('serves the table from RATES_URL after a refresh', async () => {
  await publishFeed({ date: '2090-01-01', usd: { usd: 1, eur: 0.5, btc: 1e-5 } });
  expect(await getLatestTable()).toEqual({ date: '2090-01-01', rates: { USD: 1, EUR: 0.5 } });
});

it('keeps earlier tables after a refresh', async () => {
  await publishFeed({ date: '2080-01-01', usd: { usd: 1 } });
  expect(await server.app.get(RatesService).getTable(BUNDLED_RATE_TABLE.date)).toEqual(
    BUNDLED_RATE_TABLE,
  );
});

it('keeps the latest table when the feed is malformed', async () => {
  const expectedTable = await getLatestTable();
  await publishFeed({ date: '2099-01-01', usd: {} });
  expect(await getLatestTable()).toEqual(expectedTable);
});
