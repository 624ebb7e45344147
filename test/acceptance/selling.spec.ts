import { readFile } from 'node:fs/promises';
import { readPdf } from '../../server/test/support/read-pdf';
import { expect, test } from './support/fixtures';
import { readPriceTexts } from './support/prices';

test('check 5: Copy all copies an eBay SEO listing whose title fits 80 characters', async ({
  app,
  page,
}) => {
  await app.scanPhoto('watch');

  await app.pressButton('Write a listing');
  await app.pressButton(/^Marketplace:/);
  await app.closeDialogWith('eBay', 'radio');
  await app.pressButton(/^Style:/);
  await app.closeDialogWith(/^SEO-friendly/, 'radio');
  await expect(app.getByRole('button', 'Marketplace: eBay')).toBeVisible();
  await expect(app.getByRole('button', 'Style: SEO-friendly')).toBeVisible();
  await app.pressButton('Copy all');

  const { title, description } = await app.readListing();
  expect(title).toContain('Casio F-91W');
  expect(title.length).toBeLessThanOrEqual(80);
  expect(description).toContain('F-91W');
  const readClipboard = () => page.evaluate(() => navigator.clipboard.readText());
  await expect.poll(readClipboard).toContain(title);
  expect(await readClipboard()).toContain(description);
});

test.describe('a seller who uses only Vinted', () => {
  test.use({ profile: { marketplaces: ['vinted'] } });

  test('check 6: Vinted is in the top 3 for clothing, and every row has a demand level', async ({
    app,
  }) => {
    await app.scanPhoto('t-shirt');

    await app.selectTab('Where to sell');

    const rows = app.getByRole('button', /\d+% fit/);
    // With three rows or fewer, any order would pass.
    await expect(rows.nth(3)).toBeVisible();
    const rowTexts = await rows.allInnerTexts();
    expect(rowTexts.slice(0, 3)).toContainEqual(expect.stringMatching(/^Vinted$/m));
    for (const rowText of rowTexts) {
      expect(rowText).toMatch(/^(Low|Medium|High) demand$/m);
    }
  });
});

test('check 7: the QR code in a report opens a "valid" page with the same prices', async ({
  app,
  page,
  browser,
}) => {
  await app.scanPhoto('watch');
  const prices = await readPriceTexts(page);

  await app.selectTab('Report');
  await app.pressButton('Create report');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    app.pressButton('Share PDF'),
  ]);
  const { qrCodeText } = await readPdf(await readFile(await download.path()));
  expect(qrCodeText).toContain(await page.getByTestId('report-code').innerText());

  const buyerContext = await browser.newContext({ storageState: undefined });
  const buyerPage = await buyerContext.newPage();
  await buyerPage.goto(qrCodeText!);

  await expect(buyerPage.getByRole('main')).toMatchAriaSnapshot(`
    - heading "This report is valid"
    - heading "Casio F-91W"
    - heading "Resale range"
    - paragraph: ${prices.resaleRange}
    - term: Quick sale
    - definition: ${prices.quickSale}
    - term: List price
    - definition: ${prices.listPrice}
    - term: Price when new
    - definition: ${prices.newPrice}
  `);
  await buyerContext.close();
});
