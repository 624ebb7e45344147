import pdfWorkerUrl from 'pdfjs-dist/legacy/build/pdf.worker.min.mjs?url';
import { useEffect, useEffectEvent, useState } from 'react';
import { ScrollView } from 'react-native';
import type { PdfViewProps } from '../../../src/types/device';

const RENDER_SCALE = 2;

/** Resolves to a data URI. A report has one page. */
async function renderFirstPage(uri: string): Promise<string> {
  const pdfjs = await import('pdfjs-dist/legacy/build/pdf.mjs');
  pdfjs.GlobalWorkerOptions.workerSrc = pdfWorkerUrl;
  const pdf = await pdfjs.getDocument(uri).promise;
  const page = await pdf.getPage(1);
  const viewport = page.getViewport({ scale: RENDER_SCALE });
  const canvas = document.createElement('canvas');
  canvas.width = viewport.width;
  canvas.height = viewport.height;
  await page.render({ canvas, viewport }).promise;
  await pdf.destroy();
  return canvas.toDataURL();
}

export const PdfView = ({ uri, onError, style }: PdfViewProps) => {
  const [pageImageUri, setPageImageUri] = useState<string>();
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    renderFirstPage(uri).then(setPageImageUri, () => reportError());
  }, [uri]);

  return (
    <ScrollView style={style}>
      {pageImageUri && <img src={pageImageUri} alt="PDF" width="100%" />}
    </ScrollView>
  );
};
