import fc from 'fast-check';
import {formatGtfsTime} from '../../../dev/buses/gtfsTables';
import {getBusLine} from '../../../domain/buses/lines';
import {getBusStop} from '../../../domain/buses/stops';
import {
  createStopTimes,
  createTestSnapshot,
  getArrivals,
  getLines,
  getMinutes,
  STOP_TIMES_HEADER,
  toRecords,
  toTestDate,
} from '../../support/busFeed';

const createCalendar = row => ({
  'calendar.txt': toRecords(
    'service_id,monday,tuesday,wednesday,thursday,friday,saturday,sunday,start_date,end_date',
    row,
  ),
});

const createCalendarDates = row => ({
  'calendar_dates.txt': toRecords('service_id,date,exception_type', row),
});

const LOS_ANGELES = {
  'agency.txt': toRecords('agency_timezone', 'America/Los_Angeles'),
};

describe('scheduled arrivals', () => {
  test('stopsAway counts stops, not stop_sequence values', () => {
    expect(getArrivals('D', {time: '08:06'})).toEqual([
      {
        stopsAway: 2,
        minutes: 9,
        live: false,
        departed: true,
        arrivesAt: '2027-01-07T00:15:00.000Z',
      },
    ]);
  });

  test('a trip that has not started is counted from its first stop', () => {
    expect(getArrivals('C', {time: '07:50'})).toMatchObject([
      {stopsAway: 2, minutes: 20, departed: false},
    ]);
  });

  test('a bus between its arrival and departure is 0 stops and 0 minutes away', () => {
    const tables = createStopTimes(
      'T1,A,1,08:00:00',
      'T1,B,2,08:05:00,08:15:00',
      'T1,C,3,08:20:00',
    );
    expect(getArrivals('B', {tables, time: '08:10'})).toMatchObject([
      {stopsAway: 0, minutes: 0},
    ]);
  });

  test('after the last bus, the next service is on the following day', () => {
    expect(getLines('B', {time: '08:06'})).toMatchObject([
      {arrivals: [], nextServiceAt: '2027-01-08T00:05:00.000Z'},
    ]);
  });

  test('a time past 24:00 belongs to the previous service day', () => {
    const tables = {
      ...createCalendar('daily,0,0,1,0,0,0,0,20270101,20271231'),
      ...createStopTimes('T1,A,1,23:55:00', 'T1,B,2,25:10:00'),
    };
    expect(getMinutes('B', {tables, time: '01:00'})).toEqual([10]);
  });

  test('blank times are interpolated by shape_dist_traveled', () => {
    const tables = {
      'stop_times.txt': toRecords(
        `${STOP_TIMES_HEADER},shape_dist_traveled`,
        'T1,A,1,08:00:00,,0',
        'T1,B,2,,,1.5',
        'T1,C,3,08:20:00,,2',
      ),
    };
    expect(getMinutes('B', {tables, time: '08:00'})).toEqual([15]);
  });

  test('without a shape, blank times are interpolated by straight-line distance', () => {
    const tables = createStopTimes(
      'T1,A,1,08:00:00',
      'T1,B,2,,',
      'T1,C,3',
      'T1,D,4,08:20:00',
    );
    expect(
      ['B', 'C'].map(id => getMinutes(id, {tables, time: '08:00'})),
    ).toEqual([[5], [10]]);
  });

  test('frequencies repeat a trip until, but not at, end_time', () => {
    const tables = {
      'frequencies.txt': toRecords(
        'trip_id,start_time,end_time,headway_secs',
        'T1,6:00:00,6:30:00,900',
      ),
    };
    expect(getMinutes('B', {tables, time: '06:00'})).toEqual([5, 20]);
  });

  test('a loop lists both visits to a stop', () => {
    const tables = createStopTimes(
      'T1,A,1,08:00:00',
      'T1,B,2,08:05:00',
      'T1,C,3,08:10:00',
      'T1,B,4,08:15:00',
      'T1,A,5,08:20:00',
    );
    expect(getArrivals('B', {tables})).toMatchObject([
      {stopsAway: 1, minutes: 4},
      {stopsAway: 3, minutes: 14},
    ]);
  });

  test('the last stop of a trip is drop-off only', () => {
    expect(getLines('E')).toMatchObject([{dropOffOnly: true}]);
  });

  test('a stop with neither pickup nor drop-off is not served', () => {
    const tables = {
      'stop_times.txt': toRecords(
        `${STOP_TIMES_HEADER},pickup_type,drop_off_type`,
        'T1,A,1,08:00:00',
        'T1,B,2,08:05:00,,1,1',
        'T1,C,3,08:10:00',
      ),
    };
    expect(getLines('B', {tables})).toEqual([]);
  });

  test('arrivals equal a brute-force scan of the trips, in any row order', () => {
    const trip = fc.record({
      start: fc.integer({min: 0, max: 30 * 3600}),
      duration: fc.integer({min: 1, max: 7200}),
    });
    const property = fc.property(
      fc.array(trip, {minLength: 1, maxLength: 60, size: 'max'}),
      fc.integer({min: 0, max: 86_399}),
      (trips, timeOfDay) => {
        const tables = {
          'trips.txt': toRecords(
            'route_id,service_id,trip_id',
            ...trips.map((_, index) => `R1,daily,T${index}`),
          ),
          ...createStopTimes(
            ...trips.map(
              ({start, duration}, index) =>
                `T${index},B,2,${formatGtfsTime(start + duration)}`,
            ),
            ...trips.map(
              ({start}, index) => `T${index},A,1,${formatGtfsTime(start)}`,
            ),
          ),
        };
        const expectedMinutes = trips
          .flatMap(({start, duration}) =>
            [-1, 0, 1].map(day => day * 86_400 + start + duration - timeOfDay),
          )
          .filter(seconds => seconds >= 0 && seconds <= 3 * 3600)
          .sort((a, b) => a - b)
          .slice(0, 3)
          .map(seconds => Math.round(seconds / 60));
        expect(
          getMinutes('B', {tables, now: toTestDate(formatGtfsTime(timeOfDay))}),
        ).toEqual(expectedMinutes);
      },
    );
    fc.assert(property, {seed: 5, numRuns: 60});
  });
});

