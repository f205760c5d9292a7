import {requireFound} from '../errors';
import type {Language} from '../language';
import {LOOKAHEAD_DAYS} from './calendar';
import type {Run} from './realtime/predictions';
import type {Arrival, BusStop, StopIdentity, StopLine} from './schemas';
import {listRuns, locateRun, type Snapshot} from './snapshot';
import type {Stop, StopRoute} from './timetable';

const ARRIVALS_PER_LINE = 3;
const NEARBY_ARRIVALS_PER_LINE = 2;
const ARRIVAL_WINDOW_HOURS = 3;

/** The search for the next service widens in steps, since it usually ends the next morning. */
const NEXT_SERVICE_WINDOWS_HOURS = [8, 24, LOOKAHEAD_DAYS * 24];

interface StopEvent {
  run: Run;
  stopIndex: number;
  /** Epoch seconds. */
  time: number;
  isLive: boolean;
}

/** Runs that serve the stop within `windowHours`, earliest first. */
const listStopEvents = (
  snapshot: Snapshot,
  {visits}: StopRoute,
  windowHours: number,
) => {
  const endTime = snapshot.now + windowHours * 3600;
  const events: StopEvent[] = [];
  for (const {pattern, stopIndex} of visits) {
    for (const run of listRuns(snapshot, pattern, endTime)) {
      const stopTime = run.stopTimes[stopIndex];
      if (!stopTime || stopTime.status === 'skipped') {
        continue;
      }
      const departure = run.startTime + stopTime.departure;
      // At the first stop, passengers wait for the departure.
      const time =
        stopIndex === 0 ? departure : run.startTime + stopTime.arrival;
      if (departure >= snapshot.now && time <= endTime) {
        events.push({run, stopIndex, time, isLive: stopTime.status === 'live'});
      }
    }
  }
  return events.sort((a, b) => a.time - b.time);
};

const listArrivals = (
  snapshot: Snapshot,
  stopRoute: StopRoute,
  arrivalLimit: number,
) => {
  const arrivals: Arrival[] = [];
  for (const event of listStopEvents(
    snapshot,
    stopRoute,
    ARRIVAL_WINDOW_HOURS,
  )) {
    const {stopIndex, hasDeparted} = locateRun(event.run, snapshot.now);
    // An early bus can be past a stop whose scheduled time is still in the future.
    if (stopIndex > event.stopIndex) {
      continue;
    }
    arrivals.push({
      stopsAway: event.stopIndex - stopIndex,
      minutes: Math.max(0, Math.round((event.time - snapshot.now) / 60)),
      live: event.isLive,
      arrivesAt: snapshot.formatInstant(event.time),
      departed: hasDeparted,
    });
    if (arrivals.length === arrivalLimit) {
      break;
    }
  }
  return arrivals;
};

const findNextService = (snapshot: Snapshot, stopRoute: StopRoute) => {
  for (const windowHours of NEXT_SERVICE_WINDOWS_HOURS) {
    const event = listStopEvents(snapshot, stopRoute, windowHours).find(
      ({time}) => time > snapshot.now + ARRIVAL_WINDOW_HOURS * 3600,
    );
    if (event) {
      return snapshot.formatInstant(event.time);
    }
  }
  return undefined;
};

const toStopLine = (
  snapshot: Snapshot,
  stopRoute: StopRoute,
  language: Language,
  arrivalLimit: number,
): StopLine => {
  const arrivals = listArrivals(snapshot, stopRoute, arrivalLimit);
  return {
    line: stopRoute.route.shortName[language],
    lineId: stopRoute.route.id,
    directionIndex: stopRoute.directionIndex,
    headsign: stopRoute.headsign[language],
    dropOffOnly: stopRoute.isDropOffOnly || undefined,
    arrivals,
    nextServiceAt:
      arrivals.length === 0 ? findNextService(snapshot, stopRoute) : undefined,
  };
};

/** Lines keep their name order within a rank, so that rows do not move at each refresh. */
const getLineRank = ({dropOffOnly, arrivals}: StopLine) =>
  (dropOffOnly ? 2 : 0) + (arrivals.length === 0 ? 1 : 0);

export const toStopIdentity = (
  stop: Stop,
  language: Language,
): StopIdentity => ({
  id: stop.id,
  name: stop.name[language],
  towards: stop.towards?.[language],
});

export const toBusStop = (
  snapshot: Snapshot,
  stop: Stop,
  language: Language,
  arrivalLimit = ARRIVALS_PER_LINE,
): BusStop => ({
  lat: stop.lat,
  lng: stop.lng,
  ...toStopIdentity(stop, language),
  lines: stop.routes
    .map(stopRoute => toStopLine(snapshot, stopRoute, language, arrivalLimit))
    .sort((a, b) => getLineRank(a) - getLineRank(b)),
  favourite: false,
});

export const toNearbyStop = (
  snapshot: Snapshot,
  stop: Stop,
  language: Language,
): BusStop => toBusStop(snapshot, stop, language, NEARBY_ARRIVALS_PER_LINE);

export const getBusStop = (
  snapshot: Snapshot,
  id: string,
  language: Language,
) => {
  const stop = requireFound(snapshot.timetable.stops.get(id));
  return {...toBusStop(snapshot, stop, language), asOf: snapshot.asOf};
};
