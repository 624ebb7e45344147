import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { getResaleMidpoint } from '@tagworth/contract';
import { DataSource } from 'typeorm';
import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';
import { Catalog } from '../src/catalog/catalog';
import { createCatalogMatchers } from '../src/market/catalog-matchers';
import { readGuide } from '../src/market/guide/guide-file';
import { formatMonth } from '../src/market/guide/price-guide';
import { importFiles } from '../src/market/import-files';
import { MarketRecordEntity } from '../src/market/store/market-record.entity';
import { SERVER_DIRECTORY } from '../src/server-paths';
import { startTestServer, type TestServer } from './support/test-server';

const CURRENT_MONTH = formatMonth(new Date());
const bundledGuide = readGuide();

let server: TestServer;
let dataSource: DataSource;
let directory: string;
let importOptions;
let repriceItem;

beforeAll(async () => {
  server = await startTestServer();
  dataSource = server.app.get(DataSource);
  directory = await mkdtemp(path.join(tmpdir(), 'tagworth-market-'));
  importOptions = {
    ...createCatalogMatchers(server.app.get(Catalog)),
    coefficients: bundledGuide.coefficients,
  };
  const device = server.createDevice();
  const scan = await device.scanPhoto();
  repriceItem = async identity => (await device.repriceValuation(scan.body, identity)).body;
});

afterAll(async () => {
  await server.stop();
  await rm(directory, { recursive: true });
});

async function writeCsvFile(lines: string[]) {
  const filePath = path.join(directory, `${randomUUID()}.csv`);
  await writeFile(filePath, lines.join('\n'));
  return filePath;
}

/** Synthetic sales, a cent apart so that none is a duplicate. */
function createSales(title: string, price: number, count = 1) {
  return Array.from(
    { length: count },
    (_, index) => `${title},${(price + index / 100).toFixed(2)}`,
  );
}

function writeSalesFile(sales: string[], source = randomUUID()) {
  return writeCsvFile([
    'source,marketplace,kind,observed_on,currency,title,price',
    ...sales.map(sale => `${source},eBay,sold,${CURRENT_MONTH},USD,${sale}`),
  ]);
}

async function importSales(sales: string[], source?: string) {
  return importFiles(dataSource, [await writeSalesFile(sales, source)], importOptions);
}

function runMarketCommand(...commandArguments: string[]) {
  return promisify(execFile)(
    process.execPath,
    ['--require', '@swc-node/register', 'src/market-cli.ts', ...commandArguments],
    { cwd: SERVER_DIRECTORY, env: { ...process.env, DATABASE_URL: server.settings.databaseUrl } },
  );
}

const countRecords = (source: string) => dataSource.manager.countBy(MarketRecordEntity, { source });

describe('imported sales', () => {
  it('decide the price in a running server when there are 300', async () => {
    const vacuum = { itemType: 'vacuum_cleaner', brand: 'Dyson', model: 'V8' };
    await runMarketCommand('import', await writeSalesFile(createSales('Dyson V8', 400, 300)));

    const valuation = await repriceItem(vacuum);
    expect(getResaleMidpoint(valuation)).toBeGreaterThan(360);
    expect(valuation.basis).toMatchObject({
      level: 'model',
      kind: 'sales',
      count: 300,
      lastMonth: CURRENT_MONTH,
      market: 'US',
    });
  });

  it('move the price only a little when there are three', async () => {
    const watch = { itemType: 'wristwatch', brand: 'Casio', model: 'F-91W' };
    const previousPrice = getResaleMidpoint(await repriceItem(watch));
    await importSales(createSales('Casio F-91W', 2 * previousPrice, 3));

    const ratio = getResaleMidpoint(await repriceItem(watch)) / previousPrice;
    expect(ratio).toBeGreaterThan(1);
    expect(ratio).toBeLessThan(1.4);
  });

  it("move the price of the brand's other items of the type", async () => {
    const camera = { itemType: 'dslr_camera', brand: 'Canon', model: '' };
    const previousPrice = getResaleMidpoint(await repriceItem(camera));
    await importSales(createSales('Canon EOS Rebel T7', 2_000, 100));

    expect(getResaleMidpoint(await repriceItem(camera))).toBeGreaterThan(previousPrice);
  });

  it('leave a phone alone when they are its cases, parts and lots', async () => {
    const phone = { itemType: 'smartphone', brand: 'Apple', model: 'iPhone 13' };
    const { resaleLow, resaleHigh, basis } = await repriceItem(phone);
    await importSales([
      ...createSales('Case for iPhone 13', 8, 100),
      ...createSales('iPhone 13 logic board', 40, 100),
      ...createSales('Lot of 10 iPhone 13', 2_000, 100),
    ]);

    expect(await repriceItem(phone)).toMatchObject({ resaleLow, resaleHigh, basis });
  });
});

describe('imported product summaries', () => {
  beforeAll(() =>
    importSales(
      [...createSales('Timex Weekender', 300, 50), ...createSales('Timex watch', 300, 50)],
      'guide_timex',
    ),
  );

  it('are not cited as sales', async () => {
    const { basis } = await repriceItem({ brand: 'Timex', model: 'Weekender' });
    expect(basis.kind).toBe('estimate');
  });

  it("do not decide the price of the brand's unknown model", async () => {
    expect(getResaleMidpoint(await repriceItem({ brand: 'Timex', model: '' }))).toBeLessThan(60);
  });
});