describe('calendar', () => {
  test.each([
    ['a weekday that is off', 'daily,1,1,1,0,1,1,1,20270101,20271231'],
    ['a date before start_date', 'daily,1,1,1,1,1,1,1,20270108,20271231'],
    ['a date after end_date', 'daily,1,1,1,1,1,1,1,20260101,20270106'],
  ])('%s has no service', (_, row) => {
    expect(getArrivals('B', {tables: createCalendar(row)})).toEqual([]);
  });

  test('start_date and end_date are inclusive', () => {
    const tables = createCalendar('daily,1,1,1,1,1,1,1,20270107,20270107');
    expect(getMinutes('B', {tables})).toEqual([4]);
  });

  test('calendar_dates removes a date', () => {
    expect(
      getArrivals('B', {tables: createCalendarDates('daily,20270107,2')}),
    ).toEqual([]);
  });

  test('calendar_dates defines a service without calendar.txt', () => {
    const tables = {
      'calendar.txt': [],
      ...createCalendarDates('daily,20270107,1'),
    };
    expect(getMinutes('B', {tables})).toEqual([4]);
  });

  test('times are in the agency’s time zone', () => {
    expect(
      getMinutes('B', {
        tables: LOS_ANGELES,
        now: new Date('2027-01-07T08:01-08:00'),
      }),
    ).toEqual([4]);
  });

  test.each(['2027-03-14T08:01-07:00', '2027-11-07T08:01-08:00'])(
    'times are correct after the daylight saving transition of %s',
    instant => {
      expect(
        getMinutes('B', {tables: LOS_ANGELES, now: new Date(instant)}),
      ).toEqual([4]);
    },
  );
});

describe('lines', () => {
  const getDirections = (options?) =>
    getBusLine(createTestSnapshot(options), 'R1', 'en').directions;

  const createTwoTrips = (...secondTripRows) => ({
    'trips.txt': toRecords(
      'route_id,service_id,trip_id',
      'R1,daily,T1',
      'R1,daily,T2',
    ),
    ...createStopTimes(
      'T1,A,1,09:00:00',
      'T1,B,2,09:05:00',
      'T1,E,3,09:10:00',
      ...secondTripRows,
    ),
  });

  test('a direction lists its stops in order', () => {
    expect(getDirections()[0].stops.map(({id}) => id)).toEqual([...'ABCDE']);
  });

  test('a bus between two stops is placed at the stop it approaches', () => {
    expect(getDirections({time: '08:06'})[0].buses).toEqual([
      {stopIndex: 2, atStop: false, live: false},
    ]);
  });

  test.each(['07:59', '08:21'])('no bus is on the line at %s', time => {
    expect(getDirections({time})[0].buses).toEqual([]);
  });

  test('a short trip is placed on the full stop list', () => {
    const tables = createTwoTrips('T2,B,1,08:00:00', 'T2,E,2,08:05:00');
    expect(getDirections({tables})).toMatchObject([{buses: [{stopIndex: 2}]}]);
  });

  test('a branch with the same headsign is named by its distinct stop', () => {
    const tables = createTwoTrips(
      'T2,A,1,08:00:00',
      'T2,C,2,08:05:00',
      'T2,E,3,08:10:00',
    );
    expect(getDirections({tables}).map(({via}) => via)).toEqual([
      undefined,
      'Cedar',
    ]);
  });
});

test('stops that share a name are distinguished by the following stop', () => {
  const tables = {
    'stops.txt': toRecords(
      'stop_id,stop_name,stop_lat,stop_lon',
      'A,Market,30,120',
      'B,Birch,30.01,120',
      'C,Market,30,120.001',
    ),
    ...createStopTimes('T1,A,1,08:00:00', 'T1,B,2,08:05:00'),
  };
  expect(getBusStop(createTestSnapshot({tables}), 'A', 'en').towards).toBe(
    'Birch',
  );
});
