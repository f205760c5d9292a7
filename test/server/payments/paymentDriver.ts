import {randomInt} from 'node:crypto';
import {billBackOffice} from '../../../dev/bills/backOffice';
import {bankBackOffice} from '../../../dev/payments/backOffice';
import {generatePhone} from '../../../dev/samples/people';
import type {ApiDriver} from '../../support/apiDriver';
import {waitUntil} from '../../support/waitUntil';

export const DUE_FEN = 1990;

export const generateAccountNumber = () => `00${randomInt(1e9, 1e10)}`;

/** Setup steps for bills and payments. They work on both implementations of `Api`. */
export const createPaymentDriver = (driver: ApiDriver) => {
  const setBill = (overrides = {}) =>
    driver.callBackOffice(billBackOffice.setBill, {
      type: 'water',
      accountNo: generateAccountNumber(),
      dueFen: DUE_FEN,
      ...overrides,
    });

  const createPayerFor = async ({type, accountNo, label = ''}) => {
    const resident = await driver.createResident();
    const account = await resident.api.bills.addAccount({
      type,
      accountNo,
      label,
    });
    const getPayment = ({id}) => resident.api.payments.getPayment({id});
    return {
      ...resident,
      account,
      getPayment,
      getDue: () => resident.api.bills.getDue({id: account.id}),
      closePayment: ({id}) => resident.api.payments.closePayment({id}),
      createPayment: (amountFen = DUE_FEN, options?) =>
        resident.api.payments.createPayment(
          {purpose: 'bill', refId: account.id, amountFen},
          options,
        ),
      waitForPayment: (payment, expected) =>
        waitUntil(async () =>
          expect(await getPayment(payment)).toMatchObject(expected),
        ),
    };
  };

  return {
    setBill,

    /** Creates a resident who has saved `account`, by default a new water account with `DUE_FEN` due. */
    createPayer: async (account?) =>
      createPayerFor(account ?? (await setBill())),

    createTopUpPayer: () =>
      createPayerFor({type: 'mobile', accountNo: generatePhone()}),

    chargePayment: ({id}, options = {}) =>
      driver.callBackOffice(bankBackOffice.charge, {
        paymentId: id,
        outcome: 'paid',
        ...options,
      }),

    getCharge: ({id}) =>
      driver.callBackOffice(bankBackOffice.charged, {paymentId: id}),

    getCredit: ({id}) =>
      driver.callBackOffice(billBackOffice.getCredit, {paymentId: id}),
  };
};

/** Reads the database directly, because `GET /payments/:id` would itself query the bank. */
export const waitForPaymentRow = (stack, {id}, expected) =>
  waitUntil(async () =>
    expect(await stack.db('payments').where({id}).first()).toMatchObject(
      expected,
    ),
  );

export const waitForJobFailure = (stack, kind, subjectId) =>
  waitUntil(async () => {
    const job = await stack
      .db('pending_jobs')
      .where({kind, subject_id: subjectId})
      .first();
    expect(job.failures).toBeGreaterThan(0);
  });
