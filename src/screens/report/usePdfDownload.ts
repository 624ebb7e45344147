import type { SavedReport } from '../../domain';
import { useServices } from '../../hooks';
import type { SharedFile } from '../../types/device';

/** Returns a function that downloads the PDF of `report` into the cache directory. */
export function usePdfDownload(report: SavedReport): () => Promise<SharedFile> {
  const { api, device } = useServices();

  return async () => {
    const fileName = `tagworth-report-${report.code}.pdf`;
    const uri = await device.fileCache.downloadFile(api.resolveUrl(report.pdfPath), fileName);
    return { uri, fileName, mimeType: 'application/pdf' };
  };
}
