import {
  buildPredictions,
  buildTimetable,
  DAILY_SERVICE_TABLES,
} from '../../dev/buses/gtfsTables';
import {createSnapshot} from '../../domain/buses/snapshot';
import {getBusStop} from '../../domain/buses/stops';

export const STOP_TIMES_HEADER =
  'trip_id,stop_id,stop_sequence,arrival_time,departure_time';

export const toRecords = (...lines) => lines.map(line => line.split(','));

export const createStopTimes = (...lines) => ({
  'stop_times.txt': toRecords(STOP_TIMES_HEADER, ...lines),
});

/** Line 1 runs daily from A to E, 08:00 to 08:20, with gaps in `stop_sequence`. */
export const createFeedTables = (overrides = {}) => ({
  ...DAILY_SERVICE_TABLES,
  'stops.txt': toRecords(
    'stop_id,stop_name,stop_lat,stop_lon',
    'A,Alder,30.00,120',
    'B,Birch,30.01,120',
    'C,Cedar,30.02,120',
    'D,Date,30.04,120',
    'E,Elm,30.05,120',
  ),
  'routes.txt': toRecords('route_id,route_short_name', 'R1,1'),
  'trips.txt': toRecords(
    'route_id,service_id,trip_id,direction_id',
    'R1,daily,T1,0',
  ),
  ...createStopTimes(
    'T1,A,10,08:00:00,08:00:00',
    'T1,B,20,08:05:00,08:05:00',
    'T1,C,35,08:10:00,08:10:00',
    'T1,D,40,08:15:00,08:15:00',
    'T1,E,90,08:20:00,08:20:00',
  ),
  ...overrides,
});

/** `HH:MM` in regional time on Thursday 7 January 2027. */
export const toTestDate = time => new Date(`2027-01-07T${time}+08:00`);

export const toEpochSeconds = time => toTestDate(time).getTime() / 1000;

export const createTestSnapshot = ({
  tables = {},
  updates = [],
  time = '08:01',
  now = toTestDate(time),
  generatedAt = now,
} = {}) => {
  const timetable = buildTimetable(createFeedTables(tables));
  return createSnapshot(
    timetable,
    buildPredictions(timetable, updates, generatedAt),
    now,
  );
};

export const getLines = (stopId, options?) =>
  getBusStop(createTestSnapshot(options), stopId, 'en').lines;

export const getArrivals = (stopId, options?) =>
  getLines(stopId, options).flatMap(({arrivals}) => arrivals);

export const getMinutes = (stopId, options?) =>
  getArrivals(stopId, options).map(({minutes}) => minutes);
