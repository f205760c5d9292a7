import {getDistanceMeters} from '../geo';
import {STOP_TIMES_FILE, type TripStop} from './stopTimeReader';
import {FeedError} from './table';

/** Seconds after the start of the service day. */
export interface TripTime {
  arrival: number;
  departure: number;
}

const createRowError = ({line}: TripStop, reason: string) =>
  new FeedError(STOP_TIMES_FILE, line, reason);

/** Each stop's distance from the first along the shape, or undefined unless those distances increase. */
const getShapeDistances = (segment: TripStop[]) => {
  const origin = segment[0]?.shapeDistance ?? NaN;
  const distances = segment.map(
    ({shapeDistance = NaN}) => shapeDistance - origin,
  );
  const isIncreasing = distances.every(
    (distance, index) => distance > (distances[index - 1] ?? -1),
  );
  return isIncreasing ? distances : undefined;
};

const getStraightLineDistances = (segment: TripStop[]) => {
  let totalDistance = 0;
  return segment.map(({patternStop: {stop}}, index) => {
    const previousStop = segment[index - 1]?.patternStop.stop ?? stop;
    totalDistance += getDistanceMeters(previousStop, stop);
    return totalDistance;
  });
};

/** Times for the stops between the first and last of `segment`, in proportion to distance. */
const interpolateTimes = (
  segment: TripStop[],
  startTime: number,
  endTime: number,
): TripTime[] => {
  const distances =
    getShapeDistances(segment) ?? getStraightLineDistances(segment);
  const totalDistance = distances.at(-1);
  return distances.slice(1, -1).map(distance => {
    const fraction = totalDistance ? distance / totalDistance : 0;
    const time = Math.round(startTime + (endTime - startTime) * fraction);
    return {arrival: time, departure: time};
  });
};

/** Validates one trip's rows and returns a time for each, with blank times interpolated. */
export const resolveTripTimes = (tripStops: TripStop[]): TripTime[] => {
  const times: TripTime[] = [];
  tripStops.forEach((tripStop, index) => {
    const {arrival, departure} = tripStop;
    const {sequence} = tripStop.patternStop;
    if (index > 0 && sequence === tripStops[index - 1]?.patternStop.sequence) {
      throw createRowError(
        tripStop,
        `stop_sequence ${sequence} is a duplicate within the trip`,
      );
    }
    if (arrival === undefined || departure === undefined) {
      if (index === 0 || index === tripStops.length - 1) {
        throw createRowError(
          tripStop,
          'arrival_time is required at the first and last stop of a trip',
        );
      }
      return;
    }
    const previousDeparture = times.at(-1)?.departure ?? 0;
    if (arrival < previousDeparture) {
      throw createRowError(
        tripStop,
        'arrival_time is before departure_time at the previous stop',
      );
    }
    if (departure < arrival) {
      throw createRowError(tripStop, 'departure_time is before arrival_time');
    }
    if (times.length < index) {
      const segment = tripStops.slice(times.length - 1, index + 1);
      times.push(...interpolateTimes(segment, previousDeparture, arrival));
    }
    times.push({arrival, departure});
  });
  return times;
};
