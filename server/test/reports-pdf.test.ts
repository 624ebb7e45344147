import { readFile } from 'node:fs/promises';
import path from 'node:path';
import {
  CURRENCIES,
  formatMoney,
  LANGUAGES,
  MAX_BRAND_LENGTH,
  MAX_FACT_LENGTH,
  MAX_MODEL_LENGTH,
} from '@tagworth/contract';
import { expect, it } from 'vitest';
import { Catalog } from '../src/catalog/catalog';
import { readCatalog } from '../src/catalog/read-catalog';
import { selectFonts } from '../src/reports/pdf/pdf-fonts';
import { renderReportPdf } from '../src/reports/pdf/render-report-pdf';
import { createReportContent } from '../src/reports/report-content';
import type { ReportSnapshot } from '../src/reports/report-snapshot';
import { MARK_SVG } from '../src/reports/report-theme';
import { REPORT_TEXTS } from '../src/reports/text';
import { SERVER_DIRECTORY } from '../src/server-paths';
import { readPdf } from './support/read-pdf';
import { createSolidImage } from './support/test-device';

const A4_HEIGHT = 841.89;
const CODE = 'ABCDE23456';
const VERIFY_URL = `https://tagworth.example/verify/${CODE}`;

const catalog = new Catalog(readCatalog());
const WATCH = {
  itemType: 'wristwatch',
  typeNames: catalog.getType('wristwatch').names,
  condition: 'good',
  confidence: 41,
} as const;

/** Has every optional section, so that it takes the most room. */
const SNAPSHOT: ReportSnapshot = {
  ...WATCH,
  brand: 'Rolex',
  model: 'Submariner',
  quantity: 2,
  facts: { working: 'yes' },
  photoAssessment: { ...WATCH, brand: 'Casio', model: 'F-91W' },
  editedFields: ['brand', 'model', 'quantity', 'working'],
  cautions: ['hidden_value', 'often_faked'],
  basis: {
    level: 'brand',
    kind: 'sales',
    count: 1234,
    firstMonth: '2025-01',
    lastMonth: '2026-03',
    marketplaces: ['eBay', 'Mercari'],
    market: 'US',
  },
  prices: {
    resaleLow: 8000.5,
    quickSale: 9000,
    resaleHigh: 12000,
    listPrice: 12500,
    newPrice: null,
  },
  currency: 'EUR',
  exchangeRate: { date: '2026-09-29', rate: 0.88 },
  language: 'en',
  pricedDate: '2027-01-07',
  issuedDate: '2027-01-08',
};

const removeWhitespace = (text: string) => text.replace(/\s/g, '');

async function renderSnapshot(overrides: Partial<ReportSnapshot> = {}) {
  const content = createReportContent(CODE, { ...SNAPSHOT, ...overrides });
  const photo = await createSolidImage().jpeg().toBuffer();
  const pdf = await readPdf(await renderReportPdf({ content, photo, verifyUrl: VERIFY_URL }));
  return { ...pdf, content };
}

it.each(LANGUAGES)('prints every section on one A4 page in language %s', async language => {
  const { content, text, ...pdf } = await renderSnapshot({ language });
  const sections = [
    content.editNotice,
    content.confidence,
    content.scanPrompt,
    ...content.explanations,
  ];
  const rows = [
    content.resaleRange,
    content.code,
    ...content.details,
    ...content.otherPrices,
    ...content.metadata,
  ];
  const expectedTexts = [
    content.title,
    content.disclaimer,
    content.validity.body,
    content.confidence.score,
    ...sections.flatMap(({ title, body }) => [title, body]),
    ...rows.flatMap(({ label, value }) => [label, value]),
  ];
  for (const expectedText of expectedTexts) {
    expect(removeWhitespace(text)).toContain(removeWhitespace(expectedText));
  }
  expect(pdf).toMatchObject({
    pageCount: 1,
    height: expect.closeTo(A4_HEIGHT),
    qrCodeText: VERIFY_URL,
  });
});

it.each([
  ['words', 'Limited edition '],
  ['one wide word', 'W'],
  ['ideographs', '龍'],
  ['Hangul', '삼'],
])('fits the longest brand and model made of %s on one A4 page', async (_name, filler) => {
  const brand = ''.padEnd(MAX_BRAND_LENGTH, filler);
  const model = ''.padEnd(MAX_MODEL_LENGTH, filler);
  const pdf = await renderSnapshot({ brand, model, language: 'de' });
  expect(pdf).toMatchObject({ pageCount: 1, height: expect.closeTo(A4_HEIGHT) });
  expect(pdf.textRightEdge).toBeLessThan(pdf.width);
  expect(removeWhitespace(pdf.text)).toContain(removeWhitespace(model));
});

it('lengthens the page when the content exceeds A4', async () => {
  const names = { brand: '龍'.repeat(MAX_BRAND_LENGTH), model: '鳳'.repeat(MAX_MODEL_LENGTH) };
  const pdf = await renderSnapshot({
    ...names,
    photoAssessment: { ...WATCH, ...names },
    facts: { storage: 'W'.repeat(MAX_FACT_LENGTH) },
  });
  expect(pdf.height).toBeGreaterThan(A4_HEIGHT + 1);
  expect(pdf).toMatchObject({ pageCount: 1, qrCodeText: VERIFY_URL });
});

it.each([
  [
    'mixed scripts',
    'Łódź カシオ 삼성 华为 Ракета Ωμέγα Đồng นาฬิกา',
    'Łódź カシオ 삼성 华为 Ракета Ωμέγα Đồng นาฬิกา',
  ],
  ['adjacent emoji', '🔥🔥🔥 👍🏽🇩🇪', '🔥🔥🔥 👍🇩🇪'],
  ['kana after an emoji', '♥カシオ', '♥カシオ'],
  ['styled letters', '𝐍𝐢𝐤𝐞', 'Nike'],
  ['a script without a font', 'Seiko ሰዓት', 'Seiko ???'],
])('prints %s without missing glyphs', async (_name, model, expectedText) => {
  const { text } = await renderSnapshot({ model, language: 'ja' });
  expect(removeWhitespace(text)).toContain(removeWhitespace(expectedText));
});

it.each(LANGUAGES)(
  'has a glyph for every label, type name and currency in language %s',
  async language => {
    const text = JSON.stringify([
      REPORT_TEXTS[language],
      catalog.types.map(type => type.names[language]),
      CURRENCIES.map(currency => formatMoney(1234567.891, currency, language)),
    ]);
    expect((await selectFonts(text, language)).missingCharacters).toEqual([]);
  },
);

it('prints the records behind the price', async () => {
  const { text } = await renderSnapshot();
  expect(text).toContain(
    'Sales of similar items by this brand · Records: 1,234 · eBay, Mercari · United States · Jan 2025 – Mar 2026',
  );
});

it('removes line breaks and bidirectional overrides from a brand', async () => {
  const { text } = await renderSnapshot({ brand: 'Grand\n\n\u202ESeiko' });
  expect(text).toContain('Grand Seiko Submariner');
});

it('uses the same mark as the app', async () => {
  const appMark = await readFile(path.join(SERVER_DIRECTORY, '../src/assets/brand/mark.svg'));
  expect(MARK_SVG.toString()).toBe(appMark.toString());
});
