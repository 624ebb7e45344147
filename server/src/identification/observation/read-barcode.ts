import { readFile } from 'node:fs/promises';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';
import type { RgbImage } from '../identification';
import { createPipeline } from './image-operations';

/** Loads the decoder from its npm package. Without `wasmBinary` it would be fetched from a CDN. */
export async function loadBarcodeDecoder(): Promise<void> {
  const binary = await readFile(require.resolve('zxing-wasm/reader/zxing_reader.wasm'));
  const wasmBinary = new Uint8Array(binary).buffer;
  await prepareZXingModule({ overrides: { wasmBinary }, fireImmediately: true });
}

export async function readBarcode(image: RgbImage): Promise<string | null> {
  const rgbaPixels = await createPipeline(image).ensureAlpha().raw().toBuffer();
  const [barcode] = await readBarcodes(
    { ...image, data: new Uint8ClampedArray(rgbaPixels), colorSpace: 'srgb' },
    // Shorter formats are left out: stripes and weaves decode as EAN-8 or UPC-E by chance.
    { formats: ['EAN13', 'UPCA'], tryInvert: false, maxNumberOfSymbols: 1 },
  );
  return barcode?.text ?? null;
}
