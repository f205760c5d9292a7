import fc from 'fast-check';
import {controlEndpoints} from '../../../dev/backOffice/controls';
import {bankBackOffice} from '../../../dev/payments/backOffice';
import {HOUR, MINUTE} from '../../../domain/time';
import {setUpServer} from '../../support/backends';
import {
  cancelAppointment,
  createFamily,
  createMany,
  getAppointment,
  getDepartmentId,
  joinWaitlist,
  reschedule,
  stopSlot,
} from '../../support/hospitals';
import {waitUntil} from '../../support/waitUntil';
import * as invariants from './modelInvariants';

const SEEDS = (process.env.MODEL_SEEDS ?? '1').split(',').map(Number);
const ROUND_COUNT = 24;
const STEPS_PER_ROUND = 20;
const FEE_FEN = 5000;

const STEP_WEIGHTS = {
  book: 7,
  pay: 5,
  cancel: 3,
  join: 6,
  accept: 2,
  leave: 1,
  move: 4,
};

const stepArbitrary = fc.record({
  kind: fc.oneof(
    ...Object.entries(STEP_WEIGHTS).map(([kind, weight]) => ({
      arbitrary: fc.constant(kind),
      weight,
    })),
  ),
  firstIndex: fc.nat(9999),
  secondIndex: fc.nat(9999),
});

/** Expiry waits for the pollers and a stop is permanent, so only a few rounds include one. */
const EXTRA_STEP_BY_ROUND = {
  6: 'expireHolds',
  10: 'stop',
  14: 'expireOffers',
  19: 'stop',
};

const generateRounds = seed =>
  fc
    .sample(
      fc.array(stepArbitrary, {
        minLength: STEPS_PER_ROUND,
        maxLength: STEPS_PER_ROUND,
      }),
      {seed, numRuns: ROUND_COUNT, unbiased: true},
    )
    .map((steps, roundIndex) => {
      const middleStep = steps[STEPS_PER_ROUND / 2];
      middleStep.kind = EXTRA_STEP_BY_ROUND[roundIndex] ?? middleStep.kind;
      return steps;
    });

const server = setUpServer();

/** Each mother is one person whom two accounts can book for. */
const createActors = async () => {
  const families = await createMany(5, () => createFamily(server));
  const actors = families.flatMap(({mother, daughter, patientId}) => [
    mother,
    daughter,
    {...daughter, patientId},
  ]);
  for (const actor of actors) {
    const {id_hash} = await server
      .db('patients')
      .where({id: actor.patientId})
      .first();
    actor.person = id_hash.toString('hex');
  }
  return actors;
};

const createModel = async () => {
  const actors = await createActors();
  const departmentIds = [
    await getDepartmentId(actors[0], 'Cardiology'),
    await getDepartmentId(actors[0], 'Neurology'),
  ];
  const slots = await createMany(10, index =>
    server.createSlot({
      departmentId: departmentIds[index % 2],
      daysAhead: 3 + (index % 3),
      remaining: index < 8 ? 1 : 5,
      feeFen: FEE_FEN,
    }),
  );
  return {
    actors,
    slots,
    capacities: new Map(slots.map(slot => [slot.id, slot.remaining])),
    appointments: [],
    succeededKinds: new Set(),
  };
};

