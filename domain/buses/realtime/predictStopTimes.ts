import {DAY, SECOND} from '../../time';
import type {PatternStop, StopTime, Trip} from '../timetable';
import type {StopTimeEvent, StopTimeUpdate, TripUpdate} from './tripUpdate';

const MAX_DELAY_SECONDS = DAY / SECOND;

const findStopIndex = (
  stops: PatternStop[],
  {stopSequence, stopId}: StopTimeUpdate,
  previousIndex: number,
) => {
  const indexBySequence = stops.findIndex(
    ({sequence}) => sequence === stopSequence,
  );
  if (!stopId || stops[indexBySequence]?.stop.id === stopId) {
    return indexBySequence;
  }
  // Some agencies number stops differently in their two feeds, so `stopId` wins a conflict.
  const indexById = stops.findIndex(
    ({stop}, index) => index > previousIndex && stop.id === stopId,
  );
  return indexById >= 0 ? indexById : indexBySequence;
};

const indexUpdatesByStop = (
  stops: PatternStop[],
  updates: StopTimeUpdate[],
) => {
  const updatesByIndex = new Map<number, StopTimeUpdate>();
  let previousIndex = -1;
  for (const update of updates) {
    const stopIndex = findStopIndex(stops, update, previousIndex);
    if (stopIndex >= 0) {
      updatesByIndex.set(stopIndex, update);
      previousIndex = stopIndex;
    }
  }
  return updatesByIndex;
};

/** An implausible value, such as a time in milliseconds, counts as no prediction. */
const getDelay = (event: StopTimeEvent | undefined, scheduledTime: number) => {
  const delay = event?.time ? event.time - scheduledTime : event?.delay;
  return delay !== undefined && Math.abs(delay) < MAX_DELAY_SECONDS
    ? delay
    : undefined;
};

/**
 * Applies `update` to the run of `trip` that starts at `startTime` (epoch seconds).
 * A delay carries forward until the next prediction or `NO_DATA`, and never backward.
 * If `isFresh` is false, only skipped stops are applied.
 */
export const predictStopTimes = (
  trip: Trip,
  startTime: number,
  update: TripUpdate,
  isFresh: boolean,
): StopTime[] => {
  const updatesByIndex = indexUpdatesByStop(
    trip.pattern.stops,
    update.stopTimeUpdate ?? [],
  );
  let carriedDelay = getDelay({delay: update.delay}, startTime);

  return trip.stopTimes.map((scheduled, stopIndex) => {
    const stopUpdate = updatesByIndex.get(stopIndex);
    const isSkipped = stopUpdate?.scheduleRelationship === 'SKIPPED';
    const arrivalDelay = getDelay(
      stopUpdate?.arrival,
      startTime + scheduled.arrival,
    );
    const departureDelay = getDelay(
      stopUpdate?.departure,
      startTime + scheduled.departure,
    );
    carriedDelay =
      stopUpdate?.scheduleRelationship === 'NO_DATA'
        ? undefined
        : (departureDelay ?? arrivalDelay ?? carriedDelay);

    if (carriedDelay === undefined || !isFresh) {
      return isSkipped ? {...scheduled, status: 'skipped'} : scheduled;
    }
    const arrival = scheduled.arrival + (arrivalDelay ?? carriedDelay);
    return {
      arrival,
      departure: Math.max(arrival, scheduled.departure + carriedDelay),
      status: isSkipped ? 'skipped' : 'live',
    };
  });
};
