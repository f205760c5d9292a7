import {toRegionalDate} from '../../../domain/time';

const isActive = ({status}) => ['pending_payment', 'booked'].includes(status);

/** Reads one consistent snapshot. `person` identifies a patient across accounts. */
export const readSnapshot = (db, slotIds, now) =>
  db.transaction(
    async trx => {
      const selectVisits = table =>
        trx(table)
          .whereIn('slot_id', slotIds)
          .select('*', trx.raw("encode(person_hash, 'hex') as person"));
      return {
        now,
        slots: await trx('slots').whereIn('id', slotIds),
        appointments: await selectVisits('appointments'),
        entries: await selectVisits('waitlist_entries'),
        blockedUserIds: await trx('daily_booking_counts')
          .where({date: toRegionalDate(now)})
          .whereRaw('(expired_hold_count >= 10 or limit_error_count >= 20)')
          .pluck('user_id'),
      };
    },
    {isolationLevel: 'repeatable read'},
  );

const getSlot = (snapshot, slotId) =>
  snapshot.slots.find(({id}) => id === slotId);

/** The appointments and offers that occupy a place in the slot. */
const listOccupants = ({appointments, entries}, slotId) =>
  [
    ...appointments.filter(isActive),
    ...entries.filter(({status}) => status === 'offered'),
  ].filter(row => row.slot_id === slotId);

const listActiveAppointments = (snapshot, person) =>
  snapshot.appointments.filter(row => row.person === person && isActive(row));

const toDepartmentDay = row => `${row.department_id} ${row.date}`;

const listEligibleEntries = snapshot =>
  snapshot.entries.filter(entry => {
    const departmentDays = listActiveAppointments(snapshot, entry.person).map(
      toDepartmentDay,
    );
    return (
      entry.status === 'waiting' &&
      !snapshot.blockedUserIds.includes(entry.user_id) &&
      departmentDays.length < 3 &&
      !departmentDays.includes(
        toDepartmentDay(getSlot(snapshot, entry.slot_id)),
      )
    );
  });

/** Holds once the pollers have processed everything that is due. */
export const expectNoDueWork = snapshot => {
  const {now, appointments, entries} = snapshot;
  expect(
    appointments.filter(
      row => row.status === 'pending_payment' && row.hold_expires_at <= now,
    ),
  ).toEqual([]);
  expect(entries.filter(entry => entry.expires_at <= now)).toEqual([]);
  expect(
    listEligibleEntries(snapshot).filter(
      entry => getSlot(snapshot, entry.slot_id).remaining > 0,
    ),
  ).toEqual([]);
};

export const expectPlacesToBalance = (snapshot, model) => {
  for (const {id, taken, remaining} of snapshot.slots) {
    const occupantCount = listOccupants(snapshot, id).length;
    expect({taken, remaining}).toEqual({
      taken: occupantCount,
      remaining: model.capacities.get(id) - occupantCount,
    });
  }
};

export const expectLimitsToHold = snapshot => {
  const people = new Set(
    [...snapshot.appointments, ...snapshot.entries].map(row => row.person),
  );
  for (const person of people) {
    const departmentDays = listActiveAppointments(snapshot, person).map(
      toDepartmentDay,
    );
    expect(departmentDays.length).toBeLessThanOrEqual(3);
    expect(new Set(departmentDays).size).toBe(departmentDays.length);
    expect(
      snapshot.entries.filter(row => row.person === person).length,
    ).toBeLessThanOrEqual(3);
  }
};

/**
 * If an entry was eligible for a whole round and still waits, every new occupant of its slot was
 * ahead of it in the queue. `bookingPeople` may have reached a limit mid-round, so they are exempt.
 */
export const expectQueueOrder = (before, after, bookingPeople) => {
  const stillEligibleIds = listEligibleEntries(after).map(({id}) => id);
  const waitingEntries = listEligibleEntries(before).filter(
    ({id, person}) =>
      stillEligibleIds.includes(id) && !bookingPeople.has(person),
  );
  for (const {slot_id: slotId, sequence} of waitingEntries) {
    const entitledPeople = [
      ...listOccupants(before, slotId),
      ...before.entries.filter(
        entry => entry.slot_id === slotId && entry.sequence < sequence,
      ),
    ].map(row => row.person);
    expect(
      listOccupants(after, slotId).filter(
        row => !entitledPeople.includes(row.person),
      ),
    ).toEqual([]);
  }
};

/** The database holds exactly the appointments that clients were told of, in a state that their requests explain. */
export const expectAppointmentsToMatchModel = (snapshot, model) => {
  expect(snapshot.appointments.map(({id}) => id).sort()).toEqual(
    model.appointments.map(({id}) => id).sort(),
  );
  for (const row of snapshot.appointments) {
    const {slot, isCancelled, isBooked} = model.appointments.find(
      ({id}) => id === row.id,
    );
    expect(row.slot_id).toBe(slot.id);
    if (isCancelled || model.capacities.get(slot.id) === 0) {
      expect(isBooked ? ['cancelled'] : ['cancelled', 'expired']).toContain(
        row.status,
      );
    } else if (isBooked) {
      expect(row.status).toBe('booked');
    } else {
      expect(row.status).toBe(
        row.hold_expires_at <= snapshot.now ? 'expired' : 'pending_payment',
      );
    }
  }
};
