import type Share from 'react-native-share';
import type { ShareSheet } from '../../types/device';
import { convertPathToUri, copyFile, type FileSystem, getCacheDirectory } from './files';

export function createShareSheet(share: Pick<typeof Share, 'open'>, fs: FileSystem): ShareSheet {
  return {
    async shareFile({ uri, fileName, mimeType }) {
      // Android shares a file under its name on disk, and from the internal cache only.
      const path = `${getCacheDirectory(fs)}/shared/${fileName}`;
      await copyFile(fs, uri, path);
      await share.open({ url: convertPathToUri(path), type: mimeType, failOnCancel: false });
    },
  };
}
