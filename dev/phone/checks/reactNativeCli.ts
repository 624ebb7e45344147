import { execFileSync } from 'node:child_process';
import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../../..');
export const PLATFORMS = ['android', 'ios'] as const;
export type Platform = (typeof PLATFORMS)[number];

/** Returns the command's stdout, and throws on a nonzero exit status. */
export function runReactNativeCli(
  args: string[],
  environment: Record<string, string> = {},
): string {
  return execFileSync(path.join(PROJECT_DIRECTORY, 'node_modules/.bin/react-native'), args, {
    cwd: PROJECT_DIRECTORY,
    env: { ...process.env, ...environment },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}
