import {
  encodeGtfsZip,
  encodeTripUpdates,
} from '../../../dev/buses/feedEncoding';
import {listenOnLoopback} from '../../../dev/fakeServer/listen';
import {busEndpoints} from '../../../domain/buses/endpoints';
import {addDays, DAY, MINUTE, parseRegionalTime} from '../../../domain/time';
import {
  createFeedTables,
  createStopTimes,
  toRecords,
} from '../../support/busFeed';
import {startTestStack} from '../../support/testStack';
import {waitUntil} from '../../support/waitUntil';

const PHONE_POSITION = {lat: 30.2741, lng: 120.1551};

/** In GCJ-02. Stop B is at `PHONE_POSITION`, and stop C is outside `REGION_BOUNDS`. */
const createZip = ({stopName = 'Birch', lastStopId = 'C', ...overrides} = {}) =>
  encodeGtfsZip(
    createFeedTables({
      'stops.txt': toRecords(
        'stop_id,stop_name,stop_lat,stop_lon',
        '站/A 1,Alder,30.25,120.15',
        `B,${stopName},30.271771,120.159794`,
        `${lastStopId},Cedar,31.5,120.16`,
      ),
      ...createStopTimes(
        'T1,站/A 1,1,08:00:00',
        'T1,B,2,08:10:00',
        `T1,${lastStopId},3,09:00:00`,
      ),
      ...overrides,
    }),
  );

const agency = {zip: undefined, realtime: undefined, requestCounts: {}};
let listener;
let stack;
let responsesWithoutTimetable;

const getStop = (id = 'B') => stack.guestApi.buses.getStop({id});
const getNextArrival = async () => (await getStop()).lines[0].arrivals[0];
const fetchPath = path => fetch(stack.apiUrl + path);
const waitForLog = text =>
  waitUntil(() => expect(stack.logLines.join()).toContain(text));

beforeAll(async () => {
  listener = await listenOnLoopback(0, (req, res) => {
    const feed = req.url.slice(1);
    agency.requestCounts[feed] = (agency.requestCounts[feed] ?? 0) + 1;
    res.writeHead(agency[feed] ? 200 : 503).end(agency[feed]);
  });
  stack = await startTestStack({
    GTFS_URL: `${listener.url}/zip`,
    GTFS_REALTIME_URL: `${listener.url}/realtime`,
    GTFS_DATUM: 'gcj02',
    REGION_BOUNDS: '30 120 31 121',
  });
  responsesWithoutTimetable = {
    stop: await fetchPath('/buses/stops/B'),
    search: await fetchPath('/search?q=1'),
  };
});

beforeEach(async () => {
  const date = addDays(await stack.getToday(), 1);
  agency.zip = await createZip();
  agency.realtime = encodeTripUpdates(
    [{trip: {tripId: 'T1'}, delay: 120}],
    parseRegionalTime(date, '08:01'),
  );
  await stack.setClock(date, '08:01');
  await waitUntil(async () =>
    expect(await getStop()).toMatchObject({
      name: 'Birch',
      lines: [{arrivals: [{live: true}]}],
    }),
  );
  stack.logLines.length = 0;
});

afterAll(async () => {
  await stack.stop();
  listener.close();
});

describe('before a timetable is loaded', () => {
  test('bus routes respond with 503', () => {
    expect(responsesWithoutTimetable.stop.status).toBe(503);
  });

  test('Home’s search still succeeds', () => {
    expect(responsesWithoutTimetable.search.status).toBe(200);
  });
});

describe('timetable refresh', () => {
  test('a new timetable replaces the old one entirely', async () => {
    agency.zip = await createZip({stopName: 'Beech', lastStopId: 'Z'});
    await stack.advanceClock(DAY);

    await waitUntil(async () => expect((await getStop()).name).toBe('Beech'));
    await expect(getStop('C')).rejects.toMatchObject({status: 404});
  });

  test('an invalid timetable is logged with file, line and cause, and the old one stays', async () => {
    agency.zip = await createZip({
      stopName: 'Beech',
      ...createStopTimes('T1,B,1,8 am'),
    });
    await stack.advanceClock(DAY);

    await waitForLog('stop_times.txt line 2: arrival_time');
    expect((await getStop()).name).toBe('Birch');
  });

  test('a failed download keeps the old timetable', async () => {
    agency.zip = undefined;
    await stack.advanceClock(DAY);

    await waitForLog('The timetable feed returned HTTP 503');
    expect((await getStop()).name).toBe('Birch');
  });
});

describe('realtime refresh', () => {
  test.each([
    ['is down', () => undefined],
    ['is frozen', message => message],
    ['is malformed', () => Buffer.from('<html>')],
  ])(
    'the timetable is served when the realtime feed %s',
    async (_, transform) => {
      agency.realtime = transform(agency.realtime);
      await stack.advanceClock(2 * MINUTE);

      expect(await getNextArrival()).toMatchObject({
        live: false,
        arrivesAt: expect.stringContaining('T00:10:00'),
      });
    },
  );

  test('requests do not trigger downloads', async () => {
    agency.requestCounts = {zip: 0, realtime: 0};

    await Promise.all(
      Array.from({length: 50}, () =>
        stack.guestApi.buses.listNearbyStops(PHONE_POSITION),
      ),
    );

    // One scheduled poll of each feed can coincide with the requests.
    expect(
      Math.max(...Object.values(agency.requestCounts)),
    ).toBeLessThanOrEqual(1);
  });
});

describe('nearby stops', () => {
  test('a GCJ-02 stop is within 10 m of its WGS-84 position', async () => {
    const {items} = await stack.guestApi.buses.listNearbyStops({
      ...PHONE_POSITION,
      radius: 10,
    });
    expect(items).toMatchObject([
      {
        id: 'B',
        lat: expect.closeTo(30.2741, 4),
        lng: expect.closeTo(120.1551, 4),
      },
    ]);
  });

  test('the serialized response matches the endpoint’s schema exactly', async () => {
    const response = await stack.guestApi.buses.listNearbyStops({
      ...PHONE_POSITION,
      radius: 5000,
    });
    expect(response.items).toHaveLength(2);
    expect(busEndpoints.listNearbyStops.output.parse(response)).toEqual(
      response,
    );
  });

  test('a position outside REGION_BOUNDS has no stops, even beside one', async () => {
    expect(
      await stack.guestApi.buses.listNearbyStops({
        lat: 31.5,
        lng: 120.16,
        radius: 2000,
      }),
    ).toMatchObject({
      items: [],
      inRegion: false,
    });
  });

  test.each([
    ['lng=120', 'lat'],
    ['lat=&lng=120', 'lat'],
    ['lat=91&lng=120', 'lat'],
    ['lat=30&lng=east', 'lng'],
    ['lat=30&lng=120&radius=-1', 'radius'],
    ['lat=30&lng=120&radius=5001', 'radius'],
  ])('the query %s is rejected with the field %s', async (query, field) => {
    const response = await fetchPath(`/buses/stops?${query}`);
    expect(response.status).toBe(400);
    expect(Object.keys((await response.json()).fields)).toEqual([field]);
  });

  test('the position is not logged', async () => {
    await stack.guestApi.buses.listNearbyStops(PHONE_POSITION);

    await waitForLog('"/buses/stops"');
    expect(stack.logLines.join()).not.toMatch(/30\.274|120\.155/);
  });
});

test('a stop id can contain any character', async () => {
  expect((await getStop('站/A 1')).name).toBe('Alder');
});
