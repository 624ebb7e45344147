import { randomUUID } from 'node:crypto';
import { convertFromUsd, formatMoney, reportSchema } from '@tagworth/contract';
import { Piscina } from 'piscina';
import { DataSource } from 'typeorm';
import { afterAll, afterEach, beforeAll, beforeEach, describe, expect, it, vi } from 'vitest';
import { Clock } from '../src/config/clock';
import { ApiException } from '../src/errors/api.exception';
import { MediaStorage } from '../src/media/media-storage';
import { RatesService } from '../src/rates/rates.service';
import { MAX_QUEUED_PDFS, PdfPool } from '../src/reports/pdf/pdf-pool';
import { readPdf } from './support/read-pdf';
import { createPhotoAssessment } from '../src/valuations/photo-assessment';
import { ValuationEntity } from '../src/valuations/valuation.entity';
import { PUBLIC_URL, startTestServer, type TestServer } from './support/test-server';

let server: TestServer;
let device;
let valuation;
beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  device = server.createDevice();
  valuation = (await device.scanPhoto()).body;
});
afterEach(() => vi.restoreAllMocks());
afterAll(() => server.stop());

function requestReport(overrides = {}) {
  return device.http
    .post('/reports')
    .send({ valuationId: valuation.id, currency: 'USD', language: 'en', ...overrides });
}

async function createReport(overrides = {}) {
  return (await requestReport(overrides).expect(201)).body;
}

async function editValuation(edits) {
  valuation = (await device.repriceValuation(valuation, edits).expect(201)).body;
}

const fetchStatus = async url => (await server.fetchPublicUrl(url)).status;
const fetchPage = async report => (await server.fetchPublicUrl(report.verifyUrl)).text();
const fetchPdf = async report =>
  readPdf(await (await server.fetchPublicUrl(report.pdfUrl)).arrayBuffer());
const deleteAllData = (owner = device) => owner.http.delete('/devices/me/reports').expect(204);

function formatYen(usdAmount, rate = valuation.rates.JPY) {
  return formatMoney(convertFromUsd(usdAmount, rate, 'JPY'), 'JPY', 'en');
}

describe('POST /reports', () => {
  it('issues a new base32 code for each report', async () => {
    const first = reportSchema.parse(await createReport());
    const second = reportSchema.parse(await createReport());
    expect(first.code).not.toBe(second.code);
  });

  it('encodes the verify URL in the PDF’s QR code', async () => {
    const report = await createReport();
    expect(report.verifyUrl).toBe(`${PUBLIC_URL}/verify/${report.code}`);
    expect((await fetchPdf(report)).qrCodeText).toBe(report.verifyUrl);
  });

  it('shows the app’s converted prices on the page and in the PDF', async () => {
    const report = await createReport({ currency: 'JPY' });
    for (const text of [await fetchPage(report), (await fetchPdf(report)).text]) {
      expect(text).toContain(
        `${formatYen(valuation.resaleLow)} – ${formatYen(valuation.resaleHigh)}`,
      );
      expect(text).toContain(formatYen(valuation.quickSale));
      expect(text).toContain(formatYen(valuation.listPrice));
      expect(text).toContain(formatYen(valuation.newPrice));
    }
  });

  it('converts with the rate table of ratesDate', async () => {
    await server.app.get(RatesService).addTable({ date: '2020-01-01', rates: { JPY: 100 } });
    const report = await createReport({ currency: 'JPY', ratesDate: '2020-01-01' });
    expect(await fetchPage(report)).toContain(formatYen(valuation.listPrice, 100));
  });

  it('ignores prices and details that the client supplies', async () => {
    const report = await createReport({ listPrice: 987_654, brand: 'Rolex' });
    expect(await fetchPage(report)).not.toMatch(/987,654|Rolex/);
  });

  it('dates the report in the device’s time zone', async () => {
    vi.spyOn(server.app.get(Clock), 'getCurrentTime').mockReturnValue(
      new Date('2031-01-31T15:30:00Z'),
    );
    const { body: report } = await requestReport().set('X-Time-Zone', 'Asia/Tokyo');
    expect(await fetchPage(report)).toContain('February 1, 2031');
  });

  it.each([
    [{ valuationId: randomUUID() }, 404],
    [{ valuationId: 'abc' }, 400],
    [{ currency: 'XXX' }, 400],
    [{ language: 'xx' }, 400],
    [{ ratesDate: '1999-01-01' }, 400],
    [{ ratesDate: '0000-01-01' }, 400],
  ])('rejects %j with status %i', async (overrides, expectedStatus) => {
    expect((await requestReport(overrides)).status).toBe(expectedStatus);
  });

  it('rejects another device’s valuation', async () => {
    const { body: otherValuation } = await server.createDevice().scanPhoto();
    expect((await requestReport({ valuationId: otherValuation.id })).status).toBe(404);
  });

  it('responds 404 when the scan’s photo is missing from storage', async () => {
    await server.app.get(MediaStorage).deleteFiles([valuation.remotePhotoUrl.split('/media/')[1]]);
    expect((await requestReport()).status).toBe(404);
  });

  it('responds 503 when the PDF queue is full', async () => {
    vi.spyOn(Piscina.prototype, 'queueSize', 'get').mockReturnValue(MAX_QUEUED_PDFS);
    expect(await requestReport()).toMatchObject({
      status: 503,
      headers: { 'retry-after': '5' },
      body: { code: 'busy' },
    });
  });

  it('leaves no file when the PDF cannot be written', async () => {
    const fileCount = await server.countMediaFiles();
    vi.spyOn(server.app.get(MediaStorage), 'writeFile')
      .mockImplementationOnce(MediaStorage.prototype.writeFile)
      .mockRejectedValueOnce(new ApiException('busy', 'Media storage is not writable.'));
    await requestReport().expect(503);
    expect(await server.countMediaFiles()).toBe(fileCount);
  });
});

