import NativeGeolocation from '@react-native-community/geolocation';
import {Platform} from 'react-native';
import {checkMultiple, requestMultiple} from 'react-native-permissions';
import {geolocation} from '../../src/shared/services/phone/geolocation';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  getCurrentPosition: jest.fn(),
}));

const FINE = 'android.permission.ACCESS_FINE_LOCATION';
const COARSE = 'android.permission.ACCESS_COARSE_LOCATION';
const TIMEOUT_ERROR = {code: 3, message: 'Location request timed out'};

/** Each provider reports a fix with the given accuracy, or times out if it is undefined. */
const mockProviders = ({network, satellite}) =>
  NativeGeolocation.getCurrentPosition.mockImplementation(
    (onSuccess, onError, {enableHighAccuracy}) => {
      const accuracy = enableHighAccuracy ? satellite : network;
      return accuracy
        ? onSuccess({coords: {latitude: 30, longitude: 120, accuracy}})
        : onError(TIMEOUT_ERROR);
    },
  );

beforeEach(() => jest.clearAllMocks());
afterEach(() => jest.useRealTimers());

test.each([
  ['android', [FINE, COARSE]],
  ['ios', ['ios.permission.LOCATION_WHEN_IN_USE']],
])('%s requests %j', async (os, permissions) => {
  jest.replaceProperty(Platform, 'OS', os);
  await geolocation.requestPermission();
  expect(requestMultiple).toHaveBeenCalledWith(permissions);
});

test.each([
  ['granted', 'granted', 'granted'],
  ['denied', 'granted', 'granted'],
  ['denied', 'denied', 'requestable'],
  ['blocked', 'blocked', 'blocked'],
  ['unavailable', 'unavailable', 'blocked'],
])('fine %s and coarse %s is %s', async (fine, coarse, expected) => {
  checkMultiple.mockResolvedValueOnce({[FINE]: fine, [COARSE]: coarse});
  expect(await geolocation.checkPermission()).toBe(expected);
});

test.each([
  ['an accurate network fix is used at once', {network: 40, satellite: 5}, 40],
  [
    'an inaccurate network fix is replaced by a satellite fix',
    {network: 900, satellite: 5},
    5,
  ],
  ['a failed network fix is replaced by a satellite fix', {satellite: 5}, 5],
  [
    'an inaccurate network fix is kept when satellites time out',
    {network: 900},
    900,
  ],
])('%s', async (_, providers, accuracyMeters) => {
  mockProviders(providers);
  expect(await geolocation.getFix()).toEqual({
    lat: 30,
    lng: 120,
    accuracyMeters,
  });
});

test('getFix resolves to undefined if the library never calls back', async () => {
  jest.useFakeTimers();
  NativeGeolocation.getCurrentPosition.mockImplementation(() => {});
  const fix = geolocation.getFix();

  await jest.advanceTimersByTimeAsync(14_000);

  expect(await fix).toBeUndefined();
});

test('the library is configured not to prompt, use Play services or track in the background', async () => {
  mockProviders({network: 40});
  await geolocation.getFix();
  expect(NativeGeolocation.setRNConfiguration.mock.calls[0][0]).toMatchObject({
    skipPermissionRequests: true,
    locationProvider: 'android',
    enableBackgroundLocationUpdates: false,
  });
});
