import {
  encodeGtfsZip,
  encodeTripUpdates,
} from '../../../dev/buses/feedEncoding';
import {buildTimetable} from '../../../dev/buses/gtfsTables';
import {TRIP_DELETED} from '../../../domain/buses/realtime/tripUpdate';
import {createSnapshot} from '../../../domain/buses/snapshot';
import {getBusStop} from '../../../domain/buses/stops';
import {parseRealtime} from '../../../server/buses/parseRealtime';
import {parseTimetable} from '../../../server/buses/parseTimetable';
import {
  createFeedTables,
  createStopTimes,
  toRecords,
  toTestDate,
} from '../../support/busFeed';

const STOPS_HEADER = 'stop_id,stop_name,stop_lat,stop_lon';

const parseFiles = async files =>
  parseTimetable(await encodeGtfsZip(files), 'wgs84');

const parseStopsFile = content =>
  parseFiles(
    createFeedTables({
      'stops.txt': Buffer.from(content),
      ...createStopTimes('T1,A,1,08:00:00', 'T1,B,2,08:05:00'),
    }),
  );

describe('accepted timetables', () => {
  test.each([
    [
      'a byte order mark',
      `\ufeff"stop_id",stop_name,stop_lat,stop_lon\nA,甲,30,120\nB,鼓楼,31,120\n`,
    ],
    ['CRLF', `${STOPS_HEADER}\r\nA,甲,30,120\r\nB,鼓楼,31,120\r\n`],
    ['mixed line endings', `${STOPS_HEADER}\r\nA,甲,30,120\nB,鼓楼,31,120`],
    [
      'short rows',
      `${STOPS_HEADER},zone_id,location_type\nA,甲,30,120\nB,鼓楼,31,120,`,
    ],
    ['blank rows', `${STOPS_HEADER}\n\nA,甲,30,120\n,,,\nB,鼓楼,31,120\n\n`],
    [
      'padded values',
      'stop_id, stop_name, stop_lat, stop_lon\nA, 甲, 30, 120\nB , 鼓楼 , 31, 120',
    ],
    [
      'reordered columns',
      'stop_lon,stop_lat,stop_name,stop_id\n120,30,甲,A\n120,31,鼓楼,B',
    ],
    [
      'quoted values',
      `${STOPS_HEADER}\nA,"甲, ""北""",30,120\n"B","鼓楼","31","120"`,
    ],
  ])('a file with %s is read', async (_, content) => {
    const {stops} = await parseStopsFile(content);
    expect(stops.get('B')).toMatchObject({
      name: {zh: '鼓楼'},
      lat: 31,
      lng: 120,
    });
  });

  test('files inside a directory of the zip are read', async () => {
    const files = Object.entries(createFeedTables()).map(([name, records]) => [
      `feed/${name}`,
      records,
    ]);
    expect((await parseFiles(Object.fromEntries(files))).stops.size).toBe(5);
  });
});

