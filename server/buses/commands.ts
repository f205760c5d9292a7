import {readFile} from 'node:fs/promises';
import {parseArgs} from 'node:util';
import {z} from 'zod';
import {getDateRange} from '../../domain/buses/calendar';
import {DATUMS} from '../../domain/buses/datum';
import {createSnapshot, type Snapshot} from '../../domain/buses/snapshot';
import {toBusStop} from '../../domain/buses/stops';
import type {Timetable} from '../../domain/buses/timetable';
import type {Command} from '../cli/command';
import {downloadFeed, type FeedKind} from '../upstream/transitAgency';
import {parseRealtime} from './parseRealtime';
import {parseTimetable} from './parseTimetable';

const checkFeedOptions = z.object({
  source: z.string('The path or URL of a GTFS zip is required'),
  realtime: z.string().optional(),
  datum: z
    .enum(DATUMS, `--datum must be one of ${DATUMS.join(', ')}`)
    .default('wgs84'),
  stop: z.string().optional(),
  at: z.iso
    .datetime({
      offset: true,
      error:
        '--at must be an ISO 8601 time with an offset, such as 2027-01-07T08:00:00+08:00',
    })
    .optional(),
});

const parseOptions = (args: string[]) => {
  const {values, positionals} = parseArgs({
    args,
    allowPositionals: true,
    options: {
      realtime: {type: 'string'},
      datum: {type: 'string'},
      stop: {type: 'string'},
      at: {type: 'string'},
    },
  });
  const {data, error} = checkFeedOptions.safeParse({
    ...values,
    source: positionals[0],
  });
  if (error) {
    throw new Error(error.issues.map(({message}) => message).join('\n'));
  }
  return data;
};

const readSource = (kind: FeedKind, source: string) =>
  /^https?:\/\//.test(source) ? downloadFeed(kind, source) : readFile(source);

const getTimeZone = ({calendar}: Timetable) =>
  calendar.offsetFormat.resolvedOptions().timeZone;

const printTimetableSummary = (timetable: Timetable) => {
  const {stops, routes, trips, stopTimeCount} = timetable;
  const {firstDate, lastDate} = getDateRange(timetable.calendar);
  console.log(
    `Timetable: ${stops.size} stops, ${routes.size} lines, ${trips.size} trips, ${stopTimeCount} stop times`,
  );
  console.log(
    `Calendar: ${firstDate} to ${lastDate}, ${getTimeZone(timetable)}`,
  );
};

const printArrivals = (snapshot: Snapshot, stopId: string) => {
  const stop = snapshot.timetable.stops.get(stopId);
  if (!stop) {
    throw new Error(`stop_id ${JSON.stringify(stopId)} is not in stops.txt`);
  }
  // The Swedish locale formats as `YYYY-MM-DD HH:mm:ss`.
  const formatLocalTime = (instant: string) =>
    new Date(instant).toLocaleString('sv', {
      timeZone: getTimeZone(snapshot.timetable),
    });
  const {name, lat, lng, lines} = toBusStop(snapshot, stop, 'zh');
  console.log(
    `Stop: ${JSON.stringify(name)} (${lat}, ${lng}) at ${formatLocalTime(snapshot.asOf)}`,
  );
  const rows = lines.flatMap(({line, headsign, dropOffOnly, arrivals}) =>
    arrivals.map(({arrivesAt, minutes, stopsAway, live}) => ({
      line,
      headsign,
      time: formatLocalTime(arrivesAt),
      minutes,
      stopsAway,
      live,
      boarding: !dropOffOnly,
    })),
  );
  if (rows.length > 0) {
    console.table(rows);
  } else {
    console.log('No arrivals');
  }
};

const checkFeed = async (args: string[]) => {
  const {source, realtime, datum, stop, at} = parseOptions(args);
  const now = at ? new Date(at) : new Date();
  const timetable = await parseTimetable(
    await readSource('timetable', source),
    datum,
  );
  printTimetableSummary(timetable);

  const updates = realtime
    ? await parseRealtime(
        await readSource('realtime', realtime),
        timetable,
        now,
      )
    : undefined;
  const snapshot = createSnapshot(timetable, updates?.predictions, now);
  if (updates) {
    const {matchedCount, updateCount, predictions} = updates;
    const freshness = snapshot.predictions ? 'fresh' : 'stale, so ignored';
    console.log(
      `Realtime: ${matchedCount} of ${updateCount} trip updates match, generated ${predictions.generatedAt.toISOString()} (${freshness})`,
    );
  }
  if (stop) {
    printArrivals(snapshot, stop);
  }
};

export const busCommands: Record<string, Command> = {
  'check-bus-feed': {
    usage: `<zip path or URL> [--realtime <path or URL>] [--datum ${DATUMS.join('|')}] [--stop <stop_id>] [--at <ISO time>]`,
    summary: 'Validate a GTFS feed and print a stop’s arrivals at a given time',
    run: checkFeed,
  },
};
