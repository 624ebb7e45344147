import { mapPrices } from '@tagworth/contract';
import { expect, SERVER_URL, test } from './support/fixtures';
import { readPrices, readPriceTexts } from './support/prices';

const WHOLE_YEN_AMOUNT = /^¥[\d,]+$/;

test('check 10: switching from EUR to JPY converts the prices to whole yen', async ({
  app,
  page,
}) => {
  const [valuationResponse] = await Promise.all([
    page.waitForResponse(`${SERVER_URL}/valuations`),
    app.scanPhoto('watch'),
  ]);
  const { rates, ...usdPrices } = await valuationResponse.json();
  expect((await readPriceTexts(page)).listPrice).toMatch(/^€/);
  await app.goBack();

  await app.selectTab('Settings');
  await app.pressButton(/^Currency/);
  await app.fillField('Search by name or code', 'JPY');
  await app.getByRole('radio', /^JPY/).click();
  await app.goBack();
  await app.selectTab('Home');
  await app.pressButton(/Casio F-91W/);

  expect(await readPriceTexts(page)).toEqual({
    resaleRange: expect.stringMatching(/^¥[\d,]+ – ¥[\d,]+$/),
    quickSale: expect.stringMatching(WHOLE_YEN_AMOUNT),
    listPrice: expect.stringMatching(WHOLE_YEN_AMOUNT),
    newPrice: expect.stringMatching(WHOLE_YEN_AMOUNT),
  });
  expect(await readPrices(page)).toEqual(
    mapPrices(usdPrices, usdAmount => Math.round(usdAmount * rates.JPY)),
  );
});
