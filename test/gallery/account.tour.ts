import {generateIdNumber, generatePhone} from '../../dev/samples/people';
import {tour} from './tour';

tour('signing in and failing to verify', async ({app, snap}) => {
  const {t} = app;
  await app.open();
  await snap('home-guest');
  await app.choose(t('account.nextStep.guest'));
  await snap('account-sign-in');
  await app.signIn(generatePhone());
  await app.choose(t('account.standing.none'));
  await app.field(t('account.fullName')).fill('陈静');
  await app.field(t('account.idNumber')).fill('339901198203150420');
  await snap('account-verify');
  await app.field(t('account.idNumber')).fill(generateIdNumber());
  await app.text(t('account.verify.consent')).click();
  for (const attempt of [1, 2, 3]) {
    await app.tap(t('account.verify.start'));
    const mismatch = app.webView.getByRole('button').last();
    await mismatch.waitFor();
    if (attempt === 1) {
      await snap('account-face-check');
    }
    await mismatch.click();
    await app.sees(t('account.verify.counter'));
    if (attempt === 1) {
      await snap('account-verify-failed');
    }
  }
  await app.sees(t('account.verify.locked'));
  await snap('account-verify-locked');
  await app.tap(t('common.back'));
  await app.tap(t('account.profile.title'));
  await snap('account-profile');
});
