import {accountBackOffice} from '../../dev/account/backOffice';
import {generateIdNumber, generatePhone} from '../../dev/samples/people';

export const generateEmailAddress = () => `r${generatePhone()}@example.com`;

export const getWrongCode = code => (code === '000000' ? '111111' : '000000');

/** Opens an identity check and returns its ID number. */
export const openCheck = async (visitor, idNumber = generateIdNumber()) => {
  await visitor.api.account.openCheck({fullName: '林晓东', idNumber});
  return idNumber;
};

export const finishCheck = (driver, idNumber, outcome) =>
  driver.callBackOffice(accountBackOffice.finishFaceCheck, {
    idNumber,
    ...outcome,
  });

export const passCheck = async (driver, visitor, idNumber?) =>
  finishCheck(driver, await openCheck(visitor, idNumber), {passed: true});

/** Opens and fails `count` checks with one ID number, which it returns. */
export const failChecks = async (driver, visitor, count) => {
  const idNumber = generateIdNumber();
  for (let index = 0; index < count; index++) {
    await openCheck(visitor, idNumber);
    await finishCheck(driver, idNumber, {passed: false});
  }
  return idNumber;
};

export const getStatus = async ({api}) =>
  (await api.account.getIdentityStatus({})).status;

/** Confirms an email address for `resident` and returns it. */
export const confirmEmail = async (
  driver,
  resident,
  address = generateEmailAddress(),
) => {
  await resident.api.mail.requestEmailCode({address});
  const code = await driver.getLatestCode(address);
  await resident.api.mail.confirmEmail({address, code});
  return address;
};
