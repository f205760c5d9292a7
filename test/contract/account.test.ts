import {accountBackOffice} from '../../dev/account/backOffice';
import {generateIdNumber, generatePhone} from '../../dev/samples/people';
import {maskIdNumber} from '../../domain/account/idNumber';
import {DAY, MINUTE, SECOND} from '../../domain/time';
import {
  confirmEmail,
  failChecks,
  finishCheck,
  generateEmailAddress,
  getStatus,
  getWrongCode,
  openCheck,
  passCheck,
} from '../support/accountSteps';
import {matchApiError} from '../support/apiDriver';
import {describeBothApis} from '../support/backends';

const expectRejection = (request, status, code) =>
  expect(request).rejects.toMatchObject(matchApiError(status, code));

describeBothApis(driver => {
  const requestCode = async (phone = generatePhone()) => {
    await driver.guestApi.account.requestCode({phone});
    return {phone, code: await driver.getLatestCode(phone)};
  };
  const signIn = credentials => driver.guestApi.account.signIn(credentials);
  const enterWrongCodes = async ({phone, code}, count) => {
    for (let index = 0; index < count; index++) {
      await expectRejection(
        signIn({phone, code: getWrongCode(code)}),
        400,
        'code_wrong',
      );
    }
  };

  describe('sign-in', () => {
    test('a code sent to a formatted number opens an unverified account', async () => {
      const phone = generatePhone();
      await driver.guestApi.account.requestCode({phone: `+86 ${phone}`});

      const {user} = await signIn({
        phone,
        code: await driver.getLatestCode(phone),
      });

      expect(user).toMatchObject({phone, verification: 'none'});
    });

    test('the code response does not reveal whether the number has an account', async () => {
      const {phone} = await driver.createResident();

      expect(await driver.guestApi.account.requestCode({phone})).toEqual(
        await driver.guestApi.account.requestCode({phone: generatePhone()}),
      );
    });

    test('a code works once', async () => {
      const credentials = await requestCode();
      await signIn(credentials);

      await expectRejection(signIn(credentials), 400, 'code_expired');
    });

    test('a code expires after 5 minutes', async () => {
      const credentials = await requestCode();
      await driver.advanceClock(5 * MINUTE);

      await expectRejection(signIn(credentials), 400, 'code_expired');
    });

    test('the right code is accepted on the fifth attempt', async () => {
      const credentials = await requestCode();
      await enterWrongCodes(credentials, 4);

      expect(await signIn(credentials)).toHaveProperty('token');
    });

    test('the right code is rejected on the sixth attempt', async () => {
      const credentials = await requestCode();
      await enterWrongCodes(credentials, 5);

      await expectRejection(signIn(credentials), 429, 'too_many_tries');
    });

    test('a number gets one code a minute', async () => {
      const {phone} = await requestCode();
      await expectRejection(requestCode(phone), 429, 'too_many_tries');

      await driver.advanceClock(MINUTE);
      await requestCode(phone);

      expect(await driver.getMessages(phone)).toHaveLength(2);
    });

    test('a code that could not be sent can be requested again immediately', async () => {
      const phone = generatePhone();
      await driver.setFault('sms', 'down');
      await expectRejection(requestCode(phone), 503, 'unavailable');

      await driver.setFault('sms', 'ok');

      expect(await signIn(await requestCode(phone))).toHaveProperty('token');
    });

    test('a session lasts 7 days', async () => {
      const {api, user} = await driver.createVisitor();
      await driver.advanceClock(7 * DAY - MINUTE);
      expect(await api.account.getCurrentUser({})).toEqual(user);

      await driver.advanceClock(MINUTE);

      await expectRejection(
        api.account.getCurrentUser({}),
        401,
        'sign_in_required',
      );
    });

    test('signing out ends only that session', async () => {
      const resident = await driver.createResident();
      const {api} = await driver.createVisitor(resident.phone);

      await api.account.signOut({});

      await expectRejection(
        api.account.getCurrentUser({}),
        401,
        'sign_in_required',
      );
      expect(await getStatus(resident)).toBe('verified');
    });
  });

  describe('identity check', () => {
    test('an open check is pending and grants no access', async () => {
      const visitor = await driver.createVisitor();

      await openCheck(visitor);

      expect(await getStatus(visitor)).toBe('pending');
      await expectRejection(
        visitor.api.patients.listPatients({}),
        403,
        'verification_required',
      );
    });

    test('a passed check verifies the account and masks the ID number', async () => {
      const visitor = await driver.createVisitor();
      const idNumber = generateIdNumber();

      await passCheck(driver, visitor, idNumber);

      const user = await visitor.api.account.getCurrentUser({});
      expect(user).toMatchObject({
        verification: 'verified',
        realName: '林晓东',
        idNumberMasked: maskIdNumber(idNumber),
      });
      expect(JSON.stringify(user)).not.toContain(idNumber);
    });

    test('a face mismatch fails with its reason', async () => {
      const visitor = await driver.createVisitor();

      await failChecks(driver, visitor, 1);

      expect(await visitor.api.account.getIdentityStatus({})).toEqual({
        status: 'failed',
        reason: 'The face did not match the photo on the ID card.',
      });
    });

    test('a name mismatch fails with its reason', async () => {
      const visitor = await driver.createVisitor();
      await driver.setFault('identity', 'refuse');

      await openCheck(visitor);

      expect(await visitor.api.account.getIdentityStatus({})).toEqual({
        status: 'failed',
        reason: 'The name and ID number do not match.',
      });
    });

    test('a future birth date is rejected', async () => {
      const visitor = await driver.createVisitor();

      await expect(
        openCheck(visitor, generateIdNumber('2099-01-01')),
      ).rejects.toMatchObject({
        reply: {fields: {idNumber: expect.stringContaining('future')}},
      });
    });

    test('a verified account cannot open another check', async () => {
      const resident = await driver.createResident();

      await expectRejection(openCheck(resident), 409, 'already_verified');
    });

    test('the third failure in a day locks verification until the unlock time', async () => {
      const visitor = await driver.createVisitor();
      await failChecks(driver, visitor, 3);
      await driver.advanceClock(DAY - MINUTE);
      await expect(openCheck(visitor)).rejects.toMatchObject({
        status: 423,
        reply: {unlockAt: expect.any(String)},
      });

      await driver.advanceClock(MINUTE);
      await passCheck(driver, visitor);

      expect(await getStatus(visitor)).toBe('verified');
    });

    test('deleting the account does not lift the lock', async () => {
      const visitor = await driver.createVisitor();
      await failChecks(driver, visitor, 3);
      await visitor.api.privacy.deleteAccount({});
      await driver.advanceClock(MINUTE);

      const newVisitor = await driver.createVisitor(visitor.phone);

      await expectRejection(openCheck(newVisitor), 423, 'verification_locked');
    });

    test('a face result after 30 minutes does not verify', async () => {
      const visitor = await driver.createVisitor();
      const idNumber = await openCheck(visitor);
      await driver.advanceClock(30 * MINUTE + SECOND);

      await finishCheck(driver, idNumber, {passed: true});

      expect(await getStatus(visitor)).toBe('none');
    });

    test('an expired check is not a failure', async () => {
      const visitor = await driver.createVisitor();
      await failChecks(driver, visitor, 2);
      await openCheck(visitor);
      await driver.advanceClock(30 * MINUTE);

      await openCheck(visitor);

      expect(await getStatus(visitor)).toBe('pending');
    });

    test('a provider outage is not a failure', async () => {
      const visitor = await driver.createVisitor();
      await failChecks(driver, visitor, 2);
      await driver.setFault('identity', 'down');
      await expectRejection(openCheck(visitor), 503, 'unavailable');
      await driver.setFault('identity', 'ok');

      await openCheck(visitor);

      expect(await getStatus(visitor)).toBe('pending');
    });

    test('the service counter completes the check of a locked account', async () => {
      const visitor = await driver.createVisitor();
      await failChecks(driver, visitor, 3);
      const {items} = await driver.callBackOffice(
        accountBackOffice.listFaceChecks,
        {},
      );

      await driver.callBackOffice(accountBackOffice.finishFaceCheckById, {
        checkId: items[0].checkId,
        passed: true,
        atCounter: true,
      });

      expect(await getStatus(visitor)).toBe('verified');
    });
  });

  describe('privacy', () => {
    const getConsentKinds = async ({api}) =>
      (await api.account.getCurrentUser({})).consents.sort();

    test('signing in and opening a check each record a consent', async () => {
      const visitor = await driver.createVisitor();

      await openCheck(visitor);

      expect(await getConsentKinds(visitor)).toEqual([
        'face_check',
        'privacy_notice',
      ]);
    });

    test('a back-office resident has given the health data consent', async () => {
      expect(await getConsentKinds(await driver.createResident())).toContain(
        'health_data',
      );
    });

    test('a withdrawal is recorded with its time', async () => {
      const {api} = await driver.createResident();

      await api.privacy.withdrawConsent({kind: 'health_data'});

      expect((await api.privacy.listConsents({})).items).toContainEqual({
        kind: 'health_data',
        givenAt: expect.any(String),
        withdrawnAt: expect.any(String),
      });
    });

    test('withdrawing the face check consent cancels the open check', async () => {
      const visitor = await driver.createVisitor();
      const idNumber = await openCheck(visitor);

      await visitor.api.privacy.withdrawConsent({kind: 'face_check'});
      await finishCheck(driver, idNumber, {passed: true});

      expect(await getStatus(visitor)).toBe('none');
    });

    test('the access log lists sign-ins and data transfers, newest first', async () => {
      const visitor = await driver.createVisitor();
      await openCheck(visitor);

      const {items} = await visitor.api.privacy.listAccessLog({});

      expect(items.map(({kind}) => kind)).toEqual(['data_sent', 'sign_in']);
    });

    test('deleting the account ends its session', async () => {
      const {api} = await driver.createResident();

      await api.privacy.deleteAccount({});

      await expectRejection(
        api.account.getCurrentUser({}),
        401,
        'sign_in_required',
      );
    });

    test('a person can register and verify again after deletion', async () => {
      const {api, phone, idNumber} = await driver.createResident();
      await api.privacy.deleteAccount({});
      const visitor = await driver.createVisitor(phone);
      expect(visitor.user.verification).toBe('none');

      await passCheck(driver, visitor, idNumber);

      expect(await getStatus(visitor)).toBe('verified');
    });
  });

  describe('email address', () => {
    const getAddress = async ({api}) =>
      (await api.mail.getEmailSettings({})).address;

    test('is saved once its code is entered', async () => {
      const resident = await driver.createResident();

      const address = await confirmEmail(driver, resident);

      expect(await getAddress(resident)).toBe(address);
    });

    test('is not replaced when the code is wrong', async () => {
      const resident = await driver.createResident();
      const confirmedAddress = await confirmEmail(driver, resident);
      const address = generateEmailAddress();
      await resident.api.mail.requestEmailCode({address});
      const code = getWrongCode(await driver.getLatestCode(address));

      await expectRejection(
        resident.api.mail.confirmEmail({address, code}),
        400,
        'code_wrong',
      );

      expect(await getAddress(resident)).toBe(confirmedAddress);
    });

    test('its code cannot be used to sign in', async () => {
      const {api, phone} = await driver.createResident();
      const address = `${phone}@example.com`;
      await api.mail.requestEmailCode({address});
      const code = await driver.getLatestCode(address);

      await expectRejection(signIn({phone, code}), 400, 'code_expired');
      await expectRejection(
        signIn({phone: address, code}),
        400,
        'invalid_input',
      );
    });
  });
});
