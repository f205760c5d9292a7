import {recordsBackOffice} from '../../../dev/records/backOffice';
import {passCheck} from '../../support/accountSteps';
import {FREE_MATTER_ID, PAID_MATTER_ID} from '../../support/applications';
import {addPatient, joinWaitlist} from '../../support/hospitals';
import {createPaymentDriver, DUE_FEN} from '../payments/paymentDriver';

// Each function creates a resource of `owner` and returns the request input that refers to it.

export const createMove = async (owner, stack) => {
  await passCheck(stack, await stack.createVisitor(), owner.idNumber);
  const {items} = await owner.api.account.listAccountMoves({});
  return {id: items[0].id};
};

export const createNotification = async (owner, stack) => {
  await createMove(owner, stack);
  const {items} = await owner.api.notifications.listNotifications({});
  return {id: items[0].id};
};

export const createPatient = async owner => ({
  id: (await addPatient(owner)).id,
});

export const createCarer = async ({idNumber}, stack) => ({
  id: (await addPatient(await stack.createResident(), {idNumber})).id,
});

export const createHold = async (owner, stack) => ({
  id: (await stack.createHold(owner, await stack.createSlot())).id,
});

export const createBooking = async (owner, stack) => ({
  id: (await stack.createPaidBooking(owner, await stack.createSlot())).id,
});

export const createFullSlot = async stack => {
  const slot = await stack.createSlot({daysAhead: 5});
  await stack.createHold(await stack.createResident(), slot);
  return slot;
};

export const createWaitlistEntry = async (owner, stack) => ({
  id: (await joinWaitlist(owner, await createFullSlot(stack))).id,
});

export const createDraft = async owner => ({
  id: (await owner.matters.createDraft({matterId: FREE_MATTER_ID})).id,
});

export const createAttachment = async owner => {
  const {id} = await createDraft(owner);
  return {id, attachmentId: (await owner.uploadPhoto(id, 'ID card')).id};
};

export const createUnpaidApplication = async owner => ({
  id: await owner.createApplication('submitted', PAID_MATTER_ID),
});

/** The fake insurer derives ids from dates, and only this history reaches back far enough. */
export const createSpend = async ({api, idNumber}, stack) => {
  await stack.callBackOffice(recordsBackOffice.setHistorySize, {
    idNumber,
    contributionYears: 1,
    spendCount: 1000,
  });
  const {items} = await api.records.getMedicalInsurance({});
  return {id: items.at(-1).id};
};

let lastPlateSerial = 10_000;

export const registerVehicle = async stack => {
  const vehicle = {plate: `浙B${++lastPlateSerial}`, vinLast6: 'A12345'};
  await stack.callBackOffice(recordsBackOffice.registerVehicle, vehicle);
  return vehicle;
};

export const createVehicle = async ({api}, stack) => ({
  id: (await api.records.addVehicle(await registerVehicle(stack))).id,
});

export const registerBill = async stack => {
  const {type, accountNo} = await createPaymentDriver(stack).setBill();
  return {type, accountNo, label: 'Home'};
};

export const createBillAccount = async ({api}, stack) => ({
  id: (await api.bills.addAccount(await registerBill(stack))).id,
});

export const createPayment = async (owner, stack) => {
  const {id, sheetUrl} = await owner.api.payments.createPayment({
    purpose: 'bill',
    refId: (await createBillAccount(owner, stack)).id,
    amountFen: DUE_FEN,
  });
  return {id, key: new URL(sheetUrl).pathname.split('/').at(-1)};
};
