import { createCanvas } from '@napi-rs/canvas';
import { readBarcodes } from 'zxing-wasm/reader';
import { loadBarcodeDecoder } from '../../src/identification/observation/read-barcode';

// 144 dpi, which is less than a phone camera resolves from a printed page.
const RASTER_SCALE = 2;

/** Reads the first page of a PDF as a buyer would: its text, and the QR code in its rendered pixels. */
export async function readPdf(fileContent: ArrayBuffer | Uint8Array) {
  // pdfjs-dist is published as an ES module only.
  const { getDocument } = await import('pdfjs-dist/legacy/build/pdf.mjs');
  // getDocument detaches the buffer that it is given, so it gets a copy.
  const pdf = await getDocument({ data: new Uint8Array(fileContent).slice() }).promise;
  try {
    const page = await pdf.getPage(1);
    const viewport = page.getViewport({ scale: RASTER_SCALE });
    const canvas = createCanvas(Math.ceil(viewport.width), Math.ceil(viewport.height));
    await page.render({ canvas, viewport }).promise;

    await loadBarcodeDecoder();
    const pixels = canvas.getContext('2d').getImageData(0, 0, canvas.width, canvas.height);
    const [qrCode] = await readBarcodes(pixels, { formats: ['QRCode'] });

    const textItems = (await page.getTextContent()).items.filter(item => 'str' in item);
    const text = textItems.map(item => item.str + (item.hasEOL ? ' ' : '')).join('');
    return {
      pageCount: pdf.numPages,
      /** In points, as are `height` and `textRightEdge`. */
      width: viewport.width / RASTER_SCALE,
      height: viewport.height / RASTER_SCALE,
      textRightEdge: Math.max(...textItems.map(item => item.transform[4] + item.width)),
      /** Each run of whitespace, including no-break spaces and line breaks, is one space. */
      text: text.replace(/\s+/g, ' '),
      qrCodeText: qrCode?.text ?? null,
    };
  } finally {
    await pdf.destroy();
  }
}
