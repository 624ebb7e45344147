import { type AppDriver, matchTitle } from '../support/AppDriver';
import type { Tour } from './Tour';

const OVERLONG_TITLE = 'Casio F-91W digital watch '.repeat(4);

export async function visitListing(app: AppDriver, tour: Tour) {
  const { t } = app;
  const openPicker = (name: string) => app.pressButton(matchTitle(t(`listing:pickers.${name}`)));
  const getDeleteLabel = (marketplace: string) =>
    t('listing:tab.delete', { name: `${marketplace} · ${t('listing:styles.premium')}` });

  await app.scanPhoto('watch');
  await app.pressButton(t('item:writeListing'));

  await openPicker('language');
  await tour.auditDialog('Listing language sheet');
  await app.closeDialogWith(t('actions.close'));
  await openPicker('style');
  await tour.auditDialog('Style sheet');
  await app.closeDialogWith(matchTitle(t('listing:styles.premium')), 'radio');
  await openPicker('marketplace');
  await tour.auditDialog('Marketplace sheet');
  await app.closeDialogWith('Etsy', 'radio');
  await tour.auditScreen('Restricted listing', t('listing:restrictionAdvice'));
  await openPicker('marketplace');
  await app.closeDialogWith('eBay', 'radio');
  await tour.auditScreen('Listing', t('listing:checklist.title'));
  await tour.auditSnackbar('Copied snackbar', t('listing:copy.all'), t('listing:copied.all'));

  await app.getByText(t('listing:price.label')).click();
  await tour.auditDialog('Asking price dialog');
  await app.dialog.getByRole('textbox').fill('1250');
  await app.closeDialogWith(t('actions.save'));
  await app.fillField(t('listing:fields.title'), OVERLONG_TITLE);
  await tour.auditScreen('Listing over the title limit', t('listing:checklist.title'));
  await tour.auditSnackbar(
    'Error snackbar',
    t('listing:copy.all'),
    t('listing:notCopied.title', { marketplace: 'eBay' }),
  );

  await app.fillField(t('listing:fields.title'), 'Casio F-91W digital watch');
  await app.pressButton(t('listing:regenerate'));
  await tour.auditDialog('Replace edits dialog');
  await app.closeDialogWith(t('listing:replaceEdits.cancel'));
  await app.goBack();

  await tour.auditScreen('Listings tab', t('listing:tab.edited'));
  await app.pressButton(getDeleteLabel('eBay'));
  await tour.auditDialog('Delete listing dialog');
  await app.closeDialogWith(t('actions.cancel'));
  await tour.auditSnackbar('Undo snackbar', getDeleteLabel('Etsy'), t('listing:tab.deleted'));
}