describe('seller edits', () => {
  it('states the edits and the photo’s identification above the item', async () => {
    await editValuation({ brand: 'Rolex', model: 'Submariner' });
    const report = await createReport();
    for (const text of [await fetchPage(report), (await fetchPdf(report)).text]) {
      const textAboveItem = text.slice(0, text.indexOf('Rolex Submariner'));
      expect(textAboveItem).toContain('Edited by the seller: Brand, Model');
      expect(textAboveItem).toContain('The photo was identified as: Casio · Wristwatch');
    }
  });

  it('lists a quantity and a price fact as edits', async () => {
    await editValuation({ quantity: 4, facts: { working: 'partly' } });
    expect(await fetchPage(await createReport())).toContain(
      'Edited by the seller: Quantity, Works',
    );
  });

  it('does not list a reverted edit', async () => {
    await editValuation({ brand: 'Rolex' });
    await editValuation({ brand: 'Casio' });
    expect(await fetchPage(await createReport())).not.toContain('Edited by the seller');
  });

  it('does not list a model that was read from a close-up', async () => {
    valuation = (await device.addCloseUp(valuation)).body;
    expect(await fetchPage(await createReport())).not.toContain('Edited by the seller');
  });

  it('never raises the confidence above the photo’s', async () => {
    const photoConfidence = valuation.confidence;
    await editValuation({ isConfirmed: true });
    expect(valuation.confidence).toBeGreaterThan(photoConfidence);
    expect(await fetchPage(await createReport())).toContain(`>${photoConfidence}% ·`);
  });

  it('lowers the confidence when the seller contradicts the brand in the photo', async () => {
    const photoAssessment = { ...createPhotoAssessment(valuation), confidence: 90 };
    await server.app
      .get(DataSource)
      .manager.update(ValuationEntity, valuation.id, { photoAssessment });
    await editValuation({ brand: 'Rolex', model: 'Submariner' });
    expect(await fetchPage(await createReport())).toContain('>10% ·');
  });

  it('omits facts that do not affect the price', async () => {
    await editValuation({ facts: { flaws: 'Engraved with my name' } });
    expect(await fetchPage(await createReport())).not.toContain('Engraved');
  });

  it('keeps markup in a brand as text', async () => {
    await editValuation({ brand: '<script>alert(1)</script>' });
    const report = await createReport();
    const page = await fetchPage(report);
    expect(page).toContain('&lt;script&gt;alert(1)&lt;/script&gt;');
    expect(page).not.toContain('<script');
    expect((await fetchPdf(report)).text).toContain('<script>alert(1)</script>');
  });
});

