import {createSnapshotCache} from '../../../server/buses/snapshotCache';
import {createStopIndex} from '../../../server/buses/stopIndex';
import {createTestSnapshot, toTestDate} from '../../support/busFeed';

const NEAR_STOP_B = {lat: 30.01, lng: 120, radius: 100};

let state;
let now;
let cache;

const createFeedState = delay => {
  const {timetable, predictions} = createTestSnapshot({
    updates: [{trip: {tripId: 'T1'}, delay}],
    time: '08:01',
  });
  return {timetable, predictions, stopIndex: createStopIndex(timetable)};
};

const getNearbyArrival = time => {
  now = toTestDate(time);
  const {items} = JSON.parse(cache.serializeNearbyStops(NEAR_STOP_B, 'en'));
  return items[0].lines[0].arrivals[0];
};

beforeEach(() => {
  state = createFeedState(120);
  cache = createSnapshotCache(() => state, {now: () => now});
});

test('a new realtime message replaces cached arrivals immediately', () => {
  expect(getNearbyArrival('08:01').minutes).toBe(6);

  state = createFeedState(300);

  expect(getNearbyArrival('08:01').minutes).toBe(9);
});

test('cached arrivals stop being live when the feed is 90 s old', () => {
  expect(getNearbyArrival('08:02:29').live).toBe(true);
  expect(getNearbyArrival('08:02:31').live).toBe(false);
});
