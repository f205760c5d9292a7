import {offsetPosition} from '../../domain/buses/geo';
import type {TripUpdate} from '../../domain/buses/realtime/tripUpdate';
import {
  addDays,
  parseRegionalTime,
  SECOND,
  toRegionalDate,
  type LocalDate,
} from '../../domain/time';
import {createSeededRandom} from '../samples/random';
import {
  DAILY_SERVICE_TABLES,
  formatGtfsTime,
  type GtfsTables,
} from './gtfsTables';
import {
  CITY_CENTER,
  SAMPLE_LINES,
  SAMPLE_STOPS,
  type SampleStopId,
} from './sampleCity';

const METERS_PER_MINUTE = 330;
const DWELL_SECONDS = 20;
const MAX_DELAY_SECONDS = 150;

/** A bus starts to report this long before its departure. */
const REPORTING_LEAD_SECONDS = 20 * 60;

/** Seconds after the trip's start. */
const buildStopTimes = (stopIds: SampleStopId[]) => {
  let arrival = 0;
  return stopIds.map((stopId, index) => {
    const stop = SAMPLE_STOPS[stopId];
    const previous = SAMPLE_STOPS[stopIds[index - 1] ?? stopId];
    const distance = Math.hypot(
      stop.east - previous.east,
      stop.north - previous.north,
    );
    arrival += Math.ceil(distance / METERS_PER_MINUTE) * 60;
    const departure = index === 0 ? 0 : arrival + DWELL_SECONDS;
    return {stopId, stopSequence: index + 1, arrival, departure};
  });
};

const SAMPLE_TRIPS = SAMPLE_LINES.flatMap(line =>
  [line.stopIds, [...line.stopIds].reverse()].map((stopIds, directionId) => ({
    tripId: `${line.name}-${directionId}`,
    line,
    directionId,
    startTime: line.serviceHours[0] * 3600,
    endTime: line.serviceHours[1] * 3600,
    headway: line.headwayMinutes * 60,
    stopTimes: buildStopTimes(stopIds),
  })),
);

export const buildSampleTables = (): GtfsTables => ({
  ...DAILY_SERVICE_TABLES,
  'feed_info.txt': [
    ['feed_publisher_name', 'feed_publisher_url', 'feed_lang'],
    ['清河公交', 'https://bus.qinghe.example', 'zh'],
  ],
  'stops.txt': [
    ['stop_id', 'stop_name', 'stop_lat', 'stop_lon'],
    ...Object.entries(SAMPLE_STOPS).map(([id, {name, east, north}]) => {
      const {lat, lng} = offsetPosition(CITY_CENTER, east, north);
      return [id, name.zh, lat.toFixed(6), lng.toFixed(6)];
    }),
  ],
  'translations.txt': [
    ['table_name', 'field_name', 'language', 'translation', 'record_id'],
    ...Object.entries(SAMPLE_STOPS).map(([id, {name}]) => [
      'stops',
      'stop_name',
      'en',
      name.en,
      id,
    ]),
  ],
  'routes.txt': [
    ['route_id', 'route_short_name', 'route_type'],
    ...SAMPLE_LINES.map(({name}) => [name, name, 3]),
  ],
  'trips.txt': [
    ['route_id', 'service_id', 'trip_id', 'direction_id'],
    ...SAMPLE_TRIPS.map(({line, tripId, directionId}) => [
      line.name,
      'daily',
      tripId,
      directionId,
    ]),
  ],
  'frequencies.txt': [
    ['trip_id', 'start_time', 'end_time', 'headway_secs', 'exact_times'],
    ...SAMPLE_TRIPS.map(({tripId, startTime, endTime, headway}) => [
      tripId,
      formatGtfsTime(startTime),
      formatGtfsTime(endTime),
      headway,
      1,
    ]),
  ],
  'stop_times.txt': [
    ['trip_id', 'arrival_time', 'departure_time', 'stop_id', 'stop_sequence'],
    ...SAMPLE_TRIPS.flatMap(({tripId, startTime, stopTimes}) =>
      stopTimes.map(({arrival, departure, stopId, stopSequence}) => [
        tripId,
        formatGtfsTime(startTime + arrival),
        formatGtfsTime(startTime + departure),
        stopId,
        stopSequence,
      ]),
    ),
  ],
});

const listTripUpdates = (
  trip: (typeof SAMPLE_TRIPS)[number],
  date: LocalDate,
  now: Date,
) => {
  const {tripId, stopTimes} = trip;
  const dayStart = parseRegionalTime(date, '00:00').getTime() / SECOND;
  const timeOfDay = now.getTime() / SECOND - dayStart;
  const maxDuration = (stopTimes.at(-1)?.departure ?? 0) + MAX_DELAY_SECONDS;
  const updates: TripUpdate[] = [];
  for (
    let start = trip.startTime;
    start < trip.endTime;
    start += trip.headway
  ) {
    if (
      timeOfDay < start - REPORTING_LEAD_SECONDS ||
      timeOfDay > start + maxDuration
    ) {
      continue;
    }
    // Each run accumulates its own seeded delay along the route.
    const finalDelay = createSeededRandom(`${tripId} ${start}`).between(
      0,
      MAX_DELAY_SECONDS,
    );
    updates.push({
      trip: {
        tripId,
        startDate: date.replace(/-/g, ''),
        startTime: formatGtfsTime(start),
      },
      stopTimeUpdate: stopTimes.map(
        ({stopId, stopSequence, arrival}, index) => {
          const delay = Math.round((finalDelay * index) / stopTimes.length);
          return {
            stopId,
            stopSequence,
            arrival: {time: dayStart + start + arrival + delay},
          };
        },
      ),
    });
  }
  return updates;
};

/** The trip updates of every sample bus that is reporting at `now`. */
export const buildSampleTripUpdates = (now: Date): TripUpdate[] => {
  const today = toRegionalDate(now);
  const serviceDates = [addDays(today, -1), today];
  return SAMPLE_TRIPS.filter(({line}) => line.hasRealtime).flatMap(trip =>
    serviceDates.flatMap(date => listTripUpdates(trip, date, now)),
  );
};
