import type {Bounds} from '../home/schemas';

/** Degrees, in WGS-84 unless stated otherwise. */
export interface Position {
  lat: number;
  lng: number;
}

const METERS_PER_DEGREE = 111_195;

const getMetersPerDegreeLongitude = (lat: number) =>
  METERS_PER_DEGREE * Math.cos((lat * Math.PI) / 180);

/** Equirectangular projection around `origin`. Its error is about 1 m at 5 km. */
export const getOffsetMeters = (origin: Position, target: Position) => ({
  east: (target.lng - origin.lng) * getMetersPerDegreeLongitude(origin.lat),
  north: (target.lat - origin.lat) * METERS_PER_DEGREE,
});

export const offsetPosition = (
  origin: Position,
  eastMeters: number,
  northMeters: number,
): Position => ({
  lat: origin.lat + northMeters / METERS_PER_DEGREE,
  lng: origin.lng + eastMeters / getMetersPerDegreeLongitude(origin.lat),
});

export const getDistanceMeters = (from: Position, to: Position): number => {
  const {east, north} = getOffsetMeters(from, to);
  return Math.sqrt(east * east + north * north);
};

export const getBounds = (
  positions: readonly Position[],
  marginMeters: number,
): Bounds => {
  const min = {lat: Infinity, lng: Infinity};
  const max = {lat: -Infinity, lng: -Infinity};
  for (const {lat, lng} of positions) {
    min.lat = Math.min(min.lat, lat);
    min.lng = Math.min(min.lng, lng);
    max.lat = Math.max(max.lat, lat);
    max.lng = Math.max(max.lng, lng);
  }
  const southWest = offsetPosition(min, -marginMeters, -marginMeters);
  const northEast = offsetPosition(max, marginMeters, marginMeters);
  return {
    south: southWest.lat,
    west: southWest.lng,
    north: northEast.lat,
    east: northEast.lng,
  };
};

export const isWithinBounds = ({lat, lng}: Position, bounds: Bounds): boolean =>
  lat >= bounds.south &&
  lat <= bounds.north &&
  lng >= bounds.west &&
  lng <= bounds.east;
