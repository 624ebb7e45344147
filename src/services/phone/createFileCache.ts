import type BlobUtil from 'react-native-blob-util';
import type { captureRef } from 'react-native-view-shot';
import type { FileCache } from '../../types/device';
import { REQUEST_TIMEOUT_MS } from '../httpTransport';
import { convertPathToUri, convertUriToPath, deleteFileIfExists } from './files';

export function createFileCache(
  blobUtil: Pick<typeof BlobUtil, 'config' | 'fs'>,
  captureViewToFile: typeof captureRef,
): FileCache {
  return {
    async downloadFile(url, fileName) {
      const path = `${blobUtil.fs.dirs.CacheDir}/downloads/${fileName}`;
      const response = await blobUtil
        .config({ path, timeout: REQUEST_TIMEOUT_MS })
        .fetch('GET', url);
      const { status } = response.info();
      // `fetch` resolves on every HTTP status, and writes an error body to `path` too.
      if (status !== 200) {
        await deleteFileIfExists(blobUtil.fs, path);
        throw new Error(`Download of "${fileName}" failed with HTTP status ${status}`);
      }
      return convertPathToUri(path);
    },

    async captureView(view) {
      const uriOrPath = await captureViewToFile(view, { format: 'png', result: 'tmpfile' });
      return convertPathToUri(convertUriToPath(uriOrPath));
    },
  };
}
