import type { AppDriver } from './support/AppDriver';
import { APP_URL, expect, test } from './support/fixtures';
import { readPriceTexts } from './support/prices';

async function restartInAirplaneMode(app: AppDriver) {
  // The test process supplies the bundle, which a phone has installed.
  await app.page.route(`${APP_URL}/**`, async route =>
    route.fulfill({ response: await route.fetch() }),
  );
  await app.page.context().setOffline(true);
  await app.restartApp();
}

test('check 9: offline, an item and its listing open, and Scan shows the banner', async ({
  app,
  page,
}) => {
  await app.scanPhoto('watch');
  const expectedPrices = await readPriceTexts(page);
  await app.pressButton('Write a listing');
  const expectedListing = await app.readListing();
  await restartInAirplaneMode(app);

  await app.pressButton(/Casio F-91W/);
  expect(await readPriceTexts(page)).toEqual(expectedPrices);
  await expect(app.getByRole('img', 'Your photo of the item')).toHaveAttribute('src', /^blob:/);

  await app.selectTab('Listings');
  await app.getByText(expectedListing.title).last().click();
  expect(await app.readListing()).toEqual(expectedListing);
  await expect(app.getByRole('button', 'Regenerate')).toBeDisabled();

  await app.goBack();
  await app.goBack();
  await app.pressButton('Scan');
  await expect(app.getByRole('heading', 'New scan')).toBeVisible();
  await expect(app.getByText('You’re offline')).toBeVisible();
});

test('a photo taken offline is saved as a draft and priced later', async ({ app, context }) => {
  await app.pressButton('Scan');
  await context.setOffline(true);
  await expect(app.getByText('You’re offline')).toBeVisible();
  await app.choosePhoto('watch');
  await app.pressButton('Done');

  await context.setOffline(false);
  await app.pressButton(/Saved photo/);
  await app.pressButton('Price it now');

  await expect(app.getByRole('heading', 'Casio F-91W')).toBeVisible();
});
