import {expect, test} from '../support/browser';

test.use({viewport: {width: 1440, height: 900}});

test('aeroplane mode in the back office survives a restart of the app', async ({
  app,
  page,
}) => {
  await app.openApp();
  await page.getByLabel('Aeroplane mode').check();

  await page.reload();

  await expect(app.getText('No connection.')).toBeVisible();
});
