import {bankBackOffice} from '../../../dev/payments/backOffice';
import {addDays, MINUTE, parseRegionalTime} from '../../../domain/time';
import {setUpServer} from '../../support/backends';
import {
  cancelAppointment,
  countOutcomes,
  createFamily,
  createMany,
  createQueue,
  createResidents,
  getOutcome,
  joinWaitlist,
  listEntries,
  reschedule,
  setCapacity,
  stopSlot,
} from '../../support/hospitals';
import {waitUntil} from '../../support/waitUntil';

const server = setUpServer();
let resident;
beforeEach(async () => {
  resident = await server.createResident();
});

const createFullSlot = (overrides = {}) =>
  server.createSlot({remaining: 0, ...overrides});

const getStatuses = residents =>
  Promise.all(
    residents.map(async person => (await listEntries(person))[0]?.status),
  );

const waitForStatuses = (residents, statuses) =>
  waitUntil(async () => expect(await getStatuses(residents)).toEqual(statuses));

const waitForOneSms = ({phone}, text) =>
  waitUntil(async () => {
    const messages = await server.getMessages(phone);
    expect(messages.filter(message => message.includes(text))).toHaveLength(1);
  });

const countNotifications = async ({patientId: userId}, kind) =>
  (await server.db('notifications').where({user_id: userId, kind})).length;

describe('joining', () => {
  test('is rejected while the slot has a free place', async () => {
    expect(
      await getOutcome(joinWaitlist(resident, await server.createSlot())),
    ).toBe('slot_available');
  });

  test('is rejected after the cancellation deadline', async () => {
    expect(
      await getOutcome(
        joinWaitlist(resident, await createFullSlot({daysAhead: 0})),
      ),
    ).toBe('waitlist_closed');
  });

  test('again keeps the position', async () => {
    const slot = await createFullSlot();
    const [first] = await createQueue(server, slot, 2);

    expect((await joinWaitlist(first, slot)).position).toBe(1);
  });

  test('8 waitlists at once succeeds for exactly 3', async () => {
    const slots = await createMany(8, () => createFullSlot());

    expect(
      await countOutcomes(slots.map(slot => joinWaitlist(resident, slot))),
    ).toEqual({ok: 3, waitlist_limit: 5});
  });

  test('counts the entries that other accounts made for the person', async () => {
    const {mother, daughter, patientId} = await createFamily(server);
    await createMany(3, async () =>
      joinWaitlist(mother, await createFullSlot()),
    );

    expect(
      await getOutcome(
        joinWaitlist(daughter, await createFullSlot(), patientId),
      ),
    ).toBe('booking_limit');
  });
});

describe('a place is offered to the first in line when', () => {
  test('a hold expires', async () => {
    const slot = await server.createSlot();
    await server.createHold(resident, slot);
    const queue = await createQueue(server, slot, 2);

    await server.advanceClock(15 * MINUTE);

    await waitForStatuses(queue, ['offered', 'waiting']);
  });

  test('a booking moves to another slot', async () => {
    const slot = await server.createSlot({feeFen: 0});
    const booking = await server.createHold(resident, slot);
    const queue = await createQueue(server, slot, 2);

    await reschedule(resident, booking, await server.createSlot({feeFen: 0}));

    expect(await getStatuses(queue)).toEqual(['offered', 'waiting']);
  });

  test('the hospital raises the capacity', async () => {
    const slot = await createFullSlot();
    const queue = await createQueue(server, slot, 3);

    await setCapacity(server, slot, 2);

    expect(await getStatuses(queue)).toEqual(['offered', 'offered', 'waiting']);
  });

  test('an offer is declined', async () => {
    const slot = await createFullSlot();
    const {id} = await joinWaitlist(resident, slot);
    const queue = await createQueue(server, slot, 2);
    await setCapacity(server, slot, 1);

    await resident.api.hospitals.leaveWaitlist({id});

    expect(await getStatuses(queue)).toEqual(['offered', 'waiting']);
  });
});

