import { FREE_SCANS_PER_MONTH } from '@tagworth/contract';
import { BILLING_SCENARIO_KEY } from '../../dev/billing/createLocalBilling';
import type { AppDriver } from './support/AppDriver';
import { expect, SERVER_URL, test } from './support/fixtures';
import { requestValuation } from './support/scanApi';

async function spendScans(deviceId: string, scanCount: number) {
  for (let index = 0; index < scanCount; index += 1) {
    await requestValuation(SERVER_URL, deviceId, 'watch');
  }
}

async function buyWeeklyPlan(app: AppDriver) {
  await app.getByRole('radio', /^Weekly/).click();
  await app.pressButton(/^Subscribe for .+ per week$/);
}

test('check 4: with no scans left, Scan opens the paywall and a purchase resumes it', async ({
  app,
  deviceId,
}) => {
  await spendScans(deviceId, FREE_SCANS_PER_MONTH);
  await app.restartApp();
  await expect(app.getByText('0 free scans left')).toBeVisible();

  await app.pressButton('Scan');
  await expect(app.getByRole('heading', 'Tagworth Pro')).toBeVisible();

  await buyWeeklyPlan(app);
  await app.choosePhoto('watch');
  await expect(app.getByRole('heading', 'Casio F-91W')).toBeVisible();
  await app.goBack();
  await expect(app.getByText('Pro')).toBeVisible();
});

test('a photo that the server refuses with 429 is valued after a purchase', async ({
  app,
  deviceId,
}) => {
  await app.pressButton('Scan');
  await spendScans(deviceId, FREE_SCANS_PER_MONTH);

  await app.choosePhoto('watch');
  await buyWeeklyPlan(app);

  await expect(app.getByRole('heading', 'Casio F-91W')).toBeVisible();
});

test('a failed purchase shows a message and keeps the free plan', async ({ app }) => {
  await app.writeStorage([{ name: BILLING_SCENARIO_KEY, value: 'failure' }]);
  await app.pressButton('Get unlimited');

  await buyWeeklyPlan(app);

  await expect(app.getByText(/^The purchase didn’t go through/)).toBeVisible();
  await app.pressButton('Close');
  await expect(app.getByText('5 free scans left')).toBeVisible();
});
