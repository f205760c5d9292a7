import {z} from 'zod';
import {DATUMS} from '../../domain/buses/datum';
import {httpsUrl} from './fields';

const BOUNDS_FORMAT = 'must be "south west north east" in WGS-84 degrees';

const createCoordinate = (limit: number) =>
  z.number(BOUNDS_FORMAT).min(-limit, BOUNDS_FORMAT).max(limit, BOUNDS_FORMAT);
const latitude = createCoordinate(90);
const longitude = createCoordinate(180);

const regionBounds = z
  .string()
  .transform(text =>
    text
      .trim()
      .split(/[\s,]+/)
      .map(Number),
  )
  .pipe(z.tuple([latitude, longitude, latitude, longitude], BOUNDS_FORMAT))
  .transform(([south, west, north, east]) => ({south, west, north, east}))
  .refine(
    ({south, west, north, east}) => south < north && west < east,
    BOUNDS_FORMAT,
  );

export const busSettings = z
  .object({
    GTFS_URL: httpsUrl,
    GTFS_REALTIME_URL: httpsUrl.optional(),
    GTFS_DATUM: z.enum(DATUMS).default('wgs84'),
    REGION_BOUNDS: regionBounds.optional(),
  })
  .transform(env => ({
    timetableUrl: env.GTFS_URL,
    realtimeUrl: env.GTFS_REALTIME_URL,
    datum: env.GTFS_DATUM,
    /** Defaults to the extent of the timetable's stops. */
    regionBounds: env.REGION_BOUNDS,
  }));

export type BusSettings = z.output<typeof busSettings>;