/** Each step sends requests and records their replies in `model`. It resolves to `false` if it has no target. */
const createSteps = (model, snapshot, bookingPeople) => {
  const pick = (items, index) => items[index % items.length];
  const listAppointments = isBooked =>
    model.appointments.filter(
      item =>
        item.isBooked === isBooked && !item.isCancelled && !item.isExpired,
    );
  const getActor = entry =>
    model.actors.find(({patientId}) => patientId === entry.patient_id);
  const movedIds = new Set();

  const holdPlace = async (actor, slot) => {
    bookingPeople.add(actor.person);
    const {id} = await server.createHold(actor, slot);
    model.appointments.push({id, actor, slot, isBooked: false});
  };

  const withTarget = (listTargets, runStep) => (firstIndex, secondIndex) => {
    const target = pick(listTargets(), firstIndex);
    return target ? runStep(target, secondIndex) : false;
  };

  return {
    book: (actorIndex, slotIndex) =>
      holdPlace(pick(model.actors, actorIndex), pick(model.slots, slotIndex)),
    join: (actorIndex, slotIndex) =>
      joinWaitlist(
        pick(model.actors, actorIndex),
        pick(model.slots, slotIndex),
      ),
    accept: withTarget(
      () => snapshot.entries.filter(({status}) => status === 'offered'),
      entry =>
        holdPlace(
          getActor(entry),
          model.slots.find(({id}) => id === entry.slot_id),
        ),
    ),
    leave: withTarget(
      () => snapshot.entries,
      entry => getActor(entry).api.hospitals.leaveWaitlist({id: entry.id}),
    ),
    pay: withTarget(
      () => listAppointments(false),
      async appointment => {
        await server.completePayment(
          appointment.actor,
          'appointment',
          appointment.id,
        );
        const {status} = await getAppointment(appointment.actor, appointment);
        appointment.isBooked ||= status === 'booked';
      },
    ),
    cancel: withTarget(
      () => [...listAppointments(false), ...listAppointments(true)],
      async appointment => {
        await cancelAppointment(appointment.actor, appointment);
        appointment.isCancelled = true;
      },
    ),
    move: withTarget(
      () => listAppointments(true).filter(({id}) => !movedIds.has(id)),
      async (appointment, slotIndex) => {
        const slot = pick(
          model.slots.filter(
            ({departmentId}) => departmentId === appointment.slot.departmentId,
          ),
          slotIndex,
        );
        movedIds.add(appointment.id);
        bookingPeople.add(appointment.actor.person);
        await reschedule(appointment.actor, appointment, slot);
        appointment.slot = slot;
      },
    ),
    async stop(slotIndex) {
      const slot = pick(model.slots, slotIndex);
      await stopSlot(server, slot);
      model.capacities.set(slot.id, 0);
    },
    expireHolds: () => server.advanceClock(20 * MINUTE),
    expireOffers: () => server.advanceClock(3 * HOUR),
  };
};

/** Business rules reject many random steps. Any other failure fails the test. */
const ignoreRejection = error => {
  if (![404, 409, 422, 429].includes(error.status)) {
    throw error;
  }
  return false;
};

const readSettledSnapshot = model =>
  waitUntil(async () => {
    const {now} = await server.callBackOffice(controlEndpoints.clock, {});
    const snapshot = await invariants.readSnapshot(
      server.db,
      [...model.capacities.keys()],
      new Date(now),
    );
    invariants.expectNoDueWork(snapshot);
    return snapshot;
  });

const runRound = async (model, round, before) => {
  const bookingPeople = new Set();
  const steps = createSteps(model, before, bookingPeople);
  await Promise.all(
    round.map(async ({kind, firstIndex, secondIndex}) => {
      const result = await Promise.resolve(
        steps[kind](firstIndex, secondIndex),
      ).catch(ignoreRejection);
      if (result !== false) {
        model.succeededKinds.add(kind);
      }
    }),
  );

  const after = await readSettledSnapshot(model);
  invariants.expectPlacesToBalance(after, model);
  invariants.expectLimitsToHold(after);
  invariants.expectQueueOrder(before, after, bookingPeople);
  invariants.expectAppointmentsToMatchModel(after, model);
  for (const appointment of model.appointments) {
    appointment.isExpired = after.appointments.some(
      ({id, status}) => id === appointment.id && status === 'expired',
    );
  }
  return after;
};

/** The bank retains exactly one fee for each booked appointment, and nothing for any other. */
const expectMoneyToBalance = async ({appointments}) => {
  const queryPayments = () =>
    server.db('payments').whereIn(
      'ref_id',
      appointments.map(({id}) => id),
    );
  await waitUntil(async () =>
    expect(await queryPayments().where({refund_pending: true})).toEqual([]),
  );

  const retainedFenById = Object.fromEntries(
    appointments.map(({id}) => [id, 0]),
  );
  for (const payment of await queryPayments()) {
    const {chargedFen, refundedFen} = await server.callBackOffice(
      bankBackOffice.charged,
      {paymentId: payment.id},
    );
    expect(chargedFen - refundedFen).toBe(
      payment.status === 'paid' ? FEE_FEN : 0,
    );
    retainedFenById[payment.ref_id] += chargedFen - refundedFen;
  }
  expect(retainedFenById).toEqual(
    Object.fromEntries(
      appointments.map(({id, status}) => [
        id,
        status === 'booked' ? FEE_FEN : 0,
      ]),
    ),
  );
};

test.each(SEEDS)(
  'places, queue order, limits and money balance after random concurrent steps (seed %i)',
  async seed => {
    const model = await createModel();
    let snapshot = await readSettledSnapshot(model);

    for (const round of generateRounds(seed)) {
      snapshot = await runRound(model, round, snapshot);
    }

    await expectMoneyToBalance(snapshot);
    expect([...model.succeededKinds]).toEqual(
      expect.arrayContaining(Object.keys(STEP_WEIGHTS)),
    );
  },
  120_000,
);
