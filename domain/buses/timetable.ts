import type {Bounds} from '../home/schemas';
import type {LocalizedText} from '../language';
import type {Calendar} from './calendar';
import type {Position} from './geo';

export interface Stop extends Position {
  id: string;
  name: LocalizedText;
  /** The following stop's name, when several stops share `name`. */
  towards?: LocalizedText;
  routes: StopRoute[];
}

/** Every way in which one route serves one stop under one headsign. */
export interface StopRoute {
  route: Route;
  directionId: string;
  directionIndex: number;
  headsign: LocalizedText;
  isDropOffOnly: boolean;
  /** A loop contributes one visit for each time it passes the stop. */
  visits: {pattern: Pattern; stopIndex: number}[];
}

export interface Route {
  id: string;
  shortName: LocalizedText;
  longName?: LocalizedText;
  directions: Direction[];
}

/** One stop list of a route. Short turns share the list of the full-length trip. */
export interface Direction {
  directionId: string;
  headsign: LocalizedText;
  via?: LocalizedText;
  stops: Stop[];
  /** `stopIndexes` maps each stop of `pattern` to its index in `stops`. */
  patterns: {pattern: Pattern; stopIndexes: number[]}[];
}

export interface PatternStop {
  stop: Stop;
  sequence: number;
  headsign?: LocalizedText;
  allowsPickup: boolean;
  allowsDropOff: boolean;
}

/** Trips that differ only in their times. */
export interface Pattern {
  route: Route;
  serviceId: string;
  directionId: string;
  headsign: LocalizedText;
  stops: PatternStop[];
  /** Sorted by `startTime`. */
  trips: Trip[];
  /** Duration of the slowest trip, in seconds. */
  maxDuration: number;
}

/** Seconds after the trip's scheduled start. */
export interface StopTime {
  arrival: number;
  departure: number;
  status: 'scheduled' | 'live' | 'skipped';
}

export interface Trip {
  pattern: Pattern;
  /** Seconds after the start of the service day. It can exceed 24 hours. */
  startTime: number;
  /** Parallel to `pattern.stops`. */
  stopTimes: StopTime[];
}

/** A validated and indexed GTFS feed. It is immutable after it is built. */
export interface Timetable {
  calendar: Calendar;
  bounds: Bounds;
  stops: Map<string, Stop>;
  routes: Map<string, Route>;
  /** A `trip_id` listed in frequencies.txt has one `Trip` for each departure. */
  trips: Map<string, Trip[]>;
  stopTimeCount: number;
  searchRoutes(query: string): Route[];
  searchStops(query: string): Stop[];
}
