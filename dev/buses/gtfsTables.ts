import type {Datum} from '../../domain/buses/datum';
import {createRecordReader} from '../../domain/buses/gtfs/table';
import {createTimetableBuilder} from '../../domain/buses/gtfs/timetableBuilder';
import {createPredictionsBuilder} from '../../domain/buses/realtime/predictions';
import type {TripUpdate} from '../../domain/buses/realtime/tripUpdate';
import type {Timetable} from '../../domain/buses/timetable';

export type GtfsRecord = (string | number)[];

/** Records by file name. The first record of each file is its header. */
export type GtfsTables = Record<string, Iterable<GtfsRecord>>;

/** An agency on regional time, with one service, `daily`, that runs every day. */
export const DAILY_SERVICE_TABLES: GtfsTables = {
  'agency.txt': [
    ['agency_name', 'agency_url', 'agency_timezone'],
    ['清河公交', 'https://bus.qinghe.example', 'Asia/Shanghai'],
  ],
  'calendar.txt': [
    [
      'service_id',
      'monday',
      'tuesday',
      'wednesday',
      'thursday',
      'friday',
      'saturday',
      'sunday',
      'start_date',
      'end_date',
    ],
    ['daily', 1, 1, 1, 1, 1, 1, 1, '20000101', '20991231'],
  ],
};

export const formatGtfsTime = (seconds: number): string =>
  [Math.floor(seconds / 3600), Math.floor(seconds / 60) % 60, seconds % 60]
    .map(part => String(part).padStart(2, '0'))
    .join(':');

/** Builds a timetable synchronously, without the zip and CSV layers. */
export const buildTimetable = (
  tables: GtfsTables,
  datum: Datum = 'wgs84',
): Timetable => {
  const builder = createTimetableBuilder(datum);
  for (const table of builder.tables) {
    const readRecord = createRecordReader(table);
    [...(tables[table.file] ?? [])].forEach((record, index) =>
      readRecord(record.map(String), index + 1),
    );
  }
  const task = builder.build();
  let step = task.next();
  while (!step.done) {
    step = task.next();
  }
  return step.value;
};

export const buildPredictions = (
  timetable: Timetable,
  updates: TripUpdate[],
  generatedAt: Date,
) => {
  const {predictions, addUpdate} = createPredictionsBuilder(
    timetable,
    generatedAt,
  );
  updates.forEach(addUpdate);
  return predictions;
};
