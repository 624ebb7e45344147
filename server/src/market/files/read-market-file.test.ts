import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { Readable } from 'node:stream';
import { gzipSync } from 'node:zlib';
import { afterAll, describe, expect, it } from 'vitest';
import { readMarketFile } from './read-market-file';
import { readQuoteFile } from './read-quote-file';

// The rows in this file are parser fixtures, not sales.
const directory = mkdtempSync(path.join(tmpdir(), 'tagworth-market-files-'));
afterAll(() => rmSync(directory, { recursive: true }));

function writeFixture(content: string | Buffer, extension = 'csv') {
  const filePath = path.join(directory, `${randomUUID()}.${extension}`);
  writeFileSync(filePath, content);
  return filePath;
}

/** Returns each row's record, or its skip cause. */
async function readResults(filePath: string, options = {}) {
  const rows = await Readable.from(readMarketFile(filePath, options)).toArray();
  return rows.map(row => row.record ?? row.cause);
}

function readLines(...lines: string[]) {
  return readResults(writeFixture(lines.join('\n')));
}

const HEADER = 'source,kind,observed_on,title,condition,price,currency';
const CLEAN_FILE = `${HEADER}\nshop,sold,2024-03-25,Oak desk,like_new,1250.5,EUR\n`;

describe('records file', () => {
  it('reads every field', async () => {
    expect(await readLines(CLEAN_FILE)).toMatchObject([
      {
        source: 'shop',
        kind: 'sold',
        observedOn: '2024-03-25',
        title: 'Oak desk',
        condition: 'like_new',
        price: 1250.5,
        currency: 'EUR',
      },
    ]);
  });

  it('reads composed and decomposed accents as the same record', async () => {
    const row = 'shop,sold,2024-03-25,Hermès scarf,good,90,EUR,Hermès';
    const [composed, decomposed] = await readLines(`${HEADER},brand`, row, row.normalize('NFD'));
    expect(decomposed).toEqual({ ...composed, brand: 'Hermès' });
  });

  it.each([
    ['a byte order mark and CRLF', `\uFEFF${CLEAN_FILE.replaceAll('\n', '\r\n')}`],
    ['a title above the header', `March sales\n\n${CLEAN_FILE}`],
    ['empty rows', CLEAN_FILE.replaceAll('\n', '\n,,,,,,\n\n')],
    ['a repeated header', `${CLEAN_FILE}${HEADER}\n`],
    ['tabs', CLEAN_FILE.replaceAll(',', '\t')],
    [
      'semicolons and decimal commas',
      CLEAN_FILE.replaceAll(',', ';').replace('1250.5', '1.250,50'),
    ],
    ['a currency symbol', CLEAN_FILE.replace('1250.5', '"1 250,50 €"')],
    ['capitalized values', CLEAN_FILE.replace('sold', 'Sold').replace('like_new', 'Like New')],
    ...[
      '25/03/2024',
      '3/25/24',
      '25.03.2024',
      '25-Mar-24',
      '"March 25, 2024"',
      '2024/03/25 14:05',
    ].map(date => [`the date ${date}`, CLEAN_FILE.replace('2024-03-25', date)]),
  ])('gives the clean result with %s', async (_name, content) => {
    expect(await readLines(content)).toEqual(await readLines(CLEAN_FILE));
  });

  it('reads a gzipped file', async () => {
    expect(await readResults(writeFixture(gzipSync(CLEAN_FILE), 'csv.gz'))).toEqual(
      await readLines(CLEAN_FILE),
    );
  });

  it('rejects a truncated gzipped file', async () => {
    const filePath = writeFixture(gzipSync(CLEAN_FILE).subarray(0, -12), 'csv.gz');
    await expect(readResults(filePath)).rejects.toThrow('unexpected end of file');
  });

  it('rejects an ambiguous date, naming its line', async () => {
    await expect(readLines(CLEAN_FILE.replace('2024-03-25', '03/04/2024'))).rejects.toThrow(
      'Line 2: "03/04/2024" is ambiguous',
    );
  });

  it('resolves an ambiguous date from a later row', async () => {
    const [record] = await readLines(
      HEADER,
      'shop,sold,03/04/2024,Desk,,10,EUR',
      'shop,sold,25/04/2024,Lamp,,10,EUR',
    );
    expect(record.observedOn).toBe('2024-04-03');
  });

  it('resolves an ambiguous date from the dateOrder option', async () => {
    const filePath = writeFixture(CLEAN_FILE.replace('2024-03-25', '03/04/2024'));
    expect(await readResults(filePath, { dateOrder: 'day-first' })).toMatchObject([
      { observedOn: '2024-04-03' },
    ]);
  });

  it('rejects an ambiguous price', async () => {
    await expect(readLines(CLEAN_FILE.replace('1250.5', '1.250'))).rejects.toThrow(
      '--decimal-separator',
    );
  });

  it('rejects an encoding other than UTF-8', async () => {
    const filePath = writeFixture(Buffer.from(CLEAN_FILE.replace('Oak', 'Chêne'), 'latin1'));
    await expect(readResults(filePath)).rejects.toThrow('not UTF-8');
  });

  it('rejects a file with an unknown header', async () => {
    await expect(readLines('name,amount', 'Desk,10')).rejects.toThrow('No header row found');
  });

  it.each([
    ['invalid_price', '1250.5', '-5'],
    ['invalid_date', '2024-03-25', '2024-02-30'],
    ['invalid_date', '2024-03-25', '2999-01-01'],
    ['invalid_kind', 'sold', 'rented'],
    ['invalid_condition', 'like_new', 'shiny'],
    ['unknown_currency', 'EUR', 'XYZ'],
    ['missing_title', 'Oak desk', ''],
    ['too_many_columns', 'Oak desk', 'Desk, oak'],
  ])('skips a row as %s when "%s" is "%s"', async (expectedCause, validText, invalidText) => {
    expect(await readLines(CLEAN_FILE.replace(validText, invalidText))).toEqual([expectedCause]);
  });
});

