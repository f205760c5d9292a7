import {SECOND} from '../../time';
import {listServiceDays, type ServiceDay} from '../calendar';
import {getOrCreate} from '../getOrCreate';
import {parseGtfsTime} from '../gtfs/table';
import type {Pattern, StopTime, Timetable, Trip} from '../timetable';
import {predictStopTimes} from './predictStopTimes';
import {TRIP_DELETED, type TripDescriptor, type TripUpdate} from './tripUpdate';

/** A vehicle that has not reported for this long is not live, even in a fresh feed. */
const MAX_VEHICLE_REPORT_AGE_SECONDS = 300;

/** One trip on one service day. */
export interface Run {
  /** The scheduled start, in epoch seconds. */
  startTime: number;
  stopTimes: StopTime[];
}

/** A GTFS-Realtime feed, resolved against one `Timetable`. */
export interface Predictions {
  generatedAt: Date;
  runs: Map<Pattern, Run[]>;
  /** The service dates on which a trip's scheduled run is cancelled, or replaced by one in `runs`. */
  overriddenDates: Map<Trip, string[]>;
}

const findMinimum = <Item>(items: Item[], getValue: (item: Item) => number) =>
  items.reduce<Item | undefined>(
    (best, item) => (best && getValue(best) <= getValue(item) ? best : item),
    undefined,
  );

const findTripById = (timetable: Timetable, descriptor: TripDescriptor) => {
  const departures = timetable.trips.get(descriptor.tripId ?? '') ?? [];
  if (departures.length <= 1) {
    const [trip] = departures;
    return trip && {trip, startTime: trip.startTime};
  }
  const startTime = parseGtfsTime(descriptor.startTime ?? '');
  if (startTime === undefined) {
    return undefined;
  }
  // A headway-based bus can start at any time, and replaces the nearest nominal departure.
  const trip = findMinimum(departures, departure =>
    Math.abs(departure.startTime - startTime),
  );
  return trip && {trip, startTime};
};

/** Without `tripId`, the route, direction, start date and start time identify a trip. */
const findTripByStart = (
  timetable: Timetable,
  serviceDays: ServiceDay[],
  descriptor: TripDescriptor,
) => {
  const {routeId = '', directionId, startDate} = descriptor;
  const startTime = parseGtfsTime(descriptor.startTime ?? '');
  const day = serviceDays.find(({date}) => date === startDate);
  const trip = (timetable.routes.get(routeId)?.directions ?? [])
    .filter(direction => direction.directionId === `${directionId}`)
    .flatMap(({patterns}) => patterns)
    .filter(({pattern}) => day?.serviceIds.has(pattern.serviceId))
    .flatMap(({pattern}) => pattern.trips)
    .find(candidate => candidate.startTime === startTime);
  return trip && {trip, startTime: trip.startTime};
};

/** Without `startDate`, an update refers to the run that is nearest to `feedTime`. */
const findServiceDay = (
  serviceDays: ServiceDay[],
  {pattern, startTime}: Trip,
  startDate: string | undefined,
  feedTime: number,
) =>
  startDate
    ? serviceDays.find(({date}) => date === startDate)
    : findMinimum(
        serviceDays.filter(({serviceIds}) => serviceIds.has(pattern.serviceId)),
        ({start}) =>
          Math.abs(start + startTime + pattern.maxDuration / 2 - feedTime),
      );

export const createPredictionsBuilder = (
  timetable: Timetable,
  generatedAt: Date,
) => {
  const feedTime = generatedAt.getTime() / SECOND;
  const serviceDays = listServiceDays(timetable.calendar, generatedAt);
  const predictions: Predictions = {
    generatedAt,
    runs: new Map(),
    overriddenDates: new Map(),
  };

  /** Returns false, and changes nothing, if `update` matches no trip of the timetable. */
  const addUpdate = (update: TripUpdate): boolean => {
    const relationship = update.trip.scheduleRelationship;
    const match = update.trip.tripId
      ? findTripById(timetable, update.trip)
      : findTripByStart(timetable, serviceDays, update.trip);
    if (!match || relationship === 'ADDED') {
      return false;
    }
    const {trip} = match;
    const isDuplicate = relationship === 'DUPLICATED';
    const {startDate} = (isDuplicate && update.tripProperties) || update.trip;
    const day = findServiceDay(serviceDays, trip, startDate, feedTime);
    const timeOfDay = isDuplicate
      ? parseGtfsTime(update.tripProperties?.startTime ?? '')
      : match.startTime;
    if (!day || timeOfDay === undefined) {
      return false;
    }

    if (!isDuplicate) {
      getOrCreate(predictions.overriddenDates, trip, () => []).push(day.date);
    }
    if (relationship !== 'CANCELED' && relationship !== TRIP_DELETED) {
      const startTime = day.start + timeOfDay;
      const reportAge = feedTime - (update.timestamp || feedTime);
      const isFresh = reportAge <= MAX_VEHICLE_REPORT_AGE_SECONDS;
      getOrCreate(predictions.runs, trip.pattern, () => []).push({
        startTime,
        stopTimes: predictStopTimes(trip, startTime, update, isFresh),
      });
    }
    return true;
  };

  return {predictions, addUpdate};
};
