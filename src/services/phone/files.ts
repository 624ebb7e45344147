import type { FS } from 'react-native-blob-util';

const FILE_SCHEME = 'file://';

export type FileSystem = Pick<FS, 'dirs' | 'exists' | 'mkdir' | 'cp' | 'unlink'>;

/** Holds the cached files that the app writes itself, apart from those of its libraries. */
export function getCacheDirectory(fs: FileSystem): string {
  return `${fs.dirs.CacheDir}/tagworth`;
}

export function convertPathToUri(path: string): string {
  return FILE_SCHEME + path.split('/').map(encodeURIComponent).join('/');
}

/** Accepts a path too, because some libraries return a URI on Android and a path on iOS. */
export function convertUriToPath(uriOrPath: string): string {
  return uriOrPath.startsWith(FILE_SCHEME)
    ? decodeURIComponent(uriOrPath.slice(FILE_SCHEME.length))
    : uriOrPath;
}

/** `unlink` rejects on Android when `path` does not exist. */
export async function deleteFileIfExists(fs: FileSystem, path: string): Promise<void> {
  if (await fs.exists(path)) {
    await fs.unlink(path);
  }
}

/** Creates the parent directory and overwrites `destinationPath`; `cp` on iOS does neither. */
export async function copyFile(
  fs: FileSystem,
  sourceUri: string,
  destinationPath: string,
): Promise<void> {
  const directory = destinationPath.slice(0, destinationPath.lastIndexOf('/'));
  if (!(await fs.exists(directory))) {
    await fs.mkdir(directory);
  }
  await deleteFileIfExists(fs, destinationPath);
  await fs.cp(convertUriToPath(sourceUri), destinationPath);
}
