import {hospitalBackOffice} from '../../../dev/hospitals/backOffice';
import {bankBackOffice} from '../../../dev/payments/backOffice';
import {generateIdNumber} from '../../../dev/samples/people';
import {formatDate} from '../../../domain/dateFormats';
import {addDays, MINUTE} from '../../../domain/time';
import {matchApiError} from '../../support/apiDriver';
import {setUpServer} from '../../support/backends';
import {
  addPatient,
  cancelAppointment,
  countOutcomes,
  createFamily,
  createMany,
  createResidents,
  findHospitalBooking,
  getAppointment,
  getDepartmentId,
  getOutcome,
  reschedule,
} from '../../support/hospitals';
import {waitUntil} from '../../support/waitUntil';

const server = setUpServer();
let resident;
beforeEach(async () => {
  resident = await server.createResident();
});

const waitForStatus = (appointment, status) =>
  waitUntil(async () =>
    expect((await getAppointment(resident, appointment)).status).toBe(status),
  );

const holdNewSlot = async (overrides = {}) =>
  server.createHold(resident, await server.createSlot(overrides));

describe('concurrency', () => {
  test('200 people confirming a slot with 5 places get exactly 5 holds', async () => {
    const slot = await server.createSlot({remaining: 5});
    const residents = [];
    while (residents.length < 200) {
      residents.push(...(await createResidents(server, 20)));
    }

    const outcomes = await countOutcomes(
      residents.map(person => server.createHold(person, slot)),
    );

    expect(outcomes).toEqual({ok: 5, slot_taken: 195});
    expect(
      await server.db('appointments').where({slot_id: slot.id}),
    ).toHaveLength(5);
  });

  test.each([
    [6, 3],
    [2, 2],
    [1, 1],
  ])(
    'one person confirming 12 slots at once across %i days gets %i holds, each on a different day',
    async (dayCount, expectedCount) => {
      const slots = await createMany(12, index =>
        server.createSlot({daysAhead: 1 + (index % dayCount)}),
      );

      const {
        ok,
        department_limit = 0,
        active_limit = 0,
      } = await countOutcomes(
        slots.map(slot => server.createHold(resident, slot)),
      );

      expect([ok, department_limit + active_limit]).toEqual([
        expectedCount,
        12 - expectedCount,
      ]);
      const takenDates = await server
        .db('slots')
        .whereIn(
          'id',
          slots.map(({id}) => id),
        )
        .where({remaining: 0})
        .pluck('date');
      expect([takenDates.length, new Set(takenDates).size]).toEqual([
        expectedCount,
        expectedCount,
      ]);
    },
  );

  test('concurrent repeats of one request create one appointment', async () => {
    const slot = await server.createSlot({remaining: 5});
    const request = {slotId: slot.id, patientId: resident.patientId};

    const replies = await createMany(6, () =>
      resident.api.hospitals.createAppointment(request, {
        idempotencyKey: 'key',
      }),
    );

    expect(new Set(replies.map(({id}) => id)).size).toBe(1);
    expect(await server.getRemainingCount(resident, slot)).toBe(4);
  });

  test('concurrent cancellations release one place', async () => {
    const slot = await server.createSlot({remaining: 2});
    await server.createHold(await server.createResident(), slot);
    const hold = await server.createHold(resident, slot);

    await createMany(5, () => cancelAppointment(resident, hold));

    expect(await server.getRemainingCount(resident, slot)).toBe(1);
  });
});

describe('booking window', () => {
  test('a slot opens at 07:00, 7 days before its date', async () => {
    const slot = await server.createSlot({daysAhead: 8});

    await server.setClock(addDays(slot.date, -7), '06:58');
    expect(await server.getRemainingCount(resident, slot)).toBeUndefined();
    expect(await getOutcome(server.createHold(resident, slot))).toBe(
      'slot_not_open',
    );

    await server.setClock(addDays(slot.date, -7), '07:00');
    expect(await getOutcome(server.createHold(resident, slot))).toBe('ok');
  });

  test('earliest slots exclude a date that has not opened', async () => {
    const {date} = await server.createSlot({daysAhead: 8});

    expect(
      (await resident.api.hospitals.listEarliestSlots({date})).items,
    ).toEqual([]);
  });

  test('a period that has ended cannot be booked', async () => {
    const slot = await server.createSlot({daysAhead: 0, period: 'am'});
    await server.setClock(slot.date, '12:00');

    expect(await getOutcome(server.createHold(resident, slot))).toBe(
      'slot_closed',
    );
  });

  test('an unreported visit stops counting as active after its date', async () => {
    await createMany(3, daysAhead => holdNewSlot({daysAhead, feeFen: 0}));
    await server.resetToNextMorning();

    expect(await getOutcome(holdNewSlot({daysAhead: 5}))).toBe('ok');
  });
});

