import { expect, test } from './support/fixtures';

test.use({ profile: null });

test('check 1: onboarding with EUR and a €500 goal leads to an empty Home', async ({ app }) => {
  await app.pressButton('Get started');
  await app.getByRole('radio', 'English').click();
  await app.pressButton('Continue');
  await app.fillField('Search by name or code', 'EUR');
  await app.getByRole('radio', 'EUR Euro').click();
  await app.pressButton('Continue');
  await app.getByRole('checkbox', 'Watches & jewelry').click();
  await app.pressButton('Continue');
  await app.getByRole('checkbox', /^eBay/).click();
  await app.pressButton('Continue');
  await app.fillField('Goal amount (EUR)', '500');
  await app.pressButton('Continue');
  await app.pressButton('Value this photo');
  await expect(app.getByRole('heading', 'Casio F-91W')).toBeVisible();
  await app.pressButton('Start selling');

  await expect(app.getByText('0% of €500')).toBeVisible();
  await expect(app.getByText('5 free scans left')).toBeVisible();
  await expect(app.getByText('Scan your first item')).toBeVisible();
});
