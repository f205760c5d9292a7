import type {busEndpoints} from '../../domain/buses/endpoints';
import {isWithinBounds} from '../../domain/buses/geo';
import {getBusLine} from '../../domain/buses/lines';
import {selectNearbyStops} from '../../domain/buses/nearby';
import {
  findLineHits,
  searchLines,
  searchLinesAndStops,
} from '../../domain/buses/search';
import {createSnapshot} from '../../domain/buses/snapshot';
import {getBusStop, toNearbyStop} from '../../domain/buses/stops';
import type {Timetable} from '../../domain/buses/timetable';
import type {Handlers, Memory} from '../memory/memory';
import {buildPredictions, buildTimetable} from './gtfsTables';
import {buildSampleTables, buildSampleTripUpdates} from './sampleFeed';

let sampleTimetable: Timetable | undefined;

const getTimetable = () =>
  (sampleTimetable ??= buildTimetable(buildSampleTables()));

export const createMemoryBuses = (
  memory: Memory,
): Handlers<typeof busEndpoints> => {
  /** The `down` fault fails the request, and `refuse` removes only the realtime feed. */
  const getSnapshot = async () => {
    const {shouldReject} = await memory.applyFault('buses');
    const timetable = getTimetable();
    const now = memory.clock.now();
    const updates = shouldReject ? [] : buildSampleTripUpdates(now);
    return createSnapshot(
      timetable,
      buildPredictions(timetable, updates, now),
      now,
    );
  };

  memory.search.addSource('guest', async (query, language) =>
    findLineHits(getTimetable(), query, language),
  );

  return {
    async listNearbyStops({radius, ...position}, {language}) {
      const snapshot = await getSnapshot();
      const {stops, bounds} = snapshot.timetable;
      const nearbyStops = selectNearbyStops(
        [...stops.values()],
        position,
        radius,
      );
      return {
        asOf: snapshot.asOf,
        inRegion: isWithinBounds(position, bounds),
        items: nearbyStops.map(({stop, distanceMeters}) => ({
          ...toNearbyStop(snapshot, stop, language),
          distanceMeters,
        })),
      };
    },
    getStop: async ({id}, {language}) =>
      getBusStop(await getSnapshot(), id, language),
    getLine: async ({id}, {language}) =>
      getBusLine(await getSnapshot(), id, language),
    searchLines: ({q}, {language}) => ({
      items: searchLines(getTimetable(), q, language),
    }),
    searchLinesAndStops: ({q}, {language}) =>
      searchLinesAndStops(getTimetable(), q, language),
  };
};
