import type { Currency } from '@tagworth/contract';
import sharp from 'sharp';
import type { Profile } from '../../../src/domain/profile';
import { RESOURCES } from '../../../src/i18n/locales';
import { findCutOffText } from '../audits/findCutOffText';
import { findInaccessibleControls } from '../audits/findInaccessibleControls';
import { findLowContrastText } from '../audits/findLowContrastText';
import { expect, test as appTest } from '../support/fixtures';
import { type Audit, Tour } from './Tour';
import { visitCollections } from './visitCollections';
import { visitItemDetails, visitItemTabs } from './visitItem';
import { visitListing } from './visitListing';
import { visitOnboarding } from './visitOnboarding';
import { visitScan } from './visitScan';
import { visitSettings } from './visitSettings';

const SMALL_PHONE_VIEWPORT = { width: 320, height: 568 };
const ONBOARDED_SECTIONS = {
  'scan and drafts': visitScan,
  'item details': visitItemDetails,
  'item tabs': visitItemTabs,
  listing: visitListing,
  'collections and sales': visitCollections,
  'settings and paywall': visitSettings,
};

const test = appTest.extend({
  // The clock runs in real time, except while `Tour` holds or expires a snackbar.
  async page({ page }, provide) {
    await page.clock.install();
    await provide(page);
  },
});

function defineTourTests(profile: Partial<Profile> & { currency: Currency }, audits: Audit[]) {
  test.describe(() => {
    test.use({ profile: { ...profile, isOnboarded: false } });

    test('onboarding', ({ app }) => visitOnboarding(app, new Tour(app, audits)));
  });

  test.describe(() => {
    const { currency } = profile;
    const goal = {
      amount: 25_000,
      currency,
      deadline: '2099-09-30',
      setAt: '2020-01-01T00:00:00.000Z',
    };
    test.use({ profile: { ...profile, goal, marketplaces: ['ebay'] } });

    for (const [title, visitSection] of Object.entries(ONBOARDED_SECTIONS)) {
      test(title, ({ app }) => visitSection(app, new Tour(app, audits)));
    }
  });
}

test.use({ contextOptions: { reducedMotion: 'reduce' } });

test.describe('check 11: in dark mode, text is readable and controls are accessible', () => {
  test('the Dark setting overrides a light system theme', async ({ app, page }) => {
    const measureBrightness = async () => {
      const { dominant } = await sharp(await page.screenshot()).stats();
      return Math.max(dominant.r, dominant.g, dominant.b) / 255;
    };
    await app.selectTab('Settings');
    expect(await measureBrightness()).toBeGreaterThan(0.75);

    await app.getByRole('radio', 'Dark').click();

    await expect.poll(measureBrightness).toBeLessThan(0.25);
  });

  defineTourTests({ appearance: 'dark', currency: 'EUR' }, [
    findInaccessibleControls,
    findLowContrastText,
  ]);
});

test.describe('in light mode, text is readable', () => {
  defineTourTests({ appearance: 'light', currency: 'USD' }, [findLowContrastText]);
});

for (const { language, locale, currency } of [
  { language: 'de', locale: 'de-DE', currency: 'EUR' },
  { language: 'ja', locale: 'ja-JP', currency: 'JPY' },
] as const) {
  test.describe(`at 320 points in ${locale}, no text is cut off`, () => {
    test.use({ locale, viewport: SMALL_PHONE_VIEWPORT });
    // Without its translations, the app and the tour would both fall back to English.
    test.beforeAll(() => expect(Object.keys(RESOURCES)).toContain(language));

    defineTourTests({ language, currency }, [findInaccessibleControls, findCutOffText]);
  });
}
