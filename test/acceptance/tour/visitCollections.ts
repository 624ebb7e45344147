import { type AppDriver, matchTitle } from '../support/AppDriver';
import type { Tour } from './Tour';

const COLLECTION_NAME = 'Watches';

export async function visitCollections(app: AppDriver, tour: Tour) {
  const { t } = app;
  await app.scanPhoto('watch');
  await app.goBack();
  await tour.auditScreen('Home', t('home:recentItems'));

  await app.selectTab(t('tabs.Collections'));
  await app.pressButton(t('collections:create.action'));
  await tour.auditDialog('New collection dialog');
  await app.fillField(t('collections:nameLabel'), COLLECTION_NAME);
  await app.closeDialogWith(t('collections:create.confirm'));
  await tour.auditScreen('Collections', COLLECTION_NAME);

  for (const action of ['rename', 'delete']) {
    await app.pressButton(t(`collections:${action}.action`, { name: COLLECTION_NAME }));
    await tour.auditDialog(`Collection ${action} dialog`);
    await app.closeDialogWith(t('actions.cancel'));
  }

  await app.getByText(COLLECTION_NAME).click();
  await tour.auditScreen('Empty collection', t('collections:noItems.all.title'));
  await app.pressButton(t('collections:addItems.action'));
  await app.getByRole('checkbox', matchTitle('Casio F-91W')).click();
  await tour.auditDialog('Add items sheet');
  await app.closeDialogWith(t('collections:addItems.confirm', { count: 1 }));
  await tour.expireSnackbar();
  await tour.auditScreen('Collection', t('items:filters.unsold'));

  await app.pressButton(matchTitle('Casio F-91W'));
  await app.pressButton(matchTitle(t('item:collection.change')));
  await tour.auditDialog('Collection sheet');
  await app.closeDialogWith(t('actions.close'));

  await app.pressButton(t('item:sale.record'));
  await tour.auditDialog('Sale dialog');
  await app.dialog.getByRole('textbox').fill('90');
  await app.closeDialogWith(t('actions.save'));
  await tour.expireSnackbar();
  await tour.auditScreen('Sold item', t('item:sale.edit'));
  await app.pressButton(t('item:sale.edit'));
  await tour.auditDialog('Sale correction dialog');
  await app.closeDialogWith(t('actions.cancel'));
  await app.goBack();
  await app.goBack();

  await app.selectTab(t('tabs.Items'));
  await tour.auditScreen('Items', t('items:filters.drafts'));
  await app.selectTab(t('items:filters.drafts'));
  await tour.auditScreen('Items with no match', t('items:noMatch.title'));
}
