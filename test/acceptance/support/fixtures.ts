import { randomUUID } from 'node:crypto';
import { test as baseTest, expect } from '@playwright/test';
import type { Profile } from '../../../src/domain/profile';
import { AppDriver } from './AppDriver';
import { createLaunchOptions } from './chromium';
import { createOnboardedEntries, createStorageState } from './storageEntries';

export const SERVER_URL = process.env.ACCEPTANCE_SERVER_URL!;
/** Serves the bundle and the fonts, which on a phone are part of the installed app. */
export const APP_URL = process.env.ACCEPTANCE_APP_URL!;

interface Fixtures {
  /** The settings of a user who has finished onboarding, or null for a fresh install. */
  profile: Partial<Profile> | null;
  deviceId: string;
  /** The origin of every network request that the app has made. */
  requestedOrigins: Set<string>;
  app: AppDriver;
}

export const test = baseTest.extend<Fixtures>({
  launchOptions: [({}, provide) => provide(createLaunchOptions()), { scope: 'worker' }],

  profile: [{ currency: 'EUR' }, { option: true }],

  deviceId: ({}, provide) => provide(randomUUID()),

  storageState: ({ profile, deviceId }, provide) =>
    provide(createStorageState(APP_URL, profile ? createOnboardedEntries(deviceId, profile) : [])),

  async requestedOrigins({ context }, provide) {
    const origins = new Set<string>();
    context.on('request', request => {
      const { protocol, origin } = new URL(request.url());
      if (protocol !== 'blob:' && protocol !== 'data:') {
        origins.add(origin);
      }
    });
    await provide(origins);
  },

  /** Also fails any test in which the app throws, or calls a third party. */
  async app({ page, profile, requestedOrigins }, provide) {
    await page.goto(APP_URL);
    await provide(new AppDriver(page, profile?.language));

    expect(await page.pageErrors(), 'uncaught errors').toEqual([]);
    const thirdPartyOrigins = [...requestedOrigins].filter(
      origin => origin !== SERVER_URL && origin !== APP_URL,
    );
    expect(thirdPartyOrigins, 'third-party requests').toEqual([]);
  },
});

export { expect };
