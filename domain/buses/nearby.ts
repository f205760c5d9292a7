import {MAX_PAGE_ROWS} from '../endpoint';
import {getDistanceMeters, type Position} from './geo';

export const NEARBY_RADIUS_METERS = 500;
export const MAX_RADIUS_METERS = 5000;

/** The `candidates` within `radiusMeters` of `center`, nearest first. */
export const selectNearbyStops = <Stop extends Position>(
  candidates: readonly Stop[],
  center: Position,
  radiusMeters: number,
) =>
  candidates
    .map(stop => ({stop, distance: getDistanceMeters(center, stop)}))
    .filter(({distance}) => distance <= radiusMeters)
    .sort((a, b) => a.distance - b.distance)
    .slice(0, MAX_PAGE_ROWS)
    .map(({stop, distance}) => ({stop, distanceMeters: Math.round(distance)}));
