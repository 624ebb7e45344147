import type { Page } from '@playwright/test';

/** Reads the four prices of the Item screen as they are displayed. */
export async function readPriceTexts(page: Page) {
  return {
    resaleRange: await page.getByTestId('resale-range').innerText(),
    quickSale: await page.getByTestId('price-quickSale').innerText(),
    listPrice: await page.getByTestId('price-listPrice').innerText(),
    newPrice: await page.getByTestId('price-newPrice').innerText(),
  };
}

/** Reads the prices of the Item screen as numbers. The locale must be en-US. */
export async function readPrices(page: Page) {
  const parseAmount = (text: string) => parseFloat(text.replace(/[^\d.]/g, ''));
  const texts = await readPriceTexts(page);
  const [resaleLow = NaN, resaleHigh = NaN] = texts.resaleRange.split('–').map(parseAmount);
  return {
    resaleLow,
    resaleHigh,
    quickSale: parseAmount(texts.quickSale),
    listPrice: parseAmount(texts.listPrice),
    newPrice: parseAmount(texts.newPrice),
  };
}
