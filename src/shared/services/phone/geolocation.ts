import NativeGeolocation from '@react-native-community/geolocation';
import {Platform} from 'react-native';
import {
  checkMultiple,
  openSettings,
  PERMISSIONS,
  requestMultiple,
  RESULTS,
  type Permission,
  type PermissionStatus,
} from 'react-native-permissions';
import {SECOND} from '../../../../domain/time';
import type {
  Geolocation,
  LocationFix,
  LocationPermission,
} from '../geolocation';

const NETWORK_FIX_TIMEOUT = 4 * SECOND;
const SATELLITE_FIX_TIMEOUT = 10 * SECOND;
const MAX_CACHED_FIX_AGE = 20 * SECOND;
const SUFFICIENT_ACCURACY_METERS = 100;

// Android 12 ignores a request for fine location that does not include coarse location.
const getLocationPermissions = (): Permission[] =>
  Platform.OS === 'android'
    ? [
        PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION,
        PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION,
      ]
    : [PERMISSIONS.IOS.LOCATION_WHEN_IN_USE];

const toLocationPermission = (
  results: Record<string, PermissionStatus>,
): LocationPermission => {
  const statuses = Object.values(results);
  if (statuses.includes(RESULTS.GRANTED)) {
    return 'granted';
  }
  return statuses.includes(RESULTS.DENIED) ? 'requestable' : 'blocked';
};

const requestFix = (enableHighAccuracy: boolean, timeout: number) =>
  new Promise<LocationFix | undefined>(resolve => {
    // On Android the library calls neither callback after a SecurityException.
    const timer = setTimeout(() => resolve(undefined), timeout);
    const settle = (fix?: LocationFix) => {
      clearTimeout(timer);
      resolve(fix);
    };
    NativeGeolocation.getCurrentPosition(
      ({coords}) =>
        settle({
          lat: coords.latitude,
          lng: coords.longitude,
          accuracyMeters: coords.accuracy,
        }),
      () => settle(),
      {
        enableHighAccuracy,
        timeout,
        maximumAge: MAX_CACHED_FIX_AGE,
        distanceFilter: 0,
      },
    );
  });

export const geolocation: Geolocation = {
  checkPermission: async () =>
    toLocationPermission(await checkMultiple(getLocationPermissions())),

  requestPermission: async () =>
    toLocationPermission(await requestMultiple(getLocationPermissions())),

  async getFix() {
    NativeGeolocation.setRNConfiguration({
      skipPermissionRequests: true,
      authorizationLevel: 'whenInUse',
      enableBackgroundLocationUpdates: false,
      // Most mainland phones have no Google Play services.
      locationProvider: 'android',
    });
    // On Android high accuracy uses satellites only, which time out indoors.
    const networkFix = await requestFix(false, NETWORK_FIX_TIMEOUT);
    if (networkFix && networkFix.accuracyMeters <= SUFFICIENT_ACCURACY_METERS) {
      return networkFix;
    }
    return (await requestFix(true, SATELLITE_FIX_TIMEOUT)) ?? networkFix;
  },

  openSettings: () => openSettings('application'),
};