describe('GET /verify/:code', () => {
  it('says that "valid" means issued, not authenticated', async () => {
    const page = await fetchPage(await createReport());
    expect(page).toContain('<h1>This report is valid</h1>');
    expect(page).toContain('We haven’t inspected or authenticated the item.');
  });

  it.each([
    ['Resale range · if genuine', { brand: 'Rolex' }],
    ['Resale range · for all 4', { quantity: 4 }],
    ['Could be worth far more', { itemType: 'ring', brand: '' }],
  ])('shows "%s" for %j', async (expectedText, edits) => {
    await editValuation(edits);
    expect(await fetchPage(await createReport())).toContain(expectedText);
  });

  it('accepts the code in lower case', async () => {
    const { verifyUrl } = await createReport();
    expect(await fetchStatus(verifyUrl.toLowerCase())).toBe(200);
  });

  it('uses the report’s language instead of the browser’s', async () => {
    const { code } = await createReport({ language: 'de' });
    const response = await fetch(`${server.url}/verify/${code}`, {
      headers: { 'Accept-Language': 'ja' },
    });
    expect(await response.text()).toContain('Dieser Bericht ist gültig');
  });

  it('is neither indexed nor cached', async () => {
    const { headers } = await server.fetchPublicUrl((await createReport()).verifyUrl);
    expect(headers.get('X-Robots-Tag')).toContain('noindex');
    expect(headers.get('Cache-Control')).toBe('no-store');
  });

  it('reveals neither the device ID nor the valuation ID', async () => {
    const page = await fetchPage(await createReport());
    expect(page).not.toContain(device.id);
    expect(page).not.toContain(valuation.id);
  });

  it.each(['AAAAAAAAAA', 'short', '%00', '%3Cb%3E'])(
    'responds "not found" for code %s',
    async code => {
      const response = await fetch(`${server.url}/verify/${code}`);
      expect(response.status).toBe(404);
      expect(await response.text()).toContain('<h1>Report not found</h1>');
    },
  );

  it('says "not found" in the browser’s language', async () => {
    const response = await fetch(`${server.url}/verify/AAAAAAAAAA`, {
      headers: { 'Accept-Language': 'de-AT' },
    });
    expect(await response.text()).toContain('Bericht nicht gefunden');
  });
});

describe('immutability', () => {
  it('keeps the page unchanged after a re-price and a newer rate table', async () => {
    const report = await createReport({ currency: 'EUR' });
    const originalPage = await fetchPage(report);
    await editValuation({ condition: 'poor' });
    await server.app
      .get(RatesService)
      .addTable({ date: '2099-01-01', rates: { ...valuation.rates, EUR: 5 } });
    expect(await fetchPage(report)).toBe(originalPage);
  });

  it('keeps the page, its photo and the PDF after the scan is deleted', async () => {
    const report = await createReport();
    await device.http.delete(`/valuations/${valuation.id}`).expect(204);
    const [photoPath] = (await fetchPage(report)).match(/\/media\/[\w/]+\.jpg/);
    const urls = [report.verifyUrl, PUBLIC_URL + photoPath, report.pdfUrl];
    expect(await Promise.all(urls.map(fetchStatus))).toEqual([200, 200, 200]);
  });
});

describe('DELETE /devices/me/reports', () => {
  const SCAN_FILE_COUNT = 1;

  it('deletes the device’s reports', async () => {
    const { verifyUrl } = await createReport();
    await deleteAllData();
    expect(await fetchStatus(verifyUrl)).toBe(404);
  });

  it('deletes the device’s photos and PDFs', async () => {
    const expectedFileCount = (await server.countMediaFiles()) - SCAN_FILE_COUNT;
    await createReport();
    await deleteAllData();
    expect(await server.countMediaFiles()).toBe(expectedFileCount);
  });

  it('deletes the device’s valuations', async () => {
    await deleteAllData();
    expect((await device.repriceValuation(valuation)).status).toBe(404);
  });

  it('keeps the month’s scan count', async () => {
    await deleteAllData();
    expect((await device.getQuota()).scansUsed).toBe(1);
  });

  it('keeps another device’s reports and scans', async () => {
    const { verifyUrl, pdfUrl } = await createReport();
    await deleteAllData(server.createDevice());
    const urls = [verifyUrl, pdfUrl, valuation.remotePhotoUrl];
    expect(await Promise.all(urls.map(fetchStatus))).toEqual([200, 200, 200]);
  });

  it('discards a report that was rendering during the deletion', async () => {
    const expectedFileCount = (await server.countMediaFiles()) - SCAN_FILE_COUNT;
    vi.spyOn(server.app.get(PdfPool), 'renderPdf').mockImplementation(async () => {
      await deleteAllData();
      return Buffer.from('%PDF');
    });
    await requestReport().expect(404);
    expect(await server.countMediaFiles()).toBe(expectedFileCount);
  });
});
