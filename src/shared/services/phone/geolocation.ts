import type {Geolocation} from '../geolocation';

export const geolocation: Geolocation = {};