describe('rejected timetables', () => {
  test.each([
    ['T1,X,2,08:05:00', 'stop_id "X" is not defined in the feed'],
    ['T9,B,2,08:05:00', 'trip_id "T9" is not defined in the feed'],
    ['T1,B,2,08:65:00', 'arrival_time "08:65:00" is not a time'],
    ['T1,B,2.5,08:05:00', 'stop_sequence "2.5" is not an integer'],
    ['T1,B,1,08:05:00', 'stop_sequence 1 is a duplicate'],
    [
      'T1,B,2,07:55:00',
      'arrival_time is before departure_time at the previous stop',
    ],
    ['T1,B,2,08:05:00,08:04:00', 'departure_time is before arrival_time'],
    ['T1,B,2', 'arrival_time is required at the first and last stop'],
  ])(
    'the stop time %s is reported with its file, line and cause',
    async (row, cause) => {
      await expect(
        parseFiles(createFeedTables(createStopTimes('T1,A,1,08:00:00', row))),
      ).rejects.toThrow(`stop_times.txt line 3: ${cause}`);
    },
  );

  test.each([
    [
      'stops.txt',
      [STOPS_HEADER, 'A,Alder,120,30'],
      'line 2: stop_lat "120" is not a number from -90 to 90',
    ],
    [
      'stops.txt',
      [STOPS_HEADER, 'A,Alder,,120'],
      'line 2: stop_lat "" must not be empty',
    ],
    [
      'stops.txt',
      [STOPS_HEADER, 'A,Alder,30,120', 'A,Ash,30,120'],
      'line 3: stop_id "A" is a duplicate',
    ],
    [
      'stops.txt',
      ['stop_id,stop_name,stop_lat'],
      'line 1: column stop_lon is missing',
    ],
    [
      'agency.txt',
      ['agency_timezone', 'Asia/Qinghe'],
      'line 2: agency_timezone "Asia/Qinghe" is not an IANA time zone',
    ],
    [
      'trips.txt',
      ['route_id,service_id,trip_id', 'R1,never,T1'],
      'line 2: service_id "never" is not defined',
    ],
    [
      'frequencies.txt',
      ['trip_id,start_time,end_time,headway_secs', 'T1,6:00:00,7:00:00,0'],
      'line 2: headway_secs "0"',
    ],
    [
      'calendar_dates.txt',
      ['service_id,date,exception_type', 'daily,2027-01-07,1'],
      'line 2: date "2027-01-07" is not a date',
    ],
  ])('%s with %j is rejected', async (file, lines, message) => {
    await expect(
      parseFiles(createFeedTables({[file]: toRecords(...lines)})),
    ).rejects.toThrow(`${file} ${message}`);
  });

  test('the reported line counts blank lines and quoted line breaks', async () => {
    await expect(
      parseStopsFile(
        `${STOPS_HEADER}\r\n\r\nB,"乙\r\n站",30,120\r\nA,甲,north,120\r\n`,
      ),
    ).rejects.toThrow('stops.txt line 5: stop_lat');
  });

  test('a name in GBK is rejected', async () => {
    const content = Buffer.from(
      `${STOPS_HEADER}\nA,\xb9\xc4\xc2\xa5,30,120`,
      'latin1',
    );
    await expect(parseStopsFile(content)).rejects.toThrow(
      /stops.txt line 2: stop_name .* is not UTF-8/,
    );
  });

  test('an unclosed quote is rejected', async () => {
    await expect(
      parseStopsFile(`${STOPS_HEADER}\nA,"甲,30,120`),
    ).rejects.toThrow('stops.txt line 2: Quote Not Closed');
  });

  test('a missing file is rejected', async () => {
    const files = createFeedTables();
    delete files['trips.txt'];
    await expect(parseFiles(files)).rejects.toThrow(
      'trips.txt: the file is missing',
    );
  });

  test('a feed without stop times is rejected', async () => {
    await expect(
      parseFiles(createFeedTables(createStopTimes())),
    ).rejects.toThrow('stop_times.txt: no trip has two or more stops');
  });

  test('a truncated zip is rejected', async () => {
    const zip = await encodeGtfsZip(createFeedTables());
    await expect(parseTimetable(zip.subarray(0, 200), 'wgs84')).rejects.toThrow(
      /^zip archive: /,
    );
  });
});

describe('GTFS-Realtime decoding', () => {
  const timetable = buildTimetable(createFeedTables());
  const now = toTestDate('08:01');

  const decodeArrivals = async update => {
    const {predictions} = await parseRealtime(
      encodeTripUpdates([update], now),
      timetable,
      now,
    );
    return getBusStop(createSnapshot(timetable, predictions, now), 'B', 'en')
      .lines[0].arrivals;
  };

  test.each([
    ['an explicit delay of 0 is live', {delay: 0}, true],
    ['an absent delay is not live', {uncertainty: 30}, false],
  ])('%s', async (_, arrival, live) => {
    const update = {
      trip: {tripId: 'T1'},
      stopTimeUpdate: [{stopId: 'B', arrival}],
    };
    expect(await decodeArrivals(update)).toMatchObject([{minutes: 4, live}]);
  });

  test('DELETED, which the bindings do not define, removes the trip', async () => {
    expect(
      await decodeArrivals({
        trip: {tripId: 'T1', scheduleRelationship: TRIP_DELETED},
      }),
    ).toEqual([]);
  });

  test('a feed without a timestamp is dated when it was received', async () => {
    const {predictions} = await parseRealtime(
      encodeTripUpdates([]),
      timetable,
      now,
    );
    expect(predictions.generatedAt).toEqual(now);
  });

  test.each(['', '<html>Sign in</html>'])(
    'the body %j is rejected',
    async body => {
      await expect(
        parseRealtime(Buffer.from(body), timetable, now),
      ).rejects.toThrow('Invalid GTFS-Realtime feed');
    },
  );
});
