import type {LocalizedText} from '../../language';
import type {Service} from '../calendar';
import {convertDatum, type Datum} from '../datum';
import type {Route, Stop} from '../timetable';
import type {GtfsRow, GtfsTable} from './table';
import type {TranslateField} from './translations';

const MAX_FREQUENCY_DEPARTURES = 2_000_000;

/** A row of trips.txt. */
export interface TripRecord {
  id: string;
  route: Route;
  serviceId: string;
  directionId: string;
  headsign?: LocalizedText;
  /** The departures that frequencies.txt defines for this trip. */
  startTimes?: Set<number>;
}

/** Reads stops, routes, trips and frequencies. Positions are converted from `datum` to WGS-84. */
export const createNetworkReader = (
  datum: Datum,
  services: Map<string, Service>,
  translateField: TranslateField,
) => {
  const stops = new Map<string, Stop>();
  const routes = new Map<string, Route>();
  const trips = new Map<string, TripRecord>();
  let frequencyDepartureCount = 0;

  const readName = (row: GtfsRow, column: string, recordId: string) => {
    const value = row.getDisplayText(column);
    return value ? translateField(column, value, recordId) : undefined;
  };

  const readStop = (row: GtfsRow) => {
    // Other location types are stations, entrances and nodes, which no trip references.
    if (!['', '0'].includes(row.getText('location_type'))) {
      return;
    }
    const id = row.requireUniqueId('stop_id', stops);
    const name =
      readName(row, 'stop_name', id) ??
      row.reject('stop_name', 'must not be empty');
    const feedPosition = {
      lat: row.requireNumber('stop_lat', -90, 90),
      lng: row.requireNumber('stop_lon', -180, 180),
    };
    const {lat, lng} = convertDatum(feedPosition, datum, 'wgs84');
    stops.set(id, {id, name, lat, lng, routes: []});
  };

  const readRoute = (row: GtfsRow) => {
    const id = row.requireUniqueId('route_id', routes);
    const longName = readName(row, 'route_long_name', id);
    const shortName =
      readName(row, 'route_short_name', id) ??
      longName ??
      row.reject('route_short_name', 'and route_long_name are both empty');
    routes.set(id, {id, shortName, longName, directions: []});
  };

  const readTrip = (row: GtfsRow) => {
    const id = row.requireUniqueId('trip_id', trips);
    trips.set(id, {
      id,
      route: row.requireReference('route_id', routes),
      serviceId: row.requireReference('service_id', services).id,
      directionId: row.getText('direction_id'),
      headsign: readName(row, 'trip_headsign', id),
    });
  };

  const readFrequency = (row: GtfsRow) => {
    const trip = row.requireReference('trip_id', trips);
    const startTime = row.requireTime('start_time');
    const endTime = row.requireTime('end_time');
    const headway = row.requireInteger('headway_secs', 1);
    if (endTime < startTime) {
      row.reject('end_time', 'is before start_time');
    }
    frequencyDepartureCount += (endTime - startTime) / headway;
    if (frequencyDepartureCount > MAX_FREQUENCY_DEPARTURES) {
      row.reject(
        'headway_secs',
        `exceeds the limit of ${MAX_FREQUENCY_DEPARTURES} departures`,
      );
    }
    trip.startTimes ??= new Set();
    for (let time = startTime; time < endTime; time += headway) {
      trip.startTimes.add(time);
    }
  };

  const tables: GtfsTable[] = [
    {
      file: 'stops.txt',
      requiredColumns: ['stop_id', 'stop_name', 'stop_lat', 'stop_lon'],
      readRow: readStop,
    },
    {file: 'routes.txt', requiredColumns: ['route_id'], readRow: readRoute},
    {
      file: 'trips.txt',
      requiredColumns: ['route_id', 'service_id', 'trip_id'],
      readRow: readTrip,
    },
    {
      file: 'frequencies.txt',
      isOptional: true,
      requiredColumns: ['trip_id', 'start_time', 'end_time', 'headway_secs'],
      readRow: readFrequency,
    },
  ];

  return {tables, stops, routes, trips};
};
