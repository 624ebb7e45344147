import path from 'node:path';

// This module and the bundles in dist/ are both one level below the server's root directory.
export const SERVER_DIRECTORY = path.resolve(__dirname, '..');
export const DATA_DIRECTORY = path.join(SERVER_DIRECTORY, 'data');

/** Resolves a user-supplied path against the directory that npm was invoked from, not the workspace's. */
export function resolveUserPath(userPath: string): string {
  return path.resolve(process.env.INIT_CWD ?? '', userPath);
}

/** Worker entries sit beside this module: as TypeScript in src/, and as bundles in dist/. */
export function resolveWorkerPath(entryName: string): string {
  return path.join(__dirname, entryName + path.extname(__filename));
}
