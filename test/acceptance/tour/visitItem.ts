import { expect } from '@playwright/test';
import { MAX_QUANTITY } from '@tagworth/contract';
import { type AppDriver, matchTitle } from '../support/AppDriver';
import type { Tour } from './Tour';

export async function visitItemDetails(app: AppDriver, tour: Tour) {
  const { t } = app;
  await app.scanPhoto('t-shirt');
  await tour.auditScreen('Item with no brand', t('item:identity.closeUp'));

  await app.pressButton(matchTitle(t('item:identity.closeUp')));
  await tour.auditScreen('Close-up', t('scan:noCamera.denied.title'));
  await app.pressButton(t('actions.close'));

  await app.pressButton(matchTitle(t('details.condition')));
  await tour.auditDialog('Condition sheet');
  await app.closeDialogWith(t('actions.close'));

  await app.pressButton(t('item:identity.edit'));
  await tour.auditScreen('Edit details', t('editDetails:save'));
  await app.fillField(t('details.quantity'), '0');
  await app.pressButton(t('editDetails:save'));
  await tour.auditScreen(
    'Edit details with an error',
    t('editDetails:quantityError', { max: MAX_QUANTITY }),
  );
  await app.goBack();
  await tour.auditDialog('Unsaved changes dialog');
  await app.closeDialogWith(t('unsavedChanges.discard'));

  await app.pressButton(matchTitle(t('item:facts.title')));
  await tour.auditScreen('Item facts', t('facts:introduction'));
  await app.goBack();

  await app.pressButton(t('item:delete.action'));
  await tour.auditDialog('Delete item dialog');
}

export async function visitItemTabs(app: AppDriver, tour: Tour) {
  const { t } = app;
  await app.scanPhoto('watch');
  await tour.auditScreen('Details tab', t('item:basis.title'));

  await app.selectTab(t('item:tabs.listings'));
  await tour.auditScreen('Empty Listings tab', t('listing:tab.emptyTitle'));

  await app.selectTab(t('item:tabs.whereToSell'));
  await tour.auditScreen('Where to sell tab', t('whereToSell:introduction'));

  await app.selectTab(t('item:tabs.report'));
  await tour.auditScreen('Report tab', t('report:new.title'));
  await app.pressButton(t('report:new.create'));
  await tour.auditScreen('Issued report', t('report:explanation'));
  await app.pressButton(t('report:viewPdf'));
  await app.getByRole('img', 'PDF').waitFor();
  await tour.auditScreen('Report PDF', t('report:sharePdf'));
  await app.goBack();

  await app.selectTab(t('item:tabs.share'));
  await expect(app.getByRole('button', t('share:share'))).toBeEnabled();
  await tour.auditScreen('Share tab', t('share:share'));
}
