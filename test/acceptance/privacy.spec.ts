import { APP_URL, expect, SERVER_URL, test } from './support/fixtures';

test('the app calls no address but its own server', async ({ app, page, requestedOrigins }) => {
  await app.scanPhoto('watch');
  await app.selectTab('Report');
  await app.pressButton('Create report');
  await app.pressButton('View PDF');
  await expect(app.getByRole('img', 'PDF')).toBeVisible();
  await app.goBack();
  await app.selectTab('Share');
  await Promise.all([page.waitForEvent('download'), app.pressButton('Share card')]);
  await app.pressButton('Write a listing');
  await app.readListing();

  expect(requestedOrigins).toEqual(new Set([APP_URL, SERVER_URL]));
});

test('Delete all data revokes the reports of the device', async ({ app, page, request }) => {
  await app.scanPhoto('watch');
  await app.selectTab('Report');
  await app.pressButton('Create report');
  const reportCode = await page.getByTestId('report-code').innerText();
  const getVerifyStatus = async () =>
    (await request.get(`${SERVER_URL}/verify/${reportCode}`)).status();
  expect(await getVerifyStatus()).toBe(200);
  await app.goBack();

  await app.selectTab('Settings');
  await app.pressButton('Delete all data');
  await app.closeDialogWith('Delete everything');

  await expect.poll(getVerifyStatus).toBe(404);
});
