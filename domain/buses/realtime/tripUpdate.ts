/** The parts of a GTFS-Realtime `TripUpdate` that are read. Absent fields are undefined, never 0. */
export interface TripUpdate {
  trip: TripDescriptor;
  stopTimeUpdate?: StopTimeUpdate[];
  /** When the vehicle last reported, in epoch seconds. */
  timestamp?: number;
  delay?: number;
  /** The start of the new trip, for `DUPLICATED`. */
  tripProperties?: Pick<TripDescriptor, 'startDate' | 'startTime'>;
}

/** `DELETED` is newer than the protobuf bindings, so it is decoded as a number. */
export const TRIP_DELETED = 7;

export interface TripDescriptor {
  tripId?: string;
  routeId?: string;
  directionId?: number;
  startDate?: string;
  startTime?: string;
  scheduleRelationship?:
    | 'SCHEDULED'
    | 'ADDED'
    | 'UNSCHEDULED'
    | 'CANCELED'
    | 'REPLACEMENT'
    | 'DUPLICATED'
    | typeof TRIP_DELETED;
}

export interface StopTimeUpdate {
  stopSequence?: number;
  stopId?: string;
  arrival?: StopTimeEvent;
  departure?: StopTimeEvent;
  scheduleRelationship?: 'SCHEDULED' | 'SKIPPED' | 'NO_DATA' | 'UNSCHEDULED';
}

export interface StopTimeEvent {
  /** Epoch seconds. It takes precedence over `delay`. */
  time?: number;
  delay?: number;
}