describe('holds', () => {
  test('a slot with no fee is booked without a payment', async () => {
    expect((await holdNewSlot({feeFen: 0})).status).toBe('booked');
  });

  test('an unpaid hold can be released after the cancellation deadline', async () => {
    const hold = await holdNewSlot({daysAhead: 0});

    expect((await cancelAppointment(resident, hold)).status).toBe('cancelled');
  });

  test('money taken in time books the hold at expiry, although the bank sent no notice', async () => {
    const hold = await holdNewSlot();
    const payment = await resident.api.payments.createPayment({
      purpose: 'appointment',
      refId: hold.id,
    });
    await server.callBackOffice(bankBackOffice.charge, {
      paymentId: payment.id,
      outcome: 'paid',
      notices: 0,
    });

    await server.advanceClock(16 * MINUTE);

    await waitForStatus(hold, 'booked');
  });
});

describe('daily limits', () => {
  test('20 limit errors block the account until the next day', async () => {
    const {slot} = await holdNewSlot();
    await createMany(19, () => getOutcome(server.createHold(resident, slot)));
    expect(await getOutcome(server.createHold(resident, slot))).toBe(
      'department_limit',
    );

    await expect(holdNewSlot({daysAhead: 4})).rejects.toMatchObject(
      matchApiError(429, 'too_many_tries'),
    );

    await server.resetToNextMorning();
    expect(await getOutcome(holdNewSlot({daysAhead: 4}))).toBe('ok');
  });

  test('10 expired holds block the account', async () => {
    const patients = await createMany(5, () => addPatient(resident));
    const slots = await createMany(2, index =>
      server.createSlot({daysAhead: index + 1, remaining: 5}),
    );
    const holds = await Promise.all(
      slots.flatMap(slot =>
        patients.map(({id}) => server.createHold(resident, slot, id)),
      ),
    );

    await server.advanceClock(15 * MINUTE);
    await Promise.all(holds.map(hold => waitForStatus(hold, 'expired')));

    expect(await getOutcome(holdNewSlot())).toBe('too_many_tries');
  });
});

describe('age limits use the age on the visit date', () => {
  test.each([
    ['Paediatrics', 18, 1, 'ok'],
    ['Paediatrics', 18, -1, 'age_limit'],
    ['Geriatrics', 60, 1, 'age_limit'],
    ['Geriatrics', 60, 0, 'ok'],
  ])(
    '%s, turning %i at an offset of %i days from the visit: %s',
    async (department, age, dayOffset, expected) => {
      const slot = await server.createSlot({
        departmentId: await getDepartmentId(resident, department),
      });
      const birthYear = Number(slot.date.slice(0, 4)) - age;
      const birthDate = addDays(`${birthYear}${slot.date.slice(4)}`, dayOffset);
      const patient = await addPatient(resident, {
        idNumber: generateIdNumber(birthDate),
      });

      expect(
        await getOutcome(server.createHold(resident, slot, patient.id)),
      ).toBe(expected);
    },
  );
});

