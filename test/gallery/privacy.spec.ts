import {test} from './fixtures';

const openPrivacy = async (app, resident) => {
  await app.openSignedIn(resident);
  await app.tapControl(app.t('account.profile.title'));
  await app.tapRow(app.t('account.profile.privacy'));
  await app.expectText(app.t('privacy.notGiven'));
};

test.describe('first run', () => {
  test.use({
    persistedState: async ({persistedState}, provide) =>
      provide({...persistedState, privacy: {}}),
  });

  test('the notice and About', async ({app, captureScreen}) => {
    const {t} = app;
    await app.openApp();
    await app.expectText(t('privacy.welcome.title'));
    await captureScreen('privacy-welcome');
    await app.tapControl(t('privacy.summary.readNotice'));
    await captureScreen('privacy-notice');
    await app.tapControl(t('common.back'));
    await app.tapControl(t('privacy.welcome.browse'));
    await app.tapRow(t('account.nextStep.guest'));
    await captureScreen('privacy-before-sign-in');
    await app.tapControl(t('privacy.notNow'));
    await app.tapControl(t('account.profile.title'));
    await captureScreen('privacy-guest-profile');
    await app.tapRow(t('account.profile.about'));
    await app.expectText(t('privacy.about.operator'));
    await captureScreen('privacy-about');
  });
});

test('consents, access log and export', async ({
  app,
  page,
  stack,
  captureScreen,
}) => {
  const {t} = app;
  const title = t('privacy.consents.health_data.title');
  await openPrivacy(app, await stack.createResident());
  await captureScreen('privacy-overview');
  await app.tapControl(t('privacy.withdrawNamed', {title}));
  await captureScreen('privacy-withdraw');
  await app.tapControl(t('privacy.withdraw'));
  await app.tapControl(t('privacy.giveNamed', {title}));
  await captureScreen('privacy-health-consent');
  await app.tapControl(t('privacy.agreeAndContinue'));

  await app.tapRow(t('privacy.export.title'));
  await page.route('**/me/export', route => route.abort(), {times: 1});
  await app.tapControl(t('privacy.export.start'));
  await app.expectText(t('common.unavailable'));
  await captureScreen('privacy-export-error');
  await app.tapControl(t('common.retry'));
  await app.expectText(t('privacy.export.ready'));
  await captureScreen('privacy-export');
  await app.tapControl(t('common.back'));

  await app.tapRow(t('privacy.accessLog.title'));
  await app.expectText('09:0');
  await captureScreen('privacy-access-log');
  await page.context().setOffline(true);
  await app.tapControl(t('privacy.accessLog.kinds.sign_in'), 'radio');
  await captureScreen('privacy-access-log-offline');
});

test('account deletion', async ({app, stack, captureScreen}) => {
  const {t} = app;
  const resident = await stack.createResident();
  const {id} = await stack.createHold(resident, await stack.createSlot());
  await openPrivacy(app, resident);
  await app.tapRow(t('privacy.deletion.title'));
  await app.expectText(t('privacy.deletion.blocked'));
  await captureScreen('privacy-deletion-blocked');
  await app.tapControl(t('common.back'));
  await resident.api.hospitals.cancelAppointment({id});
  await app.tapRow(t('privacy.deletion.title'));
  await app.expectText(t('privacy.deletion.heading'));
  await captureScreen('privacy-deletion');
  await app.tapControl(t('privacy.deletion.start'));
  await app.tapControl(t('privacy.deletion.confirm'));
  await app.expectText(t('privacy.deletion.done'));
  await captureScreen('privacy-deletion-done');
});
