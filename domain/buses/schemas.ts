import {z} from 'zod';
import {instant} from '../time';
import {MAX_RADIUS_METERS, NEARBY_RADIUS_METERS} from './nearby';

/** Plain coercion would read an empty parameter as 0. */
const createNumberParameter = (min: number, max: number) =>
  z
    .union([z.string().trim().min(1), z.number()])
    .pipe(z.coerce.number<string | number>().min(min).max(max));

export const nearbyRequest = z.object({
  lat: createNumberParameter(-90, 90),
  lng: createNumberParameter(-180, 180),
  radius: createNumberParameter(1, MAX_RADIUS_METERS).default(
    NEARBY_RADIUS_METERS,
  ),
});
export type NearbyRequest = z.output<typeof nearbyRequest>;

/** A `stop_id` or `route_id` of the GTFS feed. */
export const byFeedId = z.object({id: z.string().min(1)});

export const arrival = z.object({
  /** 0 while the bus is at the stop, 1 when the stop is its next. */
  stopsAway: z.int(),
  minutes: z.int(),
  /** False for a timetable value. */
  live: z.boolean(),
  arrivesAt: instant,
  /** Whether the bus has left its first stop. */
  departed: z.boolean(),
});
export type Arrival = z.infer<typeof arrival>;

/** One line in one direction, at one stop. */
export const stopLine = z.object({
  line: z.string(),
  lineId: z.string(),
  /** Index into the line's `directions`. */
  directionIndex: z.int(),
  headsign: z.string(),
  /** The trip ends here, or allows no boarding here. */
  dropOffOnly: z.literal(true).optional(),
  arrivals: z.array(arrival),
  /** The next bus within a week, when `arrivals` is empty. */
  nextServiceAt: instant.optional(),
});
export type StopLine = z.infer<typeof stopLine>;

const stopIdentity = z.object({
  id: z.string(),
  name: z.string(),
  /** The following stop's name, when several stops share `name`. */
  towards: z.string().optional(),
});
export type StopIdentity = z.infer<typeof stopIdentity>;

export const busStop = stopIdentity.extend({
  lat: z.number(),
  lng: z.number(),
  lines: z.array(stopLine),
  /** Always false in a response: favourites are stored only on the phone. */
  favourite: z.boolean(),
});
export type BusStop = z.infer<typeof busStop>;

export const nearbyStop = busStop.extend({distanceMeters: z.int()});
export type NearbyStop = z.infer<typeof nearbyStop>;

export const stopSummary = stopIdentity.extend({
  lineNames: z.array(z.string()),
});
export type StopSummary = z.infer<typeof stopSummary>;

export const lineSummary = z.object({
  id: z.string(),
  /** The short name on the front of the bus, such as `28`. */
  line: z.string(),
  name: z.string(),
});
export type LineSummary = z.infer<typeof lineSummary>;

const busPosition = z.object({
  /** Index into the direction's `stops` of the stop that the bus is at or approaching. */
  stopIndex: z.int(),
  atStop: z.boolean(),
  live: z.boolean(),
});
export type BusPosition = z.infer<typeof busPosition>;

const lineDirection = z.object({
  headsign: z.string(),
  /** A stop that distinguishes this branch from another with the same headsign. */
  via: z.string().optional(),
  /** Absent on a day without service. */
  serviceHours: z.object({firstAt: instant, lastAt: instant}).optional(),
  stops: z.array(stopIdentity),
  buses: z.array(busPosition),
});
export type LineDirection = z.infer<typeof lineDirection>;

export const busLine = lineSummary.extend({
  directions: z.array(lineDirection),
});
export type BusLine = z.infer<typeof busLine>;
