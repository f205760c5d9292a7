import {getOrCreate} from '../getOrCreate';
import type {Pattern, Route, StopTime, Trip} from '../timetable';
import type {TripRecord} from './networkReader';
import type {TripStop} from './stopTimeReader';
import {resolveTripTimes} from './tripTimes';

/** Greater than any GTFS time, which has at most two digits of hours. */
const TIME_RANGE = 100 * 3600;

const RECENT_TRIP_COUNT = 32;

/** Most trips of a pattern have the same running times as a recent one, and can share its array. */
const findEqualStopTimes = ({trips}: Pattern, stopTimes: StopTime[]) =>
  trips
    .slice(-RECENT_TRIP_COUNT)
    .find(trip =>
      trip.stopTimes.every((stopTime, index) => stopTime === stopTimes[index]),
    )?.stopTimes;

/** Groups trips into patterns. */
export const createPatternIndex = () => {
  const patternsByRoute = new Map<Route, Map<string, Pattern>>();
  const internedStopTimes = new Map<number, StopTime>();

  // Offsets repeat across trips, so millions of stop times share a few thousand objects.
  const internStopTime = (arrival: number, departure: number) =>
    getOrCreate(
      internedStopTimes,
      (departure - arrival) * TIME_RANGE + departure,
      (): StopTime => ({arrival, departure, status: 'scheduled'}),
    );

  return {
    /** Returns one `Trip` for each departure of `record`, or none if it has fewer than two stops. */
    addTrip(record: TripRecord, tripStops: TripStop[]): Trip[] {
      const lastStop = tripStops.at(-1)?.patternStop.stop;
      if (!lastStop || tripStops.length < 2) {
        return [];
      }
      const times = resolveTripTimes(tripStops);
      const firstDeparture = times[0]?.departure ?? 0;
      const stopTimes = times.map(({arrival, departure}) =>
        internStopTime(arrival - firstDeparture, departure - firstDeparture),
      );

      const {route, serviceId, directionId, headsign = lastStop.name} = record;
      const key = JSON.stringify([
        serviceId,
        directionId,
        headsign.zh,
        tripStops.map(({patternStopId}) => patternStopId),
      ]);
      const patterns = getOrCreate(patternsByRoute, route, () => new Map());
      const pattern = getOrCreate(patterns, key, () => ({
        route,
        serviceId,
        directionId,
        headsign,
        stops: tripStops.map(({patternStop}) => patternStop),
        trips: [],
        maxDuration: 0,
      }));
      const duration = stopTimes.at(-1)?.departure ?? 0;
      pattern.maxDuration = Math.max(pattern.maxDuration, duration);

      const sharedStopTimes =
        findEqualStopTimes(pattern, stopTimes) ?? stopTimes;
      const trips = [...(record.startTimes ?? [firstDeparture])].map(
        startTime => ({pattern, startTime, stopTimes: sharedStopTimes}),
      );
      trips.forEach(trip => pattern.trips.push(trip));
      return trips;
    },

    listPatterns: (route: Route): Pattern[] => [
      ...(patternsByRoute.get(route)?.values() ?? []),
    ],
  };
};
