import type {Position} from '../../../domain/buses/geo';

/** `blocked` can be changed only in the system settings. */
export type LocationPermission = 'granted' | 'requestable' | 'blocked';

/** A WGS-84 position. */
export interface LocationFix extends Position {
  accuracyMeters: number;
}

export interface Geolocation {
  /** Never shows a prompt. Android reports `blocked` only from `requestPermission`. */
  checkPermission(): Promise<LocationPermission>;
  requestPermission(): Promise<LocationPermission>;
  /** Resolves to undefined on a timeout, or if location is switched off. Requires the permission. */
  getFix(): Promise<LocationFix | undefined>;
  openSettings(): Promise<void>;
}
