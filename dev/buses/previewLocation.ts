import {focusManager} from '@tanstack/react-query';
import type {
  LocationFix,
  LocationPermission,
} from '../../src/shared/services/geolocation';
import {CITY_CENTER, OUT_OF_TOWN} from './sampleCity';

export const PREVIEW_LOCATION_KEY = 'linban.preview.location';

/** The simulated phone's location hardware. */
export interface PreviewLocation {
  permission: LocationPermission;
  fix: LocationFix | null;
  hasMap: boolean;
}

const CITY_FIX = {...CITY_CENTER, accuracyMeters: 15};

export const LOCATION_PRESETS = {
  'Not asked yet': {permission: 'requestable', fix: CITY_FIX},
  'In town': {permission: 'granted', fix: CITY_FIX},
  'Out of town': {permission: 'granted', fix: {...CITY_FIX, ...OUT_OF_TOWN}},
  Approximate: {
    permission: 'granted',
    fix: {...CITY_FIX, accuracyMeters: 2000},
  },
  Denied: {permission: 'blocked', fix: CITY_FIX},
  'No fix': {permission: 'granted', fix: null},
} satisfies Record<string, Partial<PreviewLocation>>;

const listeners = new Set<() => void>();
let currentLocation: PreviewLocation | undefined;

export const getPreviewLocation = (): PreviewLocation =>
  (currentLocation ??= {
    ...LOCATION_PRESETS['Not asked yet'],
    hasMap: true,
    ...JSON.parse(sessionStorage.getItem(PREVIEW_LOCATION_KEY) ?? '{}'),
  });

export const updatePreviewLocation = (changes: Partial<PreviewLocation>) => {
  currentLocation = {...getPreviewLocation(), ...changes};
  sessionStorage.setItem(PREVIEW_LOCATION_KEY, JSON.stringify(currentLocation));
  listeners.forEach(listener => listener());
  // Simulates a return from the system settings, after which the app reads the location again.
  focusManager.onFocus();
};

export const subscribeToPreviewLocation = (listener: () => void) => {
  listeners.add(listener);
  return () => listeners.delete(listener);
};