describe('an offer', () => {
  const createOffer = async (capacity = 1) => {
    const slot = await createFullSlot();
    await joinWaitlist(resident, slot);
    await setCapacity(server, slot, capacity);
    return slot;
  };

  test('is announced by SMS and notification', async () => {
    await createOffer();

    await waitForOneSms(resident, '您候补的号源已为您保留');
    expect(await countNotifications(resident, 'waitlist_offer')).toBe(1);
  });

  test('made at 23:00 lasts until 09:00', async () => {
    const today = await server.getToday();
    await server.setClock(today, '23:00');

    await createOffer();

    expect(await listEntries(resident)).toMatchObject([
      {expiresAt: parseRegionalTime(addDays(today, 1), '09:00').toISOString()},
    ]);
  });

  test('is consumed instead of a public place', async () => {
    const slot = await createOffer(2);

    await server.createHold(resident, slot);

    expect(await server.getRemainingCount(resident, slot)).toBe(1);
  });

  test('survives a capacity cut', async () => {
    const slot = await createOffer();
    await setCapacity(server, slot, 0);

    expect(await getOutcome(server.createHold(resident, slot))).toBe('ok');
  });

  test('remains after an acceptance that a limit rejected', async () => {
    const slot = await createOffer();
    await server.createHold(resident, await server.createSlot());

    expect(await getOutcome(server.createHold(resident, slot))).toBe(
      'department_limit',
    );
    expect(await getStatuses([resident])).toEqual(['offered']);
  });

  test('cannot be taken by requests that race the cancellation', async () => {
    const slot = await server.createSlot();
    const hold = await server.createHold(resident, slot);
    await createQueue(server, slot, 1);
    const outcomes = new Set();
    let isCancelled = false;
    const pollForPlace = async competitor => {
      do {
        outcomes.add(await getOutcome(server.createHold(competitor, slot)));
      } while (!isCancelled);
    };

    const polls = (await createResidents(server, 4)).map(pollForPlace);
    await cancelAppointment(resident, hold).finally(() => (isCancelled = true));
    await Promise.all(polls);

    expect([...outcomes]).toEqual(['slot_taken']);
  });
});

describe('a patient at a limit', () => {
  test.each([
    ['the department limit', [3]],
    ['the active booking limit', [4, 5, 6]],
  ])('is skipped at %s and keeps first position', async (_, bookedDays) => {
    const slot = await createFullSlot({daysAhead: 3});
    const [first, second] = await createQueue(server, slot, 2);
    for (const daysAhead of bookedDays) {
      await server.createHold(first, await server.createSlot({daysAhead}));
    }

    await setCapacity(server, slot, 1);

    expect(await listEntries(first)).toMatchObject([
      {status: 'waiting', position: 1},
    ]);
    expect(await getStatuses([second])).toEqual(['offered']);
  });

  test('is offered a place that is still public once the limit clears', async () => {
    const slot = await createFullSlot();
    await joinWaitlist(resident, slot);
    const hold = await server.createHold(resident, await server.createSlot());
    await setCapacity(server, slot, 1);
    expect(await server.getRemainingCount(resident, slot)).toBe(1);

    await cancelAppointment(resident, hold);

    await waitForStatuses([resident], ['offered']);
  });
});

test('a waitlist closes at the cancellation deadline and notifies those left', async () => {
  await joinWaitlist(resident, await createFullSlot({daysAhead: 1}));

  await server.setClock(await server.getToday(), '18:00');

  await waitForOneSms(resident, '候补已截止');
  expect(await listEntries(resident)).toEqual([]);
});

describe('stopping a slot', () => {
  test('twice sends one SMS each to the payer and the patient', async () => {
    const {mother, daughter, patientId} = await createFamily(server);
    const slot = await server.createSlot();
    await server.createPaidBooking(daughter, slot, patientId);

    await createMany(2, () => stopSlot(server, slot));

    for (const person of [daughter, mother]) {
      expect(await countNotifications(person, 'clinic_cancelled')).toBe(1);
      await waitForOneSms(person, '停诊');
    }
  });

  test('notifies its waiting and offered patients', async () => {
    const slot = await createFullSlot();
    const queue = await createQueue(server, slot, 2);
    await setCapacity(server, slot, 1);

    await stopSlot(server, slot);

    await Promise.all(queue.map(person => waitForOneSms(person, '停诊')));
  });

  test('refunds a payment that completes afterwards', async () => {
    const slot = await server.createSlot();
    const hold = await server.createHold(resident, slot);
    const {id: paymentId} = await resident.api.payments.createPayment({
      purpose: 'appointment',
      refId: hold.id,
    });

    await stopSlot(server, slot);
    await server.callBackOffice(bankBackOffice.charge, {
      paymentId,
      outcome: 'paid',
      late: true,
    });

    await waitUntil(async () =>
      expect(
        await server.callBackOffice(bankBackOffice.charged, {paymentId}),
      ).toEqual({chargedFen: 5000, refundedFen: 5000}),
    );
  });
});
