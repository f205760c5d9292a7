import fc from 'fast-check';
import {buildTimetable} from '../../../dev/buses/gtfsTables';
import {CITY_CENTER} from '../../../dev/buses/sampleCity';
import {buildSampleTables} from '../../../dev/buses/sampleFeed';
import {convertDatum} from '../../../domain/buses/datum';
import {getDistanceMeters, offsetPosition} from '../../../domain/buses/geo';
import {selectNearbyStops} from '../../../domain/buses/nearby';
import {createStopIndex} from '../../../server/buses/stopIndex';
import {busSettings} from '../../../server/settings/buses';

const positionInTown = fc
  .tuple(
    fc.integer({min: -3500, max: 3500}),
    fc.integer({min: -3500, max: 3500}),
  )
  .map(([east, north]) => offsetPosition(CITY_CENTER, east, north));

const getHaversineMeters = (a, b) => {
  const toRadians = degrees => (degrees * Math.PI) / 180;
  const haversine =
    Math.sin(toRadians(b.lat - a.lat) / 2) ** 2 +
    Math.cos(toRadians(a.lat)) *
      Math.cos(toRadians(b.lat)) *
      Math.sin(toRadians(b.lng - a.lng) / 2) ** 2;
  return 2 * 6_371_009 * Math.asin(Math.sqrt(haversine));
};

test('a known GCJ-02 position converts to within 10 m of its WGS-84 position', () => {
  const converted = convertDatum(
    {lat: 30.271771, lng: 120.159794},
    'gcj02',
    'wgs84',
  );
  expect(
    getDistanceMeters({lat: 30.2741, lng: 120.1551}, converted),
  ).toBeLessThan(10);
});

test('BD-09 is about 0.006° north and 0.0065° east of GCJ-02', () => {
  const {lat, lng} = convertDatum(CITY_CENTER, 'gcj02', 'bd09');
  expect([lat - CITY_CENTER.lat, lng - CITY_CENTER.lng]).toEqual([
    expect.closeTo(0.006, 3),
    expect.closeTo(0.0065, 3),
  ]);
});

test('distances up to 5 km are within 1 m of the haversine formula', () => {
  const property = fc.property(positionInTown, position => {
    const error =
      getDistanceMeters(CITY_CENTER, position) -
      getHaversineMeters(CITY_CENTER, position);
    expect(Math.abs(error)).toBeLessThan(1);
  });
  fc.assert(property, {seed: 5});
});

test('the spatial index returns the same stops as a linear scan', () => {
  const timetable = buildTimetable(buildSampleTables());
  const stopIndex = createStopIndex(timetable);
  const toIds = results => results.map(({stop}) => stop.id);
  const property = fc.property(
    positionInTown,
    fc.integer({min: 1, max: 5000}),
    (position, radius) => {
      expect(toIds(stopIndex.findNearbyStops(position, radius))).toEqual(
        toIds(
          selectNearbyStops([...timetable.stops.values()], position, radius),
        ),
      );
    },
  );
  fc.assert(property, {seed: 5});
});

describe('REGION_BOUNDS', () => {
  const parseBounds = REGION_BOUNDS =>
    busSettings.safeParse({
      GTFS_URL: 'https://bus.example/gtfs.zip',
      REGION_BOUNDS,
    });

  test.each(['29 119 31.5 121', '29, 119, 31.5, 121'])(
    '%j is accepted',
    text => {
      expect(parseBounds(text).data.regionBounds).toEqual({
        south: 29,
        west: 119,
        north: 31.5,
        east: 121,
      });
    },
  );

  test.each(['29 119 31', '119 29 121 31', '31 119 29 121', 'a b c d'])(
    '%j is rejected with the expected format',
    text => {
      expect(parseBounds(text).error.issues[0].message).toContain(
        'south west north east',
      );
    },
  );
});
