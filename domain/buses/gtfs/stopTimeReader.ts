import {getOrCreate} from '../getOrCreate';
import type {PatternStop, Stop} from '../timetable';
import type {TripRecord} from './networkReader';
import {createStopTimeStore, type StopTimeRecord} from './stopTimeStore';
import {MAX_INTEGER, type GtfsRow, type GtfsTable} from './table';
import type {TranslateField} from './translations';

export const STOP_TIMES_FILE = 'stop_times.txt';

/** The value of `pickup_type` and `drop_off_type` that forbids it. */
const NOT_AVAILABLE = '1';

export interface TripStop extends StopTimeRecord {
  patternStop: PatternStop;
}

const readShapeDistance = (row: GtfsRow) => {
  const distance = Math.round(
    parseFloat(row.getText('shape_dist_traveled')) * 1000,
  );
  return distance >= 0 && distance <= MAX_INTEGER ? distance : undefined;
};

export const createStopTimeReader = (
  stops: Map<string, Stop>,
  trips: Map<string, TripRecord>,
  translateField: TranslateField,
) => {
  const store = createStopTimeStore<TripRecord>();
  const patternStops: PatternStop[] = [];
  const patternStopIds = new Map<string, number>();

  /** Rows that differ only in trip and times share one `PatternStop`. */
  const internPatternStop = (row: GtfsRow, tripId: string) => {
    const stop = row.requireReference('stop_id', stops);
    const sequence = row.requireInteger('stop_sequence', 0);
    const allowsPickup = row.getText('pickup_type') !== NOT_AVAILABLE;
    const allowsDropOff = row.getText('drop_off_type') !== NOT_AVAILABLE;
    const headsignText = row.getDisplayText('stop_headsign');
    const key = `${sequence}:${Number(allowsPickup)}${Number(allowsDropOff)}:${stop.id}\n${headsignText}`;
    return getOrCreate(patternStopIds, key, () => {
      const headsign = headsignText
        ? translateField('stop_headsign', headsignText, tripId, `${sequence}`)
        : undefined;
      patternStops.push({
        stop,
        sequence,
        headsign,
        allowsPickup,
        allowsDropOff,
      });
      return patternStops.length - 1;
    });
  };

  const table: GtfsTable = {
    file: STOP_TIMES_FILE,
    requiredColumns: ['trip_id', 'stop_id', 'stop_sequence'],
    readRow(row) {
      // On-demand service has a time window and no arrival time to show.
      if (row.getText('start_pickup_drop_off_window')) {
        return;
      }
      const trip = row.requireReference('trip_id', trips);
      const arrival = row.getTime('arrival_time');
      const departure = row.getTime('departure_time');
      store.addRecord(trip, {
        line: row.line,
        patternStopId: internPatternStop(row, trip.id),
        arrival: arrival ?? departure,
        departure: departure ?? arrival,
        shapeDistance: readShapeDistance(row),
      });
    },
  };

  /** In `stop_sequence` order. */
  const listTripStops = (trip: TripRecord): TripStop[] =>
    store
      .listRecords(trip)
      .map(({line, patternStopId, arrival, departure, shapeDistance}) => ({
        line,
        patternStopId,
        arrival,
        departure,
        shapeDistance,
        patternStop: patternStops[patternStopId] as PatternStop,
      }))
      .sort((a, b) => a.patternStop.sequence - b.patternStop.sequence);

  return {table, listTripStops, getRowCount: store.getRowCount};
};
