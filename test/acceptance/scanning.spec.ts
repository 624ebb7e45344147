import { HEADERS } from '@tagworth/contract';
import { expect, SERVER_URL, test } from './support/fixtures';
import { readPrices, readPriceTexts } from './support/prices';

const EURO_AMOUNT = /^€[\d,.]+$/;

test('check 2: a watch photo is identified and priced in EUR for one scan', async ({
  app,
  page,
}) => {
  await app.scanPhoto('watch');

  await expect(app.getByRole('button', 'Brand: Casio')).toBeVisible();
  await expect(app.getByRole('button', 'Model: F-91W')).toBeVisible();
  await expect(app.getByRole('button', /^Condition: (New|Like new|Good|Fair|Poor)$/)).toBeVisible();
  await expect(app.getByRole('img', /^(Low|Medium|High) confidence, \d+%$/)).toBeVisible();
  expect(await readPriceTexts(page)).toEqual({
    resaleRange: expect.stringMatching(/^€[\d,.]+ – €[\d,.]+$/),
    quickSale: expect.stringMatching(EURO_AMOUNT),
    listPrice: expect.stringMatching(EURO_AMOUNT),
    newPrice: expect.stringMatching(EURO_AMOUNT),
  });
  const prices = await readPrices(page);
  expect(prices.resaleLow).toBeGreaterThan(0);
  expect(prices.resaleLow).toBeLessThanOrEqual(prices.quickSale);
  expect(prices.quickSale).toBeLessThanOrEqual(prices.resaleHigh);
  expect(prices.resaleHigh).toBeLessThanOrEqual(prices.listPrice);

  await app.goBack();
  await expect(app.getByText('4 free scans left')).toBeVisible();
});

test('check 3: a blank wall asks for a retake and costs no scan', async ({
  app,
  request,
  deviceId,
}) => {
  await app.pressButton('Scan');
  await app.choosePhoto('wall');

  await expect(app.getByRole('heading', 'No item found')).toBeVisible();
  await expect(app.getByRole('button', 'Retake photo')).toBeVisible();

  await app.pressButton('Close');
  await expect(app.getByText('5 free scans left')).toBeVisible();
  // Home also shows 5 until it has refreshed the quota, so the server's count is read too.
  const quotaResponse = await request.get(`${SERVER_URL}/devices/me/quota`, {
    headers: { [HEADERS.deviceId]: deviceId },
  });
  expect(await quotaResponse.json()).toMatchObject({ scansUsed: 0 });
});

test('a close-up of the label adds the brand', async ({ app }) => {
  await app.scanPhoto('t-shirt');
  await expect(app.getByRole('button', 'Brand: Not known')).toBeVisible();

  await app.pressButton(/^Add a photo of the label/);
  await app.choosePhoto('t-shirt-label');

  await expect(app.getByRole('button', 'Brand: Patagonia')).toBeVisible();
});
