import type {Datum} from '../datum';
import {getBounds} from '../geo';
import {MAX_RADIUS_METERS} from '../nearby';
import {buildSearchIndexes} from '../searchIndexes';
import type {Timetable, Trip} from '../timetable';
import {createCalendarReader} from './calendarReader';
import {disambiguateStops, linkPatterns} from './linking';
import {createNetworkReader} from './networkReader';
import {createPatternIndex} from './patternIndex';
import {createStopTimeReader, STOP_TIMES_FILE} from './stopTimeReader';
import {FeedError} from './table';
import {createTranslationReader} from './translations';

/** Pass each file's records to its entry in `tables`, in that order, then run `build` to completion. */
export const createTimetableBuilder = (datum: Datum) => {
  const {table: translationTable, translateField} = createTranslationReader();
  const calendar = createCalendarReader();
  const network = createNetworkReader(datum, calendar.services, translateField);
  const stopTimes = createStopTimeReader(
    network.stops,
    network.trips,
    translateField,
  );

  /** Yields after each small unit of work, so that the caller can release the event loop. */
  function* build(): Generator<void, Timetable> {
    const patternIndex = createPatternIndex();
    const trips = new Map<string, Trip[]>();
    let maxTime = 0;
    for (const record of network.trips.values()) {
      const departures = patternIndex.addTrip(
        record,
        stopTimes.listTripStops(record),
      );
      trips.set(record.id, departures);
      for (const {startTime, pattern} of departures) {
        maxTime = Math.max(maxTime, startTime + pattern.maxDuration);
      }
      yield;
    }

    const collator = new Intl.Collator('zh', {numeric: true});
    const routes = [...network.routes.values()]
      .filter(route => patternIndex.listPatterns(route).length > 0)
      .sort((a, b) => collator.compare(a.shortName.zh, b.shortName.zh));
    if (routes.length === 0) {
      throw new FeedError(
        STOP_TIMES_FILE,
        undefined,
        'no trip has two or more stops',
      );
    }
    for (const route of routes) {
      linkPatterns(route, patternIndex.listPatterns(route));
      yield;
    }
    const stops = [...network.stops.values()];
    disambiguateStops(stops);

    return {
      calendar: calendar.buildCalendar(maxTime),
      bounds: getBounds(stops, MAX_RADIUS_METERS),
      stops: network.stops,
      routes: new Map(routes.map(route => [route.id, route])),
      trips,
      stopTimeCount: stopTimes.getRowCount(),
      ...(yield* buildSearchIndexes(routes, stops)),
    };
  }

  return {
    tables: [
      translationTable,
      ...calendar.tables,
      ...network.tables,
      stopTimes.table,
    ],
    build,
  };
};
