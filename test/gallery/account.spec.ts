import {generateIdNumber, generatePhone} from '../../dev/samples/people';
import {generateEmailAddress, passCheck} from '../support/accountSteps';
import {test} from './fixtures';

const fillInIdentity = async (app, idNumber) => {
  await app.getField(app.t('account.fullName')).fill('陈静');
  await app.getField(app.t('account.idNumber')).fill(idNumber);
};

test('sign-in and a failed verification', async ({app, captureScreen}) => {
  const {t} = app;
  await app.openApp();
  await app.tapRow(t('account.nextStep.guest'));
  await captureScreen('account-sign-in');
  await app.signIn(generatePhone());
  await app.tapRow(t('account.status.none'));
  await fillInIdentity(app, '110105194912310021');
  await captureScreen('account-verify');
  await fillInIdentity(app, generateIdNumber());
  await app.getText(t('account.verify.consent')).click();
  const mismatchButton = app.webView.getByRole('button').last();

  await app.tapControl(t('account.verify.start'));
  await mismatchButton.waitFor();
  await captureScreen('account-face-check');
  await mismatchButton.click();
  await app.expectText(t('account.verify.counter'));
  await captureScreen('account-verify-failed');

  for (let index = 0; index < 2; index++) {
    await app.tapControl(t('account.verify.start'));
    await mismatchButton.click();
  }
  await app.expectText(t('account.verify.locked'));
  await captureScreen('account-verify-locked');
});

test('an account move on the new number', async ({
  app,
  stack,
  captureScreen,
}) => {
  const {t} = app;
  const owner = await stack.createResident();
  await app.openSignedIn({phone: generatePhone()});
  await app.tapRow(t('account.status.none'));
  await fillInIdentity(app, owner.idNumber);
  await app.getText(t('account.verify.consent')).click();
  await app.tapControl(t('account.verify.start'));
  await app.webView.getByRole('button').first().click();
  await app.expectText(t('account.verify.moving'));
  await captureScreen('account-verify-moving');
});

test('profile and email receipts', async ({app, stack, captureScreen}) => {
  const {t} = app;
  const resident = await stack.createResident();
  const address = generateEmailAddress();
  await passCheck(stack, await stack.createVisitor(), resident.idNumber);
  await test.expect
    .poll(() => stack.getMessages(resident.phone))
    .toHaveLength(1);
  await app.openSignedIn(resident);
  await app.tapControl(t('account.profile.title'));
  await app.expectText(t('account.move.refuse'));
  await captureScreen('account-profile-move');
  await app.tapControl(t('account.move.refuse'));
  await app.expectText(t('account.move.refused'));
  await app.getControl(t('account.profile.signOut')).scrollIntoViewIfNeeded();
  await captureScreen('account-profile-settings');

  await app.tapRow(t('account.profile.email'));
  await captureScreen('account-email-off');
  await app.tapControl(t('mail.add'));
  await app.getField(t('mail.address')).fill(address);
  await app.tapControl(t('common.sendCode'));
  await app.expectText(t('mail.codeSent'));
  await captureScreen('account-email-confirm');
  await app
    .getField(t('account.signIn.code'))
    .fill(await stack.getLatestCode(address));
  await app.tapControl(t('mail.confirm'));
  await app.expectText(t('mail.status.on'));
  await captureScreen('account-email-on');
});
