import {requireFound} from '../errors';
import type {Language} from '../language';
import type {BusPosition, LineDirection, LineSummary} from './schemas';
import {listRuns, locateRun, type Snapshot} from './snapshot';
import {toStopIdentity} from './stops';
import type {Direction, Route} from './timetable';

export const toLineSummary = (
  route: Route,
  language: Language,
): LineSummary => {
  const stops = route.directions[0]?.stops ?? [];
  return {
    id: route.id,
    line: route.shortName[language],
    name:
      route.longName?.[language] ??
      [stops[0], stops.at(-1)].map(stop => stop?.name[language]).join(' – '),
  };
};

const listBuses = (snapshot: Snapshot, {patterns}: Direction) => {
  const buses: BusPosition[] = [];
  for (const {pattern, stopIndexes} of patterns) {
    for (const run of listRuns(snapshot, pattern, snapshot.now)) {
      const location = locateRun(run, snapshot.now);
      const patternStopIndex = location.stopIndex + (location.isAtStop ? 0 : 1);
      const stopIndex = stopIndexes[patternStopIndex];
      if (location.hasDeparted && stopIndex !== undefined) {
        const nextServedStop = run.stopTimes
          .slice(patternStopIndex)
          .find(({status}) => status !== 'skipped');
        buses.push({
          stopIndex,
          atStop: location.isAtStop,
          live: nextServedStop?.status === 'live',
        });
      }
    }
  }
  return buses.sort((a, b) => a.stopIndex - b.stopIndex);
};

/** The first and last departure of the current service day. */
const getServiceHours = (snapshot: Snapshot, {patterns}: Direction) => {
  const today = snapshot.serviceDays
    .filter(({start}) => start <= snapshot.now)
    .at(-1);
  const startTimes = patterns
    .filter(({pattern}) => today?.serviceIds.has(pattern.serviceId))
    .flatMap(({pattern: {trips}}) => [...trips.slice(0, 1), ...trips.slice(-1)])
    .map(({startTime}) => startTime);
  return today && startTimes.length > 0
    ? {
        firstAt: snapshot.formatInstant(today.start + Math.min(...startTimes)),
        lastAt: snapshot.formatInstant(today.start + Math.max(...startTimes)),
      }
    : undefined;
};

export const getBusLine = (
  snapshot: Snapshot,
  id: string,
  language: Language,
) => {
  const route = requireFound(snapshot.timetable.routes.get(id));
  const directions = route.directions.map((direction): LineDirection => ({
    headsign: direction.headsign[language],
    via: direction.via?.[language],
    serviceHours: getServiceHours(snapshot, direction),
    stops: direction.stops.map(stop => toStopIdentity(stop, language)),
    buses: listBuses(snapshot, direction),
  }));
  return {...toLineSummary(route, language), directions, asOf: snapshot.asOf};
};
