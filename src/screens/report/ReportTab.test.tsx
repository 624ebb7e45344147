import type { UnknownAction } from '@reduxjs/toolkit';
import { act, screen, waitFor } from '@testing-library/react-native';
import QRCode from 'react-native-qrcode-svg';
import {
  createPricedItem,
  createTestServices,
  openItem,
  pressControl,
  readStoredState,
  type TestServices,
} from '../../../test/app';
import { RATE_TABLE, REPORT } from '../../../test/stand-in-backend/responses';
import { ApiError } from '../../services';
import { profileUpdated, rateTableReceived, selectItemReports } from '../../store';

const ITEM = createPricedItem();
const EUR_SETTINGS = [rateTableReceived(RATE_TABLE), profileUpdated({ currency: 'EUR' })];
const PDF_FILE_NAME = 'tagworth-report-STANDIN234.pdf';
const PDF_URI = `file:///cache/${PDF_FILE_NAME}`;

let services: TestServices;
beforeEach(() => {
  services = createTestServices();
});

async function openReportTab(actions: UnknownAction[] = []) {
  await openItem(services, ITEM, actions);
  await pressControl('Report', 'tab');
}

async function issueReport(actions: UnknownAction[] = []) {
  await openReportTab(actions);
  await pressControl('Create report');
  await screen.findByText(REPORT.code);
}

function findPdfView() {
  return waitFor(() => screen.UNSAFE_getByType(services.device.PdfView));
}

describe('issuing', () => {
  test('sends the displayed currency and rate table, and no prices', async () => {
    await issueReport(EUR_SETTINGS);

    expect(services.api.createReport).toHaveBeenCalledWith({
      valuationId: ITEM.valuation.id,
      currency: 'EUR',
      language: 'en',
      ratesDate: RATE_TABLE.date,
    });
  });

  test('stores the report with its converted prices', async () => {
    await issueReport(EUR_SETTINGS);

    expect(selectItemReports(await readStoredState(services), ITEM.id)).toMatchObject([
      { code: REPORT.code, snapshot: { prices: { resaleLow: 36, resaleHigh: 54 } } },
    ]);
  });

  test('encodes the server’s current address in the QR code', async () => {
    services.api.resolveUrl.mockImplementation(path => `https://moved.invalid${path}`);
    await issueReport();

    expect(screen.UNSAFE_getByType(QRCode).props.value).toBe(
      'https://moved.invalid/verify/STANDIN234',
    );
  });

  test('lists the report as an earlier one after a re-price', async () => {
    await issueReport();

    await pressControl('Details', 'tab');
    await pressControl('Looks right');
    await pressControl('Report', 'tab');

    expect(await screen.findByText('Earlier reports')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: REPORT.code })).toBeOnTheScreen();
  });

  test('offers a new scan when the server has lost the valuation', async () => {
    services.api.createReport.mockRejectedValue(new ApiError('not_found'));
    await openReportTab();

    await pressControl('Create report');

    expect(await screen.findByRole('button', { name: 'Value the photo again' })).toBeOnTheScreen();
  });

  test('is disabled offline', async () => {
    services.device.setNetworkConnected(false);
    await openReportTab();
    expect(screen.getByRole('button', { name: 'Create report' })).toBeDisabled();
  });
});

describe('PDF', () => {
  beforeEach(() => issueReport());

  test('is shared under a plain file name', async () => {
    await pressControl('Share PDF');

    expect(services.device.shareSheet.shareFile).toHaveBeenCalledWith({
      uri: PDF_URI,
      fileName: PDF_FILE_NAME,
      mimeType: 'application/pdf',
    });
  });

  test('shows an error when the download for sharing fails', async () => {
    services.device.fileCache.downloadFile.mockRejectedValue(new Error('HTTP status 500'));
    await pressControl('Share PDF');
    expect(await screen.findByText(/The PDF couldn’t be shared/)).toBeOnTheScreen();
  });

  test('is displayed from the downloaded file', async () => {
    await pressControl('View PDF');
    expect((await findPdfView()).props.uri).toBe(PDF_URI);
  });

  test('is displayed after a retry of a failed download', async () => {
    services.device.fileCache.downloadFile.mockRejectedValueOnce(new Error('HTTP status 500'));
    await pressControl('View PDF');

    await pressControl('Try again');

    expect((await findPdfView()).props.uri).toBe(PDF_URI);
  });

  test('shows an error when rendering fails', async () => {
    await pressControl('View PDF');
    const pdfView = await findPdfView();

    act(() => pdfView.props.onError());

    expect(screen.getByText('The PDF didn’t open')).toBeOnTheScreen();
  });
});
