import {expireLine} from '../../../domain/buses/freshness';
import {TRIP_DELETED} from '../../../domain/buses/realtime/tripUpdate';
import {
  createStopTimes,
  getArrivals,
  getLines,
  getMinutes,
  toEpochSeconds,
  toRecords,
  toTestDate,
} from '../../support/busFeed';

const createUpdate = (...stopTimeUpdate) => ({
  trip: {tripId: 'T1'},
  stopTimeUpdate,
});
const createDelay = (stopId, delay) => ({stopId, arrival: {delay}});

/** The minutes at B, C, D and E at 08:01. By the timetable they are 4, 9, 14 and 19. */
const summarizeTrip = (update, options = {}) =>
  [...'BCDE'].map(stopId =>
    getArrivals(stopId, {updates: [update], ...options})
      .map(({minutes, live}) => `${minutes}${live ? ' live' : ''}`)
      .join(),
  );

const TIMETABLE = ['4', '9', '14', '19'];

describe('stop time updates', () => {
  test('a delay carries forward and not backward', () => {
    expect(summarizeTrip(createUpdate(createDelay('C', 120)))).toEqual([
      '4',
      '11 live',
      '16 live',
      '21 live',
    ]);
  });

  test('a later update replaces the carried delay', () => {
    const update = createUpdate(createDelay('B', 180), createDelay('D', 0));
    expect(summarizeTrip(update)).toEqual([
      '7 live',
      '12 live',
      '14 live',
      '19 live',
    ]);
  });

  test('the departure delay is the one that carries forward', () => {
    const update = createUpdate({
      ...createDelay('B', 0),
      departure: {delay: 60},
    });
    expect(summarizeTrip(update)).toEqual([
      '4 live',
      '10 live',
      '15 live',
      '20 live',
    ]);
  });

  test('an absolute time takes precedence over a delay', () => {
    const update = createUpdate({
      stopSequence: 40,
      arrival: {delay: 0, time: toEpochSeconds('08:18')},
    });
    expect(summarizeTrip(update)).toEqual(['4', '9', '17 live', '22 live']);
  });

  test('a SKIPPED stop has no arrival, and the delay carries past it', () => {
    const update = createUpdate(createDelay('B', 60), {
      stopId: 'C',
      scheduleRelationship: 'SKIPPED',
    });
    expect(summarizeTrip(update)).toEqual(['5 live', '', '15 live', '20 live']);
  });

  test('a SKIPPED stop alone makes no other stop live', () => {
    const update = createUpdate({stopId: 'C', scheduleRelationship: 'SKIPPED'});
    expect(summarizeTrip(update)).toEqual(['4', '', '14', '19']);
  });

  test('NO_DATA restores the timetable until the next prediction', () => {
    const update = createUpdate(
      createDelay('B', 60),
      {stopId: 'C', scheduleRelationship: 'NO_DATA'},
      createDelay('E', 120),
    );
    expect(summarizeTrip(update)).toEqual(['5 live', '9', '14', '21 live']);
  });

  test('a trip-level delay applies until the first stop update', () => {
    const update = {...createUpdate(createDelay('D', 0)), delay: 60};
    expect(summarizeTrip(update)).toEqual([
      '5 live',
      '10 live',
      '14 live',
      '19 live',
    ]);
  });

  test('stop_id wins when stop_sequence names another stop', () => {
    const update = createUpdate({...createDelay('D', 60), stopSequence: 35});
    expect(summarizeTrip(update)).toEqual(['4', '9', '15 live', '20 live']);
  });

  test('stop_sequence selects the visit on a loop', () => {
    const tables = createStopTimes(
      'T1,A,1,08:00:00',
      'T1,B,2,08:05:00',
      'T1,C,3,08:10:00',
      'T1,B,4,08:15:00',
      'T1,A,5,08:20:00',
    );
    const updates = [createUpdate({...createDelay('B', 120), stopSequence: 4})];
    expect(getMinutes('B', {tables, updates})).toEqual([4, 16]);
  });

  test('a time in milliseconds is ignored', () => {
    const update = createUpdate({
      stopId: 'B',
      arrival: {time: toTestDate('08:06').getTime()},
    });
    expect(summarizeTrip(update)).toEqual(TIMETABLE);
  });

  test('a late bus is listed after its scheduled time has passed', () => {
    const updates = [createUpdate(createDelay('B', 1800))];
    expect(getArrivals('D', {updates, time: '08:30'})).toMatchObject([
      {stopsAway: 3, minutes: 15, live: true},
    ]);
  });

  test('an early bus is not listed at a stop that it has passed', () => {
    const updates = [createUpdate(createDelay('C', -420))];
    expect(getArrivals('B', {updates, time: '08:04'})).toEqual([]);
  });
});

