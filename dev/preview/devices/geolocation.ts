import type {Geolocation} from '../../../src/shared/services/geolocation';

export const geolocation: Geolocation = {};
