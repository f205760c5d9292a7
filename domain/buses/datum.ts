import gcoord from 'gcoord';
import type {Position} from './geo';

export const DATUMS = ['wgs84', 'gcj02', 'bd09'] as const;
export type Datum = (typeof DATUMS)[number];

const COORDINATE_SYSTEMS = {
  wgs84: gcoord.WGS84,
  gcj02: gcoord.GCJ02,
  bd09: gcoord.BD09,
};

export const convertDatum = (
  position: Position,
  from: Datum,
  to: Datum,
): Position => {
  const [lng, lat] = gcoord.transform<[number, number]>(
    [position.lng, position.lat],
    COORDINATE_SYSTEMS[from],
    COORDINATE_SYSTEMS[to],
  );
  // Seven decimal places are about 1 cm.
  return {lat: Number(lat.toFixed(7)), lng: Number(lng.toFixed(7))};
};
