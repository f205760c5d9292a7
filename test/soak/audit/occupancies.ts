import {groupBy} from './collections';

/** For each key, when the first of `calls` started. */
const indexStartTimes = (calls, getKey) => {
  const groups = groupBy(calls, ({input}) => getKey(input));
  return key =>
    Math.min(...(groups.get(key) ?? []).map(({startedAt}) => startedAt));
};

/**
 * The intervals in which a person certainly held a place: from the reply that granted it to the start
 * of the first request that could end it. They reveal a violation even if a cancellation later hid it.
 */
export const listOccupancies = ({database, partners, getCalls}) => {
  const relativeIdNumbers = new Map(
    getCalls('addPatient').map(({input, reply}) => [reply.id, input.idNumber]),
  );
  const movesById = groupBy(
    getCalls('rescheduleAppointment'),
    ({input}) => input.id,
  );
  const getCancelTime = indexStartTimes(
    getCalls('cancelAppointment'),
    ({id}) => id,
  );
  const getStopTime = indexStartTimes(getCalls('stopSlot'), ({id}) => id);
  const getReportTime = indexStartTimes(
    getCalls('reportVisit'),
    ({appointmentId}) => appointmentId,
  );
  const getExpiryTime = id => {
    const row = database.appointments.get(id);
    return row?.status === 'expired' ? +row.hold_expires_at : Infinity;
  };

  return getCalls('createAppointment').flatMap(creation => {
    const {id} = creation.reply;
    const placements = [creation, ...(movesById.get(id) ?? [])];
    return placements.map(({input: {slotId}, finishedAt}, index) => ({
      slot: partners.hospitalSlots.get(slotId),
      idNumber:
        relativeIdNumbers.get(creation.input.patientId) ?? creation.idNumber,
      startsAt: finishedAt,
      endsAt: Math.min(
        placements[index + 1]?.startedAt ?? Infinity,
        getCancelTime(id),
        getStopTime(slotId),
        getExpiryTime(id),
      ),
      reportedAt: getReportTime(id),
    }));
  });
};

/** The largest number of `intervals` that include one instant. */
export const getPeakOverlap = intervals =>
  Math.max(
    ...intervals.map(
      ({startsAt: instant}) =>
        intervals.filter(
          ({startsAt, endsAt}) => startsAt <= instant && instant < endsAt,
        ).length,
    ),
  );
