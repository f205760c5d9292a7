import {SECOND} from '../time';
import {listServiceDays, type ServiceDay} from './calendar';
import {getOrCreate} from './getOrCreate';
import type {Predictions, Run} from './realtime/predictions';
import type {Pattern, Timetable, Trip} from './timetable';

/** The GTFS-Realtime best practices' limit for the age of trip updates. */
export const MAX_FEED_AGE = 90 * SECOND;

/** The state of the network at one instant. */
export interface Snapshot {
  timetable: Timetable;
  /** Epoch seconds. */
  now: number;
  asOf: string;
  serviceDays: ServiceDay[];
  /** Absent unless the realtime feed is fresh. */
  predictions?: Predictions;
  /** Memoizes `listRuns`, because every stop of a pattern needs the same runs. */
  runsByEndTime: Map<number, Map<Pattern, Run[]>>;
  /** ISO 8601. It is memoized, because many arrivals share each second. */
  formatInstant(epochSeconds: number): string;
}

export const createSnapshot = (
  timetable: Timetable,
  predictions: Predictions | undefined,
  now: Date,
): Snapshot => {
  // A feed dated in the future is as unreliable as an old one.
  const isFresh =
    predictions &&
    Math.abs(now.getTime() - predictions.generatedAt.getTime()) <= MAX_FEED_AGE;
  const instants = new Map<number, string>();
  return {
    timetable,
    now: Math.floor(now.getTime() / SECOND),
    asOf: now.toISOString(),
    serviceDays: listServiceDays(timetable.calendar, now),
    predictions: isFresh ? predictions : undefined,
    runsByEndTime: new Map(),
    formatInstant: epochSeconds =>
      getOrCreate(instants, epochSeconds, () =>
        new Date(epochSeconds * SECOND).toISOString(),
      ),
  };
};

/** Binary search for the index of the first trip that starts at or after `startTime`. */
const findFirstTripIndex = (trips: Trip[], startTime: number) => {
  let low = 0;
  let high = trips.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if ((trips[middle] as Trip).startTime < startTime) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
};

const computeRuns = (
  {now, serviceDays, predictions}: Snapshot,
  pattern: Pattern,
  endTime: number,
): Run[] => {
  const {trips, serviceId, maxDuration} = pattern;
  const runs = predictions?.runs.get(pattern)?.slice() ?? [];
  for (const {date, start, serviceIds} of serviceDays) {
    if (start > endTime || !serviceIds.has(serviceId)) {
      continue;
    }
    const startIndex = findFirstTripIndex(trips, now - start - maxDuration);
    const endIndex = findFirstTripIndex(trips, endTime - start + 1);
    for (const trip of trips.slice(startIndex, endIndex)) {
      if (!predictions?.overriddenDates.get(trip)?.includes(date)) {
        runs.push({
          startTime: start + trip.startTime,
          stopTimes: trip.stopTimes,
        });
      }
    }
  }
  return runs;
};

/** The predicted runs of `pattern`, and its scheduled runs that can be in progress between `snapshot.now` and `endTime`. */
export const listRuns = (
  snapshot: Snapshot,
  pattern: Pattern,
  endTime: number,
): readonly Run[] => {
  const runsByPattern = getOrCreate(
    snapshot.runsByEndTime,
    endTime,
    () => new Map(),
  );
  return getOrCreate(runsByPattern, pattern, () =>
    computeRuns(snapshot, pattern, endTime),
  );
};

/** The last stop that `run` has reached at `now`, and whether it is still there. Before its start a run is at stop 0. */
export const locateRun = ({startTime, stopTimes}: Run, now: number) => {
  const elapsed = now - startTime;
  let stopIndex = 0;
  stopTimes.forEach(({arrival, status}, index) => {
    // A scheduled time cannot move the bus past a stop that it is predicted to reach later.
    if (arrival <= elapsed && (index === stopIndex + 1 || status === 'live')) {
      stopIndex = index;
    }
  });
  const isAtStop = elapsed <= (stopTimes[stopIndex]?.departure ?? 0);
  return {stopIndex, isAtStop, hasDeparted: stopIndex > 0 || !isAtStop};
};
