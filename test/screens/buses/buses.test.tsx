import {focusManager} from '@tanstack/react-query';
import {act, screen} from '@testing-library/react-native';
import {CITY_CENTER, OUT_OF_TOWN} from '../../../dev/buses/sampleCity';
import {offsetPosition} from '../../../domain/buses/geo';
import {MINUTE, SECOND} from '../../../domain/time';
import {wrapApi} from '../../../src/network/api';
import {createFakeGeolocation} from '../../support/devices/geolocation';
import {createFakeMaps} from '../../support/devices/maps';
import {
  advanceTimers,
  renderApp,
  tapControl,
  typeText,
} from '../../support/renderApp';

const ALLOW_LOCATION = 'Allow location to see nearby stops';
const SEARCH_LABEL = 'Search a line or stop';
const LIVE_FIGURE = /^(\d+ min|Due)$/;

const createFavourites = (id, name) => ({
  favouriteStops: {stops: [{id, name}]},
});

const setForeground = async isForeground => {
  await act(async () => focusManager.setFocused(isForeground));
  await advanceTimers(100);
};

const openBuses = async ({
  location = {},
  maps = {},
  persistedState = {},
} = {}) => {
  const geolocation = {
    ...createFakeGeolocation(),
    permission: 'granted',
    ...location,
  };
  const nearbyRequests = [];
  const app = await renderApp({
    persistedState,
    devices: {geolocation, maps: createFakeMaps(maps)},
    decorateApi: api =>
      wrapApi(api, (send, {path}) => (input, options) => {
        if (path === '/buses/stops') {
          nearbyRequests.push(input);
        }
        return send(input, options);
      }),
  });
  await tapControl(/^Buses/);
  await screen.findByLabelText(SEARCH_LABEL);
  return {...app, geolocation, nearbyRequests};
};

const openNearbyStops = async (options?) => {
  const app = await openBuses(options);
  await screen.findByText('Civic Centre');
  return app;
};

afterEach(() => focusManager.setFocused(undefined));

describe('location', () => {
  test('the reason is shown before the system prompt', async () => {
    const {geolocation} = await openBuses({
      location: {permission: 'requestable'},
    });
    await screen.findByText(/uses your position only to find stops/);
    expect(geolocation.promptCount).toBe(0);

    await tapControl('Find stops near me');

    expect(await screen.findByText('Civic Centre')).toBeOnTheScreen();
  });

  test('denying the prompt offers the system settings', async () => {
    const {geolocation} = await openBuses({
      location: {permission: 'requestable', promptResult: 'requestable'},
    });

    await tapControl('Find stops near me');
    await tapControl('Open settings');

    expect(geolocation.settingsOpenCount).toBe(1);
  });

  test('a permission granted in the system settings applies on return', async () => {
    const {geolocation} = await openBuses({location: {permission: 'blocked'}});
    await screen.findByText(ALLOW_LOCATION);

    await setForeground(false);
    geolocation.permission = 'granted';
    await setForeground(true);

    expect(await screen.findByText('Civic Centre')).toBeOnTheScreen();
  });

  test('the position is not read without consent to the privacy notice', async () => {
    const {geolocation} = await openBuses({
      persistedState: {privacy: {noticeAnswer: 'declined'}},
    });
    await screen.findByText(ALLOW_LOCATION);
    await advanceTimers(SECOND);

    expect(geolocation.fixCount).toBe(0);
  });

  test('a failed fix can be retried', async () => {
    const {geolocation} = await openBuses({location: {fix: undefined}});
    await screen.findByText('We couldn’t find your position');

    geolocation.fix = {...CITY_CENTER, accuracyMeters: 15};
    await tapControl('Retry');

    expect(await screen.findByText('Civic Centre')).toBeOnTheScreen();
  });

  test('one failed fix keeps the previous position', async () => {
    const {geolocation} = await openNearbyStops();

    geolocation.fix = undefined;
    await advanceTimers(31 * SECOND);

    expect(geolocation.fixCount).toBe(2);
    expect(screen.getByText('Civic Centre')).toBeOnTheScreen();
  });

  test('the list follows the user’s movement', async () => {
    const {geolocation} = await openNearbyStops();

    geolocation.fix = {
      ...offsetPosition(CITY_CENTER, 1400, 350),
      accuracyMeters: 15,
    };
    await advanceTimers(31 * SECOND);

    expect(await screen.findByText('Silk Market')).toBeOnTheScreen();
  });

  test('an approximate position is flagged', async () => {
    await openNearbyStops({
      location: {fix: {...CITY_CENTER, accuracyMeters: 2000}},
    });
    expect(screen.getByText(/only approximate/)).toBeOnTheScreen();
  });

  test('a position outside the region shows "No stops nearby"', async () => {
    await openBuses({location: {fix: {...OUT_OF_TOWN, accuracyMeters: 15}}});
    expect(await screen.findByText('No stops nearby')).toBeOnTheScreen();
  });
});

