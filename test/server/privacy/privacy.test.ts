import {randomUUID} from 'node:crypto';
import {SAMPLE_VEHICLES} from '../../../dev/records/sampleViolations';
import {generateIdNumber} from '../../../dev/samples/people';
import {MINUTE} from '../../../domain/time';
import {wrapApi} from '../../../src/network/api';
import {confirmEmail, openCheck} from '../../support/accountSteps';
import {matchApiError} from '../../support/apiDriver';
import {createApplicant} from '../../support/applications';
import {setUpServer} from '../../support/backends';
import {findTablesContaining} from '../../support/databaseSearch';
import {
  addPatient,
  cancelAppointment,
  joinWaitlist,
} from '../../support/hospitals';
import {waitUntil} from '../../support/waitUntil';

const stack = setUpServer();

/** Sends an Idempotency-Key with each request, as the app does, so that responses are stored. */
const createNamedResident = async () => {
  const fullName = `司徒${randomUUID().slice(0, 8)}`;
  const resident = await stack.createResident({fullName});
  const api = wrapApi(
    resident.api,
    send => (input, options) =>
      send(input, {idempotencyKey: randomUUID(), ...options}),
  );
  return {...resident, fullName, api};
};

/** Creates a resident with rows in every area and nothing that stays open. */
const createResidentWithHistory = async () => {
  const resident = await createApplicant({
    ...stack,
    createResident: createNamedResident,
  });
  const {api, phone, fullName} = resident;
  const emailAddress = await confirmEmail(stack, resident);

  await resident.createApplication('approved', undefined, {
    comments: `${fullName}，已办结`,
  });
  await resident.createApplication('draft');
  await api.records.addVehicle(SAMPLE_VEHICLES[0]);
  await api.records.getProvidentFund({});
  const billAccount = await api.bills.addAccount({
    type: 'mobile',
    accountNo: phone,
    label: fullName,
  });
  const paymentId = await stack.completePayment(
    resident,
    'bill',
    billAccount.id,
    5000,
  );
  const slot = await stack.createSlot();
  await cancelAppointment(
    resident,
    await stack.createPaidBooking(resident, slot),
  );
  await stack.createPaidBooking(await stack.createResident(), slot);
  await joinWaitlist(resident, slot);

  return {...resident, emailAddress, paymentId};
};

/** Retries while the refund, the bill credit and the hospital update are still running. */
const deleteWhenSettled = ({api}) =>
  waitUntil(() => api.privacy.deleteAccount({}));

const findPersonalData = async ({
  fullName,
  phone,
  idNumber,
  emailAddress = phone,
}) => {
  const pattern = new RegExp(
    [fullName, phone, idNumber, emailAddress].join('|'),
  );
  const tables = await findTablesContaining(stack, pattern, {decrypt: true});
  // That schema is the fake partners' own storage, such as the office's copy of its decision.
  return tables.filter(table => !table.startsWith('stand_ins.'));
};

describe('a resident with data in every area', () => {
  let resident, dataExport, tablesWithUserRows;

  beforeAll(async () => {
    await stack.resetToNextMorning();
    resident = await createResidentWithHistory();
    dataExport = await resident.api.privacy.exportData({});
    tablesWithUserRows = await findTablesContaining(
      stack,
      new RegExp(resident.patientId),
    );
    await deleteWhenSettled(resident);
  });

  test('had a row in every table with a user_id column', async () => {
    const tableNames = await stack
      .db('information_schema.columns')
      .joinRaw('natural join information_schema.tables')
      .where({
        table_schema: 'public',
        table_type: 'BASE TABLE',
        column_name: 'user_id',
      })
      // It holds two counters and only after rejected or expired bookings.
      .whereNot({table_name: 'daily_booking_counts'})
      .pluck('table_name');

    expect(tablesWithUserRows).toEqual(
      expect.arrayContaining(tableNames.map(name => `public.${name}`)),
    );
  });

  test.each([
    'identityChecks',
    'applications',
    'appointments',
    'waitlist',
    'patients',
    'payments',
    'billAccounts',
    'vehicles',
    'notifications',
    'consents',
    'accessLog',
  ])('gets %s in the export', section => {
    expect(dataExport[section].length).toBeGreaterThan(0);
  });

  test('gets their contact details in the export', () => {
    expect(dataExport).toMatchObject({
      user: {phone: resident.phone, realName: resident.fullName},
      emailAddress: resident.emailAddress,
    });
  });

  test('after deletion, no table holds their name, phone, ID number or email address', async () => {
    expect(await findPersonalData(resident)).toEqual([]);
  });

  test('after deletion, no table holds their user id', async () => {
    expect(
      await findTablesContaining(stack, new RegExp(resident.patientId)),
    ).toEqual([]);
  });

  test('after deletion, their photos are gone', async () => {
    const attachmentIds = dataExport.applications.flatMap(({attachments}) =>
      attachments.map(({id}) => id),
    );

    expect(attachmentIds).not.toEqual([]);
    expect(await stack.db('attachments').whereIn('id', attachmentIds)).toEqual(
      [],
    );
  });

  test('after deletion, the ledger keeps the payment without the payer', async () => {
    expect(
      await stack.db('payments').where({id: resident.paymentId}),
    ).toMatchObject([
      {amount_fen: 5000, status: 'paid', user_id: null, detail: null},
    ]);
  });

  test('was never named in the log', () => {
    const {fullName, phone, idNumber, emailAddress} = resident;

    expect(stack.logLines.join('')).not.toMatch(
      new RegExp([fullName, phone, idNumber, emailAddress].join('|')),
    );
  });
});

