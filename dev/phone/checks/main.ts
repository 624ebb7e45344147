// Checks the phone builds as far as possible without Xcode or the Android SDK.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { checkDevEntryBundle, checkHermesBytecode, checkReleaseBundle } from './bundles';
import { checkAutolinking, checkCodegen } from './nativeModules';
import { PLATFORMS } from './reactNativeCli';

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'tagworth-phone-checks-'));
try {
  for (const platform of PLATFORMS) {
    const releaseBundlePath = path.join(outputDirectory, `release.${platform}.js`);
    checkAutolinking(platform);
    checkCodegen(platform, outputDirectory);
    checkReleaseBundle(platform, releaseBundlePath);
    checkHermesBytecode(platform, releaseBundlePath);
    checkDevEntryBundle(platform, path.join(outputDirectory, `dev.${platform}.js`));
  }
} finally {
  rmSync(outputDirectory, { recursive: true });
}
