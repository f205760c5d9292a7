import {CITY_CENTER, OUT_OF_TOWN} from '../../dev/buses/sampleCity';
import {DAY, MINUTE} from '../../domain/time';
import {matchApiError} from '../support/apiDriver';
import {describeBothApis} from '../support/backends';
import {waitUntil} from '../support/waitUntil';

describeBothApis(driver => {
  /** Waits until line 28's next bus at the Civic Centre is live, and returns that arrival. */
  const waitForLiveArrival = () =>
    waitUntil(async () => {
      const {lines} = await driver.guestApi.buses.getStop({id: 'civic-centre'});
      const [arrival] = lines.find(({line}) => line === '28').arrivals;
      expect(arrival.live).toBe(true);
      return arrival;
    });

  test('a guest gets the stops within 500 m, nearest first', async () => {
    const {items} = await driver.guestApi.buses.listNearbyStops(CITY_CENTER);
    expect(
      items.map(({name, distanceMeters}) => [name, distanceMeters]),
    ).toEqual([
      ['Civic Centre', 120],
      ['Library North', 310],
      ['Canal Bridge', 439],
    ]);
  });

  test('stop names follow the request’s language', async () => {
    await driver.guestApi.buses.listNearbyStops(CITY_CENTER);
    const {items} = await driver
      .createClient(undefined, 'zh')
      .buses.listNearbyStops(CITY_CENTER);
    expect(items[0].name).toBe('市民中心');
  });

  test('a position outside the region has no stops', async () => {
    expect(
      await driver.guestApi.buses.listNearbyStops(OUT_OF_TOWN),
    ).toMatchObject({items: [], inRegion: false});
  });

  test('a bus approaches as the clock advances', async () => {
    await driver.setClock(await driver.getToday(), '09:04');
    const before = await waitForLiveArrival();

    await driver.advanceClock(4 * MINUTE);

    const after = await waitForLiveArrival();
    expect(after.arrivesAt).toBe(before.arrivesAt);
    expect(after.stopsAway).toBeLessThan(before.stopsAway);
  });

  test('live arrivals follow a clock that is set backward', async () => {
    await driver.setClock(await driver.getToday(), '09:04');
    const before = await waitForLiveArrival();

    await driver.advanceClock(-DAY);

    const after = await waitForLiveArrival();
    expect(Date.parse(before.arrivesAt) - Date.parse(after.arrivesAt)).toBe(
      DAY,
    );
  });

  test('a line has both directions with buses on them', async () => {
    const {directions} = await driver.guestApi.buses.getLine({id: '28'});
    expect(
      directions.map(({headsign, buses}) => [headsign, buses.length > 0]),
    ).toEqual([
      ['East Station', true],
      ['West Coach Station', true],
    ]);
  });

  test.each(['getStop', 'getLine'])(
    '%s responds with 404 for an unknown id',
    async method => {
      await expect(
        driver.guestApi.buses[method]({id: 'unknown'}),
      ).rejects.toMatchObject(matchApiError(404, 'not_found'));
    },
  );

  test('a line is found by each usual spelling of its number, exact match first', async () => {
    for (const q of ['28', '２８', '28路', '28 lu', 'Line 28']) {
      const {items} = await driver.guestApi.buses.searchLines({q});
      expect([q, ...items.map(({line}) => line)]).toEqual([q, '28', '281']);
    }
  });

  test('a stop is found in Chinese, English, pinyin and initials', async () => {
    for (const q of ['市民', 'civic', 'shi min zhong xin', 'smzx']) {
      const {stops} = await driver.guestApi.buses.searchLinesAndStops({q});
      expect([q, stops[0]?.id]).toEqual([q, 'civic-centre']);
    }
  });

  test('Home’s search finds a line', async () => {
    const {items} = await driver.guestApi.home.search({q: 'b1'});
    expect(items).toContainEqual({
      kind: 'busLine',
      id: 'B1',
      title: 'Line B1',
      subtitle: 'South Gate – University Town',
    });
  });
});
