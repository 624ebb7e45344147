import type { AppDriver } from '../support/AppDriver';
import { SERVER_URL } from '../support/fixtures';
import type { Tour } from './Tour';

export async function visitScan(app: AppDriver, tour: Tour) {
  const { page, t } = app;
  await app.pressButton(t('tabs.Scan'));
  await tour.auditScreen('Camera denied', t('scan:noCamera.denied.title'));

  // The upload is held back until the progress step has been audited.
  let releaseUpload = () => {};
  const uploadReleased = new Promise<void>(resolve => (releaseUpload = resolve));
  await page.route(`${SERVER_URL}/valuations`, route =>
    uploadReleased.then(() => route.continue()),
  );
  await app.choosePhoto('wall');
  await tour.auditScreen('Scan progress', t('scan:subjects.item.progress'));
  releaseUpload();
  await tour.auditScreen('Retake', t('scan:notIdentified.no_item.title'));

  await page.context().grantPermissions(['camera']);
  await app.pressButton(t('scan:failure.retake'));
  await tour.auditScreen('Viewfinder', t('scan:subjects.item.hint'));

  await page.context().setOffline(true);
  await tour.auditScreen('Offline viewfinder', t('connectivity.offline'));
  await app.pressButton(t('scan:camera.takePhoto'));
  await tour.auditScreen('Draft saved', t('scan:draftSaved.title'));
  await app.pressButton(t('scan:draftSaved.done'));

  await tour.auditScreen('Offline Home', t('home:recentItems'));
  await app.getByText(t('item.draftName')).click();
  await tour.auditScreen('Draft', t('item:draft.price'));
}
