import { expect } from '@playwright/test';
import { CURRENCIES } from '@tagworth/contract';
import { BILLING_SCENARIO_KEY } from '../../../dev/billing/createLocalBilling';
import { type AppDriver, matchTitle } from '../support/AppDriver';
import type { Tour } from './Tour';

/** In every language, the label includes the local billing's price in dollars. */
const PURCHASE_BUTTON_NAME = /\$\d/;

export async function visitSettings(app: AppDriver, tour: Tour) {
  const { t } = app;
  const pressRow = (titleKey: string) => app.pressButton(matchTitle(t(titleKey)));
  await app.selectTab(t('tabs.Settings'));
  await tour.auditScreen('Settings', t('settings:deleteAll.action'));

  await pressRow('settings:sellerProfile.title');
  await tour.auditScreen('Seller profile', t('settings:terms.title'));
  await app.goBack();

  await pressRow('settings:goal.title');
  await tour.auditScreen('Goal', t('settings:goal.startNew'));
  await app.pressButton(t('settings:goal.remove.action'));
  await tour.auditDialog('Remove goal dialog');
  await app.closeDialogWith(t('actions.cancel'));
  await app.pressButton(t('settings:goal.startNew'));
  await tour.auditScreen('New goal', t('settings:goal.keepCurrent'));
  await app.goBack();

  await pressRow('settings:language.title');
  await tour.auditScreen('Language', t('settings:language.note'));
  await app.goBack();

  await pressRow('settings:currency.title');
  // The list is virtualized; from its middle, every row is within the rendered window.
  const currencyRows = app.page.getByRole('radio');
  await currencyRows.nth(Math.floor(CURRENCIES.length / 2)).scrollIntoViewIfNeeded();
  await expect(currencyRows).toHaveCount(CURRENCIES.length);
  await tour.auditScreen('Currency', t('settings:currency.title'));
  await app.fillField(t('settings:currency.search'), 'xyz');
  await tour.auditScreen('Currency with no match', t('settings:currency.noMatch.title'));
  await app.goBack();

  await pressRow('settings:subscription.upgrade');
  await tour.auditScreen('Paywall', t('paywall:plans.renewal'));
  await app.writeStorage([{ name: BILLING_SCENARIO_KEY, value: 'failure' }]);
  await app.pressButton(PURCHASE_BUTTON_NAME);
  await tour.auditScreen('Failed purchase', t('paywall:purchase.failed'));
  await app.writeStorage([{ name: BILLING_SCENARIO_KEY, value: 'success' }]);
  await app.pressButton(PURCHASE_BUTTON_NAME);
  await app.selectTab(t('tabs.Home'));
  await tour.expireSnackbar();
  await tour.auditScreen('Home with Pro', t('home:quota.unlimited'));
  await app.selectTab(t('tabs.Settings'));
  await tour.auditScreen('Settings with Pro', t('paywall:title'));

  await pressRow('settings:backend.title');
  await tour.auditDialog('Backend sheet');
  await app.closeDialogWith(t('actions.close'));

  await pressRow('settings:deleteAll.action');
  await tour.auditDialog('Delete all data dialog');
}
