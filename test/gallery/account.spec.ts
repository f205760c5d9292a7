import {generateIdNumber, generatePhone} from '../../dev/samples/people';
import {test} from './fixtures';

test('signing in and failing to verify', async ({app, captureScreen}) => {
  const {t} = app;
  await app.openApp();
  await captureScreen('home-guest');
  await app.tapRow(t('account.nextStep.guest'));
  await captureScreen('account-sign-in');
  await app.signIn(generatePhone());
  await app.tapRow(t('account.standing.none'));
  await app.getField(t('account.fullName')).fill('陈静');
  await app.getField(t('account.idNumber')).fill('339901198203150420');
  await captureScreen('account-verify');
  await app.getField(t('account.idNumber')).fill(generateIdNumber());
  await app.getText(t('account.verify.consent')).click();
  for (const attempt of [1, 2, 3]) {
    await app.tapControl(t('account.verify.start'));
    const mismatch = app.webView.getByRole('button').last();
    await mismatch.waitFor();
    if (attempt === 1) {
      await captureScreen('account-face-check');
    }
    await mismatch.click();
    await app.expectText(t('account.verify.counter'));
    if (attempt === 1) {
      await captureScreen('account-verify-failed');
    }
  }
  await app.expectText(t('account.verify.locked'));
  await captureScreen('account-verify-locked');
  await app.tapControl(t('common.back'));
  await app.tapControl(t('account.profile.title'));
  await captureScreen('account-profile');
});
