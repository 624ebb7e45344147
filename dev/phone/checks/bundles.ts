import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { type Platform, PROJECT_DIRECTORY, runReactNativeCli } from './reactNativeCli';

const DEVELOPMENT_DIRECTORIES = ['dev', 'test'];

/** The hosts that hermes-compiler ships a binary for. */
const HERMES_BINARY_DIRECTORIES: Record<string, string> = {
  'darwin-arm64': 'osx-bin',
  'darwin-x64': 'osx-bin',
  'linux-x64': 'linux64-bin',
};

/** Writes the bundle to `bundlePath`, and its source map to `<bundlePath>.map`. */
function buildBundle(entryFile: string, platform: Platform, bundlePath: string): void {
  runReactNativeCli(
    [
      'bundle',
      `--entry-file=${entryFile}`,
      `--platform=${platform}`,
      '--dev=false',
      // Gradle and Xcode also leave minification to Hermes.
      '--minify=false',
      '--max-workers=2',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${bundlePath}.map`,
    ],
    // Metro caches under TMPDIR. A separate cache keeps this API_URL out of later debug builds.
    { API_URL: 'https://tagworth.invalid', TMPDIR: path.dirname(bundlePath) },
  );
}

function findDevelopmentSources(bundlePath: string): string[] {
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  return sources
    .map(source => path.relative(PROJECT_DIRECTORY, source))
    .filter(source =>
      DEVELOPMENT_DIRECTORIES.some(directory => source.startsWith(directory + path.sep)),
    );
}

export function checkReleaseBundle(platform: Platform, bundlePath: string): void {
  buildBundle('index.js', platform, bundlePath);
  const developmentSources = findDevelopmentSources(bundlePath);
  if (developmentSources.length > 0) {
    throw new Error(`The ${platform} release bundle contains ${developmentSources.join(', ')}`);
  }
  console.log(`${platform}: the release bundle contains no source from dev/ or test/`);
}

export function checkDevEntryBundle(platform: Platform, bundlePath: string): void {
  buildBundle('dev/phone/index.tsx', platform, bundlePath);
  // A positive control: it fails if a change of the source map format disables the release check.
  if (findDevelopmentSources(bundlePath).length === 0) {
    throw new Error(
      `No source from dev/ or test/ was detected in the ${platform} dev entry bundle`,
    );
  }
  console.log(`${platform}: the dev entry bundles`);
}

export function checkHermesBytecode(platform: Platform, bundlePath: string): void {
  const host = `${process.platform}-${process.arch}`;
  const binaryDirectory = HERMES_BINARY_DIRECTORIES[host];
  if (!binaryDirectory) {
    console.warn(`${platform}: SKIPPED Hermes bytecode; hermes-compiler has no binary for ${host}`);
    return;
  }
  const compilerPath = require.resolve(`hermes-compiler/hermesc/${binaryDirectory}/hermesc`);
  const bytecodePath = `${bundlePath}.hbc`;
  execFileSync(compilerPath, ['-O', '-w', '-emit-binary', '-out', bytecodePath, bundlePath], {
    stdio: 'pipe',
  });
  const megabytes = (statSync(bytecodePath).size / 1e6).toFixed(1);
  console.log(`${platform}: the release bundle compiles to ${megabytes} MB of Hermes bytecode`);
}
