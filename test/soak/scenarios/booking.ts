import {SECOND} from '../../../domain/time';
import {runPayment} from './payment';

const BOOKING_ERRORS = [
  'slot_taken',
  'slot_withdrawn',
  'department_limit',
  'active_limit',
  'booking_limit',
  'too_many_tries',
];
const WAITLIST_ERRORS = [...BOOKING_ERRORS, 'slot_available', 'waitlist_limit'];

const pickBooker = ({random, residents}) => {
  const resident = random.pick(residents);
  const {selfPatientId, relativePatientId} = resident;
  return {resident, patientId: random.pick([selfPatientId, relativePatientId])};
};

const createAppointment = ({resident, patientId}, slot) =>
  resident.api.hospitals.createAppointment(
    {slotId: slot.id, patientId},
    {expectedErrors: BOOKING_ERRORS},
  );

const payHold = async (context, resident, {id, status}) => {
  if (status === 'pending_payment') {
    await runPayment(context, resident, {purpose: 'appointment', refId: id});
  }
};

const cancelAppointment = async ({random}, resident, {id}) => {
  await random.sleepUpTo(300);
  await resident.api.hospitals.cancelAppointment({id});
};

const payThenCancel = async (context, resident, appointment) => {
  await payHold(context, resident, appointment);
  await cancelAppointment(context, resident, appointment);
};

const payWhileCancelling = (context, resident, appointment) =>
  Promise.all([
    payHold(context, resident, appointment),
    cancelAppointment(context, resident, appointment),
  ]);

const payAtDeadline = async (context, resident, appointment) => {
  const {deadlines, random} = context;
  await deadlines.shortenHold(appointment.id, random.between(0, 3 * SECOND));
  await payHold(context, resident, appointment);
};

const payThenReschedule = async (context, resident, appointment) => {
  const slots = context.slotGroups.find(group =>
    group.some(({id}) => id === appointment.slotId),
  );
  await payHold(context, resident, appointment);
  await resident.api.hospitals.rescheduleAppointment(
    {id: appointment.id, slotId: context.random.pick(slots).id},
    {expectedErrors: [...BOOKING_ERRORS, 'not_booked']},
  );
};

const payThenVisit = async (context, resident, appointment) => {
  await payHold(context, resident, appointment);
  await context.random.sleepUpTo(SECOND);
  await context.partners.reportVisit({
    appointmentId: appointment.id,
    outcome: context.random.pick(['attended', 'missed']),
  });
};

const HOLDER_BEHAVIOURS = [
  [20, payHold],
  [25, payThenCancel],
  [12, payWhileCancelling],
  [13, payAtDeadline],
  [15, payThenReschedule],
  [8, payThenVisit],
  [7, cancelAppointment],
];

/** Resolves to false if the booking was rejected. */
const bookSlot = async (context, booker, slot) => {
  const runBehaviour = context.random.pickWeighted(HOLDER_BEHAVIOURS);
  const appointment = await createAppointment(booker, slot);
  if (!appointment) {
    return false;
  }
  await runBehaviour(context, booker.resident, appointment);
  await booker.resident.api.hospitals.getAppointment({id: appointment.id});
  return true;
};

const waitForOffer = async (context, booker, slot) => {
  const {random, deadlines} = context;
  const api = booker.resident.api.hospitals;
  const entry = await api.joinWaitlist(
    {slotId: slot.id, patientId: booker.patientId},
    {expectedErrors: WAITLIST_ERRORS},
  );
  if (!entry) {
    return;
  }
  await random.sleepUpTo(2 * SECOND);
  const {items} = await api.listWaitlistEntries({});
  if (items.some(({id, status}) => id === entry.id && status === 'offered')) {
    await (random.chance(0.7)
      ? bookSlot(context, booker, slot)
      : deadlines.expireWaitlistEntry(entry.id));
  } else if (random.chance(0.8)) {
    await api.leaveWaitlist({id: entry.id}, {expectedErrors: ['not_found']});
  }
};

export const runBooking = async context => {
  const booker = pickBooker(context);
  const slot = context.random.pick(context.slots);
  if (!(await bookSlot(context, booker, slot))) {
    await waitForOffer(context, booker, slot);
  }
};

/** Several residents request one slot at the same moment. */
export const runCapacityRace = context => {
  const slot = context.random.pick(context.slots);
  return Promise.all(
    Array.from({length: 5}, () => bookSlot(context, pickBooker(context), slot)),
  );
};

/** Two accounts book one person at the same moment: twice in one slot, and in three other departments. */
export const runLimitRace = context => {
  const {random, residents, slots, slotGroups} = context;
  const carer = random.pick(residents);
  const person = residents[carer.relativeIndex];
  const bookers = [
    {resident: carer, patientId: carer.relativePatientId},
    {resident: person, patientId: person.selfPatientId},
  ];
  const sharedSlot = random.pick(slots);
  const otherSlots = Array.from({length: 3}, () =>
    random.pick(random.pick(slotGroups)),
  );
  return Promise.all([
    ...bookers.map(booker => bookSlot(context, booker, sharedSlot)),
    ...otherSlots.map(slot => bookSlot(context, random.pick(bookers), slot)),
  ]);
};

export const runScheduleChange = ({random, partners, slots}) => {
  const {id} = random.pick(slots);
  return random.chance(0.2)
    ? partners.stopSlot({id})
    : partners.setCapacity({id, capacity: random.between(1, 9)});
};
