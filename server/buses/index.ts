import {busEndpoints} from '../../domain/buses/endpoints';
import {getBusLine} from '../../domain/buses/lines';
import {
  findLineHits,
  searchLines,
  searchLinesAndStops,
} from '../../domain/buses/search';
import {getBusStop} from '../../domain/buses/stops';
import type {Services} from '../services';
import {startFeeds} from './feeds';
import {createSnapshotCache} from './snapshotCache';

export const mountBuses = (services: Services) => {
  const {api, search, clock, busFeeds} = services;
  const {getState, waitForFirstLoad, stop} = startFeeds(services);
  const {getSnapshot, serializeNearbyStops} = createSnapshotCache(
    getState,
    clock,
    busFeeds.regionBounds,
  );

  api.addRoute(busEndpoints.listNearbyStops, async (request, {language}) =>
    serializeNearbyStops(request, language),
  );
  api.addRoute(busEndpoints.getStop, async ({id}, {language}) =>
    getBusStop(getSnapshot(), id, language),
  );
  api.addRoute(busEndpoints.getLine, async ({id}, {language}) =>
    getBusLine(getSnapshot(), id, language),
  );
  api.addRoute(busEndpoints.searchLines, async ({q}, {language}) => ({
    items: searchLines(getSnapshot().timetable, q, language),
  }));
  api.addRoute(busEndpoints.searchLinesAndStops, async ({q}, {language}) =>
    searchLinesAndStops(getSnapshot().timetable, q, language),
  );

  // A missing timetable must not fail Home's search for the other sources.
  search.addSource('guest', async (query, language) => {
    const timetable = getState()?.timetable;
    return timetable ? findLineHits(timetable, query, language) : [];
  });

  return {waitForFirstLoad, stop};
};
