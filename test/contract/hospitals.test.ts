import {generateIdNumber} from '../../dev/samples/people';
import {addDays, HOUR, MINUTE} from '../../domain/time';
import {matchApiError} from '../support/apiDriver';
import {describeBothApis} from '../support/backends';
import {
  addPatient,
  cancelAppointment,
  createMany,
  createQueue,
  createResidents,
  getAppointment,
  getDepartmentId,
  joinWaitlist,
  listEntries,
  reschedule,
  setCapacity,
  stopSlot,
} from '../support/hospitals';
import {waitUntil} from '../support/waitUntil';

describeBothApis(driver => {
  let resident;
  beforeEach(async () => {
    resident = await driver.createResident();
  });

  const waitForRefund = ({paymentId}) =>
    waitUntil(async () =>
      expect(
        await resident.api.payments.getPayment({id: paymentId}),
      ).toMatchObject({status: 'refunded'}),
    );

  describe('booking', () => {
    test('acceptance check 5: a hold unpaid for 15 minutes expires and restores the remaining count', async () => {
      const slot = await driver.createSlot({remaining: 1});
      const hold = await driver.createHold(resident, slot);
      expect(await driver.getRemainingCount(resident, slot)).toBe(0);

      await driver.advanceClock(15 * MINUTE);

      await waitUntil(async () =>
        expect((await getAppointment(resident, hold)).status).toBe('expired'),
      );
      expect(await driver.getRemainingCount(resident, slot)).toBe(1);
    });

    test('acceptance check 6: a second appointment in the same department on the same day is rejected', async () => {
      await driver.createHold(
        resident,
        await driver.createSlot({period: 'am'}),
      );
      const afternoonSlot = await driver.createSlot({period: 'pm'});

      await expect(
        driver.createHold(resident, afternoonSlot),
      ).rejects.toMatchObject(matchApiError(422, 'department_limit'));
    });

    test('acceptance check 7: cancelling before 18:00 the day before cancels the booking and refunds it', async () => {
      const slot = await driver.createSlot({daysAhead: 1});
      const booking = await driver.createPaidBooking(resident, slot);
      await driver.setClock(addDays(slot.date, -1), '17:58');

      expect((await cancelAppointment(resident, booking)).status).toBe(
        'cancelled',
      );
      await waitForRefund(booking);
    });

    test('cancelling at 18:00 the day before is rejected', async () => {
      const slot = await driver.createSlot({daysAhead: 1});
      const booking = await driver.createPaidBooking(resident, slot);
      await driver.setClock(addDays(slot.date, -1), '18:00');

      await expect(cancelAppointment(resident, booking)).rejects.toMatchObject(
        matchApiError(409, 'too_late_to_cancel'),
      );
    });

    test('the check-in code is issued only on payment', async () => {
      const hold = await driver.createHold(resident, await driver.createSlot());
      await driver.completePayment(resident, 'appointment', hold.id);

      expect(hold.checkInCode).toBe('');
      expect((await getAppointment(resident, hold)).checkInCode).toMatch(
        /^[2-9A-Z]{8}$/,
      );
    });

    test('a full slot is rejected with "slot taken"', async () => {
      const slot = await driver.createSlot({remaining: 0});

      await expect(driver.createHold(resident, slot)).rejects.toMatchObject({
        status: 409,
        reply: {reason: 'slot taken'},
      });
    });

    test('a fourth active booking is rejected', async () => {
      const [fourthSlot, ...slots] = await createMany(4, index =>
        driver.createSlot({daysAhead: index + 1}),
      );
      await Promise.all(slots.map(slot => driver.createHold(resident, slot)));

      await expect(
        driver.createHold(resident, fourthSlot),
      ).rejects.toMatchObject(matchApiError(422, 'active_limit'));
    });

    test('a department’s age limit applies to the patient, not the account', async () => {
      const departmentId = await getDepartmentId(resident, 'Geriatrics');
      const slot = await driver.createSlot({departmentId});
      const mother = await addPatient(resident, {
        idNumber: generateIdNumber('1948-09-02'),
      });

      await expect(driver.createHold(resident, slot)).rejects.toMatchObject(
        matchApiError(422, 'age_limit'),
      );
      expect((await driver.createHold(resident, slot, mother.id)).status).toBe(
        'pending_payment',
      );
    });
  });

  describe('search', () => {
    test('earliest slots span hospitals, have free places and are sorted by start time', async () => {
      const {items} = await resident.api.hospitals.listEarliestSlots({
        q: 'xnk',
      });

      const startTimes = items.map(slot => slot.startsAt);
      expect(startTimes).toEqual([...startTimes].sort());
      expect(new Set(items.map(slot => slot.hospital.id)).size).toBe(4);
      expect(
        items.filter(
          slot => slot.department !== 'Cardiology' || slot.remaining === 0,
        ),
      ).toEqual([]);
    });

    test('earliest slots are filtered by district and date', async () => {
      const {date} = await driver.createSlot();

      const {items} = await resident.api.hospitals.listEarliestSlots({
        q: '全科',
        district: 'Lakeside District',
        date,
      });

      expect(
        new Set(items.map(slot => `${slot.hospitalId} ${slot.date}`)),
      ).toEqual(new Set([`qinghe-1 ${date}`]));
    });

    test.each([
      ['hospital', '第一人民医院'],
      ['doctor', '心内科'],
    ])(
      'Home’s search returns %s hits to a visitor but not to a guest',
      async (kind, q) => {
        const visitor = await driver.createVisitor();
        const getKinds = async api =>
          (await api.home.search({q})).items.map(hit => hit.kind);

        expect(await getKinds(visitor.api)).toContain(kind);
        expect(await getKinds(driver.guestApi)).not.toContain(kind);
      },
    );
  });

  describe('waitlist', () => {
    test('positions move up when someone leaves', async () => {
      const [first, second] = await createQueue(
        driver,
        await driver.createSlot({remaining: 0}),
        2,
      );
      expect(await listEntries(second)).toMatchObject([
        {status: 'waiting', position: 2},
      ]);

      const [{id}] = await listEntries(first);
      await first.api.hospitals.leaveWaitlist({id});

      expect(await listEntries(second)).toMatchObject([{position: 1}]);
    });

    test('a cancelled place is offered to the first in line and is not public', async () => {
      const slot = await driver.createSlot();
      const hold = await driver.createHold(resident, slot);
      const [first, second] = await createQueue(driver, slot, 2);

      await cancelAppointment(resident, hold);

      expect(await listEntries(first)).toMatchObject([{status: 'offered'}]);
      await expect(driver.createHold(second, slot)).rejects.toMatchObject(
        matchApiError(409, 'slot_taken'),
      );
    });

    test('accepting an offer replaces it with a 15-minute hold', async () => {
      const slot = await driver.createSlot({remaining: 0});
      await joinWaitlist(resident, slot);
      await setCapacity(driver, slot, 1);
      await driver.advanceClock(HOUR);

      const hold = await driver.createHold(resident, slot);

      expect(Date.parse(hold.holdExpiresAt) - Date.parse(hold.createdAt)).toBe(
        15 * MINUTE,
      );
      expect(await listEntries(resident)).toEqual([]);
    });

    test('an offer unanswered for 2 hours passes to the next in line', async () => {
      const slot = await driver.createSlot({remaining: 0});
      const [first, second] = await createQueue(driver, slot, 2);
      await setCapacity(driver, slot, 1);

      await driver.advanceClock(2 * HOUR);

      await waitUntil(async () =>
        expect(await listEntries(second)).toMatchObject([{status: 'offered'}]),
      );
      expect(await listEntries(first)).toEqual([]);
    });
  });

  describe('rescheduling', () => {
    test('keeps the payment and exchanges the places', async () => {
      const [oldSlot, newSlot] = await createMany(2, () => driver.createSlot());
      const booking = await driver.createPaidBooking(resident, oldSlot);

      expect(await reschedule(resident, booking, newSlot)).toMatchObject({
        status: 'booked',
        slotId: newSlot.id,
        paymentId: booking.paymentId,
      });
      expect(await driver.getRemainingCount(resident, oldSlot)).toBe(1);
      expect(await driver.getRemainingCount(resident, newSlot)).toBe(0);
    });

    test.each([
      [{remaining: 0}, matchApiError(409, 'slot_taken')],
      [{feeFen: 3000}, matchApiError(422, 'different_fee')],
    ])(
      'to a slot with %j leaves the booking unchanged',
      async (overrides, expectedError) => {
        const booking = await driver.createPaidBooking(
          resident,
          await driver.createSlot(),
        );

        await expect(
          reschedule(resident, booking, await driver.createSlot(overrides)),
        ).rejects.toMatchObject(expectedError);
        expect(await getAppointment(resident, booking)).toEqual(booking);
      },
    );
  });

  describe('a stopped slot', () => {
    test('refunds its bookings after the cancellation deadline', async () => {
      const slot = await driver.createSlot({daysAhead: 0, period: 'pm'});
      const booking = await driver.createPaidBooking(resident, slot);

      await stopSlot(driver, slot);

      await waitForRefund(booking);
    });

    test('leaves its bookings in the upcoming list, marked as cancelled by the hospital', async () => {
      const slot = await driver.createSlot();
      await driver.createPaidBooking(resident, slot);

      await stopSlot(driver, slot);

      const {items} = await resident.api.hospitals.listAppointments({
        when: 'upcoming',
      });
      expect(items).toMatchObject([
        {status: 'cancelled', cancelledByHospital: true, checkInCode: ''},
      ]);
    });

    test('ends its holds and its waitlist', async () => {
      const slot = await driver.createSlot();
      const [holder] = await createResidents(driver, 1);
      const hold = await driver.createHold(holder, slot);
      await joinWaitlist(resident, slot);

      await stopSlot(driver, slot);

      expect((await getAppointment(holder, hold)).status).toBe('cancelled');
      expect(await listEntries(resident)).toEqual([]);
    });
  });
});