describe('rescheduling', () => {
  test('succeeds for a patient at the active booking limit', async () => {
    const [booking] = await createMany(3, index =>
      holdNewSlot({daysAhead: index + 2, feeFen: 0}),
    );
    const slot = await server.createSlot({daysAhead: 6, feeFen: 0});

    expect(await getOutcome(reschedule(resident, booking, slot))).toBe('ok');
  });

  test('respects the limit of one appointment per department per day', async () => {
    const [booking] = await createMany(2, index =>
      holdNewSlot({daysAhead: index + 2, feeFen: 0}),
    );
    const slot = await server.createSlot({daysAhead: 3, feeFen: 0});

    expect(await getOutcome(reschedule(resident, booking, slot))).toBe(
      'department_limit',
    );
  });

  test('rejects another department', async () => {
    const booking = await holdNewSlot({feeFen: 0});
    const slot = await server.createSlot({
      feeFen: 0,
      departmentId: await getDepartmentId(resident, 'Cardiology'),
    });

    expect(await getOutcome(reschedule(resident, booking, slot))).toBe(
      'different_department',
    );
  });

  test('is rejected after the cancellation deadline', async () => {
    const booking = await holdNewSlot({daysAhead: 0, feeFen: 0});

    expect(
      await getOutcome(
        reschedule(resident, booking, await server.createSlot({feeFen: 0})),
      ),
    ).toBe('too_late_to_reschedule');
  });

  test('rejects an unpaid hold', async () => {
    expect(
      await getOutcome(
        reschedule(resident, await holdNewSlot(), await server.createSlot()),
      ),
    ).toBe('not_booked');
  });

  test('gives one contested place to one of five bookings and leaves the rest in place', async () => {
    const oldSlot = await server.createSlot({remaining: 5, feeFen: 0});
    const newSlot = await server.createSlot({remaining: 1, feeFen: 0});
    const residents = await createResidents(server, 5);
    const bookings = await Promise.all(
      residents.map(person => server.createHold(person, oldSlot)),
    );

    const outcomes = await countOutcomes(
      residents.map((person, index) =>
        reschedule(person, bookings[index], newSlot),
      ),
    );

    expect(outcomes).toEqual({ok: 1, slot_taken: 4});
    expect(await server.getRemainingCount(resident, oldSlot)).toBe(1);
  });

  test('is open to the patient of a booking that another account made', async () => {
    const {mother, daughter, patientId} = await createFamily(server);
    const booking = await server.createPaidBooking(
      daughter,
      await server.createSlot(),
      patientId,
    );
    const slot = await server.createSlot({daysAhead: 4});

    await reschedule(mother, booking, slot);

    expect((await getAppointment(daughter, booking)).slotId).toBe(slot.id);
  });
});

test('the receipt of a rescheduled visit names the new date', async () => {
  const booking = await server.createPaidBooking(
    resident,
    await server.createSlot(),
  );
  const slot = await server.createSlot({daysAhead: 4});

  await reschedule(resident, booking, slot);

  const {detail} = await resident.api.payments.getPayment({
    id: booking.paymentId,
  });
  expect(detail).toContain(formatDate(slot.date, 'day', 'en'));
});

describe('the hospital', () => {
  const waitForHospitalSlot = (booking, slotId) =>
    waitUntil(async () =>
      expect((await findHospitalBooking(server, booking))?.slot.id).toBe(
        slotId,
      ),
    );

  test('receives a booking with its check-in code after an outage', async () => {
    const slot = await server.createSlot();
    await server.setFault('hospitals', 'down');
    const booking = await server.createPaidBooking(resident, slot);

    await server.setFault('hospitals', 'ok');

    await waitUntil(async () =>
      expect(await findHospitalBooking(server, booking)).toMatchObject({
        checkInCode: booking.checkInCode,
      }),
    );
  });

  test('receives a reschedule and then a cancellation', async () => {
    const booking = await holdNewSlot({feeFen: 0});
    const slot = await server.createSlot({feeFen: 0});

    await reschedule(resident, booking, slot);
    await waitForHospitalSlot(booking, slot.id);

    await cancelAppointment(resident, booking);
    await waitForHospitalSlot(booking, undefined);
  });

  test.each(['attended', 'missed'])('reports a visit as %s', async outcome => {
    const booking = await holdNewSlot({daysAhead: 0, feeFen: 0});
    await waitForHospitalSlot(booking, booking.slotId);

    await server.callBackOffice(hospitalBackOffice.reportVisit, {
      appointmentId: booking.id,
      outcome,
    });

    expect((await getAppointment(resident, booking)).status).toBe(outcome);
  });
});
