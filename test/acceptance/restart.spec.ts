import { expect, test } from './support/fixtures';
import { readPriceTexts } from './support/prices';

test('an item and its sale survive a restart', async ({ app, page }) => {
  await app.scanPhoto('watch');
  const expectedPrices = await readPriceTexts(page);
  await app.pressButton('Mark as sold');
  await app.fillField('Sold price (EUR)', '19.50');
  await app.closeDialogWith('Save');

  await app.restartApp();

  await app.pressButton(/Casio F-91W/);
  expect(await readPriceTexts(page)).toEqual(expectedPrices);
  await expect(app.getByText(/^Sold for €19\.50 on /)).toBeVisible();
});