describe('trip matching', () => {
  const DELAYED = ['5 live', '10 live', '15 live', '20 live'];

  test.each(['CANCELED', TRIP_DELETED])(
    'schedule relationship %s removes the trip',
    scheduleRelationship => {
      expect(
        summarizeTrip({trip: {tripId: 'T1', scheduleRelationship}}),
      ).toEqual(['', '', '', '']);
    },
  );

  test('a cancellation for another date does not apply today', () => {
    const trip = {
      tripId: 'T1',
      startDate: '20270108',
      scheduleRelationship: 'CANCELED',
    };
    expect(summarizeTrip({trip})).toEqual(TIMETABLE);
  });

  test('an unknown trip is ignored', () => {
    expect(summarizeTrip({trip: {tripId: 'T404'}, delay: 60})).toEqual(
      TIMETABLE,
    );
  });

  test('a trip is identified by route, direction and start time when trip_id is absent', () => {
    const trip = {
      routeId: 'R1',
      directionId: 0,
      startTime: '08:00:00',
      startDate: '20270107',
    };
    expect(summarizeTrip({trip, delay: 60})).toEqual(DELAYED);
  });

  test('without trip_id, a trip of an inactive service is not matched', () => {
    const tables = {
      'calendar_dates.txt': toRecords(
        'service_id,date,exception_type',
        'holiday,20270101,1',
      ),
      'trips.txt': toRecords(
        'route_id,service_id,trip_id,direction_id',
        'R1,holiday,T0,0',
        'R1,daily,T1,0',
      ),
      ...createStopTimes(
        'T0,A,1,08:00:00',
        'T0,B,2,08:30:00',
        'T1,A,1,08:00:00',
        'T1,B,2,08:05:00',
      ),
    };
    const trip = {
      routeId: 'R1',
      directionId: 0,
      startTime: '08:00:00',
      startDate: '20270107',
    };
    expect(getMinutes('B', {tables, updates: [{trip, delay: 60}]})).toEqual([
      5,
    ]);
  });

  test('without start_date, an update after midnight applies to the previous service day', () => {
    const tables = createStopTimes('T1,A,1,23:55:00', 'T1,B,2,24:10:00');
    const updates = [createUpdate(createDelay('B', 120))];
    expect(getMinutes('B', {tables, updates, time: '00:05'})).toEqual([7]);
  });

  test('a frequency-based update replaces only the nearest departure', () => {
    const tables = {
      'frequencies.txt': toRecords(
        'trip_id,start_time,end_time,headway_secs',
        'T1,08:00:00,09:00:00,600',
      ),
    };
    const updates = [{trip: {tripId: 'T1', startTime: '08:12:00'}, delay: 0}];
    expect(getMinutes('B', {tables, updates})).toEqual([4, 16, 24]);
  });

  test('a DUPLICATED trip runs in addition to the original', () => {
    const update = {
      trip: {tripId: 'T1', scheduleRelationship: 'DUPLICATED'},
      tripProperties: {startDate: '20270107', startTime: '08:30:00'},
    };
    expect(getMinutes('B', {updates: [update]})).toEqual([4, 34]);
  });
});

describe('freshness', () => {
  const update = createUpdate(createDelay('B', 60));

  test('a feed that is 90 s old is live', () => {
    expect(
      summarizeTrip(update, {generatedAt: toTestDate('07:59:30')}),
    ).toContain('5 live');
  });

  test.each([
    ['91 s old', '07:59:29'],
    ['dated in the future', '08:10'],
  ])('a feed that is %s is ignored', (_, time) => {
    expect(summarizeTrip(update, {generatedAt: toTestDate(time)})).toEqual(
      TIMETABLE,
    );
  });

  test('an old vehicle report in a fresh feed is not live', () => {
    expect(
      summarizeTrip({...update, timestamp: toEpochSeconds('07:50')}),
    ).toEqual(TIMETABLE);
  });

  test('an expired response keeps a future arrival without its live flag', () => {
    const [line] = getLines('B', {updates: [update]});
    expect(expireLine(line, toTestDate('08:03')).arrivals).toMatchObject([
      {live: false},
    ]);
  });

  test('an expired response drops a past arrival', () => {
    const [line] = getLines('B', {updates: [update]});
    expect(expireLine(line, toTestDate('08:07')).arrivals).toEqual([]);
  });
});
