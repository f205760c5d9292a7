import {generateIdNumber} from '../../../dev/samples/people';
import {addDays} from '../../../domain/time';
import {matchApiError} from '../../support/apiDriver';
import {setUpServer} from '../../support/backends';
import {
  addPatient,
  cancelAppointment,
  countOutcomes,
  createFamily,
  createQueue,
  getAppointment,
  getOutcome,
  joinWaitlist,
  listEntries,
  reschedule,
  setCapacity,
} from '../../support/hospitals';
import {waitUntil} from '../../support/waitUntil';

const server = setUpServer();
let mother;
let daughter;
let patientId;
beforeEach(async () => {
  ({mother, daughter, patientId} = await createFamily(server));
});

const bookForMother = async () =>
  server.createPaidBooking(daughter, await server.createSlot(), patientId);

const listPatients = async resident =>
  (await resident.api.patients.listPatients({})).items;

describe('saved patients', () => {
  test('are listed after the resident, with masked ID numbers', async () => {
    expect(await listPatients(daughter)).toMatchObject([
      {relation: 'self'},
      {
        relation: 'parent',
        idNumberMasked: `339***********${mother.idNumber.slice(-4)}`,
      },
    ]);
  });

  test('are not duplicated by a differently typed ID number', async () => {
    const idNumber = ` ${mother.idNumber.toLowerCase().replace(/(.{6})/, '$1 ')}`;

    expect((await addPatient(daughter, {idNumber})).id).toBe(patientId);
  });

  test('must be matched by the identity provider', async () => {
    await server.setFault('identity', 'refuse');

    await expect(addPatient(daughter)).rejects.toMatchObject(
      matchApiError(422, 'patient_mismatch'),
    );
  });

  test('are limited to 8 under concurrent requests', async () => {
    const requests = Array.from({length: 10}, () => addPatient(daughter));

    expect(await countOutcomes(requests)).toEqual({ok: 7, patient_limit: 3});
  });

  test('cannot have a future birth date', async () => {
    const idNumber = generateIdNumber(addDays(await server.getToday(), 1));

    await expect(addPatient(daughter, {idNumber})).rejects.toMatchObject(
      matchApiError(400, 'invalid_input'),
    );
  });

  test('keep their bookings when removed', async () => {
    const booking = await bookForMother();

    await daughter.api.patients.removePatient({id: patientId});

    expect(await getAppointment(daughter, booking)).toEqual(booking);
  });

  test('lose their waitlist offers to the next in line when removed', async () => {
    const slot = await server.createSlot({remaining: 0});
    await joinWaitlist(daughter, slot, patientId);
    const [next] = await createQueue(server, slot, 1);
    await setCapacity(server, slot, 1);

    await daughter.api.patients.removePatient({id: patientId});

    expect(await listEntries(next)).toMatchObject([{status: 'offered'}]);
  });
});

describe('another account', () => {
  test('gets 404 for a patient, appointment or waitlist entry that is not its own', async () => {
    const stranger = await server.createResident();
    const booking = await bookForMother();
    const freeSlot = await server.createSlot({daysAhead: 4});
    const fullSlot = await server.createSlot({daysAhead: 5, remaining: 0});
    const entry = await joinWaitlist(daughter, fullSlot, patientId);

    const outcomes = await countOutcomes([
      getAppointment(stranger, booking),
      cancelAppointment(stranger, booking),
      reschedule(stranger, booking, freeSlot),
      server.createHold(stranger, freeSlot, patientId),
      joinWaitlist(stranger, fullSlot, patientId),
      stranger.api.hospitals.leaveWaitlist({id: entry.id}),
      stranger.api.patients.removePatient({id: patientId}),
      stranger.api.patients.blockCarer({id: patientId}),
    ]);

    expect(outcomes).toEqual({not_found: 8});
  });

  test('is not told which limit a booking that it cannot see has reached', async () => {
    await server.createHold(mother, await server.createSlot());

    await expect(
      server.createHold(daughter, await server.createSlot(), patientId),
    ).rejects.toMatchObject(matchApiError(422, 'booking_limit'));
  });
});

describe('a verified patient', () => {
  test('shares one set of limits with the accounts that book for them', async () => {
    await bookForMother();

    expect(
      await getOutcome(server.createHold(mother, await server.createSlot())),
    ).toBe('department_limit');
  });

  test('sees a booking made in their name, without its payment', async () => {
    const {checkInCode} = await bookForMother();

    const {items} = await mother.api.hospitals.listAppointments({});

    expect(items).toMatchObject([{bookedByOther: true, checkInCode}]);
    expect(items[0].paymentId).toBeUndefined();
  });

  test('can cancel a booking made in their name, which refunds the payer', async () => {
    const booking = await bookForMother();

    await cancelAppointment(mother, booking);

    await waitUntil(async () =>
      expect(
        (await daughter.api.payments.getPayment({id: booking.paymentId}))
          .status,
      ).toBe('refunded'),
    );
  });

  test('can leave a carer’s account, which then cannot save them again', async () => {
    const {items} = await mother.api.patients.listCarers({});

    await mother.api.patients.blockCarer({id: items[0].id});

    expect(await listPatients(daughter)).toHaveLength(1);
    expect(
      await getOutcome(addPatient(daughter, {idNumber: mother.idNumber})),
    ).toBe('patient_blocked');
  });

  test('cannot have a booking moved by a blocked carer', async () => {
    const booking = await bookForMother();
    const otherSlot = await server.createSlot({daysAhead: 4});

    await mother.api.patients.blockCarer({id: patientId});

    expect(await getOutcome(reschedule(daughter, booking, otherSlot))).toBe(
      'not_found',
    );
  });

  test('can allow a blocked carer again', async () => {
    await mother.api.patients.blockCarer({id: patientId});

    await mother.api.patients.allowCarer({id: patientId});

    expect(
      await getOutcome(addPatient(daughter, {idNumber: mother.idNumber})),
    ).toBe('ok');
  });

  test('can accept an offer that a carer waited for', async () => {
    const slot = await server.createSlot({remaining: 0});
    await joinWaitlist(daughter, slot, patientId);
    await setCapacity(server, slot, 1);

    const [entry] = await listEntries(mother);

    expect(
      await getOutcome(server.createHold(mother, slot, entry.patientId)),
    ).toBe('ok');
  });
});
