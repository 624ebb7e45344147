import { Platform } from 'react-native';
import type BlobUtil from 'react-native-blob-util';
import type { captureRef } from 'react-native-view-shot';
import type { FileCache } from '../../types/device';
import { REQUEST_TIMEOUT_MS } from '../httpTransport';
import {
  convertPathToUri,
  convertUriToPath,
  copyFile,
  deleteFileIfExists,
  getCacheDirectory,
} from './files';

export function createFileCache(
  blobUtil: Pick<typeof BlobUtil, 'config' | 'fs'>,
  captureViewToFile: typeof captureRef,
): FileCache {
  const { fs } = blobUtil;

  /** Keeps subdirectories, because the libraries that own them create them only once. */
  async function deleteTemporaryPhotos(): Promise<void> {
    // The camera and the picker write here. blob-util has no constant for the iOS tmp directory.
    const directory = Platform.OS === 'ios' ? `${fs.dirs.DocumentDir}/../tmp` : fs.dirs.CacheDir;
    for (const fileName of await fs.ls(directory)) {
      const path = `${directory}/${fileName}`;
      if (!(await fs.isDir(path))) {
        await deleteFileIfExists(fs, path);
      }
    }
  }

  return {
    async downloadFile(url, fileName) {
      const path = `${getCacheDirectory(fs)}/downloads/${fileName}`;
      const response = await blobUtil
        .config({ path, timeout: REQUEST_TIMEOUT_MS })
        .fetch('GET', url);
      const { status } = response.info();
      // `fetch` resolves on every HTTP status, and writes an error body to `path` too.
      if (status !== 200) {
        await deleteFileIfExists(fs, path);
        throw new Error(`Download of "${fileName}" failed with HTTP status ${status}`);
      }
      return convertPathToUri(path);
    },

    async captureView(view) {
      const uriOrPath = await captureViewToFile(view, { format: 'png', result: 'tmpfile' });
      // view-shot chooses its own directory, which `deleteAllFiles` does not cover.
      const path = `${getCacheDirectory(fs)}/capture.png`;
      await copyFile(fs, uriOrPath, path);
      await fs.unlink(convertUriToPath(uriOrPath));
      return convertPathToUri(path);
    },

    async deleteAllFiles() {
      await deleteFileIfExists(fs, getCacheDirectory(fs));
      await deleteTemporaryPhotos();
    },
  };
}