describe('eBay export', () => {
  const header =
    'Sales Record Number,Buyer Name,Item Number,Item Title,Sold for,Sale Date,Paid On Date';

  it('reads the British notation', async () => {
    expect(await readLines(header, '1,,11,Camera,"£1,018.50",27-Sep-24,27-Sep-24')).toMatchObject([
      { price: 1018.5, currency: 'GBP', observedOn: '2024-09-27' },
    ]);
  });

  it("applies the summary row's paid date to the order's items", async () => {
    const results = await readLines(
      header,
      '2,,,,$30.00,Sep-09-24,Sep-09-24',
      '2,,12,Mug,$12.00,Sep-09-24,',
    );
    expect(results).toMatchObject(['missing_title', { title: 'Mug', price: 12 }]);
  });

  it('skips an unpaid order and ignores the footers', async () => {
    expect(
      await readLines(header, '3,,13,Vase,$9.00,Sep-10-24,', '1,record(s) downloaded,'),
    ).toEqual(['unpaid']);
  });

  it('discards buyer columns', async () => {
    const [record] = await readLines(header, '4,BUYER-NAME,14,Vase,$9.00,Sep-10-24,Sep-10-24');
    expect(record.title).toBe('Vase');
    expect(JSON.stringify(record)).not.toContain('BUYER-NAME');
  });

  it('gives equal sales in different orders different keys', async () => {
    const [first, second] = await readLines(
      header,
      '5,,15,Vase,$9.00,Sep-10-24,Sep-10-24',
      '6,,15,Vase,$9.00,Sep-10-24,Sep-10-24',
    );
    expect(first.deduplicationKey).not.toBe(second.deduplicationKey);
  });
});

describe('Mercari export', () => {
  const header = '"Item Id","Sold Date","Item Title","Order Status","Item Price"';

  it('recovers a title with unescaped quotation marks', async () => {
    expect(
      await readLines(header, '"m1","2024-05-01","Pans 8"" and 10"","Completed","40.00"'),
    ).toMatchObject([{ title: 'Pans 8" and 10"', price: 40 }]);
  });

  it('keys a sale by its ID, however its title is punctuated', async () => {
    const [first, second] = await readLines(
      header,
      '"m3","2024-05-01","Pan - 8 in","Completed","9"',
      'm3,2024-05-01,Pan – 8 in,Completed,9',
    );
    expect(first.deduplicationKey).toBe(second.deduplicationKey);
  });

  it('skips a canceled order', async () => {
    expect(await readLines(header, '"m2","2024-05-01","Pan","Cancelled","40.00"')).toEqual([
      'canceled',
    ]);
  });
});

describe('Depop export', () => {
  const header = 'Date of sale,Brand,Description,Item price,Refunded to buyer amount';

  it("uses the description's first line as the title", async () => {
    expect(
      await readLines(header, '10/28/2024,Other,"Wool scarf\n#winter",$8.00,N/A'),
    ).toMatchObject([{ title: 'Wool scarf', brand: '' }]);
  });

  it('skips a refunded sale', async () => {
    expect(await readLines(header, '10/28/2024,Nike,Cap,$8.00,$12.10')).toEqual(['refunded']);
  });
});

it("reads Poshmark's NWT column as the condition", async () => {
  const results = await readLines(
    'Order Date,Order Id,Listing Title,NWT,Order Price',
    '02/03/2024,a1,Skirt,Y,$20.00,extra',
  );
  expect(results).toMatchObject([{ condition: 'new', observedOn: '2024-02-03' }]);
});

it("spreads an Etsy order's discount over its items", async () => {
  const records = await readLines(
    'Sale Date,Item Name,Quantity,Price,Discount Amount,Currency,Order ID',
    '06/22/23,Print,2,10,4.00,USD,7',
    '06/22/23,Frame,1,20,0,USD,7',
  );
  expect(records.map(record => record.price)).toEqual([9, 18]);
});

describe('quote file', () => {
  const readQuotes = (content: string) =>
    Readable.from(readQuoteFile(writeFixture(content))).toArray();

  it('yields a row that has no title', async () => {
    expect(await readQuotes('Title;Condition\nDesk, oak;Like new\n;good')).toMatchObject([
      { title: 'Desk, oak', condition: 'like_new' },
      { title: '', condition: 'good' },
    ]);
  });

  it('rejects an unknown condition, naming its line', async () => {
    await expect(readQuotes('title,condition\nDesk,shiny')).rejects.toThrow(
      'Line 2: condition "shiny"',
    );
  });
});