describe('deletion', () => {
  const expectBlocked = ({api}, reason) =>
    expect(api.privacy.deleteAccount({})).rejects.toMatchObject({
      status: 409,
      reply: {
        code: 'deletion_blocked',
        reason: expect.stringContaining(reason),
      },
    });

  test('erases the person from other accounts too', async () => {
    const mother = await createNamedResident();
    const daughter = await createNamedResident();
    const {id} = await addPatient(daughter, {
      name: mother.fullName,
      idNumber: mother.idNumber,
    });
    const booking = await stack.createPaidBooking(
      daughter,
      await stack.createSlot(),
      id,
    );
    await cancelAppointment(daughter, booking);
    await openCheck(await stack.createVisitor(), mother.idNumber);

    await deleteWhenSettled(mother);

    expect(await findPersonalData(mother)).toEqual([]);
  });

  test('waits for a booking', async () => {
    const resident = await stack.createResident();
    await stack.createPaidBooking(resident, await stack.createSlot());

    await expectBlocked(resident, 'A hospital booking is still open.');
  });

  test('waits for an application', async () => {
    const resident = await createApplicant(stack);
    await resident.createApplication('submitted');

    await expectBlocked(resident, 'An application is still being processed.');
  });

  test('waits for a payment', async () => {
    const resident = await stack.createResident();
    const {id} = await resident.api.bills.addAccount({
      type: 'mobile',
      accountNo: resident.phone,
    });
    await resident.api.payments.createPayment({
      purpose: 'bill',
      refId: id,
      amountFen: 5000,
    });

    await expectBlocked(resident, 'A payment is in progress.');
  });

  test('waits for a refund', async () => {
    const resident = await stack.createResident();
    const booking = await stack.createPaidBooking(
      resident,
      await stack.createSlot(),
    );
    await stack.setFault('bank', 'down');
    await cancelAppointment(resident, booking);

    await expectBlocked(resident, 'A refund is on its way.');
  });

  test('never succeeds together with a concurrent booking', async () => {
    for (let round = 0; round < 5; round++) {
      const resident = await stack.createResident();
      const slot = await stack.createSlot({remaining: 1});

      const [deletion] = await Promise.allSettled([
        resident.api.privacy.deleteAccount({}),
        stack.createHold(resident, slot),
      ]);

      const {remaining} = await stack.db('slots').where({id: slot.id}).first();
      expect(remaining).toBe(deletion.status === 'fulfilled' ? 1 : 0);
    }
  });
});

describe('consents', () => {
  const createResidentWithoutHealthConsent = async () => {
    const resident = await stack.createResident();
    await resident.api.privacy.withdrawConsent({kind: 'health_data'});
    return resident;
  };

  test('a client that never recorded the health data consent is served', async () => {
    const {api, patientId} = await stack.createResident();
    await stack.db('consents').where({user_id: patientId}).delete();

    expect(await api.records.getMedicalInsurance({})).toHaveProperty('asOf');
  });

  test('withdrawing the health data consent stops medical lookups and bookings', async () => {
    const resident = await createResidentWithoutHealthConsent();
    const expectedError = matchApiError(409, 'consent_withdrawn');

    await expect(
      resident.api.records.getMedicalInsurance({}),
    ).rejects.toMatchObject(expectedError);
    await expect(
      stack.createHold(resident, await stack.createSlot()),
    ).rejects.toMatchObject(expectedError);
  });

  test('giving the health data consent again restores access', async () => {
    const {api} = await createResidentWithoutHealthConsent();

    await api.privacy.giveConsent({kind: 'health_data'});

    expect(await api.records.getMedicalInsurance({})).toHaveProperty('asOf');
  });

  test('a booking can still be cancelled after the withdrawal', async () => {
    const resident = await stack.createResident();
    const booking = await stack.createPaidBooking(
      resident,
      await stack.createSlot(),
    );

    await resident.api.privacy.withdrawConsent({kind: 'health_data'});

    expect(await cancelAppointment(resident, booking)).toMatchObject({
      status: 'cancelled',
    });
  });

  test('withdrawing the guardian’s consent removes only the children', async () => {
    const resident = await stack.createResident();
    const idNumber = generateIdNumber(await stack.getToday());
    await addPatient(resident, {idNumber, relation: 'child'});
    await addPatient(resident, {relation: 'parent'});

    await resident.api.privacy.withdrawConsent({kind: 'child_data'});

    const {items} = await resident.api.patients.listPatients({});
    expect(items.map(({relation}) => relation)).toEqual(['self', 'parent']);
  });

  test('withdrawing agreement to the notice ends every session', async () => {
    const firstSession = await stack.createVisitor();
    await stack.advanceClock(MINUTE);
    const secondSession = await stack.createVisitor(firstSession.phone);

    await secondSession.api.privacy.withdrawConsent({kind: 'privacy_notice'});

    await expect(
      firstSession.api.account.getCurrentUser({}),
    ).rejects.toMatchObject({status: 401});
  });
});

describe('access log', () => {
  test('pages through the resident’s own entries without gaps', async () => {
    const {api} = await stack.createResident();
    await api.records.getProvidentFund({});

    const firstPage = await api.privacy.listAccessLog({limit: 2});
    const secondPage = await api.privacy.listAccessLog({
      cursor: firstPage.nextCursor,
    });

    expect(
      [...firstPage.items, ...secondPage.items].map(({kind}) => kind),
    ).toEqual(['record_read', 'data_sent', 'sign_in']);
  });

  test('lists the transfers to the identity provider, an office and a hospital', async () => {
    const resident = await createApplicant(stack);

    await resident.createApplication('submitted');
    await stack.createPaidBooking(resident, await stack.createSlot());

    await waitUntil(async () => {
      const {items} = await resident.api.privacy.listAccessLog({
        kind: 'data_sent',
      });
      expect(items).toHaveLength(3);
    });
  });
});