describe('market import', () => {
  it('counts no sale twice when files overlap', async () => {
    const sales = createSales('Stroller', 60, 10);
    await importSales(sales.slice(0, 6), 'overlap');
    const report = await importSales(sales.slice(2), 'overlap');

    expect(report.skippedRows.get('duplicate').count).toBe(4);
    expect(await countRecords('overlap')).toBe(10);
  });

  it('reports skipped rows by cause', async () => {
    const filePath = await writeSalesFile([
      'Stroller,60',
      'Stroller,free',
      'qwzx,5',
      'Lot of 3 strollers,90',
    ]);
    const { stdout } = await runMarketCommand('import', filePath);

    expect(stdout).toContain('Imported 1 of 4 rows.');
    expect(stdout).toMatch(/invalid_price +1 .*:3\n/);
    expect(stdout).toMatch(/unmatched +1 +qwzx/);
    expect(stdout).toMatch(/lot +1 +Lot of 3/);
  });

  it('stores quotation marks and backslashes as text', async () => {
    await importSales(['"24"" \\N mirror, \\.",30'], 'escaping');
    const record = await dataSource.manager.findOneBy(MarketRecordEntity, { source: 'escaping' });
    expect(record.title).toBe('24" \\N mirror, \\.');
  });

  it('imports nothing when a later file is unreadable', async () => {
    const validPath = await writeSalesFile(createSales('Stroller', 60, 5), 'rolled_back');
    const invalidPath = await writeCsvFile(['not,a,records,file']);

    await expect(importFiles(dataSource, [validPath, invalidPath], importOptions)).rejects.toThrow(
      invalidPath,
    );
    expect(await countRecords('rolled_back')).toBe(0);
  });

  it('leaves nothing behind when killed after inserting the records', async () => {
    const filePath = await writeSalesFile(createSales('Stroller', 60, 5), 'killed');
    // The lock holds the import between its two steps.
    await dataSource.transaction(async manager => {
      await manager.query('LOCK market_sources');
      const execution = runMarketCommand('import', filePath);
      await vi.waitUntil(
        async () =>
          (
            await manager.query(
              `SELECT FROM pg_locks WHERE NOT granted AND relation = 'market_sources'::regclass`,
            )
          ).length > 0,
        { timeout: 50_000 },
      );
      execution.child.kill('SIGKILL');
      await expect(execution).rejects.toMatchObject({ signal: 'SIGKILL' });
    });

    const report = await importFiles(dataSource, [filePath], importOptions);
    expect(report).toEqual({ rowCount: 5, skippedRows: new Map() });
  });
});

describe('market quote', () => {
  it('prints one line for each row, in order', async () => {
    const filePath = await writeCsvFile([
      'title,condition',
      'Apple iPhone 13 128GB,fair',
      'qwzx,good',
      'Bicycle,',
    ]);
    const { stdout } = await runMarketCommand('quote', filePath);

    expect(
      stdout
        .trimEnd()
        .split('\n')
        .map(line => JSON.parse(line)),
    ).toMatchObject([
      { brand: 'Apple', model: 'iPhone 13', condition: 'fair' },
      null,
      { itemType: 'bicycle', condition: 'good' },
    ]);
  });

  it('gives the prices that a scan of the item gets', async () => {
    const { stdout } = await runMarketCommand(
      'quote',
      await writeCsvFile(['title,condition', 'Casio A168 watch,good']),
    );
    expect(await repriceItem({ brand: 'Casio', model: 'A168' })).toMatchObject(JSON.parse(stdout));
  });
});

describe('market status', () => {
  it('lists imported sources beside the bundled ones', async () => {
    await importSales(createSales('Stroller', 60, 5), 'listed');
    const { stdout } = await runMarketCommand('status');

    expect(stdout).toMatch(/listed +imported +5 +5/);
    expect(stdout).toMatch(new RegExp(`${bundledGuide.sources[0].source} +bundled`));
  });
});

describe('market export', () => {
  let guidePath: string;

  beforeAll(async () => {
    await importSales(
      [
        ...createSales('Kayak', 200, 5),
        ...createSales('Canoe', 300, 4),
        ...createSales('The Quillix Affair paperback', 6, 5),
      ],
      'exported',
    );
    guidePath = path.join(directory, 'guide.json');
    await runMarketCommand('export', '--output', guidePath);
  });

  it('keeps the sources that the database lacks', () => {
    expect(readGuide(guidePath).sources).toEqual(expect.arrayContaining(bundledGuide.sources));
  });

  it('adds only statistics over five records or more', () => {
    const { statistics } = readGuide(guidePath).sources.find(({ source }) => source === 'exported');
    expect(statistics.map(statistic => statistic.itemType).sort()).toEqual(['kayak', 'paperback']);
  });

  it('writes no title', async () => {
    expect(await readFile(guidePath, 'utf8')).not.toMatch(/quillix/i);
  });
});