describe('map', () => {
  test('it is not mounted where it is unavailable', async () => {
    await openNearbyStops({maps: {isAvailable: false}});
    expect(
      screen.queryByTestId('map', {includeHiddenElements: true}),
    ).toBeNull();
  });

  test('it stays hidden while its tiles have not loaded', async () => {
    await openNearbyStops({maps: {loadsTiles: false}});
    expect(
      screen.getByTestId('map', {includeHiddenElements: true}),
    ).not.toBeVisible();
  });
});

describe('refresh', () => {
  test('arrivals refresh every 30 s', async () => {
    const {nearbyRequests} = await openNearbyStops();

    await advanceTimers(28 * SECOND);
    expect(nearbyRequests).toHaveLength(1);
    await advanceTimers(3 * SECOND);
    expect(nearbyRequests).toHaveLength(2);
  });

  test('polling pauses in the background and resumes immediately', async () => {
    const {nearbyRequests} = await openNearbyStops();

    await setForeground(false);
    await advanceTimers(40 * SECOND);
    expect(nearbyRequests).toHaveLength(1);
    await setForeground(true);
    expect(nearbyRequests).toHaveLength(2);
  });

  test('polling pauses under another screen and resumes immediately', async () => {
    const {nearbyRequests} = await openNearbyStops();

    await tapControl('Library North on the map');
    await advanceTimers(40 * SECOND);
    expect(nearbyRequests).toHaveLength(1);
    await tapControl('Back');
    await advanceTimers(100);
    expect(nearbyRequests).toHaveLength(2);
  });

  test('figures older than a minute are not shown as live', async () => {
    const {phone} = await openNearbyStops();
    expect(screen.getAllByText(LIVE_FIGURE)).not.toHaveLength(0);

    await phone.setOnline(false);
    await advanceTimers(MINUTE + 10 * SECOND);

    expect(screen.queryAllByText(LIVE_FIGURE)).toHaveLength(0);
    expect(screen.getByText(/Last updated 09:00/)).toBeOnTheScreen();
  });
});

describe('favourites', () => {
  test('a favourite’s next bus is on Home after a restart', async () => {
    const app = await openNearbyStops();
    await tapControl('Add Library North to favourites');

    await app.restartApp();

    expect(
      await screen.findByText(/^Line \d+ at Library North$/),
    ).toBeOnTheScreen();
  });

  test('a favourite that left the timetable can be removed', async () => {
    await openBuses({
      location: {permission: 'blocked'},
      persistedState: createFavourites('closed', 'Old Mill'),
    });
    await screen.findByText('No longer in the timetable');

    await tapControl('Remove Old Mill from favourites');

    expect(await screen.findByText('No favourite stops yet')).toBeOnTheScreen();
  });
});

test('a search without results suggests what to type', async () => {
  await openNearbyStops();
  await typeText(SEARCH_LABEL, 'zzzz');
  expect(await screen.findByText(/^Try a line number/)).toBeOnTheScreen();
});
