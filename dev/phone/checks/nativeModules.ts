import { readdirSync } from 'node:fs';
import path from 'node:path';
import { dependencies } from '../../../package.json';
import { type Platform, PROJECT_DIRECTORY, runReactNativeCli } from './reactNativeCli';

/** The fields of `react-native config` that the check reads. */
interface AutolinkingConfig {
  project: Partial<Record<Platform, object | null>>;
  dependencies: Record<string, { platforms: Partial<Record<Platform, object | null>> }>;
}

function hasNativeCode(packageName: string): boolean {
  const fileNames = readdirSync(path.join(PROJECT_DIRECTORY, 'node_modules', packageName));
  return fileNames.some(fileName => fileName === 'android' || fileName.endsWith('.podspec'));
}

export function checkAutolinking(platform: Platform): void {
  const config: AutolinkingConfig = JSON.parse(runReactNativeCli(['config']));
  if (!config.project[platform]) {
    throw new Error(`React Native's CLI found no ${platform} project`);
  }
  const libraries = Object.keys(dependencies).filter(
    name => name !== 'react-native' && hasNativeCode(name),
  );
  const unlinkedLibraries = libraries.filter(
    name => !config.dependencies[name]?.platforms[platform],
  );
  if (unlinkedLibraries.length > 0) {
    throw new Error(`Not autolinked on ${platform}: ${unlinkedLibraries.join(', ')}`);
  }
  console.log(`${platform}: ${libraries.length} native libraries are autolinked`);
}

export function checkCodegen(platform: Platform, outputDirectory: string): void {
  const outputPath = path.join(outputDirectory, `codegen-${platform}`);
  runReactNativeCli(['codegen', '--platform', platform, '--outputPath', outputPath]);
  // Codegen exits with status 0 when it finds no spec at all.
  const moduleCount = readdirSync(outputPath, { recursive: true, encoding: 'utf8' }).filter(
    fileName => /-generated\.(cpp|mm)$/.test(fileName),
  ).length;
  if (moduleCount === 0) {
    throw new Error(`Codegen generated no native module for ${platform}`);
  }
  console.log(`${platform}: codegen generated ${moduleCount} native modules`);
}
