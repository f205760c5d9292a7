import {checkEach, compareMaps, groupBy} from './collections';
import {getPeakOverlap, listOccupancies} from './occupancies';

const PLACE_HOLDING_STATUSES = [
  'pending_payment',
  'booked',
  'attended',
  'missed',
];

export const isReportedVisit = row =>
  row?.status === 'attended' || row?.status === 'missed';

/** A cut in capacity cancels nobody, so the bound is the highest capacity ever published. */
const checkCapacity = snapshot => {
  const {getCalls} = snapshot;
  const publications = groupBy(
    [
      ...getCalls('addSlot').map(({input, reply}) => ({
        id: reply.id,
        capacity: input.remaining,
      })),
      ...getCalls('setCapacity').map(({input}) => input),
    ],
    ({id}) => id,
  );
  const groups = groupBy(listOccupancies(snapshot), ({slot}) => slot.id);
  return checkEach(groups, ([id, occupancies]) => {
    const peak = getPeakOverlap(occupancies);
    const limit = Math.max(...publications.get(id).map(item => item.capacity));
    return peak > limit && `${id}: ${peak} places held of ${limit}`;
  });
};

const checkFreePlaces = ({database, partners}) => {
  const holders = groupBy(
    [
      ...database.offers,
      ...[...database.appointments.values()].filter(({status}) =>
        PLACE_HOLDING_STATUSES.includes(status),
      ),
    ],
    row => row.slot_id,
  );
  return checkEach(partners.hospitalSlots, ([id, slot]) => {
    const capacity = slot.isStopped ? 0 : slot.capacity;
    const holderCount = holders.get(id)?.length ?? 0;
    const {taken, remaining} = database.slots.get(id);
    return (
      (taken !== holderCount ||
        remaining !== Math.max(0, capacity - holderCount)) &&
      `${id}: capacity ${capacity}, ${holderCount} holders, taken ${taken}, remaining ${remaining}`
    );
  });
};

const createLimitCheck = (limit, getKey) => snapshot => {
  const activeIntervals = listOccupancies(snapshot).map(occupancy => ({
    ...occupancy,
    endsAt: Math.min(occupancy.endsAt, occupancy.reportedAt),
  }));
  return checkEach(groupBy(activeIntervals, getKey), ([key, intervals]) => {
    const peak = getPeakOverlap(intervals);
    return peak > limit && `${key}: ${peak} bookings at once`;
  });
};

const checkAcknowledgedSlots = ({database, getCalls}) =>
  compareMaps({
    client: new Map(
      getCalls('createAppointment', 'rescheduleAppointment').map(
        ({input, reply}) => [reply.id, input.slotId],
      ),
    ),
    database: new Map(
      Array.from(database.appointments, ([id, row]) => [id, row.slot_id]),
    ),
  });

const checkAcknowledgedStatuses = ({database, partners, getCalls}) => {
  const cancelledIds = new Set(
    getCalls('cancelAppointment').map(({input}) => input.id),
  );
  const visitOutcomes = new Map(
    getCalls('reportVisit').map(({input}) => [
      input.appointmentId,
      input.outcome,
    ]),
  );
  const listPossibleStatuses = (acknowledgedStatus, row) => {
    const wasCancelled =
      cancelledIds.has(row.id) ||
      partners.hospitalSlots.get(row.slot_id).isStopped;
    const afterBooking = [
      visitOutcomes.get(row.id),
      wasCancelled ? 'cancelled' : 'booked',
    ];
    const statusesAfter = {
      pending_payment: [...afterBooking, 'expired'],
      booked: afterBooking,
    };
    return statusesAfter[acknowledgedStatus] ?? [acknowledgedStatus];
  };

  return checkEach(
    getCalls('createAppointment', 'getAppointment', 'cancelAppointment'),
    ({name, reply: {id, status}}) => {
      const row = database.appointments.get(id);
      return (
        !(row && listPossibleStatuses(status, row).includes(row.status)) &&
        `${id}: ${name} replied ${status}, database ${row?.status}`
      );
    },
  );
};

/** The fake hospitals delete a booking when they report its visit. */
const checkHospitalBookings = ({database, partners}) =>
  compareMaps({
    hospital: new Map(
      [...partners.hospitalBookings]
        .filter(([id]) => !isReportedVisit(database.appointments.get(id)))
        .map(([id, slot]) => [id, slot.id]),
    ),
    database: new Map(
      [...database.appointments.values()]
        .filter(({status}) => status === 'booked')
        .map(row => [row.id, row.slot_id]),
    ),
  });

export const BOOKING_CHECKS = {
  'no slot was ever oversold': checkCapacity,
  'no place is leaked': checkFreePlaces,
  'nobody ever had over 3 active bookings': createLimitCheck(
    3,
    ({idNumber}) => idNumber,
  ),
  'nobody ever had 2 bookings in one department and day': createLimitCheck(
    1,
    ({idNumber, slot}) => `${idNumber} ${slot.departmentId} ${slot.date}`,
  ),
  'exactly the acknowledged bookings exist, in their slots':
    checkAcknowledgedSlots,
  'a booking changed status only for a recorded cause':
    checkAcknowledgedStatuses,
  'the hospitals have exactly the live bookings': checkHospitalBookings,
};
