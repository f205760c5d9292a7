import type {Direction, Pattern, Route, Stop} from '../timetable';

/** The index in `allStops` of each of `stops`, or undefined unless `stops` is a subsequence. */
const matchSubsequence = (stops: Stop[], allStops: Stop[]) => {
  let previousIndex = -1;
  const indexes = stops.map(stop => {
    previousIndex = allStops.indexOf(stop, previousIndex + 1);
    return previousIndex;
  });
  return indexes.includes(-1) ? undefined : indexes;
};

/** Adds `pattern` to the direction that contains its stops, or to a new one. */
const assignDirection = (pattern: Pattern): Direction => {
  const {route, directionId, headsign} = pattern;
  const stops = pattern.stops.map(({stop}) => stop);
  const candidates = route.directions.filter(
    direction => direction.headsign.zh === headsign.zh,
  );
  for (const candidate of candidates) {
    const stopIndexes = matchSubsequence(stops, candidate.stops);
    if (stopIndexes && candidate.directionId === directionId) {
      candidate.patterns.push({pattern, stopIndexes});
      return candidate;
    }
  }
  const mainStops = candidates[0]?.stops ?? stops;
  // The two directions of a loop have the same stops, and differ only in their order.
  const viaStop =
    stops.find(stop => !mainStops.includes(stop)) ??
    stops.find((stop, index) => stop !== mainStops[index]);
  const direction = {
    directionId,
    headsign,
    via: viaStop?.name,
    stops,
    patterns: [{pattern, stopIndexes: stops.map((_, index) => index)}],
  };
  route.directions.push(direction);
  return direction;
};

const addVisits = (pattern: Pattern, directionIndex: number) => {
  const {route, directionId} = pattern;
  pattern.stops.forEach((patternStop, stopIndex) => {
    const {stop, allowsPickup, allowsDropOff} = patternStop;
    if (!allowsPickup && !allowsDropOff) {
      return;
    }
    const headsign = patternStop.headsign ?? pattern.headsign;
    const isDropOffOnly =
      !allowsPickup || stopIndex === pattern.stops.length - 1;
    const stopRoute = stop.routes.find(
      candidate =>
        candidate.route === route &&
        candidate.directionId === directionId &&
        candidate.headsign.zh === headsign.zh &&
        candidate.isDropOffOnly === isDropOffOnly,
    );
    const visit = {pattern, stopIndex};
    if (stopRoute) {
      stopRoute.visits.push(visit);
    } else {
      stop.routes.push({
        route,
        directionId,
        directionIndex,
        headsign,
        isDropOffOnly,
        visits: [visit],
      });
    }
  });
};

/** Fills `directions` of the patterns' route, and `routes` of every stop that they serve. */
export const linkPatterns = (route: Route, patterns: Pattern[]): void => {
  // The longest pattern comes first, so that shorter ones can join its direction.
  const sortedPatterns = [...patterns].sort(
    (a, b) =>
      a.directionId.localeCompare(b.directionId) ||
      b.stops.length - a.stops.length,
  );
  for (const pattern of sortedPatterns) {
    pattern.trips.sort((a, b) => a.startTime - b.startTime);
    addVisits(pattern, route.directions.indexOf(assignDirection(pattern)));
  }
};

/** Sets `towards` on stops that share a name, such as the two sides of a street. */
export const disambiguateStops = (stops: Stop[]): void => {
  const nameCounts = new Map<string, number>();
  for (const {name} of stops) {
    nameCounts.set(name.zh, (nameCounts.get(name.zh) ?? 0) + 1);
  }
  for (const stop of stops) {
    const visit = stop.routes.find(route => !route.isDropOffOnly)?.visits[0];
    if (visit && nameCounts.get(stop.name.zh) !== 1) {
      stop.towards = visit.pattern.stops[visit.stopIndex + 1]?.stop.name;
    }
  }
};
