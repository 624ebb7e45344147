import { expect, SERVER_URL, test } from './support/fixtures';
import { requestValuation } from './support/scanApi';
import { createItemEntry } from './support/storageEntries';

const MIDPOINT_100_PRICES = { resaleLow: 80, quickSale: 85, resaleHigh: 120, listPrice: 130 };
const MIDPOINT_50_PRICES = { resaleLow: 40, quickSale: 45, resaleHigh: 60, listPrice: 65 };

test.use({
  profile: {
    currency: 'USD',
    goal: { amount: 500, currency: 'USD', deadline: null, setAt: '2020-01-01T00:00:00.000Z' },
  },
});

test('check 8: a sale updates the totals of its collection and the goal', async ({
  app,
  page,
  deviceId,
}) => {
  const valuation = await requestValuation(SERVER_URL, deviceId, 'watch');
  await app.writeStorage([
    createItemEntry({ ...valuation, model: 'G-Shock', ...MIDPOINT_100_PRICES }),
    createItemEntry({ ...valuation, model: 'Edifice', ...MIDPOINT_50_PRICES }),
  ]);
  await app.restartApp();
  await expect(app.getByText('$0 earned')).toBeVisible();

  await app.selectTab('Collections');
  await app.pressButton('New collection');
  await app.fillField('Name', 'Watches');
  await app.closeDialogWith('Create');
  await app.pressButton(/^Watches/);
  await app.pressButton('Add items');
  await app.getByRole('checkbox', /^Casio G-Shock/).click();
  await app.getByRole('checkbox', /^Casio Edifice/).click();
  await app.closeDialogWith('Add 2 items');
  await expect(page.getByTestId('collection-totalValue').filter({ visible: true })).toHaveText(
    '$150',
  );

  await app.pressButton(/^Casio G-Shock/);
  await app.pressButton('Mark as sold');
  await app.fillField('Sold price (USD)', '90');
  await app.closeDialogWith('Save');
  await app.goBack();
  await app.goBack();

  await expect(app.getByRole('button', /^Watches/)).toHaveAccessibleName(
    /Total value \$50 Sold total \$90$/,
  );
  await app.selectTab('Home');
  await expect(app.getByText('$90 earned')).toBeVisible();
  await expect(app.getByText('18% of $500')).toBeVisible();
});
