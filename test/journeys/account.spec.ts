import {generateIdNumber, generatePhone} from '../../dev/samples/people';
import {maskMobile} from '../../domain/account/mobile';
import {DAY} from '../../domain/time';
import {generateEmailAddress} from '../support/accountSteps';
import {expect, test} from '../support/browser';

test('acceptance check 2: an ID number whose check digit is wrong is rejected inline', async ({
  app,
}) => {
  await app.openSignedIn({phone: generatePhone()});
  await app.tapRow('Identity not verified');

  await app.getField('ID number').fill('110105194912310021');
  await app.expectText('The check digit doesn’t match');

  await app.getField('ID number').fill('11010519491231002x');
  await expect(app.getText('The check digit doesn’t match')).toBeHidden();
});

test.describe('on first run, beside the back office', () => {
  test.use({
    persistedState: {privacy: {}},
    viewport: {width: 1280, height: 900},
  });

  test('a user who cannot complete the face check is verified at the counter', async ({
    app,
    page,
  }) => {
    const phone = generatePhone();
    await app.openApp();
    await app.tapControl('Agree');
    await app.tapRow('To book, apply, pay');
    await app.signIn(phone);
    await app.tapRow('Identity not verified');
    await app.getField('Full name').fill('陈桂芳');
    await app.getField('ID number').fill(generateIdNumber('1948-09-02'));
    await app.tapControl(/I agree to a face check/, 'checkbox');
    await app.tapControl('Start face check');
    await app.webView
      .getByRole('button', {name: 'Face does not match'})
      .waitFor();

    await page
      .getByRole('listitem')
      .filter({hasText: maskMobile(phone)})
      .getByRole('button', {name: 'Pass at the counter'})
      .click();

    await app.tapControl('Continue');
    await app.expectText(/, 陈桂芳$/);
  });
});

test('an email address is confirmed although the session expires mid-form', async ({
  app,
  stack,
}) => {
  const resident = await stack.createResident();
  const address = generateEmailAddress();
  await app.openSignedIn(resident);
  await app.tapControl('Profile');
  await app.tapRow('Email receipts');
  await app.tapControl('Add an email address');
  await app.getField('Email address').fill(address);
  await stack.advanceClock(7 * DAY);

  await app.tapControl('Send code');
  await expect(app.getField('Mobile number')).toHaveValue(resident.phone);
  await app.tapControl('Send code');
  await app.expectText('Sent to');
  await app
    .getField('6-digit code')
    .fill(await stack.getLatestCode(resident.phone));
  await app.tapControl('Sign in');
  await expect(app.getField('Email address')).toHaveValue(address);
  await app.tapControl('Send code');
  await app.expectText('Code sent.');
  await app.getField('6-digit code').fill(await stack.getLatestCode(address));
  await app.tapControl('Confirm');

  await app.expectText('Receipts are emailed to you');
  await app.expectText(address);
});

test('deleting the account waits for an open booking, then succeeds', async ({
  app,
  stack,
}) => {
  const resident = await stack.createResident();
  const {id} = await stack.createHold(resident, await stack.createSlot());
  await app.openSignedIn(resident);
  await app.tapControl('Profile');
  await app.tapRow('Privacy');
  await app.tapRow('Delete account');
  await app.expectText('A hospital booking is still open.');
  await expect(app.getControl('Delete my account')).toBeDisabled();

  await app.tapRow('My appointments');
  await resident.api.hospitals.cancelAppointment({id});
  await app.tapControl('Back');
  await app.tapControl('Delete my account');
  await app.tapControl('Yes, delete');

  await app.expectText('Your account is deleted');
  expect(await stack.db('users').where({phone: resident.phone})).toEqual([]);
});
